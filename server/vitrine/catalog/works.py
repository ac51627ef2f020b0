"""Groups one console's games into works, whose releases share an id, a series and a title."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from uuid import UUID

from vitrine.catalog.release import MergedGame
from vitrine.catalog.text import build_search_keys, build_title_key
from vitrine.models.catalog import Region


def link_works(games: Mapping[UUID, MergedGame], work_keys: Iterable[tuple[str, UUID]]) -> None:
    """Unite the works of games with one title or one `(work key, game id)` key. None is split."""
    releases_by_work_id = defaultdict(list)
    for game in games.values():
        releases_by_work_id[game.work_id].append(game)
    links = [
        *((("title", build_title_key(game.title)), game) for game in games.values()),
        *((("source", work_key), games[game_id]) for work_key, game_id in work_keys),
    ]
    first_game_by_key: dict[tuple[str, str], MergedGame] = {}
    for key, game in links:
        first_game = first_game_by_key.setdefault(key, game)
        kept_id, dropped_id = sorted((first_game.work_id, game.work_id))
        if kept_id != dropped_id and _can_unite(
            releases_by_work_id[kept_id], releases_by_work_id[dropped_id]
        ):
            for moved_game in releases_by_work_id.pop(dropped_id):
                moved_game.work_id = kept_id
                releases_by_work_id[kept_id].append(moved_game)
    for releases in releases_by_work_id.values():
        _share_names(releases)


def _can_unite(releases: list[MergedGame], other_releases: list[MergedGame]) -> bool:
    """Only PAL has language variants: two American or two Japanese games are two works.

    This also stops one wrong link in a source from chaining unrelated games.
    """
    regions, other_regions = ({game.region for game in work} for work in (releases, other_releases))
    return (regions & other_regions).isdisjoint({Region.NTSC, Region.JAP})


def _share_names(releases: list[MergedGame]) -> None:
    """Let the American title find its counterparts: "Star Fox" finds the PAL "Starwing"."""
    series_name = min(filter(None, (game.series_name for game in releases)), default=None)
    american_titles = [game.title for game in releases if game.region is Region.NTSC]
    for game in releases:
        game.series_name = game.series_name or series_name
        titles = [game.title, *game.aliases, game.series_name]
        if game.is_sold_in_france or game.region is Region.JAP:
            titles += american_titles
        game.search_keys = build_search_keys(dict.fromkeys(titles))
