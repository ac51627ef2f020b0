import json
from zipfile import ZipFile

import pytest

from test.builders.catalog_sources import build_dat_record, read_releases, write_dat_file
from vitrine.catalog.release import CatalogSourceError
from vitrine.catalog.sources import generic_csv, libretro, madb, mame, playstation_titles
from vitrine.catalog.sources.serials import split_serials
from vitrine.models.catalog import Region

N64_LIST = "Nintendo - Nintendo 64"
PLAYSTATION_LIST = "Sony - PlayStation"


@pytest.mark.parametrize("source", [libretro, mame, madb, playstation_titles, generic_csv])
def test_wrong_directory_is_refused_by_name(source, tmp_path):
    with pytest.raises(CatalogSourceError, match=tmp_path.name):
        source.list_batches(tmp_path)


@pytest.mark.parametrize(
    ("field", "expected_serials"),
    [
        ("SCUS-94163 / SCUS-94164 (disc 2)", ("SCUS-94163", "SCUS-94164")),
        ("SNSP-AR-FRA/SFRA", ("SNSP-AR-FRA",)),
        ("00000000-00", ()),
    ],
)
def test_serial_field_yields_only_what_identifies_a_game(field, expected_serials):
    assert split_serials(field) == expected_serials


def test_libretro_joins_the_year_by_crc(tmp_path):
    write_dat_file(tmp_path, f"no-intro/{N64_LIST}", build_dat_record("Glover (Europe)"))
    year_record = '\ngame (\n\tcomment "Glover"\n\treleaseyear "1998"\n\trom ( crc 0000ABCD )\n)'
    write_dat_file(tmp_path, f"releaseyear/{N64_LIST}", year_record)

    assert [release.release_year for release in read_releases(libretro, tmp_path)] == [1998]


def test_libretro_drops_homebrew_tagged_only_in_the_rom_name(tmp_path):
    record = build_dat_record("Pogo Pete (World)", rom_name="Pogo Pete (World) (Aftermarket)")
    write_dat_file(tmp_path, f"no-intro/{N64_LIST}", record)

    assert read_releases(libretro, tmp_path) == []


def test_libretro_reissue_creates_no_game(tmp_path):
    record = build_dat_record("Sin and Punishment (Europe) (Virtual Console)")
    write_dat_file(tmp_path, f"no-intro/{N64_LIST}", record)

    assert [release.is_supplement for release in read_releases(libretro, tmp_path)] == [True]


def test_libretro_links_nintendo_releases_by_product_code(tmp_path):
    write_dat_file(
        tmp_path,
        f"no-intro/{N64_LIST}",
        build_dat_record("Star Fox 64 (USA)", serial="NFXE"),
        build_dat_record("Lylat Wars (Europe)", serial="NUS-NFXP-EUR"),
    )

    assert {release.work_keys for release in read_releases(libretro, tmp_path)} == {("NFX",)}


@pytest.mark.parametrize(
    ("list_name", "name", "serial"),
    [
        ("Sega - Dreamcast", "Dreamon Volume 3 (Europe)", "832-0020-50"),
        ("Microsoft - Xbox", "Official Xbox 50 Best Games, The (UK)", "IM-001"),
        (PLAYSTATION_LIST, "Mars Moose - Cosmic Quest 1 (USA)", "LSP-010100"),
    ],
)
def test_libretro_drops_discs_that_no_shop_sold(tmp_path, list_name, name, serial):
    write_dat_file(tmp_path, f"redump/{list_name}", build_dat_record(name, serial=serial))

    assert read_releases(libretro, tmp_path) == []


def test_libretro_marks_rows_of_a_download_list(tmp_path):
    write_dat_file(tmp_path, "no-intro/Nintendo - Wii (Digital)", build_dat_record("Lit (USA)"))

    assert [release.is_download_only for release in read_releases(libretro, tmp_path)] == [True]


def test_mame_reads_barcodes_and_the_japanese_title(tmp_path):
    (tmp_path / "neogeo.xml").write_text(
        """<softwarelist><software name="mslug"><description>Metal Slug (Jpn)</description>
        <year>199?</year><info name="alt_title" value="メタルスラッグ"/>
        <info name="barcode" value="5 030930 013257 &gt;"/></software></softwarelist>""",
        encoding="utf-8",
    )

    [release] = read_releases(mame, tmp_path)

    assert (release.region, release.release_year) == (Region.JAP, None)
    assert (release.aliases, release.barcodes) == (("メタルスラッグ",), ("05030930013257",))


def test_mame_names_a_malformed_file(tmp_path):
    (tmp_path / "snes.xml").write_text("<softwarelist><software>")

    with pytest.raises(CatalogSourceError, match=r"snes\.xml"):
        read_releases(mame, tmp_path)


def test_madb_offers_a_game_boy_package_to_both_game_boy_consoles(tmp_path):
    package = {
        "name": ["テトリス", {"@language": "ja-latn", "@value": "Tetorisu"}],
        "gamePlatform": "ゲームボーイ",
        "gtin": "T4902370-515978",
    }
    with ZipFile(tmp_path / "metadata_gm-item_json.zip", "w") as archive:
        archive.writestr("items.json", json.dumps({"@graph": [{"@id": "_:b0"}, package]}))

    releases = read_releases(madb, tmp_path)

    assert [(release.console_id, release.barcodes) for release in releases] == [
        ("gb", ("04902370515978",)),
        ("gbc", ("04902370515978",)),
    ]


def test_playstation_titles_keeps_only_games_of_the_three_regions(tmp_path):
    rows = [
        "titleId\tconceptId\tname\tregion",
        "CUSA00207_00\t200520\tBloodborne\tEP",
        "CUSA01363_00\t200520\tBloodborne\tHP",
        "CUSA01322_00\t200520\tBloodborne Alpha Test\tEP",
        "CUSA01954_00\t200520\tBloodborne Soundtrack\tEP",
    ]
    (tmp_path / "PS4_Titles.tsv").write_text("\n".join(rows))

    assert [item.serials for item in read_releases(playstation_titles, tmp_path)] == [
        ("CUSA00207",)
    ]


@pytest.mark.parametrize(
    ("name", "expected_count"),
    [
        ("Avatar: Frontiers of Pandora™", 1),
        ("For Honor Avatar 1", 0),
        ("Theme Park Simulator", 1),
        ("Powers - Dynamic Theme", 0),
        ("Urban Trial Tricky", 1),
        ("GOD EATER® 3 Trial", 0),
    ],
)
def test_playstation_titles_tells_a_game_from_an_add_on_by_its_name(tmp_path, name, expected_count):
    (tmp_path / "PS5_Titles.tsv").write_text(
        f"titleId\tconceptId\tname\tregion\nPPSA01575_00\t1\t{name}\tEP", encoding="utf-8"
    )

    assert len(read_releases(playstation_titles, tmp_path)) == expected_count
