"""Lets the operator finish a refund or payout that the gateway never will."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.errors import ConflictError, NotFoundError
from vitrine.gateways.payment.interface import TransferResult
from vitrine.models.payments import ChargebackStatus, Payment, Transfer, TransferStatus
from vitrine.orders.lifecycle import publish_order_change
from vitrine.orders.locks import lock_payment, lock_transfer
from vitrine.orders.transfers import record_transfer_result


async def list_waiting_transfers(session: AsyncSession) -> list[Transfer]:
    """Return the unfinished transfers that wait for no moderator and no chargeback."""
    transfers = await session.scalars(
        select(Transfer)
        .join(Payment)
        .where(Transfer.next_attempt_at.is_not(None), Transfer.status != TransferStatus.SUCCEEDED)
        .where(Payment.chargeback_status.is_distinct_from(ChargebackStatus.OPEN))
        .order_by(Transfer.created_at)
    )
    return list(transfers)


async def fail_transfer_attempt(session: AsyncSession, payment_ref: str, now: datetime) -> Transfer:
    """Give up the submitted attempt. The next one starts under a new key, after a delay."""
    return await _record_operator_result(
        session, payment_ref, TransferStatus.SUBMITTED, TransferResult.FAILED, now
    )


async def settle_transfer(session: AsyncSession, payment_ref: str, now: datetime) -> Transfer:
    """Stop the attempts of a transfer that the operator sends by other means.

    A submitted transfer is refused, because the gateway could still send it too.
    """
    return await _record_operator_result(
        session, payment_ref, TransferStatus.QUEUED, TransferResult.SUCCEEDED, now
    )


async def _record_operator_result(
    session: AsyncSession,
    payment_ref: str,
    expected_status: TransferStatus,
    result: TransferResult,
    now: datetime,
) -> Transfer:
    if await session.get(Payment, payment_ref) is None:
        raise NotFoundError("payment_not_found", f"payment {payment_ref} does not exist")
    order, _ = await lock_payment(session, payment_ref)
    transfer = await lock_transfer(session, payment_ref)
    if transfer is None or transfer.status != expected_status:
        raise ConflictError(
            "unexpected_transfer_status", f"payment {payment_ref} has no {expected_status} transfer"
        )
    await record_transfer_result(session, order, transfer, result, now)
    await publish_order_change(session, order)
    return transfer
