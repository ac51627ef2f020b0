"""The current time, behind an interface so that tests can advance it."""

from datetime import UTC, date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("Europe/Paris")


class Clock(Protocol):
    def get_now(self) -> datetime: ...


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_business_date(instant: datetime) -> date:
    """Return the Europe/Paris calendar day of `instant`."""
    return instant.astimezone(BUSINESS_TIME_ZONE).date()
