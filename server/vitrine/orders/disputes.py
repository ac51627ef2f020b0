"""Opens disputes, lists them for moderators and applies their rulings."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.service import get_contact_email
from vitrine.core.errors import ConflictError, InvalidInputError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.core.settings import ServerSettings
from vitrine.media.service import require_owned_media
from vitrine.models.orders import Dispute, DisputeOutcome, DisputeReason, Order, OrderStatus
from vitrine.orders import lifecycle, notices
from vitrine.orders.locks import lock_order
from vitrine.orders.notices import send_order_notice
from vitrine.orders.responses import build_order_responses
from vitrine.orders.rules import (
    is_game_in_dispute,
    list_dispute_outcomes,
    require_impartial_moderator,
)
from vitrine.orders.schemas import (
    DisputeCaseResponse,
    DisputeOrderRequest,
    DisputeResponse,
    OrderResponse,
    ResolveDisputeRequest,
)

RULING_NOTICES = {
    DisputeOutcome.COMPLETED: notices.RULED_FOR_SELLER,
    DisputeOutcome.REFUNDED: notices.RULED_FOR_BUYER,
}


async def open_buyer_dispute(
    session: AsyncSession, order: Order, buyer_id: UUID, request: DisputeOrderRequest, now: datetime
) -> None:
    await require_owned_media(session, buyer_id, request.photo_urls)
    session.add(
        Dispute(
            order_id=order.id,
            reason=request.reason,
            description=request.description,
            photo_urls=request.photo_urls,
            created_at=now,
        )
    )
    await lifecycle.set_order_status(session, order, OrderStatus.DISPUTED, now)
    party_ids = [order.buyer_id, order.seller_id]
    await send_order_notice(session, order, party_ids, notices.DISPUTE_OPENED, now)


async def open_chargeback_dispute(session: AsyncSession, order: Order, now: datetime) -> None:
    """Put the case before the moderators. An order that has ended keeps its status."""
    if await _find_open_dispute(session, order.id) is None:
        session.add(Dispute(order_id=order.id, reason=DisputeReason.CHARGEBACK, created_at=now))
    is_unshipped = order.status == OrderStatus.PAID
    if order.status in (OrderStatus.PAID, OrderStatus.SHIPPED):
        await lifecycle.set_order_status(session, order, OrderStatus.DISPUTED, now)
    seller_notice = notices.SHIPPING_STOPPED if is_unshipped else notices.CHARGEBACK_OPENED
    await send_order_notice(session, order, [order.seller_id], seller_notice, now)
    await send_order_notice(session, order, [order.buyer_id], notices.CHARGEBACK_OPENED, now)


async def list_open_disputes(
    session: AsyncSession, page: PageRequest, now: datetime
) -> CursorPage[DisputeCaseResponse]:
    """Return the moderators' queue, oldest first."""
    statement = select(Dispute, Order).join(Order).where(Dispute.resolved_at.is_(None))
    sort_columns = [Dispute.created_at, Dispute.id]
    rows, next_cursor = await fetch_page(session, statement, sort_columns, page, descending=False)
    responses = await build_order_responses(session, [row.Order for row in rows], None, now)
    items = [
        _build_case(row.Dispute, row.Order, response)
        for row, response in zip(rows, responses, strict=True)
    ]
    return CursorPage(items=items, next_cursor=next_cursor)


async def resolve_dispute(
    session: AsyncSession,
    settings: ServerSettings,
    moderator_id: UUID,
    order_id: UUID,
    request: ResolveDisputeRequest,
    now: datetime,
) -> Order:
    order = await lock_order(session, order_id)
    require_impartial_moderator(order, moderator_id)
    dispute = await _find_open_dispute(session, order.id)
    if dispute is None:
        raise ConflictError("dispute_not_open", f"order {order_id} has no open dispute")
    [response] = await build_order_responses(session, [order], None, now)
    _require_valid_ruling(_build_case(dispute, order, response), request)

    dispute.outcome = request.outcome
    dispute.explanation = request.explanation
    dispute.resolved_at = now
    await _apply_ruling(session, order, dispute, request, now)
    await lifecycle.publish_order_change(session, order)
    await send_ruling_notice(session, settings, order, request.outcome, request.explanation, now)
    return order


async def send_ruling_notice(
    session: AsyncSession,
    settings: ServerSettings,
    order: Order,
    outcome: DisputeOutcome,
    explanation: str,
    now: datetime,
) -> None:
    """Tell both parties what was decided, why, and how to contest it."""
    await send_order_notice(
        session,
        order,
        [order.buyer_id, order.seller_id],
        RULING_NOTICES[outcome],
        now,
        explanation=explanation,
        contact=get_contact_email(settings),
    )


def _require_valid_ruling(case: DisputeCaseResponse, request: ResolveDisputeRequest) -> None:
    if request.outcome not in case.allowed_outcomes:
        raise ConflictError(
            "outcome_not_allowed", f"outcome must be one of: {', '.join(case.allowed_outcomes)}"
        )
    is_refund = request.outcome == DisputeOutcome.REFUNDED
    if is_refund and case.asks_game_return and request.is_game_returned is None:
        raise InvalidInputError(
            "game_return_required", "isGameReturned is required to refund a shipped order"
        )


async def _apply_ruling(
    session: AsyncSession,
    order: Order,
    dispute: Dispute,
    request: ResolveDisputeRequest,
    now: datetime,
) -> None:
    """Any other pair of status and outcome confirms how the order has already ended."""
    match order.status, request.outcome:
        case OrderStatus.DISPUTED, DisputeOutcome.COMPLETED:
            await lifecycle.complete_order(session, order, now)
        case OrderStatus.DISPUTED, DisputeOutcome.REFUNDED:
            dispute.is_game_returned = request.is_game_returned if order.shipped_at else None
            seller_has_game = order.shipped_at is None or bool(request.is_game_returned)
            await lifecycle.refund_disputed_order(
                session, order, now, seller_has_game=seller_has_game
            )
        case OrderStatus.COMPLETED, DisputeOutcome.REFUNDED:
            await lifecycle.refund_completed_order(session, order, now)


def _build_case(dispute: Dispute, order: Order, response: OrderResponse) -> DisputeCaseResponse:
    return DisputeCaseResponse(
        order=response,
        dispute=DisputeResponse.model_validate(dispute),
        allowed_outcomes=list_dispute_outcomes(
            order, response.chargeback_status, response.payout_status
        ),
        asks_game_return=is_game_in_dispute(order),
    )


async def _find_open_dispute(session: AsyncSession, order_id: UUID) -> Dispute | None:
    return await session.scalar(
        select(Dispute).where(Dispute.order_id == order_id, Dispute.resolved_at.is_(None))
    )
