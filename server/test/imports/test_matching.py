"""Which rows match, which ask a question, and with which release."""

import pytest

from test.builders.accounts import create_user
from test.builders.catalog import create_game, create_private_game
from test.builders.imports import create_preview, load_sample
from vitrine.models.catalog import Region


async def preview_row(client, title, console="PS2", region="", **options):
    text = f"Titre;Console;Région\n{title};{console};{region}"
    return (await create_preview(client, text, **options))["rows"][0]


@pytest.mark.parametrize(
    ("title", "catalog_title"),
    [
        ("FINAL FANTASY 7", "Final Fantasy VII"),
        ("Zelda Wind Waker", "The Legend of Zelda: The Wind Waker"),
        ("Splinter Cell", "Tom Clancy's Splinter Cell"),
        ("Nightfire 007", "007: Nightfire"),
        ("Sonic 2", "Sonic The Hedgehog 2"),
        ("Sonic Colors", "Sonic Colours"),
        ("Rayman 1", "Rayman"),
        ("Rayman 3", "Rayman 3: Hoodlum Havoc"),
    ],
)
async def test_another_spelling_of_a_title_matches(client, session, title, catalog_title):
    game = await create_game(session, catalog_title, "ps2")

    row = await preview_row(client, title)

    assert (row["status"], row["game"]["id"]) == ("matched", str(game.id))


@pytest.mark.parametrize(
    ("title", "catalog_title"),
    [
        ("Sonic 3", "Sonic The Hedgehog 2"),
        ("Final Fantasy X-2", "Final Fantasy XII"),
        ("Castelvania", "Castlevania"),
        ("Tekken", "Tekken Tag Tournament"),
        ("Zelda 3", "The Legend of Zelda: A Link to the Past"),
        ("GTA 3", "Grand Theft Auto III"),
        ("Silent Hill [Demo]", "Silent Hill"),
        ("Chrono Trigger (traduction FR)", "Chrono Trigger"),
    ],
)
async def test_a_similar_title_is_only_a_candidate(client, session, title, catalog_title):
    await create_game(session, catalog_title, "ps2")

    row = await preview_row(client, title)

    assert (row["status"], row["game"]) == ("ambiguous", None)
    assert [game["title"] for game in row["candidates"]] == [catalog_title]


async def test_an_unrelated_title_is_unmatched(client, games):
    assert (await preview_row(client, "Zorglub"))["status"] == "unmatched"


async def test_a_reproduction_is_only_a_candidate(client, games):
    preview = await create_preview(client, "Title,Platform,Release type\nIco,PS2,Reproduction")

    assert preview["rows"][0]["status"] == "ambiguous"


async def test_two_works_with_one_title_ask_a_question(client, session):
    await create_game(session, "Tetris", "nes")
    await create_game(session, "Tetris", "nes")

    assert len((await preview_row(client, "Tetris", "NES"))["candidates"]) == 2


@pytest.mark.parametrize("console", ["", "Game Boy"])
async def test_a_missing_or_related_console_gives_a_candidate(client, session, console):
    await create_game(session, "Pokémon Or", "gbc")

    row = await preview_row(client, "Pokemon Or", console)

    assert [game["consoleId"] for game in row["candidates"]] == ["gbc"]


async def test_an_edition_suffix_becomes_the_edition(client, games):
    row = await preview_row(client, "Ico Platinum")

    assert (row["game"]["title"], row["edition"]) == ("Ico", "Platinum")


async def test_an_edition_in_the_catalog_title_stays_in_the_title(client, session):
    await create_game(session, "Pokémon", "ds")
    await create_game(session, "Pokémon: Platinum Version", "ds")

    row = await preview_row(client, "Pokemon Platinum", "DS")

    assert (row["game"]["title"], row["edition"]) == ("Pokémon: Platinum Version", None)


async def test_a_row_without_a_region_takes_the_default_one(client, games):
    row = await preview_row(client, "Ico", defaultRegion="NTSC")

    assert row["game"]["id"] == str(games["ico_ntsc"].id)


async def test_the_default_region_does_not_override_the_file(client, games):
    row = await preview_row(client, "Ico", region="FRA", defaultRegion="NTSC")

    assert row["game"]["id"] == str(games["ico"].id)


async def test_a_japanese_title_stays_japanese(client, session, games):
    work_id = games["ico"].work_id
    await create_game(session, "Iko no Shiro", "ps2", region=Region.JAP, work_id=work_id)

    assert (await preview_row(client, "Iko no Shiro"))["region"] == "JAP"


async def test_gameye_american_rows_can_be_treated_as_pal(client, games):
    preview = await create_preview(client, load_sample("gameye.csv"), replacesDoubtfulRegions=True)

    assert preview["rows"][1]["game"]["id"] == str(games["ico"].id)


async def test_another_users_private_game_is_not_matched(client, session):
    game = await create_private_game(session, await create_user(session))

    assert (await preview_row(client, game.title, "SNES"))["status"] == "unmatched"
