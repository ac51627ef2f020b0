"""Reads a directory of real covers and labelled photos, and indexes it in memory.

The directory holds `covers/covers.tsv` (path, system, name), `photos/labels.tsv` (path, name,
expected) and further reference images in `photos/*_reference/`.
"""

import csv
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path

from rich.progress import track

from vitrine.scans.recognition.evidence import Match, verify_references
from vitrine.scans.recognition.features import (
    REFERENCE_LONG_SIDE,
    Photo,
    Reference,
    deserialize_reference,
    extract_reference,
    serialize_reference,
)
from vitrine.scans.recognition.images import Pixels, decode_image, resize_long_side
from vitrine.scans.recognition.index import TRAINING_REFERENCE_COUNT, FeatureIndex, get_cell_bits

SAME_ART_CORRELATION = 0.5
SAME_ART_COVERAGE = 0.25
_MIN_SUSPECT_CORRELATION = 0.15


@dataclass(frozen=True)
class LabelledImage:
    """`title_key` is None for a photo of a box that has no reference image."""

    path: Path
    title_key: str | None

    def read_pixels(self) -> Pixels:
        return decode_image(self.path.read_bytes())


def list_covers(data_directory: Path) -> list[LabelledImage]:
    directory = data_directory / "covers"
    return [
        LabelledImage(directory / row["path"], _get_title_key(row["name"]))
        for row in _read_rows(directory / "covers.tsv")
    ]


def list_other_references(data_directory: Path) -> list[LabelledImage]:
    rows = _read_rows(data_directory / "photos/labels.tsv")
    names = {data_directory / row["expected"]: row["name"] for row in rows}
    return [
        LabelledImage(path, _get_title_key(names.get(path, path.stem)))
        for path in sorted(data_directory.glob("photos/*_reference/*"))
    ]


def list_photos(data_directory: Path, references: Iterable[LabelledImage]) -> list[LabelledImage]:
    title_keys = {reference.path: reference.title_key for reference in references}
    return [
        LabelledImage(
            data_directory / "photos" / row["path"],
            title_keys[data_directory / row["expected"]] if row["expected"] else None,
        )
        for row in _read_rows(data_directory / "photos/labels.tsv")
    ]


def extract_references(images: Sequence[LabelledImage]) -> list[Reference]:
    """Each reference goes through serialization, which is lossy, as it does in production."""
    return [
        deserialize_reference(serialize_reference(extract_reference(image.read_pixels())))
        for image in track(images, "Reading covers")
    ]


def train_index(references: Sequence[Reference], capacity: int) -> FeatureIndex:
    """Return an empty index with cells sized for `capacity` references."""
    samples = references[:: max(1, len(references) // TRAINING_REFERENCE_COUNT)]
    return FeatureIndex.train_cells(samples, get_cell_bits(capacity))


def build_index(references: Sequence[Reference]) -> FeatureIndex:
    """Index `references` under their positions."""
    index = train_index(references, capacity=len(references))
    for reference_id, reference in enumerate(references):
        index.add_reference(reference_id, reference)
    return index


def find_same_art(
    cover: LabelledImage, matches: Iterable[Match], references: Sequence[Reference]
) -> set[int]:
    """Return the ids among `matches` that have the art of `cover`, whatever their name.

    A game is often renamed in another region, which release names alone do not reveal.
    """
    candidates = {
        match.reference_id: references[match.reference_id]
        for match in matches
        if match.appearance.center_correlation >= _MIN_SUSPECT_CORRELATION
    }
    if not candidates:
        return set()
    image = resize_long_side(cover.read_pixels(), REFERENCE_LONG_SIDE)
    flat_cover = Photo(extract_reference(image).features, image)
    return {
        match.reference_id
        for match in verify_references(flat_cover, candidates)
        if match.appearance.center_correlation >= SAME_ART_CORRELATION
        and match.coverage >= SAME_ART_COVERAGE
    }


def _read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE))


def _get_title_key(release_name: str) -> str:
    """Reduce a release name to its title, without tags, case or punctuation."""
    return re.sub(r"\(.*?\)|\[.*?\]|[\W_]", "", release_name).lower()
