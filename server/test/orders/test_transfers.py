import pytest

from test.builders.orders import IBAN
from test.fakes.payment import build_failing_hook
from vitrine.gateways.payment.interface import PaymentState, TransferResult
from vitrine.models.payments import PaymentStatus


class ProcessKilled(BaseException):
    """No handler of the server catches it, so nothing after the point of raising is recorded."""


async def test_the_seller_is_paid_on_completion_less_the_processing_cost(
    trade, marketplace, provider
):
    await trade.reach_completed()

    await marketplace.run_jobs()

    [payout] = provider.transfers.values()
    assert (payout.kind, payout.destination, payout.amount) == ("payout", IBAN, 3422)


async def test_a_refund_waits_out_an_outage(trade, marketplace, payment_gateway, provider):
    await trade.reach_paid()
    payment_gateway.start_outage()
    await marketplace.run_jobs(days=7)
    assert (await trade.get_buyer_view())["refundStatus"] == "pending"
    payment_gateway.restore_service()

    await marketplace.run_jobs(minutes=5)

    assert provider.list_sent_amounts("refund") == [3500]


async def test_a_payout_whose_response_was_lost_is_not_sent_twice(
    trade, marketplace, payment_gateway, provider
):
    await trade.reach_completed()
    payment_gateway.after_call = build_failing_hook("send_payout")
    await marketplace.run_jobs()

    await marketplace.run_jobs(minutes=5)

    assert provider.list_sent_amounts("payout") == [3422]
    assert (await trade.get_seller_view())["payoutStatus"] == "succeeded"


@pytest.mark.parametrize("hook_name", ["before_call", "after_call"])
@pytest.mark.parametrize("method_name", ["get_payment", "send_payout"])
async def test_a_worker_killed_around_a_gateway_call_pays_once(
    trade, marketplace, payment_gateway, provider, hook_name, method_name
):
    await trade.reach_completed()
    setattr(payment_gateway, hook_name, build_failing_hook(method_name, ProcessKilled))
    with pytest.raises(ProcessKilled):
        await marketplace.run_jobs()
    payment_gateway.restore_service()

    await marketplace.run_jobs(minutes=5)

    assert provider.list_sent_amounts("payout") == [3422]


async def test_a_definitive_failure_starts_a_new_attempt_under_a_new_key(
    trade, marketplace, provider
):
    await trade.reach_completed()
    provider.next_transfer_result = TransferResult.FAILED
    await marketplace.run_jobs()
    provider.next_transfer_result = TransferResult.SUCCEEDED

    await marketplace.run_jobs(minutes=15)

    assert [transfer.result for transfer in provider.transfers.values()] == ["failed", "succeeded"]


async def test_the_seller_is_told_once_that_the_bank_refuses_a_payout(trade, marketplace, provider):
    await trade.reach_completed()
    provider.next_transfer_result = TransferResult.FAILED

    await marketplace.run_jobs()
    await marketplace.run_jobs(days=1)

    titles = await marketplace.list_notification_titles(trade.listing.seller_id)
    assert titles.count("Payout failed") == 1


async def test_a_pending_refund_is_not_sent_again(trade, marketplace, provider):
    await trade.reach_paid()
    provider.next_transfer_result = TransferResult.PENDING

    await marketplace.run_jobs(days=7)
    await marketplace.run_jobs(days=1)

    assert len(provider.transfers) == 1


async def test_a_webhook_settles_a_pending_refund(trade, marketplace, provider):
    await trade.reach_paid()
    provider.next_transfer_result = TransferResult.PENDING
    await marketplace.run_jobs(days=7)
    [key] = provider.transfers

    await marketplace.deliver_webhook(provider.settle_transfer(key, TransferResult.SUCCEEDED))

    assert (await trade.get_buyer_view())["refundStatus"] == "succeeded"


async def test_a_payout_that_the_bank_sends_back_is_sent_again(trade, marketplace, provider):
    await trade.reach_completed()
    await marketplace.run_jobs()
    [key] = provider.transfers

    await marketplace.deliver_webhook(provider.settle_transfer(key, TransferResult.FAILED))
    await marketplace.run_jobs(minutes=15)

    assert provider.list_sent_amounts("payout") == [3422]


async def test_a_capture_that_the_provider_voided_is_not_paid_out(trade, marketplace, provider):
    await trade.reach_completed()
    provider.set_payment_state(trade.payment_ref, PaymentState(PaymentStatus.CANCELLED))

    await marketplace.run_jobs()

    assert provider.transfers == {}
