"""Receives the payment gateway's webhooks."""

from collections.abc import Mapping

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import ServerContext
from vitrine.flows.payment_sync import require_payment_gateway, sync_payment
from vitrine.flows.transfer_dispatch import dispatch_transfer
from vitrine.gateways.payment.interface import PaymentGatewayError
from vitrine.orders.webhooks import store_webhook

logger = structlog.get_logger()


async def receive_webhook(
    context: ServerContext, session: AsyncSession, body: bytes, headers: Mapping[str, str]
) -> None:
    """Once the event is stored, the scheduled jobs finish whatever fails here."""
    notice = require_payment_gateway(context).parse_webhook(body, headers)
    due_checks = await store_webhook(session, notice, context.gateways.clock.get_now())
    await session.commit()
    try:
        if due_checks.payment_ref:
            await sync_payment(context, session, due_checks.payment_ref)
        if due_checks.transfer_payment_ref:
            await dispatch_transfer(context, session, due_checks.transfer_payment_ref)
    except PaymentGatewayError as error:
        logger.warning("webhook_check_postponed", event_id=notice.event_id, detail=error.detail)
