from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.builders.media import upload_photo
from vitrine.media.jobs import JOBS, UNREFERENCED_RETENTION
from vitrine.media.service import get_storage_key


async def run_media_jobs(context):
    for job in JOBS:
        await job.run(context)


async def test_old_unreferenced_upload_is_removed(client, context, clock):
    url = await upload_photo(client)
    clock.now += UNREFERENCED_RETENTION * 2

    await run_media_jobs(context)

    assert (await client.get(url)).status_code == 404


async def test_recent_unreferenced_upload_is_kept(client, context):
    url = await upload_photo(client)

    await run_media_jobs(context)

    assert (await client.get(url)).status_code == 200


async def test_old_photo_of_a_copy_is_kept(client, context, clock, session, user):
    url = await upload_photo(client)
    await create_copy(session, user, await create_game(session), photo_urls=[url])
    clock.now += UNREFERENCED_RETENTION * 2

    await run_media_jobs(context)

    assert (await client.get(url)).status_code == 200


async def test_old_cover_of_a_game_is_kept(client, context, clock, session):
    url = await upload_photo(client)
    await create_game(session, cover_url=url)
    clock.now += UNREFERENCED_RETENTION * 2

    await run_media_jobs(context)

    assert (await client.get(url)).status_code == 200


async def test_image_that_cannot_be_erased_does_not_block_the_others(
    client, context, clock, settings
):
    first_url, second_url = await upload_photo(client), await upload_photo(client)
    # Unlinking a directory fails.
    first_path = settings.media_directory / get_storage_key(first_url)
    first_path.unlink()
    first_path.mkdir()
    clock.now += UNREFERENCED_RETENTION * 2

    await run_media_jobs(context)

    assert (await client.get(second_url)).status_code == 404
