"""Records payment attempts, and what the gateway says became of them."""

from datetime import datetime

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.language import localize_euros
from vitrine.gateways.payment.interface import CURRENCY, PaymentState
from vitrine.models.accounts import User
from vitrine.models.listings import Listing, ListingStatus
from vitrine.models.orders import CancellationReason, Order, OrderStatus
from vitrine.models.payments import ChargebackStatus, Payment, PaymentStatus, Transfer, TransferKind
from vitrine.orders import notices
from vitrine.orders.disputes import open_chargeback_dispute
from vitrine.orders.lifecycle import cancel_order, mark_order_paid, publish_order_change
from vitrine.orders.locks import get_order_listing
from vitrine.orders.notices import send_order_notice
from vitrine.orders.rules import can_payment_change, compute_payment_check_delay, derive_gateway_key
from vitrine.orders.transfers import expedite_transfers, queue_transfer


async def find_pending_payment(session: AsyncSession, order: Order) -> Payment | None:
    """Return the latest attempt of a locked order, if it is still in progress."""
    return await session.scalar(
        select(Payment)
        .where(Payment.ref == order.payment_ref, Payment.status == PaymentStatus.PENDING)
        .execution_options(populate_existing=True)
    )


async def open_payment(session: AsyncSession, order: Order, now: datetime) -> Payment:
    """Start the next attempt on a locked order. The previous one is cancelled at its next check."""
    attempt_counts = await session.execute(select(func.count()).where(Payment.order_id == order.id))
    payment = build_payment(order, attempt_counts.scalar_one() + 1, now)
    payment.next_check_at = now + compute_payment_check_delay(payment, now)
    order.payment_ref = payment.ref
    session.add(payment)
    await session.flush()
    return payment


def build_payment(order: Order, attempt_number: int, now: datetime) -> Payment:
    return Payment(
        ref=derive_gateway_key("pay", order.id, attempt_number),
        order_id=order.id,
        attempt_number=attempt_number,
        status=PaymentStatus.PENDING,
        created_at=now,
    )


def is_payment_obsolete(order: Order, payment: Payment) -> bool:
    """Return whether the payment page is still open although the order no longer awaits it."""
    is_awaited = order.status == OrderStatus.PENDING_PAYMENT and order.payment_ref == payment.ref
    return payment.status == PaymentStatus.PENDING and not is_awaited


async def record_payment_state(
    session: AsyncSession, order: Order, payment: Payment, state: PaymentState, now: datetime
) -> None:
    """Apply `state`, which may be stale: a capture and a lost chargeback are never undone."""
    if payment.status not in (PaymentStatus.SUCCEEDED, state.status):
        payment.status = state.status
        if state.status == PaymentStatus.SUCCEEDED:
            await _record_capture(session, order, payment, state, now)
        await publish_order_change(session, order)
    if state.chargeback_status and payment.status == PaymentStatus.SUCCEEDED:
        await _record_chargeback(session, order, payment, state.chargeback_status, now)
    next_check_at = now + compute_payment_check_delay(payment, now)
    payment.next_check_at = next_check_at if can_payment_change(payment, now) else None


async def _record_capture(
    session: AsyncSession, order: Order, payment: Payment, state: PaymentState, now: datetime
) -> None:
    """Mark the order paid if this payment can pay for it; otherwise refund the payment."""
    payment.captured_amount = state.captured_amount
    if order.paid_at is None and (state.captured_amount, state.currency) == (order.total, CURRENCY):
        listing = await get_order_listing(session, order)
        if listing and await _can_sell_listing(session, order, listing):
            await mark_order_paid(session, order, listing, payment.ref, now)
            return
        if order.status == OrderStatus.PENDING_PAYMENT:
            await cancel_order(session, order, CancellationReason.LISTING_UNAVAILABLE, now)

    amount = state.captured_amount
    await queue_transfer(session, order, payment.ref, TransferKind.REFUND, amount, now)
    await send_order_notice(
        session,
        order,
        [order.buyer_id],
        notices.PAYMENT_NOT_KEPT,
        now,
        amount=localize_euros(amount),
    )


async def _can_sell_listing(session: AsyncSession, order: Order, listing: Listing) -> bool:
    is_late = order.status == OrderStatus.CANCELLED
    expected_status = ListingStatus.ACTIVE if is_late else ListingStatus.RESERVED
    if listing.status != expected_status or listing.revision != order.listing_revision:
        return False
    is_buyer_active = exists().where(User.id == order.buyer_id, User.suspended_at.is_(None))
    return bool(await session.scalar(select(is_buyer_active)))


async def _record_chargeback(
    session: AsyncSession, order: Order, payment: Payment, status: ChargebackStatus, now: datetime
) -> None:
    previous_status = payment.chargeback_status
    if previous_status in (status, ChargebackStatus.LOST):
        return
    payment.chargeback_status = status
    await expedite_transfers(session, Transfer.payment_ref == payment.ref, now)
    is_new = previous_status != ChargebackStatus.OPEN and status != ChargebackStatus.WON
    if is_new and order.paid_at and order.payment_ref == payment.ref:
        await open_chargeback_dispute(session, order, now)
    await publish_order_change(session, order)
