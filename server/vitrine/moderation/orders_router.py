"""Moderators' routes: disputes, held payouts and suspicious sales."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vitrine.accounts.dependencies import Moderator
from vitrine.core.schemas import CursorPage
from vitrine.messages.schemas import MessageResponse
from vitrine.models.moderation import DecisionAction
from vitrine.moderation import evidence, sales
from vitrine.moderation.decision_log import record_order_decision
from vitrine.moderation.schemas import CountedSale, ExplainedRequest, PayoutDecisionRequest
from vitrine.orders import disputes, suspension
from vitrine.orders.schemas import DisputeCaseResponse, HeldPayoutResponse
from vitrine.web.dependencies import Context, Now, Paging, Session

router = APIRouter(prefix="/moderation")


@router.get("/disputes")
async def list_open_disputes(
    session: Session, page: Paging, now: Now
) -> CursorPage[DisputeCaseResponse]:
    return await disputes.list_open_disputes(session, page, now)


@router.get("/disputes/{order_id}/messages")
async def list_dispute_messages(
    order_id: UUID, session: Session, page: Paging
) -> CursorPage[MessageResponse]:
    return await evidence.list_dispute_messages(session, order_id, page)


@router.get("/payouts")
async def list_held_payouts(
    session: Session, page: Paging, now: Now
) -> CursorPage[HeldPayoutResponse]:
    return await suspension.list_held_payouts(session, page, now)


@router.post("/payouts/{order_id}/decision", status_code=204)
async def decide_held_payout(
    order_id: UUID,
    body: PayoutDecisionRequest,
    moderator: Moderator,
    context: Context,
    session: Session,
    now: Now,
) -> None:
    order = await suspension.rule_on_held_payout(
        session,
        context.settings,
        moderator.id,
        order_id,
        now,
        release=body.is_released,
        explanation=body.explanation,
    )
    action = DecisionAction.RELEASE_PAYOUT if body.is_released else DecisionAction.REFUND_PAYOUT
    await record_order_decision(session, moderator.id, action, order, body.explanation, now)


@router.get("/sales")
async def list_counted_sales(
    session: Session,
    page: Paging,
    now: Now,
    game_id: Annotated[UUID | None, Query(alias="gameId")] = None,
) -> CursorPage[CountedSale]:
    """List the recent sales of `gameId`, or without it the recent sales that look unusual."""
    return await sales.list_sales(session, game_id, page, now)


@router.post("/sales/{order_id}/exclusion", status_code=204)
async def exclude_sale(
    order_id: UUID,
    body: ExplainedRequest,
    moderator: Moderator,
    context: Context,
    session: Session,
    now: Now,
) -> None:
    await sales.exclude_sale(
        session, context.settings, moderator.id, order_id, body.explanation, now
    )
