"""Reads an operator's own feed, in the CSV format that docs/catalog.md describes."""

from pathlib import Path

import structlog

from vitrine.catalog.consoles import find_console_slug
from vitrine.catalog.gtin import normalize_barcode
from vitrine.catalog.release import (
    MAX_TITLE_LENGTH,
    CatalogSourceError,
    Release,
    ReleaseBatch,
    group_into_batches,
    parse_release_year,
)
from vitrine.catalog.text import build_title_key, clean_title
from vitrine.core.csv_file import CsvFileError, parse_csv_file
from vitrine.models.catalog import Region

logger = structlog.get_logger()

_REQUIRED_COLUMNS = {"title", "console"}
_KNOWN_COLUMNS = {
    *_REQUIRED_COLUMNS,
    *("region", "year", "barcodes", "serials", "aliases", "series", "work", "download_only"),
}
_BOOLEAN_BY_CELL = {"": False, "false": False, "true": True}


def list_batches(path: Path) -> list[ReleaseBatch]:
    """Read the whole file first, so that an invalid row stops the import before any write."""
    try:
        releases = parse_csv_file(path, _check_columns, lambda _, row: _build_release(row))
    except CsvFileError as error:
        raise CatalogSourceError(str(error)) from error
    if not releases:
        raise CatalogSourceError(f"{path} has no row under its header")
    return group_into_batches(releases)


def _check_columns(columns: list[str]) -> None:
    if missing_columns := _REQUIRED_COLUMNS.difference(columns):
        raise ValueError(f"the header lacks the columns {sorted(missing_columns)}")
    if repeated_columns := sorted(name for name in _KNOWN_COLUMNS if columns.count(name) > 1):
        raise ValueError(f"the header repeats the columns {repeated_columns}")
    if unknown_columns := sorted(set(filter(None, columns)) - _KNOWN_COLUMNS):
        logger.warning("catalog_columns_ignored", columns=unknown_columns)


def _split_cell(cell: str) -> tuple[str, ...]:
    return tuple(value.strip() for value in cell.split("|") if value.strip())


def _build_release(row: dict[str, str]) -> Release:
    if not build_title_key(row["title"]) or len(row["title"]) > MAX_TITLE_LENGTH:
        raise ValueError(f"title needs a letter or digit and at most {MAX_TITLE_LENGTH} characters")
    console_id = find_console_slug(row["console"])
    if console_id is None:
        raise ValueError(f"console {row['console']!r} is not a known name or alias")
    region_name = row.get("region", "").upper()
    if region_name and region_name not in Region.__members__:
        raise ValueError(f"region {row['region']!r} is not PAL, NTSC or JAP")
    release_year = parse_release_year(row.get("year"))
    if row.get("year") and release_year is None:
        raise ValueError(f"year {row['year']!r} is not a four-digit release year")
    barcodes = _split_cell(row.get("barcodes", ""))
    if not all(map(normalize_barcode, barcodes)):
        raise ValueError(f"barcodes {row['barcodes']!r} must each have 8 to 14 digits")
    is_download_only = _BOOLEAN_BY_CELL.get(row.get("download_only", "").lower())
    if is_download_only is None:
        raise ValueError(f"download_only {row['download_only']!r} is not true or false")
    return Release(
        title=row["title"],
        console_id=console_id,
        region=Region(region_name) if region_name else None,
        release_year=release_year,
        barcodes=barcodes,
        serials=_split_cell(row.get("serials", "")),
        aliases=_split_cell(row.get("aliases", "")),
        series_name=clean_title(row.get("series", "")) or None,
        work_keys=(row["work"],) if row.get("work") else (),
        is_download_only=is_download_only,
        is_sold_in_france=region_name == Region.PAL,
    )
