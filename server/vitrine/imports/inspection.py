"""Describes the columns of a file and what keeps it from being read, for the mapping step."""

from vitrine.imports.reading.errors import FileProblemError, ProblemCode
from vitrine.imports.reading.reader import ReadingHints, read_entries, read_tables
from vitrine.imports.reading.tables import Table
from vitrine.imports.schemas import FileColumn, FileInspectionResponse, FileProblem

SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 60


def inspect_file(content: bytes, file_name: str, hints: ReadingHints) -> FileInspectionResponse:
    inspection = FileInspectionResponse(columns=[], hints=hints, problem=None)
    try:
        tables = read_tables(content, file_name, hints)
        inspection.columns = _describe_columns(tables[0])
        inspection.hints = _complete_hints(hints, tables[0])
        read_entries(tables, hints)
    except FileProblemError as error:
        inspection.problem = FileProblem(
            code=ProblemCode(error.code), row_number=error.row_number, value=error.value
        )
    return inspection


def _describe_columns(table: Table) -> list[FileColumn]:
    return [
        FileColumn(
            header=header[:MAX_SAMPLE_LENGTH],
            samples=[cell[:MAX_SAMPLE_LENGTH] for cell in table.list_samples(index, SAMPLE_COUNT)],
        )
        for index, header in enumerate(table.headers)
    ]


def _complete_hints(hints: ReadingHints, table: Table) -> ReadingHints:
    field_by_index = {index: field for field, index in table.column_indexes.items()}
    fields = [field_by_index.get(index) for index in range(len(table.headers))]
    return hints.model_copy(update={"fields": fields, "has_header": any(table.headers)})
