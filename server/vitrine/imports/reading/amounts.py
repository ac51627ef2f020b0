"""Reads amounts of money, whatever their separators and currency sign."""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache
from typing import Literal

from vitrine.collection.schemas import MAX_AMOUNT

DecimalSeparator = Literal[",", "."]

EURO = "EUR"

_CURRENCY_BY_SIGN = {
    **dict.fromkeys(["€", "eur", "euro", "euros", "e"], EURO),
    **dict.fromkeys(["$", "us$", "$us", "usd"], "USD"),
    **dict.fromkeys(["ca$", "$ca", "cad"], "CAD"),
    **dict.fromkeys(["£", "gbp"], "GBP"),
    **dict.fromkeys(["¥", "￥", "円", "jpy", "yen", "yens"], "JPY"),
    "chf": "CHF",
}
_SIGN_PATTERN = "|".join(map(re.escape, sorted(_CURRENCY_BY_SIGN, key=len, reverse=True)))
_CURRENCY_SIGN = re.compile(rf"(?<![^\W\d])({_SIGN_PATTERN})(?![^\W\d])", re.IGNORECASE)
_EURO_SIGN_AS_SEPARATOR = re.compile(r"(?<=[0-9])€(?=[0-9]{2}$)")
_IGNORED_CHARACTERS = re.compile(r"[\s'’]|^\+|[.,]-$")
_NUMBER_BY_SEPARATOR: dict[DecimalSeparator, re.Pattern[str]] = {
    ",": re.compile(r"(?=.*[0-9])([1-9][0-9]{0,2}(\.[0-9]{3})+|[0-9]{0,12})(,[0-9]*)?"),
    ".": re.compile(r"(?=.*[0-9])([1-9][0-9]{0,2}(,[0-9]{3})+|[0-9]{0,12})(\.[0-9]*)?"),
}


@lru_cache(maxsize=8192)
def _list_readings(cell: str) -> dict[DecimalSeparator, Decimal]:
    """Return the value of `cell` under each decimal separator that gives a valid number."""
    text = _CURRENCY_SIGN.sub("", _EURO_SIGN_AS_SEPARATOR.sub(",", cell))
    number = _IGNORED_CHARACTERS.sub("", text)
    return {
        separator: Decimal(re.sub(f"[^0-9{separator}]", "", number).replace(",", "."))
        for separator, pattern in _NUMBER_BY_SEPARATOR.items()
        if pattern.fullmatch(number)
    }


def is_ambiguous_amount(cell: str) -> bool:
    """ "1.234" is about one in English and about a thousand in French."""
    return len(set(_list_readings(cell).values())) > 1


def infer_decimal_separator(cells: Iterable[str]) -> DecimalSeparator | None:
    """Return the separator on which all the cells that have a single reading agree."""
    readings = map(_list_readings, set(cells))
    separators = {separator for reading in readings if len(reading) == 1 for separator in reading}
    return separators.pop() if len(separators) == 1 else None


def parse_amount(
    cell: str, separator: DecimalSeparator | None, *, is_in_cents: bool = False
) -> int | None:
    """Return hundredths, or None for no amount. `separator` settles an ambiguous one."""
    readings = _list_readings(cell)
    if not readings:
        return None
    value = readings[separator] if separator in readings else max(readings.values())
    amount = round_half_up(value if is_in_cents else value * 100)
    return amount if amount <= MAX_AMOUNT else None


def round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))


@lru_cache(maxsize=8192)
def find_currency(text: str) -> str | None:
    match = _CURRENCY_SIGN.search(text)
    return _CURRENCY_BY_SIGN.get(match[0].lower()) if match else None


def infer_currency(headers: Iterable[str], cells: Sequence[str]) -> str | None:
    """Return the currency that a header names, or that a third of the amounts are marked with."""
    if header_currency := next(filter(None, map(find_currency, headers)), None):
        return header_currency
    for currency, cell_count in Counter(filter(None, map(find_currency, cells))).most_common(1):
        if cell_count * 3 >= len(cells):
            return currency
    return None
