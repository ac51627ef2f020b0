import asyncio

from vitrine.notifications.live_events import wait_for_event


async def test_idle_queue_yields_a_heartbeat():
    event = await wait_for_event(asyncio.Queue(), timeout_seconds=0.01)

    assert event.type == "heartbeat"
