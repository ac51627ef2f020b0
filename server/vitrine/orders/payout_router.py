"""The seller's bank account."""

from fastapi import APIRouter

from vitrine.accounts.dependencies import RECENT_AUTHENTICATION, CurrentUser
from vitrine.flows.payout_setup import set_up_payout_account
from vitrine.orders import payout_accounts
from vitrine.orders.checkout_router import GATEWAY_RATE_LIMIT
from vitrine.orders.schemas import PayoutAccountResponse, SavePayoutAccountRequest
from vitrine.web.dependencies import Context, Session

router = APIRouter(prefix="/me/payout-account")


@router.get("")
async def get_payout_account(user: CurrentUser, session: Session) -> PayoutAccountResponse:
    return await payout_accounts.get_payout_account(session, user.id)


@router.put("", dependencies=[RECENT_AUTHENTICATION, GATEWAY_RATE_LIMIT])
async def save_payout_account(
    request: SavePayoutAccountRequest, user: CurrentUser, context: Context, session: Session
) -> PayoutAccountResponse:
    await set_up_payout_account(context, session, user.id, request)
    return await payout_accounts.get_payout_account(session, user.id)
