from pathlib import Path

import pytest

from test.builders.scans import index_cover
from vitrine.core.errors import UnavailableError
from vitrine.scans.index_builder import KEPT_VERSION_COUNT, update_index
from vitrine.scans.index_cache import IndexCache


@pytest.fixture
def storage(context):
    return context.gateways.storage


@pytest.fixture
async def version(context, game):
    return await index_cover(context, game)


async def test_update_without_new_references_publishes_nothing(context, storage, version):
    assert (await update_index(context.sessions, storage)).id == version.id


async def test_old_versions_leave_the_media_store(context, settings, storage, version):
    for _ in range(KEPT_VERSION_COUNT):
        await update_index(context.sessions, storage, rebuild=True)

    assert not (settings.media_directory / version.storage_key).exists()


async def test_processes_of_one_machine_download_a_version_once(storage, version, tmp_path):
    await IndexCache(storage, tmp_path).get_index(version.storage_key)
    storage.delete_object(version.storage_key)

    index = await IndexCache(storage, tmp_path).get_index(version.storage_key)

    assert index.faiss_index.ntotal > 0


async def test_previous_version_serves_when_the_new_one_cannot_be_read(storage, version, tmp_path):
    cache = IndexCache(storage, tmp_path)
    previous_index = await cache.get_index(version.storage_key)

    assert await cache.get_index("recognition/missing.faiss") is previous_index


async def test_unreadable_first_version_is_reported_as_unavailable(storage, tmp_path):
    with pytest.raises(UnavailableError):
        await IndexCache(storage, tmp_path).get_index("recognition/missing.faiss")


async def test_damaged_cached_file_is_downloaded_again(storage, version, tmp_path):
    (tmp_path / Path(version.storage_key).name).write_bytes(b"")
    cache = IndexCache(storage, tmp_path)
    with pytest.raises(UnavailableError):
        await cache.get_index(version.storage_key)

    index = await cache.get_index(version.storage_key)

    assert index.faiss_index.ntotal > 0
