"""Users, their logins and the users they block."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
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
    created_at: Mapped[datetime]


class Login(Base):
    """One sign-in on one device. Deleting the row invalidates its tokens at once."""

    __tablename__ = "logins"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]


class UserBlock(Base):
    __tablename__ = "user_blocks"

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
