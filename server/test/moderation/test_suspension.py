import pytest

from test.moderation.requests import (
    EXPLANATION,
    decide_first_case,
    list_items,
    post_report,
    post_reversal,
)


@pytest.fixture
def suspend_seller(client, moderator_client, trade):
    async def report_and_suspend():
        await post_report(client, trade.listing, category="scam")
        (await decide_first_case(moderator_client, "suspend_user")).raise_for_status()

    return report_and_suspend


@pytest.fixture
async def held_payout(trade, suspend_seller, marketplace, moderator_client):
    await trade.reach_shipped()
    await suspend_seller()
    await trade.request_completion()
    await marketplace.run_jobs(minutes=1)
    [payout] = await list_items(moderator_client, "/moderation/payouts")
    return payout


async def post_payout_decision(client, payout, *, is_released):
    body = {"isReleased": is_released, "explanation": EXPLANATION}
    return await client.post(f"/moderation/payouts/{payout['order']['id']}/decision", json=body)


async def test_suspension_withdraws_listings(trade, suspend_seller):
    await suspend_seller()

    assert await trade.get_listing_status() == "withdrawn"


async def test_suspension_applies_to_a_token_issued_before_it(trade, suspend_seller):
    await suspend_seller()

    response = await post_report(trade.seller_client, trade.buyer)

    assert response.json()["code"] == "account_suspended"


async def test_profile_gives_the_reason_of_the_suspension(trade, suspend_seller):
    await suspend_seller()

    assert (await trade.seller_client.get("/me")).json()["suspensionReason"] == EXPLANATION


async def test_suspension_notice_does_not_link_to_the_reported_listing(trade, suspend_seller):
    await suspend_seller()

    [notification] = await list_items(trade.seller_client, "/notifications")

    assert (notification["title"], notification["targetType"]) == ("Compte suspendu", None)


@pytest.mark.parametrize("path", ["/copies", "/orders", "/me/export"])
async def test_suspended_user_keeps_access_to_their_own_data(trade, suspend_seller, path):
    await suspend_seller()

    assert (await trade.seller_client.get(path)).status_code == 200


async def test_suspension_refunds_an_order_that_is_not_shipped(trade, suspend_seller, marketplace):
    await trade.reach_paid()

    await suspend_seller()
    await marketplace.run_jobs(minutes=1)

    assert trade.provider.list_sent_amounts("refund") == [3500]


async def test_suspension_leaves_a_shipped_order_alone(trade, suspend_seller):
    await trade.reach_shipped()

    await suspend_seller()

    assert await trade.get_status() == "shipped"


async def test_payout_of_a_suspended_seller_is_not_sent(held_payout, trade):
    assert trade.provider.list_sent_amounts("payout") == []


async def test_released_payout_reaches_the_seller(
    held_payout, trade, moderator_client, marketplace
):
    await post_payout_decision(moderator_client, held_payout, is_released=True)
    await marketplace.run_jobs(minutes=1)

    assert trade.provider.list_sent_amounts("payout") == [held_payout["amount"]]


async def test_refused_payout_refunds_the_buyer(held_payout, trade, moderator_client, marketplace):
    await post_payout_decision(moderator_client, held_payout, is_released=False)
    await marketplace.run_jobs(minutes=1)

    assert trade.provider.list_sent_amounts("refund") == [3500]


async def test_lifted_suspension_restores_the_account(trade, suspend_seller, moderator_client):
    await suspend_seller()

    await post_reversal(moderator_client, "suspend_user")

    assert (await post_report(trade.seller_client, trade.buyer)).status_code == 201


async def test_conversation_of_a_dispute_closes_with_the_ruling(trade, moderator_client):
    await trade.reach_disputed()
    messages_path = f"/moderation/disputes/{trade.order_id}/messages"
    assert (await moderator_client.get(messages_path)).status_code == 200

    await trade.request_ruling(moderator_client, "completed")

    assert (await moderator_client.get(messages_path)).status_code == 404
