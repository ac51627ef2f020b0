"""Builds orders as one viewer may see them, in a constant number of statements."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.schemas import GameResponse
from vitrine.catalog.service import get_games
from vitrine.models.accounts import User
from vitrine.models.orders import Dispute, Order, Rating
from vitrine.models.payments import Payment, PaymentStatus, Transfer, TransferKind
from vitrine.orders import rules
from vitrine.orders.schemas import (
    DisputeResponse,
    OrderAction,
    OrderFields,
    OrderPartyResponse,
    OrderRatingResponse,
    OrderResponse,
    OrderRole,
    ShippingAddress,
    TransferProgress,
)


@dataclass(frozen=True)
class RelatedRows:
    games: dict[UUID, GameResponse]
    parties: dict[UUID | None, OrderPartyResponse]
    suspended_user_ids: set[UUID]
    payments: dict[str | None, Payment]
    transfer_progress: dict[tuple[UUID, TransferKind], TransferProgress]
    latest_disputes: dict[UUID, DisputeResponse]
    ratings_by_order_and_ratee: dict[tuple[UUID, UUID | None], OrderRatingResponse]


async def build_order_responses(
    session: AsyncSession, orders: Sequence[Order], viewer_id: UUID | None, now: datetime
) -> list[OrderResponse]:
    """A viewer who is not a party gets the moderator's view: the caller checks their access."""
    if not orders:
        return []
    related = await _load_related_rows(session, orders)
    return [_build_response(order, related, viewer_id, now) for order in orders]


async def _load_related_rows(session: AsyncSession, orders: Sequence[Order]) -> RelatedRows:
    order_ids = [order.id for order in orders]
    user_ids = {user_id for order in orders for user_id in (order.buyer_id, order.seller_id)}
    users = (
        await session.execute(
            select(User.id, User.display_name, User.suspended_at).where(User.id.in_(user_ids))
        )
    ).all()
    payment_rows = (
        await session.execute(
            select(Payment, Transfer)
            .outerjoin(Transfer)
            .where(Payment.order_id.in_(order_ids))
            .order_by(Transfer.created_at)
            .execution_options(populate_existing=True)
        )
    ).all()
    disputes = await session.scalars(
        select(Dispute)
        .where(Dispute.order_id.in_(order_ids))
        .order_by(Dispute.resolved_at.nulls_last())
    )
    ratings = await session.scalars(select(Rating).where(Rating.order_id.in_(order_ids)))
    return RelatedRows(
        games=await get_games(session, {order.game_id for order in orders}),
        parties={user.id: OrderPartyResponse.model_validate(user) for user in users},
        suspended_user_ids={user.id for user in users if user.suspended_at},
        payments={payment.ref: payment for payment, _ in payment_rows},
        transfer_progress={
            (transfer.order_id, transfer.kind): rules.get_transfer_progress(transfer, payment)
            for payment, transfer in payment_rows
            if transfer
        },
        latest_disputes={
            dispute.order_id: DisputeResponse.model_validate(dispute) for dispute in disputes
        },
        ratings_by_order_and_ratee={
            (rating.order_id, rating.ratee_id): OrderRatingResponse.model_validate(rating)
            for rating in ratings
        },
    )


def _build_response(
    order: Order, related: RelatedRows, viewer_id: UUID | None, now: datetime
) -> OrderResponse:
    role = (viewer_id and rules.get_role(order, viewer_id)) or OrderRole.MODERATOR
    other_party_id = viewer_id and rules.get_other_party_id(order, viewer_id)
    given_rating = related.ratings_by_order_and_ratee.get((order.id, other_party_id))
    can_rate = given_rating is None and viewer_id not in related.suspended_user_ids
    actions = rules.list_actions(order, role, now, can_rate=can_rate)
    payment = related.payments.get(order.payment_ref)
    shows_address = order.address and (role == OrderRole.BUYER or order.paid_at)
    payout_status = related.transfer_progress.get((order.id, TransferKind.PAYOUT))
    return OrderResponse(
        **dict(OrderFields.model_validate(order)),
        role=role,
        actions=actions,
        game=related.games[order.game_id],
        buyer=related.parties.get(order.buyer_id),
        seller=related.parties.get(order.seller_id),
        address=ShippingAddress.model_validate(order.address) if shows_address else None,
        remaining_seconds=_compute_remaining_seconds(order, now),
        tracking_url=rules.build_tracking_url(order),
        payment_ref=order.payment_ref if role == OrderRole.BUYER or order.paid_at else None,
        payment_status=payment.status if payment else None,
        payment_url=_get_payment_url(payment, actions),
        chargeback_status=payment.chargeback_status if payment else None,
        refund_status=related.transfer_progress.get((order.id, TransferKind.REFUND)),
        payout_status=None if role == OrderRole.BUYER else payout_status,
        dispute=related.latest_disputes.get(order.id),
        given_rating=given_rating,
        received_rating=related.ratings_by_order_and_ratee.get((order.id, viewer_id)),
    )


def _compute_remaining_seconds(order: Order, now: datetime) -> int | None:
    if order.deadline_at is None:
        return None
    return max(0, int((order.deadline_at - now).total_seconds()))


def _get_payment_url(payment: Payment | None, actions: list[OrderAction]) -> str | None:
    if payment and payment.status == PaymentStatus.PENDING and OrderAction.PAY in actions:
        return payment.page_url
    return None
