from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.builders.valuation import create_estimate
from test.fakes.clock import START_TIME
from vitrine.models.catalog import Region
from vitrine.models.valuation import Condition


async def create_priced_game(session, title="Super Metroid", console_id="snes", **prices):
    game = await create_game(session, title, console_id)
    await create_estimate(session, game, **prices)
    return game


async def get_portfolio(client):
    return (await client.get("/portfolio")).json()


def list_titles(items):
    return [item["game"]["title"] for item in items]


async def test_portfolio_leaves_out_removed_copies_and_other_users(session, client, user):
    game = await create_priced_game(session)
    await create_copy(session, user, game, removed_at=START_TIME)
    await create_copy(session, await create_user(session), game)

    portfolio = await get_portfolio(client)

    assert (portfolio["copyCount"], portfolio["totalValue"], portfolio["consoles"]) == (0, 0, [])


async def test_gain_covers_only_copies_with_a_price_paid_and_a_value(session, client, user):
    game = await create_priced_game(session, cib=4500)
    await create_copy(session, user, game, purchase_price=3000)
    await create_copy(session, user, game)
    await create_copy(session, user, await create_game(session, "Unpriced"), purchase_price=9900)

    assert (await get_portfolio(client))["purchases"] == {
        "copyCount": 1,
        "cost": 3000,
        "value": 4500,
        "gain": 1500,
        "gainRatio": 0.5,
    }


async def test_consoles_come_most_valuable_first(session, client, user):
    await create_copy(session, user, await create_game(session, "Unpriced", "gb"))
    await create_copy(session, user, await create_priced_game(session, cib=1000))
    await create_copy(session, user, await create_priced_game(session, "Ico", "ps2", cib=4800))

    consoles = (await get_portfolio(client))["consoles"]

    values = [(console["consoleId"], console["value"]) for console in consoles]
    assert values == [("ps2", 4800), ("snes", 1000), ("gb", None)]


async def test_movers_are_ranked_by_market_change(session, client, user):
    for title, change in {"Up": 100, "Far up": 900, "Flat": 0, "Down": -200}.items():
        game = await create_priced_game(session, title, cib_market_change=change)
        await create_copy(session, user, game)

    portfolio = await get_portfolio(client)

    assert list_titles(portfolio["topGainers"]) == ["Far up", "Up"]
    assert list_titles(portfolio["topLosers"]) == ["Down"]


async def test_most_valuable_lists_the_top_five(session, client, user):
    for euros in range(1, 7):
        game = await create_priced_game(session, f"Game {euros}", cib=euros * 100)
        await create_copy(session, user, game)

    items = (await get_portfolio(client))["mostValuable"]

    assert [item["value"] for item in items] == [600, 500, 400, 300, 200]


async def test_spares_are_all_duplicates_but_the_most_valuable(session, client, user):
    game = await create_priced_game(session, loose=2000, cib=4500, new=9000)
    for condition in Condition:
        await create_copy(session, user, game, condition=condition)
    await create_copy(session, user, game, region=Region.JAP)

    spares = (await get_portfolio(client))["spares"]

    assert (spares["copyCount"], spares["value"]) == (2, 2000 + 4500)


async def test_listed_duplicate_is_the_spare(session, client, user):
    game = await create_priced_game(session)
    await create_copy(session, user, game, condition=Condition.LOOSE)
    listed_copy = await create_copy(session, user, game, listed=True)

    [spare] = (await get_portfolio(client))["spares"]["items"]

    assert spare["copyId"] == str(listed_copy.id)


async def test_duplicate_in_another_condition_can_be_the_mover(session, client, user):
    game = await create_priced_game(session, loose_market_change=500)
    await create_copy(session, user, game)
    loose_copy = await create_copy(session, user, game, condition=Condition.LOOSE)

    [gainer] = (await get_portfolio(client))["topGainers"]

    assert gainer["copyId"] == str(loose_copy.id)


async def test_identical_duplicates_are_one_mover(session, client, user):
    game = await create_priced_game(session, cib_market_change=500)
    await create_copy(session, user, game)
    await create_copy(session, user, game)

    assert len((await get_portfolio(client))["topGainers"]) == 1


async def test_spares_that_are_not_listed_yet_come_first(session, client, user):
    game = await create_priced_game(session)
    await create_copy(session, user, game)
    await create_copy(session, user, game, listed=True)
    await create_copy(session, user, game, condition=Condition.LOOSE)

    spares = (await get_portfolio(client))["spares"]["items"]

    assert [spare["listed"] for spare in spares] == [False, True]
