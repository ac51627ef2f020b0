"""Compares a reference image with the part of a photo that it was aligned to."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from vitrine.scans.recognition.alignment import Alignment
from vitrine.scans.recognition.features import REFERENCE_LONG_SIDE, THUMBNAIL_LONG_SIDE
from vitrine.scans.recognition.images import Pixels, convert_to_grayscale

_WINDOW_SIZE = (15, 15)
_MIN_TEXTURE_VARIANCE = 60.0
_CENTER_MARGIN = 0.2

Plane = NDArray[np.float32]


@dataclass(frozen=True)
class Appearance:
    """Correlations are local and normalized, so lighting and glare change them little."""

    correlation: float
    center_correlation: float
    color_correlation: float


def compare_appearance(photo: Pixels, thumbnail: Pixels, alignment: Alignment) -> Appearance:
    rectified, is_visible = _rectify_photo(photo, thumbnail, alignment)
    correlations, is_textured = _correlate_locally(rectified, thumbnail)
    is_compared = is_visible & is_textured

    # Banners and logos are at the edges of a box; its center identifies the game.
    height, width = is_visible.shape
    top, left = round(height * _CENTER_MARGIN), round(width * _CENTER_MARGIN)
    is_center = np.zeros_like(is_visible)
    is_center[top : height - top, left : width - left] = True

    return Appearance(
        correlation=_get_mean(correlations[is_compared]),
        center_correlation=_get_mean(correlations[is_compared & is_center]),
        color_correlation=_correlate_colors(rectified, thumbnail, is_visible & is_center),
    )


def _rectify_photo(
    photo: Pixels, thumbnail: Pixels, alignment: Alignment
) -> tuple[Pixels, NDArray[np.bool_]]:
    """Return the photo warped onto `thumbnail`, and a mask of the pixels inside the frame."""
    height, width = thumbnail.shape[:2]
    # Warping at twice the size, then averaging, avoids aliasing.
    scale = REFERENCE_LONG_SIDE / THUMBNAIL_LONG_SIDE / 2
    transform = alignment.transform @ np.diag([scale, scale, 1])
    size = (2 * width, 2 * height)
    flags = cv2.WARP_INVERSE_MAP | cv2.INTER_LINEAR
    warped = cv2.warpPerspective(
        photo, transform, size, flags=flags, borderMode=cv2.BORDER_REPLICATE
    )
    frame = np.ones(photo.shape[:2], np.uint8)
    is_visible = cv2.warpPerspective(frame, transform, size, flags=cv2.WARP_INVERSE_MAP)[::2, ::2]
    rectified = cv2.resize(warped, (width, height), interpolation=cv2.INTER_AREA)
    return np.asarray(rectified, np.uint8), is_visible > 0


def _correlate_locally(first: Pixels, second: Pixels) -> tuple[Plane, NDArray[np.bool_]]:
    """Return the correlation around each pixel, and a mask of where either image has texture."""
    first_plane, second_plane = _smooth_grayscale(first), _smooth_grayscale(second)
    first_mean, second_mean = _average_locally(first_plane), _average_locally(second_plane)
    first_variance = _average_locally(first_plane**2) - first_mean**2
    second_variance = _average_locally(second_plane**2) - second_mean**2
    covariance = _average_locally(first_plane * second_plane) - first_mean * second_mean
    correlations = covariance / np.sqrt((first_variance + 4) * (second_variance + 4))
    is_textured = np.maximum(first_variance, second_variance) > _MIN_TEXTURE_VARIANCE
    return np.asarray(correlations, np.float32), is_textured


def _correlate_colors(first: Pixels, second: Pixels, mask: NDArray[np.bool_]) -> float:
    """Return the correlation of the two images' chroma, which ignores a color cast."""
    first, second, mask = first[::3, ::3], second[::3, ::3], mask[::3, ::3]
    if not mask.any():
        return 0.0
    first_chroma, second_chroma = _get_chroma(first, mask), _get_chroma(second, mask)
    norm = np.sqrt(((first_chroma**2).mean() + 4) * ((second_chroma**2).mean() + 4))
    return float((first_chroma * second_chroma).mean() / norm)


def _get_chroma(image: Pixels, mask: NDArray[np.bool_]) -> Plane:
    converted = np.asarray(cv2.cvtColor(image, cv2.COLOR_RGB2YCrCb), np.float32)
    chroma = converted[..., 1:][mask]
    centered: Plane = chroma - chroma.mean(axis=0)
    return centered


def _smooth_grayscale(image: Pixels) -> Plane:
    plane = convert_to_grayscale(image).astype(np.float32)
    return np.asarray(cv2.GaussianBlur(plane, (0, 0), 1.0), np.float32)


def _average_locally(plane: Plane) -> Plane:
    return np.asarray(cv2.blur(plane, _WINDOW_SIZE), np.float32)


def _get_mean(values: Plane) -> float:
    return float(values.mean()) if values.size else 0.0
