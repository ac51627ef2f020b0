"""Routes that start, renew and end a login, and that manage the address and the password."""

from datetime import timedelta

from fastapi import APIRouter

from vitrine.accounts import logins, service
from vitrine.accounts.dependencies import (
    ADDRESS_RATE_LIMIT,
    RECENT_AUTHENTICATION,
    Credentials,
    CurrentUser,
    LoginId,
    get_login_id,
)
from vitrine.accounts.mail_links import queue_reset_mail, queue_verification_mail
from vitrine.accounts.schemas import (
    EmailChangeRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    ReauthenticationRequest,
    RefreshTokenRequest,
    SignInRequest,
    SignUpRequest,
    TokenPair,
)
from vitrine.core.errors import UnauthorizedError
from vitrine.core.settings import ServerSettings
from vitrine.flows.password_check import authenticate_user, require_password
from vitrine.web.dependencies import Context, Now, Session
from vitrine.web.rate_limits import RateLimit, enforce_rate_limit

router = APIRouter(prefix="/auth")


@router.post("/sign-up", status_code=201, dependencies=[ADDRESS_RATE_LIMIT])
async def sign_up(body: SignUpRequest, context: Context, session: Session, now: Now) -> TokenPair:
    user = await service.create_password_user(session, context.settings, body, now)
    return await logins.start_login(session, context.settings, user.id, now)


@router.post("/sign-in", dependencies=[ADDRESS_RATE_LIMIT])
async def sign_in(body: SignInRequest, context: Context, session: Session, now: Now) -> TokenPair:
    user = await authenticate_user(session, context.settings, body.email, body.password, now)
    if user is None:
        raise UnauthorizedError("invalid_credentials", "email or password is incorrect")
    return await logins.start_login(session, context.settings, user.id, now)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshTokenRequest, context: Context, session: Session, now: Now
) -> TokenPair:
    tokens = await logins.refresh_login(session, context.settings, body.refresh_token, now)
    if tokens is None:
        await session.commit()  # The error would otherwise roll back a revocation.
        raise UnauthorizedError("invalid_token", "the login has ended")
    return tokens


@router.post("/sign-out", status_code=204)
async def sign_out(
    credentials: Credentials,
    context: Context,
    session: Session,
    now: Now,
    body: RefreshTokenRequest | None = None,
) -> None:
    """End the login of `refreshToken`, or that of the access token when there is no body."""
    if body is None:
        login_id = await get_login_id(credentials, context, now)
    else:
        login_id, _ = logins.decode_refresh_token(context.settings, body.refresh_token)
    await logins.end_login(session, login_id)


@router.post("/reauthenticate", status_code=204)
async def reauthenticate_with_password(
    body: ReauthenticationRequest,
    user: CurrentUser,
    login_id: LoginId,
    context: Context,
    session: Session,
    now: Now,
) -> None:
    """Allow sensitive actions on this login for the next 10 minutes."""
    await require_password(session, context.settings, user, body.password, now)
    await logins.record_reauthentication(session, login_id, now)


@router.put("/email", status_code=204, dependencies=[RECENT_AUTHENTICATION])
async def change_email(
    body: EmailChangeRequest, user: CurrentUser, context: Context, session: Session, now: Now
) -> None:
    """Set the address and mail it a verification link. Links sent to the old one stop working."""
    await enforce_rate_limit(session, get_account_mail_limit(context.settings), user.id, now)
    await service.replace_email(session, context.settings, user, body.email, now)


@router.put("/password", status_code=204)
async def change_password(
    body: PasswordChangeRequest,
    user: CurrentUser,
    login_id: LoginId,
    context: Context,
    session: Session,
    now: Now,
) -> None:
    """Set the password and end the user's other logins."""
    if user.password_hash is None:
        await logins.require_recent_authentication(session, login_id, now)
    else:
        await require_password(session, context.settings, user, body.current_password or "", now)
    await service.replace_password(
        session, context.settings, user, body.new_password, now, kept_login_id=login_id
    )


@router.post("/password-reset", status_code=204, dependencies=[ADDRESS_RATE_LIMIT])
async def request_password_reset(
    body: PasswordResetRequest, context: Context, session: Session, now: Now
) -> None:
    """Mail a reset link. The reply is the same whether or not the address has an account."""
    await enforce_rate_limit(session, get_account_mail_limit(context.settings), body.email, now)
    if user := await service.find_user_by_email(session, body.email):
        queue_reset_mail(session, user, now)


@router.post("/verification-mail", status_code=204)
async def resend_verification_mail(
    user: CurrentUser, context: Context, session: Session, now: Now
) -> None:
    if user.email_verified_at is None:
        await enforce_rate_limit(session, get_account_mail_limit(context.settings), user.id, now)
        queue_verification_mail(session, user, now)


def get_account_mail_limit(settings: ServerSettings) -> RateLimit:
    return RateLimit("account_mails", settings.account_mails_per_hour, timedelta(hours=1))
