"""Consoles, games, barcodes and the search vocabulary."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base, MediaUrl, UuidPrimaryKey
from vitrine.models.change_tracking import ChangeId


class Region(StrEnum):
    PAL = "PAL"
    NTSC = "NTSC"
    JAP = "JAP"


class GameStatus(StrEnum):
    APPROVED = "approved"
    PENDING = "pending"
    REJECTED = "rejected"


class ConsoleKind(StrEnum):
    CONSOLE = "console"
    # The sources cannot tell this console's boxed games from its downloads.
    MIXED = "mixed"
    COMPUTER = "computer"


class Console(Base):
    __tablename__ = "consoles"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    short_name: Mapped[str]
    aliases: Mapped[list[str]] = mapped_column(server_default="{}")
    manufacturer: Mapped[str] = mapped_column(server_default="")
    release_year: Mapped[int | None]
    kind: Mapped[ConsoleKind] = mapped_column(server_default=ConsoleKind.CONSOLE.value)
    # Position in pickers; the consoles that are collected most come first.
    sort_index: Mapped[int] = mapped_column(server_default="0")
    public_game_count: Mapped[int] = mapped_column(server_default="0")


class Game(Base):
    """One title on one console in one region."""

    __tablename__ = "games"
    __table_args__ = (
        Index("games_search_index", text("array_to_tsvector(search_keys)"), postgresql_using="gin"),
        Index(None, "popularity", "id"),
        Index(None, "console_id", "popularity", "id"),
        Index(None, "creator_id", postgresql_where=text("creator_id IS NOT NULL")),
        Index(None, "updated_at", "id", postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    title_key: Mapped[str] = mapped_column(server_default="", index=True)
    aliases: Mapped[list[str]] = mapped_column(server_default="{}")
    search_keys: Mapped[list[str]] = mapped_column(server_default="{}")
    console_id: Mapped[str] = mapped_column(ForeignKey("consoles.id"))
    region: Mapped[Region | None]
    release_year: Mapped[int | None]
    # Shared by the regional releases and language variants of one work on one console.
    work_id: Mapped[UUID] = mapped_column(default=uuid4, index=True)
    series_name: Mapped[str | None]
    serials: Mapped[list[str]] = mapped_column(server_default="{}")
    release_names: Mapped[list[str]] = mapped_column(server_default="{}")
    is_download_only: Mapped[bool] = mapped_column(server_default="false")
    is_sold_in_france: Mapped[bool] = mapped_column(server_default="false")
    # The most rows (revisions, discs, reissues) that one source has for this game.
    source_row_count: Mapped[int] = mapped_column(server_default="0")
    popularity: Mapped[int] = mapped_column(server_default="0")
    cover_url: Mapped[MediaUrl | None]
    # A game that is not approved is visible only to its creator.
    status: Mapped[GameStatus] = mapped_column(server_default=GameStatus.APPROVED.value)
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
    change_id: Mapped[ChangeId] = mapped_column(index=True)


class GameRedirect(Base):
    """The id of a game that was merged into another."""

    __tablename__ = "game_redirects"

    merged_id: Mapped[UUID] = mapped_column(primary_key=True)
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"), index=True)


class GameBarcode:
    gtin: Mapped[str] = mapped_column(primary_key=True)
    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Barcode(GameBarcode, Base):
    """A barcode that resolves for everyone."""

    __tablename__ = "barcodes"


class BarcodeClaim(GameBarcode, Base):
    """A barcode that one user attached. It resolves for that user until it is confirmed."""

    __tablename__ = "barcode_claims"
    __table_args__ = (Index(None, "created_at", "gtin", "game_id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]


class CatalogWord(Base):
    """A word of a public title, against which search corrects typos."""

    __tablename__ = "catalog_words"
    __table_args__ = (
        Index(None, "word", postgresql_using="gin", postgresql_ops={"word": "gin_trgm_ops"}),
    )

    word: Mapped[str] = mapped_column(primary_key=True)
