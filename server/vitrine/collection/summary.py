"""The total value of a collection and its change over 30 days."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.collection.schemas import CollectionSummaryResponse
from vitrine.collection.totals import CHANGE_PERIOD, get_totals
from vitrine.models.collection import CollectionSnapshot


async def get_summary(
    session: AsyncSession, owner_id: UUID, today: date
) -> CollectionSummaryResponse:
    totals = await get_totals(session, owner_id, today)
    start_value = await _get_value_on(session, owner_id, today - CHANGE_PERIOD)
    total_change = totals.total_value - start_value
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


async def _get_value_on(session: AsyncSession, owner_id: UUID, day: date) -> int:
    """Return the last snapshot up to `day`, or 0 for a collection that began later."""
    total_value = await session.scalar(
        select(CollectionSnapshot.total_value)
        .where(CollectionSnapshot.owner_id == owner_id, CollectionSnapshot.date <= day)
        .order_by(CollectionSnapshot.date.desc())
        .limit(1)
    )
    return total_value or 0
