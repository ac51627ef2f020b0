"""Collection imports and their rows."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base, UuidPrimaryKey


class ImportStatus(StrEnum):
    PREVIEW = "preview"
    CONFIRMED = "confirmed"
    UNDONE = "undone"


class RowDecision(StrEnum):
    GAME = "game"
    PRIVATE = "private"
    SKIP = "skip"


class CollectionImport(Base):
    __tablename__ = "collection_imports"
    __table_args__ = (Index(None, "owner_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    file_name: Mapped[str]
    status: Mapped[ImportStatus]
    # `FileDescription` and `ImportOptions` of imports/schemas.py.
    description: Mapped[dict[str, Any]]
    options: Mapped[dict[str, Any]]
    # What the confirmation added, and how many of those copies an undo had to leave.
    copy_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    wish_count: Mapped[int] = mapped_column(server_default="0")
    kept_copy_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class ImportRow(Base):
    """A row of a preview. A confirmed import keeps only the rows that became wishes."""

    __tablename__ = "import_rows"

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("collection_imports.id", ondelete="CASCADE"), primary_key=True
    )
    row_index: Mapped[int] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # `Entry` of imports/entry.py.
    entry: Mapped[dict[str, Any]]
    game_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("games.id", ondelete="SET NULL"), index=True
    )
    decision: Mapped[RowDecision | None]


class ImportCandidate(Base):
    """A game that a doubtful row may mean."""

    __tablename__ = "import_candidates"
    __table_args__ = (
        ForeignKeyConstraint(
            ["import_id", "row_index"],
            ["import_rows.import_id", "import_rows.row_index"],
            ondelete="CASCADE",
        ),
    )

    import_id: Mapped[UUID] = mapped_column(primary_key=True)
    row_index: Mapped[int] = mapped_column(primary_key=True)
    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    rank: Mapped[int]
