"""Bodies of the checkout, order, dispute and payout routes. Amounts are cents of EUR."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from vitrine.accounts.schemas import Country
from vitrine.catalog.schemas import GameResponse
from vitrine.core.schemas import ApiModel
from vitrine.models.catalog import Region
from vitrine.models.collection import WearGrade
from vitrine.models.orders import (
    CancellationReason,
    Carrier,
    DisputeOutcome,
    DisputeReason,
    OrderStatus,
    PayoutStatus,
)
from vitrine.models.payments import ChargebackStatus, PaymentStatus
from vitrine.models.valuation import Condition

MAX_DISPUTE_PHOTO_COUNT = 6

TextLine = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=100, pattern=r"^\P{Cc}*$"),
]
Paragraph = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000)]
Postcode = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9][A-Za-z0-9 -]{1,11}$")
]
Phone = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^\+?[0-9 .()-]{6,24}$")]
TrackingNumber = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9][A-Za-z0-9 -]{3,39}$")
]


class OrderRole(StrEnum):
    BUYER = "buyer"
    SELLER = "seller"
    MODERATOR = "moderator"


class OrderAction(StrEnum):
    PAY = "pay"
    CANCEL = "cancel"
    SHIP = "ship"
    CONFIRM_RECEIPT = "confirm_receipt"
    OPEN_DISPUTE = "open_dispute"
    RATE = "rate"
    CLAIM_COPY = "claim_copy"


class TransferProgress(StrEnum):
    """A refund or payout, as its recipient sees it."""

    PENDING = "pending"
    RETRYING = "retrying"
    FROZEN = "frozen"
    HELD = "held"
    SUCCEEDED = "succeeded"
    CHARGED_BACK = "charged_back"


class ShippingAddress(ApiModel):
    name: TextLine
    line1: TextLine
    line2: TextLine | None = None
    postcode: Postcode
    city: TextLine
    country: Country
    phone: Phone | None = None
    relay_point: TextLine | None = None


class CreateOrderRequest(ApiModel):
    listing_id: UUID
    address: ShippingAddress
    expected_total: int = Field(description="The price + shipping that the buyer saw.")


class ShipOrderRequest(ApiModel):
    status: Literal["shipped"]
    carrier: Carrier = Carrier.OTHER
    tracking_number: TrackingNumber


class CompleteOrderRequest(ApiModel):
    status: Literal["completed"]


class CancelOrderRequest(ApiModel):
    status: Literal["cancelled"]


class DisputeOrderRequest(ApiModel):
    status: Literal["disputed"]
    reason: Literal[
        DisputeReason.NOT_RECEIVED,
        DisputeReason.NOT_AS_DESCRIBED,
        DisputeReason.DAMAGED,
        DisputeReason.COUNTERFEIT,
        DisputeReason.OTHER,
    ]
    description: Paragraph
    photo_urls: list[str] = Field([], max_length=MAX_DISPUTE_PHOTO_COUNT)


UpdateOrderRequest = Annotated[
    ShipOrderRequest | CompleteOrderRequest | CancelOrderRequest | DisputeOrderRequest,
    Field(discriminator="status"),
]


class RateOrderRequest(ApiModel):
    stars: int = Field(ge=1, le=5)
    comment: Paragraph | None = None


class ResolveDisputeRequest(ApiModel):
    outcome: DisputeOutcome
    is_game_returned: bool | None = Field(
        None, description="Required for a refund when the case has `asksGameReturn`."
    )
    explanation: Paragraph


class OrderPartyResponse(ApiModel):
    id: UUID
    display_name: str


class OrderRatingResponse(ApiModel):
    stars: int
    comment: str | None
    created_at: datetime


class DisputeResponse(ApiModel):
    id: UUID
    reason: DisputeReason
    description: str
    photo_urls: list[str]
    created_at: datetime
    outcome: DisputeOutcome | None
    is_game_returned: bool | None
    explanation: str | None
    resolved_at: datetime | None


class OrderFields(ApiModel):
    """The columns of an order that both parties always see."""

    id: UUID
    listing_id: UUID | None
    buyer_id: UUID | None
    seller_id: UUID | None
    condition: Condition
    has_box: bool
    has_manual: bool
    has_media: bool
    region: Region
    wear_grade: WearGrade | None
    edition: str | None
    description: str
    photo_urls: list[str]
    amount: int
    shipping_cost: int
    total: int
    processing_cost: int
    seller_proceeds: int
    carrier: Carrier | None
    tracking_number: str | None
    status: OrderStatus
    cancellation_reason: CancellationReason | None
    deadline_at: datetime | None
    created_at: datetime
    updated_at: datetime
    paid_at: datetime | None
    shipped_at: datetime | None
    completed_at: datetime | None
    closed_at: datetime | None
    copy_claimed_at: datetime | None


class OrderResponse(OrderFields):
    role: OrderRole
    actions: list[OrderAction]
    game: GameResponse
    buyer: OrderPartyResponse | None
    seller: OrderPartyResponse | None
    address: ShippingAddress | None
    remaining_seconds: int | None = Field(description="Until `deadlineAt`, by the server's clock.")
    tracking_url: str | None
    payment_ref: str | None
    payment_status: PaymentStatus | None
    payment_url: str | None = Field(description="Absolute, or a path from the API's root.")
    chargeback_status: ChargebackStatus | None
    refund_status: TransferProgress | None
    payout_status: TransferProgress | None
    dispute: DisputeResponse | None
    given_rating: OrderRatingResponse | None
    received_rating: OrderRatingResponse | None


class CheckoutResponse(ApiModel):
    last_address: ShippingAddress | None
    pending_order_id: UUID | None


class ClaimedCopyResponse(ApiModel):
    copy_id: UUID


class DisputeCaseResponse(ApiModel):
    order: OrderResponse
    dispute: DisputeResponse
    allowed_outcomes: list[DisputeOutcome]
    asks_game_return: bool


class HeldPayoutResponse(ApiModel):
    order: OrderResponse
    amount: int
    created_at: datetime


class SavePayoutAccountRequest(ApiModel):
    holder_name: TextLine
    iban: str = Field(max_length=60, repr=False)


class PayoutAccountResponse(ApiModel):
    status: PayoutStatus
    holder_name: str | None = None
    iban_last4: str | None = None


class OrdersExport(ApiModel):
    orders: list[OrderResponse]
    payout_account: PayoutAccountResponse
    iban: str | None
