"""Creates accounts and changes their profile, e-mail address and password."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts import notices
from vitrine.accounts.logins import end_user_logins
from vitrine.accounts.mail_links import mark_email_verified, queue_verification_mail, revoke_tokens
from vitrine.accounts.passwords import hash_password
from vitrine.accounts.schemas import ProfileUpdateRequest, SignUpRequest
from vitrine.core.errors import ConflictError, NotFoundError
from vitrine.core.settings import ServerSettings
from vitrine.models.accounts import FederatedIdentity, MailTokenPurpose, Role, User
from vitrine.notifications.live_events import publish_live_event
from vitrine.notifications.mail_queue import queue_mail
from vitrine.notifications.schemas import LiveEventType


def get_contact_email(settings: ServerSettings) -> str:
    return settings.contact_email or settings.mail_sender


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None:
        raise NotFoundError("user_not_found", f"user {user_id} does not exist")
    return user


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    user: User | None = await session.scalar(select(User).where(User.email == email.lower()))
    return user


async def register_user(session: AsyncSession, user: User, now: datetime) -> None:
    session.add(user)
    await _flush_unique_email(session)
    if user.email_verified_at is None:
        queue_verification_mail(session, user, now)


async def _flush_unique_email(session: AsyncSession) -> None:
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError("email_taken", "an account already uses this email") from error


async def create_password_user(
    session: AsyncSession, settings: ServerSettings, request: SignUpRequest, now: datetime
) -> User:
    user = User(
        **request.model_dump(exclude={"password"}),
        password_hash=await hash_password(request.password, settings.bcrypt_cost),
        created_at=now,
    )
    await register_user(session, user, now)
    return user


def apply_profile_update(user: User, request: ProfileUpdateRequest) -> None:
    user.display_name = request.display_name or user.display_name
    user.country = request.country or user.country
    user.language = request.language or user.language
    if request.muted_mail_categories is not None:
        user.muted_mail_categories = sorted(
            category.value for category in request.muted_mail_categories
        )


async def set_user_role(session: AsyncSession, email: str, role: Role) -> User:
    user = await find_user_by_email(session, email)
    if user is None:
        raise NotFoundError("user_not_found", f"no account uses the address {email}")
    user.role = role
    await publish_live_event(session, user.id, LiveEventType.ACCOUNT)
    return user


async def store_suspension(
    session: AsyncSession, user_id: UUID, *, suspended_at: datetime | None, reason: str | None
) -> None:
    user = await get_user(session, user_id)
    user.suspended_at, user.suspension_reason = suspended_at, reason
    await publish_live_event(session, user_id, LiveEventType.ACCOUNT)


async def replace_email(
    session: AsyncSession, settings: ServerSettings, user: User, email: str, now: datetime
) -> None:
    """Set `email` as the unverified address of `user`, and notify the old one if it is verified."""
    # Without the lock, a concurrent verification of the old address would apply to `email`.
    await session.refresh(user, with_for_update=True)
    if email == user.email:
        return
    if user.email_verified_at is not None:
        body = notices.EMAIL_CHANGED_BODY.fill_placeholders(
            email=email, contact=get_contact_email(settings)
        )
        queue_mail(session, user, notices.EMAIL_CHANGED_SUBJECT, body, None, now)
    user.email, user.email_verified_at = email, None
    await _flush_unique_email(session)
    queue_verification_mail(session, user, now)
    await publish_live_event(session, user.id, LiveEventType.ACCOUNT)


async def replace_password(
    session: AsyncSession,
    settings: ServerSettings,
    user: User,
    password: str,
    now: datetime,
    *,
    kept_login_id: UUID | None = None,
) -> None:
    """Set `password`, and end every login of `user` except `kept_login_id`."""
    user.password_hash = await hash_password(password, settings.bcrypt_cost)
    await revoke_tokens(session, user, MailTokenPurpose.PASSWORD_RESET)
    await end_user_logins(session, user.id, kept_login_id=kept_login_id)
    queue_mail(
        session, user, notices.PASSWORD_CHANGED_SUBJECT, notices.PASSWORD_CHANGED_BODY, None, now
    )


async def reset_password(
    session: AsyncSession, settings: ServerSettings, user: User, password: str, now: datetime
) -> None:
    """Give the account to the holder of a reset link, who has proved that the address is theirs."""
    if user.email_verified_at is None:
        # Whoever created the account never verified the address, and must lose access.
        await session.execute(delete(FederatedIdentity).where(FederatedIdentity.user_id == user.id))
        await mark_email_verified(session, user, now)
    await replace_password(session, settings, user, password, now)
