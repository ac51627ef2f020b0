"""Decides which game a title means. Only equal titles match; similar ones become candidates."""

import re
from collections import Counter, defaultdict
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, field
from functools import cached_property
from uuid import UUID

from rapidfuzz import fuzz, process

from vitrine.catalog.text import build_title_key
from vitrine.imports.titles import is_unofficial, split_essential_words
from vitrine.models.catalog import Region

MAX_CANDIDATE_COUNT = 4

_MIN_CANDIDATE_SCORE = 72
_MIN_SPELLING_SCORE = 75
_SHORTLIST_SIZE = 25
# A word that more games than this share says little, and is slow to count.
_MAX_GAMES_PER_WORD = 1500
_SUBSET_WEIGHT = 0.8
_OTHER_NUMBER_PENALTY = 7
_POPULARITY_WEIGHT = 0.2
_SUBTITLE_SEPARATOR = re.compile(r": | - ")


@dataclass(eq=False)
class CatalogGame:
    id: UUID
    title: str
    title_key: str
    aliases: Sequence[str]
    # Separated by spaces.
    search_keys: str
    console_id: str
    region: Region | None
    work_id: UUID
    is_download_only: bool
    popularity: int

    @cached_property
    def spellings(self) -> list[list[str]]:
        """The essential words of the title, then those of each alias."""
        return [split_essential_words(title) for title in (self.title, *self.aliases)]


@dataclass(frozen=True)
class Match:
    """One certain game, or candidates with the likeliest first, or neither."""

    game: CatalogGame | None = None
    candidates: list[CatalogGame] = field(default_factory=list)
    # The title is known only from Japanese releases.
    is_japanese: bool = False


def choose_release(games: Sequence[CatalogGame], region: Region) -> Match:
    """Choose among games that have the requested title. Two works that fit as well are a doubt."""

    def rank_game(game: CatalogGame) -> tuple[bool, bool, bool]:
        return game.is_download_only, game.region != region, game.region == Region.JAP

    if not games:
        return Match()
    works = list_works(sorted(games, key=lambda game: (rank_game(game), -game.popularity, game.id)))
    best_game, *other_games = works
    if any(rank_game(game) == rank_game(best_game) for game in other_games):
        return Match(candidates=works[:MAX_CANDIDATE_COUNT])
    return Match(best_game, is_japanese=all(game.region == Region.JAP for game in games))


def list_works(games: Iterable[CatalogGame]) -> list[CatalogGame]:
    """Keep the first release of each work."""
    game_by_work: dict[UUID, CatalogGame] = {}
    for game in games:
        game_by_work.setdefault(game.work_id, game)
    return list(game_by_work.values())


class ConsoleIndex:
    """The games of one console, for the titles that have no exact match."""

    def __init__(self, games: Iterable[CatalogGame]) -> None:
        self._games = sorted(games, key=lambda game: (len(game.title_key), game.id))
        self._title_keys = [game.title_key for game in self._games]
        self._indexes_by_word: dict[str, list[int]] = defaultdict(list)
        for index, game in enumerate(self._games):
            for word in game.search_keys.split():
                self._indexes_by_word[word].append(index)

    def match_title(self, title: str, region: Region) -> Match:
        words = split_essential_words(title)
        shortlist = self._build_shortlist(title, words)
        for is_same_title in _EQUIVALENCES:
            if games := [game for game in shortlist if is_same_title(words, game)]:
                return choose_release(games, region)
        candidates = list_works(_rank_candidates(words, shortlist))
        return Match(candidates=candidates[:MAX_CANDIDATE_COUNT])

    def _build_shortlist(self, title: str, words: list[str]) -> list[CatalogGame]:
        postings = [self._indexes_by_word.get(word, []) for word in dict.fromkeys(words)]
        word_counts: Counter[int] = Counter()
        # Ties keep their insertion order: the rarest word first, then the shortest title.
        for indexes in sorted(postings, key=len):
            if len(indexes) <= _MAX_GAMES_PER_WORD:
                word_counts.update(indexes)
        sharing_words = [index for index, _ in word_counts.most_common(_SHORTLIST_SIZE)]
        similarly_spelled = process.extract(
            build_title_key(title),
            self._title_keys,
            scorer=fuzz.ratio,
            score_cutoff=_MIN_SPELLING_SCORE,
            limit=_SHORTLIST_SIZE,
        )
        shortlist = {*sharing_words, *(index for *_, index in similarly_spelled)}
        return [self._games[index] for index in sorted(shortlist)]


def _has_same_title(words: list[str], game: CatalogGame) -> bool:
    return "".join(words) == "".join(game.spellings[0])


def _has_same_words(words: list[str], game: CatalogGame) -> bool:
    """An alias, or another word order: "Nightfire 007"."""
    return any(sorted(words) == sorted(spelling) for spelling in game.spellings)


def _lacks_only_subtitle(words: list[str], game: CatalogGame) -> bool:
    """A numbered episode needs no subtitle: "Rayman 3" is "Rayman 3: Hoodlum Havoc"."""
    if len(words) < 2 or not words[-1].isdigit():
        return False
    main_title = _SUBTITLE_SEPARATOR.split(game.title)[0]
    return words == split_essential_words(main_title) and not is_unofficial(game.title)


_EQUIVALENCES: list[Callable[[list[str], CatalogGame], bool]] = [
    _has_same_title,
    _has_same_words,
    _lacks_only_subtitle,
]


def _has_every_word(words: list[str], game: CatalogGame) -> bool:
    """Numbers aside. Search keys include abbreviations, as in "GTA 3"."""
    names = {word for word in words if not word.isdigit()}
    return bool(names) and names <= set(game.search_keys.split())


def _score_similarity(words: list[str], spelling: list[str], *, has_every_word: bool) -> float:
    """Return up to 100; with `has_every_word`, always enough for a candidate."""
    text, other_text = " ".join(words), " ".join(spelling)
    spelling_score = fuzz.ratio(text, other_text)
    has_shared_words = len(set(words) & set(spelling)) > 1
    overlap_score = fuzz.token_set_ratio(text, other_text) if has_shared_words else 0
    subset_score = 100 if has_every_word else overlap_score
    blended_score = _SUBSET_WEIGHT * subset_score + (1 - _SUBSET_WEIGHT) * spelling_score
    has_other_number = set(filter(str.isdigit, words)) != set(filter(str.isdigit, spelling))
    return max(spelling_score, blended_score) - _OTHER_NUMBER_PENALTY * has_other_number


def _rank_candidates(words: list[str], games: list[CatalogGame]) -> list[CatalogGame]:
    """Keep the similar games. Among them, "Mario 64" more likely means the popular one."""
    rank_by_game = {}
    for game in games:
        has_every_word = _has_every_word(words, game)
        score = max(
            _score_similarity(words, spelling, has_every_word=has_every_word)
            for spelling in game.spellings
        )
        if score >= _MIN_CANDIDATE_SCORE:
            rank_by_game[game] = (has_every_word, score + _POPULARITY_WEIGHT * game.popularity)
    return sorted(rank_by_game, key=lambda game: rank_by_game[game], reverse=True)
