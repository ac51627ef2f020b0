"""Reads dates: numeric in either order, with French or English month names, or Excel serials."""

import datetime
import re
from collections.abc import Iterable
from enum import StrEnum
from functools import lru_cache

from babel.dates import get_day_names, get_month_names
from dateutil import parser

from vitrine.catalog.text import split_words
from vitrine.collection.schemas import EARLIEST_PURCHASE_DATE


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


_MONTH_COUNT = 12
_MAX_DATE_LENGTH = 50
_NUMERIC_DATE = re.compile(r"'?([0-9]{1,2})[-/. ]([0-9]{1,2})[-/. ][0-9]{2,4}\b")
_EXCEL_SERIAL = re.compile(r"([2-5][0-9]{4})([.,][0-9]+)?")
_EXCEL_EPOCH = datetime.date(1899, 12, 30)
_WORD = re.compile(r"([^\W\d_]+)\.?")
# A date that reads the same under two different defaults has a day, a month and a year.
_DEFAULTS = [datetime.datetime(year, year - 2000, 1 + year % 2) for year in (2001, 2008)]  # noqa: DTZ001


def _build_english_words() -> dict[str, str]:
    """Map French date words to English ones, and those that carry nothing to a space."""
    words = dict.fromkeys(["le", "er", *get_day_names("wide", locale="fr").values()], " ")
    for month, english_name in get_month_names("wide", locale="en").items():
        [name] = split_words(get_month_names("wide", locale="fr")[month])
        # "jui" could be June or July.
        words |= {name[:length]: english_name for length in (3, 4, 5, 9) if name[:length] != "jui"}
    return words


_ENGLISH_WORDS = _build_english_words()


def _list_orders(cell: str) -> set[DateOrder]:
    """Return the orders in which a numeric date is valid, or none if the order is irrelevant."""
    match = _NUMERIC_DATE.match(cell)
    if match is None or int(match[1]) == int(match[2]):
        return set()
    month_by_order = {DateOrder.DAY_FIRST: int(match[2]), DateOrder.MONTH_FIRST: int(match[1])}
    return {order for order, month in month_by_order.items() if month <= _MONTH_COUNT}


def is_ambiguous_date(cell: str) -> bool:
    return len(_list_orders(cell)) > 1


def infer_date_order(cells: Iterable[str], default: DateOrder | None) -> DateOrder | None:
    """Return the order that the dates prove, `default` without proof, and None on a conflict."""
    orders = {
        order for cell in cells if not is_ambiguous_date(cell) for order in _list_orders(cell)
    }
    return None if len(orders) > 1 else next(iter(orders), default)


@lru_cache(maxsize=8192)
def parse_date(cell: str, order: DateOrder | None) -> datetime.date | None:
    """Return None unless `cell` is a complete date that a purchase can have."""
    if serial := _EXCEL_SERIAL.fullmatch(cell):
        dates = {_EXCEL_EPOCH + datetime.timedelta(days=int(serial[1]))}
    else:
        text = _WORD.sub(_translate_word, cell[:_MAX_DATE_LENGTH])
        is_day_first = bool(_NUMERIC_DATE.match(cell)) and order != DateOrder.MONTH_FIRST
        defaults = _DEFAULTS[:1] if _NUMERIC_DATE.fullmatch(cell) else _DEFAULTS
        try:
            dates = {
                parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True).date()
                for default in defaults
            }
        except (ValueError, ArithmeticError):
            return None
    return min(dates) if len(dates) == 1 and min(dates) >= EARLIEST_PURCHASE_DATE else None


def _translate_word(match: re.Match[str]) -> str:
    return _ENGLISH_WORDS.get("".join(split_words(match[1])), match[1])
