"""Applies a preview to the collection and the wishlist, and undoes it."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.erasure import erase_unused_games
from vitrine.catalog.private_games import NewGame, create_private_games
from vitrine.collection.schemas import CopyDraft
from vitrine.collection.service import add_copies, delete_copies
from vitrine.core.batches import fetch_rows, split_batches
from vitrine.core.errors import ConflictError, InvalidInputError
from vitrine.core.sql import acquire_advisory_lock, match_any
from vitrine.imports.previews import require_preview
from vitrine.imports.queries import build_response
from vitrine.imports.schemas import ImportRowResponse
from vitrine.models.collection import Copy
from vitrine.models.imports import CollectionImport, ImportRow, ImportStatus
from vitrine.wishlist.service import add_wishes, delete_unedited_wishes

UNDO_PERIOD = timedelta(days=30)


async def confirm_import(session: AsyncSession, preview: CollectionImport, now: datetime) -> None:
    """Confirming again changes nothing, so a request whose response was lost can be repeated."""
    if preview.status == ImportStatus.CONFIRMED:
        return
    require_preview(preview)
    owner_id = preview.owner_id
    await _lock_imports(session, owner_id)
    plan = await build_response(session, preview)
    if plan.needs_exchange_rate:
        detail = f"the file is in {plan.currency}; set options.exchangeRate before confirming"
        raise InvalidInputError("import_exchange_rate_required", detail)
    rows = [row for row in plan.rows if row.is_imported()]
    game_ids = await _assign_game_ids(session, owner_id, rows, now)

    drafts = await asyncio.to_thread(_build_drafts, rows, game_ids)
    copy_ids = await add_copies(session, owner_id, drafts, now)
    wished_ids = {game_ids[row.index] for row in rows if row.is_wish}
    await add_wishes(session, owner_id, wished_ids, now)

    await _keep_only_wishes(session, preview, wished_ids)
    preview.status, preview.expires_at = ImportStatus.CONFIRMED, now + UNDO_PERIOD
    preview.copy_ids, preview.wish_count = copy_ids, len(wished_ids)


async def _lock_imports(session: AsyncSession, owner_id: UUID) -> None:
    """Serialize confirmations and undos, since each depends on what the owner already has."""
    await acquire_advisory_lock(session, f"imports:{owner_id}")


async def _assign_game_ids(
    session: AsyncSession, owner_id: UUID, rows: Sequence[ImportRowResponse], now: datetime
) -> dict[int, UUID]:
    """Map each row's index to its game, creating the private ones."""
    game_ids = {row.index: row.game.id for row in rows if row.game}
    unmatched_rows = [(row, row.console_id) for row in rows if row.is_private and row.console_id]
    for batch in split_batches(unmatched_rows):
        new_games = [NewGame(row.game_title, console_id, row.region) for row, console_id in batch]
        games = await create_private_games(session, owner_id, new_games, now)
        game_ids |= {row.index: game.id for (row, _), game in zip(batch, games, strict=True)}
    return game_ids


def _build_drafts(rows: Sequence[ImportRowResponse], game_ids: dict[int, UUID]) -> list[CopyDraft]:
    return [
        CopyDraft.model_validate(vars(row) | {"game_id": game_ids[row.index]})
        for row in rows
        if not row.is_wish
        for _ in range(row.quantity)
    ]


async def _keep_only_wishes(
    session: AsyncSession, preview: CollectionImport, wished_ids: set[UUID]
) -> None:
    """Erase the file's contents. An undo needs only the wished games, which a merge can move."""
    await session.execute(delete(ImportRow).filter_by(import_id=preview.id))
    shared_values = {"import_id": preview.id, "owner_id": preview.owner_id, "entry": {}}
    if rows := [
        shared_values | {"row_index": row_index, "game_id": game_id}
        for row_index, game_id in enumerate(wished_ids)
    ]:
        await session.execute(insert(ImportRow), rows)


async def undo_import(session: AsyncSession, confirmed: CollectionImport, now: datetime) -> None:
    """Remove what the import added, except what the user has since edited or listed."""
    if confirmed.status == ImportStatus.UNDONE:
        return
    if confirmed.status != ImportStatus.CONFIRMED:
        raise ConflictError("import_not_confirmed", f"import {confirmed.id} is still a preview")
    owner_id = confirmed.owner_id
    await _lock_imports(session, owner_id)
    await delete_copies(session, owner_id, confirmed.copy_ids, now, keep_edited=True)
    wish_rows = delete(ImportRow).filter_by(import_id=confirmed.id).returning(ImportRow.game_id)
    wished_ids = set(filter(None, await session.scalars(wish_rows)))
    await delete_unedited_wishes(session, owner_id, wished_ids)

    statement = select(Copy.game_id, Copy.removed_at).where(match_any(Copy.id, confirmed.copy_ids))
    copies = await fetch_rows(session, statement)
    await erase_unused_games(session, owner_id, wished_ids | {copy.game_id for copy in copies})
    confirmed.kept_copy_count = sum(copy.removed_at is None for copy in copies)
    confirmed.status = ImportStatus.UNDONE
