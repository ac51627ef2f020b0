"""Single-use links sent by mail: e-mail verification and password reset."""

from datetime import datetime, timedelta
from hashlib import sha256
from secrets import token_urlsafe

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts import notices
from vitrine.models.accounts import MailToken, MailTokenPurpose, User
from vitrine.notifications.live_events import publish_live_event
from vitrine.notifications.mail_queue import MailAction, queue_mail
from vitrine.notifications.schemas import LiveEventType

VERIFICATION_PATH = "/verify-email"
RESET_PATH = "/reset-password"
TOKEN_LIFETIMES = {
    MailTokenPurpose.EMAIL_VERIFICATION: timedelta(days=7),
    MailTokenPurpose.PASSWORD_RESET: timedelta(hours=1),
}


def queue_verification_mail(session: AsyncSession, user: User, now: datetime) -> None:
    token = _issue_token(session, user, MailTokenPurpose.EMAIL_VERIFICATION, now)
    action = MailAction(notices.VERIFICATION_ACTION, f"{VERIFICATION_PATH}?token={token}")
    queue_mail(session, user, notices.VERIFICATION_SUBJECT, notices.VERIFICATION_BODY, action, now)


def queue_reset_mail(session: AsyncSession, user: User, now: datetime) -> None:
    token = _issue_token(session, user, MailTokenPurpose.PASSWORD_RESET, now)
    action = MailAction(notices.RESET_ACTION, f"{RESET_PATH}?token={token}")
    queue_mail(session, user, notices.RESET_SUBJECT, notices.RESET_BODY, action, now)


async def lock_token_user(
    session: AsyncSession, token: str, purpose: MailTokenPurpose, now: datetime
) -> User | None:
    """Return the user of a valid `token`. The lock keeps two requests from both using it."""
    user: User | None = await session.scalar(
        select(User)
        .join(MailToken)
        .where(
            MailToken.token_hash == _hash_token(token),
            MailToken.recipient == User.email,
            MailToken.purpose == purpose,
            MailToken.expires_at > now,
        )
        .with_for_update(key_share=True)
    )
    return user


async def revoke_tokens(session: AsyncSession, user: User, purpose: MailTokenPurpose) -> None:
    await session.execute(
        delete(MailToken).where(MailToken.user_id == user.id, MailToken.purpose == purpose)
    )


async def mark_email_verified(session: AsyncSession, user: User, now: datetime) -> None:
    user.email_verified_at = now
    await revoke_tokens(session, user, MailTokenPurpose.EMAIL_VERIFICATION)
    await publish_live_event(session, user.id, LiveEventType.ACCOUNT)


def _issue_token(
    session: AsyncSession, user: User, purpose: MailTokenPurpose, now: datetime
) -> str:
    token = token_urlsafe(32)
    session.add(
        MailToken(
            token_hash=_hash_token(token),
            user_id=user.id,
            recipient=user.email,
            purpose=purpose,
            expires_at=now + TOKEN_LIFETIMES[purpose],
        )
    )
    return token


def _hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()
