"""Brings approved and merged games into the sets between two catalog imports."""

from datetime import timedelta

from vitrine.context import ScheduledJob, ServerContext
from vitrine.progress.set_builder import rebuild_sets


async def refresh_sets(context: ServerContext) -> None:
    async with context.sessions.begin() as session:
        await rebuild_sets(session, context.gateways.clock.get_now())


JOBS = [ScheduledJob("refresh_sets", timedelta(hours=6), refresh_sets)]
