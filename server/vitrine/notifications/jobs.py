"""Sends queued mail."""

from datetime import datetime, timedelta
from smtplib import SMTPRecipientsRefused

import structlog
from sqlalchemy import select

from vitrine.context import ScheduledJob, ServerContext
from vitrine.models.notifications import QueuedMail
from vitrine.notifications.mail_queue import build_message

logger = structlog.get_logger()

RETRY_DELAY_STEP = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=15)
PERMANENT_FAILURE_CODE = 500
# About three days of retries.
MAX_BUILD_ATTEMPTS = 300


async def send_queued_mail(context: ServerContext) -> None:
    """Send mail until none is due or the SMTP server fails."""
    while await _send_next_mail(context):
        pass


async def _send_next_mail(context: ServerContext) -> bool:
    now = context.gateways.clock.get_now()
    async with context.sessions.begin() as session:
        mail = await session.scalar(
            select(QueuedMail)
            .where(QueuedMail.next_attempt_at <= now)
            .order_by(QueuedMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is None:
            return False
        try:
            await context.gateways.mail.send_message(build_message(context.settings, mail, now))
        except OSError as error:
            logger.warning("mail_not_sent", mail_id=str(mail.id), error_type=type(error).__name__)
            if not _is_recipient_unknown(error):
                _postpone_mail(mail, now)
                return False
        except Exception:
            # A fault of the server must not lose the mail, and a release can correct it. But the
            # `email` package also rejects some valid addresses, so the attempts are limited.
            logger.exception("mail_not_built", mail_id=str(mail.id))
            if mail.attempt_count < MAX_BUILD_ATTEMPTS:
                _postpone_mail(mail, now)
                return True
        await session.delete(mail)
        return True


def _postpone_mail(mail: QueuedMail, now: datetime) -> None:
    mail.attempt_count += 1
    mail.next_attempt_at = now + min(RETRY_DELAY_STEP * mail.attempt_count**2, MAX_RETRY_DELAY)


def _is_recipient_unknown(error: OSError) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(
        code >= PERMANENT_FAILURE_CODE for code, _ in error.recipients.values()
    )


JOBS = [ScheduledJob("send_queued_mail", timedelta(seconds=3), send_queued_mail)]
