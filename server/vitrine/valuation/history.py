"""Writes price history, and derives the 30-day market movement from it."""

from datetime import date, datetime, timedelta

from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    and_,
    case,
    func,
    literal,
    or_,
    select,
    true,
    tuple_,
    union,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.clock import get_business_date
from vitrine.models.valuation import Condition, PriceEstimate, PricePoint, PriceSource

MARKET_CHANGE_WINDOW = timedelta(days=30)

ESTIMATES = PriceEstimate.__table__.c
POINTS = PricePoint.__table__.c
POINT_COLUMN_NAMES = [
    *(condition.value for condition in Condition),
    *(f"{condition}_source" for condition in Condition),
    "reference_name",
]


async def record_price_points(session: AsyncSession, now: datetime) -> None:
    """Store today's point for each estimate updated at `now` that differs from its last point."""
    prices = [ESTIMATES[name] for name in POINT_COLUMN_NAMES]
    last_point = (
        select(*(POINTS[name] for name in POINT_COLUMN_NAMES))
        .where(PricePoint.game_id == PriceEstimate.game_id)
        .order_by(PricePoint.date.desc())
        .limit(1)
        .lateral()
    )
    changed_prices = (
        select(PriceEstimate.game_id, literal(get_business_date(now)), *prices)
        .outerjoin(last_point, true())
        .where(PriceEstimate.updated_at == now)
        .where(tuple_(*prices).is_distinct_from(tuple_(*last_point.c)))
    )
    statement = insert(PricePoint).from_select(
        ["game_id", "date", *POINT_COLUMN_NAMES], changed_prices
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[PricePoint.game_id, PricePoint.date],
            set_={name: statement.excluded[name] for name in POINT_COLUMN_NAMES},
        )
    )


async def refresh_market_changes(session: AsyncSession, now: datetime) -> None:
    """Set each estimate's market changes to the sum of its price steps in the last 30 days."""
    changes = _select_market_changes(get_business_date(now) - MARKET_CHANGE_WINDOW).subquery()
    new_values = {f"{condition}_market_change": changes.c[condition] for condition in Condition}
    await session.execute(
        update(PriceEstimate)
        .where(PriceEstimate.game_id == changes.c.game_id)
        .where(or_(*(ESTIMATES[name] != value for name, value in new_values.items())))
        .values(**new_values, updated_at=now)
        .execution_options(synchronize_session=False)
    )


def _select_market_changes(start_date: date) -> Select[*tuple[object, ...]]:
    game_ids = union(
        select(PricePoint.game_id).where(PricePoint.date > start_date),
        select(PriceEstimate.game_id).where(
            or_(*(ESTIMATES[f"{condition}_market_change"] != 0 for condition in Condition))
        ),
    )
    steps = (
        select(
            PricePoint.game_id,
            PricePoint.date,
            *(_build_market_step(condition).label(condition) for condition in Condition),
        )
        .where(PricePoint.game_id.in_(game_ids))
        .subquery()
    )
    return select(
        steps.c.game_id, *(_sum_steps(steps, condition, start_date) for condition in Condition)
    ).group_by(steps.c.game_id)


def _sum_steps(steps: Subquery, condition: Condition, start_date: date) -> ColumnElement[int]:
    total = func.sum(steps.c[condition]).filter(steps.c.date > start_date)
    return func.coalesce(total, 0).label(condition)


def _build_market_step(condition: Condition) -> ColumnElement[int | None]:
    """Return a point's price minus the previous one; null for a first price or a new source."""

    def get_previous(name: str) -> ColumnElement[object]:
        return func.lag(POINTS[name]).over(
            partition_by=PricePoint.game_id, order_by=PricePoint.date
        )

    source_name = f"{condition}_source"
    has_same_source = and_(
        POINTS[source_name] == get_previous(source_name),
        or_(
            POINTS[source_name] == PriceSource.MARKETPLACE,
            PricePoint.reference_name.is_not_distinct_from(get_previous("reference_name")),
        ),
    )
    return case((has_same_source, POINTS[condition] - get_previous(condition)))
