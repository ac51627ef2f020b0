"""The error for a file that cannot be read, or that can be read in two ways."""

from enum import StrEnum

from vitrine.core.errors import InvalidInputError


class ProblemCode(StrEnum):
    UNREADABLE = "import_unreadable"
    EMPTY = "import_empty"
    UNCLOSED_QUOTE = "import_unclosed_quote"
    COLUMNS_UNKNOWN = "import_columns_unknown"
    DATE_AMBIGUOUS = "import_date_ambiguous"
    AMOUNT_AMBIGUOUS = "import_amount_ambiguous"


class FileProblemError(InvalidInputError):
    def __init__(
        self, code: ProblemCode, cause: str, row_number: int | None = None, value: str | None = None
    ) -> None:
        super().__init__(code.value, f"row {row_number}: {cause}" if row_number else cause)
        self.row_number = row_number
        self.value = value
