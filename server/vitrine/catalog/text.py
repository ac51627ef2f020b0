"""Normalizes titles and serials into the keys that matching and search compare."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache
from itertools import pairwise

_ROMAN_NUMERALS = "i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx"
_DIGITS_BY_NUMERAL = {
    numeral: str(value) for value, numeral in enumerate(_ROMAN_NUMERALS.split(), start=1)
}
_NUMERAL_BY_DIGITS = {digits: numeral for numeral, digits in _DIGITS_BY_NUMERAL.items()}

# Words that sources and collectors omit freely: "Pokémon Rouge" is "Pokemon - Version Rouge".
OPTIONAL_WORDS = frozenset({"the", "and", "et", "version"})

_ABBREVIATION_BY_NAME = {
    "a link to the past": "alttp",
    "breath of the wild": "botw",
    "call of duty": "cod",
    "devil may cry": "dmc",
    "donkey kong country": "dkc",
    "dragon ball z": "dbz",
    "dragon quest": "dq",
    "final fantasy": "ff",
    "gran turismo": "gt",
    "grand theft auto": "gta",
    "king of fighters": "kof",
    "kingdom hearts": "kh",
    "metal gear solid": "mgs",
    "need for speed": "nfs",
    "ocarina of time": "oot",
    "pro evolution soccer": "pes",
    "resident evil": "re",
    "street fighter": "sf",
    "symphony of the night": "sotn",
}
_ABBREVIATED_NAME = re.compile(rf"\b({'|'.join(_ABBREVIATION_BY_NAME)})\b")

_SUBSTITUTIONS = str.maketrans({"œ": "oe", "æ": "ae", "ø": "o", "&": " and "})
_TRADEMARK_SIGNS = re.compile("[™®©]")
# Latin diacritics only: Japanese voicing marks are combining characters too, and carry meaning.
_DIACRITICS = re.compile("[\u0300-\u036f]")
_ELIDED_ARTICLE = re.compile(r"\b([ld])['’](?=\w)")
_APOSTROPHES = re.compile("['’`]")
_WORD = re.compile(r"[a-z0-9]+|[^\W_a-z0-9]+")
_MAX_WORD_LENGTH = 64


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without accents or punctuation."""
    decomposed = unicodedata.normalize("NFKD", _TRADEMARK_SIGNS.sub("", text)).casefold()
    unaccented = unicodedata.normalize("NFC", _DIACRITICS.sub("", decomposed))
    separated = _ELIDED_ARTICLE.sub(r"\1 ", unaccented.translate(_SUBSTITUTIONS))
    return [word[:_MAX_WORD_LENGTH] for word in _WORD.findall(_APOSTROPHES.sub("", separated))]


def split_title_words(title: str) -> list[str]:
    """Return the words that identify `title`: no optional words, and numerals as digits."""
    words = split_words(title)
    significant_words = [word for word in words if word not in OPTIONAL_WORDS] or words
    # A leading numeral is a name ("XIII", "V-Rally"), and "Mega Man X" is not "Mega Man 10".
    return [
        word if index == 0 or word == "x" else _DIGITS_BY_NUMERAL.get(word, word)
        for index, word in enumerate(significant_words)
    ]


@lru_cache(maxsize=1024)
def build_title_key(title: str) -> str:
    """Return a key that is equal for two spellings of one title, and empty for a blank one."""
    return "".join(split_title_words(title))


def build_search_keys(titles: Iterable[str | None]) -> list[str]:
    """Return the words that find `titles`: both numeral forms, joined pairs, abbreviations."""
    keys: set[str] = set()
    for title in filter(None, titles):
        words = split_words(title)
        abbreviated_title = _ABBREVIATED_NAME.sub(
            lambda match: _ABBREVIATION_BY_NAME[match[0]], " ".join(words)
        )
        keys.update(_NUMERAL_BY_DIGITS[word] for word in words if word in _NUMERAL_BY_DIGITS)
        for spelling in (words, abbreviated_title.split()):
            for variant in (spelling, [_DIGITS_BY_NUMERAL.get(word, word) for word in spelling]):
                keys.update(variant)
                keys.update(first + second for first, second in pairwise(variant))
    return sorted(keys)


def normalize_serial(serial: str) -> str:
    """Return `serial` as upper-case letters and digits: "SLES_008.68" gives "SLES00868"."""
    return re.sub("[^A-Z0-9]", "", serial.upper())


def clean_title(title: str) -> str:
    """Return `title` without trademark signs, control characters or repeated spaces."""
    if not title.isprintable():
        title = "".join(character if character.isprintable() else " " for character in title)
    return " ".join(_TRADEMARK_SIGNS.sub("", title).split())
