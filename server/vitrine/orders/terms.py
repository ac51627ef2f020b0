"""The marketplace's terms: its time limits and what a sale costs the seller."""

from datetime import timedelta

from vitrine.core.schemas import ApiModel
from vitrine.core.settings.payments import PaymentSettings

RESERVATION_PERIOD = timedelta(minutes=15)
SHIPPING_PERIOD = timedelta(days=7)
CONFIRMATION_PERIOD = timedelta(days=14)
REMINDER_LEAD_TIME = timedelta(days=2)
MAX_RESERVATIONS_PER_BUYER = 3
BASIS_POINTS_PER_UNIT = 10_000


class MarketplaceTermsResponse(ApiModel):
    is_open: bool
    processing_cost_basis_points: int
    processing_cost_fixed: int
    reservation_minutes: int = RESERVATION_PERIOD // timedelta(minutes=1)
    shipping_days: int = SHIPPING_PERIOD.days
    confirmation_days: int = CONFIRMATION_PERIOD.days


class ProceedsResponse(ApiModel):
    total: int
    processing_cost: int
    seller_proceeds: int


def compute_processing_cost(settings: PaymentSettings, total: int) -> int:
    """Return the provider's cost on `total` (price + shipping), rounded half up."""
    scaled_cost = total * settings.processing_cost_basis_points + BASIS_POINTS_PER_UNIT // 2
    return scaled_cost // BASIS_POINTS_PER_UNIT + settings.processing_cost_fixed_cents


def compute_proceeds(settings: PaymentSettings, total: int) -> ProceedsResponse:
    processing_cost = compute_processing_cost(settings, total)
    return ProceedsResponse(
        total=total, processing_cost=processing_cost, seller_proceeds=total - processing_cost
    )
