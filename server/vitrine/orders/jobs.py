"""Scheduled jobs of orders."""

from vitrine.context import ScheduledJob

JOBS: list[ScheduledJob] = []
