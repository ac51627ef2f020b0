"""Scheduled jobs of orders. Each handles its due rows one by one, in separate transactions."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial
from typing import TypeVar

import structlog
from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import ScheduledJob, ServerContext
from vitrine.flows.payment_sync import sync_due_payment
from vitrine.flows.payout_setup import register_payout_account
from vitrine.flows.transfer_dispatch import dispatch_transfer
from vitrine.gateways.payment.interface import PaymentGatewayError
from vitrine.models.orders import Order, PayoutAccount, PayoutStatus
from vitrine.models.payments import Payment, Transfer, WebhookEvent
from vitrine.orders.deadlines import apply_deadline, send_reminder
from vitrine.orders.transfer_recovery import list_waiting_transfers

logger = structlog.get_logger()

KeyT = TypeVar("KeyT")

OVERDUE_TRANSFER_AGE = timedelta(days=7)
WEBHOOK_EVENT_RETENTION = timedelta(days=30)


async def process_each_row(
    context: ServerContext,
    key_statement: Select[KeyT],
    process_row: Callable[[AsyncSession, KeyT], Awaitable[None]],
) -> None:
    """Log a row that fails and go on: it stays due, and must not hold back the others."""
    async with context.sessions() as session:
        keys = (await session.scalars(key_statement)).all()
    for key in keys:
        try:
            async with context.sessions() as session:
                await process_row(session, key)
                await session.commit()
        except PaymentGatewayError as error:
            logger.warning("payment_gateway_unavailable", key=str(key), detail=error.detail)
        except Exception:
            logger.exception("order_job_failed", key=str(key))


async def check_due_payments(context: ServerContext) -> None:
    if context.gateways.payment:
        is_due = Payment.next_check_at <= context.gateways.clock.get_now()
        statement = select(Payment.ref).where(is_due).order_by(Payment.next_check_at)
        await process_each_row(context, statement, partial(sync_due_payment, context))


async def apply_order_deadlines(context: ServerContext) -> None:
    now = context.gateways.clock.get_now()
    statement = select(Order.id).where(Order.deadline_at <= now).order_by(Order.deadline_at)
    await process_each_row(context, statement, partial(apply_deadline, now=now))


async def send_order_reminders(context: ServerContext) -> None:
    now = context.gateways.clock.get_now()
    statement = select(Order.id).where(Order.reminder_at <= now, Order.deadline_at > now)
    await process_each_row(context, statement, partial(send_reminder, now=now))


async def register_pending_payout_accounts(context: ServerContext) -> None:
    if context.gateways.payment:
        is_pending = PayoutAccount.status == PayoutStatus.PENDING
        statement = select(PayoutAccount.user_id).where(is_pending)
        await process_each_row(context, statement, partial(register_payout_account, context))


async def dispatch_due_transfers(context: ServerContext) -> None:
    if context.gateways.payment:
        is_due = Transfer.next_attempt_at <= context.gateways.clock.get_now()
        statement = select(Transfer.payment_ref).where(is_due).order_by(Transfer.next_attempt_at)
        await process_each_row(context, statement, partial(dispatch_transfer, context))


async def log_overdue_transfers(context: ServerContext) -> None:
    now = context.gateways.clock.get_now()
    async with context.sessions() as session:
        transfers = await list_waiting_transfers(session)
    for transfer in transfers:
        if now - transfer.created_at >= OVERDUE_TRANSFER_AGE:
            logger.error("transfer_overdue", payment_ref=transfer.payment_ref, kind=transfer.kind)


async def delete_old_webhook_events(context: ServerContext) -> None:
    oldest_kept_at = context.gateways.clock.get_now() - WEBHOOK_EVENT_RETENTION
    async with context.sessions.begin() as session:
        await session.execute(delete(WebhookEvent).where(WebhookEvent.received_at < oldest_kept_at))


JOBS = [
    ScheduledJob("check_due_payments", timedelta(seconds=15), check_due_payments),
    ScheduledJob("apply_order_deadlines", timedelta(seconds=5), apply_order_deadlines),
    ScheduledJob("send_order_reminders", timedelta(minutes=5), send_order_reminders),
    ScheduledJob(
        "register_payout_accounts", timedelta(minutes=1), register_pending_payout_accounts
    ),
    ScheduledJob("dispatch_due_transfers", timedelta(seconds=5), dispatch_due_transfers),
    ScheduledJob("log_overdue_transfers", timedelta(days=1), log_overdue_transfers),
    ScheduledJob("delete_old_webhook_events", timedelta(days=1), delete_old_webhook_events),
]
