"""Lets a moderator keep a suspicious sale out of the valuations."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.errors import ConflictError
from vitrine.models.orders import Order, OrderStatus
from vitrine.orders.locks import lock_order
from vitrine.orders.rules import require_impartial_moderator


async def set_sale_excluded(
    session: AsyncSession, moderator_id: UUID, order_id: UUID, is_excluded: bool
) -> Order:
    order = await lock_order(session, order_id)
    require_impartial_moderator(order, moderator_id)
    if order.status != OrderStatus.COMPLETED:
        raise ConflictError("order_not_completed", f"order status is {order.status}")
    if order.excluded_from_valuation == is_excluded:
        raise ConflictError("already_decided", f"excluded_from_valuation is already {is_excluded}")
    order.excluded_from_valuation = is_excluded
    await session.flush()
    return order
