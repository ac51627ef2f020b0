"""Merges releases into the games of one console, in memory: by serial, barcode, then title."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID, uuid5

from vitrine.catalog.gtin import normalize_barcode
from vitrine.catalog.readings import build_sound_key
from vitrine.catalog.release import MAX_TITLE_LENGTH, MergedGame, Release
from vitrine.catalog.series import find_series_name
from vitrine.catalog.text import build_title_key, clean_title, normalize_serial
from vitrine.catalog.works import link_works
from vitrine.models.catalog import Region

_GAME_ID_NAMESPACE = UUID("6f0c2a0e-3b0b-4d53-9a55-1c1f5d7c9e41")
_MIN_SERIAL_LENGTH = 4
_MIN_SOUND_KEY_LENGTH = 5


class ConsoleMerge:
    """The games of one console, indexed by everything that can identify a release."""

    def __init__(self, console_id: str, games: Iterable[MergedGame]) -> None:
        self.console_id = console_id
        self.games: dict[UUID, MergedGame] = {}
        self._games_by_identifier: dict[tuple[str, str], dict[UUID, MergedGame]] = defaultdict(dict)
        self._title_key_by_list_and_game: dict[tuple[str, UUID], str] = {}
        for game in games:
            self._add_game(game)

    def merge_releases(self, releases: Sequence[Release]) -> list[UUID | None]:
        """Return the game of each release; None for a blank title or an unmatched supplement."""
        game_ids: list[UUID | None] = [None] * len(releases)
        # Rows that create regional games go first, so that vaguer rows have a game to match.
        for index, release in sorted(
            enumerate(releases), key=lambda item: (item[1].is_supplement, item[1].region is None)
        ):
            game_ids[index] = self._merge_release(release)
        for game_id, row_count in Counter(filter(None, game_ids)).items():
            game = self.games[game_id]
            game.source_row_count = max(game.source_row_count, row_count)
        work_keys = [
            (work_key, game_id)
            for release, game_id in zip(releases, game_ids, strict=True)
            if game_id
            for work_key in release.work_keys
        ]
        link_works(self.games, work_keys)
        return game_ids

    def _merge_release(self, release: Release) -> UUID | None:
        title = clean_title(release.title)
        title_key = build_title_key(title)
        if not title_key or len(title) > MAX_TITLE_LENGTH:
            return None
        game = self.find_game(release)
        if game is None:
            if release.is_supplement:
                return None
            game_id = uuid5(_GAME_ID_NAMESPACE, f"{self.console_id}/{release.region}/{title_key}")
            game = MergedGame(game_id, title, release.region, work_id=game_id)
            game.series_name = find_series_name(title)
            game.is_download_only = release.is_download_only
            self._add_game(game)
        if release.list_name:
            self._title_key_by_list_and_game.setdefault((release.list_name, game.id), title_key)
        self._add_titles(game, (title, *release.aliases))
        self._add_facts(game, release)
        return game.id

    def find_game(self, release: Release) -> MergedGame | None:
        title_key = build_title_key(release.title)
        same_title = self._list_games(release, "title", [title_key])
        for kind, values in (("serial", _list_serials(release)), ("gtin", _list_gtins(release))):
            candidates = [
                game
                for game in self._list_games(release, kind, values)
                if game.region == release.region
                and not self._is_other_row(release, title_key, game)
            ]
            if confirmed := [game for game in candidates if game in same_title]:
                return confirmed[0]
            if len(candidates) == 1:
                return candidates[0]
        if same_title:
            return same_title[0]
        return self._find_by_alias(release) or self._find_by_reading(release)

    def _is_other_row(self, release: Release, title_key: str, game: MergedGame) -> bool:
        """Return whether the release's own list already named `game` with a different title."""
        list_and_game = (release.list_name or "", game.id)
        return self._title_key_by_list_and_game.get(list_and_game, title_key) != title_key

    def _find_by_alias(self, release: Release) -> MergedGame | None:
        if release.list_name:
            return None
        candidates = self._list_games(release, "title", map(build_title_key, release.aliases))
        return candidates[0] if len(candidates) == 1 else None

    def _find_by_reading(self, release: Release) -> MergedGame | None:
        sound_key = build_sound_key(release.reading) if release.reading else ""
        if len(sound_key) < _MIN_SOUND_KEY_LENGTH:
            return None
        candidates = self._list_games(release, "sound", [sound_key])
        return candidates[0] if len(candidates) == 1 else None

    def _list_games(self, release: Release, kind: str, values: Iterable[str]) -> list[MergedGame]:
        """Return the games with one of `values`, in the release's region or else without one."""
        games: dict[UUID, MergedGame] = {}
        for value in values:
            games |= self._games_by_identifier.get((kind, value), {})
        ordered_games = [games[game_id] for game_id in sorted(games)]
        return [game for game in ordered_games if game.region == release.region] or [
            game for game in ordered_games if game.region is None or release.region is None
        ]

    def _index_game(self, game: MergedGame, kind: str, values: Iterable[str]) -> None:
        for value in values:
            self._games_by_identifier[kind, value][game.id] = game

    def _add_game(self, game: MergedGame) -> None:
        self.games[game.id] = game
        self._index_game(game, "title", map(build_title_key, (game.title, *game.aliases)))
        self._index_game(game, "serial", game.serials)
        self._index_game(game, "gtin", game.barcodes)
        if game.region is Region.JAP:
            self._index_game(game, "sound", [build_sound_key(game.title)])

    def _add_titles(self, game: MergedGame, titles: Iterable[str]) -> None:
        for title in filter(None, map(clean_title, titles)):
            if title == game.title or len(title) > MAX_TITLE_LENGTH:
                continue
            title_key = build_title_key(title)
            namesakes = self._games_by_identifier.get(("title", title_key), {}).values()
            if title_key == build_title_key(game.title):
                # No-Intro and Redump strip accents: "Pokémon" replaces "Pokemon".
                game.title = max(game.title, title, key=_count_accents)
            elif title_key and all(other.region != game.region for other in namesakes):
                game.aliases.append(title)
                self._index_game(game, "title", [title_key])

    def _add_facts(self, game: MergedGame, release: Release) -> None:
        # A download that shares a boxed game's title came out later, under another serial.
        if release.is_download_only and not game.is_download_only:
            return
        game.release_year = game.release_year or release.release_year
        game.series_name = game.series_name or release.series_name
        if not release.is_supplement:
            game.region = game.region or release.region
            game.is_download_only = release.is_download_only
            game.is_sold_in_france |= release.is_sold_in_france
        _extend_unique(game.release_names, filter(None, [release.release_name]))
        _extend_unique(game.serials, _list_serials(release))
        _extend_unique(game.barcodes, _list_gtins(release))
        self._index_game(game, "serial", game.serials)
        self._index_game(game, "gtin", game.barcodes)


def _list_serials(release: Release) -> list[str]:
    serials = map(normalize_serial, release.serials)
    return [serial for serial in serials if len(serial) >= _MIN_SERIAL_LENGTH]


def _list_gtins(release: Release) -> list[str]:
    return [gtin for barcode in release.barcodes if (gtin := normalize_barcode(barcode))]


def _count_accents(title: str) -> int:
    return sum("À" <= character <= "ſ" for character in title)


def _extend_unique(values: list[str], new_values: Iterable[str]) -> None:
    for value in new_values:
        if value not in values:
            values.append(value)
