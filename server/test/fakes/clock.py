"""A clock that moves only when a test advances it."""

from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 1, 4, 10, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def get_now(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
