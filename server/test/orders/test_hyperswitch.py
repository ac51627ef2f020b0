"""The adapter against a stub transport, and its requests against Hyperswitch's own contract."""

import hmac
import json
import re
from datetime import timedelta
from uuid import uuid4

import httpx2
import pytest
from jsonschema import Draft202012Validator
from structlog.testing import capture_logs

from dev.settings import DevSettings
from test.builders.orders import IBAN
from vitrine.core.language import Language
from vitrine.gateways.payment import create_payment_gateway, hyperswitch_bodies
from vitrine.gateways.payment.hyperswitch import SIGNATURE_HEADER, HyperswitchGateway
from vitrine.gateways.payment.interface import (
    BankAccount,
    InvalidWebhookError,
    PaymentGatewayError,
    PaymentRequest,
    WebhookNotice,
)
from vitrine.models.payments import TransferKind
from vitrine.orders.rules import derive_gateway_key

SETTINGS = DevSettings(
    _env_file=None,
    database_url="unused",
    hyperswitch_url="https://hyperswitch.test",
    hyperswitch_api_key="api-key",
    hyperswitch_webhook_key="webhook-key",
    hyperswitch_profile_id="pro_vitrine",
    iban_encryption_key="k" * 32,
)
REF = derive_gateway_key("pay", uuid4(), 1)
KEY = derive_gateway_key("payout", uuid4(), REF, 0)
REQUEST = PaymentRequest(REF, 3500, "Ico", Language.FR, "/payments/return", timedelta(minutes=15))
ACCOUNT = BankAccount(uuid4(), "Léa Martin", IBAN)
ANY_OBJECT = {
    "status": "succeeded",
    "amount": 3500,
    "currency": "EUR",
    "name": "Léa Martin",
    "payment_link": {"link": "https://hyperswitch.test/link"},
}
CALLS = {
    "create_payment": [REQUEST],
    "get_payment": [REF],
    "cancel_payment": [REF],
    "refund_payment": [KEY, REF, 3500],
    "register_payout_account": [ACCOUNT],
    "send_payout": [KEY, ACCOUNT, 3422],
}


def create_gateway(*responses):
    """Return a gateway that receives `responses` in order, and the requests that it sends."""
    requests = []

    def answer_request(request):
        requests.append(request)
        response = responses[len(requests) - 1]
        if isinstance(response, Exception):
            raise response
        return response

    return HyperswitchGateway(SETTINGS, httpx2.MockTransport(answer_request)), requests


def build_success(**fields):
    return httpx2.Response(200, json=ANY_OBJECT | fields)


def build_error(status_code, code, message=""):
    return httpx2.Response(status_code, json={"error": {"code": code, "message": message}})


def build_not_found(object_name):
    return build_error(404, "HE_02", f"{object_name} does not exist in our records")


def sign_webhook(subject):
    body = json.dumps({"event_id": "evt_1", "content": {"object": subject}}).encode()
    return body, {SIGNATURE_HEADER: hmac.digest(b"webhook-key", body, "sha512").hex()}


@pytest.fixture(scope="module")
def contract(data_directory):
    return json.loads((data_directory / "payments" / "hyperswitch-openapi.json").read_bytes())


def find_operation(contract, request):
    return next(
        operations[request.method.lower()]
        for path, operations in sorted(contract["paths"].items())
        if re.fullmatch(re.sub(r"\{\w+\}", "[^/]+", path), request.url.path)
        and request.method.lower() in operations
    )


def list_contract_violations(contract, request):
    operation = find_operation(contract, request)
    parameter_names = {parameter["name"] for parameter in operation.get("parameters", [])}
    violations = [name for name in request.url.params if name not in parameter_names]
    if request.content:
        payload = json.loads(request.content)
        if bank_transfer := payload.get("payout_method_data", {}).get("bank_transfer"):
            # The contract requires `bic`, which is optional in Hyperswitch's source and in SEPA.
            bank_transfer["bic"] = "AGRIFRPP"
            # The source accepts `payout_id`, which the contract omits.
            del payload["payout_id"]
        schema = operation["requestBody"]["content"]["application/json"]["schema"]
        strict_schema = schema | {"components": contract["components"]}
        validator = Draft202012Validator(strict_schema | {"unevaluatedProperties": False})
        violations += [error.message for error in validator.iter_errors(payload)]
    return violations


@pytest.mark.parametrize("method_name", CALLS)
async def test_each_request_follows_the_contract(contract, method_name):
    gateway, requests = create_gateway(build_success())

    await getattr(gateway, method_name)(*CALLS[method_name])

    assert list_contract_violations(contract, requests[0]) == []


@pytest.mark.parametrize("kind", TransferKind)
async def test_a_transfer_query_follows_the_contract(contract, kind):
    gateway, requests = create_gateway(build_success())

    await gateway.get_transfer(kind, KEY)

    assert list_contract_violations(contract, requests[0]) == []


@pytest.mark.parametrize(
    ("statuses", "schema_names"),
    [
        (hyperswitch_bodies.PAYMENT_STATUSES, ["IntentStatus"]),
        (hyperswitch_bodies.MANUAL_REVIEW_STATUSES, ["IntentStatus"]),
        ([hyperswitch_bodies.AUTHENTICATION_STATUS], ["IntentStatus"]),
        (hyperswitch_bodies.CHARGEBACK_STATUSES, ["DisputeStatus"]),
        (hyperswitch_bodies.TRANSFER_RESULTS, ["RefundStatus", "PayoutStatus"]),
    ],
)
def test_each_status_that_the_adapter_reads_is_in_the_contract(contract, statuses, schema_names):
    schemas = contract["components"]["schemas"]

    assert set(statuses) <= {status for name in schema_names for status in schemas[name]["enum"]}


async def test_a_repeated_refund_returns_the_existing_one():
    gateway, requests = create_gateway(build_error(400, "HE_01"), build_success(status="pending"))

    assert await gateway.refund_payment(KEY, REF, 3500) == "pending"
    assert requests[1].url.path == f"/refunds/{KEY}"


async def test_a_rejected_refund_is_not_a_definitive_failure():
    gateway, _ = create_gateway(build_error(400, "IR_16"), build_not_found("Refund"))

    with pytest.raises(PaymentGatewayError, match="IR_16"):
        await gateway.refund_payment(KEY, REF, 3500)


async def test_a_transfer_that_hyperswitch_never_received_is_none():
    gateway, _ = create_gateway(build_not_found("Payout"))

    assert await gateway.get_transfer(TransferKind.PAYOUT, KEY) is None


@pytest.mark.parametrize(
    "response",
    [
        httpx2.ReadTimeout("timed out"),
        build_error(500, "HE_00"),
        build_not_found("Merchant connector account"),
        httpx2.Response(404, text="<h1>Not Found</h1>"),
        httpx2.Response(200, json={}),
    ],
)
async def test_any_other_answer_leaves_the_outcome_unknown(response):
    gateway, _ = create_gateway(response)

    with pytest.raises(PaymentGatewayError):
        await gateway.get_transfer(TransferKind.PAYOUT, KEY)


async def test_an_ineligible_payout_is_not_a_definitive_failure():
    gateway, _ = create_gateway(build_success(status="ineligible"))

    assert await gateway.get_transfer(TransferKind.PAYOUT, KEY) == "pending"


async def test_the_payment_page_is_requested_in_the_buyers_language():
    gateway, requests = create_gateway(build_success())

    await gateway.create_payment(REQUEST)

    assert requests[0].headers["accept-language"] == "fr"


async def test_a_new_account_holder_renames_the_customer():
    gateway, requests = create_gateway(
        build_error(400, "IR_12"), build_success(name="Léa Marchand"), build_success()
    )

    await gateway.register_payout_account(ACCOUNT)

    assert json.loads(requests[2].content) == {"name": "Léa Martin"}


async def test_a_payment_reports_that_it_awaits_authentication():
    gateway, _ = create_gateway(build_success(status="requires_customer_action"))

    assert (await gateway.get_payment(REF)).awaits_authentication


async def test_a_conflicted_payment_is_logged_for_the_operator():
    gateway, _ = create_gateway(build_success(status="conflicted"))

    with capture_logs() as logs:
        await gateway.get_payment(REF)

    assert [log["event"] for log in logs] == ["payment_needs_review"]


async def test_a_payment_reports_the_amount_received():
    gateway, _ = create_gateway(build_success(amount_received=3000))

    assert (await gateway.get_payment(REF)).captured_amount == 3000


async def test_an_open_chargeback_outweighs_a_won_one():
    disputes = [{"dispute_status": "dispute_won"}, {"dispute_status": "dispute_challenged"}]
    gateway, _ = create_gateway(build_success(disputes=disputes))

    assert (await gateway.get_payment(REF)).chargeback_status == "open"


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        ({"payment_id": REF}, WebhookNotice("evt_1", payment_ref=REF)),
        ({"payment_id": REF, "refund_id": KEY}, WebhookNotice("evt_1", transfer_key=KEY)),
        ({"payout_id": KEY}, WebhookNotice("evt_1", transfer_key=KEY)),
    ],
)
def test_a_signed_webhook_names_its_subject(subject, expected):
    gateway, _ = create_gateway()

    assert gateway.parse_webhook(*sign_webhook(subject)) == expected


def test_a_webhook_changed_after_signing_is_refused():
    gateway, _ = create_gateway()
    body, headers = sign_webhook({"payment_id": REF})

    with pytest.raises(InvalidWebhookError):
        gateway.parse_webhook(body + b" ", headers)


def test_no_gateway_stands_in_when_none_is_configured():
    assert create_payment_gateway(SETTINGS.model_copy(update={"hyperswitch_url": None})) is None
