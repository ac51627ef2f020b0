from test.builders import save_row
from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.fakes.clock import START_TIME
from vitrine.listings.lifecycle import build_listing
from vitrine.models.accounts import UserBlock


async def create_listing(session, seller=None, game=None, **overrides):
    """Create an active listing at €30 + €5 shipping, with its copy.

    `condition`, `region` and the other item columns in `overrides` apply to the listing only.
    """
    seller = seller or await create_user(session, display_name="Léa")
    game = game or await create_game(session)
    copy = await create_copy(session, seller, game, listed=True)
    listing = build_listing(copy, game, START_TIME)
    defaults = {"price": 3000, "shipping_cost": 500, "photo_urls": [f"/media/{copy.id.hex}.jpg"]}
    for name, value in (defaults | overrides).items():
        setattr(listing, name, value)
    return await save_row(session, listing)


async def create_block(session, blocker, blocked):
    block = UserBlock(blocker_id=blocker.id, blocked_id=blocked.id, created_at=START_TIME)
    return await save_row(session, block)
