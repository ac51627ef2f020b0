"""A drawing surface addressed in fractions of its width and height."""

from collections.abc import Iterable
from random import Random

from PIL import Image, ImageColor, ImageDraw

from vitrine.catalog.cover_art.styles import Palette

Point = tuple[float, float]


def mix_colors(start_color: str, end_color: str, ratio: float) -> str:
    channels = zip(ImageColor.getrgb(start_color), ImageColor.getrgb(end_color), strict=True)
    return "#" + bytes(round(start + (end - start) * ratio) for start, end in channels).hex()


class Canvas:
    """Radii and line widths are fractions of the shorter side, so circles stay round."""

    def __init__(self, size: tuple[int, int], palette: Palette, random: Random) -> None:
        self.image = Image.new("RGB", size)
        self.palette = palette
        self.random = random
        self.draw = ImageDraw.Draw(self.image, "RGBA")
        self.short_side = min(size)

    def get_pixel_position(self, point: Point) -> Point:
        return point[0] * self.image.width, point[1] * self.image.height

    def offset_point(self, point: Point, offset_x: float, offset_y: float) -> Point:
        """Move `point` by fractions of the shorter side."""
        return (
            point[0] + offset_x * self.short_side / self.image.width,
            point[1] + offset_y * self.short_side / self.image.height,
        )

    def fill_gradient(self, top_color: str, bottom_color: str, bottom: float) -> None:
        column = Image.new("RGB", (1, 2), top_color)
        column.paste(bottom_color, (0, 1, 1, 2))
        size = (self.image.width, round(self.image.height * bottom))
        self.image.paste(bottom_color, (0, 0, *self.image.size))
        self.image.paste(column.resize(size, Image.Resampling.BILINEAR, box=(0, 0.5, 1, 1.5)))

    def fill_polygon(self, points: Iterable[Point], color: str) -> None:
        self.draw.polygon([self.get_pixel_position(point) for point in points], color)

    def fill_below(self, outline: list[Point], color: str) -> None:
        self.fill_polygon([*outline, (outline[-1][0], 1), (outline[0][0], 1)], color)

    def fill_rectangle(self, top_left: Point, bottom_right: Point, color: str) -> None:
        corners = [self.get_pixel_position(top_left), self.get_pixel_position(bottom_right)]
        self.draw.rectangle(corners, color)

    def fill_circle(self, center: Point, radius: float, color: str) -> None:
        self.draw.circle(self.get_pixel_position(center), radius * self.short_side, color)

    def draw_line(self, points: Iterable[Point], width: float, color: str) -> None:
        positions = [self.get_pixel_position(point) for point in points]
        self.draw.line(positions, color, max(1, round(width * self.short_side)), joint="curve")
