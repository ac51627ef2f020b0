"""What account deletion and the export of personal data need from orders."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, exists, or_, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.settings import ServerSettings
from vitrine.models.listings import Listing
from vitrine.models.orders import UNFINISHED_ORDER_STATUSES, Dispute, Order, PayoutAccount, Rating
from vitrine.models.payments import UNFINISHED_TRANSFER_STATUSES, Transfer
from vitrine.orders.iban import decrypt_iban
from vitrine.orders.payout_accounts import get_payout_account
from vitrine.orders.responses import build_order_responses
from vitrine.orders.schemas import OrdersExport

EXPORT_BATCH_SIZE = 1000


async def lock_user_trades(session: AsyncSession, user_id: UUID) -> None:
    """Lock the listings and orders of `user_id`, in the lock order of `lock_order`.

    This also blocks a late payment, which would reopen a cancelled order.
    """
    listing_ids: CompoundSelect[UUID | None] = union(
        select(Listing.id).where(Listing.seller_id == user_id),
        select(Order.listing_id).where(Order.buyer_id == user_id),
    )
    for statement in (
        select(Listing.id).where(Listing.id.in_(listing_ids)).order_by(Listing.id),
        select(Order.id).where(_is_party(user_id)).order_by(Order.id),
    ):
        await session.execute(statement.with_for_update(key_share=True))


async def list_unfinished_order_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """Return the orders of `user_id` that are open or await a refund, payout or ruling."""
    is_unfinished = or_(
        Order.status.in_(UNFINISHED_ORDER_STATUSES),
        exists().where(
            Transfer.order_id == Order.id, Transfer.status.in_(UNFINISHED_TRANSFER_STATUSES)
        ),
        exists().where(Dispute.order_id == Order.id, Dispute.resolved_at.is_(None)),
    )
    return list(await session.scalars(select(Order.id).where(_is_party(user_id), is_unfinished)))


async def anonymize_user_orders(session: AsyncSession, user_id: UUID) -> None:
    """Erase what `user_id` wrote or photographed. Deleting the user then clears the ids."""
    is_buyer = Order.buyer_id == user_id
    await session.execute(update(Order).where(is_buyer).values(address=None))
    await session.execute(
        update(Order).where(Order.seller_id == user_id).values(description="", photo_urls=[])
    )
    await session.execute(update(Order).where(_is_party(user_id)).values(tracking_number=None))
    await session.execute(
        update(Dispute)
        .where(Dispute.order_id.in_(select(Order.id).where(is_buyer)))
        .values(description="", photo_urls=[])
    )
    await session.execute(
        update(Dispute)
        .where(Dispute.order_id.in_(select(Order.id).where(_is_party(user_id))))
        .values(explanation=None)
    )
    await session.execute(update(Rating).where(Rating.rater_id == user_id).values(comment=None))


async def export_user_orders(
    session: AsyncSession, settings: ServerSettings, user_id: UUID, now: datetime
) -> OrdersExport:
    """Return the orders as `user_id` sees them, less their buyers' addresses."""
    orders = await session.scalars(
        select(Order).where(_is_party(user_id)).order_by(Order.created_at)
    )
    responses = []
    for batch in orders.partitions(EXPORT_BATCH_SIZE):
        responses += await build_order_responses(session, batch, user_id, now)
    for response in responses:
        if response.buyer_id != user_id:
            response.address = None
    account = await session.get(PayoutAccount, user_id)
    return OrdersExport(
        orders=responses,
        payout_account=await get_payout_account(session, user_id),
        iban=decrypt_iban(settings, account.encrypted_iban) if account else None,
    )


def _is_party(user_id: UUID) -> ColumnElement[bool]:
    return or_(Order.buyer_id == user_id, Order.seller_id == user_id)
