from uuid import UUID

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.demo.catalog import read_demo_games
from dev.recognition.dataset import build_index
from dev.recognition.simulator import simulate_photo
from vitrine.catalog.consoles import CONSOLES
from vitrine.catalog.cover_art.painter import paint_cover
from vitrine.scans.recognition.evidence import verify_references
from vitrine.scans.recognition.features import (
    deserialize_reference,
    extract_photo,
    extract_reference,
    serialize_reference,
)
from vitrine.scans.recognition.ranking import CANDIDATE_COUNT, CONFIDENCE_THRESHOLD, rank_titles
from vitrine.scans.recognition.threads import use_one_core
from vitrine.scans.recognizer import StoredReference, group_by_title

INDEXED_COUNT = 16
UNINDEXED_COUNT = 4


@pytest.fixture(scope="module")
def covers():
    releases = [game.release for game in read_demo_games()[::15]][: INDEXED_COUNT + UNINDEXED_COUNT]
    return [
        np.asarray(
            paint_cover(
                UUID(int=n), game.title, game.console_id, CONSOLES[game.console_id].name, 480
            )
        )
        for n, game in enumerate(releases)
    ]


@pytest.fixture(scope="module")
def recognize_image(covers):
    """Titles are the positions of their covers."""
    use_one_core()
    references = [extract_reference(cover) for cover in covers[:INDEXED_COUNT]]
    index = build_index(references)

    def rank_image(image):
        photo = extract_photo(image)
        short_list = {key: references[key] for key in index.find_short_list(photo)}
        return rank_titles(verify_references(photo, short_list), {key: key for key in short_list})

    return rank_image


def photograph_cover(cover, neighbors=(), seed=0):
    return simulate_photo(cover, neighbors, np.random.default_rng(seed), severity=0.6)


def list_asserted_titles(titles):
    return [title.title_key for title in titles if title.confidence >= CONFIDENCE_THRESHOLD]


@pytest.mark.parametrize("position", range(0, INDEXED_COUNT, 3))
def test_simulated_photo_is_recognized(recognize_image, covers, position):
    titles = recognize_image(photograph_cover(covers[position], seed=position))

    assert list_asserted_titles(titles) == [position]


@pytest.mark.parametrize("position", range(INDEXED_COUNT, INDEXED_COUNT + UNINDEXED_COUNT))
def test_unindexed_box_is_not_asserted(recognize_image, covers, position):
    titles = recognize_image(photograph_cover(covers[position], seed=position))

    assert list_asserted_titles(titles) == []


@pytest.mark.parametrize("quarter_turn_count", [1, 2])
def test_rotation_does_not_matter(recognize_image, covers, quarter_turn_count):
    photo = np.rot90(photograph_cover(covers[1]), quarter_turn_count)

    assert list_asserted_titles(recognize_image(np.ascontiguousarray(photo))) == [1]


def test_centered_box_wins_over_its_neighbors(recognize_image, covers):
    titles = recognize_image(photograph_cover(covers[4], neighbors=covers[5:7]))

    assert list_asserted_titles(titles) == [4]


def test_box_beside_the_guide_is_offered_but_not_asserted(recognize_image, covers):
    photo = np.pad(covers[2], ((60, 60), (20, 760), (0, 0)), constant_values=90)

    titles = recognize_image(photo)

    assert (titles[0].title_key, list_asserted_titles(titles)) == (2, [])


def test_confidences_are_ordered_probabilities(recognize_image, covers):
    confidences = [title.confidence for title in recognize_image(photograph_cover(covers[0]))]

    assert confidences == sorted(confidences, reverse=True)
    assert len(confidences) <= CANDIDATE_COUNT
    assert sum(confidences) < 1


@settings(max_examples=8)
@given(st.integers(1, 1200), st.integers(1, 40), st.sampled_from([1, 256]))
def test_blank_or_noisy_image_of_any_shape_asserts_nothing(recognize_image, width, height, levels):
    image = np.random.default_rng(0).integers(0, levels, (height, width, 3), np.uint8)

    assert list_asserted_titles(recognize_image(image)) == []


def test_blank_cover_can_be_indexed():
    reference = extract_reference(np.zeros((300, 200, 3), np.uint8))

    assert build_index([reference]).faiss_index.ntotal == 0


def test_serialization_keeps_the_descriptors(covers):
    reference = extract_reference(covers[0])

    restored = deserialize_reference(serialize_reference(reference))

    assert np.array_equal(restored.features.descriptors, reference.features.descriptors)


@given(st.lists(st.tuples(st.integers(0, 4), st.sampled_from("abcde")), max_size=10))
def test_references_of_one_work_or_title_share_a_group(pairs):
    references = [
        StoredReference(id_, b"", UUID(int=id_), UUID(int=work), title)
        for id_, (work, title) in enumerate(pairs)
    ]

    groups = group_by_title(references)

    assert all(
        groups[first.id] == groups[second.id]
        for first in references
        for second in references
        if first.work_id == second.work_id or first.title_key == second.title_key
    )
