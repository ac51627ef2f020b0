"""Scheduled jobs of messages."""

from vitrine.context import ScheduledJob

JOBS: list[ScheduledJob] = []
