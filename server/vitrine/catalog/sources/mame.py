"""Reads MAME's software lists, the XML files of its hash directory."""

from collections.abc import Iterator
from functools import partial
from pathlib import Path
from xml.etree.ElementTree import Element, ParseError, iterparse

from vitrine.catalog.consoles import CONSOLES, ConsoleDefinition
from vitrine.catalog.gtin import extract_barcodes
from vitrine.catalog.release import CatalogSourceError, Release, ReleaseBatch, parse_release_year
from vitrine.catalog.sources.release_names import is_retail_name, parse_release_name
from vitrine.catalog.sources.serials import list_product_codes, split_serials
from vitrine.models.catalog import ConsoleKind, Region

_NON_RETAIL_PUBLISHERS = {"<homebrew>", "<unlicensed>", "bootleg", "hack", "<doujin>"}


def list_batches(directory: Path) -> list[ReleaseBatch]:
    path_by_list_name = {path.stem: path for path in sorted(directory.rglob("*.xml"))}
    batches = []
    for console in CONSOLES.values():
        paths = [
            path_by_list_name[name] for name in console.mame_lists if name in path_by_list_name
        ]
        if paths:
            batches.append(ReleaseBatch(console.slug, partial(_read_console, console, paths)))
    if not batches:
        raise CatalogSourceError(f"{directory} has no software list such as hash/snes.xml")
    return batches


def _read_console(console: ConsoleDefinition, paths: list[Path]) -> list[Release]:
    releases: list[Release] = []
    for path in paths:
        try:
            for _, element in iterparse(path):
                if element.tag == "software":
                    releases.extend(_build_releases(console, path.stem, element))
                    element.clear()
        except ParseError as error:
            raise CatalogSourceError(f"{path} is not valid XML: {error}") from error
    return releases


def _build_releases(
    console: ConsoleDefinition, list_name: str, software: Element
) -> Iterator[Release]:
    name = software.findtext("description", "")
    if not is_retail_name(name) or software.findtext("publisher") in _NON_RETAIL_PUBLISHERS:
        return
    # The Neo Geo list follows arcade naming, which puts " / " between a game's two titles.
    parsed = parse_release_name(name.replace(" / ", " ~ ") if list_name == "neogeo" else name)
    info = {element.get("name"): element.get("value", "") for element in software.iter("info")}
    serials = split_serials(info.get("serial", ""))
    alternative_title = parse_release_name(info.get("alt_title", "")).title
    # No-Intro and Redump list a console's whole library, so an unmatched row is a spelling variant.
    is_supplement = console.kind != ConsoleKind.COMPUTER and bool(console.libretro_lists)
    parent_name = software.get("cloneof") or software.get("name")
    # Computer lists also use `cloneof` to group unrelated disks, such as a magazine's issues.
    work_keys = () if console.kind == ConsoleKind.COMPUTER else (f"{list_name}:{parent_name}",)
    for region in parsed.regions:
        yield Release(
            title=parsed.title,
            console_id=console.slug,
            region=region,
            release_year=parse_release_year(software.findtext("year")),
            barcodes=extract_barcodes(info.get("barcode") or info.get("gtin", "")),
            serials=(*serials, *list_product_codes(console.slug, serials)),
            aliases=(*parsed.aliases, alternative_title),
            work_keys=work_keys,
            list_name=None if is_supplement else list_name,
            is_sold_in_france=parsed.is_sold_in_france and region is Region.PAL,
            is_supplement=is_supplement or parsed.is_reissue,
        )
