"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import ScheduledJob, ServerContext
from vitrine.core.errors import RateLimitedError
from vitrine.models.operations import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


async def enforce_rate_limit(
    session: AsyncSession, limit: RateLimit, subject: object, now: datetime
) -> None:
    """Count one attempt by `subject` (a user id or an address) and refuse it past `limit`.

    Call it before any write. It commits, so that an attempt counts even if the request fails,
    and so that the connection returns to the pool during slow work such as image decoding.
    """
    is_expired = RateLimitCounter.expires_at <= now
    expires_at = now + limit.window
    attempt_count = await session.execute(
        insert(RateLimitCounter)
        .values(key=_get_counter_key(limit, subject), count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "count": case((is_expired, 1), else_=RateLimitCounter.count + 1),
                "expires_at": case((is_expired, expires_at), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.count)
    )
    await session.commit()
    if attempt_count.scalar_one() > limit.max_count:
        raise RateLimitedError(
            "rate_limited",
            f"{limit.name} is limited to {limit.max_count} "
            f"per {limit.window.total_seconds():.0f} seconds",
        )


async def reset_rate_limit(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    key = _get_counter_key(limit, subject)
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


def _get_counter_key(limit: RateLimit, subject: object) -> str:
    """Hash `subject`, which can be an e-mail or IP address."""
    return f"{limit.name}:{sha256(str(subject).encode()).hexdigest()}"


async def delete_expired_counters(context: ServerContext) -> None:
    now = context.gateways.clock.get_now()
    async with context.sessions.begin() as session:
        await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))


JOBS = [ScheduledJob("delete_expired_counters", timedelta(hours=1), delete_expired_counters)]
