import pytest


async def list_order_ids(client, **parameters):
    response = await client.get("/orders", params=parameters)
    return [order["id"] for order in response.json()["items"]]


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", {"status": "completed"}),
        ("POST", "/rating", {"stars": 1}),
        ("POST", "/copy", None),
        ("POST", "/payment/sync", None),
    ],
)
async def test_an_order_does_not_exist_for_a_third_user(trade, client, method, suffix, body):
    await trade.reach_shipped()

    response = await client.request(method, trade.path + suffix, json=body)

    assert response.json()["code"] == "order_not_found"


async def test_a_moderator_reads_an_order_only_once_it_is_disputed(trade, moderator_client):
    await trade.reach_shipped()
    assert (await moderator_client.get(trade.path)).status_code == 404

    await trade.request_dispute()

    assert (await moderator_client.get(trade.path)).json()["role"] == "moderator"


async def test_the_seller_sees_the_address_only_after_payment(trade):
    await trade.request_checkout()
    assert (await trade.get_seller_view())["address"] is None

    await trade.capture_payment()

    assert (await trade.get_seller_view())["address"]["city"] == "Lyon"


async def test_the_seller_never_sees_the_payment_page(trade):
    await trade.request_checkout()

    assert trade.payment_ref not in (await trade.seller_client.get(trade.path)).text


async def test_an_order_is_bought_for_one_party_and_sold_for_the_other(trade):
    await trade.reach_paid()

    assert await list_order_ids(trade.buyer_client, role="buyer") == [str(trade.order_id)]
    assert await list_order_ids(trade.seller_client, role="seller") == [str(trade.order_id)]
    assert await list_order_ids(trade.seller_client, role="buyer") == []


async def test_an_abandoned_checkout_leaves_both_lists(trade, marketplace):
    await trade.request_checkout()

    await marketplace.run_jobs(minutes=15)

    assert await list_order_ids(trade.buyer_client, role="buyer") == []
    assert await list_order_ids(trade.seller_client, role="seller") == []


async def test_orders_are_paged_newest_first(marketplace, user, client, clock):
    trades = [await marketplace.create_trade(buyer=user) for _ in range(2)]
    for trade in trades:
        clock.advance_time(minutes=1)
        await trade.reach_paid()

    cursor = (await client.get("/orders?limit=1")).json()["nextCursor"]

    assert await list_order_ids(client, cursor=cursor) == [str(trades[0].order_id)]
