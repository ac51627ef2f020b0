"""Edits and deletes a copy, withdrawing its listing when that would no longer describe it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.collection import service
from vitrine.collection.schemas import CopyFields, CopyUpdateRequest
from vitrine.core.errors import ConflictError
from vitrine.listings.lifecycle import lock_copy_listings, require_no_order, withdraw_listing
from vitrine.models.collection import Copy
from vitrine.models.listings import LISTED_FIELDS, Listing


async def edit_copy(
    session: AsyncSession,
    owner_id: UUID,
    copy_id: UUID,
    changes: CopyUpdateRequest,
    now: datetime,
    *,
    may_withdraw_listing: bool,
) -> None:
    listings = await lock_copy_listings(session, [copy_id])
    copy = await service.lock_copy(session, owner_id, copy_id)
    fields = await service.merge_changes(session, copy, changes)
    if _changes_listed_item(copy, fields):
        await _withdraw_listings(session, copy, listings, now, is_allowed=may_withdraw_listing)
    await service.update_copy(session, copy, fields, now)


async def delete_copy(
    session: AsyncSession,
    owner_id: UUID,
    copy_id: UUID,
    now: datetime,
    *,
    may_withdraw_listing: bool,
) -> None:
    listings = await lock_copy_listings(session, [copy_id])
    copy = await service.lock_copy(session, owner_id, copy_id)
    await _withdraw_listings(session, copy, listings, now, is_allowed=may_withdraw_listing)
    await service.delete_copies(session, owner_id, [copy_id], now)


def _changes_listed_item(copy: Copy, fields: CopyFields) -> bool:
    return any(getattr(copy, name) != getattr(fields, name) for name in LISTED_FIELDS)


async def _withdraw_listings(
    session: AsyncSession, copy: Copy, listings: list[Listing], now: datetime, *, is_allowed: bool
) -> None:
    for listing in listings:
        require_no_order(listing)
    # A listed copy with no locked listing was published between the two locks.
    if copy.listed and not (is_allowed and listings):
        raise ConflictError("copy_listed", f"copy {copy.id} is listed; pass withdrawListing=true")
    for listing in listings:
        await withdraw_listing(session, listing, now)
