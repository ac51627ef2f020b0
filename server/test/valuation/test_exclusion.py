from datetime import timedelta

import pytest

from test.builders.catalog import create_game
from test.builders.orders import create_order
from test.builders.valuation import create_estimate, create_price_point
from test.fakes.clock import START_TIME
from vitrine.models.valuation import PriceEstimate, PriceSource
from vitrine.valuation.estimates import recompute_estimates
from vitrine.valuation.exclusion import recompute_without_sale

SALE_TIME = START_TIME - timedelta(days=5)


@pytest.fixture
async def game(session):
    return await create_game(session)


async def create_sale(session, game, **overrides):
    return await create_order(session, None, None, game, completed_at=SALE_TIME, **overrides)


async def inflate_price(session, game):
    """Set the CIB price to 500 EUR with three sales, and return one of them."""
    sales = [await create_sale(session, game, amount=50_000) for _ in range(3)]
    await recompute_estimates(session, SALE_TIME)
    return sales[-1]


async def exclude_sale(session, sale):
    sale.excluded_from_valuation = True
    await recompute_without_sale(session, sale, START_TIME)
    return await session.get(PriceEstimate, sale.game_id, populate_existing=True)


async def test_price_returns_to_the_one_before_the_sale(session, game):
    await create_price_point(session, game, days_ago=60, cib=4500)

    estimate = await exclude_sale(session, await inflate_price(session, game))

    assert (estimate.cib, estimate.cib_market_change) == (4500, 0)


async def test_replaced_reference_price_regains_its_source(session, game):
    await create_price_point(session, game, days_ago=60, cib_source=PriceSource.REFERENCE)

    estimate = await exclude_sale(session, await inflate_price(session, game))

    assert estimate.cib_source == PriceSource.REFERENCE


async def test_first_price_is_withdrawn(session, game):
    estimate = await exclude_sale(session, await inflate_price(session, game))

    assert estimate.cib is None


async def test_later_reference_price_stays(session, game):
    await create_estimate(session, game, cib=4500, cib_source=PriceSource.REFERENCE)

    estimate = await exclude_sale(session, await create_sale(session, game))

    assert estimate.cib == 4500


async def test_sale_that_never_counted_changes_nothing(session, game):
    await create_estimate(session, game, cib=4500)

    estimate = await exclude_sale(session, await create_sale(session, game, edition="Collector"))

    assert estimate.cib == 4500
