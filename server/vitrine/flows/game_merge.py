"""Merges a duplicate game into another, across every table that refers to games."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Column,
    PrimaryKeyConstraint,
    UniqueConstraint,
    delete,
    exists,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.store import recount_public_games
from vitrine.catalog.text import build_search_keys, build_title_key
from vitrine.core.errors import ConflictError, InvalidInputError, NotFoundError
from vitrine.models.base import Base
from vitrine.models.catalog import Game, GameRedirect, GameStatus
from vitrine.models.collection import Copy
from vitrine.models.listings import Listing
from vitrine.models.progress import SetMember
from vitrine.models.valuation import PriceEstimate, PricePoint
from vitrine.progress.service import record_changed_copies


async def merge_games(
    session: AsyncSession, duplicate_id: UUID, target_id: UUID, now: datetime
) -> None:
    """Repoint every reference to `target_id` and delete the duplicate, whose id keeps resolving."""
    if duplicate_id == target_id:
        raise InvalidInputError("game_merge_same", f"game {target_id} cannot merge into itself")
    locked_games = await session.scalars(
        select(Game)
        .where(Game.id.in_([duplicate_id, target_id]))
        .order_by(Game.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    games = {game.id: game for game in locked_games}
    if missing_ids := {duplicate_id, target_id} - games.keys():
        raise NotFoundError("game_not_found", f"no game has the id {min(missing_ids)}")
    duplicate, target = games[duplicate_id], games[target_id]
    if target.status != GameStatus.APPROVED:
        raise ConflictError("game_merge_private", f"target game {target_id} is not public")

    await session.execute(
        update(Listing)
        .where(Listing.game_id == duplicate_id)
        .values(console_id=target.console_id, search_keys=target.search_keys)
    )
    owner_ids = await session.scalars(select(Copy.owner_id).filter_by(game_id=duplicate_id))
    await session.execute(delete(SetMember).filter_by(game_id=duplicate_id))
    is_other_release = (duplicate.console_id, duplicate.region) != (
        target.console_id,
        target.region,
    )
    target_estimate = await session.get(PriceEstimate, target_id)
    # A price is never borrowed from another release, and two histories are never interleaved.
    if is_other_release or target_estimate:
        await session.execute(delete(PriceEstimate).filter_by(game_id=duplicate_id))
        await session.execute(delete(PricePoint).filter_by(game_id=duplicate_id))
    for column in _list_game_columns():
        await _repoint_column(session, column, duplicate_id, target_id)
    if duplicate.status == GameStatus.APPROVED:
        _copy_identifiers(duplicate, target)
    target.updated_at = now
    await session.delete(duplicate)
    session.add(GameRedirect(merged_id=duplicate_id, game_id=target_id))
    await session.flush()
    if duplicate.status == GameStatus.APPROVED:
        await recount_public_games(session, duplicate.console_id)
    for owner_id in sorted(set(owner_ids)):
        await record_changed_copies(session, owner_id, [target_id], now)


def _list_game_columns() -> list[Column[Any]]:
    return [
        foreign_key.parent
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.references(Base.metadata.tables[Game.__tablename__])
    ]


async def _repoint_column(
    session: AsyncSession, column: Column[Any], duplicate_id: UUID, target_id: UUID
) -> None:
    """Where a unique key allows only one of two rows (a price, a wish), the target's row stays."""
    table = column.table
    target_row = table.alias()
    unique_keys = [
        *(
            key
            for key in table.constraints
            if isinstance(key, PrimaryKeyConstraint | UniqueConstraint)
        ),
        *(index for index in table.indexes if index.unique),
    ]
    for unique_key in unique_keys:
        if unique_key.columns.contains_column(column):
            has_same_key = [
                target_row.c[other.name] == (target_id if other is column else other)
                for other in unique_key.columns
            ]
            await session.execute(
                delete(table).where(column == duplicate_id, exists().where(*has_same_key))
            )
    await session.execute(update(table).where(column == duplicate_id).values({column: target_id}))


def _copy_identifiers(duplicate: Game, target: Game) -> None:
    """Let later imports and searches find the target under the duplicate's names and serials."""
    titles = dict.fromkeys([*target.aliases, duplicate.title, *duplicate.aliases])
    target.aliases = [title for title in titles if build_title_key(title) != target.title_key]
    target.search_keys = build_search_keys([target.title, *target.aliases, target.series_name])
    target.serials = sorted({*target.serials, *duplicate.serials})
    target.release_names = sorted({*target.release_names, *duplicate.release_names})
    target.release_year = target.release_year or duplicate.release_year
    target.cover_url = target.cover_url or duplicate.cover_url
