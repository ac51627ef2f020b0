"""Scheduled jobs of imports."""

from vitrine.context import ScheduledJob

JOBS: list[ScheduledJob] = []
