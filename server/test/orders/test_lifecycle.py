from uuid import UUID

import pytest

from vitrine.models.collection import Copy


async def test_shipping_gives_the_buyer_a_tracking_link(trade):
    await trade.reach_paid()

    await trade.request_shipment(trackingNumber="6a 1234 5678 901")

    assert (await trade.get_buyer_view())["trackingUrl"] == (
        "https://www.laposte.fr/outils/suivre-vos-envois?code=6A12345678901"
    )


async def test_an_unpaid_order_cannot_be_shipped(trade):
    await trade.request_checkout()

    assert (await trade.request_shipment()).json()["code"] == "order_action_not_allowed"


async def test_the_seller_cannot_confirm_receipt(trade):
    await trade.reach_shipped()

    response = await trade.seller_client.patch(trade.path, json={"status": "completed"})

    assert response.status_code == 409


@pytest.mark.parametrize("status", ["paid", "refunded", "pending_payment"])
async def test_a_party_cannot_set_a_status_that_the_server_decides(trade, status):
    await trade.request_checkout()

    assert (await trade.buyer_client.patch(trade.path, json={"status": status})).status_code == 422


async def test_the_buyer_cannot_cancel_a_paid_order(trade):
    await trade.reach_paid()

    assert (await trade.request_cancellation(trade.buyer_client)).status_code == 409


async def test_a_seller_who_cancels_refunds_the_buyer(trade, marketplace, provider):
    await trade.reach_paid()

    await trade.request_cancellation(trade.seller_client)
    await marketplace.run_jobs()

    assert provider.list_sent_amounts("refund") == [3500]


async def test_a_cancelled_sale_withdraws_the_listing_and_keeps_the_copy(trade, marketplace):
    await trade.reach_paid()

    await marketplace.run_jobs(days=7)

    assert await trade.get_listing_status() == "withdrawn"
    assert await trade.is_copy_with_seller()


async def test_the_copy_stays_with_the_seller_until_completion(trade):
    await trade.reach_shipped()
    assert await trade.is_copy_with_seller()

    await trade.request_completion()

    assert not await trade.is_copy_with_seller()


async def test_completion_grants_the_seller_50_xp(trade):
    await trade.reach_completed()

    assert (await trade.seller_client.get("/progress")).json()["xp"] == 50


async def test_a_shipped_order_completes_by_itself_after_14_days(trade, marketplace):
    await trade.reach_shipped()

    await marketplace.run_jobs(days=14, seconds=-1)
    assert await trade.get_status() == "shipped"

    await marketplace.run_jobs(seconds=1)
    assert await trade.get_status() == "completed"


async def test_the_seller_is_reminded_once_before_the_shipping_deadline(trade, marketplace):
    await trade.reach_paid()

    await marketplace.run_jobs(days=5)
    await marketplace.run_jobs(days=1)

    titles = await marketplace.list_notification_titles(trade.listing.seller_id)
    assert titles.count("A parcel is waiting to be shipped") == 1


async def test_the_buyer_is_reminded_before_automatic_completion(trade, marketplace):
    await trade.reach_shipped()

    await marketplace.run_jobs(days=12)

    assert "Has your game arrived?" in await marketplace.list_notification_titles(trade.buyer.id)


async def test_the_claimed_copy_has_the_price_and_date_of_the_purchase(trade, marketplace):
    await trade.reach_completed()

    response = await trade.buyer_client.post(f"{trade.path}/copy")

    copy = await marketplace.get_row(Copy, UUID(response.json()["copyId"]))
    assert (copy.owner_id, copy.game_id) == (trade.buyer.id, trade.listing.game_id)
    assert (copy.purchase_price, str(copy.purchase_date)) == (3000, "2027-01-04")


async def test_the_copy_is_claimed_once(trade):
    await trade.reach_completed()
    await trade.buyer_client.post(f"{trade.path}/copy")

    assert (await trade.buyer_client.post(f"{trade.path}/copy")).status_code == 409


async def test_a_rating_counts_on_the_other_partys_profile(trade):
    await trade.reach_completed()

    await trade.buyer_client.post(f"{trade.path}/rating", json={"stars": 4})

    profile = (await trade.seller_client.get("/me")).json()
    assert (profile["ratingAvg"], profile["ratingCount"]) == (4, 1)


async def test_each_party_rates_once(trade):
    await trade.reach_completed()
    clients = [trade.buyer_client, trade.seller_client] * 2

    responses = [await client.post(f"{trade.path}/rating", json={"stars": 5}) for client in clients]

    assert [response.status_code for response in responses] == [201, 201, 409, 409]


async def test_nobody_rates_before_the_order_ends(trade):
    await trade.reach_shipped()

    response = await trade.buyer_client.post(f"{trade.path}/rating", json={"stars": 1})

    assert response.status_code == 409


async def test_each_party_is_offered_their_own_actions(trade):
    await trade.reach_shipped()

    assert (await trade.get_buyer_view())["actions"] == ["confirm_receipt", "open_dispute"]
    assert (await trade.get_seller_view())["actions"] == []
