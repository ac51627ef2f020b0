"""Recomputes every price estimate."""

from datetime import timedelta

from vitrine.context import ScheduledJob, ServerContext
from vitrine.valuation.estimates import recompute_estimates


async def refresh_estimates(context: ServerContext) -> None:
    async with context.sessions.begin() as session:
        await recompute_estimates(session, context.gateways.clock.get_now())


JOBS = [ScheduledJob("refresh_estimates", timedelta(hours=6), refresh_estimates)]
