from test.builders.catalog import create_game
from test.fakes.clock import START_TIME
from vitrine.catalog.downloads import DOWNLOAD_PAGE_SIZE
from vitrine.catalog.release import Release
from vitrine.catalog.store import store_releases
from vitrine.models.catalog import Region


async def store_games(session, console_id, game_count):
    releases = [Release(f"Game {index}", console_id, Region.PAL) for index in range(game_count)]
    await store_releases(session, releases, START_TIME)
    await session.commit()


async def test_game_page_lists_the_other_releases_of_its_work(client, session):
    game = await create_game(session, "Starwing")
    await create_game(session, "Star Fox", region=Region.NTSC, work_id=game.work_id)
    await create_game(session, "Pilotwings")

    other_releases = (await client.get(f"/games/{game.id}")).json()["otherReleases"]

    assert [release["title"] for release in other_releases] == ["Star Fox"]


async def test_consoles_carry_their_aliases(client, session):
    await create_game(session)

    consoles = {item["id"]: item for item in (await client.get("/consoles")).json()["items"]}

    assert "Genesis" in consoles["mega-drive"]["aliases"]


async def test_downloads_count_the_games_of_consoles_that_have_some(client, session):
    await store_games(session, "snes", 2)

    downloads = (await client.get("/consoles/downloads")).json()["items"]

    assert [(item["consoleId"], item["gameCount"]) for item in downloads] == [("snes", 2)]


async def test_download_pages_hold_each_game_once(client, session):
    game_count = DOWNLOAD_PAGE_SIZE + 1
    await store_games(session, "gb", game_count)

    first_page = (await client.get("/consoles/gb/games")).json()
    params = {"cursor": first_page["nextCursor"]}
    last_page = (await client.get("/consoles/gb/games", params=params)).json()

    assert len({game["id"] for game in first_page["items"] + last_page["items"]}) == game_count
