"""Stores a seller's bank account and registers it with the gateway."""

from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import ServerContext
from vitrine.flows.payment_sync import require_payment_gateway
from vitrine.gateways.payment.interface import PaymentGatewayError
from vitrine.models.orders import PayoutAccount
from vitrine.orders.payout_accounts import (
    activate_payout_account,
    decrypt_bank_account,
    store_payout_account,
)
from vitrine.orders.schemas import SavePayoutAccountRequest

logger = structlog.get_logger()


async def set_up_payout_account(
    context: ServerContext, session: AsyncSession, user_id: UUID, request: SavePayoutAccountRequest
) -> None:
    """If the gateway is down, the account stays `pending` until a job registers it."""
    require_payment_gateway(context)
    now = context.gateways.clock.get_now()
    await store_payout_account(session, context.settings, user_id, request, now)
    try:
        await register_payout_account(context, session, user_id)
    except PaymentGatewayError as error:
        logger.warning("payout_registration_postponed", detail=error.detail)


async def register_payout_account(
    context: ServerContext, session: AsyncSession, user_id: UUID
) -> None:
    account = await session.get(PayoutAccount, user_id, populate_existing=True)
    await session.commit()
    if account is None:
        return
    bank_account = decrypt_bank_account(context.settings, account)
    if await require_payment_gateway(context).register_payout_account(bank_account):
        await activate_payout_account(session, account, context.gateways.clock.get_now())
