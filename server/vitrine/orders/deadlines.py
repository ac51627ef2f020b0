"""What happens when nobody acts in time. Each step rechecks the order under its lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.models.orders import CancellationReason, OrderStatus
from vitrine.orders import notices
from vitrine.orders.lifecycle import cancel_order, complete_order
from vitrine.orders.locks import lock_order
from vitrine.orders.notices import send_order_notice


async def apply_deadline(session: AsyncSession, order_id: UUID, now: datetime) -> None:
    order = await lock_order(session, order_id)
    if order.deadline_at is None or order.deadline_at > now:
        return
    match order.status:
        case OrderStatus.PENDING_PAYMENT:
            await cancel_order(session, order, CancellationReason.PAYMENT_TIMEOUT, now)
        case OrderStatus.PAID:
            await cancel_order(session, order, CancellationReason.SHIPPING_TIMEOUT, now)
        case OrderStatus.SHIPPED:
            await complete_order(session, order, now)


async def send_reminder(session: AsyncSession, order_id: UUID, now: datetime) -> None:
    order = await lock_order(session, order_id)
    if order.reminder_at is None or order.reminder_at > now:
        return
    order.reminder_at = None
    if order.status == OrderStatus.PAID:
        recipient_id, notice = order.seller_id, notices.SHIPPING_REMINDER
    else:
        recipient_id, notice = order.buyer_id, notices.CONFIRMATION_REMINDER
    await send_order_notice(session, order, [recipient_id], notice, now)
