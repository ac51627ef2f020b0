"""Copies offered for sale."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base, UuidPrimaryKey
from vitrine.models.collection import ItemDescription

# In cents of EUR.
MIN_PRICE = 100
MAX_PRICE = 1_000_000
MAX_SHIPPING_COST = 10_000

# A listing describes its copy for as long as these columns are equal on both.
LISTED_FIELDS = ("game_id", "region", "condition", "has_box", "has_manual", "has_media")

# A literal, because a prepared statement with a bound status cannot use the partial indexes.
LISTING_IS_ACTIVE = text("listings.status = 'active'")


class ListingStatus(StrEnum):
    ACTIVE = "active"
    RESERVED = "reserved"
    SOLD = "sold"
    WITHDRAWN = "withdrawn"
    HIDDEN = "hidden"


class Listing(ItemDescription, Base):
    __tablename__ = "listings"
    __table_args__ = (
        Index(
            "listings_one_per_copy_index",
            "copy_id",
            unique=True,
            postgresql_where=text("status <> 'withdrawn'"),
        ),
        Index(None, "seller_id", "created_at", "id"),
        Index(None, "created_at", "id", postgresql_where=LISTING_IS_ACTIVE),
        Index(None, "price", "id", postgresql_where=LISTING_IS_ACTIVE),
        Index(
            "listings_search_index", text("array_to_tsvector(search_keys)"), postgresql_using="gin"
        ),
        Index(None, "console_id", "created_at", "id"),
        Index(None, "console_id", "price", "id", postgresql_where=LISTING_IS_ACTIVE),
    )

    id: Mapped[UuidPrimaryKey]
    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    copy_id: Mapped[UUID] = mapped_column(ForeignKey("copies.id", ondelete="CASCADE"), index=True)
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id"), index=True)
    # Copied from the game, so that the feed filters, searches and sorts without a join.
    console_id: Mapped[str] = mapped_column(ForeignKey("consoles.id"))
    search_keys: Mapped[list[str]] = mapped_column(server_default="{}")
    price: Mapped[int]
    shipping_cost: Mapped[int]
    description: Mapped[str] = mapped_column(server_default="")
    status: Mapped[ListingStatus]
    # Incremented by each edit of the seller, and not by a change of status.
    revision: Mapped[int] = mapped_column(server_default="1")
    # Set while a checkout is open, even if the listing is hidden in the meantime.
    reserved_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
