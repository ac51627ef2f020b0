"""Matches a phonetic reading of a Japanese title ("Suta uozu") to a romanized title."""

import re

from vitrine.catalog.text import split_title_words

# Applied in order, these reduce English and its Japanese pronunciation to the same consonants.
_SOUND_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"(?<=[aeiou])r(?![aeiouy])|gh", ""),
        (r"ph", "f"),
        (r"t?c?ch|ts", "t"),
        (r"tion|sion", "sn"),
        (r"c(?=[eiy])|th|[zj]", "s"),
        (r"x(?=\w)|(?<=\w)x", "ks"),
        (r"[cq]", "k"),
        (r"ng\b", "n"),
        (r"ngu\b", "n"),
        (r"l", "r"),
        (r"v", "b"),
        (r"m(?=[bp])", "n"),
        (r"[aeiouywh ]", ""),
        (r"(\D)\1+", r"\1"),
    )
]


def build_sound_key(title: str) -> str:
    key = " ".join(split_title_words(title))
    for pattern, replacement in _SOUND_RULES:
        key = pattern.sub(replacement, key)
    return key
