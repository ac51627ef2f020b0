"""The sums over a collection's copies, cached so that an edit does not revalue every copy.

Copies are hashed into buckets by id. The cache holds each bucket's sums, and a read recomputes
only the buckets in which a copy changed. A new price or a new day recomputes them all.
"""

from collections.abc import Sequence
from datetime import date, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    ARRAY,
    Integer,
    Select,
    Uuid,
    any_,
    bindparam,
    exists,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.collection.checkpoints import Checkpoint, is_changed_between, read_checkpoint
from vitrine.collection.queries import is_in_collection
from vitrine.collection.snapshots import get_day_end
from vitrine.models.collection import CachedTotals, Copy
from vitrine.models.valuation import PriceEstimate
from vitrine.valuation.copy_value import COPY_MARKET_CHANGE, COPY_USES_OWN_ESTIMATE, COPY_VALUE

CHANGE_PERIOD = timedelta(days=30)
BUCKET_COUNT = 32
ALL_BUCKETS = range(BUCKET_COUNT)
# The last byte of a UUID is random. The constants are inline, so that GROUP BY can repeat them.
COPY_BUCKET = literal_column(f"mod(get_byte(uuid_send(copies.id), 15), {BUCKET_COUNT})", Integer)


class Totals(BaseModel):
    copy_count: int = 0
    unvalued_count: int = 0
    total_value: int = 0
    own_estimate_value: int = 0
    # These two cover the copies held for all of CHANGE_PERIOD.
    market_change: int = 0
    held_catalog_value: int = 0


async def get_totals(session: AsyncSession, owner_id: UUID, today: date) -> Totals:
    checkpoint = await read_checkpoint(session)
    cached = await session.get(CachedTotals, owner_id)
    buckets = [Totals(**sums) for sums in cached.buckets] if cached else [Totals()] * BUCKET_COUNT
    if stale_indexes := await _find_stale_buckets(session, cached, today, checkpoint):
        totals_by_index = await _compute_buckets(session, owner_id, today, stale_indexes)
        for index in stale_indexes:
            buckets[index] = totals_by_index.get(index, Totals())
        await _store_buckets(session, owner_id, today, checkpoint, buckets)
    return Totals(
        **{name: sum(getattr(bucket, name) for bucket in buckets) for name in Totals.model_fields}
    )


async def _find_stale_buckets(
    session: AsyncSession, cached: CachedTotals | None, today: date, checkpoint: Checkpoint
) -> Sequence[int]:
    if cached is None or cached.date != today:
        return ALL_BUCKETS
    previous = Checkpoint.model_validate(cached.checkpoint)
    has_changed_price = exists().where(
        is_changed_between(PriceEstimate.change_id, previous, checkpoint)
    )
    changes = await session.execute(
        select(has_changed_price, func.array_agg(COPY_BUCKET.distinct())).where(
            Copy.owner_id == cached.owner_id,
            is_changed_between(Copy.change_id, previous, checkpoint),
        )
    )
    is_repriced, changed_indexes = changes.one()
    return ALL_BUCKETS if is_repriced else changed_indexes or []


async def _compute_buckets(
    session: AsyncSession, owner_id: UUID, today: date, indexes: Sequence[int]
) -> dict[int, Totals]:
    """Return the sums of each bucket of `indexes` that has a copy."""
    parameters = {
        "owner_id": owner_id,
        "indexes": list(indexes),
        "period_start": get_day_end(today - CHANGE_PERIOD),
    }
    rows = await session.execute(_select_bucket_totals(), parameters)
    return {row.bucket_index: Totals(**row._asdict()) for row in rows}


@cache
def _select_bucket_totals() -> Select[*tuple[Any, ...]]:
    """The parameters are `owner_id`, `indexes` and `period_start`."""
    was_held = Copy.created_at < bindparam("period_start")
    sums = {
        "total_value": func.sum(COPY_VALUE),
        "own_estimate_value": func.sum(Copy.own_estimate).filter(COPY_USES_OWN_ESTIMATE),
        "market_change": func.sum(COPY_MARKET_CHANGE).filter(was_held),
        "held_catalog_value": func.sum(COPY_VALUE).filter(was_held, ~COPY_USES_OWN_ESTIMATE),
    }
    return (
        select(
            COPY_BUCKET.label("bucket_index"),
            func.count().label("copy_count"),
            func.count().filter(COPY_VALUE.is_(None)).label("unvalued_count"),
            *(func.coalesce(total, 0).label(name) for name, total in sums.items()),
        )
        .select_from(Copy)
        .outerjoin(PriceEstimate, PriceEstimate.game_id == Copy.game_id)
        .where(is_in_collection(bindparam("owner_id", type_=Uuid)))
        .where(any_(bindparam("indexes", type_=ARRAY(Integer))) == COPY_BUCKET)
        .group_by(COPY_BUCKET)
    )


async def _store_buckets(
    session: AsyncSession,
    owner_id: UUID,
    today: date,
    checkpoint: Checkpoint,
    buckets: Sequence[Totals],
) -> None:
    values = {
        "date": today,
        "checkpoint": checkpoint.model_dump(),
        "buckets": [bucket.model_dump() for bucket in buckets],
    }
    await session.execute(
        insert(CachedTotals)
        .values(owner_id=owner_id, **values)
        .on_conflict_do_update(index_elements=[CachedTotals.owner_id], set_=values)
    )
