"""A game's price history and the sales behind it, and the signed-in user's portfolio."""

from uuid import UUID

from fastapi import APIRouter

from vitrine.accounts.dependencies import CurrentUser
from vitrine.catalog.service import get_visible_game
from vitrine.core.schemas import CursorPage
from vitrine.models.valuation import Condition
from vitrine.valuation import history, portfolio, sales
from vitrine.valuation.schemas import PortfolioResponse, PriceHistoryResponse, SaleResponse
from vitrine.web.dependencies import Now, Paging, Session

router = APIRouter(tags=["valuation"])


@router.get("/games/{game_id}/price-history")
async def get_price_history(
    game_id: UUID, user: CurrentUser, session: Session, now: Now
) -> PriceHistoryResponse:
    game = await get_visible_game(session, user, game_id)
    return await history.get_price_history(session, game.id, now)


@router.get("/games/{game_id}/sales")
async def list_game_sales(
    game_id: UUID,
    page: Paging,
    user: CurrentUser,
    session: Session,
    now: Now,
    condition: Condition | None = None,
) -> CursorPage[SaleResponse]:
    game = await get_visible_game(session, user, game_id)
    return await sales.list_sales(session, game.id, condition, now, page)


@router.get("/portfolio")
async def get_portfolio(user: CurrentUser, session: Session) -> PortfolioResponse:
    return await portfolio.get_portfolio(session, user.id)
