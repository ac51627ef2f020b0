"""What must hold once every fault has come and gone."""

import json
from collections import Counter

import pytest
from websockets.sync.client import connect

from faults.deployment import start_services
from faults.load import MESSAGE_TEXT, REQUEST_TIMEOUT_SECONDS
from test.builders.accounts import PASSWORD
from test.builders.orders import ADDRESS, IBAN
from vitrine.scheduler import CLAIM_DURATION, JOBS

pytestmark = pytest.mark.usefixtures("load")

# A request whose response was lost can have moved an order past its acknowledged status.
REACHABLE_STATUSES = {
    "paid": {"paid", "shipped", "cancelled"},
    "shipped": {"shipped", "completed"},
    "completed": {"completed"},
    "cancelled": {"cancelled"},
}


def list_events(services, event_name):
    events = [event for service in services for event in service.read_events()]
    return [event for event in events if event["event"] == event_name]


def test_every_acknowledged_row_exists(deployment, load):
    stored_rows = {
        (table_name, row_id)
        for table_name in {table_name for table_name, _ in load.acknowledged.rows}
        for (row_id,) in deployment.run_query(f"SELECT id::text FROM {table_name}")
    }

    assert set(load.acknowledged.rows) <= stored_rows


def test_no_order_lost_an_acknowledged_status(deployment, load):
    stored_statuses = dict(deployment.run_query("SELECT id::text, status::text FROM orders"))

    for order_id, status in load.acknowledged.order_statuses.items():
        assert stored_statuses[order_id] in REACHABLE_STATUSES[status]


def test_every_acknowledged_photo_is_served(deployment, load):
    responses = [
        load.client.get(deployment.api_urls[0] + url) for url in load.acknowledged.photo_urls
    ]

    assert {response.status_code for response in responses} == {200}


def test_each_capture_paid_one_order_in_full(deployment):
    payments = deployment.fetch_ledger()["payments"]
    captures = {
        ref: item["amount"] for ref, item in payments.items() if item["status"] == "succeeded"
    }

    paid_orders = deployment.run_query(
        "SELECT payment_ref, amount + shipping_cost FROM orders WHERE paid_at IS NOT NULL"
    )

    assert captures == dict(paid_orders)


def test_no_listing_has_two_orders(deployment):
    assert not deployment.run_query("SELECT 1 FROM orders GROUP BY listing_id HAVING count(*) > 1")


def test_each_cancelled_order_was_refunded_once_in_full(deployment):
    refunds = deployment.fetch_ledger()["refunds"].values()

    expected = deployment.run_query(
        "SELECT payment_ref, amount + shipping_cost FROM orders WHERE status = 'cancelled'"
    )

    assert sorted((item["payment_id"], item["amount"]) for item in refunds) == sorted(expected)


def test_each_completed_order_was_paid_out_once(deployment):
    payouts = deployment.fetch_ledger()["payouts"]

    expected = deployment.run_query(
        "SELECT idempotency_key, orders.amount + shipping_cost - processing_cost FROM orders"
        " LEFT JOIN transfers ON order_id = orders.id WHERE orders.status = 'completed'"
    )

    assert {key: item["amount"] for key, item in payouts.items()} == dict(expected)


def test_each_infrequent_job_ran_once_across_workers_and_restarts(deployment):
    run_counts = Counter(event["job"] for event in list_events(deployment.workers, "job_done"))

    assert run_counts == {job.name: 1 for job in JOBS if job.interval > CLAIM_DURATION}


def test_every_new_account_got_its_mail(deployment, load):
    recipients = {mail["recipient"] for mail in deployment.list_received_mail()}

    assert set(load.acknowledged.emails) <= recipients


def test_only_a_crash_repeats_a_mail(deployment):
    """Killing the workers and PostgreSQL can each interrupt one send per worker."""
    message_ids = [mail["messageId"] for mail in deployment.list_received_mail()]

    assert len(message_ids) - len(set(message_ids)) <= 2 * len(deployment.workers)


def test_no_request_got_an_internal_error(deployment):
    assert 500 not in {event["status"] for event in list_events(deployment.apis, "request")}


def test_logs_hold_no_secret_or_personal_data(deployment):
    services = [*deployment.apis, *deployment.workers]
    logs = "".join(service.log_path.read_text() for service in services)
    key_names = ["SECRET_KEY", "AWS_SECRET_ACCESS_KEY", "HYPERSWITCH_API_KEY"]
    keys = [deployment.environment[name] for name in key_names]
    jwt_prefix = "eyJhbGci"
    personal_data = [PASSWORD, IBAN, ADDRESS["line1"], MESSAGE_TEXT, "@example.com", "Camille"]

    assert [value for value in [*keys, jwt_prefix, *personal_data] if value in logs] == []


def test_message_sent_to_one_process_reaches_a_socket_on_the_other(deployment, load):
    sale = load.prepare_sale(load.create_seller())
    socket_url = deployment.api_urls[1].replace("http", "ws") + "/live"

    with connect(socket_url, proxy=None) as socket:
        socket.send(json.dumps({"accessToken": sale.seller["accessToken"]}))
        socket.recv(REQUEST_TIMEOUT_SECONDS)
        load.send_message(sale)
        event = json.loads(socket.recv(REQUEST_TIMEOUT_SECONDS))

    assert event == {"type": "thread", "id": sale.thread_id}


def test_idle_process_fails_at_most_one_request_after_a_database_restart(deployment, load):
    """The pool has no pre-ping: the first dead connection makes it replace all of them."""
    deployment.postgresql.kill_process()
    start_services(deployment.postgresql)

    statuses = [load.client.get(f"{deployment.api_urls[1]}/ready").status_code for _ in range(30)]

    assert set(statuses[1:]) == {204}
