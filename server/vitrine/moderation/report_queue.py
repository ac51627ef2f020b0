"""The queue of open reports, grouped into one case per target."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from vitrine.catalog.service import get_games
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.models.accounts import User
from vitrine.models.listings import Listing, ListingStatus
from vitrine.models.moderation import Decision, DecisionAction, Report, ReportStatus
from vitrine.moderation.schemas import (
    CaseReport,
    ReportAction,
    ReportCase,
    ReportedListing,
    ReportedUser,
)

SANCTIONS = (DecisionAction.HIDE_LISTING, DecisionAction.SUSPEND_USER)


def is_case_for(moderator_id: UUID) -> ColumnElement[bool]:
    """Match the oldest open report of each target, where the moderator is not a party."""
    other = aliased(Report)
    is_older = tuple_(other.created_at, other.id) < tuple_(Report.created_at, Report.id)
    return and_(
        Report.status == ReportStatus.OPEN,
        Report.subject_id != moderator_id,
        ~exists().where(
            other.target_id == Report.target_id,
            other.status == ReportStatus.OPEN,
            or_(is_older, other.reporter_id == moderator_id),
        ),
    )


def get_allowed_actions(
    user: User | ReportedUser, listing: Listing | ReportedListing | None
) -> list[ReportAction]:
    actions: list[ReportAction] = []
    # Hiding a withdrawn listing keeps its copy from being listed again.
    if listing is not None and listing.status != ListingStatus.SOLD:
        actions.append(DecisionAction.HIDE_LISTING)
    actions.append(DecisionAction.DISMISS_REPORTS)
    if user.suspended_at is None:
        actions.append(DecisionAction.SUSPEND_USER)
    return actions


async def list_report_cases(
    session: AsyncSession, moderator_id: UUID, page: PageRequest
) -> CursorPage[ReportCase]:
    statement = select(Report.id, Report.target_id, Report.subject_id)
    rows, next_cursor = await fetch_page(
        session,
        statement.where(is_case_for(moderator_id)),
        [Report.created_at, Report.id],
        page,
        descending=False,
    )
    target_ids = [row.target_id for row in rows]
    users = await _get_users(session, {row.subject_id for row in rows})
    listings = await _get_listings(session, target_ids)
    reports = await _get_open_reports(session, target_ids)
    cases = [
        ReportCase(
            id=row.id,
            user=users[row.subject_id],
            listing=listings.get(row.target_id),
            reports=reports[row.target_id],
            allowed_actions=get_allowed_actions(users[row.subject_id], listings.get(row.target_id)),
        )
        for row in rows
    ]
    return CursorPage(items=cases, next_cursor=next_cursor)


async def _get_users(session: AsyncSession, user_ids: Collection[UUID]) -> dict[UUID, ReportedUser]:
    sanction_count = select(func.count()).where(
        Decision.subject_id == User.id,
        Decision.action.in_(SANCTIONS),
        Decision.reversed_at.is_(None),
    )
    rows = await session.execute(
        select(User.__table__, sanction_count.label("sanction_count")).where(User.id.in_(user_ids))
    )
    return {row.id: ReportedUser.model_validate(row) for row in rows}


async def _get_listings(
    session: AsyncSession, target_ids: Collection[UUID]
) -> dict[UUID, ReportedListing]:
    result = await session.execute(select(Listing.__table__).where(Listing.id.in_(target_ids)))
    rows = result.all()
    games = await get_games(session, {row.game_id for row in rows})
    return {row.id: ReportedListing(**row._asdict(), game=games[row.game_id]) for row in rows}


async def _get_open_reports(
    session: AsyncSession, target_ids: Collection[UUID]
) -> dict[UUID, list[CaseReport]]:
    rows = await session.execute(
        select(Report.__table__, User.display_name.label("reporter_name"))
        .join(User, User.id == Report.reporter_id)
        .where(Report.target_id.in_(target_ids), Report.status == ReportStatus.OPEN)
        .order_by(Report.created_at, Report.id)
    )
    reports_by_target = defaultdict(list)
    for row in rows:
        reports_by_target[row.target_id].append(CaseReport.model_validate(row))
    return reports_by_target
