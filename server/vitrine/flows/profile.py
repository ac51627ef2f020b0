"""Assembles the caller's profile from accounts, progress and orders."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.schemas import ProfileResponse
from vitrine.models.accounts import User
from vitrine.models.orders import (
    USER_RATING_AVERAGE,
    USER_RATING_COUNT,
    PayoutAccount,
    PayoutStatus,
)
from vitrine.models.progress import UserProgress
from vitrine.progress.rules import compute_level


async def build_profile(session: AsyncSession, user: User) -> ProfileResponse:
    payout_status = select(PayoutAccount.status).where(PayoutAccount.user_id == user.id)
    xp = select(UserProgress.xp).where(UserProgress.user_id == user.id)
    result = await session.execute(
        select(
            payout_status.scalar_subquery().label("payout_status"),
            func.coalesce(xp.scalar_subquery(), 0).label("xp"),
            USER_RATING_AVERAGE.label("rating_avg"),
            USER_RATING_COUNT.label("rating_count"),
        )
        .select_from(User)
        .where(User.id == user.id)
    )
    totals = result.one()
    return ProfileResponse(
        id=user.id,
        display_name=user.display_name,
        country=user.country,
        level=compute_level(totals.xp),
        xp=totals.xp,
        rating_avg=totals.rating_avg or 0,
        rating_count=totals.rating_count,
        payout_status=totals.payout_status or PayoutStatus.NONE,
        role=user.role,
        created_at=user.created_at,
        email=user.email,
        email_verified=user.email_verified_at is not None,
        language=user.language,
        has_password=user.password_hash is not None,
        muted_mail_categories=user.muted_mail_categories,
        suspended_at=user.suspended_at,
        suspension_reason=user.suspension_reason,
    )
