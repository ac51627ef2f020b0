"""In-app notifications and the queue of outgoing mail."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.core.language import Language
from vitrine.models.base import Base, UuidPrimaryKey


class NotificationCategory(StrEnum):
    ORDERS = "orders"
    MESSAGES = "messages"
    WISHLIST = "wishlist"
    MODERATION = "moderation"
    ACCOUNT = "account"


class NotificationTargetType(StrEnum):
    ORDER = "order"
    LISTING = "listing"
    THREAD = "thread"
    GAME = "game"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("notifications_unread_index", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    category: Mapped[NotificationCategory]
    title_fr: Mapped[str]
    title_en: Mapped[str]
    body_fr: Mapped[str]
    body_en: Mapped[str]
    target_type: Mapped[NotificationTargetType | None]
    target_id: Mapped[UUID | None]
    read_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class QueuedMail(Base):
    """A mail that the SMTP server has not accepted yet."""

    __tablename__ = "queued_mails"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    recipient: Mapped[str]
    language: Mapped[Language]
    subject: Mapped[str]
    body: Mapped[str]
    action_label: Mapped[str | None]
    action_path: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
