"""HTTP routes of listings and public profiles."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vitrine.accounts.dependencies import ActiveUser, CurrentUser
from vitrine.catalog.service import get_visible_game
from vitrine.core.schemas import CursorPage
from vitrine.listings import app_links_router, feed, profiles, queries, service, share_router
from vitrine.listings.schemas import (
    CreateListingRequest,
    FeedQuery,
    GameListingsPage,
    ListingDetailResponse,
    ListingDraftResponse,
    ListingResponse,
    PublicProfileResponse,
    PublicRatingResponse,
    UpdateListingRequest,
)
from vitrine.models.listings import ListingStatus
from vitrine.web.dependencies import Context, Now, Paging, Session

router = APIRouter(tags=["listings"])
router.include_router(share_router.router)
router.include_router(app_links_router.router)


@router.get("/listings")
async def list_listings(
    query: Annotated[FeedQuery, Query()], user: CurrentUser, session: Session
) -> CursorPage[ListingResponse]:
    return await feed.list_feed(session, user.id, query)


@router.post("/listings", status_code=201)
async def publish_listing(
    request: CreateListingRequest, user: CurrentUser, context: Context, session: Session, now: Now
) -> ListingDetailResponse:
    is_open = context.gateways.payment is not None
    listing = await service.publish_listing(
        session, user, request, now, is_marketplace_open=is_open
    )
    return await queries.get_listing_detail(session, user, listing.id, context.settings.public_url)


@router.get("/listings/{listing_id}")
async def get_listing(
    listing_id: UUID, user: CurrentUser, context: Context, session: Session
) -> ListingDetailResponse:
    return await queries.get_listing_detail(session, user, listing_id, context.settings.public_url)


@router.patch("/listings/{listing_id}")
async def update_listing(
    listing_id: UUID,
    request: UpdateListingRequest,
    user: ActiveUser,
    context: Context,
    session: Session,
    now: Now,
) -> ListingDetailResponse:
    await service.update_listing(session, user.id, listing_id, request, now)
    return await queries.get_listing_detail(session, user, listing_id, context.settings.public_url)


@router.delete("/listings/{listing_id}", status_code=204)
async def withdraw_listing(listing_id: UUID, user: CurrentUser, session: Session, now: Now) -> None:
    await service.withdraw_own_listing(session, user.id, listing_id, now)


@router.get("/me/listings")
async def list_own_listings(
    statuses: Annotated[list[ListingStatus], Query(alias="status", default_factory=list)],
    page: Paging,
    user: CurrentUser,
    session: Session,
) -> CursorPage[ListingResponse]:
    return await queries.list_own_listings(session, user.id, statuses, page)


@router.get("/copies/{copy_id}/listing-draft")
async def get_listing_draft(
    copy_id: UUID, user: CurrentUser, context: Context, session: Session, now: Now
) -> ListingDraftResponse:
    is_open = context.gateways.payment is not None
    return await service.get_draft(session, user, copy_id, now, is_marketplace_open=is_open)


@router.get("/games/{game_id}/listings")
async def list_game_listings(
    game_id: UUID, page: Paging, user: CurrentUser, session: Session
) -> GameListingsPage:
    game = await get_visible_game(session, user, game_id)
    return await queries.list_game_listings(session, user.id, game.id, page)


@router.get("/users/{user_id}")
async def get_public_profile(
    user_id: UUID, user: CurrentUser, session: Session
) -> PublicProfileResponse:
    return await profiles.get_public_profile(session, user.id, user_id)


@router.get("/users/{user_id}/ratings")
async def list_user_ratings(
    user_id: UUID, page: Paging, _: CurrentUser, session: Session
) -> CursorPage[PublicRatingResponse]:
    return await profiles.list_ratings(session, user_id, page)
