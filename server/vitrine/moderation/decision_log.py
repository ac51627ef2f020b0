"""Writes the log of moderators' decisions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.errors import ForbiddenError
from vitrine.models.moderation import Decision, DecisionAction
from vitrine.models.orders import Order


def require_impartial(moderator_id: UUID, *party_ids: UUID | None) -> None:
    if moderator_id in party_ids:
        raise ForbiddenError("own_case", "a moderator cannot rule on their own case")


async def record_decision(session: AsyncSession, decision: Decision) -> Decision:
    session.add(decision)
    await session.flush()
    return decision


async def record_order_decision(
    session: AsyncSession,
    moderator_id: UUID,
    action: DecisionAction,
    order: Order,
    explanation: str,
    now: datetime,
) -> None:
    decision = Decision(
        action=action,
        explanation=explanation,
        moderator_id=moderator_id,
        subject_id=order.seller_id,
        order_id=order.id,
        game_id=order.game_id,
        created_at=now,
    )
    await record_decision(session, decision)
