"""Reads imports as the API returns them."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, Text, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.service import get_cover_url, is_visible_to
from vitrine.collection.queries import is_in_collection
from vitrine.core.batches import fetch_rows
from vitrine.core.errors import NotFoundError
from vitrine.core.sql import match_any
from vitrine.imports.entry import Entry
from vitrine.imports.plan import CopyTraits, Holdings, StoredRow, plan_rows
from vitrine.imports.reading.amounts import EURO
from vitrine.imports.reading.reader import FileDescription
from vitrine.imports.schemas import ImportGame, ImportOptions, ImportResponse, ImportSummary
from vitrine.media.service import get_thumbnail_url
from vitrine.models.catalog import Console, Game
from vitrine.models.collection import Copy
from vitrine.models.imports import CollectionImport, ImportCandidate, ImportRow, ImportStatus
from vitrine.models.wishlist import WishlistItem

MAX_LISTED_IMPORT_COUNT = 20


def _select_imports(owner_id: UUID, now: datetime) -> Select[CollectionImport]:
    return select(CollectionImport).where(
        CollectionImport.owner_id == owner_id, CollectionImport.expires_at > now
    )


async def lock_import(
    session: AsyncSession, owner_id: UUID, import_id: UUID, now: datetime
) -> CollectionImport:
    """Return an import of `owner_id`, whose rows then stay unchanged until the transaction ends."""
    statement = _select_imports(owner_id, now).where(CollectionImport.id == import_id)
    collection_import = await session.scalar(statement.with_for_update(key_share=True))
    if collection_import is None:
        raise NotFoundError("import_not_found", f"import {import_id} does not exist or has expired")
    return collection_import


async def list_imports(session: AsyncSession, owner_id: UUID, now: datetime) -> list[ImportSummary]:
    statement = _select_imports(owner_id, now).order_by(CollectionImport.created_at.desc())
    imports = await session.scalars(statement.limit(MAX_LISTED_IMPORT_COUNT))
    return [_build_summary(collection_import) for collection_import in imports]


def _build_summary(collection_import: CollectionImport) -> ImportSummary:
    return ImportSummary(
        id=collection_import.id,
        file_name=collection_import.file_name,
        status=collection_import.status,
        copy_count=len(collection_import.copy_ids),
        wish_count=collection_import.wish_count,
        kept_copy_count=collection_import.kept_copy_count,
        created_at=collection_import.created_at,
        expires_at=collection_import.expires_at,
    )


async def build_response(
    session: AsyncSession, collection_import: CollectionImport
) -> ImportResponse:
    response = ImportResponse(
        **dict(_build_summary(collection_import)),
        **dict(FileDescription.model_validate(collection_import.description)),
        options=ImportOptions.model_validate(collection_import.options),
    )
    if collection_import.status == ImportStatus.PREVIEW:
        stored_rows = await _load_rows(session, collection_import.id)
        owner_id = collection_import.owner_id
        games = await _load_releases(session, owner_id, stored_rows, response.options)
        holdings = await _load_holdings(session, owner_id)
        await asyncio.to_thread(_add_plan, response, stored_rows, games, holdings)
    return response


def _add_plan(
    response: ImportResponse,
    stored_rows: Sequence[StoredRow],
    games: dict[UUID, ImportGame],
    holdings: Holdings,
) -> None:
    response.rows = plan_rows(stored_rows, games, response.options, holdings)
    imported_rows = [row for row in response.rows if row.is_imported()]
    response.copy_count = sum(row.quantity for row in imported_rows if not row.is_wish)
    response.wish_count = sum(row.is_wish for row in imported_rows)
    entries = [row.entry for row in stored_rows if row.entry.skip_reason is None]
    response.missing_region_count = sum(entry.region is None for entry in entries)
    response.doubtful_region_count = sum(entry.is_region_doubtful for entry in entries)
    response.missing_condition_count = sum(not (e.contents or e.is_wish) for e in entries)
    response.has_amounts = any(entry.purchase_price or entry.own_estimate for entry in entries)
    response.needs_exchange_rate = (
        response.has_amounts
        and response.currency not in (None, EURO)
        and response.options.exchange_rate is None
    )


async def _load_rows(session: AsyncSession, import_id: UUID) -> list[StoredRow]:
    candidates = select(ImportCandidate.row_index, ImportCandidate.game_id)
    candidate_ids = defaultdict(list)
    for row_index, game_id in await fetch_rows(
        session, candidates.filter_by(import_id=import_id).order_by(ImportCandidate.rank)
    ):
        candidate_ids[row_index].append(game_id)
    rows = await fetch_rows(
        session,
        select(
            ImportRow.row_index, cast(ImportRow.entry, Text), ImportRow.decision, ImportRow.game_id
        )
        .where(ImportRow.import_id == import_id)
        .order_by(ImportRow.row_index),
    )
    return await asyncio.to_thread(
        lambda: [
            StoredRow(index, Entry.model_validate_json(entry), decision, id_, candidate_ids[index])
            for index, entry, decision, id_ in rows
        ]
    )


async def _load_releases(
    session: AsyncSession, owner_id: UUID, rows: Sequence[StoredRow], options: ImportOptions
) -> dict[UUID, ImportGame]:
    """Return the rows' games, with every release of those that are not in their row's region."""
    game_ids = {game_id for row in rows for game_id in row.list_game_ids()}
    games = await _load_games(session, owner_id, match_any(Game.id, game_ids))
    work_ids = {
        game.work_id
        for row in rows
        for game in map(games.get, row.list_game_ids())
        if game and game.region != (row.get_stated_region(options) or options.default_region)
    }
    return await _load_games(session, owner_id, match_any(Game.work_id, work_ids)) | games


async def _load_games(
    session: AsyncSession, owner_id: UUID, condition: ColumnElement[bool]
) -> dict[UUID, ImportGame]:
    """The most popular game comes first."""
    rows = await fetch_rows(
        session,
        select(
            *(Game.id, Game.title, Game.console_id, Game.region, Game.release_year, Game.work_id),
            Game.cover_url,
            Console.name.label("console"),
        )
        .join(Console, Console.id == Game.console_id)
        .where(condition, is_visible_to(owner_id))
        .order_by(Game.popularity.desc(), Game.id),
    )
    return await asyncio.to_thread(lambda: {row.id: _build_game(row) for row in rows})


def _build_game(row: Row[*tuple[Any, ...]]) -> ImportGame:
    thumbnail_url = get_thumbnail_url(get_cover_url(row.id, row.cover_url))
    return ImportGame(**row._asdict(), thumbnail_url=thumbnail_url)


async def _load_holdings(session: AsyncSession, owner_id: UUID) -> Holdings:
    copies = await fetch_rows(
        session,
        select(Game.work_id, Copy.has_media, Copy.region, Copy.condition, Copy.edition)
        .join(Game, Game.id == Copy.game_id)
        .where(is_in_collection(owner_id)),
    )
    wished_work_ids = await session.scalars(
        select(Game.work_id).join(WishlistItem).where(WishlistItem.user_id == owner_id)
    )
    return Holdings([CopyTraits(*copy) for copy in copies], wished_work_ids.all())
