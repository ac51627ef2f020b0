"""Keeps the current recognition index on local disk, mapped into memory."""

import asyncio
import fcntl
from pathlib import Path

import structlog

from vitrine.core.errors import UnavailableError
from vitrine.gateways.storage import StorageGateway
from vitrine.scans.recognition.index import FeatureIndex

logger = structlog.get_logger()

# A download that takes longer continues in the background while the previous version serves.
SWITCH_TIMEOUT_SECONDS = 3


class IndexCache:
    """The processes of one machine download a version once and share its memory."""

    def __init__(self, storage: StorageGateway, directory: Path) -> None:
        self._storage = storage
        self._directory = directory
        self._index: FeatureIndex | None = None
        self._storage_key: str | None = None
        self._loading: asyncio.Task[None] | None = None

    async def get_index(self, storage_key: str) -> FeatureIndex:
        """Return the version at `storage_key`, or the previous one while that cannot be had."""
        if storage_key != self._storage_key:
            if self._loading is None or self._loading.done():
                self._loading = asyncio.create_task(self._load_version(storage_key))
            timeout = SWITCH_TIMEOUT_SECONDS if self._index else None
            await asyncio.wait([self._loading], timeout=timeout)
        if self._index is None:
            raise UnavailableError("recognition_unavailable", f"cannot load index {storage_key}")
        return self._index

    async def _load_version(self, storage_key: str) -> None:
        try:
            self._index = await asyncio.to_thread(self._map_version, storage_key)
            self._storage_key = storage_key
        except (OSError, RuntimeError, UnavailableError):
            logger.exception("index_load_failed", storage_key=storage_key)

    def _map_version(self, storage_key: str) -> FeatureIndex:
        self._directory.mkdir(parents=True, exist_ok=True)
        path = self._directory / Path(storage_key).name
        with (self._directory / "download.lock").open("w") as lock_file:
            fcntl.flock(lock_file, fcntl.LOCK_EX)
            if not path.exists():
                partial_path = self._directory / "download.partial"
                self._storage.download_file(storage_key, partial_path)
                # A process that still maps a deleted file keeps its content.
                for old_path in self._directory.glob("*.faiss"):
                    old_path.unlink()
                partial_path.replace(path)
            try:
                return FeatureIndex.map_file(path)
            except RuntimeError:
                # faiss refuses a damaged file. Without it, the next scan downloads it again.
                path.unlink()
                raise
