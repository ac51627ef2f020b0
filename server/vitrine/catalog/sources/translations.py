"""Links the PAL releases of a disc that have a different title in each country."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import replace
from itertools import chain, pairwise

from vitrine.catalog.release import Release
from vitrine.catalog.text import build_title_key, split_title_words
from vitrine.models.catalog import Region

_PLAYSTATION_SERIAL = re.compile(r"(S[CL]ES|[BU][CL]ES)-(\d{5})")
# The part of a serial that every country's disc shares: "EA-062", or "T-36815" of "T-36815D-09".
_TITLE_ID_PATTERN_BY_CONSOLE = {
    **dict.fromkeys(("xbox", "xbox-360"), re.compile(r"\w\w-\d{3,4}")),
    **dict.fromkeys(("saturn", "dreamcast"), re.compile(r"(T|MK)-\d+")),
}
_MARKET_TAG = re.compile(r"\(([^()]*)\)")
_COUNTRY_TAG = re.compile(
    r"\((France|Germany|Italy|Spain|Netherlands|Portugal|Sweden|Denmark|Norway|Finland|Poland"
    r"|Russia|Greece|Scandinavia|Belgium|Austria|Switzerland)[,)]"
)
_MIN_SHARED_WORD_LENGTH = 4
# Each country's disc in these series has its own content.
_NATIONAL_SERIES = {"singstar"}

Discs = list[Release]


def link_translations(
    releases: list[Release], description_by_serial: Mapping[str, str]
) -> list[Release]:
    """Return `releases`, with one more of `work_keys` for each group of translations."""
    discs = [release for release in releases if _is_pal_disc(release)]
    groups = chain(
        _group_by_consecutive_serials(discs, description_by_serial),
        _group_by_identity(discs, description_by_serial),
    )
    keys_by_disc = defaultdict(list)
    for group_index, group in enumerate(groups):
        for disc in group:
            keys_by_disc[disc].append(f"translations-{group_index}")
    return [
        replace(release, work_keys=(*release.work_keys, *keys))
        if (keys := keys_by_disc.get(release))
        else release
        for release in releases
    ]


def _is_pal_disc(release: Release) -> bool:
    return (
        release.region is Region.PAL
        and bool(release.release_name and release.serials)
        and not release.is_download_only
        and _NATIONAL_SERIES.isdisjoint(split_title_words(release.title))
    )


def _group_by_consecutive_serials(
    discs: Discs, description_by_serial: Mapping[str, str]
) -> Iterator[Discs]:
    """Sony gives the translations of a game consecutive serials, when they come out together."""
    disc_by_serial = {
        (match[1], int(match[2])): disc
        for disc in discs
        if (match := _PLAYSTATION_SERIAL.match(disc.serials[0]))
    }
    for (prefix, number), next_serial in pairwise(sorted(disc_by_serial)):
        disc, next_disc = disc_by_serial[prefix, number], disc_by_serial[next_serial]
        descriptions = {description_by_serial.get(item.serials[0]) for item in (disc, next_disc)}
        is_described_as_other_game = len(descriptions - {None}) > 1
        if next_serial != (prefix, number + 1) or is_described_as_other_game:
            continue
        if _is_translation(disc, next_disc):
            yield [disc, next_disc]


def _is_translation(disc: Release, next_disc: Release) -> bool:
    """Return whether `next_disc` is for one other country and can have the same title."""
    country, next_country = _get_country(disc), _get_country(next_disc)
    words, next_words = (set(split_title_words(item.title)) for item in (disc, next_disc))
    if next_country in (None, country) or any(word.isdigit() for word in words ^ next_words):
        return False
    shared_words = filter(str.isalpha, words & next_words)
    return country is not None or any(len(word) >= _MIN_SHARED_WORD_LENGTH for word in shared_words)


def _get_country(disc: Release) -> str | None:
    match = _COUNTRY_TAG.search(disc.release_name or "")
    return match[1] if match else None


def _group_by_identity(discs: Discs, description_by_serial: Mapping[str, str]) -> Iterator[Discs]:
    """Group the discs that share a title id or, on a PlayStation, their whole description."""
    discs_by_identity = defaultdict(list)
    for disc in discs:
        if identity := _get_title_id(disc) or description_by_serial.get(disc.serials[0]):
            discs_by_identity[identity].append(disc)
    return filter(_has_one_title_per_market, discs_by_identity.values())


def _get_title_id(disc: Release) -> str | None:
    pattern = _TITLE_ID_PATTERN_BY_CONSOLE.get(disc.console_id)
    match = pattern and pattern.match(disc.serials[0])
    return match[0] if match else None


def _has_one_title_per_market(discs: Discs) -> bool:
    """Two titles in one market are an edition, a sequel or a mistake, and not translations."""
    title_keys_by_market = defaultdict(set)
    for disc in discs:
        tag = _MARKET_TAG.search(disc.release_name or "")
        for market in (tag[1] if tag else "").replace("World", "Europe").split(", "):
            title_keys_by_market[market].add(build_title_key(disc.title))
    return all(len(title_keys) == 1 for title_keys in title_keys_by_market.values())
