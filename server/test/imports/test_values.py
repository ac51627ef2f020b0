"""Amounts, dates, consoles and titles, as collectors spell them."""

from datetime import date

import pytest
from babel.dates import format_date
from babel.numbers import format_currency
from hypothesis import given
from hypothesis import strategies as st

from vitrine.collection.schemas import MAX_AMOUNT
from vitrine.imports.formulas import escape_formula, unescape_formula
from vitrine.imports.reading.amounts import parse_amount
from vitrine.imports.reading.dates import DateOrder, parse_date
from vitrine.imports.reading.vocabulary import parse_console
from vitrine.imports.titles import TitleParts, split_title

DATES = st.dates(date(1980, 1, 1), date(2030, 1, 1))


@given(st.integers(0, MAX_AMOUNT), st.sampled_from(["fr_FR", "en_US", "de_DE", "de_CH"]))
def test_an_amount_is_read_in_any_locale(cents, locale):
    assert parse_amount(format_currency(cents / 100, "EUR", locale=locale), None) == cents


@pytest.mark.parametrize(
    ("cell", "expected_cents"),
    [("12€50", 1250), ("30 euros", 3000), ("12,-", 1200), ("-5", None), ("10-15", None)],
)
def test_informal_amounts(cell, expected_cents):
    assert parse_amount(cell, None) == expected_cents


@given(
    DATES, st.sampled_from(["medium", "long", "full"]), st.sampled_from(["fr", "en_US", "en_GB"])
)
def test_a_date_with_a_month_name_is_read(day, style, locale):
    assert parse_date(format_date(day, style, locale=locale), None) == day


@given(DATES, st.sampled_from(["%d/%m/%Y", "%d.%m.%y", "%Y-%m-%d", "%Y%m%d", "%d/%m/%Y 10:30"]))
def test_a_numeric_date_is_read_day_first(day, pattern):
    assert parse_date(day.strftime(pattern), DateOrder.DAY_FIRST) == day


@pytest.mark.parametrize(
    ("cell", "expected_date"),
    [
        ("1er août 2020", date(2020, 8, 1)),
        ("44289", date(2021, 4, 3)),
        ("mars 2020", None),
        ("2019", None),
        ("31/02/2020", None),
    ],
)
def test_only_a_complete_date_is_read(cell, expected_date):
    assert parse_date(cell, DateOrder.DAY_FIRST) == expected_date


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("Super Nintendo (SNES)", ("snes", None)),
        ("NES/Famicom", ("nes", None)),
        ("Super Famicom", ("snes", "JAP")),
        ("Saturn NTSC-J", ("saturn", "JAP")),
        ("Game & Watch", (None, None)),
    ],
)
def test_a_console_name_can_carry_a_region(cell, expected):
    assert parse_console(cell) == expected


@pytest.mark.parametrize(
    ("title", "expected_parts"),
    [
        ("Ico [Player's Choice]", ("Ico", "Player's Choice", None)),
        ("Doom 3: Limited Collectors Edition", ("Doom 3", "Limited Collectors Edition", None)),
        ("Okami - Édition Collector (JAP)", ("Okami", "Édition Collector", "JAP")),
        ("Prince of Persia (2008)", ("Prince of Persia (2008)", None, None)),
        ("Ico [Demo]", ("Ico [Demo]", None, None)),
        ("[Collector]", ("[Collector]", None, None)),
    ],
)
def test_editions_and_regions_are_split_from_a_title(title, expected_parts):
    assert split_title(title) == TitleParts(*expected_parts)


@given(st.text("'=+-@a ", max_size=5))
def test_escaped_text_never_starts_a_formula_and_reads_back(text):
    escaped_text = escape_formula(text)

    assert not escaped_text.startswith(("=", "+", "-", "@"))
    assert unescape_formula(escaped_text) == text
