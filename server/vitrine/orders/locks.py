"""Row locks, always taken in this order: listing, order, transfer, copy.

The lock on an order also guards its payments, disputes and ratings.
"""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.models.base import Base
from vitrine.models.listings import Listing
from vitrine.models.orders import Order
from vitrine.models.payments import Payment, Transfer
from vitrine.orders.rules import build_not_found_error

RowT = TypeVar("RowT", bound=Base)


async def lock_order(session: AsyncSession, order_id: UUID) -> Order:
    """Lock an order and its listing, which `get_order_listing` then returns."""
    listing_id = select(Order.listing_id).where(Order.id == order_id).scalar_subquery()
    await lock_row(session, select(Listing).where(Listing.id == listing_id))
    order = await lock_row(session, select(Order).where(Order.id == order_id))
    if order is None:
        raise build_not_found_error(order_id)
    return order


async def get_order_listing(session: AsyncSession, order: Order) -> Listing | None:
    """Return None once the seller's account is deleted."""
    return await session.get(Listing, order.listing_id) if order.listing_id else None


async def lock_payment(session: AsyncSession, payment_ref: str) -> tuple[Order, Payment]:
    payment = await session.get_one(Payment, payment_ref)
    order = await lock_order(session, payment.order_id)
    await session.refresh(payment)
    return order, payment


async def lock_transfer(session: AsyncSession, payment_ref: str | None) -> Transfer | None:
    return await lock_row(session, select(Transfer).where(Transfer.payment_ref == payment_ref))


async def lock_row(session: AsyncSession, statement: Select[RowT]) -> RowT | None:
    """Return the row as it is once locked, whatever the session had loaded before."""
    locking_statement = statement.with_for_update(key_share=True)
    return await session.scalar(locking_statement.execution_options(populate_existing=True))
