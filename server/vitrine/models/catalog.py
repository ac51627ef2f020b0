"""Consoles, games and barcodes."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base, MediaUrl, UuidPrimaryKey


class Region(StrEnum):
    PAL = "PAL"
    NTSC = "NTSC"
    JAP = "JAP"


class GameStatus(StrEnum):
    APPROVED = "approved"
    PENDING = "pending"
    REJECTED = "rejected"


class Console(Base):
    __tablename__ = "consoles"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    short_name: Mapped[str]
    aliases: Mapped[list[str]] = mapped_column(server_default="{}")


class Game(Base):
    """One title on one console in one region."""

    __tablename__ = "games"

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    console_id: Mapped[str] = mapped_column(ForeignKey("consoles.id"))
    region: Mapped[Region | None]
    release_year: Mapped[int | None]
    # Shared by the regional releases and language variants of one work on one console.
    work_id: Mapped[UUID] = mapped_column(default=uuid4, index=True)
    series_name: Mapped[str | None]
    cover_url: Mapped[MediaUrl | None]
    # A game that is not approved is visible only to its creator.
    status: Mapped[GameStatus] = mapped_column(server_default=GameStatus.APPROVED.value)
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Barcode(Base):
    __tablename__ = "barcodes"

    gtin: Mapped[str] = mapped_column(primary_key=True)
    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True, index=True
    )
