"""Checks a password under the limit on failed attempts."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.passwords import verify_password
from vitrine.accounts.service import find_user_by_email
from vitrine.core.errors import ForbiddenError
from vitrine.core.settings import ServerSettings
from vitrine.models.accounts import User
from vitrine.web.rate_limits import RateLimit, enforce_rate_limit, reset_rate_limit


def get_failed_sign_in_limit(settings: ServerSettings) -> RateLimit:
    """Counted per e-mail address, and reset by a correct password."""
    max_count = settings.failed_sign_ins_per_quarter_hour
    return RateLimit("failed_sign_ins", max_count, timedelta(minutes=15))


async def authenticate_user(
    session: AsyncSession, settings: ServerSettings, email: str, password: str, now: datetime
) -> User | None:
    """Return the user who has these credentials. An unknown `email` takes the same time."""
    limit = get_failed_sign_in_limit(settings)
    user = await find_user_by_email(session, email)
    # This commits, so no connection is held while bcrypt runs.
    await enforce_rate_limit(session, limit, email, now)
    password_hash = user.password_hash if user else None
    if not await verify_password(password, password_hash, settings.bcrypt_cost):
        return None
    # The password may have been replaced meanwhile. The lock makes a later reset end this login.
    user = await session.scalar(
        select(User)
        .filter_by(email=email, password_hash=password_hash)
        .with_for_update(key_share=True)
    )
    await reset_rate_limit(session, limit, email)
    return user


async def require_password(
    session: AsyncSession, settings: ServerSettings, user: User, password: str, now: datetime
) -> None:
    """Refuse a wrong `password` with 403: the app reads a 401 as the end of its login."""
    if await authenticate_user(session, settings, user.email, password, now) is None:
        raise ForbiddenError("wrong_password", "the password is incorrect")
