"""SQL conditions that moderation hides a `Listing`. They stay true once it is withdrawn."""

from sqlalchemy import ColumnElement, func, select

from vitrine.models.listings import Listing
from vitrine.models.moderation import Decision, DecisionAction, Report, ReportStatus

AUTO_HIDE_REPORT_COUNT = 3

OPEN_REPORT_COUNT = (
    select(func.count())
    .where(Report.target_id == Listing.id, Report.status == ReportStatus.OPEN)
    .correlate(Listing)
    .scalar_subquery()
)
IS_HIDDEN_BY_REPORTS: ColumnElement[bool] = OPEN_REPORT_COUNT >= AUTO_HIDE_REPORT_COUNT

# The time of the last decision to hide the listing that still stands; NULL without one.
MODERATOR_HIDDEN_AT = (
    select(func.max(Decision.created_at))
    .where(
        Decision.listing_id == Listing.id,
        Decision.action == DecisionAction.HIDE_LISTING,
        Decision.reversed_at.is_(None),
    )
    .correlate(Listing)
    .scalar_subquery()
)
IS_HIDDEN_BY_MODERATOR: ColumnElement[bool] = MODERATOR_HIDDEN_AT.is_not(None)
