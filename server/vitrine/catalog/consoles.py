"""Reads consoles.csv: each console's names, its aliases and the source lists that cover it."""

import csv
from dataclasses import dataclass
from importlib.resources import files

from vitrine.catalog.text import split_words


@dataclass(frozen=True)
class ConsoleDefinition:
    slug: str
    name: str
    short_name: str
    manufacturer: str
    release_year: int
    kind: str
    aliases: tuple[str, ...]
    libretro_lists: tuple[str, ...]
    mame_lists: tuple[str, ...]
    madb_platforms: tuple[str, ...]


def _split_cell(cell: str) -> tuple[str, ...]:
    return tuple(cell.split(";")) if cell else ()


def _read_definitions() -> dict[str, ConsoleDefinition]:
    text = files("vitrine.catalog").joinpath("consoles.csv").read_text(encoding="utf-8")
    return {
        row["slug"]: ConsoleDefinition(
            slug=row["slug"],
            name=row["name"],
            short_name=row["short_name"],
            manufacturer=row["manufacturer"],
            release_year=int(row["release_year"]),
            kind=row["kind"],
            aliases=_split_cell(row["aliases"]),
            libretro_lists=_split_cell(row["libretro_lists"]),
            mame_lists=_split_cell(row["mame_lists"]),
            madb_platforms=_split_cell(row["madb_platforms"]),
        )
        for row in csv.DictReader(text.splitlines())
    }


def _build_name_key(name: str) -> str:
    return "".join(split_words(name))


def list_console_names(console: ConsoleDefinition) -> list[str]:
    """Return every name of `console`, with and without its manufacturer in front."""
    names = [console.name, console.short_name, *console.aliases]
    return [*names, *(f"{console.manufacturer} {name}" for name in names)]


CONSOLES = _read_definitions()

_SLUG_BY_NAME_KEY = {
    _build_name_key(name): console.slug
    for console in CONSOLES.values()
    for name in list_console_names(console)
}


def find_console_slug(name: str) -> str | None:
    """Return the slug for a slug, name or alias, whatever its case, accents and spacing."""
    return name if name in CONSOLES else _SLUG_BY_NAME_KEY.get(_build_name_key(name))
