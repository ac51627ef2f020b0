"""RootSIFT features of reference images and photos, and their serialization."""

import io
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from vitrine.scans.recognition.images import (
    Pixels,
    convert_to_grayscale,
    decode_image,
    encode_jpeg,
    resize_long_side,
)

REFERENCE_LONG_SIDE = 480
REFERENCE_FEATURE_COUNT = 600
THUMBNAIL_LONG_SIDE = 192
PHOTO_LONG_SIDE = 900
PHOTO_FEATURE_COUNT = 1500
DESCRIPTOR_LENGTH = 128

_GRID_SIZE = 4


@dataclass(frozen=True)
class Features:
    """Keypoints, best first. A row of `keypoints` is x, y, size and angle in degrees."""

    keypoints: NDArray[np.float32]
    descriptors: NDArray[np.uint8]

    def __len__(self) -> int:
        return len(self.keypoints)


@dataclass(frozen=True)
class Reference:
    """What is kept of a box's front. Coordinates refer to a long side of REFERENCE_LONG_SIDE."""

    features: Features
    thumbnail: Pixels

    @property
    def size(self) -> tuple[float, float]:
        """Width and height, in keypoint coordinates."""
        height, width = self.thumbnail.shape[:2]
        scale = REFERENCE_LONG_SIDE / THUMBNAIL_LONG_SIDE
        return width * scale, height * scale


@dataclass(frozen=True)
class Photo:
    """A query. Coordinates refer to `image`."""

    features: Features
    image: Pixels


def extract_reference(image: Pixels) -> Reference:
    resized = resize_long_side(image, REFERENCE_LONG_SIDE)
    features, strengths = _detect_features(resized)
    order = _order_across_grid(features, strengths, resized)
    return Reference(
        features=_select_features(features, order[:REFERENCE_FEATURE_COUNT]),
        thumbnail=resize_long_side(image, THUMBNAIL_LONG_SIDE),
    )


def extract_photo(image: Pixels) -> Photo:
    """Extract the features of a photo, favoring its center, where the framing guide is."""
    resized = resize_long_side(image, PHOTO_LONG_SIDE)
    features, strengths = _detect_features(resized)
    height, width = resized.shape[:2]
    offsets = features.keypoints[:, :2] / (width, height) - 0.5
    center_weights = np.exp(-2 * (offsets**2).sum(axis=1))
    order = np.argsort(-strengths * center_weights)
    return Photo(_select_features(features, order[:PHOTO_FEATURE_COUNT]), resized)


def serialize_reference(reference: Reference) -> bytes:
    buffer = io.BytesIO()
    np.savez(
        buffer,
        keypoints=reference.features.keypoints.astype(np.float16),
        descriptors=reference.features.descriptors,
        thumbnail=np.frombuffer(encode_jpeg(reference.thumbnail, quality=85), np.uint8),
    )
    return buffer.getvalue()


def deserialize_reference(content: bytes) -> Reference:
    with np.load(io.BytesIO(content)) as arrays:
        features = Features(arrays["keypoints"].astype(np.float32), arrays["descriptors"])
        return Reference(features, decode_image(arrays["thumbnail"].tobytes()))


def _detect_features(image: Pixels) -> tuple[Features, NDArray[np.float64]]:
    """Return every feature with its strength. Tiny keypoints do not survive a blurred photo."""
    detector = cv2.SIFT.create(contrastThreshold=0.02)
    keypoints, descriptors = detector.detectAndCompute(_stretch_contrast(image), None)
    histograms = np.asarray(descriptors if keypoints else [], np.float32)
    histograms = histograms.reshape(-1, DESCRIPTOR_LENGTH)
    roots = np.sqrt(histograms / np.maximum(histograms.sum(axis=1, keepdims=True), 1))
    geometry = [(*keypoint.pt, keypoint.size, keypoint.angle) for keypoint in keypoints]
    features = Features(
        keypoints=np.array(geometry, np.float32).reshape(-1, 4),
        descriptors=np.minimum(roots * 512, 255).astype(np.uint8),
    )
    strengths = [keypoint.response * min(keypoint.size, 10) for keypoint in keypoints]
    return features, np.array(strengths)


def _stretch_contrast(image: Pixels) -> Pixels:
    """Return `image` in grayscale over the full range, so that a dim photo keeps its keypoints."""
    grayscale = convert_to_grayscale(image)
    low, high = np.percentile(grayscale[::4, ::4], (0.5, 99.5))
    stretched = (grayscale - np.float32(low)) * np.float32(255 / max(high - low, 64))
    return np.asarray(np.clip(stretched, 0, 255), np.uint8)


def _order_across_grid(
    features: Features, strengths: NDArray[np.float64], image: Pixels
) -> NDArray[np.intp]:
    """Order features by strength within their grid cell, so that no logo takes the whole budget."""
    height, width = image.shape[:2]
    columns, rows = (features.keypoints[:, :2] / (width, height) * _GRID_SIZE).astype(int).T
    cells = rows * _GRID_SIZE + columns
    ranks = np.zeros(len(features))
    for cell in np.unique(cells):
        members = np.flatnonzero(cells == cell)
        ranks[members[np.argsort(-strengths[members])]] = np.arange(len(members))
    return np.argsort(-strengths / np.sqrt(ranks + 4))


def _select_features(features: Features, indices: NDArray[np.intp]) -> Features:
    return Features(features.keypoints[indices], features.descriptors[indices])
