"""An in-memory payment provider, shared by the dev stand-in and the test fake."""

import hmac
from collections.abc import Mapping
from dataclasses import dataclass, replace
from secrets import token_bytes, token_hex

from pydantic import TypeAdapter

from vitrine.gateways.payment.interface import (
    BankAccount,
    InvalidWebhookError,
    PaymentRequest,
    PaymentState,
    TransferResult,
    WebhookNotice,
)
from vitrine.models.payments import PaymentStatus, TransferKind

SIGNATURE_HEADER = "x-signature"

_notice_adapter = TypeAdapter(WebhookNotice)


@dataclass
class SimulatedTransfer:
    kind: TransferKind
    # The payment's ref for a refund, the IBAN for a payout.
    destination: str
    amount: int
    result: TransferResult


@dataclass(frozen=True)
class SignedWebhook:
    body: bytes
    headers: dict[str, str]


class SimulatedPaymentProvider:
    def __init__(self) -> None:
        self.requests: dict[str, PaymentRequest] = {}
        self.payments: dict[str, PaymentState] = {}
        self.transfers: dict[str, SimulatedTransfer] = {}
        self.next_transfer_result = TransferResult.SUCCEEDED
        self._signing_key = token_bytes()

    async def create_payment(self, request: PaymentRequest) -> str:
        self.requests.setdefault(request.payment_ref, request)
        self.payments.setdefault(request.payment_ref, PaymentState(PaymentStatus.PENDING))
        return f"/dev/payments/{request.payment_ref}"

    async def get_payment(self, payment_ref: str) -> PaymentState | None:
        return self.payments.get(payment_ref)

    async def cancel_payment(self, payment_ref: str) -> None:
        if self.payments[payment_ref].status == PaymentStatus.PENDING:
            self.payments[payment_ref] = PaymentState(PaymentStatus.CANCELLED)

    async def refund_payment(self, key: str, payment_ref: str, amount: int) -> TransferResult:
        return self._add_transfer(key, TransferKind.REFUND, payment_ref, amount)

    async def register_payout_account(self, account: BankAccount) -> bool:
        return True

    async def send_payout(self, key: str, account: BankAccount, amount: int) -> TransferResult:
        return self._add_transfer(key, TransferKind.PAYOUT, account.iban, amount)

    async def get_transfer(self, kind: TransferKind, key: str) -> TransferResult | None:
        return self.transfers[key].result if key in self.transfers else None

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> WebhookNotice:
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), self._sign_body(body).encode()):
            raise InvalidWebhookError
        return _notice_adapter.validate_json(body)

    def capture_payment(self, payment_ref: str) -> SignedWebhook:
        amount = self.requests[payment_ref].amount
        state = replace(
            self.payments[payment_ref], status=PaymentStatus.SUCCEEDED, captured_amount=amount
        )
        return self.set_payment_state(payment_ref, state)

    def refuse_payment(self, payment_ref: str) -> SignedWebhook:
        return self.set_payment_state(payment_ref, PaymentState(PaymentStatus.REFUSED))

    def set_payment_state(self, payment_ref: str, state: PaymentState) -> SignedWebhook:
        self.payments[payment_ref] = state
        return self.sign_notice(WebhookNotice(token_hex(), payment_ref=payment_ref))

    def sign_notice(self, notice: WebhookNotice) -> SignedWebhook:
        body = _notice_adapter.dump_json(notice)
        return SignedWebhook(body, {SIGNATURE_HEADER: self._sign_body(body)})

    def _sign_body(self, body: bytes) -> str:
        return hmac.digest(self._signing_key, body, "sha256").hex()

    def _add_transfer(
        self, key: str, kind: TransferKind, destination: str, amount: int
    ) -> TransferResult:
        transfer = SimulatedTransfer(kind, destination, amount, self.next_transfer_result)
        return self.transfers.setdefault(key, transfer).result
