import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from vitrine.context import ScheduledJob
from vitrine.scheduler import CLAIM_DURATION, JOBS, run_job_if_due, run_scheduler


@pytest.fixture
def job():
    return ScheduledJob("example", timedelta(hours=6), AsyncMock())


async def test_concurrent_workers_run_a_job_once(context, job):
    await asyncio.gather(*(run_job_if_due(context, job) for _ in range(10)))

    assert job.run.await_count == 1


async def test_job_does_not_run_again_within_its_interval(context, job, clock):
    await run_job_if_due(context, job)
    clock.advance_time(hours=5, minutes=59)

    await run_job_if_due(context, job)

    assert job.run.await_count == 1


async def test_job_catches_up_once_after_downtime(context, job, clock):
    await run_job_if_due(context, job)
    clock.advance_time(days=3)

    await run_job_if_due(context, job)
    await run_job_if_due(context, job)

    assert job.run.await_count == 2


async def test_failed_job_is_retried_when_its_claim_expires(context, job, clock):
    job.run.side_effect = [ConnectionError, None]
    with pytest.raises(ConnectionError):
        await run_job_if_due(context, job)
    clock.now += CLAIM_DURATION

    await run_job_if_due(context, job)

    assert job.run.await_count == 2


async def test_shutdown_waits_for_the_run_in_progress(context):
    started, finished = asyncio.Event(), asyncio.Event()

    async def run_slowly(_):
        started.set()
        await asyncio.sleep(0.05)
        finished.set()

    async with run_scheduler(context, [ScheduledJob("slow", timedelta(hours=1), run_slowly)]):
        await started.wait()

    assert finished.is_set()


def test_job_names_are_unique():
    assert len({job.name for job in JOBS}) == len(JOBS)
