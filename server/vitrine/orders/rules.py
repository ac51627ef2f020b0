"""Pure rules of orders: who may do what, tracking links, gateway keys and retry delays."""

from datetime import datetime, timedelta
from hashlib import sha256
from urllib.parse import quote
from uuid import UUID

from vitrine.core.errors import ConflictError, ForbiddenError, NotFoundError
from vitrine.models.orders import Carrier, DisputeOutcome, Order, OrderStatus
from vitrine.models.payments import (
    ChargebackStatus,
    Payment,
    PaymentStatus,
    Transfer,
    TransferStatus,
)
from vitrine.orders.schemas import OrderAction, OrderRole, TransferProgress

ACTIONS_BY_ROLE_AND_STATUS = {
    (OrderRole.BUYER, OrderStatus.PENDING_PAYMENT): [OrderAction.PAY, OrderAction.CANCEL],
    (OrderRole.BUYER, OrderStatus.SHIPPED): [OrderAction.CONFIRM_RECEIPT, OrderAction.OPEN_DISPUTE],
    (OrderRole.BUYER, OrderStatus.COMPLETED): [OrderAction.CLAIM_COPY, OrderAction.RATE],
    (OrderRole.BUYER, OrderStatus.REFUNDED): [OrderAction.RATE],
    (OrderRole.SELLER, OrderStatus.PAID): [OrderAction.SHIP, OrderAction.CANCEL],
    (OrderRole.SELLER, OrderStatus.COMPLETED): [OrderAction.RATE],
    (OrderRole.SELLER, OrderStatus.REFUNDED): [OrderAction.RATE],
}

LA_POSTE_TRACKING_URL = "https://www.laposte.fr/outils/suivre-vos-envois?code="
TRACKING_URL_PREFIXES = {
    Carrier.COLISSIMO: LA_POSTE_TRACKING_URL,
    Carrier.LETTRE_SUIVIE: LA_POSTE_TRACKING_URL,
    Carrier.MONDIAL_RELAY: "https://www.mondialrelay.fr/suivi-de-colis/?numeroExpedition=",
    Carrier.CHRONOPOST: "https://www.chronopost.fr/tracking-no-cms/suivi-page?listeNumerosLT=",
}

GATEWAY_KEY_LENGTH = 30
MIN_PAYMENT_CHECK_DELAY = timedelta(minutes=1)
FIRST_TRANSFER_RETRY_DELAY = timedelta(minutes=15)
MAX_GATEWAY_DELAY = timedelta(days=1)
# A refused or cancelled payment can still succeed, and its webhook can be lost.
CLOSED_PAYMENT_CHECK_PERIOD = timedelta(days=7)


def build_not_found_error(order_id: UUID) -> NotFoundError:
    return NotFoundError("order_not_found", f"order {order_id} does not exist")


def get_role(order: Order, user_id: UUID) -> OrderRole | None:
    return {order.buyer_id: OrderRole.BUYER, order.seller_id: OrderRole.SELLER}.get(user_id)


def get_other_party_id(order: Order, user_id: UUID) -> UUID | None:
    return order.seller_id if user_id == order.buyer_id else order.buyer_id


def list_actions(
    order: Order, role: OrderRole, now: datetime, *, can_rate: bool = True
) -> list[OrderAction]:
    is_unavailable = {
        OrderAction.PAY: order.deadline_at is not None and order.deadline_at <= now,
        OrderAction.CLAIM_COPY: order.copy_claimed_at is not None,
        OrderAction.RATE: not can_rate or None in (order.buyer_id, order.seller_id),
    }
    actions = ACTIONS_BY_ROLE_AND_STATUS.get((role, order.status), [])
    return [action for action in actions if not is_unavailable.get(action)]


def require_action(order: Order, user_id: UUID, action: OrderAction, now: datetime) -> None:
    role = get_role(order, user_id)
    if role is None:
        raise build_not_found_error(order.id)
    if action not in list_actions(order, role, now):
        raise ConflictError(
            "order_action_not_allowed",
            f"action {action} is not available to the {role} in status {order.status}",
        )


def require_impartial_moderator(order: Order, moderator_id: UUID) -> None:
    if get_role(order, moderator_id) is not None:
        raise ForbiddenError("own_case", f"the moderator is a party to order {order.id}")


def list_dispute_outcomes(
    order: Order, chargeback_status: ChargebackStatus | None, payout_status: TransferProgress | None
) -> list[DisputeOutcome]:
    """Return the rulings that the state of the parcel and of the money still allows."""
    is_charged_back = chargeback_status == ChargebackStatus.LOST
    if order.status == OrderStatus.COMPLETED:
        if payout_status == TransferProgress.SUCCEEDED and not is_charged_back:
            return [DisputeOutcome.COMPLETED]
        return [DisputeOutcome.COMPLETED, DisputeOutcome.REFUNDED]
    if is_game_in_dispute(order) and not is_charged_back:
        return [DisputeOutcome.COMPLETED, DisputeOutcome.REFUNDED]
    return [DisputeOutcome.REFUNDED]


def is_game_in_dispute(order: Order) -> bool:
    """Return whether the game was shipped and is still in its seller's collection."""
    return order.status == OrderStatus.DISPUTED and order.shipped_at is not None


def get_transfer_progress(transfer: Transfer, payment: Payment) -> TransferProgress:
    if transfer.status not in (TransferStatus.QUEUED, TransferStatus.SUBMITTED):
        return TransferProgress(transfer.status)
    if transfer.status == TransferStatus.SUBMITTED:
        return TransferProgress.PENDING
    if payment.chargeback_status == ChargebackStatus.OPEN:
        return TransferProgress.FROZEN
    return TransferProgress.RETRYING if transfer.failure_count else TransferProgress.PENDING


def build_tracking_url(order: Order) -> str | None:
    if order.carrier not in TRACKING_URL_PREFIXES or order.tracking_number is None:
        return None
    return TRACKING_URL_PREFIXES[order.carrier] + quote(order.tracking_number, safe="")


def derive_gateway_key(purpose: str, order_id: UUID, *discriminators: object) -> str:
    """Return an idempotency key that is the same for the same arguments, in any process."""
    digest = sha256(":".join(map(str, (order_id, *discriminators))).encode()).hexdigest()
    return f"{purpose}_{digest}"[:GATEWAY_KEY_LENGTH]


def compute_payment_check_delay(payment: Payment, now: datetime) -> timedelta:
    age = now - payment.created_at
    return min(max(age / 2, MIN_PAYMENT_CHECK_DELAY), MAX_GATEWAY_DELAY)


def can_payment_change(payment: Payment, now: datetime) -> bool:
    if payment.status == PaymentStatus.SUCCEEDED:
        return payment.chargeback_status == ChargebackStatus.OPEN
    is_recent = now - payment.created_at < CLOSED_PAYMENT_CHECK_PERIOD
    return is_recent or payment.status == PaymentStatus.PENDING


def compute_transfer_retry_delay(failure_count: int) -> timedelta:
    return min(FIRST_TRANSFER_RETRY_DELAY * failure_count**2, MAX_GATEWAY_DELAY)
