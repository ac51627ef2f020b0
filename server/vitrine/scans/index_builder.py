"""Adds new reference images to the recognition index and publishes it in the media store."""

import asyncio
from collections.abc import Callable, Sequence
from pathlib import Path
from secrets import token_hex
from tempfile import TemporaryDirectory

from sqlalchemy import Row, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.database import SessionFactory
from vitrine.core.sql import acquire_advisory_lock
from vitrine.gateways.storage import StorageGateway
from vitrine.models.scans import IndexVersion, ReferenceImage
from vitrine.scans.recognition.features import deserialize_reference
from vitrine.scans.recognition.index import TRAINING_REFERENCE_COUNT, FeatureIndex, get_cell_bits
from vitrine.scans.recognition.threads import use_one_core

BATCH_SIZE = 200
# A server may still be downloading the previous version.
KEPT_VERSION_COUNT = 2

# Receives the number of reference images done and their total.
ProgressCallback = Callable[[int, int], None]


def ignore_progress(done_count: int, total_count: int) -> None:
    pass


async def get_current_version(session: AsyncSession) -> IndexVersion | None:
    return await session.scalar(select(IndexVersion).order_by(IndexVersion.id.desc()).limit(1))


async def update_index(
    sessions: SessionFactory,
    storage: StorageGateway,
    *,
    rebuild: bool = False,
    on_progress: ProgressCallback = ignore_progress,
) -> IndexVersion | None:
    """Publish a new version unless every reference image is indexed; return the current one.

    The index is retrained when `rebuild` is set or when it has outgrown its size class.
    """
    async with sessions.begin() as session:
        await acquire_advisory_lock(session, "update_index")
        current = await get_current_version(session)
        all_ids = select(ReferenceImage.id).order_by(ReferenceImage.id)
        added_ids = (await session.scalars(all_ids.where(~ReferenceImage.is_indexed))).all()
        if not added_ids and not rebuild:
            return current
        reference_ids = (await session.scalars(all_ids)).all()
        cell_bits = get_cell_bits(len(reference_ids))

        if current and current.cell_bits == cell_bits and not rebuild:
            index = await asyncio.to_thread(_download_index, storage, current.storage_key)
        else:
            index = await _train_index(session, reference_ids, cell_bits)
            added_ids = reference_ids
        await _add_references(session, index, added_ids, on_progress)

        version = IndexVersion(
            storage_key=await asyncio.to_thread(_upload_index, storage, index),
            cell_bits=cell_bits,
            reference_count=len(reference_ids),
        )
        session.add(version)
        obsolete_keys = await _delete_old_versions(session)
    for key in obsolete_keys:
        await asyncio.to_thread(storage.delete_object, key)
    return version


async def _train_index(
    session: AsyncSession, reference_ids: Sequence[int], cell_bits: int
) -> FeatureIndex:
    def train_on_rows(rows: Sequence[Row[int, bytes]]) -> FeatureIndex:
        use_one_core()
        samples = [deserialize_reference(row.features) for row in rows]
        return FeatureIndex.train_cells(samples, cell_bits)

    step = max(1, len(reference_ids) // TRAINING_REFERENCE_COUNT)
    rows = await _read_features(session, reference_ids[::step])
    return await asyncio.to_thread(train_on_rows, rows)


async def _add_references(
    session: AsyncSession,
    index: FeatureIndex,
    reference_ids: Sequence[int],
    on_progress: ProgressCallback,
) -> None:
    def add_rows(rows: Sequence[Row[int, bytes]]) -> None:
        use_one_core()
        for reference_id, features in rows:
            index.add_reference(reference_id, deserialize_reference(features))

    for start in range(0, len(reference_ids), BATCH_SIZE):
        batch_ids = reference_ids[start : start + BATCH_SIZE]
        await asyncio.to_thread(add_rows, await _read_features(session, batch_ids))
        await session.execute(
            update(ReferenceImage)
            .where(ReferenceImage.id.in_(batch_ids), ~ReferenceImage.is_indexed)
            .values(is_indexed=True)
        )
        on_progress(start + len(batch_ids), len(reference_ids))


async def _read_features(
    session: AsyncSession, reference_ids: Sequence[int]
) -> Sequence[Row[int, bytes]]:
    statement = select(ReferenceImage.id, ReferenceImage.features).order_by(ReferenceImage.id)
    return (await session.execute(statement.where(ReferenceImage.id.in_(reference_ids)))).all()


async def _delete_old_versions(session: AsyncSession) -> Sequence[str]:
    await session.flush()
    old_ids = select(IndexVersion.id).order_by(IndexVersion.id.desc()).offset(KEPT_VERSION_COUNT)
    statement = delete(IndexVersion).where(IndexVersion.id.in_(old_ids))
    return (await session.scalars(statement.returning(IndexVersion.storage_key))).all()


def _download_index(storage: StorageGateway, key: str) -> FeatureIndex:
    with TemporaryDirectory() as directory:
        path = Path(directory, "index")
        storage.download_file(key, path)
        return FeatureIndex.read_file(path)


def _upload_index(storage: StorageGateway, index: FeatureIndex) -> str:
    key = f"recognition/{token_hex(16)}.faiss"
    with TemporaryDirectory() as directory:
        path = Path(directory, "index")
        index.write_file(path)
        storage.upload_file(key, path)
    return key
