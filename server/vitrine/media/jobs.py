"""Removes deleted and unreferenced images from the media store."""

import asyncio
from datetime import timedelta

import structlog
from sqlalchemy import delete, select

from vitrine.context import ScheduledJob, ServerContext
from vitrine.core.errors import UnavailableError
from vitrine.media.cleanup import mark_unreferenced_media_deleted
from vitrine.media.service import erase_image
from vitrine.models.media import MediaFile

logger = structlog.get_logger()

# An upload waits unreferenced while its form is open or its copy is in a phone's offline queue.
UNREFERENCED_RETENTION = timedelta(days=90)
PURGE_BATCH_SIZE = 2000


async def expire_unreferenced_media(context: ServerContext) -> None:
    now = context.gateways.clock.get_now()
    async with context.sessions.begin() as session:
        is_old = MediaFile.created_at < now - UNREFERENCED_RETENTION
        await mark_unreferenced_media_deleted(session, is_old, now)


async def purge_deleted_media(context: ServerContext) -> None:
    async with context.sessions() as session:
        statement = select(MediaFile.url).where(MediaFile.deleted_at.is_not(None))
        urls = (await session.scalars(statement.limit(PURGE_BATCH_SIZE))).all()
    erased_urls = []
    for url in urls:
        try:
            await asyncio.to_thread(erase_image, context.gateways.storage, url)
            erased_urls.append(url)
        except (OSError, UnavailableError) as error:
            # The row stays for the next run, and must not block the other deletions.
            logger.warning("media_not_erased", error_type=type(error).__name__)
    async with context.sessions.begin() as session:
        await session.execute(delete(MediaFile).where(MediaFile.url.in_(erased_urls)))


JOBS = [
    ScheduledJob("expire_unreferenced_media", timedelta(days=1), expire_unreferenced_media),
    ScheduledJob("purge_deleted_media", timedelta(minutes=1), purge_deleted_media),
]
