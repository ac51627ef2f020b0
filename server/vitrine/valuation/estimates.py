"""Recomputes price estimates from the median of recent sales."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    case,
    cast,
    exists,
    func,
    literal,
    or_,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.sql import acquire_advisory_lock
from vitrine.models.catalog import Game
from vitrine.models.change_tracking import CURRENT_TRANSACTION_ID
from vitrine.models.orders import Order
from vitrine.models.valuation import MIN_SAMPLE_COUNT, Condition, PriceEstimate, PriceSource
from vitrine.valuation.history import ESTIMATES, record_price_points, refresh_market_changes
from vitrine.valuation.sales import build_is_sample

SAMPLE_COUNTS = [ESTIMATES[f"{condition}_sample_count"] for condition in Condition]


async def lock_estimates(session: AsyncSession) -> None:
    """Let one transaction at a time write prices: two bulk writes would deadlock."""
    await acquire_advisory_lock(session, "price_estimates")


def build_estimate_upsert(
    statement: Insert,
    new_values: Mapping[str, ColumnElement[Any]],
    where: ColumnElement[bool] | None = None,
) -> Insert:
    """Update an existing estimate only if it differs, since phones download every changed row."""
    differs = or_(*(ESTIMATES[name].is_distinct_from(value) for name, value in new_values.items()))
    return statement.on_conflict_do_update(
        index_elements=[PriceEstimate.game_id],
        set_={
            **new_values,
            "updated_at": statement.excluded.updated_at,
            "change_id": CURRENT_TRANSACTION_ID,
        },
        where=differs if where is None else differs & where,
    )


async def recompute_estimates(
    session: AsyncSession, now: datetime, game_id: UUID | None = None
) -> None:
    """Recompute the prices of `game_id`, or of every game, and record their history."""
    await lock_estimates(session)
    is_sample = build_is_sample(now)
    is_in_scope: ColumnElement[bool] = true()
    if game_id is not None:
        is_sample &= Order.game_id == game_id
        is_in_scope = PriceEstimate.game_id == game_id

    await _store_medians(session, is_sample, now)
    has_sample = exists().where(
        Order.game_id == PriceEstimate.game_id, Game.id == Order.game_id, is_sample
    )
    estimates = (
        update(PriceEstimate).where(is_in_scope).execution_options(synchronize_session=False)
    )
    await session.execute(
        estimates.where(func.greatest(*SAMPLE_COUNTS) > 0, ~has_sample).values(
            {**dict.fromkeys(SAMPLE_COUNTS, 0), "updated_at": now}
        )
    )
    # A confirmed price is not worth a download, so its change id stays.
    await session.execute(
        estimates.where(func.greatest(*SAMPLE_COUNTS) >= MIN_SAMPLE_COUNT).values(
            priced_at=now, change_id=PriceEstimate.change_id
        )
    )
    await record_price_points(session, now)
    await refresh_market_changes(session, now, game_id)


async def _store_medians(
    session: AsyncSession, is_sample: ColumnElement[bool], now: datetime
) -> None:
    medians = _select_medians(is_sample).add_columns(literal(now).label("updated_at"))
    statement = insert(PriceEstimate).from_select(medians.selected_columns.keys(), medians)
    new_values: dict[str, ColumnElement[Any]] = {}
    for condition in Condition:
        median = statement.excluded[condition]
        new_values |= {
            condition.value: func.coalesce(median, ESTIMATES[condition]),
            f"{condition}_sample_count": statement.excluded[f"{condition}_sample_count"],
            f"{condition}_source": case(
                (median.is_(None), ESTIMATES[f"{condition}_source"]),
                else_=PriceSource.MARKETPLACE.value,
            ),
        }
    await session.execute(build_estimate_upsert(statement, new_values))


def _select_medians(is_sample: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Return each sold game's sample counts and medians; a median of too few sales is null."""
    columns: list[ColumnElement[Any]] = []
    for condition in Condition:
        has_condition = Order.condition == condition
        sample_count = func.count().filter(has_condition)
        median = func.percentile_cont(0.5).within_group(Order.amount).filter(has_condition)
        # The median of integers ends in .0 or .5, so its ceiling rounds half up.
        price = case((sample_count >= MIN_SAMPLE_COUNT, cast(func.ceil(median), Integer)))
        columns += [price.label(condition.value), sample_count.label(f"{condition}_sample_count")]
    return (
        select(Order.game_id, *columns)
        .join(Game, Game.id == Order.game_id)
        .where(is_sample)
        .group_by(Order.game_id)
    )
