"""Request dependencies that identify the caller and check what they may do."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from vitrine.accounts.access_tokens import decode_login_id, get_login_user
from vitrine.accounts.logins import require_recent_authentication
from vitrine.core.errors import ForbiddenError, UnauthorizedError
from vitrine.models.accounts import Role, User
from vitrine.web.dependencies import Context, Now, Session
from vitrine.web.rate_limits import RateLimit, enforce_rate_limit

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_login_id(credentials: Credentials, context: Context, now: Now) -> UUID:
    if credentials is None:
        raise UnauthorizedError("invalid_token", "the Authorization header is missing")
    return decode_login_id(context.settings, credentials.credentials, now)


LoginId = Annotated[UUID, Depends(get_login_id)]


async def get_current_user(login_id: LoginId, session: Session) -> User:
    return await get_login_user(session, login_id)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_active_user(user: CurrentUser) -> User:
    if user.suspended_at is not None:
        raise ForbiddenError("account_suspended", "the account is suspended")
    return user


ActiveUser = Annotated[User, Depends(require_active_user)]


async def require_moderator(user: ActiveUser) -> User:
    if user.role != Role.MODERATOR:
        raise ForbiddenError("moderator_required", "the moderator role is required")
    return user


Moderator = Annotated[User, Depends(require_moderator)]


async def check_recent_authentication(
    _: CurrentUser, login_id: LoginId, session: Session, now: Now
) -> None:
    await require_recent_authentication(session, login_id, now)


# For a route's `dependencies`: the caller must have authenticated recently.
RECENT_AUTHENTICATION = Depends(check_recent_authentication)


async def enforce_address_rate_limit(
    request: Request, context: Context, session: Session, now: Now
) -> None:
    max_count = context.settings.auth_requests_per_address_per_hour
    limit = RateLimit("auth_requests", max_count, timedelta(hours=1))
    await enforce_rate_limit(session, limit, request.client.host if request.client else None, now)


ADDRESS_RATE_LIMIT = Depends(enforce_address_rate_limit)
