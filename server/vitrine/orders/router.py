"""HTTP routes of orders."""

from uuid import UUID

from fastapi import APIRouter

from vitrine.accounts.dependencies import ActiveUser, CurrentUser, Moderator
from vitrine.core.schemas import CursorPage
from vitrine.models.moderation import DecisionAction
from vitrine.models.orders import DisputeOutcome
from vitrine.moderation.decision_log import record_order_decision
from vitrine.orders import checkout_router, payout_router, service, terms_router
from vitrine.orders.disputes import resolve_dispute
from vitrine.orders.schemas import (
    ClaimedCopyResponse,
    OrderResponse,
    RateOrderRequest,
    ResolveDisputeRequest,
    UpdateOrderRequest,
)
from vitrine.web.dependencies import Context, Now, Paging, Session

DECISION_ACTIONS = {
    DisputeOutcome.COMPLETED: DecisionAction.COMPLETE_ORDER,
    DisputeOutcome.REFUNDED: DecisionAction.REFUND_ORDER,
}

router = APIRouter(tags=["orders"])
router.include_router(terms_router.router)
router.include_router(checkout_router.router)
router.include_router(payout_router.router)


@router.get("/orders")
async def list_orders(
    page: Paging, user: CurrentUser, session: Session, now: Now, role: service.PartyRole = "buyer"
) -> CursorPage[OrderResponse]:
    return await service.list_orders(session, user.id, role, page, now)


@router.get("/orders/{order_id}")
async def get_order(order_id: UUID, user: CurrentUser, session: Session, now: Now) -> OrderResponse:
    return await service.get_order(session, user, order_id, now)


@router.patch("/orders/{order_id}")
async def update_order(
    order_id: UUID, request: UpdateOrderRequest, user: CurrentUser, session: Session, now: Now
) -> OrderResponse:
    await service.update_order(session, user.id, order_id, request, now)
    return await service.get_order(session, user, order_id, now)


@router.post("/orders/{order_id}/rating", status_code=201)
async def rate_order(
    order_id: UUID, request: RateOrderRequest, user: ActiveUser, session: Session, now: Now
) -> OrderResponse:
    await service.rate_order(session, user.id, order_id, request, now)
    return await service.get_order(session, user, order_id, now)


@router.post("/orders/{order_id}/copy", status_code=201)
async def claim_order_copy(
    order_id: UUID, user: CurrentUser, session: Session, now: Now
) -> ClaimedCopyResponse:
    return ClaimedCopyResponse(copy_id=await service.claim_copy(session, user.id, order_id, now))


@router.post("/orders/{order_id}/dispute/resolution")
async def resolve_order_dispute(
    order_id: UUID,
    request: ResolveDisputeRequest,
    moderator: Moderator,
    context: Context,
    session: Session,
    now: Now,
) -> OrderResponse:
    order = await resolve_dispute(session, context.settings, moderator.id, order_id, request, now)
    action = DECISION_ACTIONS[request.outcome]
    await record_order_decision(session, moderator.id, action, order, request.explanation, now)
    return await service.get_order(session, moderator, order_id, now)
