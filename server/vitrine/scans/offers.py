"""Scan photos that users offer as reference images, and the moderators' decisions on them."""

import asyncio
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.service import get_games, get_visible_game
from vitrine.context import ServerContext
from vitrine.core.errors import NotFoundError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.media.service import get_storage_key
from vitrine.models.accounts import User
from vitrine.models.scans import BoxPhotoOffer, ScanJob
from vitrine.scans.references import add_reference, prepare_reference
from vitrine.scans.schemas import BoxPhotoOfferResponse


async def offer_box_photo(
    session: AsyncSession, user: User, scan_id: UUID, game_id: UUID, now: datetime
) -> None:
    """Offer the photo of the user's scan for `game_id`. Offering it again corrects the game."""
    photo_url = await session.scalar(
        select(ScanJob.image_url).where(ScanJob.id == scan_id, ScanJob.owner_id == user.id)
    )
    if photo_url is None:
        raise NotFoundError("scan_photo_not_found", f"the user has no photo for scan {scan_id}")
    game = await get_visible_game(session, user, game_id)
    await session.execute(
        insert(BoxPhotoOffer)
        .values(user_id=user.id, game_id=game.id, photo_url=photo_url, created_at=now)
        .on_conflict_do_update(index_elements=[BoxPhotoOffer.photo_url], set_={"game_id": game.id})
    )


async def list_box_photo_offers(
    session: AsyncSession, page: PageRequest
) -> CursorPage[BoxPhotoOfferResponse]:
    """Return the undecided offers, oldest first."""
    sort_columns = [BoxPhotoOffer.created_at, BoxPhotoOffer.id]
    rows, next_cursor = await fetch_page(
        session, select(BoxPhotoOffer), sort_columns, page, descending=False
    )
    offers: list[BoxPhotoOffer] = [row.BoxPhotoOffer for row in rows]
    games = await get_games(session, {offer.game_id for offer in offers})
    items = [BoxPhotoOfferResponse(**vars(offer), game=games[offer.game_id]) for offer in offers]
    return CursorPage(items=items, next_cursor=next_cursor)


async def approve_box_photo_offer(
    context: ServerContext, session: AsyncSession, offer_id: UUID, now: datetime
) -> BoxPhotoOffer:
    """Make the photo a reference image: a copy with no owner, which outlives the account."""
    offer = await _remove_offer(session, offer_id)
    storage = context.gateways.storage
    content = await asyncio.to_thread(storage.read_object, get_storage_key(offer.photo_url))
    reference = await asyncio.to_thread(prepare_reference, storage, content)
    await add_reference(session, [offer.game_id], reference, now)
    return offer


async def reject_box_photo_offer(session: AsyncSession, offer_id: UUID) -> BoxPhotoOffer:
    """The photo then expires with its scan."""
    return await _remove_offer(session, offer_id)


async def _remove_offer(session: AsyncSession, offer_id: UUID) -> BoxPhotoOffer:
    offer: BoxPhotoOffer | None = await session.scalar(
        delete(BoxPhotoOffer).where(BoxPhotoOffer.id == offer_id).returning(BoxPhotoOffer)
    )
    if offer is None:
        raise NotFoundError("box_photo_offer_not_found", f"no undecided offer has id {offer_id}")
    return offer
