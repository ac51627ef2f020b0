"""Each request and job below runs on its own PostgreSQL connection."""

import asyncio
from collections import Counter
from functools import partial

import pytest
from sqlalchemy import func, select

from test.contention import run_behind_lock
from vitrine.models.orders import Order
from vitrine.models.payments import ChargebackStatus
from vitrine.orders.jobs import apply_order_deadlines, dispatch_due_transfers
from vitrine.orders.locks import lock_order


@pytest.fixture
def run_contending(context):
    """Queue the operations, in order, behind a lock on the order; then release them together."""

    async def run_operations(trade, *operations):
        acquire_lock = partial(lock_order, order_id=trade.order_id)
        return await run_behind_lock(context, acquire_lock, *operations)

    return run_operations


def order_operations(user_operation, job_operation, first):
    operations = [user_operation, job_operation]
    return operations if first == "user" else reversed(operations)


async def test_50_buyers_on_one_listing_give_one_order(trade, marketplace, session):
    trades = [await marketplace.create_trade(trade.listing) for _ in range(50)]

    responses = await asyncio.gather(*(trade.request_checkout() for trade in trades))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 49}
    assert await session.scalar(select(func.count()).select_from(Order)) == 1


async def test_simultaneous_checkouts_of_one_buyer_hold_three_reservations(marketplace, user):
    trades = [await marketplace.create_trade(buyer=user) for _ in range(6)]

    responses = await asyncio.gather(*(trade.request_checkout() for trade in trades))

    assert Counter(response.status_code for response in responses) == {201: 3, 409: 3}


async def test_a_double_tap_on_pay_opens_one_payment(trade, provider):
    responses = await asyncio.gather(*(trade.request_checkout() for _ in range(4)))

    assert {response.json()["paymentRef"] for response in responses} == set(provider.payments)
    assert len(provider.payments) == 1


async def test_simultaneous_webhooks_sell_the_listing_once(trade, marketplace, run_contending):
    await trade.request_checkout()

    await run_contending(trade, *(trade.capture_payment() for _ in range(4)))

    assert await marketplace.list_notification_titles(trade.listing.seller_id) == ["Sold!"]


@pytest.mark.parametrize("first", ["user", "job"])
async def test_a_payment_wins_against_expiry_in_either_order(
    trade, context, clock, run_contending, first
):
    await trade.request_checkout()
    clock.advance_time(minutes=15)

    operations = order_operations(trade.capture_payment(), apply_order_deadlines(context), first)
    await run_contending(trade, *operations)

    assert (await trade.get_status(), await trade.get_listing_status()) == ("paid", "sold")


@pytest.mark.parametrize(
    ("first", "expected_status", "expected_refunds"),
    [("user", "shipped", []), ("job", "cancelled", [3500])],
)
async def test_shipping_against_automatic_cancellation_has_one_winner(
    trade, marketplace, clock, provider, run_contending, first, expected_status, expected_refunds
):
    await trade.reach_paid()
    clock.advance_time(days=7)

    job = apply_order_deadlines(marketplace.context)
    await run_contending(trade, *order_operations(trade.request_shipment(), job, first))
    await marketplace.run_jobs()

    assert await trade.get_status() == expected_status
    assert provider.list_sent_amounts("refund") == expected_refunds


@pytest.mark.parametrize(
    ("first", "expected_status", "expected_payouts"),
    [("user", "disputed", []), ("job", "completed", [3422])],
)
async def test_a_dispute_against_automatic_completion_has_one_winner(
    trade, marketplace, clock, provider, run_contending, first, expected_status, expected_payouts
):
    await trade.reach_shipped()
    clock.advance_time(days=14)

    job = apply_order_deadlines(marketplace.context)
    await run_contending(trade, *order_operations(trade.request_dispute(), job, first))
    await marketplace.run_jobs()

    assert await trade.get_status() == expected_status
    assert provider.list_sent_amounts("payout") == expected_payouts


async def test_a_chargeback_against_a_refund_ruling_repays_the_buyer_once(
    trade, marketplace, moderator_client, provider, run_contending
):
    await trade.reach_disputed()

    ruling = trade.request_ruling(moderator_client, "refunded", isGameReturned=True)
    await run_contending(trade, ruling, trade.set_chargeback(ChargebackStatus.LOST))
    await marketplace.run_jobs()

    assert (await trade.get_status(), provider.transfers) == ("refunded", {})


async def test_two_moderators_give_one_ruling(trade, moderator_client, run_contending):
    await trade.reach_disputed()

    responses = await run_contending(
        trade,
        trade.request_ruling(moderator_client, "completed"),
        trade.request_ruling(moderator_client, "refunded", isGameReturned=True),
    )

    assert [response.status_code for response in responses] == [200, 409]


async def test_a_double_tap_claims_one_copy(trade, run_contending):
    await trade.reach_completed()

    claims = [trade.buyer_client.post(f"{trade.path}/copy") for _ in range(2)]
    responses = await run_contending(trade, *claims)

    assert [response.status_code for response in responses] == [201, 409]


async def test_parallel_workers_send_a_payout_once(trade, context, payment_gateway):
    called_methods = []

    async def record_call(method_name):
        called_methods.append(method_name)

    await trade.reach_completed()
    payment_gateway.before_call = record_call

    await asyncio.gather(*(dispatch_due_transfers(context) for _ in range(4)))

    assert called_methods.count("send_payout") == 1
