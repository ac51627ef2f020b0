"""A process works on a few imports at once, and queues the others."""

import asyncio

from test.builders.imports import upload_file
from vitrine.imports.dependencies import MAX_CONCURRENT_IMPORT_COUNT

FILE = "Titre;Console\nIco;PS2"


async def test_queued_uploads_all_succeed(client):
    uploads = [upload_file(client, FILE) for _ in range(MAX_CONCURRENT_IMPORT_COUNT + 2)]

    assert {response.status_code for response in await asyncio.gather(*uploads)} == {201}


async def test_a_refused_file_releases_the_semaphore(client):
    for _ in range(MAX_CONCURRENT_IMPORT_COUNT):
        await upload_file(client, "")

    assert (await upload_file(client, FILE)).status_code == 201


async def test_an_upload_is_refused_when_the_queue_times_out(app, client, monkeypatch):
    monkeypatch.setattr("vitrine.imports.dependencies.QUEUE_TIMEOUT_SECONDS", 0)
    for _ in range(MAX_CONCURRENT_IMPORT_COUNT):
        await app.state.import_semaphore.acquire()

    response = await upload_file(client, FILE)

    assert (response.status_code, response.json()["code"]) == (429, "imports_busy")
