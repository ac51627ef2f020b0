"""Assigns a title to a series from series.csv, because no open source names series on discs.

A row matches a title that contains one of its phrases (its name by default); "^" anchors a phrase
to the start of the title. The first matching row wins.
"""

import csv
from importlib.resources import files

from vitrine.catalog.text import split_title_words

# Unrelated games whose titles start like a series.
_EXCLUDED_PREFIXES = (
    "^ sonic wings ",
    "^ sonic blast man ",
    "^ sonic blastman ",
    "^ doom troopers ",
)


def _build_phrase(text: str) -> str:
    anchor = "^" if text.startswith("^") else ""
    return f"{anchor} {' '.join(split_title_words(text))} "


def _read_series_by_phrase() -> dict[str, str]:
    text = files("vitrine.catalog").joinpath("series.csv").read_text(encoding="utf-8")
    return {
        _build_phrase(phrase): row["name"]
        for row in csv.DictReader(text.splitlines())
        for phrase in (row["title_phrases"] or row["name"]).split(";")
    }


_SERIES_BY_PHRASE = _read_series_by_phrase()


def find_series_name(title: str) -> str | None:
    title_phrase = _build_phrase(f"^{title}")
    if title_phrase.startswith(_EXCLUDED_PREFIXES):
        return None
    return next((name for part, name in _SERIES_BY_PHRASE.items() if part in title_phrase), None)
