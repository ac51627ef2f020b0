"""Keeps search ranking in step with what users own."""

from datetime import timedelta

from vitrine.catalog.popularity import refresh_popularity
from vitrine.context import ScheduledJob, ServerContext


async def refresh_game_popularity(context: ServerContext) -> None:
    async with context.sessions.begin() as session:
        await refresh_popularity(session)


JOBS = [ScheduledJob("refresh_game_popularity", timedelta(days=1), refresh_game_popularity)]
