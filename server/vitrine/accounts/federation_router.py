"""Routes of federated sign-in. The app obtains the code; the server exchanges it."""

from fastapi import APIRouter

from vitrine.accounts import federation, logins
from vitrine.accounts.dependencies import ADDRESS_RATE_LIMIT, CurrentUser, LoginId
from vitrine.accounts.schemas import (
    AuthorizationGrant,
    FederatedSignInRequest,
    IdentityProviderResponse,
    TokenPair,
)
from vitrine.core.errors import ForbiddenError
from vitrine.core.schemas import ItemList
from vitrine.web.dependencies import Context, Now, Session

router = APIRouter(prefix="/auth/federated")


@router.get("/providers")
async def list_identity_providers(context: Context) -> ItemList[IdentityProviderResponse]:
    return ItemList(items=await federation.list_providers(context.gateways.identity))


@router.post("/sign-in", dependencies=[ADDRESS_RATE_LIMIT])
async def sign_in_with_provider(
    body: FederatedSignInRequest, context: Context, session: Session, now: Now
) -> TokenPair:
    identity = await federation.verify_grant(context.gateways.identity, body)
    user = await federation.resolve_identity_user(session, identity, body, now)
    return await logins.start_login(session, context.settings, user.id, now)


@router.post("/reauthenticate", status_code=204, dependencies=[ADDRESS_RATE_LIMIT])
async def reauthenticate_with_provider(
    body: AuthorizationGrant,
    user: CurrentUser,
    login_id: LoginId,
    context: Context,
    session: Session,
    now: Now,
) -> None:
    await session.commit()  # Releases the connection while the provider answers.
    identity = await federation.verify_grant(context.gateways.identity, body)
    if await federation.find_identity_user(session, identity) is not user:
        raise ForbiddenError("identity_mismatch", "the identity is not linked to this account")
    if not identity.has_fresh_credentials:
        raise ForbiddenError(
            "federated_sign_in_refused", "auth_time is missing or old; authorize with max_age=0"
        )
    await logins.record_reauthentication(session, login_id, now)
