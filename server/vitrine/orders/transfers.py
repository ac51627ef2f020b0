"""Refunds and payouts as stored rows: queued with the order's change, sent later by a job."""

from datetime import datetime, timedelta

import structlog
from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.errors import ConflictError
from vitrine.core.language import localize_euros
from vitrine.gateways.payment.interface import TransferResult
from vitrine.models.accounts import User
from vitrine.models.orders import Order, PayoutAccount, PayoutStatus
from vitrine.models.payments import (
    ChargebackStatus,
    Payment,
    Transfer,
    TransferKind,
    TransferStatus,
)
from vitrine.orders import notices
from vitrine.orders.locks import lock_transfer
from vitrine.orders.notices import send_order_notice
from vitrine.orders.rules import compute_transfer_retry_delay, derive_gateway_key

logger = structlog.get_logger()

# Far longer than a gateway call, so that the call is over when another worker takes the transfer.
CLAIM_DURATION = timedelta(minutes=5)
RECHECK_DELAY = timedelta(hours=1)


async def queue_transfer(
    session: AsyncSession,
    order: Order,
    payment_ref: str | None,
    kind: TransferKind,
    amount: int,
    now: datetime,
) -> None:
    transfer = Transfer(
        payment_ref=payment_ref,
        order_id=order.id,
        kind=kind,
        amount=amount,
        failure_count=0,
        created_at=now,
    )
    start_attempt(transfer, now)
    session.add(transfer)
    await session.flush()


def start_attempt(transfer: Transfer, attempt_at: datetime) -> None:
    transfer.status = TransferStatus.QUEUED
    transfer.next_attempt_at = attempt_at
    transfer.idempotency_key = derive_gateway_key(
        transfer.kind, transfer.order_id, transfer.payment_ref, transfer.failure_count
    )


async def replace_payout_with_refund(session: AsyncSession, order: Order, now: datetime) -> None:
    transfer = await lock_transfer(session, order.payment_ref)
    payment = await session.get_one(Payment, order.payment_ref)
    if payment.chargeback_status == ChargebackStatus.LOST:
        # The bank has repaid the buyer, and `submit_transfer` drops a payout not sent yet.
        return
    if transfer is None or transfer.status not in (TransferStatus.QUEUED, TransferStatus.HELD):
        raise ConflictError("payout_already_sent", f"the payout of order {order.id} has left")
    transfer.kind = TransferKind.REFUND
    transfer.amount = order.total
    transfer.failure_count = 0
    start_attempt(transfer, now)


async def expedite_transfers(
    session: AsyncSession, transfer_filter: ColumnElement[bool], now: datetime
) -> None:
    """Make the matching queued transfers due, because what they waited for has changed."""
    is_queued = Transfer.status == TransferStatus.QUEUED
    await session.execute(
        update(Transfer).where(transfer_filter, is_queued).values(next_attempt_at=now)
    )


async def claim_transfer(session: AsyncSession, payment_ref: str, now: datetime) -> Transfer | None:
    """Return a due transfer, which becomes due again if this worker dies."""
    transfer = await lock_transfer(session, payment_ref)
    if transfer is None or transfer.next_attempt_at is None or transfer.next_attempt_at > now:
        return None
    transfer.next_attempt_at = now + CLAIM_DURATION
    return transfer


async def submit_transfer(
    session: AsyncSession, order: Order, payment: Payment, now: datetime
) -> Transfer | None:
    """Mark the transfer of a locked `payment` as submitted, unless something holds it back."""
    transfer = await lock_transfer(session, payment.ref)
    if transfer is None or transfer.status != TransferStatus.QUEUED:
        return None
    is_payout = transfer.kind == TransferKind.PAYOUT
    if payment.chargeback_status == ChargebackStatus.LOST:
        transfer.status, transfer.next_attempt_at = TransferStatus.CHARGED_BACK, None
        if is_payout:
            notice = notices.PAYOUT_CHARGED_BACK
            await send_order_notice(session, order, [order.seller_id], notice, now)
    elif is_payout and not transfer.approved_at and await _is_seller_suspended(session, order):
        transfer.status, transfer.next_attempt_at = TransferStatus.HELD, None
    elif payment.chargeback_status == ChargebackStatus.OPEN or (
        is_payout and not await _has_active_account(session, order)
    ):
        transfer.next_attempt_at = now + RECHECK_DELAY
    else:
        transfer.status, transfer.next_attempt_at = TransferStatus.SUBMITTED, now + CLAIM_DURATION
        return transfer
    return None


async def record_transfer_result(
    session: AsyncSession,
    order: Order,
    transfer: Transfer,
    result: TransferResult | None,
    now: datetime,
) -> None:
    """Apply the gateway's answer to a locked transfer; None means that it has no such request."""
    if result == TransferResult.FAILED:
        await _record_failure(session, order, transfer, now)
    elif transfer.status == TransferStatus.SUCCEEDED:
        transfer.next_attempt_at = None
    elif result == TransferResult.SUCCEEDED:
        await _record_success(session, order, transfer, now)
    elif result == TransferResult.PENDING:
        transfer.status, transfer.next_attempt_at = TransferStatus.SUBMITTED, now + RECHECK_DELAY
    elif transfer.status == TransferStatus.SUBMITTED:
        transfer.status = TransferStatus.QUEUED


async def _record_success(
    session: AsyncSession, order: Order, transfer: Transfer, now: datetime
) -> None:
    transfer.status, transfer.next_attempt_at = TransferStatus.SUCCEEDED, None
    if transfer.kind == TransferKind.PAYOUT:
        recipient_id, notice = order.seller_id, notices.PAYOUT_SENT
    else:
        recipient_id, notice = order.buyer_id, notices.REFUND_SENT
    amount = localize_euros(transfer.amount)
    await send_order_notice(session, order, [recipient_id], notice, now, amount=amount)


async def _record_failure(
    session: AsyncSession, order: Order, transfer: Transfer, now: datetime
) -> None:
    transfer.failure_count += 1
    start_attempt(transfer, now + compute_transfer_retry_delay(transfer.failure_count))
    logger.error(
        "transfer_failed",
        order_id=str(order.id),
        kind=transfer.kind,
        failure_count=transfer.failure_count,
    )
    if transfer.kind == TransferKind.PAYOUT and transfer.failure_count == 1:
        await send_order_notice(session, order, [order.seller_id], notices.PAYOUT_FAILED, now)


async def _is_seller_suspended(session: AsyncSession, order: Order) -> bool:
    is_suspended = exists().where(User.id == order.seller_id, User.suspended_at.is_not(None))
    return bool(await session.scalar(select(is_suspended)))


async def _has_active_account(session: AsyncSession, order: Order) -> bool:
    is_active = exists().where(
        PayoutAccount.user_id == order.seller_id, PayoutAccount.status == PayoutStatus.ACTIVE
    )
    return bool(await session.scalar(select(is_active)))
