"""Writes and reads price history, and derives the 30-day market movement from it."""

from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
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
from vitrine.valuation.schemas import PriceHistoryResponse, PricePointResponse

MARKET_CHANGE_WINDOW = timedelta(days=30)
MAX_HISTORY_POINTS = 2000

ESTIMATES = PriceEstimate.__table__.c
POINTS = PricePoint.__table__.c
POINT_COLUMN_NAMES = [
    *(condition.value for condition in Condition),
    *(f"{condition}_source" for condition in Condition),
    "reference_name",
]


async def get_price_history(
    session: AsyncSession, game_id: UUID, now: datetime
) -> PriceHistoryResponse:
    """Return the past points, oldest first, followed by the current prices as today's."""
    estimate = await session.get(PriceEstimate, game_id)
    if estimate is None:
        return PriceHistoryResponse(points=[])
    today = get_business_date(now)
    past_rows = await session.execute(
        select(PricePoint.date, PricePoint.loose, PricePoint.cib, PricePoint.new)
        .where(PricePoint.game_id == game_id, PricePoint.date < today)
        .order_by(PricePoint.date.desc())
        .limit(MAX_HISTORY_POINTS)
    )
    points = [PricePointResponse.model_validate(row) for row in reversed(past_rows.all())]
    points.append(
        PricePointResponse(date=today, loose=estimate.loose, cib=estimate.cib, new=estimate.new)
    )
    return PriceHistoryResponse(
        points=points,
        reference_name=estimate.reference_name,
        reference_date=estimate.reference_date,
    )


async def record_price_points(session: AsyncSession, now: datetime) -> None:
    """Store today's point for each estimate updated at `now` that differs from its last point.

    A history starts with the first price, and records the loss of one.
    """
    prices = [ESTIMATES[name] for name in POINT_COLUMN_NAMES]
    last_point = (
        select(*(POINTS[name] for name in POINT_COLUMN_NAMES))
        .where(PricePoint.game_id == PriceEstimate.game_id)
        .order_by(PricePoint.date.desc())
        .limit(1)
        .lateral()
    )
    has_price = func.coalesce(PriceEstimate.loose, PriceEstimate.cib, PriceEstimate.new) > 0
    changed_prices = (
        select(PriceEstimate.game_id, literal(get_business_date(now)), *prices)
        .outerjoin(last_point, true())
        .where(PriceEstimate.updated_at == now)
        .where(or_(has_price, last_point.c.loose_source.is_not(None)))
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


async def refresh_market_changes(
    session: AsyncSession, now: datetime, game_id: UUID | None = None
) -> None:
    """Set the market changes of `game_id`, or of every game, to its last 30 days of steps."""
    start_date = get_business_date(now) - MARKET_CHANGE_WINDOW
    game_ids = _select_moved_games(start_date) if game_id is None else [game_id]
    changes = _select_market_changes(PricePoint.game_id.in_(game_ids), start_date).subquery()
    new_values = {f"{condition}_market_change": changes.c[condition] for condition in Condition}
    await session.execute(
        update(PriceEstimate)
        .where(PriceEstimate.game_id == changes.c.game_id)
        .where(or_(*(ESTIMATES[name] != value for name, value in new_values.items())))
        .values(**new_values, updated_at=now)
        .execution_options(synchronize_session=False)
    )


def _select_moved_games(start_date: date) -> CompoundSelect[UUID]:
    """Return the games with a recent point, and those whose last one just left the window."""
    return union(
        select(PricePoint.game_id).where(PricePoint.date > start_date),
        select(PriceEstimate.game_id).where(
            or_(*(ESTIMATES[f"{condition}_market_change"] != 0 for condition in Condition))
        ),
    )


def _select_market_changes(
    is_in_scope: ColumnElement[bool], start_date: date
) -> Select[*tuple[Any, ...]]:
    steps = (
        select(
            PricePoint.game_id,
            PricePoint.date,
            *(_build_market_step(condition).label(condition) for condition in Condition),
        )
        .where(is_in_scope)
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
