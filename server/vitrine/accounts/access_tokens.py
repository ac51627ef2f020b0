"""Short-lived access tokens, and the user that one stands for."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.errors import UnauthorizedError
from vitrine.core.settings import ServerSettings
from vitrine.models.accounts import Login, User

ALGORITHM = "HS256"


def issue_access_token(settings: ServerSettings, login_id: UUID, now: datetime) -> str:
    expires_at = now + timedelta(minutes=settings.access_token_minutes)
    claims = {"sid": str(login_id), "exp": expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_login_id(settings: ServerSettings, access_token: str, now: datetime) -> UUID:
    try:
        # Expiry is compared below with `now`, because PyJWT would read the system clock.
        claims = jwt.decode(
            access_token,
            settings.secret_key.get_secret_value(),
            [ALGORITHM],
            options={"require": ["sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "the access token is invalid") from error
    if claims["exp"] <= now.timestamp():
        raise UnauthorizedError("invalid_token", "the access token has expired")
    return UUID(claims["sid"])


async def get_login_user(session: AsyncSession, login_id: UUID) -> User:
    user = await session.scalar(select(User).join(Login).where(Login.id == login_id))
    if user is None:
        raise UnauthorizedError("invalid_token", "the login has ended")
    return user
