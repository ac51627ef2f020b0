import pytest

from vitrine.gateways.payment.interface import PaymentState, WebhookNotice
from vitrine.listings.lifecycle import hide_listing, lock_listing
from vitrine.models.payments import PaymentStatus


async def test_a_forged_webhook_is_refused(trade, marketplace, provider):
    await trade.request_checkout()
    webhook = provider.capture_payment(trade.payment_ref)
    webhook.headers["x-signature"] = "0" * 64

    response = await marketplace.deliver_webhook(webhook)

    assert response.status_code == 401
    assert await trade.get_status() == "pending_payment"


async def test_a_repeated_webhook_notifies_the_seller_once(trade, marketplace, provider):
    await trade.request_checkout()
    webhook = provider.capture_payment(trade.payment_ref)

    for _ in range(2):
        assert (await marketplace.deliver_webhook(webhook)).is_success

    assert await marketplace.list_notification_titles(trade.listing.seller_id) == ["Sold!"]


async def test_a_refusal_delivered_after_the_success_changes_nothing(trade, marketplace, provider):
    await trade.request_checkout()
    refusal = provider.refuse_payment(trade.payment_ref)
    await trade.capture_payment()

    await marketplace.deliver_webhook(refusal)

    order = await trade.get_buyer_view()
    assert (order["status"], order["paymentStatus"]) == ("paid", "succeeded")


async def test_a_webhook_about_an_unknown_payment_is_acknowledged(marketplace, provider):
    webhook = provider.sign_notice(WebhookNotice("event", payment_ref="pay_unknown"))

    assert (await marketplace.deliver_webhook(webhook)).status_code == 200


async def test_the_return_page_does_not_mark_an_order_paid(trade):
    await trade.request_checkout()

    await trade.buyer_client.get("/payments/return?status=succeeded")

    assert await trade.get_status() == "pending_payment"


async def test_the_buyers_return_finds_a_payment_whose_webhook_is_late(trade, provider):
    await trade.request_checkout()
    provider.capture_payment(trade.payment_ref)

    response = await trade.buyer_client.post(f"{trade.path}/payment/sync")

    assert response.json()["status"] == "paid"


async def test_a_job_finds_a_payment_whose_webhook_is_lost(trade, marketplace, provider):
    await trade.request_checkout()
    provider.capture_payment(trade.payment_ref)

    await marketplace.run_jobs(minutes=1)

    assert await trade.get_status() == "paid"


async def test_a_webhook_received_during_an_outage_is_applied_afterwards(
    trade, marketplace, payment_gateway
):
    await trade.request_checkout()
    payment_gateway.start_outage()
    await trade.capture_payment()
    payment_gateway.restore_service()

    await marketplace.run_jobs()

    assert await trade.get_status() == "paid"


@pytest.mark.parametrize(("amount", "currency"), [(3499, "EUR"), (3501, "EUR"), (3500, "USD")])
async def test_a_payment_of_the_wrong_amount_or_currency_is_refunded(
    trade, marketplace, provider, amount, currency
):
    await trade.request_checkout()
    state = PaymentState(PaymentStatus.SUCCEEDED, amount, currency)

    await marketplace.deliver_webhook(provider.set_payment_state(trade.payment_ref, state))
    await marketplace.run_jobs()

    assert await trade.get_status() == "pending_payment"
    assert provider.list_sent_amounts("refund") == [amount]


async def test_a_second_payment_for_one_order_is_refunded(trade, marketplace, provider):
    await trade.request_checkout()
    first_ref = trade.payment_ref
    await marketplace.deliver_webhook(provider.refuse_payment(first_ref))
    await trade.reach_paid()

    await marketplace.deliver_webhook(provider.capture_payment(first_ref))
    await marketplace.run_jobs()

    assert await trade.get_status() == "paid"
    assert [transfer.destination for transfer in provider.transfers.values()] == [first_ref]


async def test_a_payment_for_a_listing_hidden_during_checkout_is_refunded(
    trade, marketplace, provider, session, clock
):
    await trade.request_checkout()
    await hide_listing(session, await lock_listing(session, trade.listing.id), clock.get_now())
    await session.commit()

    await trade.capture_payment()
    await marketplace.run_jobs()

    assert (await trade.get_status(), await trade.get_listing_status()) == ("cancelled", "hidden")
    assert provider.list_sent_amounts("refund") == [3500]


async def test_an_outage_does_not_keep_a_listing_reserved(trade, marketplace, payment_gateway):
    await trade.request_checkout()
    payment_gateway.start_outage()

    await marketplace.run_jobs(minutes=15)

    assert await trade.get_listing_status() == "active"


class TestAfterExpiry:
    @pytest.fixture(autouse=True)
    async def expire_reservation(self, trade, marketplace):
        await trade.request_checkout()
        await marketplace.run_jobs(minutes=15)

    async def test_the_payment_page_is_closed(self, trade, marketplace, provider):
        await marketplace.run_jobs(minutes=10)

        assert provider.payments[trade.payment_ref].status == "cancelled"

    async def test_a_late_payment_buys_a_listing_that_is_unchanged(self, trade):
        await trade.capture_payment()

        assert (await trade.get_status(), await trade.get_listing_status()) == ("paid", "sold")

    async def test_a_late_payment_is_refunded_once_the_listing_was_edited(
        self, trade, marketplace, provider
    ):
        edit = await trade.seller_client.patch(
            f"/listings/{trade.listing.id}", json={"price": 4000}
        )
        edit.raise_for_status()

        await trade.capture_payment()
        await marketplace.run_jobs()

        assert await trade.get_listing_status() == "active"
        assert provider.list_sent_amounts("refund") == [3500]

    async def test_a_late_payment_leaves_the_next_buyers_reservation_alone(
        self, trade, marketplace, provider
    ):
        next_trade = await marketplace.create_trade(trade.listing)
        await next_trade.request_checkout()

        await trade.capture_payment()
        await marketplace.run_jobs()

        assert await next_trade.get_status() == "pending_payment"
        assert await trade.get_listing_status() == "reserved"
        assert provider.list_sent_amounts("refund") == [3500]
