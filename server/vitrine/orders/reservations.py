"""Creates the order that reserves a listing when checkout starts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.blocks import has_block_between
from vitrine.core.errors import ConflictError, ForbiddenError
from vitrine.core.settings.payments import PaymentSettings
from vitrine.listings.lifecycle import lock_listing, reserve_listing
from vitrine.models.accounts import User
from vitrine.models.listings import Listing, ListingStatus
from vitrine.models.orders import Order, OrderStatus
from vitrine.orders.deadlines import apply_deadline
from vitrine.orders.locks import lock_order, lock_row
from vitrine.orders.schemas import CheckoutResponse, CreateOrderRequest, ShippingAddress
from vitrine.orders.terms import (
    MAX_RESERVATIONS_PER_BUYER,
    RESERVATION_PERIOD,
    compute_processing_cost,
)


async def get_checkout(
    session: AsyncSession, buyer_id: UUID, listing_id: UUID, now: datetime
) -> CheckoutResponse:
    last_address = await session.scalar(
        select(Order.address)
        .where(Order.buyer_id == buyer_id)
        .order_by(Order.created_at.desc())
        .limit(1)
    )
    reservations = await _list_reservations(session, buyer_id, now)
    return CheckoutResponse(
        last_address=ShippingAddress.model_validate(last_address) if last_address else None,
        pending_order_id=reservations.get(listing_id),
    )


async def reserve_order(
    session: AsyncSession,
    settings: PaymentSettings,
    buyer_id: UUID,
    request: CreateOrderRequest,
    now: datetime,
) -> Order:
    """Return a new order, or the one with which `buyer_id` already holds the listing."""
    # Serializes one buyer's checkouts, so that the count of reservations stays true.
    await lock_row(session, select(User).where(User.id == buyer_id))
    listing = await lock_listing(session, request.listing_id)
    await _release_expired_reservation(session, listing, now)
    await _require_purchasable(session, listing, buyer_id, request.expected_total)

    reservations = await _list_reservations(session, buyer_id, now)
    if listing.id in reservations and listing.status == ListingStatus.RESERVED:
        order = await lock_order(session, reservations[listing.id])
    else:
        await reserve_listing(session, listing, now)
        if len(reservations) >= MAX_RESERVATIONS_PER_BUYER:
            raise ConflictError(
                "too_many_reservations",
                f"a buyer holds at most {MAX_RESERVATIONS_PER_BUYER} reservations",
            )
        order = build_order(settings, listing, buyer_id, now)
        session.add(order)
    order.address = request.address.model_dump()
    await session.flush()
    return order


def build_order(
    settings: PaymentSettings, listing: Listing, buyer_id: UUID, now: datetime
) -> Order:
    return Order(
        listing_id=listing.id,
        listing_revision=listing.revision,
        buyer_id=buyer_id,
        seller_id=listing.seller_id,
        game_id=listing.game_id,
        condition=listing.condition,
        has_box=listing.has_box,
        has_manual=listing.has_manual,
        has_media=listing.has_media,
        region=listing.region,
        wear_grade=listing.wear_grade,
        edition=listing.edition,
        description=listing.description,
        photo_urls=listing.photo_urls,
        amount=listing.price,
        shipping_cost=listing.shipping_cost,
        processing_cost=compute_processing_cost(settings, listing.price + listing.shipping_cost),
        status=OrderStatus.PENDING_PAYMENT,
        deadline_at=now + RESERVATION_PERIOD,
        created_at=now,
        updated_at=now,
    )


async def _list_reservations(
    session: AsyncSession, buyer_id: UUID, now: datetime
) -> dict[UUID | None, UUID]:
    """Return the id of each order that `buyer_id` can still pay, by listing id."""
    rows = await session.execute(
        select(Order.listing_id, Order.id).where(
            Order.buyer_id == buyer_id,
            Order.created_at > now - RESERVATION_PERIOD,
            Order.status == OrderStatus.PENDING_PAYMENT,
        )
    )
    return {row.listing_id: row.id for row in rows}


async def _release_expired_reservation(
    session: AsyncSession, listing: Listing, now: datetime
) -> None:
    """Apply an expired deadline now, so that checkout does not depend on the scheduled job."""
    order_id = await session.scalar(
        select(Order.id).where(
            Order.listing_id == listing.id,
            Order.status == OrderStatus.PENDING_PAYMENT,
            Order.deadline_at <= now,
        )
    )
    if order_id:
        await apply_deadline(session, order_id, now)


async def _require_purchasable(
    session: AsyncSession, listing: Listing, buyer_id: UUID, expected_total: int
) -> None:
    if listing.seller_id == buyer_id:
        raise ForbiddenError("own_listing", "a seller cannot buy their own listing")
    if await session.scalar(select(has_block_between(buyer_id, listing.seller_id))):
        raise ForbiddenError("user_blocked", "the buyer or the seller blocks the other")
    if (await session.get_one(User, listing.seller_id)).suspended_at:
        raise ConflictError("listing_unavailable", "the seller is suspended")
    total = listing.price + listing.shipping_cost
    if total != expected_total:
        raise ConflictError("total_changed", f"expectedTotal is {expected_total}, not {total}")
