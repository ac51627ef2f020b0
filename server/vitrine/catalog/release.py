"""The releases that every catalog source produces, and the games that they merge into."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from uuid import UUID

from vitrine.core.errors import InvalidInputError
from vitrine.models.catalog import Region

MAX_TITLE_LENGTH = 200
MIN_RELEASE_YEAR = 1970
MAX_RELEASE_YEAR = 2100


@dataclass(frozen=True, slots=True)
class Release:
    title: str
    console_id: str
    region: Region | None
    release_year: int | None = None
    barcodes: tuple[str, ...] = ()
    serials: tuple[str, ...] = ()
    aliases: tuple[str, ...] = ()
    series_name: str | None = None
    # The No-Intro or Redump name with its tags; cover files are named after it.
    release_name: str | None = None
    # Releases of one console that share a key are variants of one work.
    work_keys: tuple[str, ...] = ()
    # Within one named list, different titles are different games even if they share a serial.
    list_name: str | None = None
    # Phonetic romanization of a Japanese title, the last resort for matching.
    reading: str | None = None
    is_download_only: bool = False
    is_sold_in_france: bool = False
    # A supplement adds its facts to the game that it matches and never creates one.
    is_supplement: bool = False


@dataclass(slots=True)
class MergedGame:
    """The columns of a game that the merge reads and writes, and its barcodes."""

    id: UUID
    title: str
    region: Region | None
    work_id: UUID
    release_year: int | None = None
    series_name: str | None = None
    aliases: list[str] = field(default_factory=list)
    serials: list[str] = field(default_factory=list)
    release_names: list[str] = field(default_factory=list)
    barcodes: list[str] = field(default_factory=list)
    is_download_only: bool = False
    is_sold_in_france: bool = False
    source_row_count: int = 0
    search_keys: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class ReleaseBatch:
    """The releases of one console in a source, read on demand to bound memory."""

    console_id: str
    read_releases: Callable[[], list[Release]]


class CatalogSourceError(InvalidInputError):
    """The path does not hold the expected source, or the source is malformed."""

    def __init__(self, detail: str) -> None:
        super().__init__("invalid_catalog_source", detail)


def parse_release_year(text: str | None) -> int | None:
    """Return the year that starts `text`, or None for a partial one such as "198?"."""
    digits = (text or "")[:4]
    is_year = digits.isdecimal() and MIN_RELEASE_YEAR <= int(digits) <= MAX_RELEASE_YEAR
    return int(digits) if is_year else None


def group_into_batches(releases: Iterable[Release]) -> list[ReleaseBatch]:
    releases_by_console = defaultdict(list)
    for release in releases:
        releases_by_console[release.console_id].append(release)
    return [
        ReleaseBatch(console_id, console_releases.copy)
        for console_id, console_releases in releases_by_console.items()
    ]
