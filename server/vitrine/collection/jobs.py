"""Scheduled jobs of collection."""

from vitrine.context import ScheduledJob

JOBS: list[ScheduledJob] = []
