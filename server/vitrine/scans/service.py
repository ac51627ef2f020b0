"""Identifies a game from a barcode or a photo, and records the scan."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.barcodes import find_games_by_barcode
from vitrine.context import ServerContext
from vitrine.core.errors import UnavailableError
from vitrine.media.cleanup import mark_unreferenced_media_deleted
from vitrine.media.service import store_upload
from vitrine.models.media import MediaFile
from vitrine.models.scans import BoxPhotoOffer, ScanJob, ScanKind, ScanStatus
from vitrine.progress.service import record_scan
from vitrine.scans.candidates import add_related_releases, build_candidates
from vitrine.scans.recognition.ranking import CONFIDENCE_THRESHOLD
from vitrine.scans.recognizer import FoundTitle, Recognizer
from vitrine.scans.schemas import ScanResponse

PHOTO_RETENTION = timedelta(days=30)
EXPIRY_BATCH_SIZE = 20_000


async def scan_barcode(
    session: AsyncSession, user_id: UUID, gtin: str, now: datetime
) -> ScanResponse:
    """A barcode that several games share gives equally likely candidates."""
    games = await find_games_by_barcode(session, user_id, gtin)
    job = ScanJob(owner_id=user_id, kind=ScanKind.BARCODE, barcode=gtin, created_at=now)
    titles = [FoundTitle(1 / len(games), [game.id]) for game in games]
    return await _finish_scan(session, job, titles, is_confident=len(games) == 1)


async def scan_photo(
    context: ServerContext,
    session: AsyncSession,
    recognizer: Recognizer,
    user_id: UUID,
    content: bytes,
    now: datetime,
) -> ScanResponse:
    """Commits before recognition starts, so that a waiting scan holds no connection."""
    timeout_seconds = context.settings.scan_timeout_seconds
    deadline = asyncio.get_running_loop().time() + timeout_seconds
    with recognizer.reserve_slot():
        job = ScanJob(
            owner_id=user_id,
            kind=ScanKind.PHOTO,
            image_url=await store_upload(session, context.gateways.storage, user_id, content, now),
            status=ScanStatus.PENDING,
            created_at=now,
        )
        session.add(job)
        await session.commit()
        try:
            async with asyncio.timeout_at(deadline):
                titles = await recognizer.find_titles(content)
        except Exception as error:
            job.status = ScanStatus.FAILED
            await session.commit()
            if isinstance(error, TimeoutError):
                detail = f"recognition exceeded {timeout_seconds:g} seconds"
                raise UnavailableError("scan_timeout", detail) from error
            raise
    titles = await add_related_releases(session, titles)
    is_confident = any(title.confidence >= CONFIDENCE_THRESHOLD for title in titles)
    return await _finish_scan(session, job, titles, is_confident=is_confident)


async def expire_scan_photos(session: AsyncSession, now: datetime) -> None:
    """Delete the photos past PHOTO_RETENTION, except those that an offer or a copy uses."""
    expired_jobs = await session.execute(
        select(ScanJob.id, ScanJob.image_url)
        .where(ScanJob.image_url.is_not(None), ScanJob.created_at <= now - PHOTO_RETENTION)
        .where(ScanJob.image_url.not_in(select(BoxPhotoOffer.photo_url)))
        .limit(EXPIRY_BATCH_SIZE)
    )
    urls = {job_id: str(url) for job_id, url in expired_jobs}
    await session.execute(update(ScanJob).where(ScanJob.id.in_(urls)).values(image_url=None))
    if urls:
        await mark_unreferenced_media_deleted(session, MediaFile.url.in_(urls.values()), now)


async def _finish_scan(
    session: AsyncSession, job: ScanJob, titles: Sequence[FoundTitle], *, is_confident: bool
) -> ScanResponse:
    candidates = await build_candidates(session, job.owner_id, titles)
    job.status = ScanStatus.DONE if candidates else ScanStatus.FAILED
    job.candidates = [
        candidate.model_dump(mode="json", by_alias=True, include={"game_id", "confidence"})
        for candidate in candidates
    ]
    session.add(job)
    await session.flush()

    gained_xp = 0
    if candidates and (is_confident or job.kind == ScanKind.BARCODE):
        gained_xp = await record_scan(session, job.owner_id, candidates[0].game_id, job.created_at)
    return ScanResponse(
        id=job.id,
        kind=job.kind,
        status=job.status,
        image_url=job.image_url,
        barcode=job.barcode,
        candidates=candidates,
        is_confident=is_confident,
        gained_xp=gained_xp,
        created_at=job.created_at,
    )
