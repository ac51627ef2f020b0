"""Games that users create when the catalog lacks them, and moderators' decisions on them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.barcodes import confirm_barcode
from vitrine.catalog.consoles import CONSOLES
from vitrine.catalog.release import Release
from vitrine.catalog.series import find_series_name
from vitrine.catalog.service import is_visible_to
from vitrine.catalog.store import (
    load_console_merge,
    lock_catalog,
    recount_public_games,
    store_words,
)
from vitrine.catalog.text import build_search_keys, build_title_key
from vitrine.core.errors import ConflictError, InvalidInputError, NotFoundError
from vitrine.core.sql import acquire_advisory_lock, match_any
from vitrine.models.catalog import BarcodeClaim, Game, GameStatus, Region


@dataclass(frozen=True)
class NewGame:
    title: str
    console_id: str
    region: Region
    release_year: int | None = None


async def create_private_games(
    session: AsyncSession, user_id: UUID, new_games: Sequence[NewGame], now: datetime
) -> list[Game]:
    """Return a game for each of `new_games`: one that the user already sees, or a private one."""
    if unknown_ids := {new_game.console_id for new_game in new_games} - CONSOLES.keys():
        raise InvalidInputError("console_not_found", f"no console has the id {min(unknown_ids)}")
    await acquire_advisory_lock(session, f"games:{user_id}")
    title_keys = [build_title_key(new_game.title) for new_game in new_games]
    namesakes = await session.scalars(
        select(Game)
        .where(match_any(Game.title_key, title_keys), is_visible_to(user_id))
        .order_by(Game.status == GameStatus.APPROVED)
    )
    game_by_identity = {(game.console_id, game.title_key, game.region): game for game in namesakes}
    work_ids = {identity[:2]: game.work_id for identity, game in game_by_identity.items()}
    games = []
    for new_game, title_key in zip(new_games, title_keys, strict=True):
        identity = (new_game.console_id, title_key, new_game.region)
        if identity not in game_by_identity:
            game_by_identity[identity] = Game(
                title=new_game.title,
                title_key=title_key,
                search_keys=build_search_keys([new_game.title]),
                console_id=new_game.console_id,
                region=new_game.region,
                release_year=new_game.release_year,
                work_id=work_ids.setdefault(identity[:2], uuid4()),
                series_name=find_series_name(new_game.title),
                status=GameStatus.PENDING,
                creator_id=user_id,
                updated_at=now,
            )
        games.append(game_by_identity[identity])
    session.add_all(games)
    await session.flush()
    return games


async def approve_game(session: AsyncSession, game_id: UUID, now: datetime) -> Game:
    """Publish a pending game, with the barcodes that its creator attached."""
    await lock_catalog(session)
    game = await _lock_pending_game(session, game_id)
    duplicate_id = await session.scalar(
        select(Game.id).filter_by(
            title_key=game.title_key,
            console_id=game.console_id,
            region=game.region,
            status=GameStatus.APPROVED,
        )
    )
    if duplicate_id:
        raise ConflictError("game_duplicate", f"game {game_id} duplicates game {duplicate_id}")
    game.status, game.updated_at = GameStatus.APPROVED, now
    await store_words(session, [game.title])
    await recount_public_games(session, game.console_id)
    for gtin in set(await session.scalars(select(BarcodeClaim.gtin).filter_by(game_id=game_id))):
        await confirm_barcode(session, game_id, gtin)
    return game


async def reject_game(session: AsyncSession, game_id: UUID, now: datetime) -> Game:
    """Keep a pending game private for good. Its creator's copies do not change."""
    game = await _lock_pending_game(session, game_id)
    game.status, game.updated_at = GameStatus.REJECTED, now
    await session.flush()
    return game


async def find_published_duplicates(session: AsyncSession, console_id: str) -> dict[UUID, UUID]:
    """Map each private game of a console to the public game with its barcode or title, if any."""
    gtins = select(BarcodeClaim.gtin).where(BarcodeClaim.game_id == Game.id).scalar_subquery()
    rows = await session.execute(
        select(Game.id, Game.title, Game.region, func.array(gtins)).where(
            Game.console_id == console_id, Game.status != GameStatus.APPROVED
        )
    )
    private_releases = {
        game_id: Release(title, console_id, region, barcodes=tuple(barcodes))
        for game_id, title, region, barcodes in rows
    }
    if not private_releases:
        return {}
    merge = await load_console_merge(session, console_id)
    return {
        game_id: public_game.id
        for game_id, release in private_releases.items()
        if (public_game := merge.find_game(release))
    }


async def _lock_pending_game(session: AsyncSession, game_id: UUID) -> Game:
    game = await session.get(
        Game, game_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if game is None:
        raise NotFoundError("game_not_found", f"no game has the id {game_id}")
    if game.status != GameStatus.PENDING:
        raise ConflictError("game_not_pending", f"game {game_id} is already {game.status}")
    return game
