"""A collection seen as an investment: gain, value by console, movers and spare copies."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.schemas import GameResponse
from vitrine.catalog.service import get_games
from vitrine.valuation.portfolio_query import ConsoleTotals, RankedCopy, read_portfolio_rows
from vitrine.valuation.schemas import (
    ConsoleValue,
    PortfolioCopy,
    PortfolioResponse,
    PurchaseGain,
    SpareCopies,
)


async def get_portfolio(session: AsyncSession, owner_id: UUID) -> PortfolioResponse:
    rows = await read_portfolio_rows(session, owner_id)
    ranked_copies = [*rows.gainers, *rows.losers, *rows.most_valuable, *rows.spares]
    games = await get_games(session, {copy.game_id for copy in ranked_copies})

    def build_ranking(copies: Sequence[RankedCopy]) -> list[PortfolioCopy]:
        return [_build_copy(copy, games[copy.game_id]) for copy in copies]

    return PortfolioResponse(
        copy_count=sum(console.copy_count for console in rows.consoles),
        total_value=sum(console.value or 0 for console in rows.consoles),
        purchases=_sum_purchases(rows.consoles),
        consoles=[ConsoleValue.model_validate(console) for console in rows.consoles],
        top_gainers=build_ranking(rows.gainers),
        top_losers=build_ranking(rows.losers),
        most_valuable=build_ranking(rows.most_valuable),
        spares=SpareCopies(
            copy_count=rows.spare_count, value=rows.spare_value, items=build_ranking(rows.spares)
        ),
    )


def _build_copy(copy: RankedCopy, game: GameResponse) -> PortfolioCopy:
    previous_value = (copy.value or 0) - copy.market_change
    return PortfolioCopy(
        **copy.model_dump(exclude={"game_id"}),
        game=game,
        market_change_ratio=copy.market_change / previous_value if previous_value > 0 else None,
    )


def _sum_purchases(consoles: Sequence[ConsoleTotals]) -> PurchaseGain:
    cost = sum(console.purchased_cost or 0 for console in consoles)
    value = sum(console.purchased_value or 0 for console in consoles)
    return PurchaseGain(
        copy_count=sum(console.purchased_count for console in consoles),
        cost=cost,
        value=value,
        gain=value - cost,
        gain_ratio=(value - cost) / cost if cost else None,
    )
