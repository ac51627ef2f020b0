"""Keeps text from being run as a formula when a spreadsheet opens the export."""

import re

# Text that already has apostrophes before the sign gets one more, so that reading is exact.
_FORMULA_START = re.compile(r"'*[=+\-@]")


def escape_formula(text: str) -> str:
    return f"'{text}" if _FORMULA_START.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if _FORMULA_START.match(text) else text
