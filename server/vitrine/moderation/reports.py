"""Files reports, and hides a listing that enough users have reported."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.service import get_user
from vitrine.core.errors import ConflictError, InvalidInputError, NotFoundError
from vitrine.core.settings import ServerSettings
from vitrine.core.sql import acquire_advisory_lock
from vitrine.listings.hiding import IS_HIDDEN_BY_MODERATOR, IS_HIDDEN_BY_REPORTS, OPEN_REPORT_COUNT
from vitrine.listings.lifecycle import hide_listing, lock_listing, unhide_listing
from vitrine.models.listings import Listing
from vitrine.models.messages import ThreadMember
from vitrine.models.moderation import (
    Decision,
    DecisionAction,
    Report,
    ReportStatus,
    ReportTargetType,
)
from vitrine.moderation.decision_log import announce_decision, record_decision
from vitrine.moderation.schemas import ReportRequest


async def lock_subject(session: AsyncSession, subject_id: UUID | None) -> None:
    """Serialize the reports and decisions about one user and their listings. Take it first."""
    await acquire_advisory_lock(session, f"moderation:{subject_id}")


async def file_report(
    session: AsyncSession,
    settings: ServerSettings,
    reporter_id: UUID,
    request: ReportRequest,
    now: datetime,
) -> Report:
    subject_id = await _get_subject_id(session, request)
    if subject_id == reporter_id:
        raise InvalidInputError("cannot_report_self", "targetId is the caller or their listing")
    if request.thread_id is not None:
        member = await session.get(ThreadMember, (request.thread_id, reporter_id))
        if member is None or member.peer_id != subject_id:
            raise InvalidInputError("thread_not_found", "threadId is not with the reported user")

    await lock_subject(session, subject_id)
    report: Report | None = await session.scalar(
        insert(Report)
        .values(
            **request.model_dump(), reporter_id=reporter_id, subject_id=subject_id, created_at=now
        )
        .on_conflict_do_nothing()
        .returning(Report)
    )
    if report is None:
        raise ConflictError("already_reported", "the caller has already reported targetId")
    if report.target_type == ReportTargetType.LISTING:
        await hide_if_often_reported(session, settings, report.target_id, now)
    return report


async def _get_subject_id(session: AsyncSession, request: ReportRequest) -> UUID:
    if request.target_type == ReportTargetType.USER:
        return (await get_user(session, request.target_id)).id
    seller_id = await session.scalar(
        select(Listing.seller_id).where(Listing.id == request.target_id)
    )
    if seller_id is None:
        raise NotFoundError("listing_not_found", f"listing {request.target_id} does not exist")
    return seller_id


async def hide_if_often_reported(
    session: AsyncSession, settings: ServerSettings, listing_id: UUID, now: datetime
) -> None:
    if not await session.scalar(
        select(Listing.id).where(Listing.id == listing_id, IS_HIDDEN_BY_REPORTS)
    ):
        return
    listing = await lock_listing(session, listing_id)
    if await hide_listing(session, listing, now):
        decision = _build_automatic_decision(DecisionAction.AUTO_HIDE_LISTING, listing, now)
        await announce_decision(session, settings, decision)


async def delete_listing_reports(session: AsyncSession, reporter_id: UUID, now: datetime) -> None:
    """Restore a listing that loses its last open report, since no case is left to unhide it."""
    listing_ids = await session.scalars(
        delete(Report)
        .filter_by(
            reporter_id=reporter_id, target_type=ReportTargetType.LISTING, status=ReportStatus.OPEN
        )
        .returning(Report.target_id)
    )
    has_no_case = (OPEN_REPORT_COUNT == 0) & ~IS_HIDDEN_BY_MODERATOR
    for listing_id in sorted(listing_ids):
        listing = await lock_listing(session, listing_id)
        can_restore = await session.scalar(
            select(Listing.id).where(Listing.id == listing_id, has_no_case)
        )
        if can_restore and await unhide_listing(session, listing, now):
            decision = _build_automatic_decision(DecisionAction.UNHIDE_LISTING, listing, now)
            await record_decision(session, decision)


def _build_automatic_decision(action: DecisionAction, listing: Listing, now: datetime) -> Decision:
    return Decision(
        action=action,
        subject_id=listing.seller_id,
        listing_id=listing.id,
        game_id=listing.game_id,
        created_at=now,
    )
