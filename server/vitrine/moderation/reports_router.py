"""Moderators' routes: queue counts, reports, and the decision log."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vitrine.accounts.dependencies import Moderator
from vitrine.core.schemas import CursorPage
from vitrine.flows import decision_reversal, report_decisions
from vitrine.messages.schemas import MessageResponse
from vitrine.moderation import decision_log, evidence, report_queue
from vitrine.moderation.queue_counts import count_queues
from vitrine.moderation.schemas import (
    DecisionResponse,
    ExplainedRequest,
    QueueCounts,
    ReportCase,
    ReportDecisionRequest,
)
from vitrine.web.dependencies import Context, Now, Paging, Session

router = APIRouter(prefix="/moderation")


@router.get("/counts")
async def get_queue_counts(moderator: Moderator, session: Session) -> QueueCounts:
    return await count_queues(session, moderator.id)


@router.get("/reports")
async def list_report_cases(
    moderator: Moderator, session: Session, page: Paging
) -> CursorPage[ReportCase]:
    """Oldest first. A case that involves the caller is left to the other moderators."""
    return await report_queue.list_report_cases(session, moderator.id, page)


@router.get("/reports/{report_id}/messages")
async def list_report_messages(
    report_id: UUID, session: Session, page: Paging
) -> CursorPage[MessageResponse]:
    return await evidence.list_report_messages(session, report_id, page)


@router.post("/reports/{report_id}/decision", status_code=204)
async def decide_report_case(
    report_id: UUID,
    body: ReportDecisionRequest,
    moderator: Moderator,
    context: Context,
    session: Session,
    now: Now,
) -> None:
    await report_decisions.decide_report_case(
        session, context.settings, moderator.id, report_id, body, now
    )


@router.get("/decisions")
async def list_decisions(
    session: Session,
    page: Paging,
    reversible_only: Annotated[bool, Query(alias="reversibleOnly")] = False,
) -> CursorPage[DecisionResponse]:
    return await decision_log.list_decisions(session, page, reversible_only=reversible_only)


@router.post("/decisions/{decision_id}/reversal", status_code=204)
async def reverse_decision(
    decision_id: UUID,
    body: ExplainedRequest,
    moderator: Moderator,
    context: Context,
    session: Session,
    now: Now,
) -> None:
    await decision_reversal.reverse_decision(
        session, context.settings, moderator.id, decision_id, body.explanation, now
    )
