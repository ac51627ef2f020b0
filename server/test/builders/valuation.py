from datetime import timedelta

from test.builders import save_row
from test.fakes.clock import START_TIME
from vitrine.models.valuation import PriceEstimate, PricePoint

PRICES = {"loose": 2000, "cib": 4500, "new": 9000}


async def create_estimate(session, game, **overrides):
    defaults = PRICES | {"updated_at": START_TIME}
    return await save_row(session, PriceEstimate(game_id=game.id, **defaults | overrides))


async def create_price_point(session, game, days_ago, **overrides):
    date = START_TIME.date() - timedelta(days=days_ago)
    return await save_row(session, PricePoint(game_id=game.id, date=date, **PRICES | overrides))
