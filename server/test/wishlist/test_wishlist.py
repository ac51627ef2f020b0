import pytest

from test.builders import save_row
from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.listings import create_listing
from test.builders.progress import build_sets, create_series, create_wish, own_games
from test.fakes.clock import START_TIME
from vitrine.models.accounts import UserBlock
from vitrine.models.catalog import GameStatus
from vitrine.models.valuation import Condition
from vitrine.wishlist import service
from vitrine.wishlist.hints import get_game_hints


@pytest.fixture
async def game(session):
    return await create_game(session)


async def list_wishes(client):
    return (await client.get("/wishlist")).json()["items"]


async def list_notifications(client):
    return (await client.get("/notifications")).json()["items"]


async def notify_matches(session, listing):
    await service.notify_wishlist_matches(session, listing, START_TIME)
    await session.commit()


async def test_saving_a_wish_again_replaces_its_criteria(client, game):
    await client.put(f"/wishlist/{game.id}", json={"condition": "cib"})
    await client.put(f"/wishlist/{game.id}", json={"maxPrice": 4000})

    [wish] = await list_wishes(client)
    assert (wish["maxPrice"], wish["condition"]) == (4000, None)


async def test_deleted_wish_leaves_the_list(session, client, user, game):
    await create_wish(session, user, game)

    await client.delete(f"/wishlist/{game.id}")

    assert await list_wishes(client) == []


async def test_wishlist_is_private(session, client, game):
    await create_wish(session, await create_user(session), game)

    assert await list_wishes(client) == []


async def test_private_game_of_another_user_cannot_be_wished(session, client):
    game = await create_game(session, status=GameStatus.PENDING)

    assert (await client.put(f"/wishlist/{game.id}", json={})).status_code == 404


@pytest.mark.parametrize("max_price", [99, 1_000_001, 12.5])
async def test_max_price_outside_the_listing_range_is_refused(client, game, max_price):
    response = await client.put(f"/wishlist/{game.id}", json={"maxPrice": max_price})

    assert response.status_code == 422


async def test_full_wishlist_refuses_another_game(session, client, user, game, monkeypatch):
    monkeypatch.setattr(service, "MAX_WISHLIST_SIZE", 1)
    await create_wish(session, user, await create_game(session, "Ico"))

    response = await client.put(f"/wishlist/{game.id}", json={})

    assert response.json()["code"] == "wishlist_full"


async def test_wish_counts_only_the_listings_that_meet_its_criteria(session, client, user, game):
    await create_wish(session, user, game, max_price=3000)
    await create_listing(session, game=game, price=3000)
    await create_listing(session, game=game, price=3001)

    [wish] = await list_wishes(client)

    assert (wish["offer"]["listingCount"], wish["offer"]["lowestPrice"]) == (1, 3000)


@pytest.mark.parametrize(
    ("criteria", "expected_count"),
    [
        ({}, 1),
        ({"max_price": 3000, "condition": Condition.CIB}, 1),
        ({"max_price": 2999}, 0),
        ({"condition": Condition.NEW}, 0),
    ],
)
async def test_new_listing_notifies_when_it_meets_the_criteria(
    session, client, user, game, criteria, expected_count
):
    await create_wish(session, user, game, **criteria)

    await notify_matches(session, await create_listing(session, game=game))

    assert len(await list_notifications(client)) == expected_count


@pytest.mark.parametrize("missing_part", ["has_box", "has_manual"])
async def test_wish_for_a_complete_game_ignores_a_listing_with_a_missing_part(
    session, client, user, game, missing_part
):
    await create_wish(session, user, game, condition=Condition.CIB)

    await notify_matches(session, await create_listing(session, game=game, **{missing_part: False}))

    assert await list_notifications(client) == []


async def test_edited_listing_does_not_notify_twice(session, client, user, game):
    await create_wish(session, user, game)
    listing = await create_listing(session, game=game)

    await notify_matches(session, listing)
    await notify_matches(session, listing)

    assert [item["targetId"] for item in await list_notifications(client)] == [str(listing.id)]


async def test_own_listing_does_not_notify(session, client, user, game):
    await create_wish(session, user, game)

    await notify_matches(session, await create_listing(session, user, game))

    assert await list_notifications(client) == []


async def test_listing_of_a_blocked_seller_does_not_notify(session, client, user, game):
    await create_wish(session, user, game)
    listing = await create_listing(session, game=game)
    block = UserBlock(blocker_id=user.id, blocked_id=listing.seller_id, created_at=START_TIME)
    await save_row(session, block)

    await notify_matches(session, listing)

    assert await list_notifications(client) == []


async def test_hints_mark_wishlisted_games(session, user, game):
    other_game = await create_game(session, "Ico")
    await create_wish(session, user, game)

    hints = await get_game_hints(session, user.id, [game.id, other_game.id])

    assert [hint.is_wishlisted for hint in hints.values()] == [True, False]


async def test_hints_mark_the_missing_games_of_a_started_series(session, user):
    started_games = await create_series(session, "Metroid")
    other_games = await create_series(session, "Zelda")
    await own_games(session, user, started_games[:1])

    game_ids = [started_games[0].id, started_games[1].id, other_games[0].id]
    hints = await get_game_hints(session, user.id, game_ids)

    assert [hint.is_missing_from_set for hint in hints.values()] == [False, True, False]


@pytest.mark.parametrize(("owned_count", "expected"), [(1, False), (2, True)])
async def test_full_set_gives_hints_from_ten_percent(session, user, owned_count, expected):
    games = [await create_game(session, f"Game {index}") for index in range(11)]
    await build_sets(session)
    await own_games(session, user, games[:owned_count])

    hints = await get_game_hints(session, user.id, [games[-1].id])

    assert hints[games[-1].id].is_missing_from_set is expected
