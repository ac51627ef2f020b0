"""Writes the XP ledger: one entry per cause, and a total that follows it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    Uuid,
    cast,
    delete,
    exists,
    func,
    literal,
    null,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.models.progress import (
    Celebration,
    CelebrationKind,
    SetProgress,
    UserProgress,
    XpCause,
    XpEntry,
)
from vitrine.progress.rules import COMPLETE_PERCENTAGE, XP_AMOUNTS, compute_level

NO_ID = cast(null(), Uuid)

SET_AWAITS_XP: ColumnElement[bool] = (
    SetProgress.percentage == COMPLETE_PERCENTAGE
) & ~exists().where(
    XpEntry.user_id == SetProgress.user_id,
    XpEntry.cause == XpCause.SET,
    XpEntry.cause_key == cast(SetProgress.set_id, Text),
)


async def lock_progress(session: AsyncSession, user_id: UUID) -> UserProgress:
    """Return the user's totals, created if needed and locked until the transaction ends."""
    statement = (
        insert(UserProgress)
        .values(user_id=user_id)
        .on_conflict_do_update(index_elements=[UserProgress.user_id], set_={"xp": UserProgress.xp})
        .returning(UserProgress)
        .execution_options(populate_existing=True)
    )
    return (await session.scalars(statement)).one()


async def grant_xp(
    session: AsyncSession,
    progress: UserProgress,
    cause: XpCause,
    causes: Select[str, UUID, UUID],
    now: datetime,
) -> int:
    """Add an entry for each new (cause_key, game_id, set_id) of `causes`; return the XP gained."""
    constants = (progress.user_id, cause.value, XP_AMOUNTS[cause], now)
    inserted = (
        insert(XpEntry)
        .from_select(
            ["cause_key", "game_id", "set_id", "user_id", "cause", "amount", "created_at"],
            causes.add_columns(*map(literal, constants)),
        )
        .on_conflict_do_nothing()
        .returning(XpEntry.amount)
        .cte()
    )
    gained_xp = await session.scalar(select(func.sum(inserted.c.amount))) or 0
    progress.xp += gained_xp
    return gained_xp


async def revoke_xp(
    session: AsyncSession, progress: UserProgress, cause: XpCause, cause_keys: Select[str]
) -> None:
    amounts = await session.scalars(
        delete(XpEntry)
        .where(XpEntry.user_id == progress.user_id, XpEntry.cause == cause)
        .where(XpEntry.cause_key.in_(cause_keys))
        .returning(XpEntry.amount)
        .execution_options(synchronize_session=False)
    )
    progress.xp -= sum(amounts)


async def reward_completed_sets(
    session: AsyncSession, progress: UserProgress, now: datetime
) -> None:
    """Grant the XP of each complete set that has never earned it."""
    causes = select(cast(SetProgress.set_id, Text), NO_ID, SetProgress.set_id).where(
        SetProgress.user_id == progress.user_id, SET_AWAITS_XP
    )
    set_ids = [row.set_id for row in await session.execute(causes)]
    if set_ids:
        await grant_xp(session, progress, XpCause.SET, causes, now)
        session.add_all(
            Celebration(user_id=progress.user_id, kind=CelebrationKind.SET, set_id=set_id)
            for set_id in set_ids
        )


async def celebrate_new_level(session: AsyncSession, progress: UserProgress) -> None:
    """Queue the celebration of a level never reached before, in place of a lower unseen one."""
    level = compute_level(progress.xp)
    if level <= progress.highest_level:
        return
    progress.highest_level = level
    await session.execute(
        delete(Celebration).where(
            Celebration.user_id == progress.user_id, Celebration.kind == CelebrationKind.LEVEL
        )
    )
    session.add(Celebration(user_id=progress.user_id, kind=CelebrationKind.LEVEL, level=level))
