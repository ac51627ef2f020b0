"""Each known format gives the right entries."""

import io
from datetime import date, datetime

import openpyxl
import pytest

from test.builders.imports import build_workbook, load_sample, read_entries
from vitrine.imports.reading.conditions import COMPLETE, LOOSE, SEALED
from vitrine.imports.reading.reader import ReadingHints, read_file


def list_parts(entry):
    return entry.contents.has_media, entry.contents.has_box, entry.contents.has_manual


@pytest.mark.parametrize(
    ("text", "expected_format", "expected_currency"),
    [
        (load_sample("gameye.csv"), "gameye", None),
        (load_sample("pricecharting.csv"), "pricecharting", "USD"),
        (load_sample("spreadsheet.csv"), "spreadsheet", "EUR"),
        ("Title,Platform,Completeness,Purchase Price\nIco,PlayStation 2,CIB,£20", "clz", "GBP"),
    ],
)
def test_format_and_currency_are_recognized(text, expected_format, expected_currency):
    description = read_file(text.encode(), "games.csv", ReadingHints()).description

    assert (description.format, description.currency) == (expected_format, expected_currency)


def test_gameye_rows_that_are_not_physical_games_are_skipped_with_the_reason():
    reasons = [entry.skip_reason for entry in read_entries(load_sample("gameye.csv"))]

    assert reasons == [None, None, "not_a_game", "digital", None]


def test_gameye_minus_one_is_not_an_amount():
    metroid, ico, *_ = read_entries(load_sample("gameye.csv"))

    assert (metroid.purchase_price, metroid.own_estimate) == (None, 104605)
    assert (ico.purchase_price, ico.own_estimate) == (1250, None)


def test_gameye_day_added_is_not_a_purchase_date():
    assert read_entries(load_sample("gameye.csv"))[0].purchase_date is None


def test_gameye_boxed_has_no_manual():
    assert list_parts(read_entries(load_sample("gameye.csv"))[1]) == (True, True, False)


def test_gameye_flag_columns_tell_wishes_from_copies():
    header = "Platform,Type,Owned,Wishlist,Title,Ownership,YourPrice"
    rows = [f"PS2,VideoGame,{flags},Ico,CIB,9.5" for flags in ("1,0", "0,1", "0,0")]

    entries = read_entries("\n".join([header, *rows]))

    assert [(entry.is_wish, entry.skip_reason) for entry in entries] == [
        (False, None),
        (True, None),
        (False, "not_owned"),
    ]


def test_pricecharting_region_is_the_prefix_of_the_console():
    entries = read_entries(load_sample("pricecharting.csv"))

    assert [(entry.console_id, entry.region) for entry in entries] == [
        ("snes", "PAL"),
        ("ps2", "NTSC"),
        ("mega-drive", "JAP"),
    ]


def test_pricecharting_amounts_are_cents_and_zero_is_unknown():
    metroid, ico, _ = read_entries(load_sample("pricecharting.csv"))

    assert (metroid.own_estimate, metroid.purchase_price, ico.purchase_price) == (18900, 5000, None)


def test_jeu_is_both_the_title_and_a_part():
    entries = read_entries(load_sample("spreadsheet.csv"))

    assert [(entry.title, *list_parts(entry)) for entry in entries] == [
        ("Super Metroid", True, True, True),
        ("SONIC 2", True, True, False),
        ("Ico", False, True, True),
    ]


def test_etat_is_wear_beside_part_columns():
    sonic = read_entries(load_sample("spreadsheet.csv"))[1]

    assert (sonic.contents.condition, sonic.wear_grade) == ("cib", "mint")


def test_etat_can_be_the_condition_without_part_columns():
    entries = read_entries("Jeu;Console;État\nIco;PS2;Loose\nIco;PS2;Complet\nIco;PS2;Neuf")

    assert [entry.contents for entry in entries] == [LOOSE, COMPLETE, SEALED]


def test_console_headings_apply_to_the_rows_below():
    entries = read_entries("Titre;Prix\nSNES;\nF-Zero;10\nPS2;\nIco;20")

    assert [(entry.title, entry.console_id) for entry in entries] == [
        ("F-Zero", "snes"),
        ("Ico", "ps2"),
    ]


def test_a_row_of_totals_is_not_a_game():
    entries = read_entries("Titre;Console;Prix\nTotal Recall;NES;10\nTotal;;10")

    assert [entry.skip_reason for entry in entries] == [None, "no_title"]


def test_an_unreadable_cell_is_reported_and_kept_in_the_note():
    [entry] = read_entries("Titre;Console;Prix;Note\nIco;PS2;cadeau;De Léa")

    assert (entry.unread_cells, entry.note) == (["Prix: cadeau"], "De Léa\nPrix: cadeau")


def test_an_amount_in_another_currency_is_not_read_as_euros():
    [entry] = read_entries("Titre;Console;Prix (€)\nIco;PS2;3000 ¥")

    assert (entry.purchase_price, entry.unread_cells) == (None, ["Prix (€): 3000 ¥"])


def test_a_workbook_keeps_its_numbers_and_dates():
    purchase = datetime.fromisoformat("2021-04-03")
    rows = [["Title", "Platform", "Price", "Purchase date"], [1942, "NES", 1.125, purchase]]

    [entry] = read_entries(build_workbook({"Games": rows}))

    assert (entry.title, entry.purchase_price) == ("1942", 112)
    assert entry.purchase_date == date(2021, 4, 3)


def test_each_sheet_of_a_workbook_can_be_a_console():
    sheets = {"Stats": [["Jeux", 2]], "SNES": [["Titre"], ["F-Zero"]], "PS2": [["Jeu"], ["Ico"]]}

    entries = read_entries(build_workbook(sheets))

    assert [(entry.sheet_name, entry.console_id, entry.skip_reason) for entry in entries] == [
        ("SNES", "snes", None),
        ("Stats", None, "unknown_sheet"),
        ("PS2", "ps2", None),
    ]


def test_a_remark_beside_the_table_of_a_workbook_keeps_its_row():
    rows = [["Titre", "Console"], ["Ico", "PS2", None, "Total : 2 jeux"]]

    [entry] = read_entries(build_workbook({"Jeux": rows}))

    assert entry.skip_reason is None


@pytest.mark.parametrize(
    ("number_format", "expected_currency"),
    [("[$¥-411]#,##0", "JPY"), ('"$"0.00', "USD"), ("0.00 [$€-40C]", "EUR"), ("[$-40C]0", None)],
)
def test_the_cell_format_of_a_workbook_gives_the_currency(number_format, expected_currency):
    workbook, output = openpyxl.Workbook(), io.BytesIO()
    for row in (["Titre", "Console", "Prix"], ["Ico", "PS2", 3000]):
        workbook.active.append(row)
    workbook.active["C2"].number_format = number_format
    workbook.save(output)

    parsed_file = read_file(output.getvalue(), "jeux.xlsx", ReadingHints())

    assert parsed_file.description.currency == expected_currency
    assert parsed_file.entries[0].purchase_price == 300000


def test_a_column_in_another_currency_is_not_read_as_euros():
    [entry] = read_entries("Titre;Console;Prix (€);Cote ($)\nIco;PS2;10;25")

    assert (entry.own_estimate, entry.unread_cells) == (None, ["Cote ($): 25"])


def test_a_console_written_once_applies_to_its_group():
    entries = read_entries("Console;Titre\nSNES;F-Zero\n;Axelay\n;Mario Paint\nPS2;Ico\n;Rez")

    assert [entry.console_id for entry in entries] == ["snes", "snes", "snes", "ps2", "ps2"]


def test_a_console_omitted_on_one_row_is_not_guessed():
    entries = read_entries("Console;Titre\nSNES;F-Zero\nPS2;Ico\n;Rez")

    assert entries[2].console_id is None
