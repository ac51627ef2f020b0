"""Runs requests and jobs against each other, in an order that the test chooses."""

import asyncio

from sqlalchemy import text

TIMEOUT_SECONDS = 30
WAITING_CONNECTION_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0"
)


async def run_behind_lock(context, acquire_lock, *operations):
    """Start each of `operations` once the previous one is blocked, then release the lock."""
    tasks = []
    async with context.sessions.begin() as session, asyncio.timeout(TIMEOUT_SECONDS):
        await acquire_lock(session)
        for operation in operations:
            tasks.append(asyncio.create_task(operation))
            while await _count_waiting_connections(context) < len(tasks):
                pass
    return await asyncio.gather(*tasks)


async def _count_waiting_connections(context):
    async with context.sessions() as session:
        return await session.scalar(WAITING_CONNECTION_COUNT)
