"""What a seller does: draft, publish, edit and withdraw a listing."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.service import get_games
from vitrine.collection.service import lock_copy, set_copy_listed
from vitrine.core.errors import ConflictError, ForbiddenError, NotFoundError
from vitrine.listings import lifecycle
from vitrine.listings.blockers import find_hidden_listing, list_blockers
from vitrine.listings.schemas import (
    CreateListingRequest,
    ListedItem,
    ListingDraftResponse,
    UpdateListingRequest,
)
from vitrine.media.service import require_owned_media
from vitrine.models.accounts import User
from vitrine.models.catalog import Game
from vitrine.models.collection import Copy
from vitrine.models.listings import LISTED_FIELDS, MAX_PRICE, MIN_PRICE, Listing, ListingStatus
from vitrine.models.valuation import PriceEstimate
from vitrine.valuation.copy_value import COPY_VALUE
from vitrine.wishlist.service import notify_wishlist_matches

DEFAULT_SHIPPING_COST = 490


async def get_draft(
    session: AsyncSession, seller: User, copy_id: UUID, now: datetime, *, is_marketplace_open: bool
) -> ListingDraftResponse:
    result = await session.execute(
        select(Copy, COPY_VALUE)
        .outerjoin(PriceEstimate, PriceEstimate.game_id == Copy.game_id)
        .where(Copy.id == copy_id, Copy.owner_id == seller.id, Copy.removed_at.is_(None))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("copy_not_found", f"copy {copy_id} is not in this collection")
    copy, value = row
    game = (await get_games(session, [copy.game_id]))[copy.game_id]
    item = ListedItem.model_validate(copy)
    previous_listing = await _find_previous_listing(session, copy)
    if previous_listing:
        item.photo_urls = previous_listing.photo_urls
    return ListingDraftResponse(
        **dict(item),
        description=previous_listing.description if previous_listing else "",
        copy_id=copy.id,
        game=game,
        suggested_price=None if value is None else min(max(value, MIN_PRICE), MAX_PRICE),
        shipping_cost=await _get_last_shipping_cost(session, seller.id),
        blockers=await list_blockers(
            session, seller, copy, now, is_marketplace_open=is_marketplace_open
        ),
        hidden_listing=await find_hidden_listing(session, copy, now),
        listing_id=await _find_live_listing_id(session, copy.id),
    )


async def _find_previous_listing(session: AsyncSession, copy: Copy) -> Listing | None:
    """Return the last listing of `copy` that still describes it."""
    return await session.scalar(
        select(Listing)
        .filter_by(copy_id=copy.id, **{name: getattr(copy, name) for name in LISTED_FIELDS})
        .order_by(Listing.created_at.desc())
        .limit(1)
    )


async def _get_last_shipping_cost(session: AsyncSession, seller_id: UUID) -> int:
    shipping_cost = await session.scalar(
        select(Listing.shipping_cost)
        .where(Listing.seller_id == seller_id)
        .order_by(Listing.created_at.desc())
        .limit(1)
    )
    return DEFAULT_SHIPPING_COST if shipping_cost is None else shipping_cost


async def _find_live_listing_id(session: AsyncSession, copy_id: UUID) -> UUID | None:
    is_live = Listing.status != ListingStatus.WITHDRAWN
    return await session.scalar(select(Listing.id).where(Listing.copy_id == copy_id, is_live))


async def publish_listing(
    session: AsyncSession,
    seller: User,
    request: CreateListingRequest,
    now: datetime,
    *,
    is_marketplace_open: bool,
) -> Listing:
    # The shared lock makes a concurrent suspension wait, so that it withdraws this listing too.
    await session.refresh(seller, with_for_update={"read": True})
    copy = await lock_copy(session, seller.id, request.copy_id)
    game = await session.get_one(Game, copy.game_id)
    blockers = await list_blockers(
        session, seller, copy, now, is_marketplace_open=is_marketplace_open
    )
    if blockers:
        raise ForbiddenError(blockers[0].value, f"publishing is blocked by: {', '.join(blockers)}")
    if await _find_live_listing_id(session, copy.id):
        raise ConflictError("copy_already_listed", f"copy {copy.id} has a listing")
    await require_owned_media(session, seller.id, request.photo_urls)

    listing = lifecycle.build_listing(copy, game, now)
    _apply_fields(listing, request)
    session.add(listing)
    await set_copy_listed(session, copy.id, listed=True)
    await notify_wishlist_matches(session, listing, now)
    return listing


async def update_listing(
    session: AsyncSession,
    seller_id: UUID,
    listing_id: UUID,
    request: UpdateListingRequest,
    now: datetime,
) -> None:
    listing = await _lock_own_listing(session, seller_id, listing_id)
    if listing.status != ListingStatus.ACTIVE:
        raise ConflictError("listing_unavailable", f"listing status is {listing.status}")
    added_photo_urls = set(request.photo_urls or ()) - set(listing.photo_urls)
    await require_owned_media(session, seller_id, added_photo_urls)
    _apply_fields(listing, request)
    listing.revision += 1
    listing.updated_at = now
    await notify_wishlist_matches(session, listing, now)


async def withdraw_own_listing(
    session: AsyncSession, seller_id: UUID, listing_id: UUID, now: datetime
) -> None:
    listing = await _lock_own_listing(session, seller_id, listing_id)
    await lifecycle.withdraw_listing(session, listing, now)


async def _lock_own_listing(session: AsyncSession, seller_id: UUID, listing_id: UUID) -> Listing:
    listing = await lifecycle.lock_listing(session, listing_id)
    if listing.seller_id != seller_id:
        raise ForbiddenError("not_listing_seller", f"the caller does not sell listing {listing_id}")
    lifecycle.require_no_order(listing)
    return listing


def _apply_fields(listing: Listing, request: CreateListingRequest | UpdateListingRequest) -> None:
    for name, value in request.model_dump(exclude_none=True).items():
        setattr(listing, name, value)
