"""Money in (payments), money out (transfers) and the gateway's webhook events."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    REFUSED = "refused"
    CANCELLED = "cancelled"


class ChargebackStatus(StrEnum):
    OPEN = "open"
    WON = "won"
    # The bank took the money back and repaid the buyer.
    LOST = "lost"


class TransferKind(StrEnum):
    REFUND = "refund"
    PAYOUT = "payout"


class TransferStatus(StrEnum):
    # The gateway has no live request for it, so it can still be held or changed.
    QUEUED = "queued"
    # The gateway may have the request; only its answer moves the transfer on.
    SUBMITTED = "submitted"
    SUCCEEDED = "succeeded"
    # A suspended seller's payout, until a moderator rules on it.
    HELD = "held"
    # Never sent: a lost chargeback already took the money.
    CHARGED_BACK = "charged_back"


UNFINISHED_TRANSFER_STATUSES = (
    TransferStatus.QUEUED,
    TransferStatus.SUBMITTED,
    TransferStatus.HELD,
)


class Payment(Base):
    """One attempt to pay for an order. It is stored before the gateway is called."""

    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("order_id", "attempt_number"),
        Index(None, "next_check_at", postgresql_where=text("next_check_at IS NOT NULL")),
    )

    ref: Mapped[str] = mapped_column(primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    attempt_number: Mapped[int]
    status: Mapped[PaymentStatus]
    page_url: Mapped[str | None]
    captured_amount: Mapped[int] = mapped_column(server_default="0")
    chargeback_status: Mapped[ChargebackStatus | None]
    next_check_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class Transfer(Base):
    """Where a captured payment goes. The primary key allows one refund or one payout, not both."""

    __tablename__ = "transfers"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
        Index(None, "created_at", "payment_ref", postgresql_where=text("status = 'held'")),
        CheckConstraint("amount > 0", name="amount"),
    )

    payment_ref: Mapped[str] = mapped_column(ForeignKey("payments.ref"), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    kind: Mapped[TransferKind]
    amount: Mapped[int]
    status: Mapped[TransferStatus]
    # Definitive failures so far. Each one starts a new attempt under a new key.
    failure_count: Mapped[int] = mapped_column(default=0)
    idempotency_key: Mapped[str] = mapped_column(unique=True)
    next_attempt_at: Mapped[datetime | None]
    # Set when a moderator releases a held payout, so that it is not held again.
    approved_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class WebhookEvent(Base):
    __tablename__ = "webhook_events"

    id: Mapped[str] = mapped_column(primary_key=True)
    received_at: Mapped[datetime] = mapped_column(index=True)
