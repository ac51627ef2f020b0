"""Real exports, which are not part of the repository."""

from collections import Counter
from datetime import date

import pytest

from test.builders.imports import read_entries


@pytest.fixture
def read_sample(data_directory):
    return lambda name: read_entries((data_directory / "imports" / name).read_bytes())


@pytest.mark.parametrize(
    ("name", "expected_counts"),
    [
        ("gameye_2026_fr.csv", {None: 206, "digital": 3, "not_a_game": 25}),
        ("gameye_v4.csv", {None: 4, "not_a_game": 5}),
        ("gameye_v5.csv", {None: 4, "not_a_game": 5}),
        ("spreadsheet_fr.csv", {None: 18}),
        ("excel_fr_cp1252.csv", {None: 5}),
    ],
)
def test_each_row_is_a_game_or_has_a_reason(read_sample, name, expected_counts):
    assert Counter(entry.skip_reason for entry in read_sample(name)) == expected_counts


def test_boxes_and_manuals_have_no_cartridge(read_sample):
    entries = read_sample("spreadsheet_fr.csv")

    assert Counter(entry.contents.has_media for entry in entries) == {True: 15, False: 3}


def test_french_excel_price_and_date(read_sample):
    metroid = read_sample("excel_fr_cp1252.csv")[0]

    assert (metroid.purchase_price, metroid.purchase_date) == (112050, date(2021, 4, 3))


def test_french_excel_missing_manual(read_sample):
    contents = read_sample("excel_fr_cp1252.csv")[1].contents

    assert (contents.condition, contents.has_box, contents.has_manual) == ("cib", True, False)
