"""The games that users wish for."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base
from vitrine.models.valuation import Condition


class WishlistItem(Base):
    __tablename__ = "wishlist_items"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Compared with the item price, without shipping. Null accepts any price.
    max_price: Mapped[int | None]
    # Null accepts any condition.
    condition: Mapped[Condition | None]
    # The copy of the last listing notified, so that editing or relisting it notifies only once.
    notified_copy_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
