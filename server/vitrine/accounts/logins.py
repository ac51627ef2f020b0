"""Logins and their rotating refresh tokens. The tokens of one login form a family."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.access_tokens import ALGORITHM, issue_access_token
from vitrine.accounts.schemas import TokenPair
from vitrine.core.errors import ForbiddenError, UnauthorizedError
from vitrine.core.settings import ServerSettings
from vitrine.models.accounts import Login
from vitrine.notifications.live_events import publish_live_event
from vitrine.notifications.schemas import LiveEventType

REFRESH_AUDIENCE = "refresh"
# A request that timed out can reach the server after its retry, so both get the same token.
DUPLICATE_REFRESH_WINDOW = timedelta(minutes=1)
RECENT_AUTHENTICATION_WINDOW = timedelta(minutes=10)


async def start_login(
    session: AsyncSession, settings: ServerSettings, user_id: UUID, now: datetime
) -> TokenPair:
    login = Login(user_id=user_id, created_at=now)
    session.add(login)
    await session.flush()
    return _issue_tokens(settings, login, now)


async def refresh_login(
    session: AsyncSession, settings: ServerSettings, refresh_token: str, now: datetime
) -> TokenPair | None:
    """Rotate `refresh_token`. Return None if its login has ended, or ends now because of reuse.

    The previous token stays usable until its successor is used: the phone may have lost the
    response. Using it again replaces that successor, so two holders cannot both continue.
    """
    login_id, serial = decode_refresh_token(settings, refresh_token)
    login = await session.scalar(
        select(Login).where(Login.id == login_id, ~is_login_idle(settings, now)).with_for_update()
    )
    if login is None:
        return None
    if serial not in (login.current_serial, login.previous_serial):
        await end_login(session, login.id)
        return None
    if not _is_duplicate_refresh(login, serial, now):
        login.previous_serial = serial
        login.current_serial += 1
        login.refreshed_at = now
    return _issue_tokens(settings, login, now)


def _is_duplicate_refresh(login: Login, serial: int, now: datetime) -> bool:
    return (
        serial == login.previous_serial
        and login.refreshed_at is not None
        and now - login.refreshed_at < DUPLICATE_REFRESH_WINDOW
    )


def is_login_idle(settings: ServerSettings, now: datetime) -> ColumnElement[bool]:
    last_used_at = func.coalesce(Login.refreshed_at, Login.created_at)
    return last_used_at <= now - timedelta(days=settings.login_idle_days)


async def end_login(session: AsyncSession, login_id: UUID) -> None:
    user_id = await session.scalar(
        delete(Login).where(Login.id == login_id).returning(Login.user_id)
    )
    if user_id is not None:
        await publish_live_event(session, user_id, LiveEventType.ACCOUNT)


async def end_user_logins(
    session: AsyncSession, user_id: UUID, *, kept_login_id: UUID | None = None
) -> None:
    await session.execute(delete(Login).where(Login.user_id == user_id, Login.id != kept_login_id))
    await publish_live_event(session, user_id, LiveEventType.ACCOUNT)


async def record_reauthentication(session: AsyncSession, login_id: UUID, now: datetime) -> None:
    await session.execute(update(Login).where(Login.id == login_id).values(reauthenticated_at=now))


async def require_recent_authentication(
    session: AsyncSession, login_id: UUID, now: datetime
) -> None:
    authenticated_at = await session.scalar(
        select(func.coalesce(Login.reauthenticated_at, Login.created_at)).where(
            Login.id == login_id
        )
    )
    if authenticated_at is None or now - authenticated_at > RECENT_AUTHENTICATION_WINDOW:
        raise ForbiddenError(
            "reauthentication_required", "call POST /auth/reauthenticate, then try again"
        )


def decode_refresh_token(settings: ServerSettings, refresh_token: str) -> tuple[UUID, int]:
    """Return the login id and the serial number that `refresh_token` carries."""
    secret_key = settings.secret_key.get_secret_value()
    try:
        claims = jwt.decode(refresh_token, secret_key, [ALGORITHM], audience=REFRESH_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "refreshToken is invalid") from error
    return UUID(claims["sid"]), claims["serial"]


def _issue_tokens(settings: ServerSettings, login: Login, now: datetime) -> TokenPair:
    claims = {"aud": REFRESH_AUDIENCE, "sid": str(login.id), "serial": login.current_serial}
    return TokenPair(
        access_token=issue_access_token(settings, login.id, now),
        refresh_token=jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM),
    )
