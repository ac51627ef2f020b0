"""Runs scheduled jobs. Any number of workers can run side by side."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from time import perf_counter

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from vitrine.accounts import jobs as accounts
from vitrine.catalog import jobs as catalog
from vitrine.collection import jobs as collection
from vitrine.context import ScheduledJob, ServerContext
from vitrine.imports import jobs as imports
from vitrine.listings import jobs as listings
from vitrine.media import jobs as media
from vitrine.messages import jobs as messages
from vitrine.models.operations import JobClaim
from vitrine.notifications import jobs as notifications
from vitrine.orders import jobs as orders
from vitrine.progress import jobs as progress
from vitrine.scans import jobs as scans
from vitrine.valuation import jobs as valuation
from vitrine.web import rate_limits

logger = structlog.get_logger()

JOBS = [
    *accounts.JOBS,
    *catalog.JOBS,
    *collection.JOBS,
    *imports.JOBS,
    *listings.JOBS,
    *media.JOBS,
    *messages.JOBS,
    *notifications.JOBS,
    *orders.JOBS,
    *progress.JOBS,
    *scans.JOBS,
    *valuation.JOBS,
    *rate_limits.JOBS,
]

MAX_POLL_INTERVAL = timedelta(seconds=10)
# A run whose worker died is attempted again after this long, or after the job's own interval.
CLAIM_DURATION = timedelta(minutes=15)


async def run_job_if_due(context: ServerContext, job: ScheduledJob) -> None:
    now = context.gateways.clock.get_now()
    if not await _claim_job(context, job, now):
        return
    started_at = perf_counter()
    await job.run(context)
    async with context.sessions.begin() as session:
        await session.execute(
            update(JobClaim)
            .where(JobClaim.name == job.name)
            .values(next_run_at=now + job.interval, run_count=JobClaim.run_count + 1)
        )
    if job.interval > CLAIM_DURATION:
        logger.info("job_done", job=job.name, duration_s=round(perf_counter() - started_at, 2))


async def _claim_job(context: ServerContext, job: ScheduledJob, now: datetime) -> bool:
    claim_expires_at = now + min(job.interval, CLAIM_DURATION)
    async with context.sessions.begin() as session:
        claimed_name = await session.scalar(
            insert(JobClaim)
            .values(name=job.name, next_run_at=claim_expires_at)
            .on_conflict_do_update(
                index_elements=[JobClaim.name],
                set_={"next_run_at": claim_expires_at},
                where=JobClaim.next_run_at <= now,
            )
            .returning(JobClaim.name)
        )
    return claimed_name is not None


@asynccontextmanager
async def run_scheduler(
    context: ServerContext, jobs: Sequence[ScheduledJob] = JOBS
) -> AsyncIterator[None]:
    """Poll each job's claim until the block exits, then let the runs in progress finish."""
    locks = {job.name: asyncio.Lock() for job in jobs}

    async def poll_job(job: ScheduledJob) -> None:
        if not locks[job.name].locked():
            async with locks[job.name]:
                await run_job_if_due(context, job)

    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            poll_job,
            "interval",
            args=[job],
            name=job.name,
            seconds=min(job.interval / 2, MAX_POLL_INTERVAL).total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
            # The second instance returns at once; with one, APScheduler warns at every poll.
            max_instances=2,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        for lock in locks.values():
            await lock.acquire()
        scheduler.shutdown()
