"""Scheduled jobs of scans."""

from datetime import timedelta

from vitrine.context import ScheduledJob, ServerContext
from vitrine.scans import service
from vitrine.scans.index_builder import update_index


async def expire_scan_photos(context: ServerContext) -> None:
    async with context.sessions.begin() as session:
        await service.expire_scan_photos(session, context.gateways.clock.get_now())


async def index_new_references(context: ServerContext) -> None:
    await update_index(context.sessions, context.gateways.storage)


JOBS = [
    ScheduledJob("expire_scan_photos", timedelta(hours=1), expire_scan_photos),
    ScheduledJob("index_new_references", timedelta(minutes=10), index_new_references),
]
