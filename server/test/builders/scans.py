from io import BytesIO
from uuid import UUID

from dev.demo.scans import paint_game_cover, photograph_cover
from test.builders.catalog import create_game
from vitrine.scans.index_builder import update_index
from vitrine.scans.references import NewReference, add_reference, extract_features


async def create_covered_game(session, number, title, console_id="snes", **overrides):
    """The id selects the generated art, so `number` makes the cover the same in every run."""
    return await create_game(session, title, console_id, id=UUID(int=number), **overrides)


async def index_cover(context, game, cover=None):
    """Publish an index version that recognizes `cover`, by default the game's generated one."""
    cover = cover or paint_game_cover(game)
    reference = NewReference(str(hash(cover.tobytes())), extract_features(cover))
    async with context.sessions.begin() as session:
        await add_reference(session, [game.id], reference, context.gateways.clock.get_now())
    return await update_index(context.sessions, context.gateways.storage)


def encode_cover(game):
    output = BytesIO()
    paint_game_cover(game).save(output, "PNG")
    return output.getvalue()


def photograph_game(game):
    return photograph_cover(paint_game_cover(game))


async def post_photo(client, content):
    return await client.post("/scans", files={"photo": ("box.jpg", content, "image/jpeg")})


async def scan_game(client, game):
    """Return the body of POST /scans for a simulated photo of the game's generated cover."""
    return (await post_photo(client, photograph_game(game))).json()
