"""Scheduled jobs of accounts."""

from vitrine.context import ScheduledJob

JOBS: list[ScheduledJob] = []
