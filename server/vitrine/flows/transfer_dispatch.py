"""Sends a stored refund or payout to the gateway. It can be interrupted at any point."""

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import ServerContext
from vitrine.flows.payment_sync import require_payment_gateway, sync_payment
from vitrine.gateways.payment.interface import TransferResult
from vitrine.models.orders import PayoutAccount
from vitrine.models.payments import PaymentStatus, TransferKind, TransferStatus
from vitrine.orders.lifecycle import publish_order_change
from vitrine.orders.locks import lock_payment, lock_transfer
from vitrine.orders.payout_accounts import decrypt_bank_account
from vitrine.orders.transfers import claim_transfer, record_transfer_result, submit_transfer


async def dispatch_transfer(
    context: ServerContext, session: AsyncSession, payment_ref: str
) -> None:
    gateway = require_payment_gateway(context)
    transfer = await claim_transfer(session, payment_ref, context.gateways.clock.get_now())
    await session.commit()
    if transfer is None:
        return
    if transfer.status != TransferStatus.QUEUED:
        key = transfer.idempotency_key
        result = await gateway.get_transfer(transfer.kind, key)
        await _record_result(context, session, payment_ref, key, result)
        if result is not None:
            return
    # A chargeback whose webhook is late must stop the transfer too.
    state = await sync_payment(context, session, payment_ref)
    if state and state.status != PaymentStatus.SUCCEEDED:
        # The provider has voided the capture or is reviewing it, so there is no money to send.
        return
    await _send_transfer(context, session, payment_ref)


async def _send_transfer(context: ServerContext, session: AsyncSession, payment_ref: str) -> None:
    gateway = require_payment_gateway(context)
    order, payment = await lock_payment(session, payment_ref)
    transfer = await submit_transfer(session, order, payment, context.gateways.clock.get_now())
    if transfer is None:
        await session.commit()
        return

    key = transfer.idempotency_key
    if transfer.kind == TransferKind.PAYOUT:
        account = await session.get_one(PayoutAccount, order.seller_id)
        bank_account = decrypt_bank_account(context.settings, account)
        await session.commit()
        result = await gateway.send_payout(key, bank_account, transfer.amount)
    else:
        await session.commit()
        result = await gateway.refund_payment(key, payment_ref, transfer.amount)
    await _record_result(context, session, payment_ref, key, result)


async def _record_result(
    context: ServerContext,
    session: AsyncSession,
    payment_ref: str,
    key: str,
    result: TransferResult | None,
) -> None:
    """Ignore a result for `key` once the transfer has moved on to another attempt."""
    order, _ = await lock_payment(session, payment_ref)
    transfer = await lock_transfer(session, payment_ref)
    if transfer and transfer.idempotency_key == key:
        now = context.gateways.clock.get_now()
        await record_transfer_result(session, order, transfer, result, now)
        await publish_order_change(session, order)
    await session.commit()
