"""Caches a collection's sums by bucket. The dropped table was a cache, which reads refill."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.drop_table("cached_summaries")
    op.create_table(
        "cached_totals",
        sa.Column(
            "owner_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("checkpoint", JSONB(), nullable=False),
        sa.Column("buckets", JSONB(), nullable=False),
    )
