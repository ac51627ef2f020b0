import pytest

from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.fakes.clock import START_TIME
from vitrine.catalog.popularity import refresh_popularity
from vitrine.catalog.release import Release
from vitrine.catalog.search import PAGE_SIZE
from vitrine.catalog.store import store_releases
from vitrine.models.catalog import Region

OCARINA = "The Legend of Zelda: Ocarina of Time"
RELEASES = [
    Release(OCARINA, "n64", Region.PAL),
    Release("Pokémon: Version Rouge", "gb", Region.PAL),
    Release("Final Fantasy VII", "ps1", Region.PAL, aliases=("ファイナルファンタジー7",)),
    Release("Final Fantasy VIII", "ps1", Region.PAL),
    Release("Castlevania", "nes", Region.NTSC),
    Release("Mega Man X", "snes", Region.PAL),
    Release("Mega Man X", "pc", None),
    Release("Mega Man X2", "snes", Region.PAL),
    Release("Megalit", "gb", Region.PAL),
    Release("Super Mario 64", "n64", Region.PAL),
    Release("Wii Sports", "wii", Region.PAL),
    Release("Alice: Madness Returns", "ps3", Region.PAL),
    Release("Starwing", "snes", Region.PAL),
    Release("Rayman 2", "dreamcast", Region.PAL),
]


async def store_ranked(session, releases):
    await store_releases(session, releases, START_TIME)
    await refresh_popularity(session)
    await session.commit()


async def search_games(client, **params):
    response = await client.get("/games", params=params)
    assert response.status_code == 200
    return response.json()


async def search_field(client, field, **params):
    return [game[field] for game in (await search_games(client, **params))["items"]]


@pytest.fixture
async def catalog(session):
    await store_ranked(session, RELEASES)


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        ("zelda ocar", OCARINA),
        ("ocarina zelda", OCARINA),
        ("pokemon rouge", "Pokémon: Version Rouge"),
        ("final fantasy 7", "Final Fantasy VII"),
        ("final fantasy vii", "Final Fantasy VII"),
        ("rayman ii", "Rayman 2"),
        ("castelvania", "Castlevania"),
        ("zelda oc", OCARINA),
        ("mraio", "Super Mario 64"),
        ("megaman x snes", "Mega Man X"),
        ("star wing", "Starwing"),
        ("alice", "Alice: Madness Returns"),
        ("ff7", "Final Fantasy VII"),
        ("wii sports", "Wii Sports"),
        ("ocarina of time pal", OCARINA),
        ("ファイナル", "Final Fantasy VII"),
    ],
)
async def test_search_ranks_the_meant_game_first(client, catalog, query, expected_title):
    assert (await search_field(client, "title", q=query))[0] == expected_title


async def test_console_in_the_text_filters_results(client, catalog):
    assert set(await search_field(client, "consoleId", q="mega man x super nes")) == {"snes"}


async def test_bare_console_name_lists_its_games(client, catalog):
    assert await search_field(client, "title", q="dreamcast") == ["Rayman 2"]


@pytest.mark.parametrize("console", ["gb", "Game Boy"])
async def test_console_filter_takes_an_id_or_a_name(client, catalog, console):
    assert await search_field(client, "title", q="mega", console=console) == ["Megalit"]


async def test_region_filter_applies_without_text(client, catalog):
    assert await search_field(client, "title", region="NTSC") == ["Castlevania"]


async def test_empty_parameters_filter_nothing(client, catalog):
    titles = await search_field(client, "title", q="", console="", region="")

    assert len(titles) == len(RELEASES)


@pytest.mark.parametrize(("query", "expected"), [("castlevania", False), ("castelvania", True)])
async def test_response_says_whether_typos_were_corrected(client, catalog, query, expected):
    assert (await search_games(client, q=query))["isApproximate"] is expected


@pytest.mark.parametrize("query", ["zzzzqq", "zz' | !mario:* & (\\", "%zz_\x00", "?!"])
async def test_text_that_matches_nothing_gives_an_empty_page(client, catalog, query):
    assert await search_field(client, "title", q=query) == []


async def test_text_past_200_characters_is_refused(client):
    assert (await client.get("/games", params={"q": "a" * 201})).status_code == 422


async def test_pages_list_each_game_once(client, session):
    game_count = PAGE_SIZE + 5
    await store_ranked(
        session, [Release(f"Tetris {index}", "gb", Region.PAL) for index in range(game_count)]
    )

    pages = [await search_games(client, q="tetris", page=page) for page in (1, 2)]

    assert [page["hasMore"] for page in pages] == [True, False]
    assert len({game["id"] for page in pages for game in page["items"]}) == game_count


async def test_boxed_console_game_ranks_above_downloads_and_computer_software(client, session):
    await store_ranked(
        session,
        [
            Release("Lemmings", "amiga", Region.PAL),
            Release("Lemmings", "ps3", Region.PAL, is_download_only=True),
            Release("Lemmings", "snes", Region.PAL),
        ],
    )

    assert (await search_field(client, "consoleId", q="lemmings"))[0] == "snes"


async def test_work_released_in_more_regions_ranks_first(client, session):
    worldwide_releases = [Release("Space Harrier", "32x", region) for region in Region]
    await store_ranked(session, [Release("Space Ace", "snes", Region.PAL), *worldwide_releases])

    assert (await search_field(client, "title", q="space"))[0] == "Space Harrier"


async def test_owned_game_ranks_first(client, session):
    await create_game(session, "Space Ace")
    await create_copy(session, await create_user(session), await create_game(session, "Space Hulk"))
    await store_ranked(session, [])

    assert await search_field(client, "title", q="space") == ["Space Hulk", "Space Ace"]
