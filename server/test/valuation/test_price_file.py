from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from vitrine.models.valuation import Condition
from vitrine.valuation.price_file import PriceFileError, parse_price, read_price_file

EURO_RATE = Decimal(1)


@pytest.fixture
def read_text(tmp_path):
    def write_and_read(text):
        path = tmp_path / "prices.csv"
        path.write_text(text, encoding="utf-8")
        return read_price_file(path, EURO_RATE)

    return write_and_read


@given(
    cents=st.integers(1, 99_999_999),
    separators=st.sampled_from([("", "."), ("", ","), (" ", ","), (",", "."), (".", ",")]),
)
def test_price_reads_the_same_in_every_number_format(cents, separators):
    group_separator, decimal_separator = separators
    units = f"{cents // 100:,}".replace(",", group_separator)

    assert parse_price(f"{units}{decimal_separator}{cents % 100:02}", EURO_RATE) == cents


def test_converted_price_is_rounded_half_up():
    assert parse_price("0.25", Decimal("0.5")) == 13


@pytest.mark.parametrize("cell", ["", "0", "0.00"])
def test_empty_or_zero_price_is_unknown(cell):
    assert parse_price(cell, EURO_RATE) is None


@pytest.mark.parametrize("cell", ["1,250", "1.250", "-5", "$5", "1e3", "NaN", "9" * 40])
def test_ambiguous_or_invalid_price_is_refused(cell):
    with pytest.raises(ValueError, match="price"):
        parse_price(cell, EURO_RATE)


def test_french_spreadsheet_export_is_read(read_text):
    [row] = read_text("\ufeffTitle;Console;Region;CIB\r\nIco;PS2;pal;48,50\r\n;;;\r\n")

    assert (row.title, row.region, row.prices[Condition.CIB]) == ("Ico", "PAL", 4850)


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("", "line 1: the header needs the column barcode"),
        ("barcode,price\n", "line 1: the header needs at least one"),
        ("barcode,cib,cib\n", "line 1: the header repeats the columns cib"),
        ("barcode,cib\n1234567890123,12,50\n", "line 2: expected 2 cells"),
        ("barcode,cib\n1.23457E+12,12\n", "line 2: barcode"),
        ("title,console,region,cib\nIco,PS2,Europe,12\n", "line 2: region 'Europe'"),
    ],
)
def test_invalid_file_names_the_line_and_the_cause(read_text, text, message):
    with pytest.raises(PriceFileError, match=message):
        read_text(text)
