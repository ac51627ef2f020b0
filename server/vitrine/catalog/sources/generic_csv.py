"""Reads an operator's own feed, in the CSV format that docs/catalog.md describes."""

import csv
from collections.abc import Iterator
from pathlib import Path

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
from vitrine.catalog.text import build_title_key
from vitrine.models.catalog import Region

_REQUIRED_COLUMNS = {"title", "console"}
_BOOLEAN_BY_CELL = {"": False, "false": False, "true": True}


def list_batches(path: Path) -> list[ReleaseBatch]:
    """Read the whole file first, so that an invalid row stops the import before any write."""
    try:
        return group_into_batches(_read_releases(path))
    except (OSError, UnicodeDecodeError, csv.Error) as error:
        raise CatalogSourceError(f"{path} is not a readable UTF-8 CSV file: {error}") from error


def _read_releases(path: Path) -> Iterator[Release]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        rows = csv.reader(file, strict=True)
        columns = [column.strip().lower() for column in next(rows, [])]
        if missing_columns := _REQUIRED_COLUMNS.difference(columns):
            raise CatalogSourceError(f"{path} lacks the columns {sorted(missing_columns)}")
        for cells in filter(any, rows):
            try:
                if len(cells) != len(columns):
                    raise ValueError(f"expected {len(columns)} cells, found {len(cells)}")
                yield _build_release(dict(zip(columns, map(str.strip, cells), strict=True)))
            except ValueError as error:
                raise CatalogSourceError(f"{path}, line {rows.line_num}: {error}") from error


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
        series_name=row.get("series") or None,
        work_key=row.get("work") or None,
        is_download_only=is_download_only,
        is_sold_in_france=region_name == Region.PAL,
    )
