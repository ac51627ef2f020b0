"""The copies that users own, and the daily value of each collection."""

import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base, MediaUrls, UuidPrimaryKey
from vitrine.models.catalog import Region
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

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id"), index=True)
    purchase_price: Mapped[int | None]
    purchase_date: Mapped[datetime.date | None]
    own_estimate: Mapped[int | None]
    note: Mapped[str] = mapped_column(server_default="")
    listed: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime.datetime]
    # Set once the copy is sold or deleted. A copy is in the collection while this is null.
    removed_at: Mapped[datetime.datetime | None]


class CollectionSnapshot(Base):
    __tablename__ = "collection_snapshots"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    total_value: Mapped[int] = mapped_column(BigInteger)
