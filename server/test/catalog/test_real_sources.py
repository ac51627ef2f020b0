import tarfile
from collections import Counter

import pytest

from vitrine.catalog.merge import ConsoleMerge
from vitrine.catalog.sources import libretro
from vitrine.models.catalog import Region

LIST_FILE_NAMES = ("Nintendo - Nintendo 64.dat", "Sony - PlayStation.dat")


@pytest.fixture(scope="module")
def games_by_console(data_directory, tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("libretro")
    with tarfile.open(data_directory / "catalog/libretro-database.tar.xz", "r|xz") as archive:
        for member in archive:
            if member.name.endswith(LIST_FILE_NAMES):
                archive.extract(member, output_directory)
    games_by_console = {}
    for batch in libretro.list_batches(output_directory / "libretro-database"):
        merge = ConsoleMerge(batch.console_id, [])
        merge.merge_releases(batch.read_releases())
        games_by_console[batch.console_id] = list(merge.games.values())
    return games_by_console


def test_nintendo_64_has_its_known_library_sizes(games_by_console):
    works = {(game.region, game.work_id) for game in games_by_console["n64"]}

    assert Counter(region for region, _ in works) == pytest.approx(
        {Region.NTSC: 296, Region.PAL: 243, Region.JAP: 196}, abs=2
    )


def test_ocarina_of_time_is_one_work_in_three_regions(games_by_console):
    games = [game for game in games_by_console["n64"] if "Ocarina" in game.title]

    assert {(game.region, game.work_id) for game in games} == {
        (region, games[0].work_id) for region in Region
    }


def test_playstation_barcodes_join_their_releases(games_by_console):
    barcode_counts = Counter(game.region for game in games_by_console["ps1"] if game.barcodes)

    assert min(barcode_counts[region] for region in Region) > 1000
