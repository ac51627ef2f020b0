"""Takes the daily snapshots, including those of the days that downtime skipped."""

from datetime import timedelta

from vitrine.collection.snapshots import list_due_dates, take_snapshots
from vitrine.context import ScheduledJob, ServerContext
from vitrine.core.clock import get_business_date


async def take_due_snapshots(context: ServerContext) -> None:
    today = get_business_date(context.gateways.clock.get_now())
    async with context.sessions() as session:
        due_dates = await list_due_dates(session, today)
    for day in due_dates:
        async with context.sessions.begin() as session:
            await take_snapshots(session, day)


# A run with no day due is one index lookup. Running often keeps the snapshot close to midnight.
JOBS = [ScheduledJob("take_due_snapshots", timedelta(minutes=15), take_due_snapshots)]
