"""The total value of a collection and its change over 30 days."""

from datetime import date, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Select, Uuid, bindparam, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.collection.checkpoints import Checkpoint, is_changed_between, read_checkpoint
from vitrine.collection.queries import is_in_collection
from vitrine.collection.schemas import CollectionSummaryResponse
from vitrine.collection.snapshots import get_day_end
from vitrine.models.collection import CachedSummary, CollectionSnapshot, Copy
from vitrine.models.valuation import PriceEstimate
from vitrine.valuation.copy_value import COPY_MARKET_CHANGE, COPY_USES_OWN_ESTIMATE, COPY_VALUE

CHANGE_PERIOD = timedelta(days=30)


async def get_summary(
    session: AsyncSession, owner_id: UUID, today: date
) -> CollectionSummaryResponse:
    """Return the cached summary while it is valid, so that the cost ignores the copy count."""
    checkpoint = await read_checkpoint(session)
    if cached_summary := await _find_valid_summary(session, owner_id, today, checkpoint):
        return cached_summary
    summary = await compute_summary(session, owner_id, today)
    values = {"checkpoint": checkpoint.model_dump(), "summary": summary.model_dump(mode="json")}
    await session.execute(
        insert(CachedSummary)
        .values(owner_id=owner_id, **values)
        .on_conflict_do_update(index_elements=[CachedSummary.owner_id], set_=values)
    )
    return summary


async def _find_valid_summary(
    session: AsyncSession, owner_id: UUID, today: date, checkpoint: Checkpoint
) -> CollectionSummaryResponse | None:
    cached = await session.get(CachedSummary, owner_id)
    if cached is None or cached.summary["date"] != today.isoformat():
        return None
    previous = Checkpoint.model_validate(cached.checkpoint)
    has_changed_copy = exists().where(
        Copy.owner_id == owner_id, is_changed_between(Copy.change_id, previous, checkpoint)
    )
    has_changed_price = exists().where(
        is_changed_between(PriceEstimate.change_id, previous, checkpoint)
    )
    if await session.scalar(select(or_(has_changed_copy, has_changed_price))):
        return None
    return CollectionSummaryResponse.model_validate(cached.summary)


@cache
def _select_totals() -> Select[*tuple[Any, ...]]:
    """The parameters are `owner_id`, `start_date` and `start_date_end`."""
    owner_id, start_date = bindparam("owner_id", type_=Uuid), bindparam("start_date", type_=Date)
    start_value = (
        select(CollectionSnapshot.total_value)
        .where(CollectionSnapshot.owner_id == owner_id, CollectionSnapshot.date <= start_date)
        .order_by(CollectionSnapshot.date.desc())
        .limit(1)
        .scalar_subquery()
    )
    was_held = Copy.created_at < bindparam("start_date_end")
    sums = {
        "total_value": func.sum(COPY_VALUE),
        "own_estimate_value": func.sum(Copy.own_estimate).filter(COPY_USES_OWN_ESTIMATE),
        "market_change": func.sum(COPY_MARKET_CHANGE).filter(was_held),
        "held_catalog_value": func.sum(COPY_VALUE).filter(was_held, ~COPY_USES_OWN_ESTIMATE),
        "start_value": start_value,
    }
    return (
        select(
            func.count().label("copy_count"),
            func.count().filter(COPY_VALUE.is_(None)).label("unvalued_count"),
            *(func.coalesce(total, 0).label(name) for name, total in sums.items()),
        )
        .select_from(Copy)
        .outerjoin(PriceEstimate, PriceEstimate.game_id == Copy.game_id)
        .where(is_in_collection(owner_id))
    )


async def compute_summary(
    session: AsyncSession, owner_id: UUID, today: date
) -> CollectionSummaryResponse:
    start_date = today - CHANGE_PERIOD
    parameters = {
        "owner_id": owner_id,
        "start_date": start_date,
        "start_date_end": get_day_end(start_date),
    }
    totals = (await session.execute(_select_totals(), parameters)).one()
    total_change = totals.total_value - totals.start_value
    market_base = totals.held_catalog_value - totals.market_change
    return CollectionSummaryResponse(
        date=today,
        copy_count=totals.copy_count,
        unvalued_count=totals.unvalued_count,
        total_value=totals.total_value,
        own_estimate_value=totals.own_estimate_value,
        total_change=total_change,
        market_change=totals.market_change,
        holdings_change=total_change - totals.market_change,
        market_change_ratio=totals.market_change / market_base if market_base > 0 else None,
    )
