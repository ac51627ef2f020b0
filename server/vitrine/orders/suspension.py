"""What a suspension does to orders and payouts, and the moderator's ruling on a held payout."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.errors import ConflictError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.core.settings import ServerSettings
from vitrine.models.orders import CancellationReason, DisputeOutcome, Order, OrderStatus
from vitrine.models.payments import Transfer, TransferKind, TransferStatus
from vitrine.orders import lifecycle, notices
from vitrine.orders.disputes import send_ruling_notice
from vitrine.orders.locks import lock_order, lock_transfer
from vitrine.orders.notices import send_order_notice
from vitrine.orders.responses import build_order_responses
from vitrine.orders.rules import require_impartial_moderator
from vitrine.orders.schemas import HeldPayoutResponse
from vitrine.orders.transfers import start_attempt

UNSHIPPED_STATUSES = (OrderStatus.PENDING_PAYMENT, OrderStatus.PAID)


async def cancel_unshipped_orders(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Cancel the purchases and sales of `user_id`, and refund the paid ones.

    Withdraw the user's listings first, so that no new order can start.
    """
    order_ids = await session.scalars(
        select(Order.id)
        .where(or_(Order.buyer_id == user_id, Order.seller_id == user_id))
        .where(Order.status.in_(UNSHIPPED_STATUSES))
        .order_by(Order.listing_id)
    )
    for order_id in order_ids.all():
        order = await lock_order(session, order_id)
        if order.status in UNSHIPPED_STATUSES:
            await lifecycle.cancel_order(session, order, CancellationReason.ACCOUNT_SUSPENDED, now)


async def hold_payouts(session: AsyncSession, seller_id: UUID) -> None:
    """Hold the payouts not sent yet. Later ones are held when they are about to be sent."""
    await session.execute(
        update(Transfer)
        .where(
            Transfer.order_id.in_(select(Order.id).where(Order.seller_id == seller_id)),
            Transfer.kind == TransferKind.PAYOUT,
            Transfer.status == TransferStatus.QUEUED,
        )
        .values(status=TransferStatus.HELD, next_attempt_at=None, approved_at=None)
    )


async def list_held_payouts(
    session: AsyncSession, page: PageRequest, now: datetime
) -> CursorPage[HeldPayoutResponse]:
    """Return the moderators' queue, oldest first."""
    statement = select(Transfer, Order).join(Order).where(Transfer.status == TransferStatus.HELD)
    sort_columns = [Transfer.created_at, Transfer.payment_ref]
    rows, next_cursor = await fetch_page(session, statement, sort_columns, page, descending=False)
    responses = await build_order_responses(session, [row.Order for row in rows], None, now)
    items = [
        HeldPayoutResponse(
            order=response.model_copy(update={"address": None}),
            amount=row.Transfer.amount,
            created_at=row.Transfer.created_at,
        )
        for row, response in zip(rows, responses, strict=True)
    ]
    return CursorPage(items=items, next_cursor=next_cursor)


async def rule_on_held_payout(
    session: AsyncSession,
    settings: ServerSettings,
    moderator_id: UUID,
    order_id: UUID,
    now: datetime,
    *,
    release: bool,
    explanation: str,
) -> Order:
    """Release the payout to the seller, or else refund the buyer."""
    order = await lock_order(session, order_id)
    require_impartial_moderator(order, moderator_id)
    transfer = await lock_transfer(session, order.payment_ref)
    if transfer is None or transfer.status != TransferStatus.HELD:
        raise ConflictError("payout_not_held", f"order {order_id} has no held payout")
    transfer.approved_at = now
    start_attempt(transfer, now)
    if release:
        await send_order_notice(
            session, order, [order.seller_id], notices.PAYOUT_RELEASED, now, explanation=explanation
        )
        await lifecycle.publish_order_change(session, order)
    else:
        await lifecycle.refund_completed_order(session, order, now)
        await send_ruling_notice(
            session, settings, order, DisputeOutcome.REFUNDED, explanation, now
        )
    return order
