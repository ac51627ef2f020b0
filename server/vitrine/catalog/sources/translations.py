"""Links the translated PAL releases of a PlayStation game, which have consecutive serials."""

import re
from dataclasses import replace
from itertools import pairwise

from vitrine.catalog.release import Release
from vitrine.catalog.text import split_title_words

_PAL_SERIAL = re.compile(r"(S[CL]ES|[BU][CL]ES)-(\d{5})")
_COUNTRY_TAG = re.compile(
    r"\((France|Germany|Italy|Spain|Netherlands|Portugal|Sweden|Denmark|Norway|Finland|Poland"
    r"|Russia|Greece|Scandinavia|Belgium|Austria|Switzerland)[,)]"
)
_MIN_SHARED_WORD_LENGTH = 4
# Each country's disc in these series has its own content.
_NATIONAL_SERIES = {"singstar"}


def link_translations(releases: list[Release]) -> list[Release]:
    """Return `releases`, with one `work_key` for each run of translations."""
    index_by_serial = {
        (match[1], int(match[2])): index
        for index, release in enumerate(releases)
        if release.release_name
        and release.serials
        and (match := _PAL_SERIAL.match(release.serials[0]))
    }
    linked_releases = list(releases)
    for (prefix, number), next_serial in pairwise(sorted(index_by_serial)):
        index, next_index = index_by_serial[prefix, number], index_by_serial[next_serial]
        release, next_release = linked_releases[index], linked_releases[next_index]
        if next_serial == (prefix, number + 1) and _is_translation(release, next_release):
            work_key = release.work_key or f"{prefix}-{number}"
            linked_releases[index] = replace(release, work_key=work_key)
            linked_releases[next_index] = replace(next_release, work_key=work_key)
    return linked_releases


def _is_translation(release: Release, next_release: Release) -> bool:
    """Return whether `next_release` is for one other country and can have the same title."""
    country, next_country = _get_country(release), _get_country(next_release)
    words, next_words = (set(split_title_words(item.title)) for item in (release, next_release))
    if next_country in (None, country) or not words.isdisjoint(_NATIONAL_SERIES):
        return False
    if any(word.isdigit() for word in words ^ next_words):
        return False
    shared_words = filter(str.isalpha, words & next_words)
    return country is not None or any(len(word) >= _MIN_SHARED_WORD_LENGTH for word in shared_words)


def _get_country(release: Release) -> str | None:
    match = _COUNTRY_TAG.search(release.release_name or "")
    return match[1] if match else None
