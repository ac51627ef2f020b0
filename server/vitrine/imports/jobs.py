"""Deletes previews that were never confirmed, and imports that can no longer be undone."""

from datetime import timedelta

from sqlalchemy import delete

from vitrine.context import ScheduledJob, ServerContext
from vitrine.models.imports import CollectionImport


async def delete_expired_imports(context: ServerContext) -> None:
    now = context.gateways.clock.get_now()
    async with context.sessions.begin() as session:
        await session.execute(delete(CollectionImport).where(CollectionImport.expires_at <= now))


JOBS = [ScheduledJob("delete_expired_imports", timedelta(hours=1), delete_expired_imports)]
