"""Orders, payout accounts and ratings."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base, UuidPrimaryKey
from vitrine.models.collection import ItemDescription


class OrderStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    SHIPPED = "shipped"
    COMPLETED = "completed"
    DISPUTED = "disputed"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"


class PayoutStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    ACTIVE = "active"


class Order(ItemDescription, Base):
    """A purchase, with a snapshot of its listing. It outlives the listing and both accounts."""

    __tablename__ = "orders"

    id: Mapped[UuidPrimaryKey]
    listing_id: Mapped[UUID | None] = mapped_column(ForeignKey("listings.id", ondelete="SET NULL"))
    buyer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    seller_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id"), index=True)
    # The item price; the buyer pays amount + shipping_cost.
    amount: Mapped[int]
    shipping_cost: Mapped[int]
    status: Mapped[OrderStatus]
    excluded_from_valuation: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]


class PayoutAccount(Base):
    """A user without a row has payout status `none`."""

    __tablename__ = "payout_accounts"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    status: Mapped[PayoutStatus]


class Rating(Base):
    __tablename__ = "ratings"

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id", ondelete="CASCADE"))
    rater_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    ratee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    stars: Mapped[int]
    comment: Mapped[str | None]
    created_at: Mapped[datetime]
