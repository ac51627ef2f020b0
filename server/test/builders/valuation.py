from test.builders import save_row
from test.fakes.clock import START_TIME
from vitrine.models.valuation import PriceEstimate


async def create_estimate(session, game, **overrides):
    defaults = {"loose": 2000, "cib": 4500, "new": 9000, "updated_at": START_TIME}
    return await save_row(session, PriceEstimate(game_id=game.id, **defaults | overrides))
