"""Delta sync: the copies whose row, game or price changed since a cursor."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.collection.checkpoints import Checkpoint, is_changed_between, read_checkpoint
from vitrine.collection.queries import COPY_SORT_COLUMNS, build_copy_responses, select_valued_copies
from vitrine.collection.schemas import CopyChangesResponse
from vitrine.core.errors import InvalidInputError
from vitrine.core.pagination import PageRequest, decode_cursor, encode_cursor, fetch_page
from vitrine.core.schemas import ApiModel
from vitrine.models.catalog import Game
from vitrine.models.collection import Copy
from vitrine.models.valuation import PriceEstimate

CHANGES_PAGE_SIZE = 500


class SyncPosition(ApiModel):
    # What the device already has; null before its first sync completes.
    synced: Checkpoint | None = None
    # While a sync is paging: the checkpoint of its first page, and the cursor of its next.
    target: Checkpoint | None = None
    page_cursor: str | None = None


async def list_changes(
    session: AsyncSession, owner_id: UUID, cursor: str | None
) -> CopyChangesResponse:
    """Return a page of changes. Without `cursor`, every copy is a change."""
    [position] = decode_cursor(cursor, [SyncPosition]) if cursor else [SyncPosition()]
    target = position.target or await read_checkpoint(session)
    if position.synced and position.synced.next_id > target.next_id:
        raise InvalidInputError("invalid_cursor", "cursor was issued before a database restore")

    statement = select_valued_copies().where(Copy.owner_id == owner_id)
    if position.synced:
        statement = statement.where(_has_changed(owner_id, position.synced, target))
    else:
        statement = statement.where(Copy.removed_at.is_(None))
    page = PageRequest(position.page_cursor, CHANGES_PAGE_SIZE)
    rows, page_cursor = await fetch_page(session, statement, COPY_SORT_COLUMNS, page)

    next_position = (
        SyncPosition(synced=position.synced, target=target, page_cursor=page_cursor)
        if page_cursor
        else SyncPosition(synced=target)
    )
    held_rows = [row for row in rows if row.removed_at is None]
    return CopyChangesResponse(
        items=await build_copy_responses(session, owner_id, held_rows),
        removed_ids=[row.id for row in rows if row.removed_at is not None],
        cursor=encode_cursor([next_position]),
        has_more=page_cursor is not None,
    )


def _has_changed(owner_id: UUID, synced: Checkpoint, target: Checkpoint) -> ColumnElement[bool]:
    changed_game_ids = union(
        select(Game.id).where(is_changed_between(Game.change_id, synced, target)),
        select(PriceEstimate.game_id).where(
            is_changed_between(PriceEstimate.change_id, synced, target)
        ),
    )
    own_copy_ids = select(Copy.id).where(Copy.owner_id == owner_id).correlate(None)
    return Copy.id.in_(
        union(
            own_copy_ids.where(is_changed_between(Copy.change_id, synced, target)),
            own_copy_ids.where(Copy.game_id.in_(changed_game_ids), Copy.removed_at.is_(None)),
        )
    )
