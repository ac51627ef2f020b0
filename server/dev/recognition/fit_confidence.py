"""Fits the confidence model on simulated photos and writes confidence_model.json.

Usage: python -m dev.recognition.fit_confidence <data directory>
"""

import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import typer
from numpy.typing import NDArray
from rich.progress import track

from dev.recognition.dataset import (
    LabelledImage,
    build_index,
    extract_references,
    find_same_art,
    list_covers,
)
from dev.recognition.simulator import simulate_other_edition, simulate_photo
from vitrine.scans.recognition.evidence import Evidence, Match, measure_evidence, verify_references
from vitrine.scans.recognition.features import Photo, Reference, extract_photo
from vitrine.scans.recognition.ranking import MODEL_PATH
from vitrine.scans.recognition.threads import use_one_core

PHOTO_COUNT = 1500
OTHER_EDITION_SHARE = 0.3
# Naming a wrong game costs more than asking the user to choose.
UNINDEXED_WEIGHT = 1.5
LONE_TITLE_WEIGHT = 0.5
REGULARIZATION = 0.05
ITERATION_COUNT = 40


@dataclass(frozen=True)
class Example:
    """One query: the evidence for each match, its title, and the title that was photographed."""

    evidence: list[Evidence]
    title_keys: list[str]
    expected_title_key: str
    weight: float


@dataclass(frozen=True)
class Query:
    photo: Photo
    cover_index: int
    neighbor_indices: list[int]


def simulate_query(covers: Sequence[LabelledImage], seed: int) -> Query:
    """Return a simulated photo of a random cover, with up to three others around it."""
    random = np.random.default_rng(seed)
    cover_index, frame_index, *neighbor_indices = random.choice(
        len(covers), 5, replace=False
    ).tolist()
    cover = covers[cover_index].read_pixels()
    if random.random() < OTHER_EDITION_SHARE:
        cover = simulate_other_edition(cover, covers[frame_index].read_pixels(), random)
    neighbor_indices = neighbor_indices[: random.integers(4)]
    neighbors = [covers[index].read_pixels() for index in neighbor_indices]
    image = simulate_photo(cover, neighbors, random, severity=random.uniform(0.3, 1))
    return Query(extract_photo(image), cover_index, neighbor_indices)


def drop_ambiguous_matches(
    query: Query,
    matches: Sequence[Match],
    covers: Sequence[LabelledImage],
    references: Sequence[Reference],
) -> list[Match]:
    """Drop the matches that are neither right nor wrong: neighbors, and renamed releases."""
    expected = covers[query.cover_index].title_key
    others = [match for match in matches if covers[match.reference_id].title_key != expected]
    neighbor_titles = {covers[index].title_key for index in query.neighbor_indices}
    dropped_ids = {
        match.reference_id
        for match in others
        if covers[match.reference_id].title_key in neighbor_titles
    }
    for index in (query.cover_index, *query.neighbor_indices):
        dropped_ids |= find_same_art(covers[index], others, references)
    return [match for match in matches if match.reference_id not in dropped_ids]


def build_examples(
    cover_index: int, matches: Sequence[Match], title_keys: Mapping[int, str]
) -> list[Example]:
    """Read one photo several ways: its cover is indexed, only other releases are, or none is."""
    expected = title_keys[cover_index]
    other_releases = [match for match in matches if match.reference_id != cover_index]
    other_titles = [match for match in matches if title_keys[match.reference_id] != expected]
    # With one cover of a console in the index, nothing shows that its banner is not distinctive.
    lone_title = sorted(other_titles, key=lambda match: len(match.photo_inliers))[-1:]
    cases = [(matches, 1.0), (other_titles, UNINDEXED_WEIGHT), (lone_title, LONE_TITLE_WEIGHT)]
    if len(other_releases) > len(other_titles):
        cases.append((other_releases, 1.0))
    return [
        Example(
            evidence=measure_evidence(case_matches, title_keys),
            title_keys=[title_keys[match.reference_id] for match in case_matches],
            expected_title_key=expected,
            weight=weight,
        )
        for case_matches, weight in cases
        if case_matches
    ]


def fit_coefficients(examples: Sequence[Example]) -> NDArray[np.float64]:
    """Maximize the likelihood by damped Newton steps. The last coefficient is the intercept."""
    coefficients = np.zeros(len(Evidence._fields) + 1)
    for _ in range(ITERATION_COUNT):
        gradient = REGULARIZATION * coefficients
        hessian = REGULARIZATION * np.eye(len(coefficients))
        for example in examples:
            rows, expected_row = _select_best_rows(example, coefficients)
            odds = np.exp(rows @ coefficients)
            probabilities = odds / (1 + odds.sum())
            mean_row = probabilities @ rows
            covariance = (rows.T * probabilities) @ rows - np.outer(mean_row, mean_row)
            gradient += example.weight * (mean_row - expected_row)
            hessian += example.weight * covariance
        coefficients -= 0.5 * np.linalg.solve(hessian, gradient)
    return coefficients


def write_model(coefficients: NDArray[np.float64]) -> None:
    *weights, intercept = coefficients.round(3).tolist()
    model = {"weights": Evidence(*weights)._asdict(), "intercept": intercept}
    MODEL_PATH.write_text(json.dumps(model, indent=2) + "\n")


def _select_best_rows(
    example: Example, coefficients: NDArray[np.float64]
) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """Return the best row of each title, and the expected one (zeros for "none of them")."""
    rows = np.column_stack([example.evidence, np.ones(len(example.evidence))])
    best_rows = {
        example.title_keys[index]: rows[index] for index in np.argsort(rows @ coefficients)
    }
    expected_row = best_rows.get(example.expected_title_key, np.zeros(len(coefficients)))
    return np.array(list(best_rows.values())), expected_row


def fit_confidence(data_directory: Path) -> None:
    use_one_core()
    covers = list_covers(data_directory)
    title_keys = {index: str(cover.title_key) for index, cover in enumerate(covers)}
    references = extract_references(covers)
    index = build_index(references)
    examples = []
    for seed in track(range(PHOTO_COUNT), "Simulating photos"):
        query = simulate_query(covers, seed)
        short_list = {key: references[key] for key in index.find_short_list(query.photo)}
        matches = verify_references(query.photo, short_list)
        matches = drop_ambiguous_matches(query, matches, covers, references)
        examples += build_examples(query.cover_index, matches, title_keys)
    write_model(fit_coefficients(examples))


if __name__ == "__main__":
    typer.run(fit_confidence)
