"""Reads an operator's CSV file, whose first line names the columns."""

import csv
import re
from collections.abc import Callable, Iterator
from pathlib import Path
from typing import TextIO, TypeVar

_DELIMITERS = ",;\t"

RowT = TypeVar("RowT")


class CsvFileError(Exception):
    """The message names the file, and the line when there is one."""


def parse_csv_file(
    path: Path,
    check_columns: Callable[[list[str]], None],
    parse_row: Callable[[int, dict[str, str]], RowT],
) -> list[RowT]:
    """Return `parse_row(line_number, cells)` of each row. A callback refuses with ValueError.

    Column names are in snake case, cells are stripped, and blank rows are skipped.
    """
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            return list(_parse_rows(file, check_columns, parse_row))
    except (OSError, UnicodeDecodeError) as error:
        raise CsvFileError(f"{path} is not a readable UTF-8 CSV file: {error}") from error


def _parse_rows(
    file: TextIO,
    check_columns: Callable[[list[str]], None],
    parse_row: Callable[[int, dict[str, str]], RowT],
) -> Iterator[RowT]:
    delimiter = max(_DELIMITERS, key=file.readline().count)
    file.seek(0)
    reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        columns = [re.sub(r"[\s-]+", "_", name.strip().lower()) for name in next(reader, [])]
        check_columns(columns)
        for raw_cells in reader:
            cells = [cell.strip() for cell in raw_cells]
            if not any(cells):
                continue
            if len(cells) < len(columns) or any(cells[len(columns) :]):
                raise ValueError(f"expected {len(columns)} cells, found {len(cells)}")
            yield parse_row(reader.line_num, dict(zip(columns, cells, strict=False)))
    except UnicodeDecodeError:
        raise
    except (ValueError, csv.Error) as error:
        raise CsvFileError(f"{file.name}, line {max(reader.line_num, 1)}: {error}") from error
