"""The copies that users own, and the daily value of each collection."""

import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base, MediaUrls, UuidPrimaryKey
from vitrine.models.catalog import Region
from vitrine.models.change_tracking import ChangeId
from vitrine.models.valuation import Condition


class WearGrade(StrEnum):
    MINT = "mint"
    VERY_GOOD = "very_good"
    GOOD = "good"
    FAIR = "fair"
    POOR = "poor"


class ItemDescription:
    """The columns that describe a physical item: on a copy, its listing and its order."""

    condition: Mapped[Condition]
    has_box: Mapped[bool]
    has_manual: Mapped[bool]
    has_media: Mapped[bool]
    region: Mapped[Region]
    wear_grade: Mapped[WearGrade | None]
    edition: Mapped[str | None]
    photo_urls: Mapped[MediaUrls]


class Copy(ItemDescription, Base):
    __tablename__ = "copies"
    __table_args__ = (
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "owner_id", "change_id"),
        Index(None, "game_id", "owner_id"),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id"))
    purchase_price: Mapped[int | None]
    purchase_date: Mapped[datetime.date | None]
    own_estimate: Mapped[int | None]
    note: Mapped[str] = mapped_column(server_default="")
    listed: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime.datetime]
    # The last edit by the owner; null while the copy is as it was added.
    edited_at: Mapped[datetime.datetime | None]
    # Set once the copy is sold or deleted. A copy is in the collection while this is null.
    # The row stays, so that other devices learn of the removal and a replayed add is ignored.
    removed_at: Mapped[datetime.datetime | None]
    is_sold: Mapped[bool] = mapped_column(server_default="false")
    change_id: Mapped[ChangeId]


class CollectionSnapshot(Base):
    __tablename__ = "collection_snapshots"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True, index=True)
    total_value: Mapped[int] = mapped_column(BigInteger)


class CachedTotals(Base):
    """The sums of a collection on `date`, as of `checkpoint`. See `collection/totals.py`."""

    __tablename__ = "cached_totals"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date]
    checkpoint: Mapped[dict[str, Any]]
    buckets: Mapped[list[dict[str, int]]] = mapped_column(JSONB)
