"""The payment provider."""

from vitrine.core.settings import ServerSettings
from vitrine.gateways.payment.interface import PaymentGateway

__all__ = ["PaymentGateway", "create_payment_gateway"]


def create_payment_gateway(settings: ServerSettings) -> PaymentGateway | None:
    return None
