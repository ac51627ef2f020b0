"""State that processes share: rate limit counters and the last run of each scheduled job."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int]
    expires_at: Mapped[datetime]


class JobClaim(Base):
    """The worker that moves `next_run_at` forward is the one that runs the job."""

    __tablename__ = "job_claims"

    name: Mapped[str] = mapped_column(primary_key=True)
    next_run_at: Mapped[datetime]
    run_count: Mapped[int] = mapped_column(server_default="0")
