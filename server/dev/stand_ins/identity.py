"""An OpenID Connect provider inside the dev server. It vouches for whoever fills in its form."""

import time
from secrets import token_urlsafe
from typing import Annotated, Any

import httpx2
from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, FastAPI, Form, Query
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from joserfc import jwt
from joserfc.jwk import ECKey, KeySet
from pydantic import BaseModel

from vitrine.core.settings import ServerSettings
from vitrine.core.settings.accounts import OidcProviderSettings
from vitrine.gateways.identity import IdentityGateway, IdentityProvider, create_identity_gateway

PATH = "/dev/identity"
ISSUER = f"http://localhost{PATH}"
PROVIDER = OidcProviderSettings(id="dev", name="Compte de test", issuer=ISSUER, client_id="vitrine")
TOKEN_LIFETIME_SECONDS = 300
SIGN_IN_PAGE = """<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>Development identity provider</title>
<form method="post" style="display: grid; gap: 16px; margin: 24px; font: 16px sans-serif">
  <h1>Development identity provider</h1>
  <label>E-mail <input name="email" type="email" value="noa@example.com" required /></label>
  <label>Name <input name="name" value="Noa" /></label>
  <label><input name="email_verified" type="checkbox" checked /> The address is verified</label>
  <button style="height: 44px">Continue</button>
</form>
</html>"""

FormText = Annotated[str, Form()]


class AuthorizationRequest(BaseModel):
    redirect_uri: str
    state: str
    nonce: str
    code_challenge: str


def create_provider_router() -> APIRouter:
    router = APIRouter(prefix=PATH)
    key = ECKey.generate_key("P-256", auto_kid=True)
    grants: dict[str, tuple[AuthorizationRequest, dict[str, Any]]] = {}

    @router.get("/.well-known/openid-configuration")
    async def get_metadata() -> JSONResponse:
        return JSONResponse(
            {
                "issuer": ISSUER,
                # A path, which the app resolves against the API's address as the phone sees it.
                "authorization_endpoint": f"{PATH}/authorize",
                "token_endpoint": f"{ISSUER}/token",
                "jwks_uri": f"{ISSUER}/keys",
                "id_token_signing_alg_values_supported": ["ES256"],
            }
        )

    @router.get("/keys")
    async def get_keys() -> JSONResponse:
        return JSONResponse(KeySet([key]).as_dict(private=False))

    @router.get("/authorize")
    async def show_sign_in_page() -> HTMLResponse:
        return HTMLResponse(SIGN_IN_PAGE)

    @router.post("/authorize")
    async def issue_code(
        request: Annotated[AuthorizationRequest, Query()],
        email: FormText,
        name: FormText = "",
        email_verified: Annotated[bool, Form()] = False,
    ) -> RedirectResponse:
        code = token_urlsafe()
        claims = {"sub": email, "email": email, "email_verified": email_verified, "name": name}
        grants[code] = (request, claims | {"auth_time": int(time.time())})
        parameters = {"code": code, "state": request.state}
        return RedirectResponse(add_params_to_uri(request.redirect_uri, parameters), 303)

    @router.post("/token")
    async def issue_tokens(code: FormText, code_verifier: FormText) -> JSONResponse:
        request, claims = grants.pop(code, (None, {}))
        if request is None or request.code_challenge != create_s256_code_challenge(code_verifier):
            return JSONResponse({"error": "invalid_grant"}, 400)
        issued_at = int(time.time())
        claims |= {"iss": ISSUER, "aud": PROVIDER.client_id, "nonce": request.nonce}
        claims |= {"iat": issued_at, "exp": issued_at + TOKEN_LIFETIME_SECONDS}
        id_token = jwt.encode({"alg": "ES256", "kid": key.kid}, claims, key)
        return JSONResponse(
            {"access_token": token_urlsafe(), "token_type": "Bearer", "id_token": id_token}
        )

    return router


def create_identity_stand_in(settings: ServerSettings) -> tuple[IdentityGateway, APIRouter]:
    """Add the stand-in to the configured providers. The server calls it in process."""
    router = create_provider_router()
    provider_app = FastAPI()
    provider_app.include_router(router)
    stand_in = IdentityProvider(PROVIDER, httpx2.ASGITransport(provider_app))
    return IdentityGateway([*create_identity_gateway(settings).providers, stand_in]), router
