"""Current price estimates and their history, in cents of EUR. An unknown price is null."""

import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base


class Condition(StrEnum):
    LOOSE = "loose"
    CIB = "cib"
    NEW = "new"


class PriceSource(StrEnum):
    MARKETPLACE = "marketplace"
    REFERENCE = "reference"


class PriceEstimate(Base):
    __tablename__ = "price_estimates"

    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True
    )
    loose: Mapped[int | None]
    cib: Mapped[int | None]
    new: Mapped[int | None]
    cib_without_manual: Mapped[int | None] = mapped_column(
        Computed("round(loose + 0.6 * (cib - loose))", persisted=True)
    )
    updated_at: Mapped[datetime.datetime]


class PricePoint(Base):
    __tablename__ = "price_points"

    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    loose: Mapped[int | None]
    cib: Mapped[int | None]
    new: Mapped[int | None]
