"""Carries live events between processes over PostgreSQL's LISTEN and NOTIFY."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import psycopg
import structlog
from sqlalchemy import func, make_url, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.notifications.schemas import LiveEvent, LiveEventType

logger = structlog.get_logger()

CHANNEL = "live_events"
RECONNECT_DELAY_SECONDS = 1
MAX_QUEUED_EVENTS = 200


async def publish_live_event(
    session: AsyncSession, user_id: UUID, event_type: LiveEventType, target_id: UUID | None = None
) -> None:
    """Send an event to the open sockets of `user_id` when the transaction commits."""
    event = LiveEvent(type=event_type, id=target_id)
    await session.execute(select(func.pg_notify(CHANNEL, f"{user_id} {event.model_dump_json()}")))


async def wait_for_event(events: asyncio.Queue[LiveEvent], timeout_seconds: float) -> LiveEvent:
    """Return the next of `events`, or a heartbeat when none arrives within `timeout_seconds`."""
    try:
        async with asyncio.timeout(timeout_seconds):
            return await events.get()
    except TimeoutError:
        return LiveEvent(type=LiveEventType.HEARTBEAT)


class LiveEventListener:
    """Holds one connection per process and hands each event to that process's sockets."""

    def __init__(self, database_url: str) -> None:
        self._database_url = make_url(database_url).set(drivername="postgresql")
        self._queues: defaultdict[UUID, set[asyncio.Queue[LiveEvent]]] = defaultdict(set)
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[asyncio.Queue[LiveEvent]]:
        queue: asyncio.Queue[LiveEvent] = asyncio.Queue(MAX_QUEUED_EVENTS)
        self._queues[user_id].add(queue)
        try:
            yield queue
        finally:
            self._queues[user_id].remove(queue)
            if not self._queues[user_id]:
                del self._queues[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.OperationalError:
                logger.warning("live_event_connection_lost")
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url.render_as_string(hide_password=False), autocommit=True
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening.set()
            # Events sent while the connection was down are lost, so every socket catches up.
            for subscriber_id in self._queues:
                self._dispatch_event(subscriber_id, LiveEvent(type=LiveEventType.READY))
            async for notification in connection.notifies():
                user_id, event_json = notification.payload.split(" ", 1)
                self._dispatch_event(UUID(user_id), LiveEvent.model_validate_json(event_json))

    def _dispatch_event(self, user_id: UUID, event: LiveEvent) -> None:
        for queue in self._queues.get(user_id, ()):
            # A full queue means a stalled socket; its client catches up when it reconnects.
            with suppress(asyncio.QueueFull):
                queue.put_nowait(event)
