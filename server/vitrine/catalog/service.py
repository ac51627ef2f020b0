"""Reads games as the API returns them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.prices import build_game_prices
from vitrine.catalog.schemas import GameResponse
from vitrine.media.service import get_thumbnail_url
from vitrine.models.catalog import Console, Game
from vitrine.models.valuation import PriceEstimate


async def get_games(session: AsyncSession, game_ids: Collection[UUID]) -> dict[UUID, GameResponse]:
    """Return the games of `game_ids` in one statement, whoever may see them."""
    rows = await session.execute(
        select(Game, Console, PriceEstimate)
        .join(Console)
        .outerjoin(PriceEstimate)
        .where(Game.id.in_(game_ids))
    )
    return {game.id: _build_response(game, console, estimate) for game, console, estimate in rows}


def _build_response(game: Game, console: Console, estimate: PriceEstimate | None) -> GameResponse:
    cover_url = game.cover_url or f"/generated-covers/{game.id}.jpg"
    return GameResponse(
        id=game.id,
        title=game.title,
        console_id=console.id,
        console=console.name,
        console_short_name=console.short_name,
        region=game.region,
        release_year=game.release_year,
        work_id=game.work_id,
        status=game.status,
        cover_url=cover_url,
        thumbnail_url=get_thumbnail_url(cover_url),
        prices=build_game_prices(estimate),
    )
