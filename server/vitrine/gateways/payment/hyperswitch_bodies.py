"""The parts of Hyperswitch's responses that the adapter reads, and what their statuses mean."""

from pydantic import AliasChoices, AliasPath, BaseModel, Field

from vitrine.gateways.payment.interface import PaymentState, TransferResult, WebhookNotice
from vitrine.models.payments import ChargebackStatus, PaymentStatus

# A status that is not listed is still in progress.
PAYMENT_STATUSES = {
    "succeeded": PaymentStatus.SUCCEEDED,
    "partially_captured": PaymentStatus.SUCCEEDED,
    "failed": PaymentStatus.REFUSED,
    "cancelled": PaymentStatus.CANCELLED,
    "cancelled_post_capture": PaymentStatus.CANCELLED,
    "expired": PaymentStatus.CANCELLED,
}
AUTHENTICATION_STATUS = "requires_customer_action"
# Money may have been captured, and only the operator can resolve these in Hyperswitch.
MANUAL_REVIEW_STATUSES = ("conflicted", "review", "requires_merchant_action")
CHARGEBACK_STATUSES = {
    "dispute_won": ChargebackStatus.WON,
    "dispute_cancelled": ChargebackStatus.WON,
    "dispute_lost": ChargebackStatus.LOST,
    "dispute_accepted": ChargebackStatus.LOST,
    "dispute_expired": ChargebackStatus.LOST,
}
# `ineligible` is not final: some connectors report it for a payout whose outcome they do not know.
TRANSFER_RESULTS = {
    "succeeded": TransferResult.SUCCEEDED,
    "success": TransferResult.SUCCEEDED,
    "failed": TransferResult.FAILED,
    "cancelled": TransferResult.FAILED,
    "expired": TransferResult.FAILED,
    "reversed": TransferResult.FAILED,
    "not_permitted": TransferResult.FAILED,
}
CHARGEBACK_PRECEDENCE = (ChargebackStatus.LOST, ChargebackStatus.OPEN, ChargebackStatus.WON)


class ErrorBody(BaseModel):
    # The contract has `code` at the top level; the server's source nests it under `error`.
    code: str = Field(validation_alias=AliasChoices("code", AliasPath("error", "code")))
    message: str = Field(
        "", validation_alias=AliasChoices("message", AliasPath("error", "message"))
    )


class CustomerBody(BaseModel):
    name: str | None = None


class PaymentLinkBody(BaseModel):
    link: str = Field(validation_alias=AliasPath("payment_link", "link"))


class DisputeBody(BaseModel):
    dispute_status: str


class PaymentBody(BaseModel):
    status: str
    amount: int
    amount_received: int | None = None
    currency: str
    disputes: list[DisputeBody] | None = None

    def get_state(self) -> PaymentState:
        status = PAYMENT_STATUSES.get(self.status, PaymentStatus.PENDING)
        is_captured = status == PaymentStatus.SUCCEEDED
        chargeback_statuses = [
            CHARGEBACK_STATUSES.get(dispute.dispute_status, ChargebackStatus.OPEN)
            for dispute in self.disputes or []
        ]
        return PaymentState(
            status=status,
            captured_amount=(self.amount_received or self.amount) if is_captured else 0,
            currency=self.currency,
            chargeback_status=min(
                chargeback_statuses, key=CHARGEBACK_PRECEDENCE.index, default=None
            ),
            awaits_authentication=self.status == AUTHENTICATION_STATUS,
        )


class TransferBody(BaseModel):
    """A refund or a payout."""

    status: str

    def get_result(self) -> TransferResult:
        return TRANSFER_RESULTS.get(self.status, TransferResult.PENDING)


class WebhookSubject(BaseModel):
    payment_id: str | None = None
    refund_id: str | None = None
    payout_id: str | None = None


class WebhookBody(BaseModel):
    event_id: str
    subject: WebhookSubject = Field(validation_alias=AliasPath("content", "object"))

    def get_notice(self) -> WebhookNotice:
        if transfer_key := self.subject.refund_id or self.subject.payout_id:
            return WebhookNotice(self.event_id, transfer_key=transfer_key)
        return WebhookNotice(self.event_id, payment_ref=self.subject.payment_id)
