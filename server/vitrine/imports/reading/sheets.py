"""Reads the cells of a CSV or XLSX file as text, within the size limits."""

import csv
import datetime
import io
import math
import re
import unicodedata
import zipfile
from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import PurePath

import charset_normalizer
import openpyxl

from vitrine.core.errors import ApiError, TooLargeError
from vitrine.imports.reading.errors import FileProblemError, ProblemCode
from vitrine.imports.reading.headers import HEADER_SEARCH_ROW_COUNT, count_known_headers

MEGABYTE = 1024 * 1024
MAX_FILE_MEGABYTES = 10
MAX_UNPACKED_MEGABYTES = 100
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 100
MAX_CELL_LENGTH = 2000
# openpyxl builds objects for each element, and 100 MB of XML can hold 25 million of them.
MAX_XML_ELEMENT_COUNT = 2_000_000

# The first that is valid wins: almost any bytes are valid Windows-1252.
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_DELIMITERS = ";,\t|"
_ZIP_SIGNATURE = b"PK\x03\x04"
_CONTROL_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1a]")
_MAX_CONTROL_RATIO = 0.05
# A cell format has its currency in a tag, as in "[$¥-411]0", or as a bare sign.
_FORMAT_CURRENCY = re.compile(r"\[\$(?P<tagged>[^\]-]*)|(?P<bare>[$£¥€])")
# Empty rows included: Excel can write all the rows of a worksheet.
_MAX_LINE_COUNT = 1_048_576
# Formatting alone can extend a worksheet to a million rows.
_MAX_SCANNED_ROW_COUNT = 10 * MAX_ROW_COUNT


@dataclass(frozen=True)
class Row:
    # As a spreadsheet shows it: from 1, counting empty rows.
    number: int
    cells: list[str]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    name: str
    rows: list[Row]


def read_sheets(content: bytes, file_name: str) -> list[Sheet]:
    """Return the sheets that have content, without their empty rows. A CSV file is one sheet."""
    if len(content) > MAX_FILE_MEGABYTES * MEGABYTE:
        raise TooLargeError("import_too_large", f"a file is limited to {MAX_FILE_MEGABYTES} MB")
    if content.startswith(_ZIP_SIGNATURE):
        sheets = _read_workbook(content)
    else:
        sheets = [Sheet(PurePath(file_name).stem, _collect_rows(_read_csv(content)))]
    if sheets := [sheet for sheet in sheets if sheet.rows]:
        return sheets
    raise FileProblemError(ProblemCode.EMPTY, "the file has no rows")


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise TooLargeError("import_too_many_rows", f"a file is limited to {MAX_ROW_COUNT} rows")


def _collect_rows(records: Iterable[list[str]], previous_row_count: int = 0) -> list[Row]:
    rows = []
    for number, record in enumerate(records, start=1):
        cells = [cell.strip()[:MAX_CELL_LENGTH] for cell in record[:MAX_COLUMN_COUNT]]
        if any(cells):
            rows.append(Row(number, cells))
            # Stops early. The reader checks the exact count once it knows the header rows.
            check_row_count(previous_row_count + len(rows) - HEADER_SEARCH_ROW_COUNT)
    return rows


def _read_csv(content: bytes) -> Iterator[list[str]]:
    decodings = charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS, threshold=math.inf)
    decoding = min(decodings, key=lambda match: _ENCODINGS.index(match.encoding), default="")
    text, control_count = _CONTROL_CHARACTERS.subn("", str(decoding))
    if not decodings or control_count > len(text) * _MAX_CONTROL_RATIO:
        raise FileProblemError(ProblemCode.UNREADABLE, "the file is neither CSV text nor XLSX")
    if max(text.count("\n"), text.count("\r")) > _MAX_LINE_COUNT:
        raise TooLargeError("import_too_many_rows", f"a file is limited to {_MAX_LINE_COUNT} lines")
    # The added line makes a quote that is left open on the last row span two lines too.
    lines = [*io.StringIO(unicodedata.normalize("NFC", text), newline=""), "\n"]
    try:
        delimiter = max(_DELIMITERS, key=lambda candidate: _score_delimiter(lines, candidate))
    except csv.Error as error:
        raise FileProblemError(ProblemCode.UNREADABLE, f"invalid CSV: {error}") from error
    return _split_records(lines, delimiter)


def _score_delimiter(lines: list[str], delimiter: str) -> tuple[int, int, int]:
    """Prefer the delimiter that reveals known headers, then the one that gives even rows."""
    first_lines = islice(filter(str.strip, lines), HEADER_SEARCH_ROW_COUNT)
    reader = csv.reader(first_lines, delimiter=delimiter, skipinitialspace=True)
    records = [record[:MAX_COLUMN_COUNT] for record in reader]
    widths = Counter(len(record) for record in records if len(record) > 1)
    width, row_count = widths.most_common(1)[0] if widths else (0, 0)
    return max(map(count_known_headers, records), default=0), row_count, width


def _split_records(lines: list[str], delimiter: str) -> Iterator[list[str]]:
    """Tolerate stray quotes within a line, but not one that swallows the following rows."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    start_index, row_number = 0, 1
    try:
        for record in reader:
            if len(record_lines := lines[start_index : reader.line_num]) > 1:
                list(csv.reader(record_lines, reader.dialect, strict=True))
            yield record
            start_index, row_number = reader.line_num, row_number + 1
    except csv.Error as error:
        cause = "a cell opens a double quote and does not close it"
        raise FileProblemError(ProblemCode.UNCLOSED_QUOTE, cause, row_number) from error


def _read_workbook(content: bytes) -> list[Sheet]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            _check_unpacked_size(archive)
        return _read_worksheets(content)
    except ApiError:
        raise
    # openpyxl has no error type of its own: a damaged part raises whatever its parser raises.
    except Exception as error:
        cause = f"the file is not a valid XLSX workbook ({type(error).__name__})"
        raise FileProblemError(ProblemCode.UNREADABLE, cause) from error


def _check_unpacked_size(archive: zipfile.ZipFile) -> None:
    if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_MEGABYTES * MEGABYTE:
        detail = f"a workbook is limited to {MAX_UNPACKED_MEGABYTES} MB unpacked"
        raise TooLargeError("import_too_large", detail)
    element_count = 0
    for member in archive.infolist():
        with archive.open(member) as part:
            while chunk := part.read(MEGABYTE):
                element_count += chunk.count(b"<") - chunk.count(b"</")
    if element_count > MAX_XML_ELEMENT_COUNT:
        detail = f"a workbook is limited to {MAX_XML_ELEMENT_COUNT} XML elements"
        raise TooLargeError("import_too_large", detail)


def _read_worksheets(content: bytes) -> list[Sheet]:
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    sheets: list[Sheet] = []
    scanned_row_count = 0
    for worksheet in workbook.worksheets:
        if worksheet.sheet_state != "visible":
            continue
        # Some writers declare a wrong size, at which openpyxl would stop.
        worksheet.reset_dimensions()
        records = (
            [_format_value(cell.value, cell.number_format) for cell in cells[:MAX_COLUMN_COUNT]]
            for cells in islice(worksheet.rows, _MAX_SCANNED_ROW_COUNT)
        )
        rows = _collect_rows(records, scanned_row_count)
        # Each sheet has its own header row, which is not counted.
        scanned_row_count += max(len(rows) - 1, 0)
        sheets.append(Sheet(worksheet.title, _pad_rows(rows)))
    return sheets


def _pad_rows(rows: list[Row]) -> list[Row]:
    """Give `rows` one width, so that a remark beside the table does not read as a shifted row."""
    width = max((len(row.cells) for row in rows), default=0)
    return [Row(row.number, row.cells + [""] * (width - len(row.cells))) for row in rows]


def _format_value(value: object, number_format: str) -> str:
    """Spell numbers and dates in the one way that is never ambiguous."""
    if isinstance(value, datetime.date):
        return f"{value:%Y-%m-%d}"
    text = f"{value:.2f}".removesuffix(".00") if isinstance(value, float) else str(value)
    if isinstance(value, int | float) and (sign := _FORMAT_CURRENCY.search(number_format)):
        return f"{text} {sign['bare'] or sign['tagged']}"
    return "" if value is None else text
