"""The payment provider."""

from typing import Protocol

from vitrine.core.settings import ServerSettings


class PaymentGateway(Protocol):
    pass


def create_payment_gateway(settings: ServerSettings) -> PaymentGateway | None:
    return None
