"""Finds where a reference image lies in a photo."""

from dataclasses import dataclass

import cv2
import faiss
import numpy as np
from numpy.typing import NDArray

from vitrine.scans.recognition.features import Features, Photo, Reference

MIN_INLIER_COUNT = 5

_MAX_DISTANCE_RATIO = 0.88
_MAX_REPROJECTION_ERROR = 6.0
_MAX_ROTATION_ERROR = 30.0
_MAX_LOG_SCALE_ERROR = 0.6
_MIN_HOMOGRAPHY_MATCH_COUNT = 12
_MAX_FORESHORTENING = 2.2

Matrix = NDArray[np.float64]


@dataclass(frozen=True)
class Alignment:
    """`transform` maps reference coordinates to photo coordinates."""

    transform: Matrix
    outline: NDArray[np.float32]
    photo_inliers: NDArray[np.intp]
    reference_inliers: NDArray[np.intp]


def align_reference(photo: Photo, reference: Reference) -> Alignment | None:
    """Return the pose of `reference` in `photo`, or None when no plausible pose exists."""
    if min(len(photo.features), len(reference.features)) < MIN_INLIER_COUNT:
        return None
    photo_indices, reference_indices = _match_features(photo.features, reference.features)
    if len(photo_indices) < MIN_INLIER_COUNT:
        return None
    is_consistent = _find_consistent_matches(
        photo.features.keypoints[photo_indices], reference.features.keypoints[reference_indices]
    )
    photo_indices, reference_indices = (
        photo_indices[is_consistent],
        reference_indices[is_consistent],
    )
    if len(photo_indices) < MIN_INLIER_COUNT:
        return None

    source = reference.features.keypoints[reference_indices, :2]
    target = photo.features.keypoints[photo_indices, :2]
    width, height = reference.size
    corners = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32)
    # A few matches, or matches on a title logo alone, do not constrain a homography.
    for estimate_transform in (_estimate_homography, _estimate_affine_transform):
        transform = estimate_transform(source, target)
        if transform is None:
            continue
        outline = _transform_points(corners, transform)
        errors = np.linalg.norm(_transform_points(source, transform) - target, axis=1)
        is_inlier = errors < _MAX_REPROJECTION_ERROR
        if is_inlier.sum() >= MIN_INLIER_COUNT and _is_plausible_outline(outline, corners):
            return Alignment(
                transform, outline, photo_indices[is_inlier], reference_indices[is_inlier]
            )
    return None


def _match_features(
    photo: Features, reference: Features
) -> tuple[NDArray[np.intp], NDArray[np.intp]]:
    """Return the indices of unambiguous matches, with at most one per position on each side."""
    squared_distances, neighbors = faiss.knn(
        photo.descriptors.astype(np.float32), reference.descriptors.astype(np.float32), 2
    )
    nearest, second_nearest = squared_distances.T
    photo_indices = np.flatnonzero(nearest < _MAX_DISTANCE_RATIO**2 * second_nearest)
    photo_indices = photo_indices[np.argsort(nearest[photo_indices])]
    photo_indices = photo_indices[_find_first_per_position(reference, neighbors[photo_indices, 0])]
    photo_indices = photo_indices[_find_first_per_position(photo, photo_indices)]
    return photo_indices, neighbors[photo_indices, 0]


def _find_first_per_position(features: Features, indices: NDArray[np.intp]) -> NDArray[np.intp]:
    x, y = features.keypoints[indices, :2].astype(int).T
    return np.sort(np.unique(y << 16 | x, return_index=True)[1])


def _find_consistent_matches(
    photo_keypoints: NDArray[np.float32], reference_keypoints: NDArray[np.float32]
) -> NDArray[np.bool_]:
    """Return a mask of the largest set of matches that agree on rotation, scale and position."""
    rotations = np.radians(photo_keypoints[:, 3] - reference_keypoints[:, 3])
    log_scales = np.log2(photo_keypoints[:, 2] / reference_keypoints[:, 2])
    agreements = np.cos(rotations[:, None] - rotations) > np.cos(np.radians(_MAX_ROTATION_ERROR))
    agreements &= np.abs(log_scales[:, None] - log_scales) < _MAX_LOG_SCALE_ERROR

    # As complex numbers, one multiplication rotates and scales a point.
    source = reference_keypoints[:, 0] + 1j * reference_keypoints[:, 1]
    target = photo_keypoints[:, 0] + 1j * photo_keypoints[:, 1]
    predicted = (source - source[:, None]) * (2**log_scales * np.exp(1j * rotations))[:, None]
    agreements &= np.abs(target - target[:, None] - predicted) < 0.5 * np.abs(predicted) + 10
    mask: NDArray[np.bool_] = agreements[agreements.sum(axis=1).argmax()]
    return mask


def _estimate_homography(source: NDArray[np.float32], target: NDArray[np.float32]) -> Matrix | None:
    if len(source) < _MIN_HOMOGRAPHY_MATCH_COUNT:
        return None
    transform, _ = cv2.findHomography(
        source, target, cv2.USAC_MAGSAC, _MAX_REPROJECTION_ERROR, maxIters=500
    )
    return None if transform is None else np.asarray(transform, np.float64)


def _estimate_affine_transform(
    source: NDArray[np.float32], target: NDArray[np.float32]
) -> Matrix | None:
    transform, _ = cv2.estimateAffine2D(
        source, target, ransacReprojThreshold=_MAX_REPROJECTION_ERROR, maxIters=300
    )
    return None if transform is None else np.vstack([transform, (0.0, 0.0, 1.0)], dtype=np.float64)


def _transform_points(points: NDArray[np.float32], transform: Matrix) -> NDArray[np.float32]:
    return np.asarray(cv2.perspectiveTransform(points[None], transform)[0], np.float32)


def _is_plausible_outline(outline: NDArray[np.float32], corners: NDArray[np.float32]) -> bool:
    """Whether a camera could see `corners` as `outline`: convex, not mirrored, not squashed."""
    sides = np.roll(outline, -1, axis=0) - outline
    next_sides = np.roll(sides, -1, axis=0)
    turns = sides[:, 0] * next_sides[:, 1] - sides[:, 1] * next_sides[:, 0]
    lengths = np.linalg.norm(sides, axis=1)
    scales = lengths / np.linalg.norm(np.roll(corners, -1, axis=0) - corners, axis=1)
    has_open_corners = (turns > 0.5 * lengths * np.roll(lengths, -1)).all()
    return bool(has_open_corners and scales.max() < _MAX_FORESHORTENING * scales.min())
