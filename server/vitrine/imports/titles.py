"""Separates a game's title from what collectors append to it: an edition, a region, a warning."""

import re
from dataclasses import dataclass

from vitrine.catalog.text import build_title_key, split_title_words, split_words
from vitrine.collection.schemas import MAX_EDITION_LENGTH
from vitrine.imports.entry import Entry
from vitrine.imports.reading.vocabulary import find_region
from vitrine.models.catalog import Region

_TAG = re.compile(r"\s*(?:\[(?P<edition>[^\[\]]*)\]|\((?P<remark>[^()]*)\))")
_EDITION_KIND = (
    "limited|collector['’]?s?|special|deluxe|ultimate|legendary|premium|gold|complete|definitive"
    "|steelbook|day one|launch|anniversary|game of the year|goty|platinum"
    "|limit[ée]e|sp[ée]ciale|ultime|compl[èe]te|jeu de l['’]ann[ée]e"
)
_EDITION = (
    rf"(?:(?:{_EDITION_KIND}) ){{1,3}}[ée]dition|[ée]dition(?: (?:{_EDITION_KIND})){{1,3}}"
    "|collector|steelbook|goty|platinum(?: hits)?|greatest hits|essentials|(?:xbox )?classics"
    "|player['’]?s choice|(?:le )?choix des joueurs|nintendo selects|playstation hits"
)
_EDITION_NAME = re.compile(rf"{_EDITION}|.*\b[ée]dition\b.*", re.IGNORECASE)
_EDITION_SUFFIX = re.compile(rf"(?:\s*[-–:,])?\s+({_EDITION})$", re.IGNORECASE)
_UNOFFICIAL_WORD = re.compile(
    r"\b(demo|demos|kiosk|sample|trial|preview|beta|proto|prototype|hack|romhack|homebrew|repro"
    r"|reproduction|bootleg|pirate|unlicensed|fan|traduction|traduit|translation|translated)\b"
)
# Brands and fillers that a collector writes or omits without meaning another game.
_OPTIONAL_PHRASE = re.compile(
    r"^(tom clancys|james bond(?= 007)|walt disneys?|disneys?( pixars?)?|sid meiers|marvels"
    r"|ea sports|new play control|legend of(?= zelda)|le|la|les|l|a) "
    r"|(?<=sonic) hedgehog|(?<=fifa) (soccer|football)"
    # British spellings: "colours", "honour", "armour".
    r"|(?:(?<=colo)|(?<=hono)|(?<=armo))u(?=r)"
)


@dataclass(frozen=True)
class TitleParts:
    name: str
    edition: str | None
    region: Region | None


def is_unofficial(text: str) -> bool:
    return bool(text) and _UNOFFICIAL_WORD.search(" ".join(split_words(text))) is not None


def split_entry_title(entry: Entry) -> TitleParts:
    """Vitrine's own export has the edition and the region in their own columns."""
    return (
        TitleParts(entry.title, None, None) if entry.exported_game_id else split_title(entry.title)
    )


def split_title(title: str) -> TitleParts:
    """Any text in square brackets is an edition; elsewhere, only a known edition name is.

    A tag such as "[demo]" stays in the name, which then equals no retail game's title.
    """
    name, editions, region = title, [], None
    for tag in _TAG.finditer(title):
        text = (tag["edition"] or tag["remark"] or "").strip()
        if is_unofficial(text):
            continue
        if tag_region := find_region(text):
            region = tag_region
        elif text and (tag["edition"] or _EDITION_NAME.fullmatch(text)):
            editions.append(text)
        else:
            continue
        name = name.replace(tag[0], "", 1)
    if suffix := _EDITION_SUFFIX.search(name):
        name = name[: suffix.start()]
        editions.insert(0, suffix[1])
    if not build_title_key(name):
        return TitleParts(title, None, None)
    edition = ", ".join(editions)[:MAX_EDITION_LENGTH].strip() or None
    return TitleParts(name.strip(), edition, region)


def split_essential_words(title: str) -> list[str]:
    """Return the words that tell `title` from other games: "Sonic the Hedgehog 1" is "sonic"."""
    words = _OPTIONAL_PHRASE.sub("", " ".join(split_title_words(title))).split()
    return words[:-1] if len(words) > 1 and words[-1] == "1" and words[-2].isalpha() else words
