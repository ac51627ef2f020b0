"""Completed sales that a moderator can exclude from valuations."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from vitrine.catalog.service import get_games
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.core.settings import ServerSettings
from vitrine.models.accounts import User
from vitrine.models.moderation import DecisionAction
from vitrine.models.orders import Order, OrderStatus
from vitrine.models.valuation import PriceEstimate
from vitrine.moderation.decision_log import announce_decision, build_order_decision
from vitrine.moderation.schemas import CountedSale
from vitrine.orders.sales import set_sale_excluded
from vitrine.valuation.copy_value import build_catalog_value
from vitrine.valuation.estimates import recompute_estimates
from vitrine.valuation.sales import SALES_WINDOW

UNUSUAL_PRICE_FACTOR = 2


async def list_sales(
    session: AsyncSession, game_id: UUID | None, page: PageRequest, now: datetime
) -> CursorPage[CountedSale]:
    """List the counted sales of `game_id`, or without it the unusual ones, newest first."""
    buyer, seller = aliased(User), aliased(User)
    estimate = build_catalog_value(Order)
    statement = (
        select(
            Order.__table__,
            estimate.label("estimate"),
            buyer.display_name.label("buyer_name"),
            seller.display_name.label("seller_name"),
        )
        .outerjoin(PriceEstimate, PriceEstimate.game_id == Order.game_id)
        .outerjoin(buyer, buyer.id == Order.buyer_id)
        .outerjoin(seller, seller.id == Order.seller_id)
        .where(
            Order.status == OrderStatus.COMPLETED,
            Order.completed_at > now - SALES_WINDOW,
            ~Order.excluded_from_valuation,
            Order.game_id == game_id if game_id else _is_unusual(estimate),
        )
    )
    rows, next_cursor = await fetch_page(session, statement, [Order.completed_at, Order.id], page)
    games = await get_games(session, {row.game_id for row in rows})
    items = [CountedSale(**row._asdict(), game=games[row.game_id]) for row in rows]
    return CursorPage(items=items, next_cursor=next_cursor)


def _is_unusual(estimate: ColumnElement[int | None]) -> ColumnElement[bool]:
    """Match a price far from the estimate, or two users who traded the same game again."""
    other = aliased(Order)
    parties = [Order.buyer_id, Order.seller_id]
    return or_(
        Order.amount >= estimate * UNUSUAL_PRICE_FACTOR,
        Order.amount * UNUSUAL_PRICE_FACTOR <= estimate,
        exists().where(
            other.game_id == Order.game_id,
            other.id != Order.id,
            other.status == OrderStatus.COMPLETED,
            other.buyer_id.in_(parties),
            other.seller_id.in_(parties),
        ),
    )


async def exclude_sale(
    session: AsyncSession,
    settings: ServerSettings,
    moderator_id: UUID,
    order_id: UUID,
    explanation: str,
    now: datetime,
) -> None:
    order = await set_sale_excluded(session, moderator_id, order_id, is_excluded=True)
    await recompute_estimates(session, now, order.game_id)
    action = DecisionAction.EXCLUDE_SALE
    decision = build_order_decision(moderator_id, action, order, explanation, now)
    await announce_decision(session, settings, decision)
