import pytest
from hypothesis import given
from hypothesis import strategies as st

from vitrine.catalog.sources.release_names import is_retail_name, parse_release_name
from vitrine.models.catalog import Region


@pytest.mark.parametrize(
    ("name", "expected_title"),
    [
        ("Legend of Zelda, The - Ocarina of Time (Europe)", "The Legend of Zelda: Ocarina of Time"),
        ("Schtroumpfs, Les (France) (Rev 1)", "Les Schtroumpfs"),
        ("Aigle d'Or, L' (France)[a2]", "L'Aigle d'Or"),
        ("Final Fantasy VII (France) (Disc 2)", "Final Fantasy VII"),
        ("Hey You, Pikachu! (USA)", "Hey You, Pikachu!"),
        ("Pokemon - Version Rouge (France) (SGB Enhanced)", "Pokémon: Version Rouge"),
    ],
)
def test_title_is_restored(name, expected_title):
    assert parse_release_name(name).title == expected_title


@pytest.mark.parametrize(
    ("name", "expected_regions"),
    [
        ("Ico (Germany)", (Region.PAL,)),
        ("Ico (USA, Europe) (En,Fr,De)", (Region.PAL, Region.NTSC)),
        ("Ico (World)", (Region.PAL, Region.NTSC, Region.JAP)),
        ("Ico (Japan, Asia)", (Region.JAP,)),
        ("Ico (Korea)", ()),
        ("Ico (Ocean)", (None,)),
    ],
)
def test_markets_map_to_regions(name, expected_regions):
    assert parse_release_name(name).regions == expected_regions


@pytest.mark.parametrize(
    "name",
    [
        "Star Fox 2 (Japan) (Proto 1)",
        "Rayman (Europe) (Demo)",
        "Tetris (World) (Aftermarket) (Unl)",
        "Ditris [h TT - ATX]",
        "[BIOS] Mega-CD (Europe)",
        "Dead or Alive 5 Plus - Costume (USA) (DLC)",
        "Euro Demo 42 (Europe)",
    ],
)
def test_non_retail_names_are_dropped(name):
    assert not is_retail_name(name)


@pytest.mark.parametrize(
    "name",
    [
        "Demon's Crest (USA)",
        "Doko Demo Issyo (Japan)",
        "Prototype (Europe)",
        "Street Fighter Alpha 2 (Europe) (Rev 1)",
        "Test Drive 5 (Europe)",
        "Theme Park (Europe)",
    ],
)
def test_retail_games_that_resemble_a_tag_stay(name):
    assert is_retail_name(name)


@given(st.text(alphabet="ab ,-~()[]The\x00\n"))
def test_any_name_gives_a_printable_title(name):
    assert parse_release_name(name).title.isprintable()
