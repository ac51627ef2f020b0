from copy import deepcopy
from dataclasses import replace

from hypothesis import given
from hypothesis import strategies as st

from vitrine.catalog.merge import ConsoleMerge
from vitrine.catalog.release import Release
from vitrine.models.catalog import Region


def build_release(title, region=Region.PAL, **fields):
    return Release(title, "ps1", region, **fields)


def merge_releases(*releases):
    """Return the game of each release."""
    merge = ConsoleMerge("ps1", [])
    return [merge.games.get(game_id) for game_id in merge.merge_releases(releases)]


def test_revisions_and_discs_become_one_game_with_every_serial():
    game, same_game = merge_releases(
        build_release("Final Fantasy VII", serials=("SCES-00868",)),
        build_release("Final Fantasy 7", serials=("SCES-10868",)),
    )

    assert same_game is game
    assert game.serials == ["SCES00868", "SCES10868"]


def test_same_serial_makes_another_title_an_alias():
    game, _ = merge_releases(
        build_release("Biohazard", Region.JAP, serials=("SLPS-00222",)),
        build_release("バイオハザード", Region.JAP, serials=("SLPS 00222",)),
    )

    assert game.aliases == ["バイオハザード"]


def test_same_barcode_merges_different_titles():
    game, same_game = merge_releases(
        build_release("Crash Bandicoot", barcodes=("711719628927",)),
        build_release("Crash Bandicoot Platinum", barcodes=("0711719628927",)),
    )

    assert same_game is game


def test_different_titles_of_one_list_stay_apart_despite_a_shared_serial():
    game, other_game = merge_releases(
        build_release("Red Version", serials=("DMG-APAU",), list_name="no-intro"),
        build_release("Version Rouge", serials=("DMG-APAU",), list_name="no-intro"),
    )

    assert other_game is not game


def test_regional_releases_are_games_of_one_work():
    pal_game, ntsc_game = merge_releases(build_release("Ico"), build_release("Ico", Region.NTSC))

    assert pal_game.id != ntsc_game.id
    assert pal_game.work_id == ntsc_game.work_id


def test_work_key_links_different_titles():
    game, translation = merge_releases(
        build_release("Rugrats", work_keys=("NRG",)),
        build_release("Les Razmoket", work_keys=("NRG",)),
    )

    assert translation.work_id == game.work_id


def test_two_american_games_never_become_one_work():
    game, other_game = merge_releases(
        build_release("ActRaiser", Region.NTSC, work_keys=("wrong",)),
        build_release("SimCity", Region.NTSC, work_keys=("wrong",)),
    )

    assert other_game.work_id != game.work_id


def test_american_title_finds_the_japanese_release():
    _, japanese_game = merge_releases(
        build_release("Ape Escape", Region.NTSC, work_keys=("ape",)),
        build_release("Saru! Get You!", Region.JAP, work_keys=("ape",)),
    )

    assert "escape" in japanese_game.search_keys


def test_release_without_a_region_joins_the_regional_game():
    regionless_game, game = merge_releases(build_release("Myst", None), build_release("Myst"))

    assert regionless_game is game


def test_unmatched_supplement_creates_no_game():
    assert merge_releases(build_release("Myst", is_supplement=True)) == [None]


def test_phonetic_reading_matches_the_romanized_title():
    game, same_game = merge_releases(
        build_release("Devil May Cry", Region.JAP),
        build_release(
            "デビル メイ クライ", Region.JAP, reading="Debiru mei kurai", is_supplement=True
        ),
    )

    assert same_game is game


def test_accented_spelling_replaces_the_stripped_one():
    game, _ = merge_releases(build_release("Asterix"), build_release("Astérix"))

    assert game.title == "Astérix"


def test_download_of_a_boxed_game_leaves_it_boxed():
    _, game = merge_releases(
        build_release("Daxter", is_download_only=True), build_release("Daxter")
    )

    assert not game.is_download_only


release_lists = st.lists(
    st.builds(
        build_release,
        st.sampled_from(["Ico", "ICO", "Rez", "Okami", "Ōkami", "?"]),
        st.sampled_from([Region.PAL, Region.JAP, None]),
        release_year=st.sampled_from([None, 2001, 2002]),
        serials=st.sampled_from([(), ("SCES-1",), ("SCES-2",)]),
        work_keys=st.sampled_from([(), ("a",)]),
        list_name=st.sampled_from([None, "redump"]),
    ),
    max_size=12,
)


@given(release_lists)
def test_merging_the_same_releases_again_keeps_every_game_id(releases):
    merge = ConsoleMerge("ps1", [])
    merge.merge_releases(releases)

    second_merge = ConsoleMerge("ps1", deepcopy(list(merge.games.values())))
    second_merge.merge_releases(releases)

    assert second_merge.games.keys() == merge.games.keys()


@given(release_lists)
def test_merging_by_title_does_not_depend_on_the_order(releases):
    releases = [replace(release, serials=()) for release in releases]

    game_ids, reversed_ids = (
        {game.id for game in merge_releases(*ordered) if game}
        for ordered in (releases, releases[::-1])
    )

    assert game_ids == reversed_ids
