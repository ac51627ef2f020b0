"""Writes and reads the log of moderators' decisions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from vitrine.core.errors import ForbiddenError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.core.settings import ServerSettings
from vitrine.models.accounts import User
from vitrine.models.catalog import Game
from vitrine.models.moderation import Decision, DecisionAction, Report
from vitrine.models.orders import Order
from vitrine.moderation.notices import notify_subject
from vitrine.moderation.schemas import DecisionResponse, ReversalAction

REVERSAL_ACTIONS: dict[DecisionAction, ReversalAction] = {
    DecisionAction.HIDE_LISTING: DecisionAction.UNHIDE_LISTING,
    DecisionAction.DISMISS_REPORTS: DecisionAction.REOPEN_REPORTS,
    DecisionAction.SUSPEND_USER: DecisionAction.LIFT_SUSPENSION,
    DecisionAction.EXCLUDE_SALE: DecisionAction.INCLUDE_SALE,
}

# A decision can be reversed while its effect lasts.
IS_REVERSIBLE: ColumnElement[bool] = and_(
    Decision.reversed_at.is_(None),
    or_(
        (Decision.action == DecisionAction.HIDE_LISTING) & Decision.listing_id.is_not(None),
        (Decision.action == DecisionAction.SUSPEND_USER) & Decision.subject_id.is_not(None),
        (Decision.action == DecisionAction.DISMISS_REPORTS)
        & exists().where(Report.decision_id == Decision.id),
        Decision.action == DecisionAction.EXCLUDE_SALE,
    ),
)


def require_impartial(moderator_id: UUID, *party_ids: UUID | None) -> None:
    if moderator_id in party_ids:
        raise ForbiddenError("own_case", "a moderator cannot rule on their own case")


async def record_decision(session: AsyncSession, decision: Decision) -> None:
    session.add(decision)
    await session.flush()


async def announce_decision(
    session: AsyncSession, settings: ServerSettings, decision: Decision
) -> None:
    """Log `decision` and tell its subject."""
    await record_decision(session, decision)
    await notify_subject(session, settings, decision)


def build_follow_up(
    original: Decision, action: DecisionAction, moderator_id: UUID | None, now: datetime
) -> Decision:
    """Return a decision about the same user, listing and order as `original`."""
    return Decision(
        action=action,
        moderator_id=moderator_id,
        subject_id=original.subject_id,
        listing_id=original.listing_id,
        order_id=original.order_id,
        game_id=original.game_id,
        created_at=now,
    )


def build_order_decision(
    moderator_id: UUID, action: DecisionAction, order: Order, explanation: str, now: datetime
) -> Decision:
    return Decision(
        action=action,
        explanation=explanation,
        moderator_id=moderator_id,
        subject_id=order.seller_id,
        order_id=order.id,
        game_id=order.game_id,
        created_at=now,
    )


async def record_order_decision(
    session: AsyncSession,
    moderator_id: UUID,
    action: DecisionAction,
    order: Order,
    explanation: str,
    now: datetime,
) -> None:
    """Log a ruling of which the orders domain notifies both parties itself."""
    decision = build_order_decision(moderator_id, action, order, explanation, now)
    await record_decision(session, decision)


async def list_decisions(
    session: AsyncSession, page: PageRequest, *, reversible_only: bool
) -> CursorPage[DecisionResponse]:
    moderator, subject = aliased(User), aliased(User)
    statement = (
        select(
            Decision.__table__,
            moderator.display_name.label("moderator_name"),
            subject.display_name.label("subject_name"),
            Game.title.label("game_title"),
            IS_REVERSIBLE.label("is_reversible"),
        )
        .outerjoin(moderator, moderator.id == Decision.moderator_id)
        .outerjoin(subject, subject.id == Decision.subject_id)
        .outerjoin(Game, Game.id == Decision.game_id)
    )
    if reversible_only:
        statement = statement.where(IS_REVERSIBLE)
    sort_columns = [Decision.created_at, Decision.id]
    rows, next_cursor = await fetch_page(session, statement, sort_columns, page)
    items = [
        DecisionResponse(
            **row._asdict(),
            reversal_action=REVERSAL_ACTIONS[row.action] if row.is_reversible else None,
        )
        for row in rows
    ]
    return CursorPage(items=items, next_cursor=next_cursor)
