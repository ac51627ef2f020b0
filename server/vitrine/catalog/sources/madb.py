"""Reads the game packages of Japan's Media Arts Database: Japanese titles, years and barcodes."""

import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any
from zipfile import BadZipFile, ZipFile

from vitrine.catalog.consoles import CONSOLES
from vitrine.catalog.gtin import extract_barcodes
from vitrine.catalog.release import (
    CatalogSourceError,
    Release,
    ReleaseBatch,
    group_into_batches,
    parse_release_year,
)
from vitrine.catalog.sources.serials import list_product_codes, split_serials
from vitrine.models.catalog import Region

_ARCHIVE_PATTERN = "metadata_gm-item*.zip"
_DOWNLOAD_CARRIER = "オンライン資料"
_NODE_FIELDS = {"name", "gamePlatform", "gtin", "productID", "datePublished", "carrierType"}
_KEPT_FIELDS = _NODE_FIELDS | {"@graph", "@language", "@value"}
# Elsewhere an unmatched Japanese title would mostly duplicate a romanized one.
_CONSOLES_WITHOUT_OTHER_SOURCE = {"xbox-one"}


def list_batches(path: Path) -> list[ReleaseBatch]:
    archive_paths = [path] if path.is_file() else sorted(path.rglob(_ARCHIVE_PATTERN))
    if not archive_paths:
        raise CatalogSourceError(f"{path} has no file named {_ARCHIVE_PATTERN}")
    return group_into_batches(
        release
        for archive_path in archive_paths
        for node in _read_nodes(archive_path)
        for release in _build_releases(node)
    )


def _drop_unused_fields(node: dict[str, Any]) -> dict[str, Any]:
    return {key: value for key, value in node.items() if key in _KEPT_FIELDS}


def _read_nodes(archive_path: Path) -> Iterator[dict[str, Any]]:
    try:
        with ZipFile(archive_path) as archive:
            for member in archive.namelist():
                # The file has raw control characters in its strings.
                document = json.loads(
                    archive.read(member), strict=False, object_hook=_drop_unused_fields
                )
                yield from document["@graph"]
    except (BadZipFile, ValueError, KeyError) as error:
        raise CatalogSourceError(f"{archive_path} is not a zipped JSON-LD graph") from error


def _list_values(node: dict[str, Any], field: str) -> list[Any]:
    value = node.get(field, [])
    return value if isinstance(value, list) else [value]


def _build_releases(node: dict[str, Any]) -> Iterator[Release]:
    names = _list_values(node, "name")
    title = next((name for name in names if isinstance(name, str)), None)
    if title is None:
        return
    readings = {name["@language"]: name["@value"] for name in names if isinstance(name, dict)}
    serials = split_serials(",".join(_list_values(node, "productID")))
    # A platform can stand for several consoles: Game Boy Color is filed under Game Boy.
    for console in CONSOLES.values():
        if node.get("gamePlatform") in console.madb_platforms:
            yield Release(
                title=title,
                console_id=console.slug,
                region=Region.JAP,
                release_year=parse_release_year(node.get("datePublished")),
                barcodes=extract_barcodes(",".join(_list_values(node, "gtin"))),
                serials=(*serials, *list_product_codes(console.slug, serials)),
                reading=readings.get("ja-latn"),
                is_download_only=node.get("carrierType") == _DOWNLOAD_CARRIER,
                is_supplement=console.slug not in _CONSOLES_WITHOUT_OTHER_SOURCE,
            )
