"""The marketplace feed: active listings, searched, filtered and sorted."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.search import Corrections, build_search_filter, find_query_corrections
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.listings.queries import ListingRow, build_responses, is_offered_to, select_listings
from vitrine.listings.schemas import FeedQuery, ListingResponse, ListingSort
from vitrine.models.listings import Listing


async def list_feed(
    session: AsyncSession, caller_id: UUID, query: FeedQuery
) -> CursorPage[ListingResponse]:
    rows, next_cursor = await _fetch_rows(session, caller_id, query, corrections={})
    if not rows and (corrections := await find_query_corrections(session, query.q)):
        rows, next_cursor = await _fetch_rows(session, caller_id, query, corrections)
    items = await build_responses(session, caller_id, rows)
    return CursorPage(items=items, next_cursor=next_cursor)


async def _fetch_rows(
    session: AsyncSession, caller_id: UUID, query: FeedQuery, corrections: Corrections
) -> tuple[Sequence[ListingRow], str | None]:
    statement = select_listings(caller_id).where(is_offered_to(caller_id), *_build_filters(query))
    if query.q.strip():
        statement = statement.where(build_search_filter(query.q, corrections, Listing))
    return await fetch_page(
        session,
        statement,
        [Listing.created_at if query.sort == ListingSort.NEWEST else Listing.price, Listing.id],
        PageRequest(query.cursor, query.limit),
        descending=query.sort != ListingSort.PRICE_ASCENDING,
    )


def _build_filters(query: FeedQuery) -> list[ColumnElement[bool]]:
    equalities = [
        (Listing.console_id, query.console),
        (Listing.region, query.region),
        (Listing.condition, query.condition),
        (Listing.has_box, query.has_box),
        (Listing.has_manual, query.has_manual),
        (Listing.has_media, query.has_media),
        (Listing.game_id, query.game_id),
        (Listing.seller_id, query.seller_id),
    ]
    filters = [column == value for column, value in equalities if value is not None]
    if query.min_price is not None:
        filters.append(Listing.price >= query.min_price)
    if query.max_price is not None:
        filters.append(Listing.price <= query.max_price)
    return filters
