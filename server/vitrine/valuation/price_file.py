"""Reads a file of reference prices, in the CSV format that docs/valuation.md describes."""

import re
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from functools import partial
from pathlib import Path

from vitrine.catalog.gtin import normalize_barcode
from vitrine.core.csv_file import CsvFileError, parse_csv_file
from vitrine.core.errors import InvalidInputError
from vitrine.models.catalog import Region
from vitrine.models.valuation import Condition

MAX_PRICE_CENTS = 100_000_000
TITLE_COLUMNS = {"title", "console", "region"}
KNOWN_COLUMNS = {"barcode", *TITLE_COLUMNS, *Condition}

# "1250", "12.5", "12,50", "1 250,00" or "1,250.00". "1,250" is refused: it has two readings.
_AMOUNT = re.compile(
    r"(?P<units>[0-9]+|[0-9]{1,3}(?:\s[0-9]{3})+|[0-9]{1,3}(?:,[0-9]{3})+(?=\.)"
    r"|[0-9]{1,3}(?:\.[0-9]{3})+(?=,))(?:[.,](?P<decimals>[0-9]{1,2}))?"
)


class PriceFileError(InvalidInputError):
    def __init__(self, detail: str) -> None:
        super().__init__("invalid_price_file", detail)


@dataclass(frozen=True)
class PriceRow:
    line_number: int
    gtin: str | None
    title: str
    console: str
    region: Region | None
    # Cents of EUR by condition; null where the file has no price.
    prices: dict[str, int | None]


def read_price_file(path: Path, exchange_rate: Decimal) -> list[PriceRow]:
    """Read the whole file, so that an invalid row stops the import before any write."""
    try:
        return parse_csv_file(
            path, _check_columns, partial(_build_row, exchange_rate=exchange_rate)
        )
    except CsvFileError as error:
        raise PriceFileError(str(error)) from error


def _check_columns(columns: list[str]) -> None:
    if "barcode" not in columns and not TITLE_COLUMNS.issubset(columns):
        raise ValueError("the header needs the column barcode, or title, console and region")
    if set(Condition).isdisjoint(columns):
        raise ValueError("the header needs at least one of the columns loose, cib and new")
    if repeated_columns := sorted(name for name in KNOWN_COLUMNS if columns.count(name) > 1):
        raise ValueError(f"the header repeats the columns {', '.join(repeated_columns)}")


def _build_row(line_number: int, cells: dict[str, str], exchange_rate: Decimal) -> PriceRow:
    barcode, region_name = cells.get("barcode", ""), cells.get("region", "")
    gtin = normalize_barcode(barcode)
    if barcode and gtin is None:
        raise ValueError(f"barcode {barcode!r} must have 8 to 14 digits")
    region = Region.__members__.get(region_name.upper())
    if region_name and region is None:
        raise ValueError(f"region {region_name!r} is not PAL, NTSC or JAP")
    return PriceRow(
        line_number=line_number,
        gtin=gtin,
        title=cells.get("title", ""),
        console=cells.get("console", ""),
        region=region,
        prices={name.value: parse_price(cells.get(name, ""), exchange_rate) for name in Condition},
    )


def parse_price(cell: str, exchange_rate: Decimal) -> int | None:
    """Return `cell` times `exchange_rate` in cents, or None for an empty cell or a zero."""
    if not cell:
        return None
    match = _AMOUNT.fullmatch(cell)
    if match is None:
        raise ValueError(
            f"price {cell!r} must read like 1250 or 1250.00: no currency sign, at most 2 decimals"
        )
    amount = Decimal(f"{re.sub('[^0-9]', '', match['units'])}.{match['decimals'] or 0}")
    cents = int((amount * exchange_rate * 100).to_integral_value(ROUND_HALF_UP))
    if cents > MAX_PRICE_CENTS:
        raise ValueError(f"price {cell!r} exceeds {MAX_PRICE_CENTS // 100} EUR")
    return cents or None
