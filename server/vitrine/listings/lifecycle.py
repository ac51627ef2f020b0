"""The status changes of a listing. Each takes a listing that the caller has locked.

Locks are taken in this order: listing, order, copy.
"""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.collection.service import set_copy_listed
from vitrine.core.errors import ConflictError, NotFoundError
from vitrine.models.catalog import Game
from vitrine.models.collection import Copy
from vitrine.models.listings import Listing, ListingStatus

OPEN_STATUSES = (ListingStatus.ACTIVE, ListingStatus.RESERVED, ListingStatus.HIDDEN)


def build_listing(copy: Copy, game: Game, now: datetime) -> Listing:
    """Return an active listing that describes `copy`; the caller adds the price and photos."""
    return Listing(
        seller_id=copy.owner_id,
        copy_id=copy.id,
        game_id=game.id,
        console_id=game.console_id,
        search_keys=game.search_keys,
        condition=copy.condition,
        has_box=copy.has_box,
        has_manual=copy.has_manual,
        has_media=copy.has_media,
        region=copy.region,
        wear_grade=copy.wear_grade,
        edition=copy.edition,
        status=ListingStatus.ACTIVE,
        created_at=now,
        updated_at=now,
    )


async def lock_listing(session: AsyncSession, listing_id: UUID) -> Listing:
    listings = await _lock_listings(session, Listing.id == listing_id)
    if not listings:
        raise NotFoundError("listing_not_found", f"listing {listing_id} does not exist")
    return listings[0]


async def lock_copy_listings(session: AsyncSession, copy_ids: Collection[UUID]) -> list[Listing]:
    """Lock and return the listings of `copy_ids` that are not withdrawn."""
    is_live = Listing.status != ListingStatus.WITHDRAWN
    return await _lock_listings(session, Listing.copy_id.in_(copy_ids), is_live)


async def reserve_listing(session: AsyncSession, listing: Listing, now: datetime) -> None:
    if listing.status != ListingStatus.ACTIVE:
        raise ConflictError("listing_unavailable", f"listing status is {listing.status}")
    listing.reserved_at = now
    await _set_status(session, listing, ListingStatus.RESERVED, now)


async def release_listing(session: AsyncSession, listing: Listing, now: datetime) -> None:
    """End a reservation. A listing that was hidden or withdrawn in the meantime stays so."""
    listing.reserved_at = None
    if listing.status == ListingStatus.RESERVED:
        await _set_status(session, listing, ListingStatus.ACTIVE, now)


async def mark_listing_sold(session: AsyncSession, listing: Listing, now: datetime) -> None:
    if listing.status not in (ListingStatus.ACTIVE, ListingStatus.RESERVED):
        raise ConflictError("listing_unavailable", f"listing status is {listing.status}")
    listing.reserved_at = None
    await _set_status(session, listing, ListingStatus.SOLD, now)


async def withdraw_listing(session: AsyncSession, listing: Listing, now: datetime) -> None:
    """Withdraw `listing` from any status, so that its copy can be listed again."""
    if listing.status == ListingStatus.WITHDRAWN:
        return
    listing.reserved_at = None
    await _set_status(session, listing, ListingStatus.WITHDRAWN, now)
    await set_copy_listed(session, listing.copy_id, listed=False)


async def hide_listing(session: AsyncSession, listing: Listing, now: datetime) -> bool:
    """Return whether the status changed: a sold or withdrawn listing keeps its own."""
    if listing.status not in (ListingStatus.ACTIVE, ListingStatus.RESERVED):
        return False
    await _set_status(session, listing, ListingStatus.HIDDEN, now)
    return True


async def unhide_listing(session: AsyncSession, listing: Listing, now: datetime) -> bool:
    """Return whether the status changed: only a hidden listing is restored."""
    if listing.status != ListingStatus.HIDDEN:
        return False
    status = ListingStatus.RESERVED if listing.reserved_at else ListingStatus.ACTIVE
    await _set_status(session, listing, status, now)
    return True


async def withdraw_seller_listings(session: AsyncSession, seller_id: UUID, now: datetime) -> None:
    """Withdraw every unsold listing of `seller_id`, reserved ones included."""
    is_open = Listing.status.in_(OPEN_STATUSES)
    for listing in await _lock_listings(session, Listing.seller_id == seller_id, is_open):
        await withdraw_listing(session, listing, now)


def require_no_order(listing: Listing) -> None:
    if listing.reserved_at or listing.status in (ListingStatus.RESERVED, ListingStatus.SOLD):
        raise ConflictError("listing_in_order", f"listing {listing.id} is reserved or sold")


async def _lock_listings(session: AsyncSession, *filters: ColumnElement[bool]) -> list[Listing]:
    statement = select(Listing).where(*filters).order_by(Listing.id)
    # FOR NO KEY UPDATE lets other transactions insert rows that refer to the listing.
    locking_statement = statement.with_for_update(key_share=True)
    return list(await session.scalars(locking_statement.execution_options(populate_existing=True)))


async def _set_status(
    session: AsyncSession, listing: Listing, status: ListingStatus, now: datetime
) -> None:
    listing.status = status
    listing.updated_at = now
    await session.flush()
