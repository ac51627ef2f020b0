"""Simulates a phone photo of a box from a flat image of its front."""

from collections.abc import Sequence

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from vitrine.scans.recognition.images import Pixels, decode_image, encode_jpeg, resize_long_side

PHOTO_SIZE = (768, 1024)
MAX_TILT_DEGREES = 35


def simulate_photo(
    cover: Pixels, neighbors: Sequence[Pixels], random: Generator, severity: float = 1.0
) -> Pixels:
    """Photograph `cover` among `neighbors`, from a careful shot (severity 0) to a poor one (1)."""
    width, height = PHOTO_SIZE
    scene = _draw_table(random)
    for neighbor in neighbors:
        direction = random.uniform(0, 2 * np.pi)
        center = (width * (0.5 + 0.5 * np.cos(direction)), height * (0.5 + 0.5 * np.sin(direction)))
        _draw_box(scene, neighbor, center, width * random.uniform(0.45, 0.8), random, severity)

    x_offset, y_offset = random.uniform(-0.1, 0.1, 2) * severity
    center = (width * (0.5 + x_offset), height * (0.5 + y_offset))
    long_side = width * (0.82 + severity * random.uniform(-0.4, 0.3))
    _draw_box(scene, _add_stickers(cover, random, severity), center, long_side, random, severity)
    return _apply_camera_defects(scene, random, severity)


def simulate_other_edition(cover: Pixels, other_cover: Pixels, random: Generator) -> Pixels:
    """Put a crop of the art of `cover` inside the banners and logos of `other_cover`.

    Budget lines, other consoles and cartridge labels reuse a game's art in this way.
    """
    height, width = cover.shape[:2]
    top, bottom, left, right = random.uniform(0.02, 0.24, 4)
    art = cover[
        int(top * height) : int((1 - bottom) * height),
        int(left * width) : int((1 - right) * width),
    ]
    art_height, art_width = art.shape[:2]
    x_margin, y_margin = (random.uniform(0.04, 0.2, 2) * (art_width, art_height)).astype(int)
    size = (art_width + 2 * x_margin, art_height + 2 * y_margin)
    edition = np.asarray(cv2.resize(other_cover, size, interpolation=cv2.INTER_AREA), np.uint8)
    frame = edition.copy()
    edition[y_margin : y_margin + art_height, x_margin : x_margin + art_width] = art
    # Part of the art is rearranged or replaced, too.
    split_row = int(size[1] * random.uniform(0.45, 1))
    edition[split_row:] = frame[split_row:, ::-1]
    return edition


def _draw_table(random: Generator) -> Pixels:
    grain = random.normal(0, 7, (random.integers(4, 90), random.integers(4, 12), 1))
    color = random.uniform(50, 200) + np.array([18, 0, -18]) * random.uniform(0, 1.5)
    table = np.clip(color + grain, 0, 255).astype(np.uint8)
    return np.asarray(cv2.resize(table, PHOTO_SIZE, interpolation=cv2.INTER_CUBIC), np.uint8)


def _add_stickers(cover: Pixels, random: Generator, severity: float) -> Pixels:
    result = resize_long_side(cover, 640)
    height, width = result.shape[:2]
    for _ in range(random.binomial(3, 0.35 * severity)):
        left, top = int(random.uniform(0, 0.8) * width), int(random.uniform(0, 0.9) * height)
        sticker_width, sticker_height = int(random.uniform(90, 190)), int(random.uniform(50, 110))
        color = random.uniform(170, 255, 3).tolist()
        cv2.rectangle(result, (left, top, sticker_width, sticker_height), color, cv2.FILLED)
        price = f"{random.integers(2, 90)}.99"
        cv2.putText(result, price, (left + 6, top + 36), cv2.FONT_HERSHEY_SIMPLEX, 1, (0, 0, 0), 2)
    return result


def _draw_box(
    scene: Pixels,
    cover: Pixels,
    center: tuple[float, float],
    long_side: float,
    random: Generator,
    severity: float,
) -> None:
    front = resize_long_side(cover, round(long_side))
    height, width = front.shape[:2]
    corners = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32)
    outline = _project_corners(corners - corners[2] / 2, random, severity) + np.array(
        center, np.float32
    )
    transform = cv2.getPerspectiveTransform(corners, outline)
    cv2.polylines(scene, [outline.astype(np.int32)], True, (25, 25, 28), 8, cv2.LINE_AA)
    cv2.warpPerspective(front, transform, PHOTO_SIZE, scene, borderMode=cv2.BORDER_TRANSPARENT)


def _project_corners(
    corners: NDArray[np.float32], random: Generator, severity: float
) -> NDArray[np.float32]:
    """Tilt and rotate `corners`, which are centered on the origin, in front of a pinhole camera."""
    tilt = np.radians(random.uniform(4, 8) + severity * random.uniform(0, MAX_TILT_DEGREES - 8))
    axis = random.uniform(0, 2 * np.pi)
    is_upright = random.random() > 0.3 * severity
    roll = random.normal(0, 0.07) if is_upright else random.uniform(-np.pi, np.pi)
    tilt_matrix = cv2.Rodrigues(tilt * np.array([np.cos(axis), np.sin(axis), 0]))[0]
    roll_matrix = cv2.Rodrigues(np.array([0, 0, roll]))[0]
    points = np.column_stack([corners, np.zeros(4)]) @ (roll_matrix @ tilt_matrix).T
    camera_distance = 1100
    return np.asarray(points[:, :2] / (1 + points[:, 2:] / camera_distance), np.float32)


def _apply_camera_defects(scene: Pixels, random: Generator, severity: float) -> Pixels:
    """Add glare, haze, a color cast, blur, noise and JPEG artifacts."""
    width, height = PHOTO_SIZE
    rows, columns = np.ogrid[:height, :width]
    glare_x, glare_y = random.uniform(0.2, 0.8, 2) * PHOTO_SIZE
    glare_width, glare_height = random.uniform(30, 220, 2)
    glare = np.exp(
        -(((columns - glare_x) / glare_width) ** 2) - ((rows - glare_y) / glare_height) ** 2
    )
    glare = (glare * random.uniform(0, 280) * severity).astype(np.float32)

    gain = 1 - severity * (random.uniform(0, 0.55) + random.uniform(-0.1, 0.1, 3))
    haze = severity * random.uniform(0, 45)
    image = scene * gain.astype(np.float32) + np.float32(haze) + glare[..., None]
    blurred = cv2.GaussianBlur(image, (0, 0), 0.5 + severity * 2.5 * random.random() ** 2)
    noise = random.standard_normal((height, width, 1), np.float32) * (1 + 4 * severity)
    pixels = np.clip(blurred + noise, 0, 255).astype(np.uint8)
    return decode_image(encode_jpeg(pixels, quality=int(random.integers(65, 90))))
