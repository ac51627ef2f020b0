from dataclasses import replace

import pytest

from test.builders import save_row
from test.builders.orders import ADDRESS
from test.fakes.clock import START_TIME
from test.fakes.payment import build_failing_hook
from vitrine.core.language import Language
from vitrine.gateways.payment.interface import PaymentState
from vitrine.models.accounts import User, UserBlock
from vitrine.models.payments import PaymentStatus


async def test_checkout_reserves_the_listing_and_returns_a_payment_page(trade):
    order = (await trade.request_checkout()).json()

    assert (order["status"], order["remainingSeconds"]) == ("pending_payment", 900)
    assert order["paymentUrl"] == f"/dev/payments/{trade.payment_ref}"
    assert await trade.get_listing_status() == "reserved"


async def test_the_processing_cost_comes_off_the_seller_and_not_the_buyer(trade):
    order = (await trade.request_checkout()).json()

    assert (order["total"], order["processingCost"], order["sellerProceeds"]) == (3500, 78, 3422)


async def test_the_processing_cost_is_frozen_on_the_order(trade, marketplace, settings, provider):
    await trade.reach_shipped()
    settings.processing_cost_basis_points = 900

    await trade.request_completion()
    await marketplace.run_jobs()

    assert provider.list_sent_amounts("payout") == [3422]


async def test_the_proceeds_shown_before_publishing_are_those_of_the_order(anonymous_client):
    response = await anonymous_client.get("/marketplace/proceeds?price=3000&shippingCost=500")

    assert response.json() == {"total": 3500, "processingCost": 78, "sellerProceeds": 3422}


async def test_a_total_that_the_buyer_did_not_see_is_refused(trade):
    response = await trade.request_checkout(expectedTotal=3400)

    assert response.json()["code"] == "total_changed"
    assert await trade.get_listing_status() == "active"


async def test_a_seller_cannot_buy_their_own_listing(trade):
    trade.buyer_client = trade.seller_client

    assert (await trade.request_checkout()).json()["code"] == "own_listing"


async def test_a_blocked_buyer_cannot_buy(trade, session):
    block = UserBlock(
        blocker_id=trade.listing.seller_id, blocked_id=trade.buyer.id, created_at=START_TIME
    )
    await save_row(session, block)

    assert (await trade.request_checkout()).json()["code"] == "user_blocked"


async def test_a_suspended_seller_cannot_sell(trade, session):
    seller = await session.get(User, trade.listing.seller_id)
    seller.suspended_at = START_TIME
    await session.commit()

    assert (await trade.request_checkout()).json()["code"] == "listing_unavailable"


@pytest.mark.parametrize("status", ["reserved", "sold", "withdrawn", "hidden"])
async def test_only_an_active_listing_can_be_bought(trade, session, status):
    trade.listing.status = status
    await session.commit()

    assert (await trade.request_checkout()).json()["code"] == "listing_unavailable"


@pytest.mark.parametrize(
    "change", [{"name": " "}, {"line1": "a\nb"}, {"country": "ZZ"}, {"phone": "call me"}]
)
async def test_an_invalid_address_is_refused(trade, change):
    assert (await trade.request_checkout(address=ADDRESS | change)).status_code == 422


async def test_repeating_a_checkout_resumes_the_order_without_extending_it(trade, clock):
    first = (await trade.request_checkout()).json()
    clock.advance_time(minutes=5)

    second = (await trade.request_checkout()).json()

    for field in ("id", "paymentUrl", "deadlineAt"):
        assert second[field] == first[field]


async def test_a_resumed_checkout_can_correct_the_address(trade):
    await trade.request_checkout()

    order = (await trade.request_checkout(address=ADDRESS | {"city": "Lille"})).json()

    assert order["address"]["city"] == "Lille"


async def test_checkout_offers_the_last_address(trade, marketplace):
    await trade.request_checkout()
    next_trade = await marketplace.create_trade(buyer=trade.buyer)

    response = await trade.buyer_client.get(f"/listings/{next_trade.listing.id}/checkout")

    assert response.json()["lastAddress"].items() >= ADDRESS.items()


async def test_checkout_names_the_order_that_the_buyer_left_unpaid(trade):
    await trade.request_checkout()

    response = await trade.buyer_client.get(f"/listings/{trade.listing.id}/checkout")

    assert response.json()["pendingOrderId"] == str(trade.order_id)


async def test_a_fourth_reservation_is_refused(marketplace, user):
    trades = [await marketplace.create_trade(buyer=user) for _ in range(4)]

    responses = [await trade.request_checkout() for trade in trades]

    assert [response.status_code for response in responses] == [201, 201, 201, 409]
    assert await trades[3].get_listing_status() == "active"


async def test_a_buyer_who_gives_up_releases_the_listing(trade):
    await trade.request_checkout()

    await trade.request_cancellation(trade.buyer_client)

    assert await trade.get_listing_status() == "active"


async def test_an_expired_reservation_yields_to_the_next_buyer_before_the_job_runs(
    trade, marketplace, clock
):
    await trade.request_checkout()
    clock.advance_time(minutes=15)
    next_trade = await marketplace.create_trade(trade.listing)

    assert (await next_trade.request_checkout()).status_code == 201
    assert await trade.get_status() == "cancelled"


async def test_a_refused_card_can_be_retried_on_the_same_order(trade, marketplace, provider):
    first = (await trade.request_checkout()).json()
    await marketplace.deliver_webhook(provider.refuse_payment(trade.payment_ref))
    assert (await trade.get_buyer_view())["paymentStatus"] == "refused"

    await trade.reach_paid()

    order = await trade.get_buyer_view()
    assert (order["id"], order["status"]) == (first["id"], "paid")


async def test_a_checkout_interrupted_by_an_outage_can_be_retried(trade, payment_gateway):
    payment_gateway.start_outage()
    assert (await trade.request_checkout()).json()["code"] == "payment_unavailable"
    payment_gateway.restore_service()

    await trade.reach_paid()

    assert await trade.get_status() == "paid"


async def test_a_retry_after_a_lost_response_reuses_the_payment(trade, payment_gateway, provider):
    payment_gateway.after_call = build_failing_hook("create_payment")
    await trade.request_checkout()
    payment_gateway.restore_service()

    await trade.request_checkout()

    assert list(provider.payments) == [trade.payment_ref]


async def test_a_retry_after_a_payment_without_webhook_charges_nothing_more(trade, provider):
    await trade.request_checkout()
    provider.capture_payment(trade.payment_ref)

    order = (await trade.request_checkout()).json()

    assert (order["status"], order["paymentUrl"], len(provider.payments)) == ("paid", None, 1)


class TestWithoutGateway:
    @pytest.fixture
    def gateways(self, gateways):
        return replace(gateways, payment=None)

    async def test_the_terms_say_that_the_marketplace_is_closed(self, anonymous_client):
        assert (await anonymous_client.get("/marketplace/terms")).json()["isOpen"] is False

    async def test_checkout_is_refused(self, client, user):
        body = {"listingId": str(user.id), "address": ADDRESS, "expectedTotal": 3500}

        assert (await client.post("/orders", json=body)).json()["code"] == "marketplace_closed"


async def test_the_payment_page_is_in_the_buyers_language(trade, session, provider):
    trade.buyer.language = Language.EN
    await session.commit()

    await trade.request_checkout()

    assert provider.requests[trade.payment_ref].language == "en"


class TestAfterAbandonedAuthentication:
    @pytest.fixture
    async def abandoned_ref(self, trade, provider):
        await trade.request_checkout()
        state = PaymentState(PaymentStatus.PENDING, awaits_authentication=True)
        provider.set_payment_state(trade.payment_ref, state)
        return trade.payment_ref

    async def test_paying_again_opens_a_new_page(self, trade, abandoned_ref):
        order = (await trade.request_checkout()).json()

        assert order["paymentUrl"] not in (None, f"/dev/payments/{abandoned_ref}")

    async def test_the_replaced_payment_is_cancelled(
        self, trade, marketplace, provider, abandoned_ref
    ):
        await trade.request_checkout()

        await marketplace.run_jobs(minutes=1)

        assert provider.payments[abandoned_ref].status == "cancelled"
