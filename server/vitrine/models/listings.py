"""Copies offered for sale."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base, UuidPrimaryKey
from vitrine.models.collection import ItemDescription


class ListingStatus(StrEnum):
    ACTIVE = "active"
    RESERVED = "reserved"
    SOLD = "sold"
    WITHDRAWN = "withdrawn"
    HIDDEN = "hidden"


class Listing(ItemDescription, Base):
    __tablename__ = "listings"

    id: Mapped[UuidPrimaryKey]
    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    copy_id: Mapped[UUID] = mapped_column(ForeignKey("copies.id", ondelete="CASCADE"), index=True)
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id"), index=True)
    price: Mapped[int]
    shipping_cost: Mapped[int]
    description: Mapped[str] = mapped_column(server_default="")
    status: Mapped[ListingStatus]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
