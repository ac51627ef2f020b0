"""Parses No-Intro, Redump, TOSEC and MAME names: "Legend of Zelda, The - ... (France) (Rev 1)"."""

import re
from dataclasses import dataclass
from functools import lru_cache

from vitrine.catalog.text import clean_title
from vitrine.models.catalog import Region

_FRENCH_MARKETS = {"france", "fra", "fr", "europe", "euro", "world", "pal"}
_MARKETS_BY_REGION = {
    Region.PAL: "australia,austria,belgium,croatia,czech,denmark,euro,europe,finland,fra,france,"
    "ger,germany,greece,hungary,india,ireland,ita,italy,netherlands,new zealand,norway,pal,poland,"
    "portugal,russia,scandinavia,south africa,spa,spain,sweden,switzerland,turkey,uk,"
    "united kingdom,world",
    Region.NTSC: "canada,latin america,mexico,usa,world",
    Region.JAP: "japan,jpn,world",
}
_REGION_MARKETS = {region: set(names.split(",")) for region, names in _MARKETS_BY_REGION.items()}
_UNSUPPORTED_MARKETS = {"argentina", "asia", "brazil", "china", "hong kong", "korea", "taiwan"}

_TAG = re.compile(r"\(([^()]*)\)|\[([^\[\]]*)\]")
_TRAILING_ARTICLE = re.compile(
    r"^(.+?), (The|An?|Les?|La|L'|Une?|Der|Die|Das|Eine?|El|Los|Las|Il|Lo|I|Gli|De|Het|Os?)"
    r"(?=$| - |: | \+ | & )"
)
_VERSION_SUFFIX = re.compile(r" (v\d+\.\S+|[Rr]ev ?\d\S*|- \d of \d)$")
_NON_RETAIL_TAG = re.compile(
    r"\b(proto(type)?|beta|alpha|demo|sample|preview|promo|kiosk|debug|trial|taikenban|cheheompan"
    r"|hack(ed)?|pirate|bootleg|unl|unlicensed|aftermarket|homebrew|pd|type-in|cover ?(disk|tape)"
    r"|bios|program$|test|dlc|addon|update|upgrade|theme|avatar|unlock key|soundtrack|album|video"
    r"|save data|channel|manual|menu|broadcast|competition cart|not for resale|lodgenet|famicombox"
    r"|playchoice|np|(bonus|omake|making|special|extra|premium) dis[ck])\b"
    r"|^(h\d*|tr)( |$)",
    re.IGNORECASE,
)
# "Demo" alone is also a Japanese particle, as in "Doko Demo Issyo".
_NON_RETAIL_TITLE = re.compile(
    r"\bdemos? ?(dis[ck]|cd|dvd|version|vol|one|pack|\d|$)|^(zzz|wide-boy|demo\b)"
    r"|^(dreamon|dreamkey|sega flash vol)\b"
    r"|\b(sampler|taikenban|kiosk|soundtrack|magazine?|action replay|gameshark|demonstration"
    r"|(preview|bonus|update|test|service|cover|dev|boot|system|install(ation)?|experience|transfer"
    r"|erase|promotion|prototype|playable|movie|kensa(-you)?)[ -](dis[ck]|cd|dvd|tape|cart(ridge)?)"
    r"|covertape|(alpha|beta|public) test|beta \d+|trial (version|edition))\b",
    re.IGNORECASE,
)
_REISSUE_TAG = re.compile(
    r"virtual console|switch online|\b(classic|drive|genesis|engine) mini\b|evercade|retro-bit"
    r"|collection|archives|anthology|classics$|flashback|limited run|piko|qubyte|capcom town"
    r"|animal crossing|iam8bit|columbus circle|strictly limited|^(gamecube( edition)?|switch|wii"
    r"|steam|digital|e-reader( edition)?|arcade|psn)$",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class ReleaseName:
    title: str
    aliases: tuple[str, ...]
    # Empty for a market outside PAL, NTSC and JAP; (None,) when the name gives no market.
    regions: tuple[Region | None, ...]
    is_sold_in_france: bool
    is_worldwide: bool
    # A ROM extracted from a later compilation or download service.
    is_reissue: bool


# A list repeats a name for each of its disks and tracks.
@lru_cache(maxsize=1024)
def parse_release_name(name: str) -> ReleaseName:
    tags = _list_tags(name)
    markets = {market.strip().lower() for tag in tags for market in tag.split(",")}
    untagged_name = _TAG.sub(" ", _TAG.sub(" ", name))
    title, *aliases = (restore_title(part) for part in untagged_name.split(" ~ "))
    return ReleaseName(
        title=title,
        aliases=tuple(aliases),
        regions=_get_regions(markets),
        is_sold_in_france=not markets.isdisjoint(_FRENCH_MARKETS),
        is_worldwide="world" in markets,
        is_reissue=any(_REISSUE_TAG.search(tag) for tag in tags),
    )


def restore_title(title: str) -> str:
    """Undo the file-name conventions: "Smurfs, The - Mission" gives "The Smurfs: Mission"."""
    title = _VERSION_SUFFIX.sub("", clean_title(title)).replace("Pokemon", "Pokémon")
    if match := _TRAILING_ARTICLE.match(title):
        separator = "" if match[2].endswith("'") else " "
        title = f"{match[2]}{separator}{match[1]}{title[match.end() :]}"
    return title if ": " in title else title.replace(" - ", ": ", 1)


@lru_cache(maxsize=1024)
def is_retail_name(name: str) -> bool:
    """Return False for prototypes, demos, hacks, homebrew, add-ons and other non-games."""
    if any(_NON_RETAIL_TAG.search(tag) for tag in _list_tags(name)):
        return False
    return not _NON_RETAIL_TITLE.search(_TAG.sub("", name).strip())


def _list_tags(name: str) -> list[str]:
    return [parenthesized or bracketed for parenthesized, bracketed in _TAG.findall(name)]


def _get_regions(markets: set[str]) -> tuple[Region | None, ...]:
    regions = tuple(region for region, names in _REGION_MARKETS.items() if markets & names)
    return regions if regions or markets & _UNSUPPORTED_MARKETS else (None,)
