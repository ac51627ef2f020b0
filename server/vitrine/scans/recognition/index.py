"""The inverted index of reference features, which narrows a photo down to a short list."""

import math
from collections.abc import Sequence
from pathlib import Path
from typing import Self

import faiss
import numpy as np
from numpy.typing import NDArray

from vitrine.scans.recognition.features import (
    DESCRIPTOR_LENGTH,
    REFERENCE_LONG_SIDE,
    Features,
    Photo,
    Reference,
)

INDEXED_FEATURE_COUNT = 300
TRAINING_REFERENCE_COUNT = 500
SHORT_LIST_LENGTH = 30

_REDUCED_LENGTH = 64
_CODE_LENGTH = 16
_MIN_TRAINING_DESCRIPTOR_COUNT = 2048
_FEATURES_PER_CELL = 100
_PROBED_CELL_COUNT = 24
# Bounds the work per photo feature, which keeps the query time flat as the index grows.
_MAX_COMPARED_CODE_COUNT = 5000
_NEIGHBOR_COUNT = 10
_ANGLE_BIN_COUNT = 8
_SCALE_BINS_PER_OCTAVE = 1.5

# The 64-bit id of an indexed feature is this record, so the index needs no side table.
FEATURE_RECORD = np.dtype(
    [("x", "u1"), ("y", "u1"), ("log_size", "u1"), ("angle", "u1"), ("reference_id", "<i4")]
)
_POSITION_STEP = REFERENCE_LONG_SIDE / 255
_LOG_SIZE_STEP = 1 / 24
_ANGLE_STEP = 360 / 256


def get_cell_bits(reference_count: int) -> int:
    """Return the size class of an index: it has 2**bits x 2**bits cells."""
    cell_count = max(1, reference_count * INDEXED_FEATURE_COUNT / _FEATURES_PER_CELL)
    return min(10, max(3, round(math.log2(cell_count) / 2)))


class FeatureIndex:
    """A faiss inverted multi-index of product-quantized descriptors."""

    def __init__(self, faiss_index: faiss.Index) -> None:
        self.faiss_index = faiss_index
        cells = faiss.extract_index_ivf(faiss_index)
        cells.nprobe = _PROBED_CELL_COUNT
        cells.max_codes = _MAX_COMPARED_CODE_COUNT

    @classmethod
    def train_cells(cls, samples: Sequence[Reference], cell_bits: int) -> Self:
        """Return an empty index whose quantizers are fitted to `samples`."""
        reduction = faiss.PCAMatrix(DESCRIPTOR_LENGTH, _REDUCED_LENGTH)
        # Gives every sub-quantizer an equal share of the variance.
        reduction.balanced_bins = _CODE_LENGTH
        cell_quantizer = faiss.MultiIndexQuantizer(_REDUCED_LENGTH, 2, cell_bits)
        cells = faiss.IndexIVFPQ(cell_quantizer, _REDUCED_LENGTH, 4**cell_bits, _CODE_LENGTH, 8)
        cells.quantizer_trains_alone = chr(1)  # A C++ char; a multi-index requires 1.
        for quantizer in (cells.pq, cell_quantizer.pq):
            quantizer.cp.niter = 10
            quantizer.cp.min_points_per_centroid = 1
        faiss_index = faiss.IndexPreTransform(reduction, cells)
        faiss_index.train(_collect_training_descriptors(samples))
        return cls(faiss_index)

    @classmethod
    def read_file(cls, path: Path) -> Self:
        """Load the index into memory, to add to it."""
        return cls(faiss.read_index(str(path)))

    @classmethod
    def map_file(cls, path: Path) -> Self:
        """Open the index read-only. Processes that map the same file share its memory."""
        return cls(faiss.read_index(str(path), faiss.IO_FLAG_MMAP | faiss.IO_FLAG_READ_ONLY))

    def write_file(self, path: Path) -> None:
        faiss.write_index(self.faiss_index, str(path))

    def add_reference(self, reference_id: int, reference: Reference) -> None:
        keypoints = reference.features.keypoints[:INDEXED_FEATURE_COUNT]
        descriptors = reference.features.descriptors[:INDEXED_FEATURE_COUNT]
        records = np.zeros(len(keypoints), FEATURE_RECORD)
        records["x"] = keypoints[:, 0] / _POSITION_STEP
        records["y"] = keypoints[:, 1] / _POSITION_STEP
        records["log_size"] = np.log2(keypoints[:, 2]) / _LOG_SIZE_STEP
        records["angle"] = keypoints[:, 3] % 360 / _ANGLE_STEP
        records["reference_id"] = reference_id
        self.faiss_index.add_with_ids(descriptors.astype(np.float32), records.view(np.int64))

    def find_short_list(self, photo: Photo, length: int = SHORT_LIST_LENGTH) -> list[int]:
        """Return the ids of the references most likely to be in `photo`, best first."""
        if len(photo.features) == 0:
            return []
        descriptors = photo.features.descriptors.astype(np.float32)
        distances, feature_ids = self.faiss_index.search(descriptors, _NEIGHBOR_COUNT)
        is_found = feature_ids >= 0
        distances = np.sqrt(np.maximum(np.where(is_found, distances, 0), 0))
        # A neighbor counts by its lead over the last one. A console banner or a rating logo is
        # on many covers, so all of its neighbors are equally near and it weighs almost nothing.
        weights = distances.max(axis=1, keepdims=True) - distances + 1
        photo_indices = np.nonzero(is_found)[0]
        records = feature_ids[is_found].view(FEATURE_RECORD)
        return _rank_by_votes(photo.features, photo_indices, records, weights[is_found])[:length]


def _collect_training_descriptors(samples: Sequence[Reference]) -> NDArray[np.float32]:
    """Stack the descriptors of `samples`, padded with random ones when there are too few."""
    blocks = [sample.features.descriptors[:INDEXED_FEATURE_COUNT] for sample in samples]
    missing_count = max(0, _MIN_TRAINING_DESCRIPTOR_COUNT - sum(len(block) for block in blocks))
    padding = np.random.default_rng(0).integers(0, 80, (missing_count, DESCRIPTOR_LENGTH))
    return np.concatenate([*blocks, padding], dtype=np.float32)


def _rank_by_votes(
    photo_features: Features,
    photo_indices: NDArray[np.intp],
    records: NDArray[np.void],
    weights: NDArray[np.float32],
) -> list[int]:
    """Rank references by their largest set of neighbors that agree on rotation and scale."""
    keypoints = photo_features.keypoints[photo_indices]
    rotations = (keypoints[:, 3] - records["angle"] * _ANGLE_STEP) / 360 * _ANGLE_BIN_COUNT
    log_scales = np.log2(keypoints[:, 2]) - records["log_size"] * _LOG_SIZE_STEP
    reference_ids = records["reference_id"].astype(np.int64)

    # Each neighbor votes in the two nearest bins of both dimensions.
    angle_steps, scale_steps = np.indices((2, 2)).reshape(2, 4, 1)
    angle_bins = (np.floor(rotations).astype(int) + angle_steps) % _ANGLE_BIN_COUNT
    scale_bins = (np.floor(log_scales * _SCALE_BINS_PER_OCTAVE).astype(int) + scale_steps) % 32
    bin_keys = (reference_ids << 8 | angle_bins << 5 | scale_bins).ravel()
    unique_keys, bin_indices = np.unique(bin_keys, return_inverse=True)

    # A repeated pattern would vote many times with one feature of the reference.
    _, feature_indices, repeat_counts = np.unique(
        records.view(np.int64), return_inverse=True, return_counts=True
    )
    totals = np.bincount(bin_indices, np.tile(weights / repeat_counts[feature_indices], 4))
    return list(dict.fromkeys((unique_keys[np.argsort(-totals)] >> 8).tolist()))
