"""Interfaces to everything outside the process and the database, with their real adapters."""

from dataclasses import dataclass

from vitrine.core.clock import Clock, SystemClock
from vitrine.core.settings import ServerSettings
from vitrine.gateways.identity import IdentityGateway, create_identity_gateway
from vitrine.gateways.mail import MailGateway, SmtpMailGateway
from vitrine.gateways.payment import PaymentGateway, create_payment_gateway
from vitrine.gateways.storage import StorageGateway, create_storage_gateway


@dataclass(frozen=True)
class Gateways:
    clock: Clock
    storage: StorageGateway
    mail: MailGateway
    identity: IdentityGateway
    # None when no gateway is configured: buying and selling are then closed.
    payment: PaymentGateway | None


def create_gateways(settings: ServerSettings) -> Gateways:
    return Gateways(
        clock=SystemClock(),
        storage=create_storage_gateway(settings),
        mail=SmtpMailGateway(settings),
        identity=create_identity_gateway(settings),
        payment=create_payment_gateway(settings),
    )
