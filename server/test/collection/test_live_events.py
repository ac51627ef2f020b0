"""Each change to a copy tells the owner's other devices to sync."""

import asyncio

import pytest

from test.builders.collection import build_copy_body, create_copy
from test.fakes.clock import START_TIME
from vitrine.collection.service import archive_copy, set_copy_listed
from vitrine.notifications.live_events import publish_live_event
from vitrine.notifications.schemas import LiveEventType

EVENT_TIMEOUT_SECONDS = 30


@pytest.fixture
async def copy(session, user, game):
    return await create_copy(session, user, game)


@pytest.fixture
async def list_event_types(app, session, user):
    """Return a function that commits, then lists the events published since the test began."""
    listener = app.state.live_event_listener
    await listener.is_listening.wait()

    async def read_events():
        await publish_live_event(session, user.id, LiveEventType.READY)
        await session.commit()
        event_types = []
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
            while (event := await events.get()).type != LiveEventType.READY:
                event_types.append(event.type)
        return event_types

    with listener.subscribe_user(user.id) as events:
        yield read_events


async def test_an_add_is_published(client, game, list_event_types):
    await client.post("/copies", json=build_copy_body(game))

    assert LiveEventType.COLLECTION in await list_event_types()


async def test_an_edit_is_published(client, copy, list_event_types):
    await client.patch(f"/copies/{copy.id}", json={"note": "Cadeau"})

    assert LiveEventType.COLLECTION in await list_event_types()


async def test_a_deletion_is_published(client, copy, list_event_types):
    await client.delete(f"/copies/{copy.id}")

    assert LiveEventType.COLLECTION in await list_event_types()


async def test_a_listing_is_published(session, copy, list_event_types):
    await set_copy_listed(session, copy.id, listed=True)

    assert LiveEventType.COLLECTION in await list_event_types()


async def test_a_sale_is_published(session, copy, list_event_types):
    await archive_copy(session, copy.id, START_TIME)

    assert LiveEventType.COLLECTION in await list_event_types()
