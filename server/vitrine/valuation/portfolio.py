"""A collection seen as an investment: gain, value by console, movers and spare copies."""

from collections import defaultdict
from collections.abc import Sequence
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.schemas import GameResponse
from vitrine.catalog.service import get_games
from vitrine.models.catalog import Console, Game
from vitrine.models.collection import Copy
from vitrine.models.valuation import PriceEstimate
from vitrine.valuation.copy_value import COPY_MARKET_CHANGE, COPY_VALUE
from vitrine.valuation.schemas import (
    ConsoleValue,
    PortfolioCopy,
    PortfolioResponse,
    PurchaseGain,
    SpareCopies,
)

RANKING_SIZE = 5

AnyRow = Row[*tuple[Any, ...]]


class Ranking(StrEnum):
    GAINERS = "gainers"
    LOSERS = "losers"
    MOST_VALUABLE = "most_valuable"
    SPARES = "spares"


async def get_portfolio(session: AsyncSession, owner_id: UUID) -> PortfolioResponse:
    consoles = (await session.execute(_select_console_totals(owner_id))).all()
    ranked_rows = (await session.execute(_select_rankings(owner_id))).all()
    games = await get_games(session, {row.game_id for row in ranked_rows})
    rankings: dict[str, list[PortfolioCopy]] = defaultdict(list)
    for row in ranked_rows:
        rankings[row.ranking].append(_build_copy(row, games[row.game_id]))
    spare_row = next((row for row in ranked_rows if row.ranking == Ranking.SPARES), None)
    return PortfolioResponse(
        copy_count=sum(console.copy_count for console in consoles),
        total_value=sum(console.value or 0 for console in consoles),
        purchases=_sum_purchases(consoles),
        consoles=[ConsoleValue.model_validate(console) for console in consoles],
        top_gainers=rankings[Ranking.GAINERS],
        top_losers=rankings[Ranking.LOSERS],
        most_valuable=rankings[Ranking.MOST_VALUABLE],
        spares=SpareCopies(
            copy_count=spare_row.total_count if spare_row else 0,
            value=spare_row.total_value if spare_row else None,
            items=rankings[Ranking.SPARES],
        ),
    )


def _select_from_copies(owner_id: UUID, *columns: Any) -> Select[*tuple[Any, ...]]:
    return (
        select(*columns)
        .select_from(Copy)
        .outerjoin(PriceEstimate, PriceEstimate.game_id == Copy.game_id)
        .where(Copy.owner_id == owner_id, Copy.removed_at.is_(None))
    )


def _select_console_totals(owner_id: UUID) -> Select[*tuple[Any, ...]]:
    is_comparable = and_(Copy.purchase_price.is_not(None), COPY_VALUE.is_not(None))
    value = func.sum(COPY_VALUE).label("value")
    return (
        _select_from_copies(
            owner_id,
            Console.id.label("console_id"),
            Console.name,
            func.count().label("copy_count"),
            value,
            func.count().filter(is_comparable).label("purchased_count"),
            func.sum(Copy.purchase_price).filter(is_comparable).label("purchased_cost"),
            func.sum(COPY_VALUE).filter(is_comparable).label("purchased_value"),
        )
        .join(Game, Game.id == Copy.game_id)
        .join(Console, Console.id == Game.console_id)
        .group_by(Console.id)
        .order_by(value.desc().nulls_last(), Console.name)
    )


def _select_rankings(owner_id: UUID) -> Select[*tuple[Any, ...]]:
    """Return the first copies of every ranking, with the count and value of the whole ranking."""
    # The copy of rank 1 is the one to keep: playable, not for sale, and the most valuable.
    duplicate_rank = func.row_number().over(
        partition_by=[Copy.game_id, Copy.region],
        order_by=[Copy.has_media.desc(), Copy.listed, COPY_VALUE.desc().nulls_last(), Copy.id],
    )
    copies = _select_from_copies(
        owner_id,
        Copy.id,
        Copy.game_id,
        Copy.condition,
        Copy.has_box,
        Copy.has_manual,
        Copy.has_media,
        Copy.listed,
        COPY_VALUE.label("value"),
        COPY_MARKET_CHANGE.label("market_change"),
        (duplicate_rank == 1).label("is_kept"),
        and_(duplicate_rank > 1, Copy.has_media).label("is_spare"),
    ).cte("valued_copies")

    def select_ranking(
        ranking: Ranking, is_ranked: ColumnElement[bool], score: ColumnElement[int]
    ) -> Select[*tuple[Any, ...]]:
        return (
            select(
                copies,
                literal(ranking.value).label("ranking"),
                score.label("score"),
                func.count().over().label("total_count"),
                func.sum(copies.c.value).over().label("total_value"),
            )
            .where(is_ranked)
            .order_by(score.desc().nulls_last(), copies.c.id)
            .limit(RANKING_SIZE)
        )

    change, value = copies.c.market_change, copies.c.value
    rankings = union_all(
        select_ranking(Ranking.GAINERS, copies.c.is_kept & (change > 0), change),
        select_ranking(Ranking.LOSERS, copies.c.is_kept & (change < 0), -change),
        select_ranking(Ranking.MOST_VALUABLE, value.is_not(None), value),
        select_ranking(Ranking.SPARES, copies.c.is_spare, value),
    ).subquery()
    return select(rankings).order_by(rankings.c.score.desc().nulls_last(), rankings.c.id)


def _build_copy(row: AnyRow, game: GameResponse) -> PortfolioCopy:
    previous_value = (row.value or 0) - row.market_change
    return PortfolioCopy(
        copy_id=row.id,
        game=game,
        condition=row.condition,
        has_box=row.has_box,
        has_manual=row.has_manual,
        has_media=row.has_media,
        value=row.value,
        market_change=row.market_change,
        market_change_ratio=row.market_change / previous_value if previous_value > 0 else None,
        listed=row.listed,
    )


def _sum_purchases(consoles: Sequence[AnyRow]) -> PurchaseGain:
    cost = sum(console.purchased_cost or 0 for console in consoles)
    value = sum(console.purchased_value or 0 for console in consoles)
    return PurchaseGain(
        copy_count=sum(console.purchased_count for console in consoles),
        cost=cost,
        value=value,
        gain=value - cost,
        gain_ratio=(value - cost) / cost if cost else None,
    )
