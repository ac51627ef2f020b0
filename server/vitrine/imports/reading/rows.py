"""Turns one row of a table into an entry."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from vitrine.catalog.release import MAX_TITLE_LENGTH
from vitrine.catalog.text import clean_title
from vitrine.collection.schemas import MAX_EDITION_LENGTH, MAX_NOTE_LENGTH
from vitrine.imports.entry import Contents, Entry, SkipReason
from vitrine.imports.formulas import unescape_formula
from vitrine.imports.reading import amounts, conditions, vocabulary
from vitrine.imports.reading.dates import DateOrder, parse_date
from vitrine.imports.reading.headers import FileFormat, ImportField, is_in_cents
from vitrine.imports.reading.sheets import Row
from vitrine.imports.reading.tables import Table
from vitrine.imports.titles import is_unofficial
from vitrine.models.catalog import Region
from vitrine.models.collection import WearGrade

ValueT = TypeVar("ValueT")

_PART_FIELDS = (ImportField.HAS_MEDIA, ImportField.HAS_BOX, ImportField.HAS_MANUAL)
_GAMEYE_GAME_KEYS = vocabulary.build_key_set("games, game, video game, video games, jeux, jeu")
_TOTAL_LABEL = re.compile(r"(sous-|sub|grand )?(total|totaux|somme|sum)\b", re.IGNORECASE)
_QUANTITY = re.compile(r"x? ?([0-9]{1,2})([.,]0+)?", re.IGNORECASE)
_UUID = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)


@dataclass(frozen=True)
class Conventions:
    """How one file spells its values."""

    file_format: FileFormat
    currency: str | None
    decimal_separator: amounts.DecimalSeparator | None
    date_order: DateOrder | None


class RowReader:
    """Reads one row, and records each cell that holds something it cannot read."""

    def __init__(self, table: Table, row: Row, conventions: Conventions) -> None:
        self._table = table
        self._row = row
        self._conventions = conventions
        self._is_gameye = conventions.file_format == FileFormat.GAMEYE
        self._unread_cells: list[str] = []

    def read_entry(self, default_console_name: str) -> Entry:
        console_name = self._get_value(ImportField.CONSOLE) or default_console_name
        console_id, console_region = vocabulary.parse_console(console_name)
        entry = Entry(
            row_number=self._row.number,
            title=clean_title(self._get_text(ImportField.TITLE))[:MAX_TITLE_LENGTH],
            console_name=console_name[:MAX_TITLE_LENGTH],
            console_id=console_id,
            is_wish=self._is_wish(),
        )
        entry.skip_reason = self._find_skip_reason(entry)
        if entry.skip_reason is None:
            self._read_copy(entry, console_region)
        return entry

    def _read_copy(self, entry: Entry, console_region: Region | None) -> None:
        game_id = self._get_cell(ImportField.GAME_ID)
        entry.exported_game_id = UUID(game_id) if _UUID.fullmatch(game_id) else None
        entry.is_unofficial = is_unofficial(self._get_cell(ImportField.MEDIUM))
        entry.quantity = self._parse_cell(ImportField.QUANTITY, _parse_quantity) or 1
        entry.region = self._read_region(console_region)
        entry.is_region_doubtful = self._is_gameye and entry.region == Region.NTSC
        entry.contents = self._read_contents()
        entry.wear_grade = self._read_wear()
        entry.edition = self._read_edition()
        entry.purchase_price = self._read_amount(ImportField.PURCHASE_PRICE)
        entry.purchase_date = self._parse_cell(
            ImportField.PURCHASE_DATE, lambda cell: parse_date(cell, self._conventions.date_order)
        )
        entry.own_estimate = self._read_amount(ImportField.OWN_ESTIMATE)
        note = self._get_text(ImportField.NOTE)
        if len(note) > MAX_NOTE_LENGTH:
            self._record_unread(ImportField.NOTE, f"…{note[MAX_NOTE_LENGTH:]}")
        entry.note = "\n".join([note, *self._unread_cells]).strip()[:MAX_NOTE_LENGTH]
        entry.unread_cells = self._unread_cells

    def _get_cell(self, field: ImportField) -> str:
        return self._table.get_cell(self._row, field)

    def _get_text(self, field: ImportField) -> str:
        return unescape_formula(self._get_cell(field))

    def _get_value(self, field: ImportField) -> str:
        """Return the cell, or an empty string when it stands for "unknown"."""
        cell = self._get_cell(field)
        return "" if not cell or vocabulary.is_unknown(cell) else cell

    def _parse_cell(
        self, field: ImportField, parse: Callable[[str], ValueT | None]
    ) -> ValueT | None:
        cell = self._get_value(field)
        value = parse(cell) if cell else None
        if cell and value is None:
            self._record_unread(field, cell)
        return value

    def _record_unread(self, field: ImportField, cell: str) -> None:
        header = self._table.get_header(field)
        self._unread_cells.append(f"{header}: {cell}" if header else cell)

    def _is_checked(self, field: ImportField) -> bool:
        return vocabulary.parse_flag(self._get_cell(field)) is True

    def _is_wish(self) -> bool:
        return not self._is_checked(ImportField.IS_OWNED) and (
            self._is_checked(ImportField.IS_WISHED)
            or vocabulary.is_wish(self._get_cell(ImportField.STATUS))
            or vocabulary.is_wish(self._table.name)
        )

    def _find_skip_reason(self, entry: Entry) -> SkipReason | None:
        category = self._get_value(ImportField.CATEGORY)
        kind_fields = (ImportField.CONDITION, ImportField.MEDIUM, ImportField.CATEGORY)
        if not self._is_gameye and any(self._row.cells[len(self._table.headers) :]):
            return SkipReason.EXTRA_CELLS
        if not vocabulary.build_key(entry.title) or self._is_total():
            return SkipReason.NO_TITLE
        if vocabulary.is_non_game(category) or (
            self._is_gameye and category and vocabulary.build_key(category) not in _GAMEYE_GAME_KEYS
        ):
            return SkipReason.NOT_A_GAME
        if any(vocabulary.is_digital(self._get_cell(field)) for field in kind_fields):
            return SkipReason.DIGITAL
        return SkipReason.NOT_OWNED if not entry.is_wish and self._is_not_owned() else None

    def _is_total(self) -> bool:
        """ "Total Recall" has a console beside it; a row of sums has none."""
        title, console = self._get_cell(ImportField.TITLE), self._get_cell(ImportField.CONSOLE)
        has_console_column = ImportField.CONSOLE in self._table.column_indexes
        match_label = _TOTAL_LABEL.match if has_console_column else _TOTAL_LABEL.fullmatch
        return not console and match_label(title) is not None

    def _is_not_owned(self) -> bool:
        owned_cell = self._get_cell(ImportField.IS_OWNED)
        is_unchecked = not owned_cell or vocabulary.parse_flag(owned_cell) is False
        return (
            (ImportField.IS_OWNED in self._table.column_indexes and is_unchecked)
            or vocabulary.is_not_owned(self._get_cell(ImportField.STATUS))
            or vocabulary.is_not_owned(self._table.name)
            or _parse_quantity(self._get_cell(ImportField.QUANTITY)) == 0
        )

    def _read_region(self, console_region: Region | None) -> Region | None:
        if vocabulary.is_region_free(self._get_cell(ImportField.REGION)):
            return None
        region = self._parse_cell(ImportField.REGION, vocabulary.parse_region) or console_region
        # PriceCharting prefixes the console's name for every region but its own.
        if region is None and self._conventions.file_format == FileFormat.PRICECHARTING:
            return Region.NTSC
        return region

    def _read_contents(self) -> Contents | None:
        stated = self._read_stated_contents()
        if not any(map(self._get_cell, _PART_FIELDS)):
            return stated
        has_media, has_box, has_manual = (
            self._read_part(field, is_blank_missing=stated is None) for field in _PART_FIELDS
        )
        if stated:
            parts = {"has_media": has_media, "has_box": has_box, "has_manual": has_manual}
            return stated.model_copy(update={k: v for k, v in parts.items() if v is not None})
        return conditions.build_contents(
            has_media=has_media is not False,
            has_box=has_box is True,
            has_manual=has_box is True if has_manual is None else has_manual,
        )

    def _read_stated_contents(self) -> Contents | None:
        if self._is_checked(ImportField.IS_SEALED):
            return conditions.SEALED
        if self._is_checked(ImportField.IS_COMPLETE):
            return conditions.COMPLETE
        if contents := self._parse_cell(ImportField.CONDITION, conditions.parse_contents):
            return contents
        if any(map(self._get_cell, _PART_FIELDS)):
            return None
        # Without part columns, "État" can read "Loose" and "Type" can read "Boîte".
        # A single letter in "État" is a grade, not GAMEYE's "B" for a box.
        cells = (self._get_cell(ImportField.WEAR), self._get_cell(ImportField.CATEGORY))
        return next(filter(None, (conditions.parse_contents(c) for c in cells if len(c) > 1)), None)

    def _read_part(self, field: ImportField, *, is_blank_missing: bool) -> bool | None:
        if field not in self._table.column_indexes:
            return None
        if not (cell := self._get_cell(field)):
            return False if is_blank_missing else None
        flag = vocabulary.parse_flag(cell)
        # A part that has a wear grade is present.
        wear_grade = self._parse_cell(field, conditions.parse_wear) if flag is None else None
        return True if wear_grade else flag

    def _read_wear(self) -> WearGrade | None:
        cell = self._get_value(ImportField.WEAR)
        wear_grade = conditions.parse_wear(cell, has_gameye_scale=self._is_gameye)
        if cell and wear_grade is None and not (len(cell) > 1 and conditions.parse_contents(cell)):
            self._record_unread(ImportField.WEAR, cell)
        return wear_grade

    def _read_edition(self) -> str | None:
        edition = self._get_text(ImportField.EDITION)
        is_ordinary = vocabulary.is_unknown(edition) or vocabulary.build_key(edition) == "standard"
        if is_ordinary and self._conventions.file_format != FileFormat.VITRINE:
            return None
        return edition[:MAX_EDITION_LENGTH].strip() or None

    def _read_amount(self, field: ImportField) -> int | None:
        conventions = self._conventions
        header = self._table.get_header(field)
        has_cents = is_in_cents(header)

        def parse_in_file_currency(cell: str) -> int | None:
            currency = amounts.find_currency(cell) or amounts.find_currency(header)
            if currency not in (None, conventions.currency or amounts.EURO):
                return None
            return amounts.parse_amount(cell, conventions.decimal_separator, is_in_cents=has_cents)

        amount = self._parse_cell(field, parse_in_file_currency)
        # PriceCharting writes 0 for an amount that it does not know.
        return (
            None if amount == 0 and conventions.file_format == FileFormat.PRICECHARTING else amount
        )


def _parse_quantity(cell: str) -> int | None:
    match = _QUANTITY.fullmatch(cell)
    return int(match[1]) if match else None
