"""Finds the uploaded images that no table refers to any more."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, union_all, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.models.base import MEDIA_COLUMN_FLAG, Base
from vitrine.models.media import MediaFile


async def mark_unreferenced_media_deleted(
    session: AsyncSession, candidate_filter: ColumnElement[bool], now: datetime
) -> None:
    references = union_all(
        *(
            select((func.unnest(column) if isinstance(column.type, ARRAY) else column).label("url"))
            for table in Base.metadata.sorted_tables
            for column in table.columns
            if column.info.get(MEDIA_COLUMN_FLAG)
        )
    ).subquery()
    is_referenced = exists().where(references.c.url == MediaFile.url)
    await session.execute(
        update(MediaFile)
        .where(candidate_filter, MediaFile.deleted_at.is_(None), ~is_referenced)
        .values(deleted_at=now)
    )


async def mark_owner_media_deleted(session: AsyncSession, owner_id: UUID, now: datetime) -> None:
    """Schedule the removal of every image that `owner_id` uploaded."""
    await session.execute(
        update(MediaFile).where(MediaFile.owner_id == owner_id).values(deleted_at=now)
    )
