"""The status changes of an order, with what each does to the listing, the copy and the money.

Each takes an order that the caller has locked and found in the right status.
"""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.collection.service import archive_copy
from vitrine.listings.lifecycle import mark_listing_sold, release_listing, withdraw_listing
from vitrine.models.listings import Listing
from vitrine.models.orders import CancellationReason, Carrier, Order, OrderStatus
from vitrine.models.payments import TransferKind
from vitrine.notifications.live_events import publish_live_event
from vitrine.notifications.schemas import LiveEventType
from vitrine.orders import notices
from vitrine.orders.locks import get_order_listing
from vitrine.orders.notices import send_order_notice
from vitrine.orders.terms import CONFIRMATION_PERIOD, REMINDER_LEAD_TIME, SHIPPING_PERIOD
from vitrine.orders.transfers import queue_transfer, replace_payout_with_refund
from vitrine.progress.service import record_changed_copies, record_refunded_sale, record_sale

STATUS_PERIODS = {OrderStatus.PAID: SHIPPING_PERIOD, OrderStatus.SHIPPED: CONFIRMATION_PERIOD}


async def set_order_status(
    session: AsyncSession, order: Order, status: OrderStatus, now: datetime
) -> None:
    """Set `status`, and replace the previous status's deadline and reminder with its own."""
    period = STATUS_PERIODS.get(status)
    order.status = status
    order.updated_at = now
    order.deadline_at = now + period if period else None
    order.reminder_at = now + period - REMINDER_LEAD_TIME if period else None
    await publish_order_change(session, order)


async def publish_order_change(session: AsyncSession, order: Order) -> None:
    await session.flush()
    for user_id in filter(None, (order.buyer_id, order.seller_id)):
        await publish_live_event(session, user_id, LiveEventType.ORDER, order.id)


async def mark_order_paid(
    session: AsyncSession, order: Order, listing: Listing, payment_ref: str, now: datetime
) -> None:
    await mark_listing_sold(session, listing, now)
    order.payment_ref = payment_ref
    order.paid_at = now
    order.cancellation_reason = order.closed_at = None
    await set_order_status(session, order, OrderStatus.PAID, now)
    await send_order_notice(session, order, [order.buyer_id], notices.PAYMENT_CONFIRMED, now)
    await send_order_notice(session, order, [order.seller_id], notices.GAME_SOLD, now)


async def ship_order(
    session: AsyncSession, order: Order, carrier: Carrier, tracking_number: str, now: datetime
) -> None:
    order.carrier = carrier
    order.tracking_number = tracking_number.replace(" ", "").upper()
    order.shipped_at = now
    await set_order_status(session, order, OrderStatus.SHIPPED, now)
    await send_order_notice(session, order, [order.buyer_id], notices.ORDER_SHIPPED, now)


async def complete_order(session: AsyncSession, order: Order, now: datetime) -> None:
    order.completed_at = now
    await set_order_status(session, order, OrderStatus.COMPLETED, now)
    await queue_transfer(
        session, order, order.payment_ref, TransferKind.PAYOUT, order.seller_proceeds, now
    )
    if listing := await get_order_listing(session, order):
        await archive_copy(session, listing.copy_id, now)
        await record_sale(session, listing.seller_id, order.id, order.game_id, now)
    await send_order_notice(session, order, [order.buyer_id], notices.PURCHASE_COMPLETED, now)
    await send_order_notice(session, order, [order.seller_id], notices.SALE_COMPLETED, now)


async def cancel_order(
    session: AsyncSession, order: Order, reason: CancellationReason, now: datetime
) -> None:
    """Release an unpaid order's listing; refund a paid order and withdraw its listing."""
    listing = await get_order_listing(session, order)
    order.cancellation_reason = reason
    order.closed_at = now
    await set_order_status(session, order, OrderStatus.CANCELLED, now)
    if order.paid_at is None:
        if listing:
            await release_listing(session, listing, now)
        return
    await queue_transfer(session, order, order.payment_ref, TransferKind.REFUND, order.total, now)
    if listing:
        await withdraw_listing(session, listing, now)
    await send_order_notice(session, order, [order.buyer_id], notices.PURCHASE_CANCELLED, now)
    await send_order_notice(session, order, [order.seller_id], notices.SALE_CANCELLED, now)


async def refund_disputed_order(
    session: AsyncSession, order: Order, now: datetime, *, seller_has_game: bool
) -> None:
    order.closed_at = now
    await set_order_status(session, order, OrderStatus.REFUNDED, now)
    await queue_transfer(session, order, order.payment_ref, TransferKind.REFUND, order.total, now)
    listing = await get_order_listing(session, order)
    if listing and seller_has_game:
        await withdraw_listing(session, listing, now)
    elif listing:
        await archive_copy(session, listing.copy_id, now)
        await record_changed_copies(session, listing.seller_id, [order.game_id], now)


async def refund_completed_order(session: AsyncSession, order: Order, now: datetime) -> None:
    """Send the money back instead of paying it out. The copy has already left the collection."""
    await replace_payout_with_refund(session, order, now)
    order.closed_at = now
    await set_order_status(session, order, OrderStatus.REFUNDED, now)
    if order.seller_id:
        await record_refunded_sale(session, order.seller_id, order.id, now)
