"""Writes the console's name and the title, in Pillow's built-in typeface made bold."""

import textwrap
import unicodedata
from functools import lru_cache

from PIL import Image, ImageDraw, ImageFilter, ImageFont

from vitrine.catalog.cover_art.canvas import Canvas, Point

GLYPH_SIZE = 96
GLYPH_STROKE = 3
LINE_HEIGHT = 1.08
MARGIN = 0.065
MAX_TITLE_SIZE = 0.125
TITLE_HEIGHT = 0.25
TITLE_TRACKING = 0.04
BAND_TRACKING = 0.16

# Characters that Unicode does not decompose into ASCII.
_ASCII_SPELLINGS = str.maketrans({"Œ": "OE", "Æ": "AE", "Ø": "O", "’": "'"})

_font = ImageFont.load_default(GLYPH_SIZE)


def write_band(canvas: Canvas, console_name: str, color: str) -> None:
    height = 0.135 * canvas.short_side
    canvas.draw.rectangle((0, 0, canvas.image.width, height), color)
    line = _render_line(_convert_to_capitals(console_name), tracking=BAND_TRACKING)
    margin = MARGIN * canvas.short_side
    scale = min(0.46 * height / GLYPH_SIZE, (canvas.image.width - 2 * margin) / line.width)
    _paste_line(canvas, line, (margin, (height - line.height * scale) / 2), scale)


def write_title(canvas: Canvas, title: str) -> None:
    margin = MARGIN * canvas.short_side
    capitals = textwrap.shorten(_convert_to_capitals(title), 72, placeholder="...")

    def get_scale(lines: list[str]) -> float:
        width = max(_measure_line(line) for line in lines)
        return min(
            MAX_TITLE_SIZE * canvas.short_side / GLYPH_SIZE,
            (canvas.image.width - 2 * margin) / width,
            TITLE_HEIGHT * canvas.image.height / (len(lines) * GLYPH_SIZE * LINE_HEIGHT),
        )

    layouts = [textwrap.wrap(capitals, width, break_long_words=False) for width in range(40, 5, -2)]
    lines = max(layouts, key=get_scale) if capitals else []
    for index, line in enumerate(reversed(lines), start=1):
        scale = get_scale(lines)
        top = canvas.image.height - 0.8 * margin - index * GLYPH_SIZE * LINE_HEIGHT * scale
        _paste_line(canvas, _render_line(line), (margin, top), scale)


def _convert_to_capitals(text: str) -> str:
    """Keep the characters that the typeface has: ASCII, so accents are dropped."""
    capitals = text.upper().translate(_ASCII_SPELLINGS)
    return unicodedata.normalize("NFKD", capitals).encode("ascii", "ignore").decode().strip()


@lru_cache(maxsize=256)
def _get_advance(character: str, tracking: float) -> float:
    return _font.getlength(character) + GLYPH_SIZE * tracking


def _measure_line(text: str, tracking: float = TITLE_TRACKING) -> int:
    return round(sum(_get_advance(character, tracking) for character in text)) + 2 * GLYPH_STROKE


@lru_cache(maxsize=128)
def _render_glyph(character: str) -> Image.Image:
    glyph = Image.new("L", (GLYPH_SIZE * 5 // 4, round(GLYPH_SIZE * LINE_HEIGHT)))
    baseline = (GLYPH_STROKE, GLYPH_SIZE * 0.89)
    ImageDraw.Draw(glyph).text(baseline, character, 255, _font, anchor="ls")
    return glyph.filter(ImageFilter.MaxFilter(2 * GLYPH_STROKE + 1))


def _render_line(text: str, tracking: float = TITLE_TRACKING) -> Image.Image:
    line = Image.new("L", (_measure_line(text, tracking), round(GLYPH_SIZE * LINE_HEIGHT)))
    left = 0.0
    for character in text:
        line.paste(255, (round(left), 0), _render_glyph(character))
        left += _get_advance(character, tracking)
    return line


def _paste_line(canvas: Canvas, line: Image.Image, position: Point, scale: float) -> None:
    mask = line.resize((max(1, round(line.width * scale)), max(1, round(line.height * scale))))
    canvas.image.paste("white", (round(position[0]), round(position[1])), mask)
