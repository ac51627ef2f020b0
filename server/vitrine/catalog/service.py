"""Reads games and consoles as the API returns them."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Row, Uuid, any_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.prices import PRICE_COLUMNS, build_game_prices
from vitrine.catalog.schemas import ConsoleResponse, GameDetailResponse, GameResponse
from vitrine.core.errors import NotFoundError
from vitrine.core.sql import match_any
from vitrine.media.service import get_thumbnail_url
from vitrine.models.accounts import Role, User
from vitrine.models.catalog import Barcode, Console, Game, GameRedirect, GameStatus
from vitrine.models.valuation import PriceEstimate

MAX_OTHER_RELEASES = 20

# Most responses embed games, so this statement is built once and loads no ORM object.
_SELECT_GAMES = (
    select(
        Game.id,
        Game.title,
        Game.console_id,
        Game.region,
        Game.release_year,
        Game.work_id,
        Game.status,
        Game.is_download_only,
        Game.cover_url,
        Game.search_keys,
        Console.name.label("console"),
        Console.short_name.label("console_short_name"),
        select(func.array_agg(Barcode.gtin)).where(Barcode.game_id == Game.id).label("barcodes"),
        *PRICE_COLUMNS,
    )
    .join(Console, Console.id == Game.console_id)
    .outerjoin(PriceEstimate, PriceEstimate.game_id == Game.id)
    .where(Game.id == any_(bindparam("game_ids", type_=ARRAY(Uuid))))
)


def is_visible_to(user_id: UUID) -> ColumnElement[bool]:
    """Return the condition that a game is public or is the user's own private game."""
    return or_(Game.status == GameStatus.APPROVED, Game.creator_id == user_id)


async def get_games(session: AsyncSession, game_ids: Collection[UUID]) -> dict[UUID, GameResponse]:
    """Return the games of `game_ids` in one statement, whoever may see them."""
    rows = await session.execute(_SELECT_GAMES, {"game_ids": list(game_ids)})
    return {row.id: _build_response(row) for row in rows}


async def list_games(session: AsyncSession, game_ids: Sequence[UUID]) -> list[GameResponse]:
    """Return the games of `game_ids` in that order."""
    games = await get_games(session, game_ids) if game_ids else {}
    return [games[game_id] for game_id in game_ids if game_id in games]


def get_cover_url(game_id: UUID, stored_url: str | None) -> str:
    return stored_url or f"/generated-covers/{game_id}.jpg"


def _build_response(game: Row[*tuple[Any, ...]]) -> GameResponse:
    cover_url = get_cover_url(game.id, game.cover_url)
    return GameResponse(
        id=game.id,
        title=game.title,
        console_id=game.console_id,
        console=game.console,
        console_short_name=game.console_short_name,
        region=game.region,
        release_year=game.release_year,
        work_id=game.work_id,
        status=game.status,
        is_download_only=game.is_download_only,
        cover_url=cover_url,
        thumbnail_url=get_thumbnail_url(cover_url),
        barcodes=sorted(game.barcodes or ()),
        search_keys=game.search_keys,
        prices=build_game_prices(game),
    )


async def resolve_game_ids(session: AsyncSession, game_ids: Collection[UUID]) -> dict[UUID, UUID]:
    """Map each of `game_ids` to its current id, which differs for a game that was merged."""
    redirects = await session.execute(
        select(GameRedirect.merged_id, GameRedirect.game_id).where(
            match_any(GameRedirect.merged_id, game_ids)
        )
    )
    return {game_id: game_id for game_id in game_ids} | dict(redirects.all())


async def get_visible_game(session: AsyncSession, user: User, game_id: UUID) -> Game:
    """Return the game that `game_id` resolves to. A moderator also sees private games."""
    redirect = select(GameRedirect.game_id).where(GameRedirect.merged_id == game_id)
    statement = select(Game).where(Game.id == func.coalesce(redirect.scalar_subquery(), game_id))
    if user.role != Role.MODERATOR:
        statement = statement.where(is_visible_to(user.id))
    game = await session.scalar(statement)
    if game is None:
        raise NotFoundError("game_not_found", f"no game has the id {game_id}")
    return game


async def get_game_detail(session: AsyncSession, user: User, game_id: UUID) -> GameDetailResponse:
    game = await get_visible_game(session, user, game_id)
    other_ids = await session.scalars(
        select(Game.id)
        .where(Game.work_id == game.work_id, Game.id != game.id, is_visible_to(user.id))
        .order_by(Game.region == game.region, Game.popularity.desc(), Game.title)
        .limit(MAX_OTHER_RELEASES)
    )
    response, *other_releases = await list_games(session, [game.id, *other_ids])
    return GameDetailResponse(**dict(response), other_releases=other_releases)


async def list_consoles(session: AsyncSession) -> list[ConsoleResponse]:
    consoles = await session.scalars(select(Console).order_by(Console.sort_index))
    return [ConsoleResponse.model_validate(console) for console in consoles]
