"""Reads listings as one caller sees them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.blocks import has_block_between, has_blocked
from vitrine.catalog.service import get_games
from vitrine.core.errors import NotFoundError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.listings.profiles import get_sellers
from vitrine.listings.schemas import (
    GameListingResponse,
    GameListingsPage,
    ListingDetailResponse,
    ListingResponse,
)
from vitrine.models.accounts import Role, User
from vitrine.models.catalog import Game
from vitrine.models.collection import Copy
from vitrine.models.listings import LISTING_IS_ACTIVE, Listing, ListingStatus
from vitrine.models.orders import Order, OrderStatus
from vitrine.models.valuation import PriceEstimate
from vitrine.valuation.copy_value import build_catalog_value
from vitrine.wishlist.hints import get_game_hints

ListingRow = Row[*tuple[Any, ...]]

PUBLIC_STATUSES = (ListingStatus.ACTIVE, ListingStatus.RESERVED, ListingStatus.SOLD)

# Subqueries rather than joins, so that they run for the rows of one page only.
_ESTIMATE = (
    select(build_catalog_value(Listing))
    .select_from(PriceEstimate)
    .join(Game)
    .where(
        Game.id == Listing.game_id,
        Listing.edition.is_(None),
        func.coalesce(Game.region == Listing.region, true()),
    )
    .correlate(Listing)
    .label("estimate")
)


def select_listings(caller_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the rows that `build_responses` takes."""
    owned_count = select(func.count()).where(
        Copy.game_id == Listing.game_id,
        Copy.owner_id == caller_id,
        Copy.removed_at.is_(None),
        Copy.has_media,
    )
    return select(Listing.__table__, _ESTIMATE, owned_count.label("owned_count"))


def is_offered_to(caller_id: UUID) -> ColumnElement[bool]:
    # As two conditions the blocks become anti-joins; one NOT (a OR b) misleads the planner.
    return and_(
        LISTING_IS_ACTIVE,
        ~has_blocked(caller_id, Listing.seller_id),
        ~has_blocked(Listing.seller_id, caller_id),
    )


async def build_responses(
    session: AsyncSession, caller_id: UUID, rows: Sequence[ListingRow]
) -> list[ListingResponse]:
    if not rows:
        return []
    game_ids = {row.game_id for row in rows}
    games = await get_games(session, game_ids)
    hints = await get_game_hints(session, caller_id, game_ids)
    return [
        ListingResponse(**row._asdict(), game=games[row.game_id], hints=hints[row.game_id])
        for row in rows
    ]


async def get_listing(session: AsyncSession, caller: User, listing_id: UUID) -> ListingResponse:
    """A hidden, withdrawn or blocked listing is found only by its seller and by moderators."""
    statement = select_listings(caller.id).where(Listing.id == listing_id)
    if caller.role != Role.MODERATOR:
        is_blocked = has_block_between(caller.id, Listing.seller_id)
        is_public = Listing.status.in_(PUBLIC_STATUSES) & ~is_blocked
        statement = statement.where(or_(is_public, Listing.seller_id == caller.id))
    listings = await build_responses(session, caller.id, (await session.execute(statement)).all())
    if not listings:
        raise NotFoundError("listing_not_found", f"listing {listing_id} is not available")
    return listings[0]


async def get_listing_detail(
    session: AsyncSession, caller: User, listing_id: UUID, public_url: str
) -> ListingDetailResponse:
    listing = await get_listing(session, caller, listing_id)
    sellers = await get_sellers(session, [listing.seller_id])
    return ListingDetailResponse(
        **dict(listing),
        seller=sellers[listing.seller_id],
        share_url=build_share_url(public_url, listing_id),
        order_id=await _find_order_id(session, caller.id, listing_id),
    )


def build_share_url(public_url: str, listing_id: UUID) -> str:
    return f"{public_url}/shared/listings/{listing_id}"


async def _find_order_id(session: AsyncSession, caller_id: UUID, listing_id: UUID) -> UUID | None:
    is_paid_sale = (Order.seller_id == caller_id) & Order.paid_at.is_not(None)
    return await session.scalar(
        select(Order.id).where(
            Order.listing_id == listing_id,
            Order.status.not_in((OrderStatus.CANCELLED, OrderStatus.REFUNDED)),
            or_(Order.buyer_id == caller_id, is_paid_sale),
        )
    )


async def list_own_listings(
    session: AsyncSession, seller_id: UUID, statuses: Sequence[ListingStatus], page: PageRequest
) -> CursorPage[ListingResponse]:
    statement = select_listings(seller_id).where(Listing.seller_id == seller_id)
    if statuses:
        statement = statement.where(Listing.status.in_(statuses))
    rows, next_cursor = await fetch_page(session, statement, [Listing.created_at, Listing.id], page)
    items = await build_responses(session, seller_id, rows)
    return CursorPage(items=items, next_cursor=next_cursor)


async def list_game_listings(
    session: AsyncSession, caller_id: UUID, game_id: UUID, page: PageRequest
) -> GameListingsPage:
    """List the active listings of one game with their sellers, cheapest first."""
    is_match = (Listing.game_id == game_id) & is_offered_to(caller_id)
    statement = select(Listing.__table__).where(is_match)
    sort_columns = [Listing.price, Listing.id]
    rows, next_cursor = await fetch_page(session, statement, sort_columns, page, descending=False)
    sellers = await get_sellers(session, {row.seller_id for row in rows})
    total_count = await session.execute(select(func.count(Listing.id)).where(is_match))
    return GameListingsPage(
        items=[GameListingResponse(**row._asdict(), seller=sellers[row.seller_id]) for row in rows],
        next_cursor=next_cursor,
        total_count=total_count.scalar_one(),
    )
