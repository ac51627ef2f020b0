"""Verifies a short list of references against a photo, and measures the evidence for each."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import NamedTuple

import cv2
import numpy as np
from numpy.typing import NDArray

from vitrine.scans.recognition.alignment import Alignment, align_reference
from vitrine.scans.recognition.appearance import Appearance, compare_appearance
from vitrine.scans.recognition.features import PHOTO_FEATURE_COUNT, Photo, Reference

_COVERAGE_GRID_SIZE = 6


@dataclass(frozen=True)
class Match:
    """A reference that was found in a photo."""

    reference_id: int
    photo_inliers: NDArray[np.intp]
    coverage: float
    center_offset: float
    appearance: Appearance


class Evidence(NamedTuple):
    """The inputs of the confidence model."""

    log_inlier_count: float
    log_distinctive_inlier_count: float
    coverage: float
    center_offset: float
    center_correlation: float
    color_correlation: float


def verify_references(photo: Photo, references: Mapping[int, Reference]) -> list[Match]:
    """Return a match for each of `references`, keyed by id, that can be aligned with `photo`."""
    return [
        Match(
            reference_id=reference_id,
            photo_inliers=alignment.photo_inliers,
            coverage=_measure_coverage(reference, alignment),
            center_offset=_measure_center_offset(photo, alignment),
            appearance=compare_appearance(photo.image, reference.thumbnail, alignment),
        )
        for reference_id, reference in references.items()
        if (alignment := align_reference(photo, reference))
    ]


def measure_evidence(matches: Sequence[Match], title_keys: Mapping[int, str]) -> list[Evidence]:
    """Return the evidence for each match. `title_keys` groups the reference ids of one title."""
    inliers_by_title: dict[str, set[int]] = defaultdict(set)
    for match in matches:
        inliers_by_title[title_keys[match.reference_id]].update(match.photo_inliers.tolist())
    # A photo feature that several titles explain is a shared logo, and says little about any.
    title_counts = np.zeros(PHOTO_FEATURE_COUNT)
    for inliers in inliers_by_title.values():
        title_counts[list(inliers)] += 1

    return [
        Evidence(
            log_inlier_count=float(np.log(len(match.photo_inliers))),
            log_distinctive_inlier_count=float(
                np.log1p((title_counts[match.photo_inliers] ** -2).sum())
            ),
            coverage=match.coverage,
            center_offset=match.center_offset,
            center_correlation=match.appearance.center_correlation,
            color_correlation=match.appearance.color_correlation,
        )
        for match in matches
    ]


def _measure_coverage(reference: Reference, alignment: Alignment) -> float:
    """Return the fraction of the reference's grid cells that hold an inlier."""
    points = reference.features.keypoints[alignment.reference_inliers, :2]
    cells = (points / reference.size * _COVERAGE_GRID_SIZE).astype(int)
    return len(np.unique(cells, axis=0)) / _COVERAGE_GRID_SIZE**2


def _measure_center_offset(photo: Photo, alignment: Alignment) -> float:
    """Return the distance from the photo's center to the box, over the photo's short side."""
    height, width = photo.image.shape[:2]
    signed_distance = cv2.pointPolygonTest(alignment.outline, (width / 2, height / 2), True)
    return float(np.clip(-signed_distance / min(height, width), 0, 0.5))
