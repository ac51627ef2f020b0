"""Runs box recognition for one API process: off the event loop, with bounded concurrency."""

import asyncio
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

import numpy as np
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import ServerContext
from vitrine.core.errors import UnavailableError
from vitrine.media.images import decode_image
from vitrine.models.catalog import Game, GameStatus
from vitrine.models.scans import ReferenceImage
from vitrine.scans.index_builder import get_current_version
from vitrine.scans.index_cache import IndexCache
from vitrine.scans.recognition.evidence import verify_references
from vitrine.scans.recognition.features import (
    PHOTO_LONG_SIDE,
    Photo,
    deserialize_reference,
    extract_photo,
)
from vitrine.scans.recognition.index import FeatureIndex
from vitrine.scans.recognition.ranking import rank_titles
from vitrine.scans.recognition.threads import use_one_core

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class FoundTitle:
    """`game_ids` are releases of one title, the most likely first."""

    confidence: float
    game_ids: list[UUID]


@dataclass(frozen=True)
class StoredReference:
    id: int
    features: bytes
    game_id: UUID
    work_id: UUID
    title_key: str


class Recognizer:
    def __init__(self, context: ServerContext) -> None:
        settings = context.settings
        self._sessions = context.sessions
        self._free_slot_count = settings.max_pending_scans
        self._thread_semaphore = asyncio.Semaphore(settings.recognition_threads)
        self._executor = ThreadPoolExecutor(
            settings.recognition_threads, thread_name_prefix="recognition", initializer=use_one_core
        )
        self._index_cache = IndexCache(
            context.gateways.storage,
            settings.recognition_cache_directory or settings.media_directory / "cache",
        )

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)

    @contextmanager
    def reserve_slot(self) -> Iterator[None]:
        """Refuse at once when `max_pending_scans` photos are in progress."""
        if self._free_slot_count == 0:
            raise UnavailableError("recognition_busy", "max_pending_scans photos are in progress")
        self._free_slot_count -= 1
        try:
            yield
        finally:
            self._free_slot_count += 1

    async def find_titles(self, content: bytes) -> list[FoundTitle]:
        """Return the titles in an image file. No connection is held during the computation."""
        async with self._sessions() as session:
            version = await get_current_version(session)
        if version is None:
            return []
        index = await self._index_cache.get_index(version.storage_key)
        # A photo keeps its thread for both steps. Interleaved, a whole burst would finish last.
        async with self._thread_semaphore:
            photo, short_list = await self._run_in_thread(lambda: _search_index(index, content))
            async with self._sessions() as session:
                references = await _read_references(session, short_list)
            return await self._run_in_thread(lambda: _rank_references(photo, references))

    async def _run_in_thread(self, function: Callable[[], ResultT]) -> ResultT:
        return await asyncio.get_running_loop().run_in_executor(self._executor, function)


def group_by_title(references: Sequence[StoredReference]) -> dict[int, str]:
    """Map each reference id to a key that it shares with those of the same work or title."""
    keys = {reference.id: reference.title_key for reference in references}
    first_id_by_work: dict[UUID, int] = {}
    for reference in references:
        kept_key = keys[first_id_by_work.setdefault(reference.work_id, reference.id)]
        merged_key = keys[reference.id]
        keys = {id_: kept_key if key == merged_key else key for id_, key in keys.items()}
    return keys


def _search_index(index: FeatureIndex, content: bytes) -> tuple[Photo, list[int]]:
    photo = extract_photo(np.asarray(decode_image(content, PHOTO_LONG_SIDE)))
    return photo, index.find_short_list(photo)


async def _read_references(
    session: AsyncSession, reference_ids: Sequence[int]
) -> list[StoredReference]:
    """The French release comes first, so that it wins when two releases have the same image."""
    rows = await session.execute(
        select(ReferenceImage.id, ReferenceImage.features, Game.id, Game.work_id, Game.title_key)
        .join(Game, Game.id == ReferenceImage.game_id)
        .where(ReferenceImage.id.in_(reference_ids), Game.status == GameStatus.APPROVED)
        .order_by(Game.is_sold_in_france.desc(), ReferenceImage.id)
    )
    return [StoredReference(*row) for row in rows]


def _rank_references(photo: Photo, references: Sequence[StoredReference]) -> list[FoundTitle]:
    game_ids = {reference.id: reference.game_id for reference in references}
    matches = verify_references(
        photo, {reference.id: deserialize_reference(reference.features) for reference in references}
    )
    return [
        FoundTitle(title.confidence, [game_ids[id_] for id_ in title.reference_ids])
        for title in rank_titles(matches, group_by_title(references))
    ]
