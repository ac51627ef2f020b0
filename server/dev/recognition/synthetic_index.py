"""Builds an index of catalog size from a few thousand real covers, to measure time and memory."""

from collections.abc import Sequence
from pathlib import Path
from typing import Any, cast

import faiss
import numpy as np

from dev.recognition.dataset import train_index
from vitrine.scans.recognition.features import Reference
from vitrine.scans.recognition.index import FEATURE_RECORD, INDEXED_FEATURE_COUNT, FeatureIndex

_CELLS_PER_DESCRIPTOR = 8


def write_synthetic_index(references: Sequence[Reference], cover_count: int, path: Path) -> None:
    """Write `references` under their positions, among random features up to `cover_count`."""
    index = train_index(references, capacity=cover_count)
    _add_random_features(index, references, cover_count)
    for reference_id, reference in enumerate(references):
        index.add_reference(reference_id, reference)
    index.write_file(path)


def _add_random_features(
    index: FeatureIndex, references: Sequence[Reference], cover_count: int
) -> None:
    """Fill each cell as densely as real descriptors do, so that queries meet the fullest ones."""
    cells = faiss.extract_index_ivf(index.faiss_index)
    lists = cast(faiss.InvertedLists, cells.invlists)
    # The type stubs declare a list, but faiss returns a C++ vector.
    reduction = cast(Any, index.faiss_index).chain.at(0)
    densities = np.zeros(cells.nlist)
    for reference in references:
        descriptors = reference.features.descriptors[:INDEXED_FEATURE_COUNT].astype(np.float32)
        _, cell_ids = cells.quantizer.search(reduction.apply(descriptors), _CELLS_PER_DESCRIPTOR)
        np.add.at(densities, cell_ids, 1)

    random = np.random.default_rng(0)
    feature_count = (cover_count - len(references)) * INDEXED_FEATURE_COUNT
    for cell_id, size in enumerate(random.multinomial(feature_count, densities / densities.sum())):
        if size == 0:
            continue
        feature_ids = random.integers(0, 2**32, size)
        feature_ids.view(FEATURE_RECORD)["reference_id"] = random.integers(
            len(references), cover_count, size
        )
        codes = random.integers(0, 256, (size, cells.code_size), np.uint8)
        lists.add_entries(cell_id, int(size), faiss.swig_ptr(feature_ids), faiss.swig_ptr(codes))
    cells.ntotal = index.faiss_index.ntotal = feature_count
