"""Paints a game's cover. The same game always gets the same picture."""

from random import Random
from uuid import UUID

from PIL import Image

from vitrine.catalog.cover_art.canvas import Canvas
from vitrine.catalog.cover_art.lettering import write_band, write_title
from vitrine.catalog.cover_art.scenes import SCENES
from vitrine.catalog.cover_art.styles import BOX_STYLES, DEFAULT_BOX_STYLE, PALETTES

FULL_COVER_SIDE = 800
THUMBNAIL_COVER_SIDE = 400

# Pillow does not antialias shapes, so the cover is painted larger, then reduced.
SUPERSAMPLING = 2
MAX_HUE_SHIFT = 0.04


def paint_cover(
    game_id: UUID, title: str, console_id: str, console_name: str, max_side: int = FULL_COVER_SIDE
) -> Image.Image:
    style = BOX_STYLES.get(console_id, DEFAULT_BOX_STYLE)
    width = round(max_side * min(style.aspect_ratio, 1)) * SUPERSAMPLING
    height = round(max_side / max(style.aspect_ratio, 1)) * SUPERSAMPLING
    random = Random(game_id.int)
    palette = random.choice(PALETTES).shift_hue(random.uniform(-MAX_HUE_SHIFT, MAX_HUE_SHIFT))
    canvas = Canvas((width, height), palette, random)
    random.choice(SCENES)(canvas)
    write_band(canvas, console_name, style.band_color)
    write_title(canvas, title)
    return canvas.image.reduce(SUPERSAMPLING)
