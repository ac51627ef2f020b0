"""Reads a portfolio's totals and rankings in one statement, which values each copy once."""

from functools import cache
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import CTE, ColumnElement, Select, Uuid, and_, bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.models.catalog import Console, Game
from vitrine.models.collection import Copy
from vitrine.models.valuation import Condition, PriceEstimate
from vitrine.valuation.copy_value import COPY_MARKET_CHANGE, COPY_VALUE
from vitrine.valuation.schemas import ConsoleValue

RANKING_SIZE = 5

AnySelect = Select[*tuple[Any, ...]]


class ConsoleTotals(ConsoleValue):
    # These three cover the copies that have both a purchase price and a value.
    purchased_count: int
    purchased_cost: int | None
    purchased_value: int | None


class RankedCopy(BaseModel):
    copy_id: UUID
    game_id: UUID
    condition: Condition
    has_box: bool
    has_manual: bool
    has_media: bool
    listed: bool
    value: int | None
    market_change: int


class PortfolioRows(BaseModel):
    consoles: list[ConsoleTotals]
    gainers: list[RankedCopy]
    losers: list[RankedCopy]
    most_valuable: list[RankedCopy]
    spares: list[RankedCopy]
    spare_count: int
    spare_value: int | None


async def read_portfolio_rows(session: AsyncSession, owner_id: UUID) -> PortfolioRows:
    row = (await session.execute(_select_portfolio(), {"owner_id": owner_id})).one()
    return PortfolioRows(**row._asdict())


@cache
def _select_portfolio() -> AnySelect:
    copies = _select_valued_copies()
    value = copies.c.value
    spares = select(copies).where(copies.c.is_spare)
    # Copies of one game that moved alike count once.
    movers = (
        select(copies)
        .where(copies.c.market_change != 0)
        .ext(distinct_on(copies.c.game_id, copies.c.market_change))
        .order_by(copies.c.game_id, copies.c.market_change, copies.c.copy_id)
        .cte("movers")
    )
    change = movers.c.market_change
    rankings = {
        "gainers": select(movers).where(change > 0).order_by(change.desc()),
        "losers": select(movers).where(change < 0).order_by(change),
        "most_valuable": select(copies).where(value.is_not(None)).order_by(value.desc()),
        "spares": spares.order_by(copies.c.listed, value.desc().nulls_last()),
    }
    return select(
        _build_json_rows(_select_console_totals(copies)).label("consoles"),
        *(
            _build_json_rows(ranking.order_by("copy_id").limit(RANKING_SIZE)).label(name)
            for name, ranking in rankings.items()
        ),
        spares.with_only_columns(func.count()).scalar_subquery().label("spare_count"),
        spares.with_only_columns(func.sum(value)).scalar_subquery().label("spare_value"),
    )


def _build_json_rows(statement: AnySelect) -> ColumnElement[Any]:
    """Return the rows of `statement`, in its order, as one JSON array of objects."""
    rows = select(statement.subquery().table_valued()).scalar_subquery()
    return func.to_json(func.array(rows))


def _select_valued_copies() -> CTE:
    # The copy of rank 1 is the one to keep: playable, not for sale, and the most valuable.
    duplicate_rank = func.row_number().over(
        partition_by=[Copy.game_id, Copy.region],
        order_by=[Copy.has_media.desc(), Copy.listed, COPY_VALUE.desc().nulls_last(), Copy.id],
    )
    return (
        select(
            Copy.id.label("copy_id"),
            Copy.game_id,
            Copy.condition,
            Copy.has_box,
            Copy.has_manual,
            Copy.has_media,
            Copy.listed,
            Copy.purchase_price,
            COPY_VALUE.label("value"),
            COPY_MARKET_CHANGE.label("market_change"),
            and_(duplicate_rank > 1, Copy.has_media).label("is_spare"),
        )
        .outerjoin(PriceEstimate, PriceEstimate.game_id == Copy.game_id)
        .where(Copy.owner_id == bindparam("owner_id", type_=Uuid), Copy.removed_at.is_(None))
        .cte("valued_copies")
    )


def _select_console_totals(copies: CTE) -> AnySelect:
    is_comparable = and_(copies.c.purchase_price.is_not(None), copies.c.value.is_not(None))
    total_value = func.sum(copies.c.value)
    return (
        select(
            Console.id.label("console_id"),
            Console.name,
            func.count().label("copy_count"),
            total_value.label("value"),
            func.count().filter(is_comparable).label("purchased_count"),
            func.sum(copies.c.purchase_price).filter(is_comparable).label("purchased_cost"),
            total_value.filter(is_comparable).label("purchased_value"),
        )
        .select_from(copies)
        .join(Game, Game.id == copies.c.game_id)
        .join(Console, Console.id == Game.console_id)
        .group_by(Console.id)
        .order_by(total_value.desc().nulls_last(), Console.name)
    )
