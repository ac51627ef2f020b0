import asyncio
from contextlib import ExitStack
from datetime import timedelta
from io import BytesIO
from threading import Event

import pytest
from PIL import ExifTags, Image
from sqlalchemy import select

from dev.demo.scans import paint_game_cover
from test.builders.catalog import create_game
from test.builders.scans import (
    create_covered_game,
    index_cover,
    photograph_game,
    post_photo,
    scan_game,
)
from vitrine.media.jobs import purge_deleted_media
from vitrine.models.catalog import Region
from vitrine.models.scans import ScanJob
from vitrine.scans import recognizer
from vitrine.scans.jobs import expire_scan_photos
from vitrine.scans.service import PHOTO_RETENTION


@pytest.fixture
async def stalled_search(monkeypatch):
    """Blocks the recognition thread until the test ends. The event is set once it blocks."""
    has_started, is_released = asyncio.Event(), Event()
    loop = asyncio.get_running_loop()

    def wait_for_release(*_):
        loop.call_soon_threadsafe(has_started.set)
        is_released.wait()

    monkeypatch.setattr(recognizer, "extract_photo", wait_for_release)
    yield has_started
    is_released.set()


async def test_photo_gives_its_game_first(client, context, session, indexed_game):
    await index_cover(context, await create_covered_game(session, 2, "Secret of Mana"))

    scan = await scan_game(client, indexed_game)

    assert scan["candidates"][0]["gameId"] == str(indexed_game.id)
    assert (scan["status"], scan["isConfident"], scan["gainedXp"]) == ("done", True, 5)


async def test_box_that_is_not_indexed_is_not_asserted(client, session, indexed_game):
    scan = await scan_game(client, await create_covered_game(session, 2, "Secret of Mana"))

    assert (scan["isConfident"], scan["gainedXp"]) == (False, 0)


async def test_scan_fails_while_no_cover_is_imported(client, game):
    scan = await scan_game(client, game)

    assert (scan["status"], scan["candidates"]) == ("failed", [])


async def test_same_art_is_one_candidate_led_by_the_french_release(
    client, context, session, indexed_game
):
    french_release = await create_game(
        session, "Super Métroïde", work_id=indexed_game.work_id, is_sold_in_france=True
    )
    await index_cover(context, french_release, paint_game_cover(indexed_game))

    (candidate,) = (await scan_game(client, indexed_game))["candidates"]

    assert candidate["gameId"] == str(french_release.id)
    assert [other["game"]["id"] for other in candidate["otherReleases"]] == [str(indexed_game.id)]


async def test_releases_without_a_cover_are_offered_too(client, session, indexed_game):
    await create_game(session, "Super Metroid", "gba")
    await create_game(session, "Metroid 3", region=Region.JAP, work_id=indexed_game.work_id)

    (candidate,) = (await scan_game(client, indexed_game))["candidates"]

    titles = [other["game"]["title"] for other in candidate["otherReleases"]]
    assert titles == ["Metroid 3", "Super Metroid"]


async def test_game_is_recognized_by_its_second_reference(client, context, session, indexed_game):
    reissue = await create_covered_game(session, 2, "Super Metroid Classics")
    await index_cover(context, indexed_game, paint_game_cover(reissue))

    scan = await scan_game(client, reissue)

    assert (scan["candidates"][0]["gameId"], scan["isConfident"]) == (str(indexed_game.id), True)


async def test_running_server_picks_up_a_new_index(client, context, session, indexed_game):
    await scan_game(client, indexed_game)
    new_game = await create_covered_game(session, 2, "Secret of Mana")
    await index_cover(context, new_game)

    scan = await scan_game(client, new_game)

    assert scan["candidates"][0]["gameId"] == str(new_game.id)


async def test_stored_photo_follows_its_exif_rotation(client, game):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    upload = BytesIO()
    Image.new("RGB", (400, 300)).save(upload, "JPEG", exif=exif)

    scan = (await post_photo(client, upload.getvalue())).json()

    assert Image.open(BytesIO((await client.get(scan["imageUrl"])).content)).size == (300, 400)


@pytest.mark.parametrize("content", [b"", b"not an image", b"\xff\xd8\xff\xe0 truncated"])
async def test_file_that_is_not_an_image_is_refused(client, content):
    response = await post_photo(client, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")


async def test_oversized_file_is_refused(client):
    response = await post_photo(client, bytes(16 * 1024 * 1024))

    assert response.status_code == 413


async def test_photo_beyond_the_pending_limit_is_refused_as_busy(app, client, settings, game):
    with ExitStack() as stack:
        for _ in range(settings.max_pending_scans):
            stack.enter_context(app.state.recognizer.reserve_slot())

        response = await post_photo(client, photograph_game(game))

    assert (response.status_code, response.json()["code"]) == (503, "recognition_busy")


async def test_refused_photos_release_their_slot(client, settings, game):
    for _ in range(settings.max_pending_scans):
        await post_photo(client, b"not an image")

    assert (await post_photo(client, photograph_game(game))).status_code == 201


async def test_slow_recognition_fails_at_the_timeout(
    client, session, settings, indexed_game, stalled_search
):
    settings.scan_timeout_seconds = 0.05

    scan = await scan_game(client, indexed_game)

    assert scan["code"] == "scan_timeout"
    assert await session.scalar(select(ScanJob.status)) == "failed"


async def test_other_requests_are_served_during_recognition(client, indexed_game, stalled_search):
    scan = asyncio.create_task(scan_game(client, indexed_game))
    await stalled_search.wait()

    response = await client.get("/me")

    assert (response.status_code, scan.done()) == (200, False)
    scan.cancel()
    await asyncio.wait([scan])


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(PHOTO_RETENTION - timedelta(hours=1), 200), (PHOTO_RETENTION, 404)],
)
async def test_photo_is_deleted_after_thirty_days(
    client, context, clock, game, age, expected_status
):
    scan = await scan_game(client, game)
    clock.now += age

    await expire_scan_photos(context)
    await purge_deleted_media(context)

    assert (await client.get(scan["imageUrl"])).status_code == expected_status
