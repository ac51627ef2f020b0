"""What the server needs from a payment provider. Amounts are in cents."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from vitrine.core.errors import UnauthorizedError, UnavailableError
from vitrine.core.language import Language
from vitrine.models.payments import ChargebackStatus, PaymentStatus, TransferKind

CURRENCY = "EUR"


class PaymentGatewayError(UnavailableError):
    """The outcome of a call is unknown: the provider may or may not have acted on it."""

    def __init__(self, detail: str) -> None:
        super().__init__("payment_unavailable", detail)


class InvalidWebhookError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_signature", "the webhook signature does not match its body")


@dataclass(frozen=True)
class PaymentRequest:
    payment_ref: str
    amount: int
    description: str
    language: Language
    return_path: str
    expires_in: timedelta


@dataclass(frozen=True)
class PaymentState:
    status: PaymentStatus
    captured_amount: int = 0
    currency: str = CURRENCY
    chargeback_status: ChargebackStatus | None = None
    # A card was submitted and awaits 3-D Secure. The page accepts no other card meanwhile.
    awaits_authentication: bool = False


@dataclass(frozen=True)
class BankAccount:
    user_id: UUID
    holder_name: str
    iban: str = field(repr=False)


class TransferResult(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    # Definitive: no money has moved or will move under this idempotency key.
    FAILED = "failed"


@dataclass(frozen=True)
class WebhookNotice:
    """Names what changed. The state itself is queried, so the order of delivery is irrelevant."""

    event_id: str
    payment_ref: str | None = None
    transfer_key: str | None = None


class PaymentGateway(Protocol):
    """Every call can be repeated safely, and raises `PaymentGatewayError` when it fails."""

    async def create_payment(self, request: PaymentRequest) -> str:
        """Return the URL of the payment page: absolute, or a path from the API's root."""

    async def get_payment(self, payment_ref: str) -> PaymentState | None:
        """Return None if the provider never received the payment."""

    async def cancel_payment(self, payment_ref: str) -> None:
        """Close the payment page. A payment already in progress can still succeed."""

    async def refund_payment(self, key: str, payment_ref: str, amount: int) -> TransferResult: ...

    async def register_payout_account(self, account: BankAccount) -> bool:
        """Return whether the provider has accepted `account` yet."""

    async def send_payout(self, key: str, account: BankAccount, amount: int) -> TransferResult: ...

    async def get_transfer(self, kind: TransferKind, key: str) -> TransferResult | None:
        """Return None if the provider never received a refund or payout under `key`."""

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> WebhookNotice:
        """Raise `InvalidWebhookError` unless the provider signed `body`."""
