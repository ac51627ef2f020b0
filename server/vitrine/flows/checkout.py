"""Reserves a listing and gets its buyer a payment page."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import ServerContext
from vitrine.flows.payment_sync import require_payment_gateway, sync_payment
from vitrine.gateways.payment.interface import PaymentRequest, PaymentState
from vitrine.models.accounts import User
from vitrine.models.catalog import Game
from vitrine.models.orders import Order, OrderStatus
from vitrine.models.payments import Payment
from vitrine.orders.locks import lock_order
from vitrine.orders.payments import find_pending_payment, open_payment
from vitrine.orders.reservations import reserve_order
from vitrine.orders.rules import require_action
from vitrine.orders.schemas import CreateOrderRequest, OrderAction
from vitrine.orders.terms import RESERVATION_PERIOD

PAYMENT_RETURN_PATH = "/payments/return"
MIN_PAGE_LIFETIME = timedelta(minutes=1)


async def start_checkout(
    context: ServerContext, session: AsyncSession, buyer_id: UUID, request: CreateOrderRequest
) -> UUID:
    """Return the order's id. If the gateway fails, the reservation stays and a retry resumes it."""
    require_payment_gateway(context)
    now = context.gateways.clock.get_now()
    order = await reserve_order(session, context.settings, buyer_id, request, now)
    await prepare_payment_page(context, session, buyer_id, order.id)
    return order.id


async def prepare_payment_page(
    context: ServerContext, session: AsyncSession, buyer_id: UUID, order_id: UUID
) -> None:
    """Keep the page of the attempt in progress, or get a new one if it accepts no more cards."""
    gateway = require_payment_gateway(context)
    state = await sync_order_payment(context, session, buyer_id, order_id)

    now = context.gateways.clock.get_now()
    order = await lock_order(session, order_id)
    if order.buyer_id == buyer_id and order.status == OrderStatus.PAID:
        return
    require_action(order, buyer_id, OrderAction.PAY, now)
    payment = await find_pending_payment(session, order)
    if payment is None or (state and state.awaits_authentication):
        payment = await open_payment(session, order, now)
    if payment.page_url:
        return
    game = await session.get_one(Game, order.game_id)
    buyer = await session.get_one(User, buyer_id)
    await session.commit()

    page_url = await gateway.create_payment(
        PaymentRequest(
            payment_ref=payment.ref,
            amount=order.total,
            description=game.title,
            language=buyer.language,
            return_path=PAYMENT_RETURN_PATH,
            expires_in=max(order.created_at + RESERVATION_PERIOD - now, MIN_PAGE_LIFETIME),
        )
    )
    await session.execute(
        update(Payment).where(Payment.ref == payment.ref).values(page_url=page_url)
    )


async def sync_order_payment(
    context: ServerContext, session: AsyncSession, buyer_id: UUID, order_id: UUID
) -> PaymentState | None:
    """Query the latest attempt of an unpaid order of `buyer_id`, if its page was ever issued."""
    payment_ref = await session.scalar(
        select(Payment.ref)
        .join(Order, Order.payment_ref == Payment.ref)
        .where(Order.id == order_id, Order.buyer_id == buyer_id, Order.paid_at.is_(None))
        .where(Payment.page_url.is_not(None))
    )
    return await sync_payment(context, session, payment_ref) if payment_ref else None
