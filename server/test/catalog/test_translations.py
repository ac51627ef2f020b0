import pytest

from test.builders.catalog_sources import build_dat_record, write_dat_file
from vitrine.catalog.merge import ConsoleMerge
from vitrine.catalog.sources import libretro

PLAYSTATION_LIST = "Sony - PlayStation"


@pytest.fixture
def count_works(tmp_path):
    def count_listed_works(list_name, discs, description_by_serial=None):
        records = (build_dat_record(name, serial=serial) for name, serial in discs)
        write_dat_file(tmp_path, f"redump/{list_name}", *records)
        descriptions = (
            build_dat_record("Any title (Europe)", serial=serial, description=description)
            for serial, description in (description_by_serial or {}).items()
        )
        write_dat_file(tmp_path, list_name, *descriptions)
        [batch] = libretro.list_batches(tmp_path)
        merge = ConsoleMerge(batch.console_id, [])
        merge.merge_releases(batch.read_releases())
        return len({game.work_id for game in merge.games.values()})

    return count_listed_works


def test_consecutive_playstation_serials_link_translations(count_works):
    discs = [
        ("Broken Sword (Europe)", "SLES-00101"),
        ("Broken Sword - Il Segreto (Italy)", "SLES-00102"),
        ("Chevaliers de Baphomet, Les (France)", "SLES-00103"),
    ]

    assert count_works(PLAYSTATION_LIST, discs) == 1


def test_consecutive_serials_of_two_european_discs_link_nothing(count_works):
    discs = [("Tekken 3 (Europe)", "SLES-00100"), ("Broken Sword (Europe)", "SLES-00101")]

    assert count_works(PLAYSTATION_LIST, discs) == 2


def test_different_descriptions_overrule_consecutive_serials(count_works):
    discs = [("Spider-Man (Italy)", "SLES-02889"), ("Dinosaure (France)", "SLES-02890")]
    descriptions = {"SLES-02889": "Swing through New York.", "SLES-02890": "Lead the herd."}

    assert count_works(PLAYSTATION_LIST, discs, descriptions) == 2


def test_one_description_links_distant_serials(count_works):
    discs = [("Hogs of War (Europe)", "SLES-01041"), ("Cochons de Guerre (France)", "SLES-02766")]
    descriptions = dict.fromkeys(["SLES-01041", "SLES-02766"], "Pigs go to war.")

    assert count_works(PLAYSTATION_LIST, discs, descriptions) == 1


@pytest.mark.parametrize(
    ("list_name", "serial", "french_serial"),
    [("Microsoft - Xbox", "EA-125", "EA-125"), ("Sega - Dreamcast", "T-368D-05", "T-368D-09")],
)
def test_one_title_id_links_translations(count_works, list_name, serial, french_serial):
    discs = [("Godfather, The (Europe)", serial), ("Parrain, Le (France)", french_serial)]

    assert count_works(list_name, discs) == 1


def test_two_titles_in_one_market_stay_apart_despite_their_title_id(count_works):
    discs = [
        ("Grand Theft Auto IV (Europe)", "TT-2034"),
        ("Episodes from Liberty City (World)", "TT-2034"),
    ]

    assert count_works("Microsoft - Xbox 360", discs) == 2
