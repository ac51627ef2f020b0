import asyncio

import pytest
from structlog.testing import capture_logs
from typer.testing import CliRunner

from vitrine.gateways.payment.interface import TransferResult
from vitrine.models.payments import ChargebackStatus
from vitrine.orders.cli import app


@pytest.fixture
def run_command(database_url):
    async def invoke_command(*arguments, answer="y"):
        runner = CliRunner(env={"DATABASE_URL": database_url})
        return await asyncio.to_thread(runner.invoke, app, arguments, answer)

    return invoke_command


@pytest.fixture
def attempt_payout(trade, marketplace, provider):
    async def send_first_attempt(result):
        await trade.reach_completed()
        provider.next_transfer_result = result
        await marketplace.run_jobs()
        provider.next_transfer_result = TransferResult.SUCCEEDED

    return send_first_attempt


@pytest.mark.parametrize(("day_count", "expected"), [(6, False), (7, True)])
async def test_a_transfer_is_logged_as_overdue_after_a_week(
    attempt_payout, marketplace, day_count, expected
):
    await attempt_payout(TransferResult.PENDING)

    with capture_logs() as logs:
        await marketplace.run_jobs(days=day_count)

    assert ("transfer_overdue" in [log["event"] for log in logs]) == expected


async def test_list_prints_a_pending_transfer(attempt_payout, run_command, trade):
    await attempt_payout(TransferResult.PENDING)

    result = await run_command("list")

    assert result.stdout.startswith(f"{trade.payment_ref}  2027-01-04  payout  €34.22  submitted")


async def test_list_omits_a_transfer_frozen_by_a_chargeback(run_command, trade):
    await trade.reach_completed()
    await trade.set_chargeback(ChargebackStatus.OPEN)

    assert (await run_command("list")).stdout == ""


async def test_fail_queues_a_new_attempt(attempt_payout, run_command, trade):
    await attempt_payout(TransferResult.PENDING)

    await run_command("fail", trade.payment_ref)

    assert (await trade.get_seller_view())["payoutStatus"] == "retrying"


async def test_fail_changes_nothing_without_confirmation(attempt_payout, run_command, trade):
    await attempt_payout(TransferResult.PENDING)

    await run_command("fail", trade.payment_ref, answer="n")

    assert (await trade.get_seller_view())["payoutStatus"] == "pending"


async def test_a_settled_transfer_is_never_sent(
    attempt_payout, run_command, trade, marketplace, provider
):
    await attempt_payout(TransferResult.FAILED)

    await run_command("settle", trade.payment_ref)
    await marketplace.run_jobs(days=1)

    assert (await trade.get_seller_view())["payoutStatus"] == "succeeded"
    assert provider.list_sent_amounts("payout") == []


async def test_settle_refuses_a_transfer_that_the_gateway_may_still_send(
    attempt_payout, run_command, trade
):
    await attempt_payout(TransferResult.PENDING)

    result = await run_command("settle", trade.payment_ref)

    assert str(result.exception) == f"payment {trade.payment_ref} has no queued transfer"


async def test_an_unknown_payment_is_named_in_the_error(run_command):
    result = await run_command("settle", "pay_unknown")

    assert str(result.exception) == "payment pay_unknown does not exist"
