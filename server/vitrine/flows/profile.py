"""Assembles the caller's profile from accounts, progress and orders."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.schemas import ProfileResponse
from vitrine.models.accounts import User
from vitrine.models.orders import PayoutAccount, PayoutStatus, Rating


async def build_profile(session: AsyncSession, user: User) -> ProfileResponse:
    payout_status = select(PayoutAccount.status).where(PayoutAccount.user_id == user.id)
    result = await session.execute(
        select(
            payout_status.scalar_subquery().label("payout_status"),
            func.coalesce(func.avg(Rating.stars), 0).label("rating_avg"),
            func.count().label("rating_count"),
        ).where(Rating.ratee_id == user.id)
    )
    standing = result.one()
    return ProfileResponse(
        id=user.id,
        display_name=user.display_name,
        country=user.country,
        level=1,
        xp=0,
        rating_avg=standing.rating_avg,
        rating_count=standing.rating_count,
        payout_status=standing.payout_status or PayoutStatus.NONE,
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
