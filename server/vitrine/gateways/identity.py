"""OpenID Connect providers."""

from vitrine.core.settings import ServerSettings


class IdentityGateway:
    pass


def create_identity_gateway(settings: ServerSettings) -> IdentityGateway:
    return IdentityGateway()
