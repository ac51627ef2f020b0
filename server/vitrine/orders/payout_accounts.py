"""The bank account to which a seller is paid."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.settings import ServerSettings
from vitrine.gateways.payment.interface import BankAccount
from vitrine.models.orders import Order, PayoutAccount, PayoutStatus
from vitrine.models.payments import Transfer
from vitrine.notifications.live_events import publish_live_event
from vitrine.notifications.schemas import LiveEventType
from vitrine.notifications.service import Notice, notify_users
from vitrine.orders.iban import decrypt_iban, encrypt_iban, normalize_iban
from vitrine.orders.notices import PAYOUT_ACCOUNT_SAVED
from vitrine.orders.schemas import PayoutAccountResponse, SavePayoutAccountRequest
from vitrine.orders.transfers import expedite_transfers


async def get_payout_account(session: AsyncSession, user_id: UUID) -> PayoutAccountResponse:
    account = await session.get(PayoutAccount, user_id, populate_existing=True)
    if account is None:
        return PayoutAccountResponse(status=PayoutStatus.NONE)
    return PayoutAccountResponse.model_validate(account)


async def store_payout_account(
    session: AsyncSession,
    settings: ServerSettings,
    user_id: UUID,
    request: SavePayoutAccountRequest,
    now: datetime,
) -> None:
    """Store or replace the account as `pending`, and warn its owner of the change."""
    iban = normalize_iban(request.iban)
    values = {
        "status": PayoutStatus.PENDING,
        "holder_name": request.holder_name,
        "encrypted_iban": encrypt_iban(settings, iban),
        "iban_last4": iban[-4:],
        "updated_at": now,
    }
    await session.execute(
        insert(PayoutAccount)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[PayoutAccount.user_id], set_=values)
    )
    body = PAYOUT_ACCOUNT_SAVED.body.fill_placeholders(last4=iban[-4:])
    notice = Notice(PAYOUT_ACCOUNT_SAVED.category, PAYOUT_ACCOUNT_SAVED.title, body)
    await notify_users(session, [user_id], notice, now)


async def activate_payout_account(
    session: AsyncSession, account: PayoutAccount, now: datetime
) -> None:
    """Activate `account`, unless its owner has replaced it since it was read."""
    await session.execute(
        update(PayoutAccount)
        .where(
            PayoutAccount.user_id == account.user_id,
            PayoutAccount.encrypted_iban == account.encrypted_iban,
        )
        .values(status=PayoutStatus.ACTIVE)
    )
    sold_order_ids = select(Order.id).where(Order.seller_id == account.user_id)
    await expedite_transfers(session, Transfer.order_id.in_(sold_order_ids), now)
    await publish_live_event(session, account.user_id, LiveEventType.ACCOUNT)


def decrypt_bank_account(settings: ServerSettings, account: PayoutAccount) -> BankAccount:
    iban = decrypt_iban(settings, account.encrypted_iban)
    return BankAccount(account.user_id, account.holder_name, iban)
