"""Sample barcodes and photos that the app's camera stand-in offers."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from itertools import product
from random import Random

from fastapi import APIRouter, FastAPI, Request
from PIL import Image, ImageDraw

from dev.demo.catalog import (
    ACCEPTANCE_BARCODE,
    ACCEPTANCE_GAME_TITLE,
    SHARED_BARCODE,
    read_demo_games,
)
from dev.demo.scans import (
    SAMPLE_TITLES,
    index_demo_covers,
    list_demo_games,
    paint_game_cover,
    photograph_cover,
)
from vitrine.context import ServerContext
from vitrine.core.errors import NotFoundError
from vitrine.core.schemas import ApiModel
from vitrine.models.catalog import Region
from vitrine.web.dependencies import Session
from vitrine.web.responses import JpegResponse

UNKNOWN_BARCODE = "2999999999991"
UNKNOWN_BOX_COLORS = ("#d1495b", "#edae49", "#00798c", "#30638e", "#f4e9d0")


class SampleBarcode(ApiModel):
    label: str
    code: str


class SamplePhoto(ApiModel):
    label: str
    url: str


class SamplesResponse(ApiModel):
    barcodes: list[SampleBarcode]
    photos: list[SamplePhoto]


@asynccontextmanager
async def index_covers_in_background(app: FastAPI) -> AsyncIterator[None]:
    """The samples take a second; the other covers follow while the server already answers."""
    app.state.samples_indexed = asyncio.Event()

    async def index_covers(context: ServerContext) -> None:
        try:
            await index_demo_covers(context, SAMPLE_TITLES)
        finally:
            app.state.samples_indexed.set()
        if app.state.context.settings.indexes_all_demo_covers:
            await index_demo_covers(context)

    task = asyncio.create_task(index_covers(app.state.context))
    yield
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task


router = APIRouter(prefix="/dev/samples", lifespan=index_covers_in_background)


@router.get("")
async def list_samples() -> SamplesResponse:
    releases = (game.release for game in read_demo_games())
    codes = {
        release.title: release.barcodes[0].removeprefix("0")
        for release in releases
        if release.title in SAMPLE_TITLES and release.region == Region.PAL
    }
    codes = {
        ACCEPTANCE_GAME_TITLE: ACCEPTANCE_BARCODE,
        **codes,
        "Code partagé": SHARED_BARCODE,
        "Code inconnu": UNKNOWN_BARCODE,
    }
    photos = [
        SamplePhoto(label=title, url=f"/dev/samples/photos/{index}.jpg")
        for index, title in enumerate(SAMPLE_TITLES)
    ]
    return SamplesResponse(
        barcodes=[SampleBarcode(label=label, code=code) for label, code in codes.items()],
        photos=[*photos, SamplePhoto(label="Boîte inconnue", url="/dev/samples/unknown-box.jpg")],
    )


@router.get("/photos/{index}.jpg")
async def get_sample_photo(index: int, request: Request, session: Session) -> JpegResponse:
    if not 0 <= index < len(SAMPLE_TITLES):
        raise NotFoundError("sample_not_found", f"no sample photo has index {index}")
    await request.app.state.samples_indexed.wait()
    game, *_ = await list_demo_games(session, [SAMPLE_TITLES[index]])
    content = await asyncio.to_thread(lambda: photograph_cover(paint_game_cover(game), index))
    return JpegResponse(content)


@router.get("/unknown-box.jpg")
def get_unknown_box_photo() -> JpegResponse:
    """Generated covers resemble each other, so this box is drawn in another style."""
    cover = Image.new("RGB", (360, 480), "#f4e9d0")
    draw = ImageDraw.Draw(cover)
    random = Random(0)
    for left, top in product(range(20, 340, 40), range(140, 460, 40)):
        draw.rectangle((left, top, left + 36, top + 36), random.choice(UNKNOWN_BOX_COLORS))
    draw.text((180, 70), "Mosaik", "#22333b", anchor="mm", font_size=76)
    return JpegResponse(photograph_cover(cover))
