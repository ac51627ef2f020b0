"""Lists sets with a user's progress in each."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.consoles import find_console_slug
from vitrine.catalog.service import get_games
from vitrine.catalog.text import build_title_key
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.models.catalog import Game, Region
from vitrine.models.progress import GameSet, SetKind, SetMember, SetProgress
from vitrine.progress.rules import COMPLETE_PERCENTAGE
from vitrine.progress.schemas import SetCardResponse, SetGameResponse, SetResponse, SetStatus
from vitrine.progress.slots import select_slots

FEATURED_SET_COUNT = 5
# A complete set stays on the overview this long, then makes room for those in progress.
FEATURED_COMPLETION_DURATION = timedelta(days=7)
PREVIEW_GAME_COUNT = 5
MIN_MISSING_PREVIEW_COUNT = 2

COMPLETION_ORDER = (SetProgress.percentage, SetProgress.owned_count, SetProgress.set_id)
STATUS_CONDITIONS = {
    SetStatus.IN_PROGRESS: SetProgress.percentage < COMPLETE_PERCENTAGE,
    SetStatus.COMPLETED: SetProgress.percentage == COMPLETE_PERCENTAGE,
    SetStatus.NOT_STARTED: SetProgress.set_id.is_(None),
}

AnyRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class SetSearch:
    status: SetStatus
    text: str = ""
    kind: SetKind | None = None
    region: Region | None = None


def select_sets(user_id: UUID) -> Select[*tuple[Any, ...]]:
    """Return a statement whose rows have the fields of `SetResponse`."""
    return select(
        GameSet.id,
        GameSet.kind,
        GameSet.name,
        GameSet.region,
        GameSet.game_count,
        func.coalesce(SetProgress.owned_count, 0).label("owned_count"),
        func.coalesce(SetProgress.percentage, 0).label("percentage"),
    ).outerjoin(SetProgress, and_(SetProgress.set_id == GameSet.id, SetProgress.user_id == user_id))


async def search_sets(
    session: AsyncSession, user_id: UUID, search: SetSearch, page: PageRequest
) -> CursorPage[SetCardResponse]:
    """Started sets come nearest to completion first, the others most popular first."""
    statement = select_sets(user_id).where(STATUS_CONDITIONS[search.status])
    if search.text:
        statement = statement.where(_build_matches_text(search.text))
    if search.kind is not None:
        statement = statement.where(GameSet.kind == search.kind)
    if search.region is not None:
        statement = statement.where(GameSet.region == search.region)
    is_started = search.status != SetStatus.NOT_STARTED
    sort_columns = COMPLETION_ORDER if is_started else (GameSet.popularity, GameSet.id)
    rows, next_cursor = await fetch_page(session, statement, sort_columns, page)
    return CursorPage(items=await _build_cards(session, user_id, rows), next_cursor=next_cursor)


def _build_matches_text(text: str) -> ColumnElement[bool]:
    """Match part of a set's name, or a console's alias such as "n64"."""
    matches_name = GameSet.name_key.contains(build_title_key(text), autoescape=True)
    console_id = find_console_slug(text)
    return or_(matches_name, GameSet.console_id == console_id) if console_id else matches_name


async def list_featured_sets(
    session: AsyncSession, user_id: UUID, now: datetime
) -> list[SetCardResponse]:
    changed_recently = SetProgress.updated_at > now - FEATURED_COMPLETION_DURATION
    rows = await session.execute(
        select_sets(user_id)
        .where(or_(STATUS_CONDITIONS[SetStatus.IN_PROGRESS], changed_recently))
        .order_by(*(column.desc() for column in COMPLETION_ORDER))
        .limit(FEATURED_SET_COUNT)
    )
    return await _build_cards(session, user_id, rows.all())


async def count_sets(session: AsyncSession, user_id: UUID) -> tuple[int, int]:
    """Return how many sets the user has in progress, and how many complete."""
    counts = await session.execute(
        select(
            func.count().filter(STATUS_CONDITIONS[SetStatus.IN_PROGRESS]),
            func.count().filter(STATUS_CONDITIONS[SetStatus.COMPLETED]),
        ).where(SetProgress.user_id == user_id)
    )
    in_progress_count, completed_count = counts.one()
    return in_progress_count, completed_count


async def list_game_sets(session: AsyncSession, user_id: UUID, game_id: UUID) -> list[SetResponse]:
    rows = await session.execute(
        select_sets(user_id)
        .join(SetMember, SetMember.set_id == GameSet.id)
        .where(SetMember.game_id == game_id)
        .order_by(GameSet.game_count)
    )
    return [SetResponse.model_validate(row) for row in rows]


async def _build_cards(
    session: AsyncSession, user_id: UUID, rows: Sequence[AnyRow]
) -> list[SetCardResponse]:
    """Only a series gets a preview: a full set's thousands of games would slow the list down."""
    series_ids = [row.id for row in rows if row.kind == SetKind.SERIES]
    slots = await _get_slots(session, user_id, series_ids) if series_ids else {}
    previews = {set_id: _choose_preview(set_slots) for set_id, set_slots in slots.items()}
    game_ids = [slot.game_id for preview in previews.values() for slot in preview]
    games = await get_games(session, game_ids) if game_ids else {}
    return [
        SetCardResponse(
            **dict(SetResponse.model_validate(row)),
            preview_games=[
                SetGameResponse(game=games[slot.game_id], is_owned=slot.is_owned)
                for slot in previews.get(row.id, [])
            ],
            for_sale_count=_count_for_sale(slots[row.id]) if row.id in slots else None,
        )
        for row in rows
    ]


async def _get_slots(
    session: AsyncSession, user_id: UUID, set_ids: list[UUID]
) -> dict[UUID, list[AnyRow]]:
    slots = select_slots(user_id, set_ids)
    rows = await session.execute(
        select(slots)
        .join(Game, Game.id == slots.c.game_id)
        .order_by(Game.release_year, Game.title, Game.id)
    )
    slots_by_set: dict[UUID, list[AnyRow]] = defaultdict(list)
    for row in rows:
        slots_by_set[row.set_id].append(row)
    return slots_by_set


def _choose_preview(slots: list[AnyRow]) -> list[AnyRow]:
    """Return owned games first, leaving room for missing ones when there are any."""
    missing_slots = [slot for slot in slots if not slot.is_owned]
    owned_limit = PREVIEW_GAME_COUNT - min(len(missing_slots), MIN_MISSING_PREVIEW_COUNT)
    owned_slots = [slot for slot in slots if slot.is_owned][:owned_limit]
    return (owned_slots + missing_slots)[:PREVIEW_GAME_COUNT]


def _count_for_sale(slots: list[AnyRow]) -> int:
    return sum(slot.is_for_sale and not slot.is_owned for slot in slots)
