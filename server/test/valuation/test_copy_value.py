from fractions import Fraction
from math import floor

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select, update

from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.builders.valuation import create_estimate
from vitrine.models.catalog import Game, Region
from vitrine.models.collection import Copy
from vitrine.models.valuation import Condition, PriceEstimate
from vitrine.valuation.copy_value import COPY_HAS_LOW_CONFIDENCE, COPY_MARKET_CHANGE, COPY_VALUE

prices = st.integers(1, 10_000_000)


@pytest.fixture
async def game(session):
    return await create_game(session)


async def evaluate_expression(session, expression):
    return await session.scalar(
        select(expression)
        .select_from(Copy)
        .join(Game)
        .outerjoin(PriceEstimate, PriceEstimate.game_id == Copy.game_id)
    )


@pytest.mark.parametrize(
    ("copy_fields", "expected_value"),
    [
        ({"condition": Condition.LOOSE}, 2000),
        ({"condition": Condition.CIB}, 4500),
        ({"condition": Condition.NEW}, 9000),
        ({"has_manual": False}, 3500),
        ({"has_box": False}, 2000),
        ({"has_media": False}, None),
        ({"has_media": False, "own_estimate": 700}, 700),
        ({"own_estimate": 700}, 4500),
        ({"own_estimate": 700, "edition": "Collector"}, 700),
        ({"edition": "Collector"}, 4500),
    ],
)
async def test_value_follows_condition_and_parts(session, user, game, copy_fields, expected_value):
    await create_estimate(session, game)
    await create_copy(session, user, game, **copy_fields)

    assert await evaluate_expression(session, COPY_VALUE) == expected_value


async def test_copy_of_an_unpriced_game_has_no_value(session, user, game):
    await create_copy(session, user, game)

    assert await evaluate_expression(session, COPY_VALUE) is None


@pytest.fixture
async def copy_without_manual(session, user, game):
    await create_estimate(session, game)
    return await create_copy(session, user, game, has_manual=False)


@settings(max_examples=50, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(loose=prices, cib=prices)
async def test_value_without_manual_is_the_rounded_formula(
    session, copy_without_manual, loose, cib
):
    await session.execute(update(PriceEstimate).values(loose=loose, cib=cib))

    exact_value = loose + Fraction(3, 5) * (cib - loose)
    assert await evaluate_expression(session, COPY_VALUE) == floor(exact_value + Fraction(1, 2))


@pytest.mark.parametrize(
    ("copy_fields", "expected_change"),
    [
        ({}, 500),
        ({"has_manual": False}, 260),
        ({"has_media": False}, 0),
        ({"own_estimate": 700, "edition": "Collector"}, 0),
    ],
)
async def test_market_change_follows_the_price_in_use(
    session, user, game, copy_fields, expected_change
):
    await create_estimate(session, game, loose_market_change=-100, cib_market_change=500)
    await create_copy(session, user, game, **copy_fields)

    assert await evaluate_expression(session, COPY_MARKET_CHANGE) == expected_change


@pytest.mark.parametrize(
    ("sample_count", "region", "expected"),
    [(3, Region.PAL, False), (2, Region.PAL, True), (3, Region.JAP, True)],
)
async def test_confidence_is_low_with_few_sales_or_another_region(
    session, user, game, sample_count, region, expected
):
    await create_estimate(session, game, cib_sample_count=sample_count)
    await create_copy(session, user, game, region=region)

    assert await evaluate_expression(session, COPY_HAS_LOW_CONFIDENCE) is expected
