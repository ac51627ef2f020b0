"""The prices that every game in a response carries."""

from datetime import datetime
from typing import Any

from sqlalchemy import Row

from vitrine.core.schemas import ApiModel
from vitrine.models.valuation import MIN_SAMPLE_COUNT, PriceEstimate, PriceSource

PRICE_COLUMNS = (
    PriceEstimate.loose,
    PriceEstimate.cib,
    PriceEstimate.new,
    PriceEstimate.cib_without_manual,
    PriceEstimate.loose_source,
    PriceEstimate.cib_source,
    PriceEstimate.new_source,
    PriceEstimate.loose_sample_count,
    PriceEstimate.cib_sample_count,
    PriceEstimate.new_sample_count,
    PriceEstimate.loose_market_change,
    PriceEstimate.cib_market_change,
    PriceEstimate.new_market_change,
    PriceEstimate.priced_at,
)


class PriceDetails(ApiModel):
    source: PriceSource
    sample_count: int
    is_low_confidence: bool
    # Cents of market movement over the last 30 days.
    market_change: int


class GamePrices(ApiModel):
    """The value of a copy for each condition and set of parts, in cents; null where unknown."""

    loose: int | None = None
    cib: int | None = None
    new: int | None = None
    cib_without_manual: int | None = None
    cib_without_box: int | None = None
    loose_details: PriceDetails | None = None
    cib_details: PriceDetails | None = None
    new_details: PriceDetails | None = None
    updated_at: datetime | None = None


def build_game_prices(estimate: Row[*tuple[Any, ...]]) -> GamePrices:
    """`estimate` has the `PRICE_COLUMNS`, which are null for a game that was never priced."""
    if estimate.priced_at is None:
        return GamePrices()
    return GamePrices(
        loose=estimate.loose,
        cib=estimate.cib,
        new=estimate.new,
        cib_without_manual=estimate.cib_without_manual,
        cib_without_box=estimate.loose,
        loose_details=_build_details(
            estimate.loose,
            estimate.loose_source,
            estimate.loose_sample_count,
            estimate.loose_market_change,
        ),
        cib_details=_build_details(
            estimate.cib, estimate.cib_source, estimate.cib_sample_count, estimate.cib_market_change
        ),
        new_details=_build_details(
            estimate.new, estimate.new_source, estimate.new_sample_count, estimate.new_market_change
        ),
        updated_at=estimate.priced_at,
    )


def _build_details(
    price: int | None, source: PriceSource, sample_count: int, market_change: int
) -> PriceDetails | None:
    if price is None:
        return None
    return PriceDetails(
        source=source,
        sample_count=sample_count,
        is_low_confidence=sample_count < MIN_SAMPLE_COUNT,
        market_change=market_change,
    )
