from test.fakes.payment import build_failing_hook
from vitrine.models.payments import ChargebackStatus


async def test_a_chargeback_opens_a_dispute(trade):
    await trade.reach_shipped()

    await trade.set_chargeback(ChargebackStatus.OPEN)

    order = await trade.get_seller_view()
    assert (order["status"], order["dispute"]["reason"]) == ("disputed", "chargeback")


async def test_an_open_chargeback_freezes_the_payout(trade, marketplace, provider):
    await trade.reach_completed()

    await trade.set_chargeback(ChargebackStatus.OPEN)
    await marketplace.run_jobs(days=1)

    assert ((await trade.get_seller_view())["payoutStatus"], provider.transfers) == ("frozen", {})


async def test_a_won_chargeback_releases_the_payout(trade, marketplace, provider):
    await trade.reach_completed()
    await trade.set_chargeback(ChargebackStatus.OPEN)
    await marketplace.run_jobs()

    await trade.set_chargeback(ChargebackStatus.WON)
    await marketplace.run_jobs()

    assert provider.list_sent_amounts("payout") == [3422]


async def test_a_lost_chargeback_replaces_the_refund(
    trade, marketplace, moderator_client, provider
):
    await trade.reach_disputed()
    await trade.set_chargeback(ChargebackStatus.OPEN)
    await trade.request_ruling(moderator_client, "refunded", isGameReturned=True)
    await marketplace.run_jobs()

    await trade.set_chargeback(ChargebackStatus.LOST)
    await marketplace.run_jobs()

    assert (await trade.get_buyer_view())["refundStatus"] == "charged_back"
    assert provider.transfers == {}


async def test_a_chargeback_whose_webhook_is_late_still_stops_the_refund(
    trade, marketplace, provider
):
    await trade.reach_paid()
    provider.set_chargeback(trade.payment_ref, ChargebackStatus.LOST)

    await marketplace.run_jobs(days=7)

    assert provider.transfers == {}


async def test_a_refund_that_never_reached_the_gateway_is_not_resent_after_a_chargeback(
    trade, marketplace, payment_gateway, provider
):
    await trade.reach_paid()
    payment_gateway.before_call = build_failing_hook("refund_payment")
    await marketplace.run_jobs(days=7)
    payment_gateway.restore_service()

    await trade.set_chargeback(ChargebackStatus.LOST)
    await marketplace.run_jobs(hours=1)

    assert provider.transfers == {}


async def test_an_order_whose_chargeback_is_lost_cannot_be_completed(trade, moderator_client):
    await trade.reach_shipped()
    await trade.set_chargeback(ChargebackStatus.LOST)

    response = await trade.request_ruling(moderator_client, "completed")

    assert response.json()["code"] == "outcome_not_allowed"


async def test_a_game_that_was_never_shipped_stays_with_its_seller(trade, moderator_client):
    await trade.reach_paid()
    await trade.set_chargeback(ChargebackStatus.LOST)

    await trade.request_ruling(moderator_client, "refunded", isGameReturned=False)

    assert (await trade.get_status(), await trade.is_copy_with_seller()) == ("refunded", True)


async def test_an_order_that_was_paid_out_cannot_also_be_refunded(
    trade, marketplace, moderator_client
):
    await trade.reach_completed()
    await marketplace.run_jobs()
    await trade.set_chargeback(ChargebackStatus.OPEN)

    response = await trade.request_ruling(moderator_client, "refunded")

    assert response.json()["code"] == "outcome_not_allowed"


async def test_a_refund_after_completion_takes_back_the_sales_xp(trade, moderator_client):
    await trade.reach_completed()
    await trade.set_chargeback(ChargebackStatus.LOST)

    (await trade.request_ruling(moderator_client, "refunded")).raise_for_status()

    assert (await trade.seller_client.get("/me")).json()["xp"] == 0


async def test_a_chargeback_tells_the_seller_to_keep_an_unshipped_game(trade, marketplace):
    await trade.reach_paid()

    await trade.set_chargeback(ChargebackStatus.OPEN)

    titles = await marketplace.list_notification_titles(trade.listing.seller_id)
    assert "Do not ship this parcel" in titles


async def test_a_chargeback_after_shipping_gives_no_shipping_instruction(trade, marketplace):
    await trade.reach_shipped()

    await trade.set_chargeback(ChargebackStatus.OPEN)

    titles = await marketplace.list_notification_titles(trade.listing.seller_id)
    assert sorted(titles) == ["Payment disputed", "Sold!"]
