"""Flat landscapes. Each paints a sky and a dark foreground that the title is written on."""

import math
from collections.abc import Callable

from vitrine.catalog.cover_art.canvas import Canvas, Point, mix_colors

HORIZON = 0.68


def paint_sky(canvas: Canvas) -> tuple[Point, float]:
    """Paint the gradient, the stars and the sun, and return the sun's center and radius."""
    random, palette = canvas.random, canvas.palette
    canvas.fill_gradient(palette.zenith, palette.horizon, HORIZON)
    for _ in range(random.randint(24, 44)):
        star = (random.random(), random.uniform(0.1, 0.5))
        color = f"#FFFFFF{random.randint(90, 230):02x}"
        canvas.fill_circle(star, random.uniform(0.002, 0.007), color)
    center = (random.uniform(0.27, 0.73), random.uniform(0.36, 0.44))
    radius = random.uniform(0.14, 0.2)
    canvas.fill_circle(center, radius * 1.5, palette.light + "14")
    canvas.fill_circle(center, radius * 1.22, palette.light + "22")
    canvas.fill_circle(center, radius, palette.light)
    return center, radius


def get_layers(canvas: Canvas, top: float) -> list[tuple[float, str]]:
    """Return the height and color of three layers of land, from the farthest to the nearest."""
    far_land, ground = canvas.palette.far_land, canvas.palette.ground
    middle = ((top + HORIZON + 0.02) / 2, mix_colors(far_land, ground, 0.55))
    return [(top, far_land), middle, (HORIZON + 0.02, ground)]


def build_wave(canvas: Canvas, height: float, amplitude: float, periods: float) -> list[Point]:
    phase = canvas.random.uniform(0, math.tau)
    return [
        (step / 80, height + amplitude * math.sin(phase + math.tau * periods * step / 80))
        for step in range(81)
    ]


def paint_foreground(canvas: Canvas) -> None:
    canvas.fill_below(build_wave(canvas, HORIZON, 0.025, 0.55), canvas.palette.ground)


def paint_planet(canvas: Canvas) -> None:
    center, radius = paint_sky(canvas)
    tilt = canvas.random.choice((-1, 1)) * canvas.random.uniform(0.2, 0.45)
    ring = []
    for degrees in range(-57, 238, 3):  # Skips the arc that passes behind the planet.
        angle = math.radians(degrees)
        x, y = 1.7 * radius * math.cos(angle), 0.42 * radius * math.sin(angle)
        offset = (x * math.cos(tilt) - y * math.sin(tilt), x * math.sin(tilt) + y * math.cos(tilt))
        ring.append(canvas.offset_point(center, *offset))
    canvas.draw_line(ring, 0.016, "#FFF4F4")
    moon = (0.87 if center[0] < 0.5 else 0.13, canvas.random.uniform(0.22, 0.32))
    canvas.fill_circle(moon, 0.035, mix_colors(canvas.palette.light, canvas.palette.horizon, 0.5))
    paint_foreground(canvas)


def paint_mountains(canvas: Canvas) -> None:
    paint_sky(canvas)
    random = canvas.random
    for height, color in get_layers(canvas, 0.52):
        peak_count = random.randint(6, 10)
        ridge = [
            (index / peak_count, height + random.uniform(0.01, 0.07) * (-1) ** index)
            for index in range(peak_count + 1)
        ]
        canvas.fill_below(ridge, color)


def paint_city(canvas: Canvas) -> None:
    paint_sky(canvas)
    random = canvas.random
    for height, color in get_layers(canvas, 0.5)[:2]:
        left = 0.0
        while left < 1:
            width, top = random.uniform(0.06, 0.13), height + random.uniform(-0.11, 0.07)
            canvas.fill_rectangle((left, top), (left + width, 1), color)
            for _ in range(5):
                x = left + width * random.choice((0.2, 0.6))
                y = top + 0.03 * random.randint(1, 6)
                window_corner = canvas.offset_point((x, y), 0.014, 0.016)
                canvas.fill_rectangle((x, y), window_corner, canvas.palette.light + "AA")
            left += width
    canvas.fill_rectangle((0, HORIZON + 0.02), (1, 1), canvas.palette.ground)


def paint_forest(canvas: Canvas) -> None:
    paint_sky(canvas)
    random = canvas.random
    for height, color in get_layers(canvas, 0.58):
        slope = build_wave(canvas, height, 0.02, 0.7)
        canvas.fill_below(slope, color)
        for foot in random.sample(slope, 9):
            size = random.uniform(0.035, 0.06)
            for tier in range(3):
                half_width, bottom = size * (1 - tier * 0.24), 0.01 - tier * size * 0.8
                corners = [(-half_width, bottom), (0, bottom - size * 1.5), (half_width, bottom)]
                canvas.fill_polygon((canvas.offset_point(foot, *xy) for xy in corners), color)


def paint_sea(canvas: Canvas) -> None:
    center, _ = paint_sky(canvas)
    random, palette = canvas.random, canvas.palette
    canvas.fill_rectangle((0, 0.53), (1, 1), palette.far_land)
    for row in range(5):
        half_width, y = random.uniform(0.04, 0.15), 0.55 + row * 0.024
        reflection = [(center[0] - half_width, y), (center[0] + half_width, y)]
        canvas.draw_line(reflection, 0.008, palette.light + "B0")
    boat = (center[0] + (0.3 if center[0] < 0.5 else -0.3), 0.58)
    for shape, color in (
        ([(-0.09, -0.02), (0.09, -0.02), (0.06, 0.015), (-0.06, 0.015)], palette.ground),
        ([(0.005, -0.2), (0.085, -0.035), (0.005, -0.035)], "#FFF8EE"),
        ([(-0.008, -0.16), (-0.07, -0.035), (-0.008, -0.035)], palette.light),
    ):
        canvas.fill_polygon((canvas.offset_point(boat, *xy) for xy in shape), color)
    for height, color in get_layers(canvas, 0.62)[1:]:
        canvas.fill_below(build_wave(canvas, height, 0.012, random.uniform(3, 5)), color)


def paint_castle(canvas: Canvas) -> None:
    center, _ = paint_sky(canvas)
    random, palette = canvas.random, canvas.palette
    canvas.fill_below(build_wave(canvas, 0.6, 0.035, 1.2), palette.far_land)
    base = (center[0] + random.uniform(-0.1, 0.1), HORIZON + 0.04)
    for position in range(-2, 3):
        height = random.uniform(0.26, 0.34) - abs(position) * 0.07
        top = canvas.offset_point(base, position * 0.075, -height)
        outline = [(-0.04, 0), (-0.052, 0), (0, -0.11), (0.052, 0), (0.04, 0)]
        tower = [canvas.offset_point(top, *xy) for xy in [(-0.04, 1), *outline, (0.04, 1)]]
        canvas.fill_polygon(tower, palette.ground)
        window = [canvas.offset_point(top, *xy) for xy in ((-0.008, 0.025), (0.008, 0.06))]
        canvas.fill_rectangle(window[0], window[1], palette.light)
    paint_foreground(canvas)


def paint_pyramids(canvas: Canvas) -> None:
    paint_sky(canvas)
    random, palette = canvas.random, canvas.palette
    for x in random.sample((0.15, 0.38, 0.62, 0.85), 3):
        size = random.uniform(0.18, 0.3)
        apex, left, edge, right = (
            canvas.offset_point((x, HORIZON + 0.02), offset_x * size, offset_y * size)
            for offset_x, offset_y in ((0, -1), (-1.1, 0), (0.3, 0), (1.1, 0))
        )
        canvas.fill_polygon([apex, left, edge], mix_colors(palette.far_land, palette.light, 0.25))
        canvas.fill_polygon([apex, edge, right], mix_colors(palette.far_land, palette.ground, 0.5))
    paint_foreground(canvas)


def paint_highway(canvas: Canvas) -> None:
    center, _ = paint_sky(canvas)
    palette, top = canvas.palette, 0.55
    skyline = [(index / 14, top - canvas.random.uniform(0, 0.07)) for index in range(15)]
    canvas.fill_below(skyline, palette.far_land)
    canvas.fill_rectangle((0, top), (1, 1), palette.ground)
    line_color = mix_colors(palette.ground, palette.horizon, 0.38)
    for lane in range(-9, 10):
        ends = [(center[0] + lane * 0.07, top), (center[0] + lane * 0.36, 1)]
        canvas.draw_line(ends, 0.004, line_color)
    for row in range(7):
        y = top + 0.011 * row**2
        canvas.draw_line([(0, y), (1, y)], 0.004, line_color)


def paint_platforms(canvas: Canvas) -> None:
    paint_sky(canvas)
    random, palette = canvas.random, canvas.palette
    for _ in range(3):
        cloud = (random.random(), random.uniform(0.24, 0.46))
        for offset_x, radius in ((-0.06, 0.035), (0, 0.055), (0.06, 0.04)):
            puff = canvas.offset_point(cloud, offset_x, -radius)
            canvas.fill_circle(puff, radius, mix_colors(palette.horizon, "#FFFFFF", 0.6))
    for height, color in get_layers(canvas, 0.56):
        for column in range(10):
            top = height + 0.03 * random.randint(-2, 1)
            canvas.fill_rectangle((column / 10, top), ((column + 1) / 10, 1), color)


SCENES: tuple[Callable[[Canvas], None], ...] = (
    paint_planet,
    paint_mountains,
    paint_city,
    paint_forest,
    paint_sea,
    paint_castle,
    paint_pyramids,
    paint_highway,
    paint_platforms,
)
