from test.builders import save_row
from vitrine.catalog.store import store_consoles
from vitrine.catalog.text import build_search_keys, build_title_key
from vitrine.models.catalog import Barcode, Console, Game, GameStatus, Region


async def create_game(session, title="Super Metroid", console_id="snes", **overrides):
    if await session.get(Console, console_id) is None:
        await store_consoles(session)
    defaults = {
        "title_key": build_title_key(title),
        "search_keys": build_search_keys([title]),
        "region": Region.PAL,
    }
    return await save_row(session, Game(title=title, console_id=console_id, **defaults | overrides))


async def create_barcode(session, game, code="1234567890123"):
    return await save_row(session, Barcode(gtin=code.zfill(14), game_id=game.id))


async def create_private_game(session, creator, title="Chasse au trésor", console_id="snes"):
    return await create_game(
        session, title, console_id, status=GameStatus.PENDING, creator_id=creator.id
    )
