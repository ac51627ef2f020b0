import pytest

from test.builders.catalog import create_game, create_private_game
from test.fakes.clock import START_TIME
from vitrine.catalog.private_games import approve_game, reject_game
from vitrine.catalog.store import store_consoles
from vitrine.core.errors import ConflictError

NEW_GAME = {"title": "Chasse au trésor", "consoleId": "snes", "region": "PAL"}
LIST_PATHS = ["/games?q=chasse", "/games/barcode/12345678", "/consoles/snes/games"]


@pytest.fixture
async def game_id(client, session):
    await store_consoles(session)
    await session.commit()
    return (await client.post("/games", json=NEW_GAME | {"barcode": "12345678"})).json()["id"]


async def list_ids(client, path):
    return [game["id"] for game in (await client.get(path)).json()["items"]]


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_created_game_is_listed_only_for_its_creator(client, other_client, game_id, path):
    assert (await list_ids(client, path), await list_ids(other_client, path)) == ([game_id], [])


async def test_another_user_cannot_open_a_private_game(other_client, game_id):
    assert (await other_client.get(f"/games/{game_id}")).status_code == 404


async def test_creating_a_game_twice_returns_the_same_one(client, game_id):
    assert (await client.post("/games", json=NEW_GAME)).json()["id"] == game_id


async def test_creating_a_game_of_the_catalog_returns_it(client, session):
    game = await create_game(session, "CHASSE AU TRESOR")

    assert (await client.post("/games", json=NEW_GAME)).json()["id"] == str(game.id)


@pytest.mark.parametrize(
    "fields",
    [{"title": " ?! "}, {"title": "a" * 201}, {"consoleId": "betamax"}, {"releaseYear": 96}],
)
async def test_invalid_game_is_refused(client, fields):
    assert (await client.post("/games", json=NEW_GAME | fields)).status_code == 422


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_approved_game_is_listed_for_everyone(other_client, session, game_id, path):
    await approve_game(session, game_id, START_TIME)
    await session.commit()

    assert await list_ids(other_client, path) == [game_id]


async def test_duplicate_of_a_public_game_cannot_be_approved(session, user):
    private_game = await create_private_game(session, user, "Ico")
    await create_game(session, "Ico")

    with pytest.raises(ConflictError, match="duplicates"):
        await approve_game(session, private_game.id, START_TIME)


async def test_rejected_game_stays_with_its_creator(client, session, game_id):
    await reject_game(session, game_id, START_TIME)
    await session.commit()

    assert (await client.get(f"/games/{game_id}")).json()["status"] == "rejected"


async def test_decided_game_cannot_be_decided_again(session, game_id):
    await reject_game(session, game_id, START_TIME)

    with pytest.raises(ConflictError, match="already rejected"):
        await approve_game(session, game_id, START_TIME)
