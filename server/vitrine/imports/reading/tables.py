"""Finds the header row of a sheet and the field that each of its columns holds."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from itertools import islice

from vitrine.imports.reading.conditions import parse_wear
from vitrine.imports.reading.headers import (
    HEADER_KEYS,
    HEADER_SEARCH_ROW_COUNT,
    ImportField,
    build_header_key,
    count_known_headers,
)
from vitrine.imports.reading.sheets import Row, Sheet
from vitrine.imports.reading.vocabulary import find_region, is_unknown, parse_console, parse_flag

_SAMPLE_SIZE = 50


@dataclass(frozen=True)
class Table:
    name: str
    # Empty strings when the sheet has no header row.
    headers: list[str]
    rows: list[Row]
    # The console of the rows that name none, from the sheet's name or a row above the header.
    console_name: str
    column_indexes: dict[ImportField, int]

    def list_samples(self, column_index: int, count: int = _SAMPLE_SIZE) -> list[str]:
        cells = (row.get_cell(column_index) for row in self.rows)
        return list(islice((cell for cell in cells if cell and not is_unknown(cell)), count))

    def get_header(self, field: ImportField) -> str:
        return self.headers[self.column_indexes[field]] if field in self.column_indexes else ""

    def get_cell(self, row: Row, field: ImportField) -> str:
        column_index = self.column_indexes.get(field)
        return "" if column_index is None else row.get_cell(column_index)

    def names_each_console_once(self) -> bool:
        """Whether a console is written only on the first row of its group, as in merged cells."""
        names = [name for row in self.rows if (name := self.get_cell(row, ImportField.CONSOLE))]
        return len(names) == len(set(names)) and len(names) * 2 < len(self.rows)

    def is_recognized(self) -> bool:
        """Whether the table says which game each row is, and on which console."""
        has_console = ImportField.CONSOLE in self.column_indexes or self.console_name != ""
        return ImportField.TITLE in self.column_indexes and (
            has_console or any(map(get_console_heading, self.rows))
        )


def build_table(sheet: Sheet, has_header: bool | None = None) -> Table:
    """`has_header` overrides the guess of whether the sheet has a header row."""
    header_index = _find_header_index(sheet.rows[:HEADER_SEARCH_ROW_COUNT])
    cells = sheet.rows[header_index].cells
    if has_header is None:
        has_header = count_known_headers(cells) > 1 or not any(map(_is_console, cells))
    rows = sheet.rows[header_index + 1 if has_header else header_index :]
    headers = cells if has_header else [""] * max(len(row.cells) for row in rows)
    headings = [sheet.name, *map(get_console_heading, sheet.rows[:header_index])]
    console_name = next(filter(_is_console, reversed(headings)), "")
    table = Table(sheet.name, headers, rows, console_name, {})
    return replace(table, column_indexes=_recognize_columns(table))


def get_console_heading(row: Row) -> str:
    """Return the console that a row names when it holds nothing else, as above a group of games."""
    cells = [cell for cell in row.cells if cell]
    return cells[0] if len(cells) == 1 and _is_console(cells[0]) else ""


def _is_console(cell: str) -> bool:
    return parse_console(cell)[0] is not None


def _is_part_cell(cell: str) -> bool:
    return parse_flag(cell) is not None or parse_wear(cell) is not None


def _find_header_index(rows: Sequence[Row]) -> int:
    """Take the row with the most known headers, or else the first that is not a mere title."""
    known_counts = [count_known_headers(row.cells) for row in rows]
    if max(known_counts) > 1:
        return known_counts.index(max(known_counts))
    cell_counts = [sum(map(bool, row.cells)) for row in rows]
    if max(cell_counts) == 1:
        return known_counts.index(max(known_counts))
    return next(index for index, count in enumerate(cell_counts) if count * 2 > max(cell_counts))


def _recognize_columns(table: Table) -> dict[ImportField, int]:
    keys = [build_header_key(header) for header in table.headers]
    column_indexes: dict[ImportField, int] = {}

    def has_mostly(column_index: int, is_valid: Callable[[str], object]) -> bool:
        samples = table.list_samples(column_index)
        return sum(bool(is_valid(sample)) for sample in samples) * 2 > len(samples)

    def assign_first(field: ImportField, candidates: list[int]) -> None:
        for column_index in candidates:
            if column_index not in column_indexes.values():
                column_indexes.setdefault(field, column_index)

    def list_named(field: ImportField) -> list[int]:
        return [i for name in HEADER_KEYS[field] for i, key in enumerate(keys) if key == name]

    # Values settle the headers that have two meanings: "Jeu" is a title or a yes/no column,
    # "Support" a console or a medium, and "Version" a region or anything else.
    all_indexes = range(len(keys))
    titles = [i for i in list_named(ImportField.TITLE) if not has_mostly(i, _is_part_cell)]
    assign_first(ImportField.TITLE, titles)
    assign_first(ImportField.CONSOLE, list_named(ImportField.CONSOLE))
    assign_first(ImportField.CONSOLE, [i for i in all_indexes if has_mostly(i, _is_console)])
    media = [i for i in list_named(ImportField.HAS_MEDIA) if has_mostly(i, _is_part_cell)]
    assign_first(ImportField.HAS_MEDIA, media)
    for field in ImportField:
        if field not in (ImportField.TITLE, ImportField.HAS_MEDIA):
            assign_first(field, list_named(field))
    versions = [i for i in all_indexes if keys[i] == "version" and has_mostly(i, find_region)]
    assign_first(ImportField.REGION, versions)
    return column_indexes
