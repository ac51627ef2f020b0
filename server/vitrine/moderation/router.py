"""HTTP routes of moderation: filing a report, and the moderators' queues."""

from datetime import timedelta

from fastapi import APIRouter, Depends

from vitrine.accounts.dependencies import ActiveUser, require_moderator
from vitrine.moderation import catalog_router, orders_router, reports, reports_router
from vitrine.moderation.schemas import ReportRequest, ReportResponse
from vitrine.web.dependencies import Context, Now, Session
from vitrine.web.rate_limits import RateLimit, enforce_rate_limit

router = APIRouter(tags=["moderation"])
for module in (reports_router, orders_router, catalog_router):
    router.include_router(module.router, dependencies=[Depends(require_moderator)])


@router.post("/reports", status_code=201)
async def create_report(
    body: ReportRequest, user: ActiveUser, context: Context, session: Session, now: Now
) -> ReportResponse:
    limit = RateLimit("reports", context.settings.reports_per_day, timedelta(days=1))
    await enforce_rate_limit(session, limit, user.id, now)
    report = await reports.file_report(session, context.settings, user.id, body, now)
    return ReportResponse.model_validate(report)
