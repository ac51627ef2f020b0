"""Imports a directory of cover images. It commits in batches, so a rerun resumes the work."""

import asyncio
import os
from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from datetime import datetime
from itertools import islice
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from vitrine.core.database import SessionFactory
from vitrine.core.errors import InvalidInputError, TooLargeError
from vitrine.gateways.storage import StorageGateway
from vitrine.models.scans import ReferenceImage
from vitrine.scans.cover_matching import list_cover_files, load_cover_matcher
from vitrine.scans.index_builder import ProgressCallback, ignore_progress
from vitrine.scans.recognition.threads import use_one_core
from vitrine.scans.references import (
    NewReference,
    add_reference,
    compute_checksum,
    prepare_reference,
)

BATCH_SIZE = 32


@dataclass
class CoverImportSummary:
    imported_count: int = 0
    unchanged_count: int = 0
    # The reason why each file was left out.
    rejections: dict[Path, str] = field(default_factory=dict)

    @property
    def file_count(self) -> int:
        return self.imported_count + self.unchanged_count + len(self.rejections)


class CoverImporter:
    def __init__(self, sessions: SessionFactory, storage: StorageGateway, now: datetime) -> None:
        self._sessions = sessions
        self._storage = storage
        self._now = now
        self._summary = CoverImportSummary()

    async def import_directory(
        self, directory: Path, on_progress: ProgressCallback = ignore_progress
    ) -> CoverImportSummary:
        """Store the covers under `directory`. The caller then updates the index."""
        paths_by_console = list_cover_files(directory)
        total_count = sum(len(paths) for paths in paths_by_console.values())
        with ThreadPoolExecutor(os.cpu_count(), initializer=use_one_core) as executor:
            for console_id, paths in paths_by_console.items():
                matches = iter((await self._match_files(console_id, paths)).items())
                while batch := dict(islice(matches, BATCH_SIZE)):
                    await self._import_batch(executor, batch)
                    on_progress(self._summary.file_count, total_count)
        return self._summary

    async def _match_files(
        self, console_id: str | None, paths: list[Path]
    ) -> dict[Path, set[UUID]]:
        if console_id is None:
            self._summary.rejections |= dict.fromkeys(paths, "its directory names no console")
            return {}
        async with self._sessions() as session:
            matcher = await load_cover_matcher(session, console_id)
        matches = {path: ids for path in paths if (ids := matcher.find_game_ids(path.stem))}
        unmatched_paths = (path for path in paths if path not in matches)
        self._summary.rejections |= dict.fromkeys(
            unmatched_paths, "no game has this name or serial"
        )
        return matches

    async def _import_batch(
        self, executor: ThreadPoolExecutor, game_ids_by_path: Mapping[Path, set[UUID]]
    ) -> None:
        async with self._sessions() as session:
            rows = await session.execute(
                select(ReferenceImage.game_id, ReferenceImage.checksum).where(
                    ReferenceImage.game_id.in_(set().union(*game_ids_by_path.values()))
                )
            )
        stored_keys = {(game_id, checksum) for game_id, checksum in rows}

        def prepare_if_new(path: Path) -> NewReference | None:
            content = path.read_bytes()
            checksum = compute_checksum(content)
            if all((game_id, checksum) in stored_keys for game_id in game_ids_by_path[path]):
                return None
            return prepare_reference(self._storage, content)

        futures = {path: executor.submit(prepare_if_new, path) for path in game_ids_by_path}
        async with self._sessions.begin() as session:
            for path, future in futures.items():
                try:
                    reference = await asyncio.wrap_future(future)
                except (InvalidInputError, TooLargeError, FileNotFoundError) as error:
                    self._summary.rejections[path] = str(error)
                    continue
                if reference is None:
                    self._summary.unchanged_count += 1
                    continue
                await add_reference(session, game_ids_by_path[path], reference, self._now)
                self._summary.imported_count += 1
