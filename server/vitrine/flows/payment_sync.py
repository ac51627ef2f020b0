"""Asks the gateway what became of a payment, and applies the answer."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import ServerContext
from vitrine.core.errors import UnavailableError
from vitrine.gateways.payment.interface import PaymentGateway, PaymentState
from vitrine.models.payments import Payment, PaymentStatus
from vitrine.orders.locks import lock_payment, lock_row
from vitrine.orders.payments import is_payment_obsolete, record_payment_state
from vitrine.orders.rules import compute_payment_check_delay


def require_payment_gateway(context: ServerContext) -> PaymentGateway:
    if context.gateways.payment is None:
        raise UnavailableError("marketplace_closed", "no payment gateway is configured")
    return context.gateways.payment


async def sync_payment(
    context: ServerContext, session: AsyncSession, payment_ref: str
) -> PaymentState | None:
    """Return the gateway's answer. A payment that it never received is recorded as cancelled."""
    gateway = require_payment_gateway(context)
    await session.commit()
    reported_state = await gateway.get_payment(payment_ref)
    state = reported_state or PaymentState(PaymentStatus.CANCELLED)

    order, payment = await lock_payment(session, payment_ref)
    await record_payment_state(session, order, payment, state, context.gateways.clock.get_now())
    await session.commit()
    if is_payment_obsolete(order, payment):
        await gateway.cancel_payment(payment_ref)
    return reported_state


async def sync_due_payment(context: ServerContext, session: AsyncSession, payment_ref: str) -> None:
    """Postpone the next check first, so that other workers and an outage do not repeat it."""
    now = context.gateways.clock.get_now()
    payment = await lock_row(
        session, select(Payment).where(Payment.ref == payment_ref, Payment.next_check_at <= now)
    )
    if payment:
        payment.next_check_at = now + compute_payment_check_delay(payment, now)
        await sync_payment(context, session, payment_ref)
