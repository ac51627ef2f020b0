"""Reads the PS4 and PS5 title lists of the PlayStation-Titles project."""

import csv
import re
from functools import partial
from pathlib import Path

from vitrine.catalog.release import CatalogSourceError, Release, ReleaseBatch
from vitrine.catalog.sources.release_names import is_retail_name
from vitrine.models.catalog import Region

_CONSOLE_BY_FILE_NAME = {"PS4_Titles.tsv": "ps4", "PS5_Titles.tsv": "ps5"}
_REGION_BY_PREFIX = {"E": Region.PAL, "U": Region.NTSC, "J": Region.JAP}
_REQUIRED_COLUMNS = {"titleId", "conceptId", "name", "region"}
# The lists have no category column, so non-games are recognized by their name.
# The lookarounds spare "Avatar: Frontiers of Pandora", "Theme Park" and "Urban Trial".
_NON_GAME_NAME = re.compile(
    r"\b(demo|beta|themes?(?! park)|ost|art ?book|playtest|dlc|season pass|companion app"
    r"|avatars|(?<=.)avatar|(?<!urban )trial(?! of )"
    r"|(network|technical|stress|server|online|closed|open) (test|alpha))\b"
    r"|体験版|テーマ|サウンドトラック|テスト|ベータ|β",
    re.IGNORECASE,
)


def list_batches(directory: Path) -> list[ReleaseBatch]:
    batches = [
        ReleaseBatch(console_id, partial(_read_console, console_id, directory / file_name))
        for file_name, console_id in _CONSOLE_BY_FILE_NAME.items()
        if (directory / file_name).is_file()
    ]
    if not batches:
        raise CatalogSourceError(f"{directory} has neither PS4_Titles.tsv nor PS5_Titles.tsv")
    return batches


def _read_console(console_id: str, path: Path) -> list[Release]:
    with path.open(encoding="utf-8-sig", errors="replace", newline="") as file:
        rows = csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE, restval="")
        if missing_columns := _REQUIRED_COLUMNS.difference(rows.fieldnames or ()):
            raise CatalogSourceError(f"{path} lacks the columns {sorted(missing_columns)}")
        return [
            Release(
                title=row["name"],
                console_id=console_id,
                region=region,
                serials=(row["titleId"].partition("_")[0],),
                work_keys=(row["conceptId"],) if row["conceptId"] else (),
                is_sold_in_france=region is Region.PAL,
            )
            for row in rows
            if (region := _REGION_BY_PREFIX.get(row["region"][:1]))
            and is_retail_name(row["name"])
            and not _NON_GAME_NAME.search(row["name"])
        ]
