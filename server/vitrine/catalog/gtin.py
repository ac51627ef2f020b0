"""Converts printed barcodes (EAN-8, UPC-A, EAN-13) to GTIN-14, the form that is stored."""

import re

GTIN_LENGTH = 14
MIN_BARCODE_LENGTH = 8

_SEPARATORS = re.compile(r"[\s-]")
_BARCODE = re.compile(f"[0-9]{{{MIN_BARCODE_LENGTH},{GTIN_LENGTH}}}")


def normalize_barcode(code: str) -> str | None:
    """Return `code` as GTIN-14, or None unless it has 8 to 14 digits. Ignores the check digit."""
    digits = _SEPARATORS.sub("", code)
    return digits.zfill(GTIN_LENGTH) if _BARCODE.fullmatch(digits) else None


def has_valid_check_digit(gtin: str) -> bool:
    weighted_digits = (int(digit) * (1 if index % 2 else 3) for index, digit in enumerate(gtin))
    return sum(weighted_digits) % 10 == 0


def extract_barcodes(field: str) -> tuple[str, ...]:
    """Return the valid barcodes of a source's free-form field, such as "5 030930 013257 >"."""
    codes = (normalize_barcode(re.sub("[^0-9]", "", part)) for part in re.split("[,/;|]", field))
    return tuple(code for code in codes if code and int(code) and has_valid_check_digit(code))
