"""Users, their credentials and logins, and the users they block."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.core.language import Language
from vitrine.models.base import Base, UuidPrimaryKey


class Role(StrEnum):
    USER = "user"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    email_verified_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    country: Mapped[str]
    language: Mapped[Language] = mapped_column(default=Language.FR)
    muted_mail_categories: Mapped[list[str]] = mapped_column(server_default="{}")
    role: Mapped[Role] = mapped_column(default=Role.USER)
    suspended_at: Mapped[datetime | None]
    suspension_reason: Mapped[str | None]
    created_at: Mapped[datetime]


class Login(Base):
    """One sign-in on one device. Deleting the row invalidates its tokens at once."""

    __tablename__ = "logins"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Serial numbers of the valid refresh token and of the one that was exchanged for it.
    current_serial: Mapped[int] = mapped_column(default=0)
    previous_serial: Mapped[int | None]
    refreshed_at: Mapped[datetime | None]
    reauthenticated_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class FederatedIdentity(Base):
    __tablename__ = "federated_identities"

    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]


class MailTokenPurpose(StrEnum):
    EMAIL_VERIFICATION = "email_verification"
    PASSWORD_RESET = "password_reset"


class MailToken(Base):
    """The secret of a single-use link that was mailed to the user."""

    __tablename__ = "mail_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The link is valid only while this is the user's address.
    recipient: Mapped[str]
    purpose: Mapped[MailTokenPurpose]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class UserBlock(Base):
    __tablename__ = "user_blocks"
    __table_args__ = (Index(None, "blocker_id", "created_at", "blocked_id"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
