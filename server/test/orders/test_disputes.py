import pytest
from sqlalchemy import select

from test.builders.listings import create_listing
from test.builders.media import upload_photo
from test.builders.progress import create_series, own_games
from vitrine.models.accounts import Role
from vitrine.models.moderation import Decision


async def test_a_dispute_shows_its_photos_to_the_seller(trade):
    await trade.reach_shipped()
    photo_url = await upload_photo(trade.buyer_client)

    await trade.request_dispute(photoUrls=[photo_url])

    assert (await trade.get_seller_view())["dispute"]["photoUrls"] == [photo_url]


async def test_a_dispute_cannot_use_another_users_photo(trade):
    await trade.reach_shipped()

    response = await trade.request_dispute(photoUrls=[await upload_photo(trade.seller_client)])

    assert response.json()["code"] == "unknown_photo"


async def test_a_dispute_stops_automatic_completion(trade, marketplace, provider):
    await trade.reach_disputed()

    await marketplace.run_jobs(days=60)

    assert (await trade.get_status(), provider.transfers) == ("disputed", {})


async def test_a_ruling_for_the_seller_pays_them(trade, marketplace, moderator_client, provider):
    await trade.reach_disputed()

    await trade.request_ruling(moderator_client, "completed")
    await marketplace.run_jobs()

    assert provider.list_sent_amounts("payout") == [3422]


async def test_a_ruling_for_the_buyer_refunds_the_total(
    trade, marketplace, moderator_client, provider
):
    await trade.reach_disputed()

    await trade.request_ruling(moderator_client, "refunded", isGameReturned=True)
    await marketplace.run_jobs()

    assert (await trade.get_status(), provider.list_sent_amounts("refund")) == ("refunded", [3500])


async def test_a_returned_game_stays_in_the_sellers_collection(trade, moderator_client):
    await trade.reach_disputed()

    await trade.request_ruling(moderator_client, "refunded", isGameReturned=True)

    assert await trade.is_copy_with_seller()
    assert await trade.get_listing_status() == "withdrawn"


async def test_a_game_that_did_not_come_back_leaves_the_collection(trade, moderator_client):
    await trade.reach_disputed()

    await trade.request_ruling(moderator_client, "refunded", isGameReturned=False)

    assert not await trade.is_copy_with_seller()


async def test_a_game_that_did_not_come_back_leaves_the_sellers_sets(
    marketplace, session, seller, seller_client, moderator_client
):
    sold_game, kept_game, _ = await create_series(session)
    trade = await marketplace.create_trade(await create_listing(session, seller, sold_game))
    trade.seller_client = seller_client
    await own_games(session, seller, [kept_game])
    await trade.reach_disputed()

    await trade.request_ruling(moderator_client, "refunded", isGameReturned=False)

    [game_set] = (await seller_client.get("/sets")).json()["items"]
    assert game_set["ownedCount"] == 1


async def test_a_refund_ruling_must_say_whether_the_game_came_back(trade, moderator_client):
    await trade.reach_disputed()

    response = await trade.request_ruling(moderator_client, "refunded")

    assert response.json()["code"] == "game_return_required"


async def test_both_parties_can_rate_after_a_refund(trade, moderator_client):
    await trade.reach_disputed()

    await trade.request_ruling(moderator_client, "refunded", isGameReturned=True)

    for view in (await trade.get_buyer_view(), await trade.get_seller_view()):
        assert view["actions"] == ["rate"]


async def test_a_ruling_is_logged(trade, moderator_client, session):
    await trade.reach_disputed()

    await trade.request_ruling(moderator_client, "completed")

    decision = await session.scalar(select(Decision))
    assert (decision.action, decision.order_id) == ("complete_order", trade.order_id)


async def test_only_a_moderator_rules(trade, client):
    await trade.reach_disputed()

    assert (await trade.request_ruling(client, "completed")).json()["code"] == "moderator_required"


async def test_a_moderator_never_rules_on_their_own_order(trade, session):
    await trade.reach_disputed()
    trade.buyer.role = Role.MODERATOR
    await session.commit()

    response = await trade.request_ruling(trade.buyer_client, "refunded", isGameReturned=False)

    assert response.json()["code"] == "own_case"


async def test_a_dispute_is_resolved_once(trade, moderator_client):
    await trade.reach_disputed()
    await trade.request_ruling(moderator_client, "completed")

    response = await trade.request_ruling(moderator_client, "refunded", isGameReturned=True)

    assert response.json()["code"] == "dispute_not_open"


@pytest.mark.parametrize("outcome", ["completed", "refunded"])
async def test_a_ruling_tells_both_parties_how_to_contest_it(
    trade, marketplace, moderator_client, settings, outcome
):
    settings.contact_email = "aide@example.com"
    await trade.reach_disputed()

    await trade.request_ruling(moderator_client, outcome, isGameReturned=True)

    for user_id in (trade.buyer.id, trade.listing.seller_id):
        bodies = await marketplace.list_notification_bodies(user_id)
        assert "To contest this decision, write to aide@example.com." in "".join(bodies)
