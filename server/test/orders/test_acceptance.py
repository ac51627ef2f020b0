from vitrine.scheduler import JOBS, run_job_if_due


async def run_scheduler_once(context):
    for job in JOBS:
        if job.run.__module__ == "vitrine.orders.jobs":
            await run_job_if_due(context, job)


async def test_acceptance_check_8_a_paid_order_sells_the_listing_for_35_euros(trade, provider):
    await trade.request_checkout()

    await trade.capture_payment()

    assert await trade.get_status() == "paid"
    assert await trade.get_listing_status() == "sold"
    assert [payment.captured_amount for payment in provider.payments.values()] == [3500]


async def test_acceptance_check_9_an_abandoned_payment_frees_the_listing_after_15_minutes(
    trade, context, clock
):
    await trade.request_checkout()

    clock.advance_time(minutes=14, seconds=50)
    await run_scheduler_once(context)
    assert await trade.get_listing_status() == "reserved"

    clock.advance_time(seconds=10)
    await run_scheduler_once(context)
    assert await trade.get_listing_status() == "active"


async def test_acceptance_check_10_an_order_not_shipped_in_7_days_is_cancelled_and_refunded(
    trade, context, clock, provider
):
    await trade.reach_paid()

    clock.advance_time(days=7)
    await run_scheduler_once(context)

    order = await trade.get_buyer_view()
    assert (order["status"], order["refundStatus"]) == ("cancelled", "succeeded")
    assert provider.list_sent_amounts("refund") == [3500]
