"""Reads orders and applies what their buyer and seller ask for."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.collection.schemas import CopyDraft
from vitrine.collection.service import add_copies
from vitrine.core.clock import get_business_date
from vitrine.core.errors import ConflictError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.models.accounts import Role, User
from vitrine.models.orders import CancellationReason, Dispute, Order, OrderStatus, Rating
from vitrine.models.payments import Transfer
from vitrine.orders import lifecycle, notices
from vitrine.orders.disputes import open_buyer_dispute
from vitrine.orders.locks import lock_order
from vitrine.orders.notices import send_order_notice
from vitrine.orders.responses import build_order_responses
from vitrine.orders.rules import (
    build_not_found_error,
    get_other_party_id,
    get_role,
    require_action,
)
from vitrine.orders.schemas import (
    CancelOrderRequest,
    CompleteOrderRequest,
    DisputeOrderRequest,
    OrderAction,
    OrderResponse,
    RateOrderRequest,
    ShipOrderRequest,
    UpdateOrderRequest,
)

PartyRole = Literal["buyer", "seller"]


async def get_order(
    session: AsyncSession, viewer: User, order_id: UUID, now: datetime
) -> OrderResponse:
    """An order that `viewer` may not read is reported as missing."""
    order = await session.get(Order, order_id, populate_existing=True)
    if order is None or not await _can_read_order(session, viewer, order):
        raise build_not_found_error(order_id)
    [response] = await build_order_responses(session, [order], viewer.id, now)
    return response


async def _can_read_order(session: AsyncSession, viewer: User, order: Order) -> bool:
    if get_role(order, viewer.id) is not None:
        return True
    if viewer.role != Role.MODERATOR or viewer.suspended_at is not None:
        return False
    return bool(await session.scalar(select(exists().where(Dispute.order_id == order.id))))


async def list_orders(
    session: AsyncSession, user_id: UUID, role: PartyRole, page: PageRequest, now: datetime
) -> CursorPage[OrderResponse]:
    """Leave out the checkouts that ended with no money captured."""
    if role == "seller":
        statement = select(Order).where(Order.seller_id == user_id, Order.paid_at.is_not(None))
    else:
        has_transfer = exists().where(Transfer.order_id == Order.id)
        statement = select(Order).where(
            Order.buyer_id == user_id, or_(Order.status != OrderStatus.CANCELLED, has_transfer)
        )
    rows, next_cursor = await fetch_page(session, statement, [Order.created_at, Order.id], page)
    items = await build_order_responses(session, [row.Order for row in rows], user_id, now)
    return CursorPage(items=items, next_cursor=next_cursor)


async def update_order(
    session: AsyncSession, user_id: UUID, order_id: UUID, request: UpdateOrderRequest, now: datetime
) -> None:
    order = await lock_order(session, order_id)
    match request:
        case ShipOrderRequest():
            require_action(order, user_id, OrderAction.SHIP, now)
            await lifecycle.ship_order(
                session, order, request.carrier, request.tracking_number, now
            )
        case CompleteOrderRequest():
            require_action(order, user_id, OrderAction.CONFIRM_RECEIPT, now)
            await lifecycle.complete_order(session, order, now)
        case DisputeOrderRequest():
            require_action(order, user_id, OrderAction.OPEN_DISPUTE, now)
            await open_buyer_dispute(session, order, user_id, request, now)
        case CancelOrderRequest():
            require_action(order, user_id, OrderAction.CANCEL, now)
            reason = (
                CancellationReason.BUYER_CANCELLED
                if user_id == order.buyer_id
                else CancellationReason.SELLER_CANCELLED
            )
            await lifecycle.cancel_order(session, order, reason, now)


async def rate_order(
    session: AsyncSession, rater_id: UUID, order_id: UUID, request: RateOrderRequest, now: datetime
) -> None:
    order = await lock_order(session, order_id)
    require_action(order, rater_id, OrderAction.RATE, now)
    ratee_id = get_other_party_id(order, rater_id)
    rating_id = await session.scalar(
        insert(Rating)
        .values(
            order_id=order.id,
            rater_id=rater_id,
            ratee_id=ratee_id,
            stars=request.stars,
            comment=request.comment,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Rating.id)
    )
    if rating_id is None:
        raise ConflictError("already_rated", f"this user has already rated order {order_id}")
    await lifecycle.publish_order_change(session, order)
    stars = str(request.stars)
    await send_order_notice(session, order, [ratee_id], notices.RATING_RECEIVED, now, stars=stars)


async def claim_copy(session: AsyncSession, buyer_id: UUID, order_id: UUID, now: datetime) -> UUID:
    """Add the purchased game to the buyer's collection, and return the new copy's id."""
    order = await lock_order(session, order_id)
    require_action(order, buyer_id, OrderAction.CLAIM_COPY, now)
    draft = CopyDraft(
        game_id=order.game_id,
        condition=order.condition,
        has_box=order.has_box,
        has_manual=order.has_manual,
        has_media=order.has_media,
        region=order.region,
        wear_grade=order.wear_grade,
        edition=order.edition,
        purchase_price=order.amount,
        purchase_date=get_business_date(order.paid_at or order.created_at),
    )
    await add_copies(session, buyer_id, [draft], now)
    order.copy_claimed_at = now
    await lifecycle.publish_order_change(session, order)
    return draft.id
