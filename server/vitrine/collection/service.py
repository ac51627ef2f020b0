"""Adds, edits and removes copies."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, any_, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.collection.schemas import CopyDraft
from vitrine.core.errors import InvalidInputError, NotFoundError
from vitrine.models.collection import Copy

MAX_COPY_COUNT = 50_000


async def add_copies(
    session: AsyncSession, owner_id: UUID, drafts: Sequence[CopyDraft], now: datetime
) -> list[UUID]:
    """Add `drafts` and return the ids that are new. An id that already exists is skipped."""
    if not drafts:
        return []
    rows = [draft.model_dump() | {"owner_id": owner_id, "created_at": now} for draft in drafts]
    added_ids = list(
        await session.scalars(insert(Copy).on_conflict_do_nothing().returning(Copy.id), rows)
    )
    if await count_copies(session, owner_id) > MAX_COPY_COUNT:
        raise InvalidInputError(
            "collection_full", f"a collection holds at most {MAX_COPY_COUNT} copies"
        )
    return added_ids


async def count_copies(session: AsyncSession, owner_id: UUID) -> int:
    statement = select(func.count()).where(Copy.owner_id == owner_id, Copy.removed_at.is_(None))
    return (await session.execute(statement)).scalar_one()


async def lock_copy(session: AsyncSession, owner_id: UUID, copy_id: UUID) -> Copy:
    """Return a copy that is in the collection of `owner_id`, locked until the transaction ends."""
    copy = await session.scalar(
        select(Copy)
        .where(Copy.id == copy_id, Copy.owner_id == owner_id, Copy.removed_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if copy is None:
        raise NotFoundError("copy_not_found", f"copy {copy_id} is not in this collection")
    return copy


async def set_copy_listed(session: AsyncSession, copy_id: UUID, listed: bool) -> None:
    await session.execute(update(Copy).where(Copy.id == copy_id).values(listed=listed))


async def archive_copy(session: AsyncSession, copy_id: UUID, now: datetime) -> None:
    """Take a sold copy out of its collection. It keeps its note, purchase price and XP."""
    await session.execute(
        update(Copy)
        .where(Copy.id == copy_id, Copy.removed_at.is_(None))
        .values(removed_at=now, is_sold=True, listed=False, photo_urls=[])
    )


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
        .where(
            Copy.id == any_(literal(list(copy_ids), ARRAY(Uuid))),
            Copy.owner_id == owner_id,
            Copy.removed_at.is_(None),
            ~Copy.listed,
        )
        .values(removed_at=now, note="", photo_urls=[], purchase_price=None, purchase_date=None)
        .returning(Copy.id)
    )
    if keep_edited:
        statement = statement.where(Copy.edited_at.is_(None))
    return list(await session.scalars(statement))
