"""Rules on the reports about a target: hide the listing, dismiss, or suspend the user."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.service import get_user
from vitrine.core.errors import ConflictError, NotFoundError
from vitrine.core.settings import ServerSettings
from vitrine.flows.suspension import suspend_user
from vitrine.listings.hiding import IS_HIDDEN_BY_MODERATOR
from vitrine.listings.lifecycle import hide_listing, lock_listing, unhide_listing
from vitrine.models.listings import Listing
from vitrine.models.moderation import Decision, DecisionAction, Report, ReportStatus
from vitrine.moderation.decision_log import (
    announce_decision,
    build_follow_up,
    record_decision,
    require_impartial,
)
from vitrine.moderation.notices import notify_reporters
from vitrine.moderation.report_queue import get_allowed_actions
from vitrine.moderation.reports import lock_subject
from vitrine.moderation.schemas import ReportDecisionRequest


async def decide_report_case(
    session: AsyncSession,
    settings: ServerSettings,
    moderator_id: UUID,
    report_id: UUID,
    request: ReportDecisionRequest,
    now: datetime,
) -> None:
    """Apply `request` and resolve every open report about the target of `report_id`."""
    reports = await _lock_case(session, report_id)
    reporter_ids = [report.reporter_id for report in reports]
    user = await get_user(session, reports[0].subject_id)
    listing = await session.get(Listing, reports[0].target_id)
    require_impartial(moderator_id, user.id, *reporter_ids)
    if request.action not in get_allowed_actions(user, listing):
        raise ConflictError("action_not_allowed", f"{request.action} does not apply to this case")

    decision = Decision(
        action=request.action,
        explanation=request.explanation,
        moderator_id=moderator_id,
        subject_id=user.id,
        listing_id=listing.id if listing else None,
        game_id=listing.game_id if listing else None,
        created_at=now,
    )
    if request.action == DecisionAction.DISMISS_REPORTS:
        await record_decision(session, decision)
        await _end_automatic_hiding(session, settings, decision)
    else:
        if request.action == DecisionAction.SUSPEND_USER:
            await suspend_user(session, user.id, request.explanation, now)
        else:
            await hide_listing(session, await lock_listing(session, reports[0].target_id), now)
        await announce_decision(session, settings, decision)
    for report in reports:
        report.status, report.decision_id = ReportStatus.RESOLVED, decision.id
    await notify_reporters(session, reporter_ids, decision)


async def _lock_case(session: AsyncSession, report_id: UUID) -> list[Report]:
    target = (
        await session.execute(select(Report.subject_id, Report.target_id).filter_by(id=report_id))
    ).first()
    if target is None:
        raise NotFoundError("report_not_found", f"report {report_id} does not exist")
    await lock_subject(session, target.subject_id)
    statement = select(Report).filter_by(target_id=target.target_id, status=ReportStatus.OPEN)
    reports = list(await session.scalars(statement))
    if all(report.id != report_id for report in reports):
        raise ConflictError("already_decided", f"report {report_id} is resolved")
    return reports


async def _end_automatic_hiding(
    session: AsyncSession, settings: ServerSettings, dismissal: Decision
) -> None:
    """Show the listing again, unless it was a moderator who hid it."""
    if dismissal.listing_id is None:
        return
    statement = select(Listing.id).where(Listing.id == dismissal.listing_id, IS_HIDDEN_BY_MODERATOR)
    if await session.scalar(statement):
        return
    listing = await lock_listing(session, dismissal.listing_id)
    if await unhide_listing(session, listing, dismissal.created_at):
        follow_up = build_follow_up(
            dismissal, DecisionAction.UNHIDE_LISTING, dismissal.moderator_id, dismissal.created_at
        )
        await announce_decision(session, settings, follow_up)
