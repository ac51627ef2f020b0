"""Current price estimates and their history, in cents of EUR. An unknown price is null."""

import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base
from vitrine.models.change_tracking import ChangeId

# A median needs this many sales; with fewer, the previous price stays, with low confidence.
MIN_SAMPLE_COUNT = 3
# The share of the gap between loose and CIB that a copy keeps without its manual.
WITHOUT_MANUAL_RATIO = Decimal("0.6")


class Condition(StrEnum):
    LOOSE = "loose"
    CIB = "cib"
    NEW = "new"


class PriceSource(StrEnum):
    MARKETPLACE = "marketplace"
    REFERENCE = "reference"


class ConditionPrices:
    """A price per condition and its source: on an estimate and on each point of its history."""

    loose: Mapped[int | None]
    cib: Mapped[int | None]
    new: Mapped[int | None]
    cib_without_manual: Mapped[int | None] = mapped_column(
        Computed(f"round(loose + {WITHOUT_MANUAL_RATIO} * (cib - loose))", persisted=True)
    )
    # A source has no meaning while its price is null.
    loose_source: Mapped[PriceSource] = mapped_column(server_default=PriceSource.MARKETPLACE.value)
    cib_source: Mapped[PriceSource] = mapped_column(server_default=PriceSource.MARKETPLACE.value)
    new_source: Mapped[PriceSource] = mapped_column(server_default=PriceSource.MARKETPLACE.value)
    # The publisher of the prices whose source is `reference`.
    reference_name: Mapped[str | None]


class PriceEstimate(ConditionPrices, Base):
    __tablename__ = "price_estimates"

    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True
    )
    reference_date: Mapped[datetime.date | None]

    # Eligible sales of the last 90 days.
    loose_sample_count: Mapped[int] = mapped_column(server_default="0")
    cib_sample_count: Mapped[int] = mapped_column(server_default="0")
    new_sample_count: Mapped[int] = mapped_column(server_default="0")

    # Market movement of the last 30 days: a first price or a change of source is left out.
    loose_market_change: Mapped[int] = mapped_column(server_default="0")
    cib_market_change: Mapped[int] = mapped_column(server_default="0")
    new_market_change: Mapped[int] = mapped_column(server_default="0")

    # When a median was last computed; before that, when the row was created.
    priced_at: Mapped[datetime.datetime] = mapped_column(server_default=func.now())
    # When any other column last changed.
    updated_at: Mapped[datetime.datetime] = mapped_column(index=True)
    change_id: Mapped[ChangeId] = mapped_column(index=True)


class PricePoint(ConditionPrices, Base):
    """The prices at the end of a Europe/Paris day on which they changed."""

    __tablename__ = "price_points"

    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True, index=True)
