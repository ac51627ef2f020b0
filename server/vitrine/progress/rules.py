"""XP amounts, the level formula and the target of each badge."""

from dataclasses import dataclass
from enum import StrEnum
from math import isqrt

from vitrine.models.progress import BadgeCode, XpCause

XP_AMOUNTS = {XpCause.COPY: 10, XpCause.SCAN: 5, XpCause.SALE: 50, XpCause.SET: 100}
LEVEL_XP_UNIT = 100
COMPLETE_PERCENTAGE = 100


def compute_level(xp: int) -> int:
    """Return floor(sqrt(xp / 100)) + 1."""
    return isqrt(xp // LEVEL_XP_UNIT) + 1


def compute_level_xp(level: int) -> int:
    """Return the XP at which `level` starts."""
    return LEVEL_XP_UNIT * (level - 1) ** 2


class Metric(StrEnum):
    COPIES = "copies"
    CONSOLES = "consoles"
    REGIONS = "regions"
    JAPANESE_COPIES = "japanese_copies"
    COMPLETE_COPIES = "complete_copies"
    SEALED_COPIES = "sealed_copies"
    RETRO_COPIES = "retro_copies"
    PHOTOGRAPHED_COPIES = "photographed_copies"
    SCANS = "scans"
    SALES = "sales"
    COMPLETED_SERIES = "completed_series"
    COMPLETED_FULL_SETS = "completed_full_sets"


@dataclass(frozen=True)
class BadgeRule:
    metric: Metric
    target: int


BADGE_RULES = {
    BadgeCode.FIRST_GAME: BadgeRule(Metric.COPIES, 1),
    BadgeCode.GAMES_10: BadgeRule(Metric.COPIES, 10),
    BadgeCode.GAMES_100: BadgeRule(Metric.COPIES, 100),
    BadgeCode.GAMES_1000: BadgeRule(Metric.COPIES, 1000),
    BadgeCode.FIRST_SCAN: BadgeRule(Metric.SCANS, 1),
    BadgeCode.SCANS_50: BadgeRule(Metric.SCANS, 50),
    BadgeCode.CONSOLES_5: BadgeRule(Metric.CONSOLES, 5),
    BadgeCode.ALL_REGIONS: BadgeRule(Metric.REGIONS, 3),
    BadgeCode.JAPANESE_10: BadgeRule(Metric.JAPANESE_COPIES, 10),
    BadgeCode.COMPLETE_25: BadgeRule(Metric.COMPLETE_COPIES, 25),
    BadgeCode.FIRST_SEALED: BadgeRule(Metric.SEALED_COPIES, 1),
    BadgeCode.RETRO_5: BadgeRule(Metric.RETRO_COPIES, 5),
    BadgeCode.PHOTOS_10: BadgeRule(Metric.PHOTOGRAPHED_COPIES, 10),
    BadgeCode.FIRST_SALE: BadgeRule(Metric.SALES, 1),
    BadgeCode.SALES_10: BadgeRule(Metric.SALES, 10),
    BadgeCode.FIRST_SERIES: BadgeRule(Metric.COMPLETED_SERIES, 1),
    BadgeCode.SERIES_5: BadgeRule(Metric.COMPLETED_SERIES, 5),
    BadgeCode.FULL_SET: BadgeRule(Metric.COMPLETED_FULL_SETS, 1),
}
