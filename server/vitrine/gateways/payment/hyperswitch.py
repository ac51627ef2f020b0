"""`PaymentGateway` over the v1 HTTP API of a Hyperswitch server that the operator hosts."""

import asyncio
import hmac
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, TypeVar

import httpx2
import structlog
from pydantic import BaseModel, ValidationError

from vitrine.core.errors import InvalidInputError
from vitrine.core.settings import ServerSettings
from vitrine.gateways.payment.hyperswitch_bodies import (
    MANUAL_REVIEW_STATUSES,
    CustomerBody,
    ErrorBody,
    PaymentBody,
    PaymentLinkBody,
    TransferBody,
    WebhookBody,
)
from vitrine.gateways.payment.interface import (
    CURRENCY,
    BankAccount,
    InvalidWebhookError,
    PaymentGatewayError,
    PaymentRequest,
    PaymentState,
    TransferResult,
    WebhookNotice,
)
from vitrine.models.payments import TransferKind

logger = structlog.get_logger()

BodyT = TypeVar("BodyT", bound=BaseModel)

TIMEOUT_SECONDS = 10
SIGNATURE_HEADER = "x-webhook-signature-512"
# A missing connector or profile has the same status and code, and proves nothing about the object.
NOT_FOUND_MESSAGES = {
    "payments": "Payment does not exist",
    "refunds": "Refund does not exist",
    "payouts": "Payout does not exist",
    "customers": "Customer does not exist",
}
TRANSFER_PATHS = {TransferKind.REFUND: "/refunds", TransferKind.PAYOUT: "/payouts"}


class HyperswitchGateway:
    def __init__(
        self, settings: ServerSettings, transport: httpx2.AsyncBaseTransport | None = None
    ) -> None:
        self._settings = settings
        profile_id = settings.hyperswitch_profile_id
        self._profile_fields = {"profile_id": profile_id} if profile_id else {}
        self._client = httpx2.AsyncClient(
            base_url=settings.hyperswitch_url or "",
            headers={"api-key": settings.hyperswitch_api_key.get_secret_value()},
            timeout=TIMEOUT_SECONDS,
            transport=transport,
        )

    async def create_payment(self, request: PaymentRequest) -> str:
        payload = {
            "payment_id": request.payment_ref,
            "amount": request.amount,
            "currency": CURRENCY,
            "description": request.description,
            "capture_method": "automatic",
            "authentication_type": "three_ds",
            "confirm": False,
            "payment_link": True,
            "session_expiry": int(request.expires_in.total_seconds()),
            "return_url": self._settings.public_url + request.return_path,
            **self._profile_fields,
        }
        # The page is in the language of this request, not in that of the buyer's browser.
        headers = {"accept-language": request.language.value}
        payment = await self._create_once(
            "/payments", payload, f"/payments/{request.payment_ref}", PaymentLinkBody, headers
        )
        return payment.link

    async def get_payment(self, payment_ref: str) -> PaymentState | None:
        payment = await self._find_object(f"/payments/{payment_ref}?force_sync=true", PaymentBody)
        if payment and payment.status in MANUAL_REVIEW_STATUSES:
            logger.error("payment_needs_review", payment_ref=payment_ref, status=payment.status)
        return payment.get_state() if payment else None

    async def cancel_payment(self, payment_ref: str) -> None:
        payload = {"cancellation_reason": "abandoned"}
        response = await self._send_request("POST", f"/payments/{payment_ref}/cancel", payload)
        # 400 means that the payment is past cancelling; the next query tells how it ended.
        if response.status_code != HTTPStatus.BAD_REQUEST:
            _parse_success(response, PaymentBody)

    async def refund_payment(self, key: str, payment_ref: str, amount: int) -> TransferResult:
        payload = {"refund_id": key, "payment_id": payment_ref, "amount": amount}
        refund = await self._create_once("/refunds", payload, f"/refunds/{key}", TransferBody)
        return refund.get_result()

    async def register_payout_account(self, account: BankAccount) -> bool:
        """Create or rename the customer that payouts need. The IBAN travels with each payout."""
        customer_id = _get_customer_id(account)
        payload = {"customer_id": customer_id, "name": account.holder_name}
        customer_path = f"/customers/{customer_id}"
        customer = await self._create_once("/customers", payload, customer_path, CustomerBody)
        if customer.name != account.holder_name:
            response = await self._send_request(
                "POST", customer_path, {"name": account.holder_name}
            )
            _parse_success(response, CustomerBody)
        return True

    async def send_payout(self, key: str, account: BankAccount, amount: int) -> TransferResult:
        bank_transfer = {
            "payout_method_type": "sepa",
            "iban": account.iban,
            "account_holder_name": account.holder_name,
            "bank_country_code": account.iban[:2],
        }
        payload = {
            "payout_id": key,
            "amount": amount,
            "currency": CURRENCY,
            "customer": {"id": _get_customer_id(account)},
            "entity_type": "Individual",
            "payout_type": "bank",
            "payout_method_data": {"bank_transfer": bank_transfer},
            "confirm": True,
            "auto_fulfill": True,
            **self._profile_fields,
        }
        payout = await self._create_once(
            "/payouts/create", payload, f"/payouts/{key}", TransferBody
        )
        return payout.get_result()

    async def get_transfer(self, kind: TransferKind, key: str) -> TransferResult | None:
        path = f"{TRANSFER_PATHS[kind]}/{key}?force_sync=true"
        transfer = await self._find_object(path, TransferBody)
        return transfer.get_result() if transfer else None

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> WebhookNotice:
        signing_key = self._settings.hyperswitch_webhook_key.get_secret_value().encode()
        expected_signature = hmac.digest(signing_key, body, "sha512").hex()
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
            raise InvalidWebhookError
        try:
            return WebhookBody.model_validate_json(body).get_notice()
        except ValidationError as error:
            raise InvalidInputError(
                "invalid_request", "the webhook has no event_id or content.object"
            ) from error

    async def _create_once(
        self,
        path: str,
        payload: dict[str, Any],
        existing_path: str,
        body_type: type[BodyT],
        headers: dict[str, str] | None = None,
    ) -> BodyT:
        """Hyperswitch answers 400 to a repeated id; the object that has the id is then fetched."""
        response = await self._send_request("POST", path, payload, headers)
        if response.status_code == HTTPStatus.BAD_REQUEST and (
            existing := await self._find_object(existing_path, body_type)
        ):
            return existing
        return _parse_success(response, body_type)

    async def _find_object(self, path: str, body_type: type[BodyT]) -> BodyT | None:
        response = await self._send_request("GET", path)
        if response.status_code == HTTPStatus.NOT_FOUND:
            collection_name = path.split("/")[1]
            if NOT_FOUND_MESSAGES[collection_name] in _parse_body(response, ErrorBody).message:
                return None
        return _parse_success(response, body_type)

    async def _send_request(
        self,
        method: str,
        path: str,
        payload: dict[str, Any] | None = None,
        headers: dict[str, str] | None = None,
    ) -> httpx2.Response:
        try:
            # The client's own timeout applies to each read, not to the whole call.
            async with asyncio.timeout(TIMEOUT_SECONDS):
                return await self._client.request(method, path, json=payload, headers=headers)
        except (httpx2.HTTPError, TimeoutError) as error:
            raise PaymentGatewayError(f"{method} {path} raised {type(error).__name__}") from error


def _get_customer_id(account: BankAccount) -> str:
    return f"cus_{account.user_id.hex}"


def _parse_success(response: httpx2.Response, body_type: type[BodyT]) -> BodyT:
    if not response.is_success:
        code = _parse_body(response, ErrorBody).code
        raise PaymentGatewayError(f"{_describe_response(response)} with code {code}")
    return _parse_body(response, body_type)


def _parse_body(response: httpx2.Response, body_type: type[BodyT]) -> BodyT:
    try:
        return body_type.model_validate_json(response.content)
    except ValidationError:
        # The validation error quotes the body, which can hold personal data.
        detail = f"{_describe_response(response)} with an unexpected body"
        raise PaymentGatewayError(detail) from None


def _describe_response(response: httpx2.Response) -> str:
    request = response.request
    return f"{request.method} {request.url.path} answered {response.status_code}"
