"""What routers, flows and jobs need to reach the database and the gateways."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import timedelta

from vitrine.core.database import SessionFactory, open_database
from vitrine.core.settings import ServerSettings
from vitrine.gateways import Gateways


@dataclass(frozen=True)
class ServerContext:
    settings: ServerSettings
    gateways: Gateways
    sessions: SessionFactory
    # Held by the request that is next to take a database connection.
    connection_lock: asyncio.Lock = field(default_factory=asyncio.Lock)


@dataclass(frozen=True)
class ScheduledJob:
    """`run` is called once per `interval` across all workers, and at once after downtime."""

    name: str
    interval: timedelta
    run: Callable[[ServerContext], Awaitable[object]]


@asynccontextmanager
async def open_context(
    settings: ServerSettings, gateways: Gateways
) -> AsyncIterator[ServerContext]:
    async with open_database(settings) as sessions:
        yield ServerContext(settings, gateways, sessions)
