"""The XP ledger, badges and sets."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base
from vitrine.models.catalog import Region


class XpCause(StrEnum):
    COPY = "copy"
    SCAN = "scan"
    SALE = "sale"
    SET = "set"


class BadgeCode(StrEnum):
    FIRST_GAME = "first_game"
    GAMES_10 = "games_10"
    GAMES_100 = "games_100"
    GAMES_1000 = "games_1000"
    FIRST_SCAN = "first_scan"
    SCANS_50 = "scans_50"
    CONSOLES_5 = "consoles_5"
    ALL_REGIONS = "all_regions"
    JAPANESE_10 = "japanese_10"
    COMPLETE_25 = "complete_25"
    FIRST_SEALED = "first_sealed"
    RETRO_5 = "retro_5"
    PHOTOS_10 = "photos_10"
    FIRST_SALE = "first_sale"
    SALES_10 = "sales_10"
    FIRST_SERIES = "first_series"
    SERIES_5 = "series_5"
    FULL_SET = "full_set"


class SetKind(StrEnum):
    FULL_SET = "full_set"
    SERIES = "series"


class CelebrationKind(StrEnum):
    LEVEL = "level"
    BADGE = "badge"
    SET = "set"


class UserProgress(Base):
    """Totals kept on write, so that reading them does not depend on the collection's size.

    Every write to a user's XP, badges or sets locks this row first. A user without one has 0 XP.
    """

    __tablename__ = "user_progress"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # The sum of the user's ledger.
    xp: Mapped[int] = mapped_column(server_default="0")
    # A level that is lost and reached again is not celebrated again.
    highest_level: Mapped[int] = mapped_column(server_default="1")
    # The last measured value of each badge metric.
    metrics: Mapped[dict[str, Any]] = mapped_column(server_default="{}")


class XpEntry(Base):
    __tablename__ = "xp_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "cause", "cause_key"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "set_id", postgresql_where=text("set_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    cause: Mapped[XpCause]
    # The id of the copy, order or set; for a scan, the game id and the day.
    cause_key: Mapped[str]
    amount: Mapped[int]
    game_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("games.id", ondelete="SET NULL"), index=True
    )
    set_id: Mapped[UUID | None] = mapped_column(ForeignKey("game_sets.id", ondelete="SET NULL"))
    created_at: Mapped[datetime]


class Badge(Base):
    __tablename__ = "badges"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code: Mapped[BadgeCode] = mapped_column(primary_key=True)
    earned_at: Mapped[datetime]


class Celebration(Base):
    """An achievement that the app has yet to show. The row is deleted once it is shown."""

    __tablename__ = "celebrations"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[CelebrationKind]
    level: Mapped[int | None]
    badge_code: Mapped[BadgeCode | None]
    set_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("game_sets.id", ondelete="CASCADE"), index=True
    )


class GameSet(Base):
    """The games of one console, or of one series, in one region."""

    __tablename__ = "game_sets"
    __table_args__ = (Index(None, "popularity", "id"),)

    # Derived from the kind, the console or series, and the region, so a rebuild keeps it.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[SetKind]
    # The name of the console or of the series.
    name: Mapped[str]
    name_key: Mapped[str]
    console_id: Mapped[str | None] = mapped_column(ForeignKey("consoles.id"), index=True)
    region: Mapped[Region]
    # Distinct works: the language variants of one release count once.
    game_count: Mapped[int] = mapped_column(server_default="0")
    popularity: Mapped[int] = mapped_column(BigInteger, server_default="0")


class SetMember(Base):
    """A game that fills its work's slot in a set."""

    __tablename__ = "set_members"
    __table_args__ = (Index(None, "set_id", "work_id"),)

    set_id: Mapped[UUID] = mapped_column(
        ForeignKey("game_sets.id", ondelete="CASCADE"), primary_key=True
    )
    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    work_id: Mapped[UUID]
    # True for the one language variant that the set displays.
    is_primary: Mapped[bool]


class SetProgress(Base):
    """A started set: the user owns at least one of its games."""

    __tablename__ = "set_progress"
    __table_args__ = (Index(None, "user_id", "percentage", "owned_count", "set_id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    set_id: Mapped[UUID] = mapped_column(
        ForeignKey("game_sets.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    owned_count: Mapped[int]
    # Floored, so 100 means complete.
    percentage: Mapped[int]
    updated_at: Mapped[datetime]
