"""Takes a sale that a moderator excluded out of its game's price."""

from datetime import date, datetime

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.clock import get_business_date
from vitrine.models.catalog import Game
from vitrine.models.orders import Order
from vitrine.models.valuation import MIN_SAMPLE_COUNT, PriceEstimate, PricePoint, PriceSource
from vitrine.valuation.estimates import recompute_estimates
from vitrine.valuation.history import ESTIMATES, POINTS, record_price_points, refresh_market_changes
from vitrine.valuation.sales import build_is_comparable


async def recompute_without_sale(session: AsyncSession, sale: Order, now: datetime) -> None:
    """With too few sales left, restore the price that preceded the excluded ones.

    Keeping the previous estimate, as a recomputation does, would keep the price that they set.
    """
    await recompute_estimates(session, now, sale.game_id)
    first_excluded_at = await session.scalar(
        select(func.min(Order.completed_at))
        .join(Game, Game.id == Order.game_id)
        .where(Order.game_id == sale.game_id, Order.condition == sale.condition)
        .where(Order.excluded_from_valuation, build_is_comparable(now))
    )
    if first_excluded_at is not None:
        await _restore_price(session, sale, get_business_date(first_excluded_at), now)
        await record_price_points(session, now)
        await refresh_market_changes(session, now, sale.game_id)


async def _restore_price(session: AsyncSession, sale: Order, end_date: date, now: datetime) -> None:
    price_name, source_name = sale.condition.value, f"{sale.condition}_source"
    earlier_points = await session.execute(
        select(POINTS[price_name], POINTS[source_name])
        .where(PricePoint.game_id == sale.game_id, PricePoint.date < end_date)
        .order_by(PricePoint.date.desc())
        .limit(1)
    )
    price, source = earlier_points.first() or (None, PriceSource.MARKETPLACE)
    await session.execute(
        update(PriceEstimate)
        .where(
            PriceEstimate.game_id == sale.game_id,
            ESTIMATES[source_name] == PriceSource.MARKETPLACE,
            ESTIMATES[f"{sale.condition}_sample_count"] < MIN_SAMPLE_COUNT,
        )
        .values({price_name: price, source_name: source, "updated_at": now})
        .execution_options(synchronize_session=False)
    )
