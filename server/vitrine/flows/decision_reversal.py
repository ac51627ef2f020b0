"""Reverses a decision of the log: unhide, reopen, lift a suspension or count a sale again."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.errors import ConflictError, NotFoundError
from vitrine.core.settings import ServerSettings
from vitrine.flows.suspension import lift_suspension
from vitrine.listings.lifecycle import lock_listing, unhide_listing
from vitrine.models.moderation import Decision, DecisionAction, Report, ReportStatus
from vitrine.moderation.decision_log import (
    IS_REVERSIBLE,
    REVERSAL_ACTIONS,
    build_follow_up,
    record_decision,
    require_impartial,
)
from vitrine.moderation.notices import notify_subject
from vitrine.moderation.reports import hide_if_often_reported, lock_subject
from vitrine.orders.sales import set_sale_excluded
from vitrine.valuation.estimates import recompute_estimates


async def reverse_decision(
    session: AsyncSession,
    settings: ServerSettings,
    moderator_id: UUID,
    decision_id: UUID,
    explanation: str,
    now: datetime,
) -> None:
    decision = await _lock_reversible_decision(session, decision_id)
    reporter_ids = await session.scalars(
        select(Report.reporter_id).filter_by(decision_id=decision_id)
    )
    require_impartial(moderator_id, decision.subject_id, *reporter_ids)

    reversal = build_follow_up(decision, REVERSAL_ACTIONS[decision.action], moderator_id, now)
    reversal.explanation = explanation
    await record_decision(session, reversal)
    decision.reversed_at = now
    match reversal.action:
        case DecisionAction.UNHIDE_LISTING if decision.listing_id:
            await _unhide_listing(session, decision.listing_id, now)
        case DecisionAction.LIFT_SUSPENSION if decision.subject_id:
            await lift_suspension(session, decision.subject_id)
        case DecisionAction.INCLUDE_SALE if decision.order_id:
            await set_sale_excluded(session, moderator_id, decision.order_id, is_excluded=False)
            await recompute_estimates(session, now, decision.game_id)
        case DecisionAction.REOPEN_REPORTS:
            # The reported user is told once the reopened case is decided.
            await _reopen_reports(session, settings, decision, now)
            return
    await notify_subject(session, settings, reversal)


async def _lock_reversible_decision(session: AsyncSession, decision_id: UUID) -> Decision:
    decision = await session.get(Decision, decision_id)
    if decision is None:
        raise NotFoundError("decision_not_found", f"decision {decision_id} does not exist")
    await lock_subject(session, decision.subject_id)
    if not await session.scalar(select(IS_REVERSIBLE).where(Decision.id == decision_id)):
        raise ConflictError("not_reversible", f"decision {decision_id} has no effect to reverse")
    return decision


async def _unhide_listing(session: AsyncSession, listing_id: UUID, now: datetime) -> None:
    await unhide_listing(session, await lock_listing(session, listing_id), now)
    # Later reports can have led to further decisions to hide the same listing.
    await session.execute(
        update(Decision)
        .filter_by(listing_id=listing_id, action=DecisionAction.HIDE_LISTING, reversed_at=None)
        .values(reversed_at=now)
    )


async def _reopen_reports(
    session: AsyncSession, settings: ServerSettings, dismissal: Decision, now: datetime
) -> None:
    await session.execute(
        update(Report)
        .filter_by(decision_id=dismissal.id)
        .values(status=ReportStatus.OPEN, decision_id=None)
    )
    if dismissal.listing_id:
        await hide_if_often_reported(session, settings, dismissal.listing_id, now)
