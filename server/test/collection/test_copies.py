import asyncio
from uuid import uuid4

import pytest

from test.builders import save_row
from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.collection import build_copy_body, create_copy
from test.builders.media import upload_photo
from test.builders.valuation import create_estimate
from test.fakes.clock import START_TIME
from vitrine.collection import service
from vitrine.collection.schemas import CopyDraft
from vitrine.flows.game_merge import merge_games
from vitrine.models.catalog import GameStatus, Region
from vitrine.models.valuation import PricePoint


async def add_copy(client, game, **overrides):
    return await client.post("/copies", json=build_copy_body(game, **overrides))


async def list_copy_ids(client):
    return [copy["id"] for copy in (await client.get("/copies")).json()["items"]]


async def test_an_added_copy_keeps_every_field(client, game):
    fields = {
        "wearGrade": "very_good",
        "edition": "Player's Choice",
        "purchasePrice": 1250,
        "purchaseDate": "2026-05-17",
        "ownEstimate": 5000,
        "note": "Brocante de Lille",
        "photoUrls": [await upload_photo(client)],
    }

    response = await add_copy(client, game, **fields)

    assert response.status_code == 201
    stored_copy = (await client.get(f"/copies/{response.json()['id']}")).json()
    assert stored_copy.items() >= build_copy_body(game, **fields).items()


@pytest.mark.parametrize(
    ("fields", "expected_value"),
    [
        ({}, 4500),
        ({"hasManual": False}, 3500),
        ({"hasBox": False}, 2000),
        ({"hasMedia": False}, None),
        ({"condition": "loose"}, 2000),
        ({"condition": "new"}, 9000),
        ({"ownEstimate": 100}, 4500),
        ({"ownEstimate": 100, "edition": "Collector"}, 100),
    ],
)
async def test_a_copy_is_valued_by_its_condition_and_parts(client, game, fields, expected_value):
    assert (await add_copy(client, game, **fields)).json()["value"] == expected_value


async def test_a_new_copy_has_all_its_parts(client, game):
    copy = (await add_copy(client, game, condition="new", hasBox=False, hasMedia=False)).json()

    assert (copy["hasBox"], copy["hasManual"], copy["hasMedia"]) == (True, True, True)


@pytest.mark.parametrize(
    "fields",
    [
        {"note": "x" * 501},
        {"note": "a\x00b"},
        {"purchasePrice": -1},
        {"purchasePrice": 10**12},
        {"purchaseDate": "0001-01-01"},
        {"condition": "mint"},
        {"photoUrls": ["/media/unknown.jpg"]},
        {"barcode": "12"},
    ],
)
async def test_an_invalid_field_is_refused(client, game, fields):
    assert (await add_copy(client, game, **fields)).status_code == 422
    assert await list_copy_ids(client) == []


async def test_a_fifth_photo_is_refused(client, game):
    response = await add_copy(client, game, photoUrls=[await upload_photo(client)] * 5)

    assert response.status_code == 422


async def test_simultaneous_replays_of_an_add_store_one_copy(client, game):
    copy_id = str(uuid4())

    responses = await asyncio.gather(*(add_copy(client, game, id=copy_id) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert await list_copy_ids(client) == [copy_id]


async def test_replaying_the_add_of_a_deleted_copy_does_not_restore_it(client, game):
    copy_id = (await add_copy(client, game)).json()["id"]
    await client.delete(f"/copies/{copy_id}")

    response = await add_copy(client, game, id=copy_id)

    assert response.json()["code"] == "copy_removed"
    assert await list_copy_ids(client) == []


async def test_the_id_of_another_users_copy_is_refused(client, session, game):
    other_copy = await create_copy(session, await create_user(session), game)

    assert (await add_copy(client, game, id=str(other_copy.id))).json()["code"] == "copy_id_taken"


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/history"), ("PATCH", ""), ("DELETE", "")]
)
async def test_another_users_copy_is_not_found(client, session, game, method, suffix):
    other_copy = await create_copy(session, await create_user(session), game)

    response = await client.request(method, f"/copies/{other_copy.id}{suffix}", json={})

    assert response.status_code == 404


async def test_another_users_private_game_cannot_be_added(client, session, game):
    creator = await create_user(session)
    private_game = await create_game(
        session, status=GameStatus.PENDING, creator_id=creator.id, work_id=game.work_id
    )

    assert (await add_copy(client, private_game)).json()["code"] == "game_not_found"


async def test_an_add_queued_before_a_merge_goes_to_the_merged_game(client, session, game):
    duplicate = await create_game(session, "Super Metroïd")
    await merge_games(session, duplicate.id, game.id, START_TIME)
    await session.commit()

    assert (await add_copy(client, duplicate)).json()["gameId"] == str(game.id)


async def test_simultaneous_adds_cannot_pass_the_copy_limit(client, game, monkeypatch):
    monkeypatch.setattr(service, "MAX_COPY_COUNT", 2)

    responses = await asyncio.gather(*(add_copy(client, game) for _ in range(3)))

    refusals = [response.json()["code"] for response in responses if response.is_error]
    assert refusals == ["collection_full"]


async def test_a_kept_barcode_finds_the_game_afterwards(client, game):
    copy = (await add_copy(client, game, barcode="2000000000015")).json()

    found_games = (await client.get("/games/barcode/2000000000015")).json()["items"]
    assert [found["id"] for found in found_games] == [str(game.id)]
    assert copy["game"]["barcodes"] == ["02000000000015"]


async def test_another_region_moves_the_copy_to_that_release(client, session, user, game):
    japanese_game = await create_game(session, region=Region.JAP, work_id=game.work_id)
    copy = await create_copy(session, user, game)

    response = await client.patch(f"/copies/{copy.id}", json={"region": "JAP"})

    assert response.json()["gameId"] == str(japanese_game.id)


async def test_a_language_variant_of_the_same_region_keeps_its_game(client, session, game):
    await create_game(session, work_id=game.work_id, popularity=100)

    assert (await add_copy(client, game)).json()["gameId"] == str(game.id)


async def test_a_region_without_a_release_keeps_the_game_with_low_confidence(client, session):
    game = await create_game(session)
    await create_estimate(session, game, cib_sample_count=10)

    pal_copy = (await add_copy(client, game)).json()
    japanese_copy = (await add_copy(client, game, region="JAP")).json()

    assert japanese_copy["gameId"] == str(game.id)
    assert (pal_copy["isLowConfidence"], japanese_copy["isLowConfidence"]) == (False, True)


async def test_an_edit_changes_only_the_fields_that_it_sends(client, session, user, game):
    copy = await create_copy(session, user, game, note="Cadeau", purchase_price=900)

    edited = (await client.patch(f"/copies/{copy.id}", json={"purchasePrice": None})).json()

    assert (edited["note"], edited["purchasePrice"]) == ("Cadeau", None)


async def test_an_edit_cannot_clear_a_required_field(client, session, user, game):
    copy = await create_copy(session, user, game)

    assert (await client.patch(f"/copies/{copy.id}", json={"region": None})).status_code == 422


async def test_deleting_a_copy_erases_its_note(client, session, user, game):
    copy = await create_copy(session, user, game, note="Cadeau")

    await client.delete(f"/copies/{copy.id}")

    await session.refresh(copy)
    assert copy.note == ""


async def test_a_sold_copy_leaves_the_collection_with_its_note(client, session, user, game):
    copy = await create_copy(session, user, game, note="Cadeau", purchase_price=900)

    await service.archive_copy(session, copy.id, START_TIME)
    await session.commit()

    assert await list_copy_ids(client) == []
    assert (copy.note, copy.purchase_price) == ("Cadeau", 900)


async def test_a_bulk_delete_can_keep_the_copies_edited_since(client, session, user, game):
    drafts = [CopyDraft.model_validate(build_copy_body(game)) for _ in range(3)]
    copy_ids = await service.add_copies(session, user.id, drafts, START_TIME)
    await session.commit()
    await client.patch(f"/copies/{copy_ids[0]}", json={"note": "Cadeau"})

    await service.delete_copies(session, user.id, copy_ids, START_TIME, keep_edited=True)
    await session.commit()

    assert await list_copy_ids(client) == [str(copy_ids[0])]


async def test_the_history_prices_the_copys_own_parts(client, session, user, game):
    await save_row(session, PricePoint(game_id=game.id, date=START_TIME, loose=1000, cib=2000))
    copy = await create_copy(session, user, game, has_manual=False)

    history = (await client.get(f"/copies/{copy.id}/history")).json()["items"]

    assert history == [{"date": "2027-01-04", "value": 1600}]


async def test_a_replayed_add_earns_its_xp_once(client, game):
    copy_id = (await add_copy(client, game)).json()["id"]

    await add_copy(client, game, id=copy_id)

    assert (await client.get("/progress")).json()["xp"] == 10


async def test_deleting_a_copy_takes_its_xp_back(client, game):
    copy_id = (await add_copy(client, game)).json()["id"]

    await client.delete(f"/copies/{copy_id}")

    assert (await client.get("/progress")).json()["xp"] == 0
