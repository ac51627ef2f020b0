"""Injects each fault in turn under load, once, before the tests inspect the outcome."""

import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Event

import pytest

from dev.processes import wait_until
from faults.deployment import run_deployment, start_services
from faults.load import AlreadyAppliedError, Load
from faults.payment_provider import WITHHELD_MIN_AMOUNT
from vitrine.scheduler import JOBS

SELLER_COUNT = 4
MAX_TRADES_PER_SELLER = 200
TRADE_DELAY_SECONDS = 1


def trade_until_stopped(load, seller, stop_requested):
    for trade_index in range(MAX_TRADES_PER_SELLER):
        with suppress(AlreadyAppliedError):
            sale = load.prepare_sale(seller)
            load.send_message(sale)
            load.trade_game(sale, is_cancelled=trade_index % 3 == 0)
        if stop_requested.wait(TRADE_DELAY_SECONDS):
            return


def kill_processes_mid_trade(deployment, load):
    """Kill an API, then the workers, after the provider's write and before their own."""

    def has_withheld_response(kind):
        objects = deployment.fetch_ledger()[kind].values()
        return any(item["amount"] >= WITHHELD_MIN_AMOUNT for item in objects)

    sale = load.prepare_sale(load.create_seller(), price=2 * WITHHELD_MIN_AMOUNT)
    with ThreadPoolExecutor() as executor:
        trade = executor.submit(load.trade_game, sale)
        wait_until(lambda: has_withheld_response("payments"))
        deployment.apis[0].kill_process()
        trade.result()
    wait_until(lambda: has_withheld_response("payouts"))
    for worker in deployment.workers:
        worker.kill_process()
    start_services(deployment.apis[0], *deployment.workers)


def interrupt_service(service, is_outage_observed):
    service.kill_process()
    wait_until(is_outage_observed)
    start_services(service)


def crash_postgresql(deployment, load):
    interrupt_service(deployment.postgresql, lambda: "service_unavailable" in load.failures)


def stop_smtp(deployment, load):
    statement = "SELECT 1 FROM queued_mails WHERE attempt_count > 0"
    interrupt_service(deployment.smtp, lambda: deployment.run_query(statement))


def stop_storage(deployment, load):
    interrupt_service(deployment.storage, lambda: "storage_unavailable" in load.failures)


def freeze_gateway(deployment, load):
    """Calls time out, and the provider still executes them when it resumes."""
    deployment.gateway.process.send_signal(signal.SIGSTOP)
    wait_until(lambda: "payment_unavailable" in load.failures)
    deployment.gateway.process.send_signal(signal.SIGCONT)


FAULTS = [kill_processes_mid_trade, crash_postgresql, stop_smtp, stop_storage, freeze_gateway]


def wait_for_trades(load, sellers):
    """Wait for as many new trades as there are sellers, and raise a seller's error at once."""
    expected_count = len(load.finished_order_ids) + len(sellers)

    def has_traded():
        for seller in sellers:
            if seller.done():
                seller.result()
        return len(load.finished_order_ids) >= expected_count

    wait_until(has_traded)


def wait_for_retries(deployment):
    """Skip the 5 minutes after which an interrupted transfer is due again; change nothing else."""
    deployment.run_query(
        "UPDATE transfers SET next_attempt_at = next_attempt_at - interval '5 minutes'"
    )
    statement = (
        "SELECT 1 FROM transfers WHERE status <> 'succeeded' UNION SELECT 1 FROM queued_mails"
    )
    wait_until(lambda: not deployment.run_query(statement))


@pytest.fixture(scope="session")
def deployment():
    with run_deployment() as deployment:
        statement = "SELECT name FROM job_claims WHERE run_count > 0"
        wait_until(lambda: len(deployment.run_query(statement)) == len(JOBS))
        yield deployment


@pytest.fixture(scope="session")
def load(deployment):
    """The load, after every fault has come and gone."""
    load = Load(deployment)
    stop_requested = Event()
    with ThreadPoolExecutor(SELLER_COUNT) as executor:
        try:
            sellers = [
                executor.submit(trade_until_stopped, load, load.create_seller(), stop_requested)
                for _ in range(SELLER_COUNT)
            ]
            wait_for_trades(load, sellers)
            for inject_fault in FAULTS:
                inject_fault(deployment, load)
                wait_for_trades(load, sellers)
                print(f"{inject_fault.__name__}: recovered, {len(load.finished_order_ids)} trades")
        finally:
            stop_requested.set()
    for seller in sellers:
        seller.result()
    wait_for_retries(deployment)
    print(f"Failed attempts: {dict(load.count_failures())}")
    return load
