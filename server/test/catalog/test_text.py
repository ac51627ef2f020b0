import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from vitrine.catalog.consoles import CONSOLES, find_console_slug, list_console_names
from vitrine.catalog.gtin import extract_barcodes, normalize_barcode
from vitrine.catalog.series import find_series_name
from vitrine.catalog.text import build_search_keys, build_title_key, split_words


@pytest.mark.parametrize(
    ("title", "other_spelling"),
    [
        ("Pokémon Rouge", "Pokemon - Version Rouge"),
        ("Final Fantasy VII", "FINAL FANTASY 7™"),
        ("Mega Man X", "Megaman X"),
        ("The Legend of Zelda", "Legend of Zelda, The"),
        ("Astérix & Obélix", "Asterix et Obelix"),
        ("Yoshi's Island", "Yoshi’s Island"),
    ],
)
def test_two_spellings_of_a_title_share_a_key(title, other_spelling):
    assert build_title_key(title) == build_title_key(other_spelling)


@pytest.mark.parametrize(
    ("title", "other_title"),
    [("Mega Man X", "Mega Man 10"), ("Sonic 2", "Sonic 3"), ("XIII", "13"), ("バス", "パス")],
)
def test_different_titles_have_different_keys(title, other_title):
    assert build_title_key(title) != build_title_key(other_title)


@pytest.mark.parametrize("key", ["vii", "7", "finalfantasy", "ff", "ff7", "ffvii"])
def test_search_keys_hold_numerals_joined_words_and_abbreviations(key):
    assert key in build_search_keys(["Final Fantasy VII"])


@given(st.text())
def test_words_contain_only_letters_and_digits(text):
    assert all(re.fullmatch(r"[^\W_]+", word) for word in split_words(text))


@pytest.mark.parametrize(
    ("name", "expected_slug"),
    [
        ("Super Nes", "snes"),
        ("Megadrive", "mega-drive"),
        ("PS1", "ps1"),
        ("Sony PlayStation 2", "ps2"),
        ("NGC", "gamecube"),
        ("Betamax", None),
    ],
)
def test_console_is_found_by_the_names_collectors_use(name, expected_slug):
    assert find_console_slug(name) == expected_slug


def test_no_two_consoles_share_a_name():
    for console in CONSOLES.values():
        assert {find_console_slug(name) for name in list_console_names(console)} == {console.slug}


@pytest.mark.parametrize(
    ("title", "expected_series"),
    [
        ("Super Mario Kart", "Mario Kart"),
        ("Zelda II: The Adventure of Link", "The Legend of Zelda"),
        ("Rockman 2", "Mega Man"),
        ("Sonic Wings", None),
        ("Indiana Jones and the Temple of Doom", None),
    ],
)
def test_series_is_recognized_from_the_title(title, expected_series):
    assert find_series_name(title) == expected_series


@given(st.from_regex(r"[0-9]{12}", fullmatch=True))
def test_upc_and_ean_readings_of_one_box_are_equal(upc):
    assert normalize_barcode(upc) == normalize_barcode(f"0{upc}") == f"00{upc}"


@pytest.mark.parametrize("code", ["", "1234567", "1" * 15, "12345abc90123", "١٢٣٤٥٦٧٨"])
def test_text_that_is_not_8_to_14_digits_is_no_barcode(code):
    assert normalize_barcode(code) is None


def test_source_field_yields_only_barcodes_with_a_valid_check_digit():
    field = "5 030930 013257 >, 4012927124604 / 4012927124605"

    assert extract_barcodes(field) == ("05030930013257", "04012927124604")
