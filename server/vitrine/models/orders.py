"""Orders, their disputes and ratings, and payout accounts."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Float,
    ForeignKey,
    Index,
    UniqueConstraint,
    func,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.accounts import User
from vitrine.models.base import Base, MediaUrls, UuidPrimaryKey
from vitrine.models.collection import ItemDescription


class OrderStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    SHIPPED = "shipped"
    COMPLETED = "completed"
    DISPUTED = "disputed"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"


UNFINISHED_ORDER_STATUSES = (
    OrderStatus.PENDING_PAYMENT,
    OrderStatus.PAID,
    OrderStatus.SHIPPED,
    OrderStatus.DISPUTED,
)


class CancellationReason(StrEnum):
    PAYMENT_TIMEOUT = "payment_timeout"
    BUYER_CANCELLED = "buyer_cancelled"
    LISTING_UNAVAILABLE = "listing_unavailable"
    SELLER_CANCELLED = "seller_cancelled"
    SHIPPING_TIMEOUT = "shipping_timeout"
    ACCOUNT_SUSPENDED = "account_suspended"


class Carrier(StrEnum):
    COLISSIMO = "colissimo"
    MONDIAL_RELAY = "mondial_relay"
    LETTRE_SUIVIE = "lettre_suivie"
    CHRONOPOST = "chronopost"
    OTHER = "other"


class DisputeReason(StrEnum):
    NOT_RECEIVED = "not_received"
    NOT_AS_DESCRIBED = "not_as_described"
    DAMAGED = "damaged"
    COUNTERFEIT = "counterfeit"
    OTHER = "other"
    CHARGEBACK = "chargeback"


class DisputeOutcome(StrEnum):
    COMPLETED = "completed"
    REFUNDED = "refunded"


class PayoutStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    ACTIVE = "active"


class Order(ItemDescription, Base):
    """A purchase, with a snapshot of its listing. It outlives the listing and both accounts."""

    __tablename__ = "orders"
    __table_args__ = (
        Index(
            "orders_live_listing_index",
            "listing_id",
            unique=True,
            postgresql_where=text("status NOT IN ('cancelled', 'refunded')"),
        ),
        Index(None, "buyer_id", "created_at", "id"),
        Index(None, "seller_id", "created_at", "id"),
        Index(None, "game_id", "completed_at"),
        Index(None, "deadline_at", postgresql_where=text("deadline_at IS NOT NULL")),
        Index(None, "reminder_at", postgresql_where=text("reminder_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    listing_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("listings.id", ondelete="SET NULL"), index=True
    )
    listing_revision: Mapped[int] = mapped_column(server_default="1")
    buyer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    seller_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id"))
    description: Mapped[str] = mapped_column(server_default="")
    # The item price; the buyer pays amount + shipping_cost.
    amount: Mapped[int]
    shipping_cost: Mapped[int]
    processing_cost: Mapped[int] = mapped_column(server_default="0")
    # Null once the buyer's account is deleted.
    address: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # The payment that paid for the order; until then, the latest attempt.
    payment_ref: Mapped[str | None]
    carrier: Mapped[Carrier | None]
    tracking_number: Mapped[str | None]
    status: Mapped[OrderStatus]
    cancellation_reason: Mapped[CancellationReason | None]
    # When the current status ends by itself, and when the party who must act is reminded of it.
    deadline_at: Mapped[datetime | None]
    reminder_at: Mapped[datetime | None]
    excluded_from_valuation: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
    shipped_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None] = mapped_column(index=True)
    # When the order became `cancelled` or `refunded`.
    closed_at: Mapped[datetime | None]
    copy_claimed_at: Mapped[datetime | None]

    @property
    def total(self) -> int:
        return self.amount + self.shipping_cost

    @property
    def seller_proceeds(self) -> int:
        return self.total - self.processing_cost


class Dispute(Base):
    """Opened by the buyer or by a chargeback, and resolved by a moderator."""

    __tablename__ = "disputes"
    __table_args__ = (
        Index(
            "disputes_open_order_index",
            "order_id",
            unique=True,
            postgresql_where=text("resolved_at IS NULL"),
        ),
        Index(None, "created_at", "id", postgresql_where=text("resolved_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id", ondelete="CASCADE"), index=True)
    reason: Mapped[DisputeReason]
    description: Mapped[str] = mapped_column(server_default="")
    photo_urls: Mapped[MediaUrls]
    created_at: Mapped[datetime]
    outcome: Mapped[DisputeOutcome | None]
    is_game_returned: Mapped[bool | None]
    explanation: Mapped[str | None]
    resolved_at: Mapped[datetime | None]


class PayoutAccount(Base):
    """A user without a row has payout status `none`."""

    __tablename__ = "payout_accounts"
    __table_args__ = (Index(None, "updated_at", postgresql_where=text("status = 'pending'")),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    status: Mapped[PayoutStatus]
    holder_name: Mapped[str]
    encrypted_iban: Mapped[str]
    iban_last4: Mapped[str]
    updated_at: Mapped[datetime]


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (
        UniqueConstraint("order_id", "ratee_id"),
        Index(None, "ratee_id", "created_at", "id", postgresql_include=["stars"]),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
    )

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id", ondelete="CASCADE"))
    rater_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    ratee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    stars: Mapped[int]
    comment: Mapped[str | None]
    created_at: Mapped[datetime]


# Columns for a statement that selects from `users`. Both read only the ratee's index entries.
USER_RATING_COUNT = (
    select(func.count()).where(Rating.ratee_id == User.id).correlate(User).scalar_subquery()
)
USER_RATING_AVERAGE = (
    select(func.round(func.avg(Rating.stars), 2).cast(Float))
    .where(Rating.ratee_id == User.id)
    .correlate(User)
    .scalar_subquery()
)
