"""Scheduled jobs of valuation."""

from vitrine.context import ScheduledJob

JOBS: list[ScheduledJob] = []
