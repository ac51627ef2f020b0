from uuid import uuid4

import pytest

from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.listings import create_listing
from test.builders.progress import build_sets, create_series, own_games
from test.builders.valuation import create_estimate
from vitrine.models.catalog import GameStatus, Region
from vitrine.models.listings import ListingStatus


async def list_sets(client, status="in_progress", **params):
    return (await client.get("/sets", params={"status": status, **params})).json()["items"]


async def get_only_set(client, status="in_progress"):
    [game_set] = await list_sets(client, status)
    return (await client.get(f"/sets/{game_set['id']}")).json()


async def list_games(client, game_set, **params):
    return (await client.get(f"/sets/{game_set['id']}/games", params=params)).json()


async def create_console_games(session, count=3):
    return [await create_game(session, f"Game {index}") for index in range(count)]


async def test_games_of_one_console_and_region_form_a_full_set(session, client):
    await create_console_games(session)
    await create_game(session, region=Region.JAP)
    await build_sets(session)

    game_set = await get_only_set(client, "not_started")

    assert (game_set["kind"], game_set["region"], game_set["gameCount"]) == ("full_set", "PAL", 3)


@pytest.mark.parametrize(
    "overrides", [{"status": GameStatus.PENDING}, {"is_download_only": True}, {"region": None}]
)
async def test_set_leaves_out_games_that_are_not_public_boxed_releases(session, client, overrides):
    await create_console_games(session)
    await create_game(session, **overrides)
    await build_sets(session)

    assert (await get_only_set(client, "not_started"))["gameCount"] == 3


async def test_language_variants_count_once(session, client, user):
    games = await create_console_games(session)
    variant = await create_game(session, "Jeu 0", work_id=games[0].work_id)
    await build_sets(session)

    await own_games(session, user, [games[0], variant])

    game_set = await get_only_set(client)
    assert (game_set["ownedCount"], game_set["gameCount"]) == (1, 3)


async def test_any_language_variant_fills_the_slot_of_the_french_one(session, client, user):
    games = await create_console_games(session)
    await create_game(session, "Jeu 0", work_id=games[0].work_id, is_sold_in_france=True)
    await build_sets(session)

    await own_games(session, user, [games[0]])

    owned_games = await list_games(client, await get_only_set(client), show="owned")
    assert [item["game"]["title"] for item in owned_games["items"]] == ["Jeu 0"]


async def test_percentage_is_floored(session, client, user):
    games = await create_series(session)

    await own_games(session, user, games[:2])

    assert (await get_only_set(client))["percentage"] == 66


async def test_copy_without_its_cartridge_does_not_start_a_set(session, client, user):
    games = await create_series(session)

    await own_games(session, user, games[:1], has_media=False)

    assert await list_sets(client) == []


async def test_copies_of_other_users_do_not_count(session, client):
    games = await create_series(session)

    await own_games(session, await create_user(session), games)

    assert (await get_only_set(client, "not_started"))["ownedCount"] == 0


async def test_started_sets_come_nearest_to_completion_first(session, client, user):
    metroid_games = await create_series(session, "Metroid")
    zelda_games = await create_series(session, "Zelda")

    await own_games(session, user, [metroid_games[0], *zelda_games[:2]])

    assert [game_set["name"] for game_set in await list_sets(client)] == ["Zelda", "Metroid"]


async def test_search_ignores_case_and_accents(session, client):
    await create_series(session, "Pokémon")
    await create_series(session, "Zelda")

    results = await list_sets(client, "not_started", q="POKEMON")

    assert [game_set["name"] for game_set in results] == ["Pokémon"]


async def test_search_finds_a_full_set_by_its_console_alias(session, client):
    await create_console_games(session)
    await build_sets(session)

    results = await list_sets(client, "not_started", q="SNES")

    assert [game_set["name"] for game_set in results] == ["Super Nintendo"]


async def test_rebuild_counts_copies_that_already_exist(session, client, user):
    await own_games(session, user, await create_console_games(session))

    await build_sets(session)

    assert (await client.get("/progress")).json()["xp"] == 3 * 10 + 100


async def test_new_catalog_game_reopens_a_complete_set(session, client, user):
    await own_games(session, user, await create_series(session))

    await create_game(session, "Metroid 4", "wii", series_name="Metroid")
    await build_sets(session)

    assert (await get_only_set(client))["percentage"] == 75


async def test_rebuild_removes_a_set_that_became_too_small(session, client, user):
    games = await create_series(session)
    await own_games(session, user, games[:2])

    games[2].series_name = None
    await build_sets(session)

    assert await list_sets(client) + await list_sets(client, "completed") == []


async def test_cost_to_complete_sums_missing_games_and_counts_unpriced_ones(session, client, user):
    games = await create_series(session)
    await create_estimate(session, games[0])
    await create_estimate(session, games[1], loose=1200, cib=None)
    await own_games(session, user, games[:1])

    game_set = await get_only_set(client)

    assert game_set["looseCost"] == {"amount": 1200, "unpricedCount": 1}
    assert game_set["cibCost"] == {"amount": None, "unpricedCount": 2}


async def test_missing_game_shows_its_cheapest_active_listing(session, client, user):
    games = await create_series(session)
    await own_games(session, user, games[:1])
    await create_listing(session, game=games[0])
    await create_listing(session, game=games[1], price=4000)
    await create_listing(session, game=games[1], price=2500)
    await create_listing(session, game=games[2], status=ListingStatus.WITHDRAWN)

    game_set = await get_only_set(client)
    [item] = (await list_games(client, game_set, show="for_sale"))["items"]

    assert game_set["forSaleCount"] == 1
    assert item["offer"] == {"gameId": str(games[1].id), "lowestPrice": 2500, "listingCount": 2}


async def test_listing_of_any_language_variant_puts_its_slot_for_sale(session, client):
    games = await create_console_games(session)
    await create_game(session, "Jeu 0", work_id=games[0].work_id, is_sold_in_france=True)
    await build_sets(session)
    await create_listing(session, game=games[0])

    game_set = await get_only_set(client, "not_started")
    [item] = (await list_games(client, game_set, show="for_sale"))["items"]

    assert (item["game"]["title"], item["offer"]["gameId"]) == ("Jeu 0", str(games[0].id))


async def test_series_card_counts_only_missing_games_as_for_sale(session, client, user):
    games = await create_series(session)
    await own_games(session, user, games[:1])
    await create_listing(session, game=games[0])
    await create_listing(session, game=games[1])

    [card] = await list_sets(client)

    assert card["forSaleCount"] == 1


async def test_series_card_previews_owned_games_then_missing_ones(session, client, user):
    games = await create_series(session)
    await own_games(session, user, games[2:])

    [card] = await list_sets(client)

    preview = [(item["game"]["title"], item["isOwned"]) for item in card["previewGames"]]
    assert preview == [("Metroid 3", True), ("Metroid 1", False), ("Metroid 2", False)]


async def test_games_of_a_set_are_paged(session, client):
    await create_series(session)
    game_set = await get_only_set(client, "not_started")

    first_page = await list_games(client, game_set, limit=2)
    second_page = await list_games(client, game_set, limit=2, cursor=first_page["nextCursor"])

    assert [item["game"]["title"] for item in second_page["items"]] == ["Metroid 3"]


async def test_game_lists_its_sets(session, client):
    games = await create_series(session)

    response = await client.get(f"/games/{games[0].id}/sets")

    assert [game_set["name"] for game_set in response.json()["items"]] == ["Metroid"]


async def test_complete_set_leaves_the_overview_after_a_week(session, client, user, clock):
    await own_games(session, user, await create_series(session))

    clock.advance_time(days=8)

    progress = (await client.get("/progress")).json()
    assert (progress["sets"], progress["completedSetCount"]) == ([], 1)


async def test_unknown_set_is_not_found(client):
    response = await client.get(f"/sets/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "set_not_found")
