from math import floor, sqrt

from hypothesis import given
from hypothesis import strategies as st

from vitrine.models.progress import BadgeCode
from vitrine.progress.rules import BADGE_RULES, compute_level, compute_level_xp

xp_totals = st.integers(0, 10_000_000)


@given(xp_totals)
def test_level_follows_the_formula(xp):
    assert compute_level(xp) == floor(sqrt(xp / 100)) + 1


@given(xp_totals)
def test_xp_lies_between_the_start_of_its_level_and_the_next(xp):
    level = compute_level(xp)

    assert compute_level_xp(level) <= xp < compute_level_xp(level + 1)


def test_every_badge_has_a_rule():
    assert BADGE_RULES.keys() == set(BadgeCode)
