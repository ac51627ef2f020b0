"""Measures the badge metrics and awards badges. An earned badge is never taken back."""

from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, bindparam, func, select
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

_COPIES = select(Copy.id).where(Copy.owner_id == bindparam("user_id"), COPY_IS_OWNED)
_ENTRIES = select(XpEntry.id).where(XpEntry.user_id == bindparam("user_id"))
_SET_ENTRIES = _ENTRIES.join(GameSet).where(XpEntry.cause == XpCause.SET)

# The value of a metric is the number of rows of its statement.
_METRIC_ROWS: dict[Metric, Select[Any]] = {
    Metric.COPIES: _COPIES,
    Metric.CONSOLES: _COPIES.join(Game).with_only_columns(Game.console_id).distinct(),
    Metric.REGIONS: _COPIES.with_only_columns(Copy.region).distinct(),
    Metric.JAPANESE_COPIES: _COPIES.where(Copy.region == Region.JAP),
    Metric.COMPLETE_COPIES: _COPIES.where(
        Copy.condition == Condition.CIB, Copy.has_box, Copy.has_manual
    ),
    Metric.SEALED_COPIES: _COPIES.where(Copy.condition == Condition.NEW),
    Metric.RETRO_COPIES: _COPIES.join(Game).where(Game.release_year <= LAST_RETRO_YEAR),
    Metric.PHOTOGRAPHED_COPIES: _COPIES.where(func.cardinality(Copy.photo_urls) > 0),
    Metric.SCANS: _ENTRIES.where(XpEntry.cause == XpCause.SCAN),
    Metric.SALES: _ENTRIES.where(XpEntry.cause == XpCause.SALE),
    Metric.COMPLETED_SERIES: _SET_ENTRIES.where(GameSet.kind == SetKind.SERIES),
    Metric.COMPLETED_FULL_SETS: _SET_ENTRIES.where(GameSet.kind == SetKind.FULL_SET),
}


def _build_metric_value(metric: Metric) -> ScalarSelect[int]:
    """Count no further than the metric's highest target."""
    highest_target = max(rule.target for rule in BADGE_RULES.values() if rule.metric == metric)
    rows = _METRIC_ROWS[metric].limit(highest_target).subquery()
    return select(func.count()).select_from(rows).scalar_subquery()


_METRIC_VALUES = {metric: _build_metric_value(metric) for metric in Metric}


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
    metrics = sorted({rule.metric for rule in open_rules.values()})
    result = await session.execute(
        select(*(_METRIC_VALUES[metric] for metric in metrics)), {"user_id": progress.user_id}
    )
    progress.metrics = progress.metrics | dict(zip(metrics, result.one(), strict=True))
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
    return earned_badges + sorted(badges.values(), key=lambda badge: -badge.current / badge.target)


async def _get_earned_dates(session: AsyncSession, user_id: UUID) -> dict[BadgeCode, datetime]:
    rows = await session.execute(
        select(Badge.code, Badge.earned_at)
        .where(Badge.owner_id == user_id)
        .order_by(Badge.earned_at.desc(), Badge.code)
    )
    return dict(rows.all())
