"""Reports and the log of moderators' decisions."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base, UuidPrimaryKey


class ReportTargetType(StrEnum):
    LISTING = "listing"
    USER = "user"


class ReportCategory(StrEnum):
    REPRODUCTION = "reproduction"
    WRONG_DESCRIPTION = "wrong_description"
    SCAM = "scam"
    ABUSE = "abuse"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class DecisionAction(StrEnum):
    AUTO_HIDE_LISTING = "auto_hide_listing"
    HIDE_LISTING = "hide_listing"
    UNHIDE_LISTING = "unhide_listing"
    DISMISS_REPORTS = "dismiss_reports"
    REOPEN_REPORTS = "reopen_reports"
    SUSPEND_USER = "suspend_user"
    LIFT_SUSPENSION = "lift_suspension"
    COMPLETE_ORDER = "complete_order"
    REFUND_ORDER = "refund_order"
    RELEASE_PAYOUT = "release_payout"
    REFUND_PAYOUT = "refund_payout"
    EXCLUDE_SALE = "exclude_sale"
    INCLUDE_SALE = "include_sale"
    APPROVE_GAME = "approve_game"
    REJECT_GAME = "reject_game"
    MERGE_GAME = "merge_game"
    APPROVE_BARCODE = "approve_barcode"
    REJECT_BARCODE = "reject_barcode"
    APPROVE_PHOTO = "approve_photo"
    REJECT_PHOTO = "reject_photo"


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("target_id", "reporter_id"),
        Index("reports_queue_index", "created_at", "id", postgresql_where=text("status = 'open'")),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # The reported user, or the seller of the reported listing.
    subject_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The conversation that the reporter gave as evidence.
    thread_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("threads.id", ondelete="SET NULL"), index=True
    )
    category: Mapped[ReportCategory]
    reason: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    decision_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("moderation_decisions.id"), index=True
    )
    created_at: Mapped[datetime]


class Decision(Base):
    """One entry of the log. It outlives the accounts and the rows that it refers to."""

    __tablename__ = "moderation_decisions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    action: Mapped[DecisionAction]
    explanation: Mapped[str] = mapped_column(server_default="")
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The user whose listing, account, sale or contribution was ruled on.
    subject_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    listing_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("listings.id", ondelete="SET NULL"), index=True
    )
    order_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("orders.id", ondelete="SET NULL"), index=True
    )
    game_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("games.id", ondelete="SET NULL"), index=True
    )
    gtin: Mapped[str | None]
    created_at: Mapped[datetime]
    reversed_at: Mapped[datetime | None]
