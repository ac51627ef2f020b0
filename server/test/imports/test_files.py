"""Spelling variants read like a clean file; broken, ambiguous and oversized files are refused."""

import contextlib
import io
import unicodedata
import zipfile
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from test.builders.imports import load_sample, read_entries
from vitrine.core.errors import ApiError
from vitrine.imports.reading.sheets import MAX_ROW_COUNT, MEGABYTE

SPREADSHEET = load_sample("spreadsheet.csv")
FRENCH_WORDS = ["Pokémon", "Astérix", "cœur", "Noël", "à", "12 €", "l’été", "Ico", "ÉTAT", "ça"]


def read_values(content):
    return [entry.model_dump(exclude={"row_number"}) for entry in read_entries(content)]


def catch_refusal(content, **hints):
    with pytest.raises(ApiError) as caught:
        read_entries(content, **hints)
    return caught.value


@pytest.mark.parametrize(
    "content",
    [
        *(SPREADSHEET.encode(encoding) for encoding in ("utf-8-sig", "utf-16", "cp1252")),
        *(SPREADSHEET.replace(";", delimiter) for delimiter in ("\t", "|", " ; ")),
        *(SPREADSHEET.replace("\n", newline) for newline in ("\r\n", "\r", "\n\n")),
        unicodedata.normalize("NFD", SPREADSHEET),
        SPREADSHEET.replace("Metroid", "Met\x00roid"),
        f"sep=;\n{SPREADSHEET}",
        SPREADSHEET.replace("Plateforme", "PLATEFORME").replace("Prix d'achat", "prix_d_achat"),
        SPREADSHEET.replace("1 120,50 €", "€1,120.50").replace("12,5", "12.50"),
        SPREADSHEET.replace("03/04/2021", "2021-04-03").replace("25/12/2019", "Dec 25, 2019"),
    ],
    ids=lambda _: "variant",
)
def test_a_variant_reads_like_the_clean_file(content):
    assert read_values(content) == read_values(SPREADSHEET)


@given(
    st.lists(st.sampled_from(FRENCH_WORDS), min_size=1, max_size=6).map(" ".join),
    st.sampled_from(["utf-8", "utf-16", "cp1252"]),
)
def test_accents_survive_each_encoding(title, encoding):
    assert read_entries(f"Titre;Console\n{title};PS2".encode(encoding))[0].title == title


@given(st.lists(st.text(';,"\n 0123456789./-€aé', max_size=12), min_size=7, max_size=7))
def test_any_cells_give_entries_or_a_refusal(cells):
    header = "Titre;Console;Prix;Date d'achat;État;Quantité;Boîte"
    with contextlib.suppress(ApiError):
        assert len(read_entries(f"{header}\n{';'.join(cells)}")) <= "".join(cells).count("\n") + 1


def test_rare_characters_do_not_turn_utf_8_into_windows_1252():
    title = "固掇罕筹" * 3

    assert read_entries(f"Titre;Console\n{title};PS2")[0].title == title


def test_a_french_header_settles_the_date_order():
    [entry] = read_entries("Titre;Console;Date d'achat\nIco;PS2;03/04/2021")

    assert entry.purchase_date == date(2021, 4, 3)


def test_another_date_settles_the_date_order():
    entries = read_entries("Title,Platform,Purchased\nIco,PS2,03/04/2021\nIco,PS2,12/25/2019")

    assert entries[0].purchase_date == date(2021, 3, 4)


@pytest.mark.parametrize(
    ("text", "expected_code", "expected_detail"),
    [
        ("Title,Platform,Purchased\n\nIco,PS2,03/04/2021", "date_ambiguous", "row 3: '03/04/2021'"),
        ("Titre;Console;Prix\nIco;PS2;1.250", "amount_ambiguous", "row 2: '1.250'"),
        ('Titre;Console\n"Ico;PS2\nRez;PS2', "unclosed_quote", "row 2"),
        ('Titre;Console\nIco;PS2\n"Rez;PS2', "unclosed_quote", "row 3"),
        ("Truc;Machin\nIco;Bleu", "columns_unknown", "hints.fields"),
        ("Titre;Console\n", "empty", "no rows"),
        ("", "empty", "no rows"),
        (b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "unreadable", "neither CSV"),
        (b"PK\x03\x04 damaged", "unreadable", "not a valid XLSX"),
    ],
)
def test_a_refusal_names_the_cause_and_the_row(text, expected_code, expected_detail):
    error = catch_refusal(text)

    assert error.code == f"import_{expected_code}"
    assert expected_detail in error.detail


def test_a_hint_settles_an_ambiguous_amount():
    [entry] = read_entries("Titre;Console;Prix\nIco;PS2;1.250", decimal_separator=",")

    assert entry.purchase_price == 125000


def test_hints_name_the_columns_of_a_file_without_a_header():
    entries = read_entries("Ico\nRez", fields=["title"], has_header=False, console_id="ps2")

    assert [(entry.title, entry.console_id) for entry in entries] == [
        ("Ico", "ps2"),
        ("Rez", "ps2"),
    ]


def test_a_row_shifted_by_an_unquoted_comma_is_skipped():
    [entry] = read_entries("Titre,Console,Prix\nIco,PS2,12,50")

    assert entry.skip_reason == "extra_cells"


def test_a_file_with_too_many_rows_is_refused():
    text = "Titre;Console\n" + "Ico;PS2\n" * (MAX_ROW_COUNT + 1)

    assert catch_refusal(text).code == "import_too_many_rows"


def test_millions_of_empty_lines_are_refused():
    assert catch_refusal("\n" * 2_000_000).code == "import_too_many_rows"


def test_a_file_over_ten_megabytes_is_refused():
    assert catch_refusal(b"a" * (10 * MEGABYTE + 1)).code == "import_too_large"


def test_a_workbook_that_unpacks_too_large_is_refused():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(101 * MEGABYTE))

    assert catch_refusal(output.getvalue()).code == "import_too_large"
