"""Records what earns XP. Other domains call these after their own write, in its transaction."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, Text, cast, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.clock import get_business_date
from vitrine.core.sql import match_any
from vitrine.models.collection import Copy
from vitrine.models.progress import SetMember, UserProgress, XpCause
from vitrine.notifications.live_events import publish_live_event
from vitrine.notifications.schemas import LiveEventType
from vitrine.progress import ledger
from vitrine.progress.badges import award_badges
from vitrine.progress.ownership import recount_sets
from vitrine.progress.rules import Metric, compute_level, compute_level_xp
from vitrine.progress.schemas import LevelResponse


async def record_added_copies(
    session: AsyncSession, user_id: UUID, copy_ids: Collection[UUID], now: datetime
) -> None:
    if not copy_ids:
        return
    progress = await ledger.lock_progress(session, user_id)
    is_added = match_any(Copy.id, copy_ids)
    causes = select(cast(Copy.id, Text), Copy.game_id, ledger.NO_ID).where(is_added)
    await ledger.grant_xp(session, progress, XpCause.COPY, causes, now)
    await _recount_games(session, progress, select(Copy.game_id).where(is_added), now)


async def record_deleted_copies(
    session: AsyncSession, user_id: UUID, copy_ids: Collection[UUID], now: datetime
) -> None:
    """Take back the XP of `copy_ids`, whose rows are marked as removed."""
    if not copy_ids:
        return
    progress = await ledger.lock_progress(session, user_id)
    is_deleted = match_any(Copy.id, copy_ids)
    cause_keys = select(cast(Copy.id, Text)).where(is_deleted)
    await ledger.revoke_xp(session, progress, XpCause.COPY, cause_keys)
    await _recount_games(session, progress, select(Copy.game_id).where(is_deleted), now)


async def record_changed_copies(
    session: AsyncSession, user_id: UUID, game_ids: Collection[UUID], now: datetime
) -> None:
    """Check sets and badges after an edit. `game_ids` holds the games before and after it."""
    progress = await ledger.lock_progress(session, user_id)
    await _recount_games(session, progress, game_ids, now)


async def record_scan(session: AsyncSession, user_id: UUID, game_id: UUID, now: datetime) -> int:
    """Return the XP gained: none when the user already scanned this game today."""
    progress = await ledger.lock_progress(session, user_id)
    causes = _select_cause(f"{game_id}/{get_business_date(now)}", game_id)
    gained_xp = await ledger.grant_xp(session, progress, XpCause.SCAN, causes, now)
    if gained_xp:
        await _award_achievements(session, progress, [Metric.SCANS], now)
    return gained_xp


async def record_sale(
    session: AsyncSession, seller_id: UUID, order_id: UUID, game_id: UUID, now: datetime
) -> None:
    """Call once the sold copy is archived."""
    progress = await ledger.lock_progress(session, seller_id)
    causes = _select_cause(str(order_id), game_id)
    await ledger.grant_xp(session, progress, XpCause.SALE, causes, now)
    await _recount_games(session, progress, [game_id], now)


async def record_refunded_sale(
    session: AsyncSession, seller_id: UUID, order_id: UUID, now: datetime
) -> None:
    """Take back the XP of an order that was completed, then refunded."""
    progress = await ledger.lock_progress(session, seller_id)
    await ledger.revoke_xp(session, progress, XpCause.SALE, select(literal(str(order_id))))
    await _award_achievements(session, progress, [Metric.SALES], now)


async def get_progress(session: AsyncSession, user_id: UUID) -> UserProgress:
    progress = await session.get(UserProgress, user_id)
    return progress or UserProgress(user_id=user_id, xp=0, metrics={})


def build_level(xp: int) -> LevelResponse:
    level = compute_level(xp)
    return LevelResponse(
        level=level,
        xp=xp,
        level_xp=compute_level_xp(level),
        next_level_xp=compute_level_xp(level + 1),
    )


def _select_cause(cause_key: str, game_id: UUID) -> Select[str, UUID, UUID]:
    return select(literal(cause_key), literal(game_id), ledger.NO_ID)


async def _recount_games(
    session: AsyncSession,
    progress: UserProgress,
    game_ids: Select[UUID] | Collection[UUID],
    now: datetime,
) -> None:
    set_ids = select(SetMember.set_id).where(SetMember.game_id.in_(game_ids))
    await recount_sets(session, set_ids, progress.user_id, now)
    await ledger.reward_completed_sets(session, progress, now)
    await _award_achievements(session, progress, list(Metric), now)


async def _award_achievements(
    session: AsyncSession, progress: UserProgress, changed_metrics: list[Metric], now: datetime
) -> None:
    await award_badges(session, progress, changed_metrics, now)
    await ledger.celebrate_new_level(session, progress)
    await session.flush()
    await publish_live_event(session, progress.user_id, LiveEventType.PROGRESS)
