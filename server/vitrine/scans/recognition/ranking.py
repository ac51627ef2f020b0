"""Ranks titles by confidence, with a multinomial logistic model that includes "none of them"."""

import json
import math
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np

from vitrine.scans.recognition.evidence import Evidence, Match, measure_evidence

MODEL_PATH = Path(__file__).with_name("confidence_model.json")

CONFIDENCE_THRESHOLD = 0.5
CANDIDATE_COUNT = 3

# Below this confidence even the best title is a chance match.
_MIN_BEST_CONFIDENCE = 0.01
_MAX_CENTER_OFFSET = 0.04
_OFF_CENTER_SCORE_LIMIT = -0.2


@dataclass(frozen=True)
class ConfidenceModel:
    weights: Evidence
    intercept: float

    def score_evidence(self, evidence: Evidence) -> float:
        """Return the log-odds of a match against the box not being indexed."""
        return float(np.dot(self.weights, evidence)) + self.intercept


@dataclass(frozen=True)
class RankedTitle:
    """`reference_ids` are the title's references that matched, best first."""

    title_key: str
    confidence: float
    reference_ids: list[int]


@cache
def load_confidence_model() -> ConfidenceModel:
    content = json.loads(MODEL_PATH.read_text())
    return ConfidenceModel(Evidence(**content["weights"]), content["intercept"])


def rank_titles(matches: Sequence[Match], title_keys: Mapping[int, str]) -> list[RankedTitle]:
    """Return the best titles of `matches`, in order. Their confidences add up to less than 1."""
    model = load_confidence_model()
    matches_by_title: dict[str, list[Match]] = defaultdict(list)
    scores: dict[str, float] = {}
    for match, evidence in zip(matches, measure_evidence(matches, title_keys), strict=True):
        title_key = title_keys[match.reference_id]
        score = model.score_evidence(evidence)
        if match.center_offset > _MAX_CENTER_OFFSET:
            # A box beside the framing guide may be a neighbor: it is offered, never asserted.
            score = -float(np.logaddexp(-score, -_OFF_CENTER_SCORE_LIMIT))
        matches_by_title[title_key].append(match)
        scores[title_key] = max(score, scores.get(title_key, score))

    total_odds = 1 + sum(math.exp(score) for score in scores.values())
    titles = [
        RankedTitle(key, math.exp(scores[key]) / total_odds, _order_releases(matches_by_title[key]))
        for key in sorted(scores, key=scores.__getitem__, reverse=True)[:CANDIDATE_COUNT]
    ]
    return titles if titles and titles[0].confidence >= _MIN_BEST_CONFIDENCE else []


def _order_releases(matches: Sequence[Match]) -> list[int]:
    """Releases of one title share their art, so the whole front decides, banners included."""

    def get_similarity(match: Match) -> float:
        return match.appearance.correlation + 0.12 * math.log(len(match.photo_inliers))

    return [match.reference_id for match in sorted(matches, key=get_similarity, reverse=True)]
