"""Scheduled jobs of accounts."""

from datetime import timedelta

from sqlalchemy import delete

from vitrine.accounts.logins import is_login_idle
from vitrine.context import ScheduledJob, ServerContext
from vitrine.models.accounts import Login, MailToken


async def delete_expired_credentials(context: ServerContext) -> None:
    now = context.gateways.clock.get_now()
    async with context.sessions.begin() as session:
        await session.execute(delete(MailToken).where(MailToken.expires_at <= now))
        await session.execute(delete(Login).where(is_login_idle(context.settings, now)))


JOBS = [ScheduledJob("delete_expired_credentials", timedelta(days=1), delete_expired_credentials)]
