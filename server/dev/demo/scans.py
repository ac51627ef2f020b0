"""Demo data of scans: generated covers as reference images, and simulated photos of them."""

import asyncio
from collections.abc import Collection, Sequence

import numpy as np
from PIL import Image
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import get_demo_user_id
from dev.demo.catalog import read_demo_games
from dev.recognition.simulator import simulate_photo
from vitrine.catalog.consoles import CONSOLES
from vitrine.catalog.cover_art.painter import paint_cover
from vitrine.context import ServerContext
from vitrine.media.service import store_upload
from vitrine.models.catalog import Barcode, Game, Region
from vitrine.models.scans import BoxPhotoOffer, ReferenceImage
from vitrine.scans.index_builder import update_index
from vitrine.scans.recognition.features import REFERENCE_LONG_SIDE
from vitrine.scans.recognition.images import encode_jpeg
from vitrine.scans.references import NewReference, add_reference, extract_features

# The games whose barcode and photo the camera stand-in offers.
SAMPLE_TITLES = ("Super Metroid", "Streets of Rage 2", "Metroid Prime", "Shenmue", "Ico")
OFFERED_PHOTO_TITLE = "Secret of Mana"
GENERATED_COVER_CHECKSUM = "generated"
PHOTO_SEVERITY = 0.3


async def load_demo_scans(context: ServerContext) -> None:
    """Put one offered box photo in the moderation queue."""
    now = context.gateways.clock.get_now()
    user_id = get_demo_user_id("hugo")
    async with context.sessions.begin() as session:
        game, *_ = await list_demo_games(session, [OFFERED_PHOTO_TITLE])
        content = photograph_cover(paint_game_cover(game))
        url = await store_upload(session, context.gateways.storage, user_id, content, now)
        session.add(BoxPhotoOffer(user_id=user_id, game_id=game.id, photo_url=url, created_at=now))


async def list_demo_games(
    session: AsyncSession, titles: Collection[str] | None = None
) -> Sequence[Game]:
    """Return the demo games, or those of `titles`; PAL releases come first."""
    releases = (game.release for game in read_demo_games())
    gtins = [release.barcodes[0] for release in releases if not titles or release.title in titles]
    games = await session.scalars(
        select(Game)
        .where(Game.id.in_(select(Barcode.game_id).where(Barcode.gtin.in_(gtins))))
        .order_by(Game.region != Region.PAL, Game.title, Game.console_id)
    )
    return games.all()


async def index_demo_covers(context: ServerContext, titles: Collection[str] | None = None) -> None:
    """Index the generated covers of the demo games, or of `titles`, that are not indexed yet."""
    async with context.sessions() as session:
        games = await list_demo_games(session, titles)
    for game in games:
        async with context.sessions.begin() as session:
            is_stored = exists().where(
                ReferenceImage.game_id == game.id,
                ReferenceImage.checksum == GENERATED_COVER_CHECKSUM,
            )
            if not await session.scalar(select(is_stored)):
                reference = await asyncio.to_thread(_build_reference, game)
                await add_reference(session, [game.id], reference, context.gateways.clock.get_now())
    await update_index(context.sessions, context.gateways.storage)


def paint_game_cover(game: Game) -> Image.Image:
    console_name = CONSOLES[game.console_id].name
    return paint_cover(game.id, game.title, game.console_id, console_name, REFERENCE_LONG_SIDE)


def photograph_cover(cover: Image.Image, seed: int = 0) -> bytes:
    """Return a JPEG file of `cover` as a phone would see it on a table."""
    photo = simulate_photo(np.asarray(cover), [], np.random.default_rng(seed), PHOTO_SEVERITY)
    return encode_jpeg(photo, quality=85)


def _build_reference(game: Game) -> NewReference:
    return NewReference(GENERATED_COVER_CHECKSUM, extract_features(paint_game_cover(game)))
