from datetime import timedelta

import pytest

from test.builders import save_row
from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.builders.listings import create_block, create_listing
from test.builders.progress import create_series, create_wish, own_games
from test.builders.valuation import create_estimate
from test.fakes.clock import START_TIME
from vitrine.listings.jobs import copy_game_columns
from vitrine.models.catalog import CatalogWord, Region
from vitrine.models.listings import ListingStatus
from vitrine.models.valuation import Condition


async def list_feed(client, **params):
    return (await client.get("/listings", params=params)).json()["items"]


async def list_titles(client, **params):
    return [item["game"]["title"] for item in await list_feed(client, **params)]


@pytest.fixture
async def listings(session):
    """Three listings, oldest first."""
    seller = await create_user(session)
    loose = {"condition": Condition.LOOSE, "has_box": False, "has_manual": False}
    descriptions = [
        ("Pokémon Rouge", "gb", {"price": 2000, **loose}),
        ("Shenmue", "dreamcast", {"price": 7000, "region": Region.JAP}),
        ("Super Metroid", "snes", {"price": 4000, "has_manual": False}),
    ]
    for index, (title, console_id, overrides) in enumerate(descriptions):
        game = await create_game(session, title=title, console_id=console_id)
        created_at = START_TIME + timedelta(minutes=index)
        await create_listing(session, seller, game, created_at=created_at, **overrides)


@pytest.mark.usefixtures("listings")
@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({}, ["Super Metroid", "Shenmue", "Pokémon Rouge"]),
        ({"sort": "price_asc"}, ["Pokémon Rouge", "Super Metroid", "Shenmue"]),
        ({"sort": "price_desc"}, ["Shenmue", "Super Metroid", "Pokémon Rouge"]),
        ({"console": "gb"}, ["Pokémon Rouge"]),
        ({"region": "JAP"}, ["Shenmue"]),
        ({"condition": "loose"}, ["Pokémon Rouge"]),
        ({"hasManual": True}, ["Shenmue"]),
        ({"hasBox": True, "hasManual": False}, ["Super Metroid"]),
        ({"minPrice": 4000}, ["Super Metroid", "Shenmue"]),
        ({"minPrice": 2001, "maxPrice": 4000}, ["Super Metroid"]),
        ({"q": "pokem"}, ["Pokémon Rouge"]),
        ({"q": "dreamcast"}, ["Shenmue"]),
        ({"q": "metroid", "region": "JAP"}, []),
    ],
)
async def test_feed_filters_and_sorts(client, params, expected_titles):
    assert await list_titles(client, **params) == expected_titles


@pytest.mark.parametrize("sort", ["newest", "price_asc", "price_desc"])
async def test_paging_returns_each_listing_once_when_sort_values_tie(client, session, sort):
    seller, game = await create_user(session), await create_game(session)
    listings = [await create_listing(session, seller, game) for _ in range(5)]

    first_page = (await client.get("/listings", params={"sort": sort, "limit": 3})).json()
    other_items = await list_feed(client, sort=sort, cursor=first_page["nextCursor"])

    returned_ids = [item["id"] for item in first_page["items"] + other_items]
    assert sorted(returned_ids) == sorted(str(listing.id) for listing in listings)


async def test_search_corrects_a_typo(client, session):
    await create_listing(session)
    await save_row(session, CatalogWord(word="metroid"))

    assert await list_titles(client, q="metriod") == ["Super Metroid"]


async def test_search_finds_a_renamed_game_after_the_job(client, context, session):
    game = await create_game(session)
    await create_listing(session, game=game)
    game.search_keys = ["samus"]
    await session.commit()

    await copy_game_columns(context)

    assert await list_titles(client, q="samus") == ["Super Metroid"]


async def test_feed_holds_only_active_listings(client, session):
    for status in ListingStatus:
        await create_listing(session, status=status)

    assert [item["status"] for item in await list_feed(client)] == ["active"]


@pytest.mark.parametrize("is_caller_blocking", [True, False])
async def test_block_in_either_direction_hides_listings(client, session, user, is_caller_blocking):
    seller = await create_user(session)
    listing = await create_listing(session, seller)
    await create_block(session, *((user, seller) if is_caller_blocking else (seller, user)))

    assert await list_feed(client) == []
    assert (await client.get(f"/games/{listing.game_id}/listings")).json()["items"] == []
    assert (await client.get(f"/listings/{listing.id}")).status_code == 404


async def test_estimate_follows_the_parts_of_the_listing(client, session):
    game = await create_game(session)
    await create_estimate(session, game)
    await create_listing(session, game=game, has_manual=False)

    assert (await list_feed(client))[0]["estimate"] == 3500


@pytest.mark.parametrize("overrides", [{"edition": "Collector"}, {"region": Region.JAP}])
async def test_other_edition_or_region_has_no_estimate(client, session, overrides):
    game = await create_game(session)
    await create_estimate(session, game)
    await create_listing(session, game=game, **overrides)

    assert (await list_feed(client))[0]["estimate"] is None


async def test_owned_count_skips_removed_copies_and_empty_boxes(client, session, user):
    game = await create_game(session)
    await create_listing(session, game=game)
    await create_copy(session, user, game)
    await create_copy(session, user, game, removed_at=START_TIME)
    await create_copy(session, user, game, has_media=False)

    assert (await list_feed(client))[0]["ownedCount"] == 1


async def test_listing_of_a_wished_game_is_flagged(client, session, user):
    game = await create_game(session)
    await create_listing(session, game=game)
    await create_wish(session, user, game)

    assert (await list_feed(client))[0]["hints"]["isWishlisted"]


async def test_listing_that_would_extend_a_series_is_flagged(client, session, user):
    *owned_games, missing_game = await create_series(session)
    await own_games(session, user, owned_games)
    await create_listing(session, game=missing_game)

    assert (await list_feed(client))[0]["hints"]["isMissingFromSet"]


async def test_game_listings_are_cheapest_first_and_counted(client, session):
    game = await create_game(session)
    for price in (3000, 1000, 2000):
        await create_listing(session, game=game, price=price)

    page = (await client.get(f"/games/{game.id}/listings", params={"limit": 2})).json()

    assert [item["price"] for item in page["items"]] == [1000, 2000]
    assert page["totalCount"] == 3
