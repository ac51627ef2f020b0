import asyncio
from uuid import uuid4

import pytest

from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.progress import create_series, own_games
from vitrine.collection.service import archive_copy
from vitrine.models.catalog import Region
from vitrine.models.valuation import Condition
from vitrine.progress.service import record_sale, record_scan


@pytest.fixture
async def game(session):
    return await create_game(session)


def build_copy_body(game, copy_id):
    parts = {"hasBox": False, "hasManual": False, "hasMedia": True}
    return {"id": copy_id, "gameId": str(game.id), "condition": "loose", "region": "PAL", **parts}


async def add_copy(client, game, copy_id=None):
    copy_id = copy_id or str(uuid4())
    (await client.post("/copies", json=build_copy_body(game, copy_id))).raise_for_status()
    return copy_id


async def get_progress(client):
    return (await client.get("/progress")).json()


async def get_badge(client, code):
    return next(badge for badge in (await get_progress(client))["badges"] if badge["code"] == code)


async def list_celebrations(client):
    return (await client.get("/progress/celebrations")).json()["items"]


async def mark_seen(client, celebrations):
    ids = [celebration["id"] for celebration in celebrations]
    await client.post("/progress/celebrations/seen", json={"ids": ids})


async def test_acceptance_check_11_third_game_completes_the_set_and_grants_100_xp(session, client):
    games = await create_series(session, game_count=3)
    await add_copy(client, games[0])
    await add_copy(client, games[1])
    xp_before = (await get_progress(client))["xp"]

    await add_copy(client, games[2])

    progress = await get_progress(client)
    entries = (await client.get("/progress/xp", params={"limit": 2})).json()["items"]
    assert progress["sets"][0]["percentage"] == 100
    assert progress["xp"] == xp_before + 110
    assert [(entry["cause"], entry["amount"]) for entry in entries] == [("set", 100), ("copy", 10)]


async def test_new_user_is_at_level_one(client):
    progress = await get_progress(client)

    assert (progress["level"], progress["xp"], progress["nextLevelXp"]) == (1, 0, 100)


async def test_adding_and_deleting_in_a_loop_gains_no_xp(client, game):
    for _ in range(3):
        await client.delete(f"/copies/{await add_copy(client, game)}")

    assert (await get_progress(client))["xp"] == 0


async def test_replayed_add_gains_no_xp(client, game):
    copy_id = await add_copy(client, game)

    await add_copy(client, game, copy_id)

    assert (await get_progress(client))["xp"] == 10


async def test_add_replayed_after_a_delete_gains_no_xp(client, game):
    copy_id = await add_copy(client, game)
    await client.delete(f"/copies/{copy_id}")

    await client.post("/copies", json=build_copy_body(game, copy_id))

    assert (await get_progress(client))["xp"] == 0


async def test_set_completed_twice_earns_its_xp_once(session, client, user):
    games = await create_series(session)
    copies = await own_games(session, user, games)
    await client.delete(f"/copies/{copies[0].id}")

    await add_copy(client, games[0])

    assert (await get_progress(client))["xp"] == 3 * 10 + 100


async def test_concurrent_adds_complete_a_set_once(session, client):
    games = await create_series(session, game_count=5)

    await asyncio.gather(*(add_copy(client, game) for game in games))

    assert (await get_progress(client))["xp"] == 5 * 10 + 100


async def test_edit_that_removes_the_cartridge_reopens_the_set(session, client, user):
    copies = await own_games(session, user, await create_series(session))

    await client.patch(f"/copies/{copies[0].id}", json={"hasMedia": False})

    assert (await get_progress(client))["sets"][0]["percentage"] == 66


async def test_scan_earns_xp_once_per_game_and_paris_day(session, user, game, clock):
    gains = [await record_scan(session, user.id, game.id, clock.get_now())]
    for hours in (12, 1):
        clock.advance_time(hours=hours)
        gains.append(await record_scan(session, user.id, game.id, clock.get_now()))

    assert gains == [5, 0, 5]


async def test_sale_earns_50_xp_once_and_the_sold_copy_keeps_its_10(
    session, client, user, game, clock
):
    [copy] = await own_games(session, user, [game])
    order_id = uuid4()
    await archive_copy(session, copy.id, clock.get_now())

    for _ in range(2):
        await record_sale(session, user.id, order_id, game.id, clock.get_now())
    await session.commit()

    assert (await get_progress(client))["xp"] == 60


async def test_history_names_the_game(client, game):
    await add_copy(client, game)

    [entry] = (await client.get("/progress/xp")).json()["items"]

    assert entry["gameTitle"] == "Super Metroid"


async def test_unearned_badge_shows_its_progress(session, client, user, game):
    await own_games(session, user, [game] * 3)

    badge = await get_badge(client, "games_10")

    assert (badge["current"], badge["target"], badge["earnedAt"]) == (3, 10, None)


@pytest.mark.parametrize(
    ("code", "copy_fields", "expected_count"),
    [
        ("first_sealed", {"condition": Condition.NEW}, 1),
        ("first_sealed", {}, 0),
        ("japanese_10", {"region": Region.JAP}, 1),
        ("complete_25", {}, 1),
        ("complete_25", {"has_manual": False}, 0),
        ("photos_10", {"photo_urls": ["/media/photo.jpg"]}, 1),
        ("first_game", {"has_media": False}, 0),
    ],
)
async def test_badge_counts_the_matching_copies(
    session, client, user, game, code, copy_fields, expected_count
):
    await own_games(session, user, [game], **copy_fields)

    assert (await get_badge(client, code))["current"] == expected_count


async def test_badge_stays_after_its_copy_is_deleted(client, game):
    await client.delete(f"/copies/{await add_copy(client, game)}")

    assert (await get_badge(client, "first_game"))["earnedAt"] is not None


async def test_completing_a_set_queues_the_set_its_badge_and_the_level(session, client, user):
    games = await create_series(session)
    await own_games(session, user, games[:2])
    await mark_seen(client, await list_celebrations(client))

    await add_copy(client, games[2])

    set_item, badge_item, level_item = await list_celebrations(client)
    assert set_item["gameSet"]["name"] == "Metroid"
    assert (badge_item["badgeCode"], level_item["level"]) == ("first_series", 2)


async def test_level_that_is_reached_again_is_not_celebrated_again(session, client, user, game):
    copies = await own_games(session, user, [game] * 10)
    await mark_seen(client, await list_celebrations(client))
    await client.delete(f"/copies/{copies[0].id}")

    await add_copy(client, game)

    assert await list_celebrations(client) == []


async def test_user_cannot_dismiss_the_celebrations_of_another(session, client, sign_in, game):
    await add_copy(client, game)
    celebrations = await list_celebrations(client)

    await mark_seen(await sign_in(await create_user(session)), celebrations)

    assert await list_celebrations(client) == celebrations != []
