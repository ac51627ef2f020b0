"""Measures the badge metrics and awards badges. An earned badge is never taken back."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.models.catalog import Game, Region
from vitrine.models.collection import Copy
from vitrine.models.progress import (
    Badge,
    BadgeCode,
    Celebration,
    CelebrationKind,
    GameSet,
    SetKind,
    UserProgress,
    XpCause,
    XpEntry,
)
from vitrine.models.valuation import Condition
from vitrine.progress.ownership import COPY_IS_OWNED
from vitrine.progress.rules import BADGE_RULES, Metric
from vitrine.progress.schemas import BadgeResponse

LAST_RETRO_YEAR = 1989

_COPY_GAME = select(Game).where(Game.id == Copy.game_id)
_CONSOLE_ID = _COPY_GAME.with_only_columns(Game.console_id).scalar_subquery()
_RELEASE_YEAR = _COPY_GAME.with_only_columns(Game.release_year).scalar_subquery()

# Aggregates over the user's owned copies.
_COPY_METRICS: dict[Metric, ColumnElement[int]] = {
    Metric.COPIES: func.count(),
    Metric.CONSOLES: func.count(_CONSOLE_ID.distinct()),
    Metric.REGIONS: func.count(Copy.region.distinct()),
    Metric.JAPANESE_COPIES: func.count().filter(Copy.region == Region.JAP),
    Metric.COMPLETE_COPIES: func.count().filter(
        Copy.condition == Condition.CIB, Copy.has_box, Copy.has_manual
    ),
    Metric.SEALED_COPIES: func.count().filter(Copy.condition == Condition.NEW),
    Metric.RETRO_COPIES: func.count().filter(_RELEASE_YEAR <= LAST_RETRO_YEAR),
    Metric.PHOTOGRAPHED_COPIES: func.count().filter(func.cardinality(Copy.photo_urls) > 0),
}

# Aggregates over the user's ledger.
_LEDGER_METRICS: dict[Metric, ColumnElement[int]] = {
    Metric.SCANS: func.count().filter(XpEntry.cause == XpCause.SCAN),
    Metric.SALES: func.count().filter(XpEntry.cause == XpCause.SALE),
    Metric.COMPLETED_SERIES: func.count().filter(GameSet.kind == SetKind.SERIES),
    Metric.COMPLETED_FULL_SETS: func.count().filter(GameSet.kind == SetKind.FULL_SET),
}


async def _measure_metrics(
    session: AsyncSession, user_id: UUID, metrics: Collection[Metric]
) -> dict[str, int]:
    copies = select().select_from(Copy).where(Copy.owner_id == user_id, COPY_IS_OWNED)
    entries = (
        select()
        .outerjoin_from(XpEntry, GameSet)
        .where(XpEntry.user_id == user_id)
        .where(XpEntry.cause.in_([XpCause.SCAN, XpCause.SALE, XpCause.SET]))
    )
    values: dict[str, int] = {}
    for rows, aggregates in ((copies, _COPY_METRICS), (entries, _LEDGER_METRICS)):
        columns = [value.label(name.value) for name, value in aggregates.items() if name in metrics]
        if columns:
            values |= (await session.execute(rows.add_columns(*columns))).one()._asdict()
    return values


async def award_badges(
    session: AsyncSession,
    progress: UserProgress,
    changed_metrics: Collection[Metric],
    now: datetime,
) -> None:
    """Measure those of `changed_metrics` that an unearned badge depends on."""
    earned_dates = await _get_earned_dates(session, progress.user_id)
    open_rules = {
        code: rule
        for code, rule in BADGE_RULES.items()
        if code not in earned_dates and rule.metric in changed_metrics
    }
    if not open_rules:
        return
    metrics = {rule.metric for rule in open_rules.values()}
    progress.metrics = progress.metrics | await _measure_metrics(session, progress.user_id, metrics)
    for code, rule in open_rules.items():
        if progress.metrics[rule.metric] >= rule.target:
            session.add(Badge(owner_id=progress.user_id, code=code, earned_at=now))
            session.add(
                Celebration(user_id=progress.user_id, kind=CelebrationKind.BADGE, badge_code=code)
            )


async def list_badges(session: AsyncSession, progress: UserProgress) -> list[BadgeResponse]:
    """Return every badge: the earned ones, latest first, then the others, nearest first."""
    earned_dates = await _get_earned_dates(session, progress.user_id)
    badges = {
        code: BadgeResponse(
            code=code,
            target=rule.target,
            current=rule.target if code in earned_dates else progress.metrics.get(rule.metric, 0),
            earned_at=earned_dates.get(code),
        )
        for code, rule in BADGE_RULES.items()
    }
    earned_badges = [badges.pop(code) for code in earned_dates]
    return earned_badges + sorted(
        badges.values(), key=lambda badge: (-badge.current / badge.target, badge.target)
    )


async def _get_earned_dates(session: AsyncSession, user_id: UUID) -> dict[BadgeCode, datetime]:
    rows = await session.execute(
        select(Badge.code, Badge.earned_at)
        .where(Badge.owner_id == user_id)
        .order_by(Badge.earned_at.desc(), Badge.code)
    )
    return dict(rows.all())
