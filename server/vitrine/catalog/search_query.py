"""Interprets search text: title words, and the console or region that it may name."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from vitrine.catalog.consoles import find_console_slug
from vitrine.catalog.text import OPTIONAL_WORDS, split_words
from vitrine.models.catalog import Region

MAX_QUERY_WORDS = 12
_MAX_CONSOLE_NAME_WORDS = 4
_MIN_INDEXED_PREFIX_LENGTH = 3
_STOP_WORDS = OPTIONAL_WORDS | {"a", "of", "le", "la", "les", "l", "de", "du", "des", "d"}
_REGION_BY_WORD = {"pal": Region.PAL, "ntsc": Region.NTSC, "jap": Region.JAP}


@dataclass(frozen=True)
class Interpretation:
    words: tuple[str, ...]
    console_id: str | None = None
    region: Region | None = None


def interpret_query(text: str) -> list[Interpretation]:
    """Return the text as a title and, if it names a console or region, as a filtered title.

    Both apply, because a console's name can be part of a title: "Wii Sports", "Alice".
    """
    words = tuple(split_words(text)[:MAX_QUERY_WORDS])
    region = next((_REGION_BY_WORD[word] for word in words if word in _REGION_BY_WORD), None)
    other_words = tuple(word for word in words if word not in _REGION_BY_WORD)
    console_id, title_words = _extract_console(other_words)
    if console_id or (region and title_words):
        return [Interpretation(words), Interpretation(title_words, console_id, region)]
    return [Interpretation(words)]


def _extract_console(words: tuple[str, ...]) -> tuple[str | None, tuple[str, ...]]:
    """Remove the longest console name from `words`, the last one if there are several."""
    for length in range(min(_MAX_CONSOLE_NAME_WORDS, len(words)), 0, -1):
        for start in range(len(words) - length, -1, -1):
            if console_id := find_console_slug(" ".join(words[start : start + length])):
                return console_id, words[:start] + words[start + length :]
    return None, words


def list_required_words(words: Sequence[str]) -> list[str]:
    return [word for word in words if word not in _STOP_WORDS] or list(words)


def build_tsqueries(
    words: Sequence[str], corrections: Mapping[str, Sequence[str]]
) -> tuple[str, str]:
    """Return a tsquery for the index and one for the rows that it finds, which can be empty.

    Each word matches as a prefix, joined to a neighbour, or as a correction. A short prefix covers
    too much of the index, so it only filters the rows of the longer words, if there are any.
    `words` come from `split_words`, so they contain no tsquery operator or quote.
    """
    required_words = list_required_words(words)
    long_clauses: list[str] = []
    short_clauses: list[str] = []
    for index, word in enumerate(required_words):
        is_short = word.isascii() and len(word) < _MIN_INDEXED_PREFIX_LENGTH
        is_being_typed = 0 < index == len(required_words) - 1
        is_lone_letter = is_short and len(word) == 1 and not is_being_typed
        alternatives = [f"'{word}'" if is_lone_letter else f"'{word}':*"]
        alternatives += [f"'{correction}'" for correction in corrections.get(word, ())]
        if index > 0:
            alternatives.append(f"'{required_words[index - 1]}{word}':*")
        if index + 1 < len(required_words):
            alternatives.append(f"'{word}{required_words[index + 1]}':*")
        (short_clauses if is_short else long_clauses).append(f"({' | '.join(alternatives)})")
    if not long_clauses:
        return " & ".join(short_clauses), ""
    return " & ".join(long_clauses), " & ".join(short_clauses)
