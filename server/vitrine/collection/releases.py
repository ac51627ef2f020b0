"""Chooses the game that a copy belongs to, given the region that its owner picked."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from vitrine.catalog.service import is_visible_to, resolve_game_ids
from vitrine.collection.schemas import CopyFields
from vitrine.core.errors import NotFoundError
from vitrine.core.sql import match_any
from vitrine.models.catalog import Game, Region


async def choose_game_ids(
    session: AsyncSession, owner_id: UUID, copies: Sequence[CopyFields]
) -> list[UUID]:
    """Return, for each copy, its work's release in its region, or its own game if none exists."""
    current_ids = await resolve_game_ids(session, {copy.game_id for copy in copies})
    chosen = aliased(Game)
    rows = await session.execute(
        select(chosen.id, Game.region, Game.id)
        .join(Game, Game.work_id == chosen.work_id)
        .where(match_any(chosen.id, set(current_ids.values())), is_visible_to(owner_id))
        .ext(distinct_on(chosen.id, Game.region))
        .order_by(chosen.id, Game.region, Game.id != chosen.id, Game.popularity.desc(), Game.id)
    )
    release_ids: dict[tuple[UUID, Region | None], UUID] = {
        (game_id, region): release_id for game_id, region, release_id in rows
    }
    # A visible game is always its own region's first release.
    visible_ids = {game_id for (game_id, _), release in release_ids.items() if release == game_id}
    if unknown_ids := set(current_ids.values()) - visible_ids:
        raise NotFoundError("game_not_found", f"no game has the id {min(unknown_ids)}")
    return [
        release_ids.get((current_ids[copy.game_id], copy.region), current_ids[copy.game_id])
        for copy in copies
    ]
