"""The payment provider."""

from vitrine.core.settings import ServerSettings
from vitrine.gateways.payment.hyperswitch import HyperswitchGateway
from vitrine.gateways.payment.interface import PaymentGateway

__all__ = ["PaymentGateway", "create_payment_gateway"]


def create_payment_gateway(settings: ServerSettings) -> PaymentGateway | None:
    return HyperswitchGateway(settings) if settings.hyperswitch_url else None
