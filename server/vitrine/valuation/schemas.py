"""Bodies of the price history, sales and portfolio routes. Amounts are cents of EUR."""

import datetime
from uuid import UUID

from pydantic import Field

from vitrine.catalog.schemas import GameResponse
from vitrine.core.schemas import ApiModel
from vitrine.models.valuation import Condition


class PricePointResponse(ApiModel):
    date: datetime.date
    loose: int | None
    cib: int | None
    new: int | None


class PriceHistoryResponse(ApiModel):
    points: list[PricePointResponse] = Field(description="A price holds until the next point")
    reference_name: str | None = None
    reference_date: datetime.date | None = None


class SaleResponse(ApiModel):
    id: UUID
    date: datetime.date
    condition: Condition
    price: int


class PurchaseGain(ApiModel):
    """Covers the copies that have both a purchase price and a value."""

    copy_count: int
    cost: int
    value: int
    gain: int
    gain_ratio: float | None = Field(description="Null when the copies cost nothing")


class ConsoleValue(ApiModel):
    console_id: str
    name: str
    copy_count: int
    value: int | None = Field(description="Null when none of the copies has a value")


class PortfolioCopy(ApiModel):
    copy_id: UUID
    game: GameResponse
    condition: Condition
    has_box: bool
    has_manual: bool
    has_media: bool
    value: int | None
    market_change: int
    market_change_ratio: float | None
    listed: bool


class SpareCopies(ApiModel):
    """The duplicates that remain once the best copy of each game and region is kept."""

    copy_count: int
    value: int | None
    items: list[PortfolioCopy] = Field(description="The most valuable ones, unlisted first")


class PortfolioResponse(ApiModel):
    copy_count: int
    total_value: int
    purchases: PurchaseGain
    consoles: list[ConsoleValue]
    top_gainers: list[PortfolioCopy]
    top_losers: list[PortfolioCopy]
    most_valuable: list[PortfolioCopy]
    spares: SpareCopies
