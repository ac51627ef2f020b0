"""Derives the sets from the catalog: a full set per console and region, and series per region."""

from datetime import datetime
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import (
    CompoundSelect,
    Select,
    and_,
    delete,
    except_,
    func,
    literal,
    null,
    select,
    text,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.text import build_title_key
from vitrine.core.sql import acquire_advisory_lock
from vitrine.models.catalog import Console, ConsoleKind, Game, GameStatus
from vitrine.models.progress import GameSet, SetKind, SetMember, SetProgress
from vitrine.progress.ledger import SET_AWAITS_XP
from vitrine.progress.ownership import recount_sets
from vitrine.progress.service import record_changed_copies

MIN_SET_SIZE = 3
MEMBER_COLUMNS = (SetMember.set_id, SetMember.game_id, SetMember.work_id, SetMember.is_primary)

_IS_BOXED_RELEASE = and_(
    Game.status == GameStatus.APPROVED, Game.region.is_not(None), ~Game.is_download_only
)
_IS_IN_FULL_SET = and_(_IS_BOXED_RELEASE, Console.kind == ConsoleKind.CONSOLE)
_IS_IN_SERIES = and_(
    _IS_BOXED_RELEASE, Game.series_name.is_not(None), Console.kind != ConsoleKind.COMPUTER
)


async def rebuild_sets(session: AsyncSession, now: datetime) -> None:
    """Make the sets match the catalog, and recount the users of those that changed."""
    await acquire_advisory_lock(session, "rebuild_sets")
    set_ids = await _store_sets(session)
    # The statistics of the previous catalog can be orders of magnitude too low.
    await session.execute(text("ANALYZE consoles, game_sets, set_members"))
    changed_ids = await _store_members(session, set_ids)
    obsolete_ids = set(await session.scalars(select(GameSet.id))) - set(set_ids)
    if not changed_ids and not obsolete_ids:
        return

    # Waits for, then holds back, every write to a user's progress. Reads continue.
    await session.execute(text("LOCK TABLE user_progress IN EXCLUSIVE MODE"))
    await session.execute(delete(GameSet).where(GameSet.id.in_(obsolete_ids)))
    await recount_sets(session, select(GameSet.id).where(GameSet.id.in_(changed_ids)), None, now)
    user_ids = await session.scalars(select(SetProgress.user_id).where(SET_AWAITS_XP).distinct())
    for user_id in user_ids.all():
        await record_changed_copies(session, user_id, [], now)


async def _store_sets(session: AsyncSession) -> list[UUID]:
    """Create or rename the sets that the catalog calls for, and return their ids."""
    full_sets = (
        select(literal(SetKind.FULL_SET.value), Console.name, Console.id)
        .where(_IS_IN_FULL_SET)
        .group_by(Console.id)
    )
    series = (
        select(literal(SetKind.SERIES.value), Game.series_name, null())
        .where(_IS_IN_SERIES)
        .group_by(Game.series_name)
    )
    groups = await session.execute(union_all(_group_by_region(full_sets), _group_by_region(series)))
    rows = [
        {
            "id": uuid5(NAMESPACE_URL, f"vitrine://sets/{kind}/{console_id or name}/{region}"),
            "kind": kind,
            "name": name,
            "name_key": build_title_key(name),
            "console_id": console_id,
            "region": region,
            "popularity": popularity,
        }
        for kind, name, console_id, region, popularity in groups
    ]
    if rows:
        statement = insert(GameSet)
        new_values = {name: statement.excluded[name] for name in ("name", "name_key", "popularity")}
        await session.execute(
            statement.on_conflict_do_update(index_elements=[GameSet.id], set_=new_values), rows
        )
    return [row["id"] for row in rows]


def _group_by_region(groups: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    return (
        groups.add_columns(Game.region, func.sum(Game.popularity))
        .join_from(Game, Console)
        .group_by(Game.region)
        .having(func.count(Game.work_id.distinct()) >= MIN_SET_SIZE)
    )


async def _store_members(session: AsyncSession, set_ids: list[UUID]) -> set[UUID]:
    """Write only the difference, and return the ids of the sets that it changed."""
    expected = _select_members(set_ids).subquery()
    # EXCEPT reads each side once. On stale statistics, NOT EXISTS becomes a quadratic nested loop.
    stale = except_(select(*MEMBER_COLUMNS), select(expected)).subquery()
    removed = (
        delete(SetMember)
        .where(SetMember.set_id == stale.c.set_id, SetMember.game_id == stale.c.game_id)
        .returning(SetMember.set_id)
    ).cte()
    changed_ids = set(await session.scalars(select(removed.c.set_id).distinct()))

    missing_members = except_(select(expected), select(*MEMBER_COLUMNS))
    added = (
        insert(SetMember).from_select(MEMBER_COLUMNS, missing_members).returning(SetMember.set_id)
    ).cte()
    changed_ids.update(await session.scalars(select(added.c.set_id).distinct()))
    if changed_ids:
        await session.execute(text("ANALYZE set_members"))

    # Merging two games changes a count without the statements above seeing a difference.
    game_count = select(func.count()).where(SetMember.set_id == GameSet.id, SetMember.is_primary)
    changed_ids.update(
        await session.scalars(
            update(GameSet)
            .where(GameSet.game_count != game_count.scalar_subquery())
            .values(game_count=game_count.scalar_subquery())
            .returning(GameSet.id)
        )
    )
    return changed_ids


def _select_members(set_ids: list[UUID]) -> CompoundSelect[*tuple[Any, ...]]:
    variant_rank = func.row_number().over(
        partition_by=[GameSet.id, Game.work_id],
        order_by=[Game.is_sold_in_france.desc(), Game.source_row_count.desc(), Game.id],
    )
    members = (
        select(
            GameSet.id.label("set_id"),
            Game.id.label("game_id"),
            Game.work_id,
            (variant_rank == 1).label("is_primary"),
        )
        .join_from(Game, Console)
        .join(GameSet, GameSet.region == Game.region)
        .where(GameSet.id.in_(set_ids))
    )
    return union_all(
        members.where(_IS_IN_FULL_SET, GameSet.console_id == Game.console_id),
        members.where(
            _IS_IN_SERIES, GameSet.kind == SetKind.SERIES, GameSet.name == Game.series_name
        ),
    )
