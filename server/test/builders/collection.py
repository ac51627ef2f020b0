from test.builders import save_row
from test.fakes.clock import START_TIME
from vitrine.models.catalog import Region
from vitrine.models.collection import Copy
from vitrine.models.valuation import Condition


async def create_copy(session, owner, game, **overrides):
    defaults = {
        "condition": Condition.CIB,
        "has_box": True,
        "has_manual": True,
        "has_media": True,
        "region": game.region or Region.PAL,
        "created_at": START_TIME,
    }
    copy = Copy(owner_id=owner.id, game_id=game.id, **defaults | overrides)
    return await save_row(session, copy)


def build_copy_body(game, **overrides):
    """Return the JSON body of POST /copies for a complete PAL copy of `game`."""
    return {
        "gameId": str(game.id),
        "condition": "cib",
        "hasBox": True,
        "hasManual": True,
        "hasMedia": True,
        "region": "PAL",
    } | overrides
