"""The value of every collection at the end of each Europe/Paris day."""

from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import exists, func, literal, or_, select, union_all
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from vitrine.collection.schemas import SnapshotResponse
from vitrine.core.clock import BUSINESS_TIME_ZONE, get_business_date
from vitrine.models.collection import CollectionSnapshot, Copy
from vitrine.models.valuation import PriceEstimate, PricePoint
from vitrine.valuation.copy_value import build_copy_value

ONE_DAY = timedelta(days=1)
# Older snapshots are served one a week, which is as fine as a phone's chart can draw them.
DAILY_HISTORY = timedelta(days=31)
SUNDAY = 0


def get_day_end(day: date) -> datetime:
    return datetime.combine(day + ONE_DAY, time(), BUSINESS_TIME_ZONE)


async def list_due_dates(session: AsyncSession, today: date) -> list[date]:
    """Return the days that have ended and have no snapshot yet, oldest first."""
    if last_date := await session.scalar(select(func.max(CollectionSnapshot.date))):
        first_date = last_date + ONE_DAY
    elif first_added_at := await session.scalar(select(func.min(Copy.created_at))):
        first_date = get_business_date(first_added_at)
    else:
        return []
    return [first_date + timedelta(days=offset) for offset in range((today - first_date).days)]


async def take_snapshots(session: AsyncSession, day: date) -> None:
    """Store, in one statement, what every collection held at the end of `day` and its worth."""
    day_end = get_day_end(day)
    prices = _build_prices_on(day)
    was_held = or_(Copy.removed_at.is_(None), Copy.removed_at >= day_end)
    total_value = func.coalesce(func.sum(build_copy_value(prices)).filter(was_held), 0)
    totals = (
        select(Copy.owner_id, literal(day), total_value)
        .outerjoin(prices, prices.game_id == Copy.game_id)
        .where(Copy.created_at < day_end)
        .group_by(Copy.owner_id)
    )
    await session.execute(
        insert(CollectionSnapshot)
        .from_select(["owner_id", "date", "total_value"], totals)
        .on_conflict_do_nothing()
    )


def _build_prices_on(day: date) -> type[PriceEstimate]:
    """Return each game's current estimate or, if it changed after `day`, its point of that time."""
    names = ["game_id", "loose", "cib", "new", "cib_without_manual"]
    later_point = aliased(PricePoint)
    has_later_point = exists().where(later_point.date > day)
    unchanged_prices = select(*(getattr(PriceEstimate, name) for name in names)).where(
        ~has_later_point.where(later_point.game_id == PriceEstimate.game_id)
    )
    past_prices = (
        select(*(getattr(PricePoint, name) for name in names))
        .where(PricePoint.date <= day)
        .where(has_later_point.where(later_point.game_id == PricePoint.game_id))
        .ext(distinct_on(PricePoint.game_id))
        .order_by(PricePoint.game_id, PricePoint.date.desc())
    )
    prices = union_all(unchanged_prices, past_prices).subquery()
    return aliased(PriceEstimate, prices, adapt_on_names=True)


async def list_snapshots(
    session: AsyncSession, owner_id: UUID, today: date
) -> list[SnapshotResponse]:
    """Return the snapshots before `today`, oldest first."""
    is_served = or_(
        CollectionSnapshot.date >= today - DAILY_HISTORY,
        func.extract("dow", CollectionSnapshot.date) == SUNDAY,
    )
    rows = await session.execute(
        select(CollectionSnapshot.date, CollectionSnapshot.total_value)
        .where(CollectionSnapshot.owner_id == owner_id, CollectionSnapshot.date < today, is_served)
        .order_by(CollectionSnapshot.date)
    )
    return [SnapshotResponse.model_validate(row) for row in rows]
