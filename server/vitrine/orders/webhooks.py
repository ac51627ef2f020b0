"""Stores a webhook event once, and makes the payment or transfer that it names due for a check."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.gateways.payment.interface import WebhookNotice
from vitrine.models.payments import Payment, Transfer, TransferStatus, WebhookEvent


@dataclass(frozen=True)
class DueChecks:
    """Each field is the ref of a payment: the one to query, or the one whose transfer to query."""

    payment_ref: str | None = None
    transfer_payment_ref: str | None = None


async def store_webhook(session: AsyncSession, notice: WebhookNotice, now: datetime) -> DueChecks:
    """A repeated event, or one that names nothing of ours, makes nothing due."""
    new_event_id = await session.scalar(
        insert(WebhookEvent)
        .values(id=notice.event_id, received_at=now)
        .on_conflict_do_nothing()
        .returning(WebhookEvent.id)
    )
    if new_event_id is None:
        return DueChecks()
    if notice.transfer_key:
        transfer_payment_ref = await session.scalar(
            update(Transfer)
            .where(
                Transfer.idempotency_key == notice.transfer_key,
                Transfer.status.in_((TransferStatus.SUBMITTED, TransferStatus.SUCCEEDED)),
            )
            .values(next_attempt_at=now)
            .returning(Transfer.payment_ref)
        )
        return DueChecks(transfer_payment_ref=transfer_payment_ref)
    payment_ref = await session.scalar(
        update(Payment)
        .where(Payment.ref == notice.payment_ref)
        .values(next_check_at=now)
        .returning(Payment.ref)
    )
    return DueChecks(payment_ref=payment_ref)
