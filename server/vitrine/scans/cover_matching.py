"""Finds the cover files of a directory, and the games that each one shows."""

import re
from collections import defaultdict
from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.consoles import CONSOLES, find_console_slug
from vitrine.catalog.sources.release_names import is_retail_name, parse_release_name
from vitrine.catalog.text import build_title_key, normalize_serial
from vitrine.models.catalog import Game, GameStatus, Region

IMAGE_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp"}
# libretro-thumbnails keeps screenshots and logos beside the boxes, under the same names.
IGNORED_DIRECTORIES = {"Named_Snaps", "Named_Titles", "Named_Logos"}

# libretro-thumbnails writes each of these characters as an underscore.
_UNSAFE_CHARACTERS = re.compile(r'[&*/:`<>?\\|"]')
_SLUG_BY_LIBRETRO_NAME = {
    name: console.slug for console in CONSOLES.values() for name in console.libretro_lists
}


def list_cover_files(directory: Path) -> dict[str | None, list[Path]]:
    """Group the images under `directory` by console; the key is None when no parent names one.

    Within a console the French releases come first, because a game's first image is its cover.
    """
    paths_by_console: dict[str | None, list[Path]] = defaultdict(list)
    paths = (
        path
        for path in directory.resolve().rglob("*")
        if path.suffix.lower() in IMAGE_SUFFIXES and path.parent.name not in IGNORED_DIRECTORIES
    )
    for path in sorted(paths, key=lambda path: ("(France" not in path.stem, path)):
        paths_by_console[_find_console_id(path)].append(path)
    return paths_by_console


class CoverMatcher:
    """Matches file names with the games of one console."""

    def __init__(self, games: Iterable[Game]) -> None:
        self._ids_by_name: dict[str, set[UUID]] = defaultdict(set)
        self._ids_by_serial: dict[str, set[UUID]] = defaultdict(set)
        self._ids_by_title: dict[tuple[str, Region | None], set[UUID]] = defaultdict(set)
        for game in games:
            for name in game.release_names:
                self._ids_by_name[_get_name_key(name)].add(game.id)
            for serial in game.serials:
                self._ids_by_serial[serial].add(game.id)
            for title in (game.title, *game.aliases):
                self._ids_by_title[build_title_key(title), game.region].add(game.id)

    def find_game_ids(self, file_stem: str) -> set[UUID]:
        """Try the release name, the serial, then the title with the region of the name's tags."""
        return (
            self._ids_by_name.get(_get_name_key(file_stem))
            or self._ids_by_serial.get(normalize_serial(file_stem))
            or self._find_by_title(file_stem)
        )

    def _find_by_title(self, file_stem: str) -> set[UUID]:
        if not is_retail_name(file_stem):
            return set()
        name = parse_release_name(file_stem)
        keys = [(build_title_key(name.title), region) for region in name.regions]
        return {game_id for key in keys for game_id in self._ids_by_title.get(key, ())}


async def load_cover_matcher(session: AsyncSession, console_id: str) -> CoverMatcher:
    games = await session.scalars(
        select(Game).where(Game.console_id == console_id, Game.status == GameStatus.APPROVED)
    )
    return CoverMatcher(games)


def _find_console_id(path: Path) -> str | None:
    # The repositories of libretro-thumbnails have underscores in place of spaces.
    names = (parent.name.replace("_", " ") for parent in path.parents[:2])
    slugs = (_SLUG_BY_LIBRETRO_NAME.get(name) or find_console_slug(name) for name in names)
    return next(filter(None, slugs), None)


def _get_name_key(release_name: str) -> str:
    return _UNSAFE_CHARACTERS.sub("_", release_name).casefold()
