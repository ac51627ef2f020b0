"""Adds, edits and removes copies."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.barcodes import attach_barcode
from vitrine.catalog.service import get_visible_game
from vitrine.collection.queries import build_not_found_error, is_in_collection
from vitrine.collection.releases import choose_game_ids
from vitrine.collection.schemas import CopyCreateRequest, CopyDraft, CopyFields, CopyUpdateRequest
from vitrine.core.batches import split_batches
from vitrine.core.bulk_insert import build_bulk_insert
from vitrine.core.errors import ConflictError, InvalidInputError
from vitrine.core.sql import acquire_advisory_lock, match_any
from vitrine.media.service import require_owned_media
from vitrine.models.accounts import User
from vitrine.models.collection import Copy
from vitrine.notifications.live_events import publish_live_event
from vitrine.notifications.schemas import LiveEventType
from vitrine.progress import service as progress

MAX_COPY_COUNT = 50_000


async def add_copy(
    session: AsyncSession, owner: User, request: CopyCreateRequest, now: datetime
) -> bool:
    """Add a copy that the app sent. Return False when an earlier request already added it."""
    await _lock_collection(session, owner.id)
    if stored_copy := await session.get(Copy, request.id):
        if stored_copy.owner_id != owner.id:
            raise ConflictError("copy_id_taken", f"id {request.id} belongs to another collection")
        if stored_copy.removed_at is not None:
            raise ConflictError("copy_removed", f"copy {request.id} was added, then removed")
        return False
    await require_owned_media(session, owner.id, request.photo_urls)
    await add_copies(session, owner.id, [request], now)
    if request.barcode:
        [game_id] = await choose_game_ids(session, owner.id, [request])
        game = await get_visible_game(session, owner, game_id)
        await attach_barcode(session, owner, game, request.barcode, now)
    return True


async def add_copies(
    session: AsyncSession, owner_id: UUID, drafts: Sequence[CopyDraft], now: datetime
) -> list[UUID]:
    """Add `drafts` and return the ids that are new. An id that already exists is skipped."""
    if not drafts:
        return []
    await _lock_collection(session, owner_id)
    added_ids: list[UUID] = []
    for batch in split_batches(drafts):
        added_ids += await _insert_copies(session, owner_id, batch, now)
    if await count_copies(session, owner_id) > MAX_COPY_COUNT:
        raise InvalidInputError(
            "collection_full", f"a collection holds at most {MAX_COPY_COUNT} copies"
        )
    await progress.record_added_copies(session, owner_id, added_ids, now)
    await _publish_change(session, owner_id)
    return added_ids


async def _insert_copies(
    session: AsyncSession, owner_id: UUID, drafts: Sequence[CopyDraft], now: datetime
) -> Sequence[UUID]:
    game_ids = await choose_game_ids(session, owner_id, drafts)
    field_names = set(CopyDraft.model_fields)
    rows = [
        draft.model_dump(include=field_names)
        | {"game_id": game_id, "owner_id": owner_id, "created_at": now}
        for draft, game_id in zip(drafts, game_ids, strict=True)
    ]
    statement = build_bulk_insert(Copy, rows).on_conflict_do_nothing().returning(Copy.id)
    return (await session.scalars(statement)).all()


async def _publish_change(session: AsyncSession, owner_id: UUID) -> None:
    """Make every device of the owner sync when the transaction commits."""
    await publish_live_event(session, owner_id, LiveEventType.COLLECTION)


async def _lock_collection(session: AsyncSession, owner_id: UUID) -> None:
    """Serialize the adds of one owner, so that each sees the ids and the count of the others."""
    await acquire_advisory_lock(session, f"copies:{owner_id}")


async def count_copies(session: AsyncSession, owner_id: UUID) -> int:
    statement = select(func.count()).where(is_in_collection(owner_id))
    return (await session.execute(statement)).scalar_one()


async def lock_copy(session: AsyncSession, owner_id: UUID, copy_id: UUID) -> Copy:
    """Return a copy that is in the collection of `owner_id`, locked until the transaction ends."""
    copy = await session.scalar(
        select(Copy)
        .where(Copy.id == copy_id, is_in_collection(owner_id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if copy is None:
        raise build_not_found_error(copy_id)
    return copy


async def merge_changes(
    session: AsyncSession, copy: Copy, changes: CopyUpdateRequest
) -> CopyFields:
    """Return the fields that `copy` would have after `changes`, without writing them."""
    stored_values = CopyFields.model_validate(copy).model_dump()
    try:
        fields = CopyFields.model_validate(stored_values | changes.model_dump(exclude_unset=True))
    except ValidationError as error:
        field_name = error.errors()[0]["loc"][0]
        raise InvalidInputError("invalid_request", f"{field_name} cannot be null") from error
    await require_owned_media(session, copy.owner_id, set(fields.photo_urls) - set(copy.photo_urls))
    if (fields.game_id, fields.region) != (copy.game_id, copy.region):
        [fields.game_id] = await choose_game_ids(session, copy.owner_id, [fields])
    return fields


async def update_copy(session: AsyncSession, copy: Copy, fields: CopyFields, now: datetime) -> None:
    game_ids = {copy.game_id, fields.game_id}
    await session.execute(
        update(Copy).where(Copy.id == copy.id).values(**fields.model_dump(), edited_at=now)
    )
    await progress.record_changed_copies(session, copy.owner_id, game_ids, now)
    await _publish_change(session, copy.owner_id)


async def set_copy_listed(session: AsyncSession, copy_id: UUID, listed: bool) -> None:
    statement = update(Copy).where(Copy.id == copy_id).values(listed=listed)
    if owner_id := await session.scalar(statement.returning(Copy.owner_id)):
        await _publish_change(session, owner_id)


async def archive_copy(session: AsyncSession, copy_id: UUID, now: datetime) -> None:
    """Take a sold copy out of its collection. It keeps its note, purchase price and XP."""
    statement = (
        update(Copy)
        .where(Copy.id == copy_id, Copy.removed_at.is_(None))
        .values(removed_at=now, is_sold=True, listed=False, photo_urls=[])
    )
    if owner_id := await session.scalar(statement.returning(Copy.owner_id)):
        await _publish_change(session, owner_id)


async def delete_copies(
    session: AsyncSession,
    owner_id: UUID,
    copy_ids: Collection[UUID],
    now: datetime,
    *,
    keep_edited: bool = False,
) -> list[UUID]:
    """Erase the unlisted copies among `copy_ids`, and return their ids."""
    statement = (
        update(Copy)
        .where(match_any(Copy.id, copy_ids), is_in_collection(owner_id), ~Copy.listed)
        .values(removed_at=now, note="", photo_urls=[], purchase_price=None, purchase_date=None)
        .returning(Copy.id)
    )
    if keep_edited:
        statement = statement.where(Copy.edited_at.is_(None))
    deleted_ids = list(await session.scalars(statement))
    await progress.record_deleted_copies(session, owner_id, deleted_ids, now)
    await _publish_change(session, owner_id)
    return deleted_ids
