"""Completed sales that a moderator can exclude from valuations."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, or_, select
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
from vitrine.valuation.exclusion import recompute_without_sale
from vitrine.valuation.sales import SALES_WINDOW

OUTLIER_PRICE_FACTOR = 2

_ESTIMATE = build_catalog_value(Order)
_IS_OUTLIER = func.coalesce(
    or_(
        Order.amount >= _ESTIMATE * OUTLIER_PRICE_FACTOR,
        Order.amount * OUTLIER_PRICE_FACTOR <= _ESTIMATE,
    ),
    False,
)
_OtherOrder = aliased(Order)
_IS_REPEATED = exists().where(
    _OtherOrder.game_id == Order.game_id,
    _OtherOrder.id != Order.id,
    _OtherOrder.status == OrderStatus.COMPLETED,
    _OtherOrder.buyer_id.in_([Order.buyer_id, Order.seller_id]),
    _OtherOrder.seller_id.in_([Order.buyer_id, Order.seller_id]),
)


async def list_sales(
    session: AsyncSession, game_id: UUID | None, page: PageRequest, now: datetime
) -> CursorPage[CountedSale]:
    """List the counted sales of `game_id`, or without it the unusual ones, newest first."""
    buyer, seller = aliased(User), aliased(User)
    statement = (
        select(
            Order.__table__,
            _ESTIMATE.label("estimate"),
            _IS_OUTLIER.label("is_outlier"),
            _IS_REPEATED.label("is_repeated"),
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
            Order.game_id == game_id if game_id else _IS_OUTLIER | _IS_REPEATED,
        )
    )
    rows, next_cursor = await fetch_page(session, statement, [Order.completed_at, Order.id], page)
    games = await get_games(session, {row.game_id for row in rows})
    items = [CountedSale(**row._asdict(), game=games[row.game_id]) for row in rows]
    return CursorPage(items=items, next_cursor=next_cursor)


async def exclude_sale(
    session: AsyncSession,
    settings: ServerSettings,
    moderator_id: UUID,
    order_id: UUID,
    explanation: str,
    now: datetime,
) -> None:
    order = await set_sale_excluded(session, moderator_id, order_id, is_excluded=True)
    await recompute_without_sale(session, order, now)
    action = DecisionAction.EXCLUDE_SALE
    decision = build_order_decision(moderator_id, action, order, explanation, now)
    await announce_decision(session, settings, decision)
