"""Erases the private games that an undone import leaves unused."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.sql import match_any
from vitrine.models.catalog import BarcodeClaim, Game, GameStatus
from vitrine.models.collection import Copy
from vitrine.models.scans import BoxPhotoOffer
from vitrine.models.wishlist import WishlistItem


async def erase_unused_games(
    session: AsyncSession, creator_id: UUID, game_ids: Collection[UUID]
) -> None:
    """Erase the pending games among `game_ids` that have no copy, wish or contributed detail.

    Removed copies still refer to a game, so its row stays, blank and visible to no user.
    """
    await session.execute(
        update(Game)
        .where(
            match_any(Game.id, game_ids),
            Game.creator_id == creator_id,
            Game.status == GameStatus.PENDING,
            Game.release_year.is_(None),
            ~exists().where(Copy.game_id == Game.id, Copy.removed_at.is_(None)),
            ~exists().where(WishlistItem.game_id == Game.id),
            ~exists().where(BarcodeClaim.game_id == Game.id),
            ~exists().where(BoxPhotoOffer.game_id == Game.id),
        )
        .values(status=GameStatus.REJECTED, creator_id=None, title="", title_key="", search_keys=[])
        .execution_options(synchronize_session=False)
    )
