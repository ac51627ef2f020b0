"""OpenID Connect providers: discovery, code exchange and ID token verification."""

from collections.abc import Sequence
from dataclasses import dataclass

import httpx2
import structlog
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth
from joserfc.errors import JoseError

from vitrine.core.errors import ForbiddenError, NotFoundError, UnavailableError
from vitrine.core.settings import ServerSettings
from vitrine.core.settings.accounts import OidcProviderSettings

logger = structlog.get_logger()

REQUEST_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60
# Between `auth_time` and `iat`. It allows for a consent page and the code exchange.
MAX_FRESH_CREDENTIALS_SECONDS = 300


@dataclass(frozen=True)
class VerifiedIdentity:
    issuer: str
    subject: str
    email: str | None
    is_email_verified: bool
    given_name: str | None
    # Whether the user gave credentials for this token, rather than reusing a provider session.
    has_fresh_credentials: bool


class IdentityProvider:
    """One provider. authlib caches its metadata and keys, and refetches on an unknown key id."""

    def __init__(
        self, settings: OidcProviderSettings, transport: httpx2.AsyncBaseTransport | None = None
    ) -> None:
        self.settings = settings
        secret = settings.client_secret.get_secret_value() if settings.client_secret else None
        self._client = OAuth().register(
            settings.id,
            client_id=settings.client_id,
            client_secret=secret,
            server_metadata_url=f"{settings.issuer.rstrip('/')}/.well-known/openid-configuration",
            client_kwargs={"timeout": REQUEST_TIMEOUT_SECONDS, "transport": transport},
        )

    async def find_authorization_endpoint(self) -> str | None:
        """Return None while the provider's metadata cannot be read."""
        try:
            return str((await self._client.load_server_metadata())["authorization_endpoint"])
        except (httpx2.HTTPError, ValueError, KeyError) as error:
            self._log_failure(error)
            return None

    async def exchange_code(
        self, code: str, *, code_verifier: str, redirect_uri: str, nonce: str
    ) -> VerifiedIdentity:
        expected_claims = {
            "iss": {"essential": True, "value": self.settings.issuer},
            "aud": {"essential": True, "value": self.settings.client_id},
            "nonce": {"essential": True, "value": nonce},
        }
        try:
            tokens = await self._client.fetch_access_token(
                redirect_uri,
                grant_type="authorization_code",
                code=code,
                code_verifier=code_verifier,
            )
            claims = await self._client.parse_id_token(
                tokens, nonce, expected_claims, leeway=CLOCK_SKEW_SECONDS
            )
        except (AuthlibBaseError, JoseError, KeyError) as error:
            self._log_failure(error)
            raise ForbiddenError(
                "federated_sign_in_refused", "code was refused, or its ID token is invalid"
            ) from error
        except (httpx2.HTTPError, ValueError) as error:
            self._log_failure(error)
            raise UnavailableError(
                "identity_provider_unavailable", f"provider {self.settings.id} is unavailable"
            ) from error
        credentials_age_seconds = claims["iat"] - (claims.get("auth_time") or 0)
        return VerifiedIdentity(
            issuer=self.settings.issuer,
            subject=claims["sub"],
            email=claims.get("email"),
            # Some providers send this claim as a string.
            is_email_verified=claims.get("email_verified") in (True, "true"),
            given_name=claims.get("given_name") or claims.get("name"),
            has_fresh_credentials=credentials_age_seconds <= MAX_FRESH_CREDENTIALS_SECONDS,
        )

    def _log_failure(self, error: Exception) -> None:
        logger.warning("oidc_failed", provider=self.settings.id, error_type=type(error).__name__)


@dataclass(frozen=True)
class IdentityGateway:
    providers: Sequence[IdentityProvider]

    def get_provider(self, provider_id: str) -> IdentityProvider:
        for provider in self.providers:
            if provider.settings.id == provider_id:
                return provider
        raise NotFoundError("identity_provider_not_found", "providerId is not configured")


def create_identity_gateway(settings: ServerSettings) -> IdentityGateway:
    return IdentityGateway([IdentityProvider(provider) for provider in settings.oidc_providers])
