"""The sales that count towards a game's price."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.clock import get_business_date
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.models.catalog import Game
from vitrine.models.orders import Order, OrderStatus
from vitrine.models.valuation import Condition
from vitrine.valuation.schemas import SaleResponse

SALES_WINDOW = timedelta(days=90)


def build_is_sample(now: datetime) -> ColumnElement[bool]:
    """Return the condition that an `Order`, joined to its `Game`, is a sample of the median."""
    return and_(build_is_comparable(now), ~Order.excluded_from_valuation)


def build_is_comparable(now: datetime) -> ColumnElement[bool]:
    """Like `build_is_sample`, whether or not a moderator excluded the sale."""
    return and_(
        Order.status == OrderStatus.COMPLETED,
        Order.completed_at > now - SALES_WINDOW,
        Order.edition.is_(None),
        or_(Game.region.is_(None), Game.region == Order.region),
        Order.has_media,
        or_(Order.condition == Condition.LOOSE, and_(Order.has_box, Order.has_manual)),
    )


async def list_sales(
    session: AsyncSession,
    game_id: UUID,
    condition: Condition | None,
    now: datetime,
    page: PageRequest,
) -> CursorPage[SaleResponse]:
    statement = (
        select(Order.id, Order.completed_at, Order.condition, Order.amount)
        .join(Game, Game.id == Order.game_id)
        .where(Order.game_id == game_id, build_is_sample(now))
    )
    if condition is not None:
        statement = statement.where(Order.condition == condition)
    rows, next_cursor = await fetch_page(session, statement, [Order.completed_at, Order.id], page)
    items = [
        SaleResponse(
            id=row.id,
            date=get_business_date(row.completed_at),
            condition=row.condition,
            price=row.amount,
        )
        for row in rows
    ]
    return CursorPage(items=items, next_cursor=next_cursor)
