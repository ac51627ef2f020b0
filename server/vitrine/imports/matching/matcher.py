"""Matches a file's entries: by exported id, by exact title, then within their console's games."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.service import is_visible_to, resolve_game_ids
from vitrine.catalog.text import build_title_key
from vitrine.core.batches import fetch_rows
from vitrine.core.sql import match_any
from vitrine.imports.entry import Entry
from vitrine.imports.matching.rules import (
    MAX_CANDIDATE_COUNT,
    CatalogGame,
    ConsoleIndex,
    Match,
    choose_release,
    list_works,
)
from vitrine.imports.titles import TitleParts, split_entry_title
from vitrine.models.catalog import Game, Region

# Collectors file the games of these consoles together.
_CONSOLE_FAMILIES = [
    {"gb", "gbc"},
    {"nes", "famicom-disk-system"},
    {"mega-drive", "mega-cd", "32x"},
    {"pc-engine", "pc-engine-cd", "supergrafx"},
    {"neo-geo-pocket", "neo-geo-pocket-color"},
    {"wonderswan", "wonderswan-color"},
    {"msx", "msx2"},
]


@dataclass
class MatchedEntry:
    entry: Entry
    parts: TitleParts
    # The keys of the whole title, and of the title without its edition and region.
    title_keys: tuple[str, str]
    match: Match = field(default_factory=Match)
    # The catalog's title has the edition in it, as in "Xenoblade Chronicles: Definitive Edition".
    is_edition_in_title: bool = False

    def get_region(self) -> Region:
        return self.entry.region or self.parts.region or Region.PAL

    def needs_search(self) -> bool:
        return self.entry.skip_reason is None and self.match.game is None


async def match_entries(
    session: AsyncSession, owner_id: UUID, entries: Sequence[Entry]
) -> list[MatchedEntry]:
    """Also moves the edition and the region that a title carries into their own fields."""
    items = await asyncio.to_thread(lambda: [_prepare_entry(entry) for entry in entries])
    exported_ids = {entry.exported_game_id for entry in entries if entry.exported_game_id}
    current_ids = await resolve_game_ids(session, exported_ids)
    is_named = or_(
        match_any(Game.title_key, {key for item in items for key in item.title_keys}),
        match_any(Game.id, current_ids.values()),
    )
    namesakes = await _load_games(session, owner_id, is_named)
    await asyncio.to_thread(_match_exactly, items, namesakes, current_ids)

    items_by_console = defaultdict(list)
    for item in items:
        if item.needs_search() and item.entry.console_id:
            items_by_console[item.entry.console_id].append(item)
    for console_id, console_items in items_by_console.items():
        games = await _load_games(session, owner_id, Game.console_id == console_id)
        await asyncio.to_thread(_match_within_console, console_items, games)

    await asyncio.to_thread(_complete_entries, items)
    return items


def _prepare_entry(entry: Entry) -> MatchedEntry:
    parts = split_entry_title(entry)
    return MatchedEntry(entry, parts, (build_title_key(entry.title), build_title_key(parts.name)))


async def _load_games(
    session: AsyncSession, owner_id: UUID, condition: ColumnElement[bool]
) -> list[CatalogGame]:
    statement = select(
        Game.id,
        Game.title,
        Game.title_key,
        Game.aliases,
        func.array_to_string(Game.search_keys, " "),
        Game.console_id,
        Game.region,
        Game.work_id,
        Game.is_download_only,
        Game.popularity,
    ).where(condition, is_visible_to(owner_id))
    rows = await fetch_rows(session, statement)
    return await asyncio.to_thread(lambda: [CatalogGame(*row) for row in rows])


def _match_exactly(
    items: Sequence[MatchedEntry], games: Sequence[CatalogGame], current_ids: dict[UUID, UUID]
) -> None:
    game_by_id = {game.id: game for game in games}
    games_by_key = defaultdict(list)
    for game in games:
        games_by_key[game.title_key].append(game)
    for item in filter(MatchedEntry.needs_search, items):
        exported_id = item.entry.exported_game_id
        if exported_id and (exported_game := game_by_id.get(current_ids[exported_id])):
            item.match, item.is_edition_in_title = Match(exported_game), True
            continue
        for title_key in item.title_keys:
            match = _match_namesakes(item, games_by_key[title_key])
            if match.game:
                item.match, item.is_edition_in_title = match, title_key == item.title_keys[0]
                break
            if not item.match.candidates:
                item.match = match


def _match_namesakes(item: MatchedEntry, games: Sequence[CatalogGame]) -> Match:
    """A namesake on a related console, or on any when the row's is unknown, is a candidate."""
    console_id, region = item.entry.console_id, item.get_region()
    if own_games := [game for game in games if game.console_id == console_id]:
        return choose_release(own_games, region)
    if console_id:
        family = next((family for family in _CONSOLE_FAMILIES if console_id in family), set())
        games = [game for game in games if game.console_id in family]
    ranked_games = sorted(games, key=lambda game: (game.region != region, -game.popularity))
    return Match(candidates=list_works(ranked_games)[:MAX_CANDIDATE_COUNT])


def _match_within_console(items: Sequence[MatchedEntry], games: Sequence[CatalogGame]) -> None:
    index = ConsoleIndex(games)
    match_by_query: dict[tuple[str, Region], Match] = {}
    for item in items:
        query = (item.parts.name, item.get_region())
        if query not in match_by_query:
            match_by_query[query] = index.match_title(*query)
        match = match_by_query[query]
        candidates = list_works([*item.match.candidates, *match.candidates])
        item.match = match if match.game else Match(candidates=candidates[:MAX_CANDIDATE_COUNT])


def _complete_entries(items: Sequence[MatchedEntry]) -> None:
    for item in items:
        entry, parts, game = item.entry, item.parts, item.match.game
        entry.game_title = parts.name
        if not item.is_edition_in_title:
            entry.edition = entry.edition or parts.edition
        entry.region = entry.region or parts.region
        if entry.region is None and item.match.is_japanese:
            entry.region = Region.JAP
        if game and entry.is_unofficial:
            item.match = Match(candidates=[game])
