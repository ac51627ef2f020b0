"""Reads a checkout of libretro-database: No-Intro, Redump, GameTDB, TOSEC and their metadata."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import partial
from pathlib import Path

from vitrine.catalog.consoles import CONSOLES, ConsoleDefinition
from vitrine.catalog.gtin import extract_barcodes
from vitrine.catalog.release import CatalogSourceError, Release, ReleaseBatch, parse_release_year
from vitrine.catalog.sources.clrmamepro import read_records
from vitrine.catalog.sources.release_names import is_retail_name, parse_release_name
from vitrine.catalog.sources.serials import list_product_codes, split_serials
from vitrine.catalog.sources.translations import link_translations
from vitrine.models.catalog import ConsoleKind, Region

# Dump lists are complete for a console and come first. Where a console has one, the other
# directories only add years, barcodes and other titles: their spellings would make duplicates.
_DUMP_LIST_DIRECTORIES = ("metadat/redump", "metadat/no-intro")
_OTHER_DIRECTORIES = ("metadat/gametdb", "dat", "metadat/tosec", "metadat")
_FIELDS_JOINED_BY_CRC = ("releaseyear", "serial")
# PSX Data Center gives every translation of a game the same English description.
_DESCRIPTION_LISTS = {"metadat/Sony - PlayStation", "metadat/Sony - PlayStation 2"}

_DOWNLOAD_LIST = re.compile(r"\((Digital|PSN)\)$|DSi$|no-intro/Microsoft - Xbox 360$")
# These lists are mostly add-ons; only the rows with one of these tags are games.
_XBOX_DOWNLOAD_LIST = re.compile(r"Xbox 360 \(Digital\)$|no-intro/Microsoft - Xbox 360$")
_XBOX_GAME_TAG = re.compile(r"\((XBLA|XBLIG)\)")
# PlayStation demos, Lightspan's discs for schools, and the cover discs of Xbox magazines.
_NON_RETAIL_SERIAL = re.compile(r"^(S[CL]ED|PAPX|PCPX|[BU][CL]ED|LSP-|IM-\d)")
_PLAYSTATION_DOWNLOAD_SERIAL = re.compile(r"^NP[A-Z]{2}-?\d{5}")
_WII_U_DOWNLOAD_SUFFIX = ".wua"


@dataclass(frozen=True)
class _GameList:
    path: Path
    name: str
    is_dump_list: bool


def list_batches(directory: Path) -> list[ReleaseBatch]:
    lists_by_console = {console: _find_lists(directory, console) for console in CONSOLES.values()}
    batches = [
        ReleaseBatch(console.slug, partial(_read_console, directory, console, game_lists))
        for console, game_lists in lists_by_console.items()
        if game_lists
    ]
    if not batches:
        raise CatalogSourceError(f"{directory} has no .dat file under metadat/ or dat/")
    return batches


def _find_lists(directory: Path, console: ConsoleDefinition) -> list[_GameList]:
    return [
        _GameList(path, f"{subdirectory}/{name}", subdirectory in _DUMP_LIST_DIRECTORIES)
        for name in console.libretro_lists
        for subdirectory in (*_DUMP_LIST_DIRECTORIES, *_OTHER_DIRECTORIES)
        if (path := directory / subdirectory / f"{name}.dat").is_file()
    ]


def _read_console(
    directory: Path, console: ConsoleDefinition, game_lists: list[_GameList]
) -> list[Release]:
    fields_by_crc = _read_fields_by_crc(directory, console)
    has_dump_list = console.kind != ConsoleKind.COMPUTER and any(
        game_list.is_dump_list and not _DOWNLOAD_LIST.search(game_list.name)
        for game_list in game_lists
    )
    releases: list[Release] = []
    description_by_serial: dict[str, str] = {}
    for game_list in game_lists:
        is_supplement = has_dump_list and not game_list.is_dump_list
        for record in read_records(game_list.path):
            joined_record = fields_by_crc.get(record.get("crc", ""), {}) | record
            releases.extend(_build_releases(console, game_list, joined_record, is_supplement))
            if game_list.name in _DESCRIPTION_LISTS and record.get("description"):
                description_by_serial[record.get("serial", "")] = record["description"]
    return link_translations(releases, description_by_serial)


def _read_fields_by_crc(directory: Path, console: ConsoleDefinition) -> dict[str, dict[str, str]]:
    fields_by_crc: dict[str, dict[str, str]] = defaultdict(dict)
    for field in _FIELDS_JOINED_BY_CRC:
        paths = (directory / "metadat" / field / f"{name}.dat" for name in console.libretro_lists)
        for path in filter(Path.is_file, paths):
            for record in read_records(path):
                if "crc" in record and field in record:
                    fields_by_crc[record["crc"]][field] = record[field]
    return fields_by_crc


def _is_retail_game(game_list: _GameList, name: str, record: dict[str, str]) -> bool:
    if _XBOX_DOWNLOAD_LIST.search(game_list.name) and not _XBOX_GAME_TAG.search(name):
        return False
    # Only the ROM's name keeps tags such as (Unl) and (Aftermarket).
    return (
        is_retail_name(name)
        and is_retail_name(record.get("rom_name", ""))
        and not _NON_RETAIL_SERIAL.match(record.get("serial", ""))
    )


def _build_releases(
    console: ConsoleDefinition, game_list: _GameList, record: dict[str, str], is_supplement: bool
) -> Iterator[Release]:
    name = record.get("name") or record.get("comment", "")
    if not _is_retail_game(game_list, name, record):
        return
    parsed = parse_release_name(name)
    serials = split_serials(record.get("serial", ""))
    product_codes = list_product_codes(console.slug, serials)
    is_download_only = bool(
        _DOWNLOAD_LIST.search(game_list.name)
        or _PLAYSTATION_DOWNLOAD_SERIAL.match(record.get("serial", ""))
        or record.get("rom_name", "").endswith(_WII_U_DOWNLOAD_SUFFIX)
    )
    # Since the download era, "World" stands for the Western release and Japan has its own row.
    excludes_japan = parsed.is_worldwide and (is_download_only or console.slug == "switch")
    for region in parsed.regions:
        if region is Region.JAP and excludes_japan:
            continue
        if parsed.is_reissue and "no-intro" in game_list.name and not is_download_only:
            # A reissue shows that the game is popular, but its year and serial are not the game's.
            yield Release(parsed.title, console.slug, region, is_supplement=True)
            continue
        yield Release(
            title=parsed.title,
            console_id=console.slug,
            region=region,
            release_year=parse_release_year(record.get("releaseyear")),
            barcodes=extract_barcodes(record.get("barcode", "")),
            serials=(*serials, *product_codes),
            aliases=parsed.aliases,
            release_name=name if game_list.is_dump_list else None,
            work_keys=(product_codes[0][:-1],) if product_codes else (),
            list_name=None if is_supplement else game_list.name,
            is_download_only=is_download_only,
            is_sold_in_france=parsed.is_sold_in_france and region is Region.PAL,
            is_supplement=is_supplement,
        )
