import pytest

from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.orders import create_order
from test.builders.valuation import create_estimate
from test.moderation.requests import EXPLANATION, list_items, post_reversal
from vitrine.models.valuation import PriceEstimate
from vitrine.valuation.estimates import recompute_estimates


@pytest.fixture
async def game(session):
    game = await create_game(session)
    await create_estimate(session, game, cib=4500)
    return game


@pytest.fixture
def create_sale(session, game, seller):
    async def create_sale_at(amount):
        return await create_order(session, await create_user(session), seller, game, amount=amount)

    return create_sale_at


@pytest.fixture
async def inflated_sale(create_sale, session, clock):
    """The highest of four sales. The median is 5500 with it and 5000 without it."""
    sales = [await create_sale(amount) for amount in (4000, 5000, 6000, 90_000)]
    await recompute_estimates(session, clock.get_now())
    await session.commit()
    return sales[-1]


async def post_exclusion(client, sale):
    body = {"explanation": EXPLANATION}
    return await client.post(f"/moderation/sales/{sale.id}/exclusion", json=body)


async def get_cib_price(session, game):
    return (await session.get(PriceEstimate, game.id, populate_existing=True)).cib


async def test_only_prices_far_from_the_estimate_are_listed(moderator_client, create_sale):
    for amount in (2000, 4400, 9000):
        await create_sale(amount)

    sales = await list_items(moderator_client, "/moderation/sales")

    assert sorted(sale["amount"] for sale in sales) == [2000, 9000]


async def test_game_traded_back_and_forth_is_listed(moderator_client, session, game, user, seller):
    await create_order(session, user, seller, game, amount=4500)
    await create_order(session, seller, user, game, amount=4500)

    assert len(await list_items(moderator_client, "/moderation/sales")) == 2


async def test_every_sale_of_a_chosen_game_is_listed(moderator_client, create_sale, game):
    await create_sale(4400)

    assert len(await list_items(moderator_client, "/moderation/sales", gameId=str(game.id))) == 1


async def test_exclusion_updates_the_estimate(moderator_client, inflated_sale, session, game):
    await post_exclusion(moderator_client, inflated_sale)

    assert await get_cib_price(session, game) == 5000


async def test_reversal_counts_the_sale_again(moderator_client, inflated_sale, session, game):
    await post_exclusion(moderator_client, inflated_sale)

    await post_reversal(moderator_client, "exclude_sale")

    assert await get_cib_price(session, game) == 5500
