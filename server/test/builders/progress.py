from test.builders import save_row
from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.fakes.clock import START_TIME
from vitrine.models.wishlist import WishlistItem
from vitrine.progress.service import record_added_copies
from vitrine.progress.set_builder import rebuild_sets

CONSOLE_IDS = ["nes", "snes", "n64", "gamecube", "wii"]


async def build_sets(session):
    await rebuild_sets(session, START_TIME)
    await session.commit()


async def create_series(session, name="Metroid", game_count=3):
    """Return the games of a new PAL series. Each has its own console, so no full set forms."""
    games = [
        await create_game(
            session, f"{name} {index + 1}", console_id, series_name=name, release_year=1990 + index
        )
        for index, console_id in enumerate(CONSOLE_IDS[:game_count])
    ]
    await build_sets(session)
    return games


async def own_games(session, user, games, **overrides):
    copies = [await create_copy(session, user, game, **overrides) for game in games]
    await record_added_copies(session, user.id, [copy.id for copy in copies], START_TIME)
    await session.commit()
    return copies


async def create_wish(session, user, game, **overrides):
    wish = WishlistItem(user_id=user.id, game_id=game.id, created_at=START_TIME, **overrides)
    return await save_row(session, wish)
