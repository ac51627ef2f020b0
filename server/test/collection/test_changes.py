from sqlalchemy import update

from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.fakes.clock import START_TIME
from vitrine.collection import changes
from vitrine.collection.checkpoints import Checkpoint
from vitrine.core.pagination import encode_cursor
from vitrine.flows.game_merge import merge_games
from vitrine.models.collection import Copy
from vitrine.models.valuation import PriceEstimate


async def get_changes(client, previous=None):
    params = {"cursor": previous["cursor"]} if previous else {}
    return (await client.get("/copies/changes", params=params)).json()


def get_ids(page):
    return [copy["id"] for copy in page["items"]]


async def test_the_first_sync_has_only_the_users_current_copies(client, session, user, game):
    copy = await create_copy(session, user, game)
    await create_copy(session, user, game, removed_at=START_TIME)
    await create_copy(session, await create_user(session), game)

    page = await get_changes(client)

    assert (get_ids(page), page["removedIds"]) == ([str(copy.id)], [])


async def test_a_sync_with_nothing_changed_is_under_5_kb(client, session, user, game):
    for _ in range(20):
        await create_copy(session, user, game)
    cursor = (await get_changes(client))["cursor"]

    response = await client.get("/copies/changes", params={"cursor": cursor})

    assert response.json()["items"] == []
    assert len(response.content) < 5000


async def test_a_sync_carries_only_the_edited_copy(client, session, user, game):
    edited_copy = await create_copy(session, user, game)
    await create_copy(session, user, game)
    first_page = await get_changes(client)

    await client.patch(f"/copies/{edited_copy.id}", json={"note": "Cadeau"})

    assert get_ids(await get_changes(client, first_page)) == [str(edited_copy.id)]


async def test_a_sync_carries_a_deletion(client, session, user, game):
    copy = await create_copy(session, user, game)
    first_page = await get_changes(client)

    await client.delete(f"/copies/{copy.id}")

    assert (await get_changes(client, first_page))["removedIds"] == [str(copy.id)]


async def test_a_sync_carries_a_price_change(client, session, user, game):
    await create_copy(session, user, game)
    await create_copy(session, user, await create_game(session, "F-Zero"))
    first_page = await get_changes(client)

    await session.execute(update(PriceEstimate).values(cib=5000))
    await session.commit()

    assert [copy["value"] for copy in (await get_changes(client, first_page))["items"]] == [5000]


async def test_a_sync_carries_a_corrected_title(client, session, user, game):
    await create_copy(session, user, game)
    first_page = await get_changes(client)

    game.title = "Super Metroid (Big Box)"
    await session.commit()

    [copy] = (await get_changes(client, first_page))["items"]
    assert copy["game"]["title"] == "Super Metroid (Big Box)"


async def test_a_sync_carries_a_game_merge(client, session, user, game):
    duplicate = await create_game(session, "Super Metroïd")
    await create_copy(session, user, duplicate)
    first_page = await get_changes(client)

    await merge_games(session, duplicate.id, game.id, START_TIME)
    await session.commit()

    [copy] = (await get_changes(client, first_page))["items"]
    assert copy["gameId"] == str(game.id)


async def test_a_write_that_commits_after_a_later_one_is_not_missed(
    client, context, session, user, game
):
    slow_copy = await create_copy(session, user, game)
    async with context.sessions.begin() as slow_session:
        await slow_session.execute(update(Copy).values(note="Slow"))
        await create_copy(session, user, game)
        first_page = await get_changes(client)

    assert get_ids(await get_changes(client, first_page)) == [str(slow_copy.id)]


async def test_an_edit_made_between_two_pages_arrives_with_the_next_sync(
    client, session, user, game, monkeypatch
):
    monkeypatch.setattr(changes, "CHANGES_PAGE_SIZE", 1)
    copy_ids = {str((await create_copy(session, user, game)).id) for _ in range(2)}
    first_page = await get_changes(client)
    await client.patch(f"/copies/{get_ids(first_page)[0]}", json={"note": "Cadeau"})

    second_page = await get_changes(client, first_page)
    next_sync = await get_changes(client, second_page)

    assert {*get_ids(first_page), *get_ids(second_page)} == copy_ids
    assert [copy["note"] for copy in next_sync["items"]] == ["Cadeau"]


async def test_a_malformed_cursor_is_refused(client):
    assert (await get_changes(client, {"cursor": "yesterday"}))["code"] == "invalid_cursor"


async def test_a_cursor_from_before_a_database_restore_is_refused(client):
    position = changes.SyncPosition(synced=Checkpoint(next_id=2**62, running_ids=[]))

    page = await get_changes(client, {"cursor": encode_cursor([position])})

    assert page["code"] == "invalid_cursor"
