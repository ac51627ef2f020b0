"""Reads a user's progress: the overview, the XP history and the celebrations to show."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.models.catalog import Game
from vitrine.models.progress import Celebration, GameSet, XpEntry
from vitrine.progress.badges import list_badges
from vitrine.progress.schemas import (
    MAX_CELEBRATIONS,
    CelebrationResponse,
    ProgressResponse,
    XpEntryResponse,
)
from vitrine.progress.service import build_level, get_progress
from vitrine.progress.sets import count_sets, list_featured_sets


async def get_overview(session: AsyncSession, user_id: UUID, now: datetime) -> ProgressResponse:
    progress = await get_progress(session, user_id)
    started_set_count, completed_set_count = await count_sets(session, user_id)
    return ProgressResponse(
        **dict(build_level(progress.xp)),
        badges=await list_badges(session, progress),
        sets=await list_featured_sets(session, user_id, now),
        started_set_count=started_set_count,
        completed_set_count=completed_set_count,
    )


async def list_xp_entries(
    session: AsyncSession, user_id: UUID, page: PageRequest
) -> CursorPage[XpEntryResponse]:
    game_set = aliased(GameSet, name="game_set")
    statement = (
        select(XpEntry.__table__, Game.title.label("game_title"), game_set)
        .outerjoin(Game, Game.id == XpEntry.game_id)
        .outerjoin(game_set, game_set.id == XpEntry.set_id)
        .where(XpEntry.user_id == user_id)
    )
    rows, next_cursor = await fetch_page(session, statement, [XpEntry.created_at, XpEntry.id], page)
    items = [XpEntryResponse.model_validate(row) for row in rows]
    return CursorPage(items=items, next_cursor=next_cursor)


async def list_celebrations(session: AsyncSession, user_id: UUID) -> list[CelebrationResponse]:
    game_set = aliased(GameSet, name="game_set")
    rows = await session.execute(
        select(Celebration.__table__, game_set)
        .outerjoin(game_set, game_set.id == Celebration.set_id)
        .where(Celebration.user_id == user_id)
        .order_by(Celebration.id)
        .limit(MAX_CELEBRATIONS)
    )
    return [CelebrationResponse.model_validate(row) for row in rows]


async def delete_celebrations(
    session: AsyncSession, user_id: UUID, celebration_ids: Collection[int]
) -> None:
    await session.execute(
        delete(Celebration).where(
            Celebration.user_id == user_id, Celebration.id.in_(celebration_ids)
        )
    )
