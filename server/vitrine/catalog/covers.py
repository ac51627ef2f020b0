"""Gives games their imported cover."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.models.catalog import Game


async def set_missing_covers(session: AsyncSession, game_ids: Collection[UUID], url: str) -> None:
    """Make `url` the cover of each of `game_ids` that has none."""
    await session.execute(
        update(Game).where(Game.id.in_(game_ids), Game.cover_url.is_(None)).values(cover_url=url)
    )
