"""Erases what moderators wrote about a user, including where it was quoted to other users."""

from uuid import UUID

from sqlalchemy import CompoundSelect, func, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.models.moderation import Decision, Report
from vitrine.models.notifications import Notification, QueuedMail
from vitrine.models.orders import Order

REDACTION = "[…]"


async def erase_explanations(session: AsyncSession, user_id: UUID) -> None:
    decision_ids = union(
        select(Decision.id).where(Decision.subject_id == user_id),
        select(Decision.id).join(Order).where(Order.buyer_id == user_id),
    )
    decisions = await session.scalars(
        select(Decision).where(Decision.id.in_(decision_ids), Decision.explanation != "")
    )
    for decision in decisions.all():
        await _redact_quotations(session, decision)
        decision.explanation = ""


async def _redact_quotations(session: AsyncSession, decision: Decision) -> None:
    recipient_ids: CompoundSelect[UUID | None] = union(
        select(Report.reporter_id).where(Report.decision_id == decision.id),
        select(Order.buyer_id).where(Order.id == decision.order_id),
        select(Order.seller_id).where(Order.id == decision.order_id),
    )
    await session.execute(
        update(Notification)
        .where(Notification.user_id.in_(recipient_ids))
        .where(Notification.created_at == decision.created_at)
        .values(
            body_fr=func.replace(Notification.body_fr, decision.explanation, REDACTION),
            body_en=func.replace(Notification.body_en, decision.explanation, REDACTION),
        )
    )
    await session.execute(
        update(QueuedMail)
        .where(QueuedMail.user_id.in_(recipient_ids))
        .values(body=func.replace(QueuedMail.body, decision.explanation, REDACTION))
    )
