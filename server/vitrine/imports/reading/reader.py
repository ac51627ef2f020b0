"""Reads a whole file: its tables, the conventions that they follow, and their entries."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, replace

from pydantic import Field

from vitrine.catalog.consoles import CONSOLES
from vitrine.collection.service import MAX_COPY_COUNT
from vitrine.core.errors import InvalidInputError
from vitrine.core.schemas import ApiModel
from vitrine.imports.entry import Entry, SkipReason
from vitrine.imports.reading import amounts, dates
from vitrine.imports.reading.errors import FileProblemError, ProblemCode
from vitrine.imports.reading.headers import (
    FileFormat,
    ImportField,
    detect_format,
    has_french_header,
    is_in_cents,
)
from vitrine.imports.reading.rows import Conventions, RowReader
from vitrine.imports.reading.sheets import MAX_COLUMN_COUNT, check_row_count, read_sheets
from vitrine.imports.reading.tables import Table, build_table, get_console_heading
from vitrine.imports.reading.vocabulary import is_unknown

_AMOUNT_FIELDS = (ImportField.PURCHASE_PRICE, ImportField.OWN_ESTIMATE)


class ReadingHints(ApiModel):
    """The user's answers about a file that was not recognized, or that is ambiguous."""

    fields: list[ImportField | None] | None = Field(
        None, max_length=MAX_COLUMN_COUNT, description="The field of each column, in order"
    )
    has_header: bool | None = None
    console_id: str | None = Field(None, description="For the rows that name no console")
    date_order: dates.DateOrder | None = None
    decimal_separator: amounts.DecimalSeparator | None = None


class FileDescription(ApiModel):
    format: FileFormat
    currency: str | None = Field(description="ISO 4217; null when the file does not say")
    ignored_columns: list[str]


@dataclass(frozen=True)
class ParsedFile:
    description: FileDescription
    entries: list[Entry]


def read_tables(content: bytes, file_name: str, hints: ReadingHints) -> list[Table]:
    """Return one table per sheet, the main one first. `hints` describe that one and its twins."""
    if hints.console_id is not None and hints.console_id not in CONSOLES:
        raise InvalidInputError("console_not_found", f"no console has the id {hints.console_id}")
    tables = [build_table(sheet, hints.has_header) for sheet in read_sheets(content, file_name)]
    check_row_count(sum(len(table.rows) for table in tables))
    main_table = next(
        filter(Table.is_recognized, tables), max(tables, key=lambda table: len(table.rows))
    )
    return [
        _apply_hints(table, hints) if table.headers == main_table.headers else table
        for table in sorted(tables, key=lambda table: table is not main_table)
    ]


def _apply_hints(table: Table, hints: ReadingHints) -> Table:
    if hints.console_id:
        table = replace(table, console_name=CONSOLES[hints.console_id].name)
    if hints.fields is None:
        return table
    fields = hints.fields[: len(table.headers)]
    return replace(table, column_indexes={field: i for i, field in enumerate(fields) if field})


def read_entries(tables: Sequence[Table], hints: ReadingHints) -> ParsedFile:
    main_table = tables[0]
    if not main_table.rows:
        raise FileProblemError(ProblemCode.EMPTY, "the file has no rows below its header")
    is_mapped = hints.fields is not None and ImportField.TITLE in main_table.column_indexes
    if not (is_mapped or main_table.is_recognized()):
        cause = "no title and console columns were recognized; send hints.fields to name them"
        raise FileProblemError(ProblemCode.COLUMNS_UNKNOWN, cause)

    def has_games(table: Table) -> bool:
        return table.is_recognized() or table.headers == main_table.headers

    conventions = _infer_conventions(list(filter(has_games, tables)), hints)
    entries = []
    for table in tables:
        placeholder = Entry(row_number=1, title=table.name, skip_reason=SkipReason.UNKNOWN_SHEET)
        for entry in _read_table(table, conventions) if has_games(table) else [placeholder]:
            entry.sheet_name = table.name if len(tables) > 1 else None
            entries.append(entry)
    if sum(entry.quantity for entry in entries) > MAX_COPY_COUNT:
        detail = f"the quantities exceed the {MAX_COPY_COUNT} copies that a collection holds"
        raise InvalidInputError("collection_full", detail)
    used_indexes = set(main_table.column_indexes.values())
    description = FileDescription(
        format=conventions.file_format,
        currency=conventions.currency,
        ignored_columns=[
            header
            for i, header in enumerate(main_table.headers)
            if header and i not in used_indexes
        ],
    )
    return ParsedFile(description, entries)


def read_file(content: bytes, file_name: str, hints: ReadingHints) -> ParsedFile:
    return read_entries(read_tables(content, file_name, hints), hints)


def _read_table(table: Table, conventions: Conventions) -> Iterator[Entry]:
    console_name = table.console_name
    is_grouped = table.names_each_console_once()
    for row in table.rows:
        if is_grouped:
            console_name = table.get_cell(row, ImportField.CONSOLE) or console_name
        if heading := get_console_heading(row):
            console_name = heading
        elif row.cells != table.headers:
            yield RowReader(table, row, conventions).read_entry(console_name)


def _infer_conventions(tables: Sequence[Table], hints: ReadingHints) -> Conventions:
    """Settle each doubt from the file's other cells, or raise for the first that stays open."""
    main_table = tables[0]
    file_format = detect_format(main_table.headers)
    date_cells = _index_cells(tables, [ImportField.PURCHASE_DATE])
    # A number of cents has no decimals, so its separator is never in doubt.
    decimal_fields = [f for f in _AMOUNT_FIELDS if not is_in_cents(main_table.get_header(f))]
    amount_cells = _index_cells(tables, decimal_fields)
    amount_texts = [cell for _, cell in amount_cells]

    default_order = dates.DateOrder.DAY_FIRST if has_french_header(main_table.headers) else None
    date_order = hints.date_order or dates.infer_date_order(
        (cell for _, cell in date_cells), default_order
    )
    if date_order is None:
        cause = "can be day first or month first; send hints.dateOrder"
        _refuse_first(date_cells, dates.is_ambiguous_date, ProblemCode.DATE_AMBIGUOUS, cause)

    separator = hints.decimal_separator or amounts.infer_decimal_separator(amount_texts)
    if separator is None:
        cause = "can have a decimal or a thousands separator; send hints.decimalSeparator"
        _refuse_first(
            amount_cells, amounts.is_ambiguous_amount, ProblemCode.AMOUNT_AMBIGUOUS, cause
        )

    currency = amounts.infer_currency(map(main_table.get_header, _AMOUNT_FIELDS), amount_texts)
    if file_format == FileFormat.PRICECHARTING:
        currency = "USD"
    return Conventions(file_format, currency, separator, date_order)


def _index_cells(tables: Sequence[Table], fields: Sequence[ImportField]) -> list[tuple[int, str]]:
    """Return the row number and the text of each cell of `fields` that has a value."""
    return [
        (row.number, cell)
        for table in tables
        for row in table.rows
        for field in fields
        if (cell := table.get_cell(row, field)) and not is_unknown(cell)
    ]


def _refuse_first(
    cells: list[tuple[int, str]], is_ambiguous: Callable[[str], bool], code: ProblemCode, cause: str
) -> None:
    for row_number, cell in cells:
        if is_ambiguous(cell):
            raise FileProblemError(code, f"{cell!r} {cause}", row_number, cell)
