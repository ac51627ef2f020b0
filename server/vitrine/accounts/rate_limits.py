"""Rate limits of the routes that check a credential or send mail."""

from datetime import timedelta

from fastapi import Depends, Request

from vitrine.core.settings import ServerSettings
from vitrine.web.dependencies import Context, Now, Session
from vitrine.web.rate_limits import RateLimit, enforce_rate_limit


def get_failed_sign_in_limit(settings: ServerSettings) -> RateLimit:
    """Counted per e-mail address, and reset by a correct password."""
    max_count = settings.failed_sign_ins_per_quarter_hour
    return RateLimit("failed_sign_ins", max_count, timedelta(minutes=15))


def get_account_mail_limit(settings: ServerSettings) -> RateLimit:
    return RateLimit("account_mails", settings.account_mails_per_hour, timedelta(hours=1))


async def limit_address(request: Request, context: Context, session: Session, now: Now) -> None:
    max_count = context.settings.auth_requests_per_address_per_hour
    limit = RateLimit("auth_requests", max_count, timedelta(hours=1))
    await enforce_rate_limit(session, limit, request.client.host if request.client else None, now)


ADDRESS_RATE_LIMIT = Depends(limit_address)
