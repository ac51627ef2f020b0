from test.builders import save_row
from vitrine.models.catalog import Console, Game, Region


async def create_game(session, **overrides):
    values = {"title": "Super Metroid", "console_id": "snes", "region": Region.PAL} | overrides
    console_id = values["console_id"]
    if await session.get(Console, console_id) is None:
        await save_row(session, Console(id=console_id, name=console_id, short_name=console_id))
    return await save_row(session, Game(**values))
