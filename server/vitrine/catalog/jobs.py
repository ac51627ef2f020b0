"""Scheduled jobs of catalog."""

from vitrine.context import ScheduledJob

JOBS: list[ScheduledJob] = []
