"""Scheduled jobs of scans."""

from vitrine.context import ScheduledJob

JOBS: list[ScheduledJob] = []
