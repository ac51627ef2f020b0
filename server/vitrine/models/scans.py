"""Scan jobs and the reference images of box recognition."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base, MediaUrl, UuidPrimaryKey


class ScanKind(StrEnum):
    BARCODE = "barcode"
    PHOTO = "photo"


class ScanStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class ScanJob(Base):
    __tablename__ = "scan_jobs"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("image_url IS NOT NULL")),)

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[ScanKind]
    image_url: Mapped[MediaUrl | None]
    barcode: Mapped[str | None]
    # [{"gameId": ..., "confidence": ...}], best first.
    candidates: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    status: Mapped[ScanStatus]
    created_at: Mapped[datetime]


class ReferenceImage(Base):
    """One picture of a game's box that photos are matched against."""

    __tablename__ = "reference_images"
    __table_args__ = (
        UniqueConstraint("game_id", "checksum"),
        Index(None, "id", postgresql_where=text("NOT is_indexed")),
    )

    # An integer, because the index packs it into 32 bits of each feature's id.
    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"))
    image_url: Mapped[MediaUrl | None]
    # SHA-256 of the source file, by which an import skips what it already stored.
    checksum: Mapped[str]
    features: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)
    is_indexed: Mapped[bool] = mapped_column(server_default="false")


class IndexVersion(Base):
    """A published file of the recognition index. The highest id is the current one."""

    __tablename__ = "index_versions"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    storage_key: Mapped[str]
    cell_bits: Mapped[int]
    reference_count: Mapped[int]


class BoxPhotoOffer(Base):
    """A scan photo that its owner offers as a reference image. A decision deletes the row."""

    __tablename__ = "box_photo_offers"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"), index=True)
    photo_url: Mapped[MediaUrl] = mapped_column(unique=True)
    created_at: Mapped[datetime]
