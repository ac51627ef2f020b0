from datetime import timedelta
from math import ceil
from statistics import median

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete, select

from test.builders.catalog import create_game
from test.builders.orders import create_order
from test.builders.valuation import create_estimate, create_price_point
from test.fakes.clock import START_TIME
from vitrine.models.catalog import Region
from vitrine.models.orders import Order, OrderStatus
from vitrine.models.valuation import Condition, PriceEstimate, PricePoint, PriceSource
from vitrine.valuation.history import refresh_market_changes
from vitrine.valuation.jobs import refresh_estimates

reuse_fixtures = settings(
    max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


@pytest.fixture
async def game(session):
    return await create_game(session)


async def create_sales(session, game, amounts, **overrides):
    for amount in amounts:
        await create_order(session, None, None, game, amount=amount, **overrides)


async def get_prices(client, game):
    return (await client.get(f"/games/{game.id}")).json()["prices"]


@reuse_fixtures
@given(amounts=st.lists(st.integers(100, 1_000_000), min_size=3, max_size=8))
async def test_price_is_the_median_rounded_half_up(session, context, game, amounts):
    await session.execute(delete(Order))
    await create_sales(session, game, amounts)

    await refresh_estimates(context)

    assert await session.scalar(select(PriceEstimate.cib)) == ceil(median(amounts))


async def test_each_condition_has_its_own_median(session, context, client, game):
    await create_sales(session, game, [1000, 1100, 1200], condition=Condition.LOOSE)
    await create_sales(session, game, [3000, 3100, 3200])

    await refresh_estimates(context)

    prices = await get_prices(client, game)
    assert (prices["loose"], prices["cib"], prices["new"]) == (1100, 3100, None)


async def test_two_sales_keep_the_previous_price_with_low_confidence(
    session, context, client, game
):
    await create_estimate(session, game, cib=4500)
    await create_sales(session, game, [100, 100])

    await refresh_estimates(context)

    prices = await get_prices(client, game)
    assert (prices["cib"], prices["cibDetails"]["isLowConfidence"]) == (4500, True)


async def test_confidence_drops_once_the_sales_are_90_days_old(
    session, context, client, clock, game
):
    await create_sales(session, game, [3000] * 3)
    await refresh_estimates(context)

    clock.advance_time(days=90)
    await refresh_estimates(context)

    prices = await get_prices(client, game)
    assert (prices["cib"], prices["cibDetails"]["sampleCount"]) == (3000, 0)


@pytest.mark.parametrize(
    "overrides",
    [
        {"status": OrderStatus.REFUNDED, "completed_at": START_TIME},
        {"completed_at": START_TIME - timedelta(days=91)},
        {"excluded_from_valuation": True},
        {"has_manual": False},
        {"has_box": False},
        {"has_media": False},
        {"edition": "Collector"},
        {"region": Region.JAP},
    ],
)
async def test_atypical_sale_stays_out_of_the_median(session, context, client, game, overrides):
    await create_sales(session, game, [1000, 2000, 3000])
    await create_sales(session, game, [90_000], **overrides)

    await refresh_estimates(context)

    assert (await get_prices(client, game))["cib"] == 2000


async def test_three_sales_replace_a_reference_price_without_market_movement(
    session, context, client, game
):
    await create_estimate(session, game, cib_source=PriceSource.REFERENCE)
    await create_price_point(session, game, days_ago=40, cib_source=PriceSource.REFERENCE)
    await create_sales(session, game, [6000] * 3)

    await refresh_estimates(context)

    assert (await get_prices(client, game))["cibDetails"] == {
        "source": "marketplace",
        "sampleCount": 3,
        "isLowConfidence": False,
        "marketChange": 0,
    }


async def test_first_price_is_not_market_movement(session, context, client, game):
    await create_sales(session, game, [6000] * 3)

    await refresh_estimates(context)

    assert (await get_prices(client, game))["cibDetails"]["marketChange"] == 0


@pytest.mark.parametrize(("elapsed_days", "expected_change"), [(29, 1500), (30, 0)])
async def test_new_median_is_market_movement_for_30_days(
    session, context, client, clock, game, elapsed_days, expected_change
):
    await create_estimate(session, game, cib=4500)
    await create_price_point(session, game, days_ago=40, cib=4500)
    await create_sales(session, game, [6000] * 3)
    await refresh_estimates(context)

    clock.advance_time(days=elapsed_days)
    await refresh_estimates(context)

    assert (await get_prices(client, game))["cibDetails"]["marketChange"] == expected_change


@reuse_fixtures
@given(history=st.dictionaries(st.integers(0, 60), st.integers(100, 100_000), min_size=1))
async def test_movement_from_one_source_is_the_difference_over_30_days(session, game, history):
    await session.execute(delete(PricePoint))
    await session.execute(delete(PriceEstimate))
    await create_estimate(session, game)
    for days_ago, price in history.items():
        await create_price_point(session, game, days_ago, cib=price)

    await refresh_market_changes(session, START_TIME)

    baseline_age = min((age for age in history if age >= 30), default=max(history))
    expected_change = history[min(history)] - history[baseline_age]
    assert await session.scalar(select(PriceEstimate.cib_market_change)) == expected_change


async def test_run_without_new_sales_sends_nothing_to_phones(session, context, clock, game):
    await create_sales(session, game, [3000] * 3)
    await refresh_estimates(context)
    change_id = await session.scalar(select(PriceEstimate.change_id))

    clock.advance_time(days=1)
    await refresh_estimates(context)

    assert await session.scalar(select(PriceEstimate.change_id)) == change_id


async def test_history_has_a_point_per_change_and_ends_today(session, context, client, clock, game):
    await create_sales(session, game, [3000] * 3)
    await refresh_estimates(context)
    clock.advance_time(days=2)
    await create_sales(session, game, [5000] * 4)
    await refresh_estimates(context)
    clock.advance_time(days=3)

    history = (await client.get(f"/games/{game.id}/price-history")).json()

    assert [(point["date"], point["cib"]) for point in history["points"]] == [
        ("2027-01-04", 3000),
        ("2027-01-06", 5000),
        ("2027-01-09", 5000),
    ]


async def test_sales_list_shows_the_samples_and_names_nobody(session, client, user, game):
    order = await create_order(session, user, user, game, amount=2500)
    await create_sales(session, game, [9000], has_manual=False)

    response = await client.get(f"/games/{game.id}/sales")

    assert response.json()["items"] == [
        {"id": str(order.id), "date": "2027-01-04", "condition": "cib", "price": 2500}
    ]
