"""Creates a preview from a file, and records the user's choices about it."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.consoles import CONSOLES
from vitrine.catalog.service import get_visible_game
from vitrine.catalog.text import clean_title
from vitrine.core.batches import split_batches
from vitrine.core.bulk_insert import build_bulk_insert
from vitrine.core.errors import ConflictError, InvalidInputError, NotFoundError
from vitrine.imports.entry import Entry
from vitrine.imports.matching.matcher import MatchedEntry, match_entries
from vitrine.imports.reading.reader import ReadingHints, read_file
from vitrine.imports.schemas import ImportOptions, RowDecisionRequest
from vitrine.models.accounts import User
from vitrine.models.catalog import Game, GameStatus
from vitrine.models.imports import (
    CollectionImport,
    ImportCandidate,
    ImportRow,
    ImportStatus,
    RowDecision,
)

PREVIEW_RETENTION = timedelta(days=7)
MAX_PREVIEW_COUNT = 5
MAX_FILE_NAME_LENGTH = 200


async def create_preview(
    session: AsyncSession,
    owner_id: UUID,
    file_name: str,
    content: bytes,
    hints: ReadingHints,
    now: datetime,
) -> CollectionImport:
    parsed_file = await asyncio.to_thread(read_file, content, file_name, hints)
    items = await match_entries(session, owner_id, parsed_file.entries)
    await _delete_oldest_previews(session, owner_id)
    preview = CollectionImport(
        id=uuid4(),
        owner_id=owner_id,
        file_name=clean_title(file_name)[:MAX_FILE_NAME_LENGTH],
        status=ImportStatus.PREVIEW,
        description=parsed_file.description.model_dump(mode="json"),
        options=ImportOptions().model_dump(mode="json"),
        created_at=now,
        expires_at=now + PREVIEW_RETENTION,
    )
    session.add(preview)
    await session.flush()
    rows, candidates = await asyncio.to_thread(_build_records, preview, items)
    for model, records in ((ImportRow, rows), (ImportCandidate, candidates)):
        for batch in split_batches(records):
            await session.execute(build_bulk_insert(model, batch))
    return preview


def _dump_entry(entry: Entry) -> dict[str, Any]:
    return entry.model_dump(mode="json", exclude_defaults=True)


def _build_records(
    preview: CollectionImport, items: Sequence[MatchedEntry]
) -> tuple[list[dict[str, Any]], list[dict[str, Any]]]:
    rows, candidates = [], []
    for row_index, item in enumerate(items):
        key: dict[str, Any] = {"import_id": preview.id, "row_index": row_index}
        game_id = item.match.game.id if item.match.game else None
        rows.append(
            key
            | {"owner_id": preview.owner_id, "entry": _dump_entry(item.entry), "game_id": game_id}
        )
        for rank, game in enumerate(item.match.candidates):
            candidates.append(key | {"game_id": game.id, "rank": rank})
    return rows, candidates


async def _delete_oldest_previews(session: AsyncSession, owner_id: UUID) -> None:
    """Make room for one more preview."""
    oldest_ids = (
        select(CollectionImport.id)
        .filter_by(owner_id=owner_id, status=ImportStatus.PREVIEW)
        .order_by(CollectionImport.created_at.desc())
        .offset(MAX_PREVIEW_COUNT - 1)
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(CollectionImport).where(CollectionImport.id.in_(oldest_ids)))


def require_preview(collection_import: CollectionImport) -> None:
    if collection_import.status != ImportStatus.PREVIEW:
        detail = f"import {collection_import.id} is already {collection_import.status}"
        raise ConflictError("import_not_preview", detail)


def set_options(preview: CollectionImport, options: ImportOptions) -> None:
    require_preview(preview)
    preview.options = options.model_dump(mode="json")


async def delete_preview(session: AsyncSession, preview: CollectionImport) -> None:
    require_preview(preview)
    await session.delete(preview)


async def decide_row(
    session: AsyncSession,
    owner: User,
    preview: CollectionImport,
    row_index: int,
    request: RowDecisionRequest,
) -> None:
    require_preview(preview)
    row = await session.get(ImportRow, (preview.id, row_index))
    if row is None:
        raise NotFoundError("import_row_not_found", f"import {preview.id} has no row {row_index}")
    entry = Entry.model_validate(row.entry)
    if entry.skip_reason:
        detail = f"row {row_index} cannot be imported: {entry.skip_reason}"
        raise ConflictError("import_row_skipped", detail)
    if request.game_id:
        game = await _get_own_or_public_game(session, owner, request.game_id)
        row.game_id = game.id
        if game.region and not await _is_candidate_work(session, row, game):
            # The user searched for this very release, so the copy takes its region.
            entry.region, entry.is_region_doubtful = game.region, False
    elif request.decision == RowDecision.PRIVATE:
        entry.console_id, row.game_id = request.console_id or entry.console_id, None
        if entry.console_id not in CONSOLES:
            detail = f"a private game needs a known consoleId, not {entry.console_id!r}"
            raise InvalidInputError("console_not_found", detail)
    row.decision, row.entry = request.decision, _dump_entry(entry)


async def _get_own_or_public_game(session: AsyncSession, owner: User, game_id: UUID) -> Game:
    """A moderator sees other users' private games, but cannot own a copy of one."""
    game = await get_visible_game(session, owner, game_id)
    if game.status != GameStatus.APPROVED and game.creator_id != owner.id:
        raise NotFoundError("game_not_found", f"no game has the id {game_id}")
    return game


async def _is_candidate_work(session: AsyncSession, row: ImportRow, game: Game) -> bool:
    candidates = select(ImportCandidate).filter_by(import_id=row.import_id, row_index=row.row_index)
    is_candidate = candidates.join(Game).where(Game.work_id == game.work_id).exists()
    return bool(await session.scalar(select(is_candidate)))
