"""Reads the words that collectors type in cells: yes or no, regions, consoles, kinds of item."""

import re
from collections.abc import Mapping
from functools import lru_cache
from typing import TypeVar

from vitrine.catalog.consoles import find_console_slug
from vitrine.catalog.text import split_words
from vitrine.models.catalog import Region

ValueT = TypeVar("ValueT")


@lru_cache(maxsize=4096)
def build_key(text: str) -> str:
    """Return `text` without case, accents, spaces or punctuation."""
    return "".join(split_words(text))


def build_key_set(phrases: str) -> frozenset[str]:
    return frozenset(build_key(phrase) for phrase in phrases.split(","))


def index_phrases(phrases_by_value: Mapping[ValueT, str]) -> dict[str, ValueT]:
    """Map the key of each comma-separated phrase to its value."""
    return {
        key: value for value, phrases in phrases_by_value.items() for key in build_key_set(phrases)
    }


_UNKNOWN_KEYS = build_key_set(
    "missing field, null, n/a, nc, nan, none, unknown, inconnu, inconnue, sans objet"
)
_UNKNOWN_VALUE = re.compile(r'[-–—?/.]*|"?-1([.,]0+)?"?|#[\w/]+[!?]')
_FLAG_BY_KEY = index_phrases(
    {
        True: "oui, o, yes, y, x, 1, true, vrai, ok, v, present, presente, avec",
        False: "non, no, n, 0, false, faux, absent, absente, manquant, manquante, missing, sans, "
        "none, aucun, aucune",
    }
)
_FLAG_BY_SYMBOL = dict.fromkeys("✓✔☑✅√+", True) | dict.fromkeys("✗✘☐❌-–—", False)

_REGION_BY_KEY = index_phrases(
    {
        Region.PAL: "pal, pal a, pal b, secam, eu, eur, euro, europe, europeen, fr, fra, fah, frg, "
        "france, francais, francaise, uk, ukv, united kingdom, royaume-uni, noe, germany, "
        "allemagne, esp, spain, espagne, ita, italy, italie, hol, netherlands, pays-bas, "
        "belgium, belgique, switzerland, suisse, austria, portugal, ireland, scn, sweden, "
        "norway, denmark, finland, poland, aus, australia, australie, new zealand",
        Region.NTSC: "ntsc, ntsc-u, ntsc-us, ntsc-u/c, us, usa, united states, "
        "united states of america, etats-unis, north america, amerique, americain, canada, "
        "mexico, brazil",
        Region.JAP: "ntsc-j, j, jp, jap, jpn, japan, japon, japanese, japonais, japonaise",
    }
)
_NO_REGION_KEYS = build_key_set("world, worldwide, monde, region free, free, all, multi")
_JAPANESE_CONSOLE_KEYS = build_key_set("famicom, super famicom, sfc, famicom disk system")

_NON_GAME_KEYS = build_key_set(
    "console, consoles, system, systems, hardware, materiel, accessoire, accessoires, accessory, "
    "accessories, game accessories, manette, manettes, controller, controllers, peripheral, "
    "peripherals, peripherique, amiibo, figurine, figurines, figure, toys to life, goodies, "
    "guide, guides, strategy guide, livre, book, magazine, print media, cable, carte memoire"
)
_DIGITAL_KEYS = build_key_set(
    "digital, dematerialise, dematerialisee, demat, numerique, download, telechargement, "
    "digital download, eshop, psn, steam, dlc"
)
_WISH_KEYS = build_key_set(
    "wishlist, on wish list, wish, wanted, envie, envies, mes envies, recherche, recherches, "
    "souhait, souhaits, liste de souhaits, a acheter, manquant, manquants"
)
_NOT_OWNED_KEYS = build_key_set(
    "sold, vendu, vendus, not in collection, not owned, on order, commande, previously owned"
)


@lru_cache(maxsize=4096)
def is_unknown(cell: str) -> bool:
    # Amounts and dates are rarely repeated, so they would each build a key.
    if cell[:1].isdigit():
        return False
    return _UNKNOWN_VALUE.fullmatch(cell) is not None or build_key(cell) in _UNKNOWN_KEYS


def parse_flag(cell: str) -> bool | None:
    return _FLAG_BY_KEY.get(build_key(cell), _FLAG_BY_SYMBOL.get(cell[:1]))


def is_non_game(cell: str) -> bool:
    return build_key(cell) in _NON_GAME_KEYS


def is_digital(cell: str) -> bool:
    return build_key(cell) in _DIGITAL_KEYS


def is_wish(cell: str) -> bool:
    return build_key(cell) in _WISH_KEYS


def is_not_owned(cell: str) -> bool:
    return build_key(cell) in _NOT_OWNED_KEYS


def is_region_free(cell: str) -> bool:
    return build_key(cell) in _NO_REGION_KEYS


def find_region(name: str) -> Region | None:
    """Return the region that the whole of `name` stands for."""
    return _REGION_BY_KEY.get(build_key(name))


@lru_cache(maxsize=1024)
def parse_region(cell: str) -> Region | None:
    """Also read a region among other words: "PAL FR", "Import NTSC-J", "SNSP-FAH"."""
    regions = {find_region(word) for word in [cell, *split_words(cell)]}
    # "NTSC-J" also contains "NTSC".
    return next((item for item in (Region.JAP, Region.PAL, Region.NTSC) if item in regions), None)


@lru_cache(maxsize=1024)
def parse_console(cell: str) -> tuple[str | None, Region | None]:
    """Return the console and the region that a name gives: "PAL Wii", "Super Nintendo (SNES)"."""
    words = split_words(cell)
    region = parse_region(" ".join(word for word in words if find_region(word)))
    name = " ".join(word for word in words if not find_region(word))
    if build_key(name) in _JAPANESE_CONSOLE_KEYS:
        region = region or Region.JAP
    slugs = map(find_console_slug, [cell, name, *re.split(r"[()/\[\]]| - ", cell)])
    return next(filter(None, slugs), None), region
