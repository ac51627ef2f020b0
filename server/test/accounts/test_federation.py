"""Federated sign-in against a real OpenID Connect provider."""

import time
from secrets import token_urlsafe

import httpx2
import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from test.accounts.requests import get_profile
from test.builders.accounts import create_password_user
from test.servers import run_node_server
from vitrine.core.settings.accounts import OidcProviderSettings
from vitrine.gateways.identity import IdentityGateway, IdentityProvider, create_identity_gateway

REDIRECT_URI = "vitrine://oidc-return"
CLAIMS = {"sub": "42", "email": "Noa@example.com", "email_verified": True, "given_name": "Noa"}


@pytest.fixture(scope="module")
def provider():
    with run_node_server("identity-provider.mjs") as server:
        yield server


@pytest.fixture
def provider_settings(provider):
    issuer = provider.address["issuer"]
    return OidcProviderSettings(id="local", name="Local", issuer=issuer, client_id="vitrine")


@pytest.fixture
def identity_gateway(settings, provider_settings):
    settings.oidc_providers = [provider_settings]
    return create_identity_gateway(settings)


@pytest.fixture
def request_grant(anonymous_client, provider):
    """Do what the app does: run the code flow with PKCE, and return the grant."""

    async def get_grant(claims=None, **command):
        provider.send_command(claims=CLAIMS | (claims or {}), **command)
        [listed] = (await anonymous_client.get("/auth/federated/providers")).json()["items"]
        verifier, nonce = token_urlsafe(48), token_urlsafe()
        parameters = {
            "response_type": "code",
            "client_id": listed["clientId"],
            "redirect_uri": REDIRECT_URI,
            "scope": "openid email profile",
            "nonce": nonce,
            "code_challenge": create_s256_code_challenge(verifier),
            "code_challenge_method": "S256",
        }
        async with httpx2.AsyncClient() as browser:
            redirect = await browser.get(listed["authorizationEndpoint"], params=parameters)
        return {
            "providerId": listed["id"],
            "code": httpx2.URL(redirect.headers["location"]).params["code"],
            "codeVerifier": verifier,
            "redirectUri": REDIRECT_URI,
            "nonce": nonce,
        }

    return get_grant


async def post_grant(client, grant):
    return await client.post("/auth/federated/sign-in", json=grant)


async def get_grant_profile(client, grant):
    return (await get_profile(client, (await post_grant(client, grant)).json())).json()


async def test_first_sign_in_creates_a_verified_account(anonymous_client, request_grant):
    profile = await get_grant_profile(anonymous_client, await request_grant())

    assert (profile["email"], profile["displayName"]) == ("noa@example.com", "Noa")
    assert (profile["emailVerified"], profile["hasPassword"]) == (True, False)


async def test_identity_keeps_its_account_when_its_address_changes(anonymous_client, request_grant):
    first = await get_grant_profile(anonymous_client, await request_grant())

    second = await get_grant_profile(
        anonymous_client, await request_grant({"email": "n@example.com"})
    )

    assert second["id"] == first["id"]


async def test_verified_addresses_link_to_the_existing_account(
    anonymous_client, request_grant, user
):
    profile = await get_grant_profile(anonymous_client, await request_grant({"email": user.email}))

    assert profile["id"] == str(user.id)


async def test_address_that_the_provider_did_not_verify_never_links(
    anonymous_client, request_grant, user
):
    grant = await request_grant({"email": user.email, "email_verified": "false"})

    assert (await post_grant(anonymous_client, grant)).json()["code"] == "identity_link_refused"


async def test_account_with_an_unverified_address_never_links(
    anonymous_client, request_grant, session
):
    await create_password_user(session, email="noa@example.com", email_verified_at=None)

    response = await post_grant(anonymous_client, await request_grant())

    assert response.json()["code"] == "identity_link_refused"


async def test_unverified_address_creates_an_unverified_account(anonymous_client, request_grant):
    profile = await get_grant_profile(
        anonymous_client, await request_grant({"email_verified": False})
    )

    assert profile["emailVerified"] is False


async def test_identity_without_an_address_is_refused(anonymous_client, request_grant):
    response = await post_grant(anonymous_client, await request_grant({"email": None}))

    assert response.json()["code"] == "identity_email_missing"


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.example.com"},
        {"aud": "other-app"},
        {"aud": "other-app", "azp": "vitrine"},
        {"exp": int(time.time()) - 3600},
        {"nonce": "another nonce"},
    ],
    ids=["issuer", "audience", "audience with azp", "expiry", "nonce"],
)
async def test_id_token_with_a_wrong_claim_is_refused(anonymous_client, request_grant, claims):
    response = await post_grant(anonymous_client, await request_grant(claims))

    assert response.json()["code"] == "federated_sign_in_refused"


async def test_id_token_with_a_wrong_signature_is_refused(anonymous_client, request_grant):
    response = await post_grant(anonymous_client, await request_grant(corruptSignature=True))

    assert response.json()["code"] == "federated_sign_in_refused"


async def test_code_needs_its_verifier(anonymous_client, request_grant):
    grant = await request_grant() | {"codeVerifier": token_urlsafe(48)}

    assert (await post_grant(anonymous_client, grant)).status_code == 403


async def test_code_works_once(anonymous_client, request_grant):
    grant = await request_grant()
    await post_grant(anonymous_client, grant)

    assert (await post_grant(anonymous_client, grant)).status_code == 403


async def test_sign_in_survives_a_key_rotation(anonymous_client, request_grant, provider):
    await post_grant(anonymous_client, await request_grant())
    first_key = provider.send_command()

    response = await post_grant(anonymous_client, await request_grant(addKey=True))

    assert provider.send_command() != first_key
    assert response.status_code == 200


async def test_linked_identity_reauthenticates(anonymous_client, request_grant, client, user):
    await post_grant(anonymous_client, await request_grant({"email": user.email}))
    grant = await request_grant({"auth_time": int(time.time())})

    response = await client.post("/auth/federated/reauthenticate", json=grant)

    assert response.status_code == 204


@pytest.mark.parametrize("claims", [{}, {"auth_time": 1_700_000_000}], ids=["missing", "old"])
async def test_reauthentication_needs_a_recent_auth_time(
    anonymous_client, request_grant, client, user, claims
):
    await post_grant(anonymous_client, await request_grant({"email": user.email}))

    response = await client.post("/auth/federated/reauthenticate", json=await request_grant(claims))

    assert response.json()["code"] == "federated_sign_in_refused"


async def test_another_identity_does_not_reauthenticate(anonymous_client, request_grant, client):
    await post_grant(anonymous_client, await request_grant())

    response = await client.post("/auth/federated/reauthenticate", json=await request_grant())

    assert response.json()["code"] == "identity_mismatch"


class TestProviderOutage:
    @pytest.fixture
    def identity_gateway(self, provider_settings):
        transport = httpx2.MockTransport(lambda request: httpx2.Response(503))
        return IdentityGateway([IdentityProvider(provider_settings, transport)])

    async def test_provider_is_not_offered(self, anonymous_client):
        assert (await anonymous_client.get("/auth/federated/providers")).json() == {"items": []}

    async def test_sign_in_reports_the_outage(self, anonymous_client):
        grant = dict.fromkeys(["code", "codeVerifier", "redirectUri", "nonce"], "value")

        response = await post_grant(anonymous_client, grant | {"providerId": "local"})

        assert response.json()["code"] == "identity_provider_unavailable"
