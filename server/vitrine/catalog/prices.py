"""The prices that every game in a response carries."""

from datetime import datetime

from vitrine.core.schemas import ApiModel
from vitrine.models.valuation import PriceEstimate


class GamePrices(ApiModel):
    """Cents of EUR; null where the price is unknown."""

    loose: int | None = None
    cib: int | None = None
    new: int | None = None
    cib_without_manual: int | None = None
    updated_at: datetime | None = None


def build_game_prices(estimate: PriceEstimate | None) -> GamePrices:
    return GamePrices.model_validate(estimate) if estimate else GamePrices()
