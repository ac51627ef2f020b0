import asyncio

import pytest

from test.builders.accounts import create_user
from test.builders.catalog import create_barcode, create_game, create_private_game
from test.fakes.clock import START_TIME
from vitrine.catalog.barcodes import confirm_barcode, list_barcode_claims, reject_barcode
from vitrine.core.pagination import PageRequest
from vitrine.models.accounts import Role

CODE = "1234567890123"
GTIN = "01234567890123"


async def find_titles(client, code=CODE):
    response = await client.get(f"/games/barcode/{code}")
    return sorted(game["title"] for game in response.json()["items"])


async def attach_code(client, game):
    response = await client.post(f"/games/{game.id}/barcodes", json={"barcode": CODE})
    return response.json()["isConfirmed"]


@pytest.fixture
async def game(session):
    return await create_game(session, "Ico")


@pytest.mark.parametrize("code", ["711719711322", "0711719711322"])
async def test_box_is_found_as_12_or_13_digits(client, session, game, code):
    await create_barcode(session, game, "711719711322")

    assert await find_titles(client, code) == ["Ico"]


async def test_shared_barcode_lists_every_game(client, session, game):
    await create_barcode(session, game)
    await create_barcode(session, await create_game(session, "Rez"))

    assert await find_titles(client) == ["Ico", "Rez"]


async def test_malformed_barcode_is_refused(client):
    assert (await client.get("/games/barcode/12ab")).status_code == 422


async def test_attached_barcode_resolves_only_for_its_user(client, other_client, game):
    await attach_code(client, game)

    assert (await find_titles(client), await find_titles(other_client)) == (["Ico"], [])


async def test_attaching_twice_does_not_confirm(client, game):
    assert [await attach_code(client, game) for _ in range(2)] == [False, False]


async def test_two_simultaneous_users_confirm_for_everyone(
    client, other_client, sign_in, session, game
):
    await asyncio.gather(attach_code(client, game), attach_code(other_client, game))

    assert await find_titles(await sign_in(await create_user(session))) == ["Ico"]


async def test_moderator_confirms_alone(sign_in, session, game):
    assert await attach_code(await sign_in(await create_user(session, role=Role.MODERATOR)), game)


async def test_suspended_user_confirms_nothing(client, sign_in, session, game):
    await attach_code(await sign_in(await create_user(session, suspended_at=START_TIME)), game)

    assert not await attach_code(client, game)


async def test_user_detaches_a_wrong_barcode(client, game):
    await attach_code(client, game)

    await client.delete(f"/games/{game.id}/barcodes/{CODE}")

    assert await find_titles(client) == []


async def test_confirmed_claim_resolves_for_everyone(client, other_client, session, game):
    await attach_code(client, game)

    await confirm_barcode(session, game.id, GTIN)
    await session.commit()

    assert await find_titles(other_client) == ["Ico"]


async def test_rejected_claim_stops_resolving(client, session, game):
    await attach_code(client, game)

    await reject_barcode(session, game.id, GTIN)
    await session.commit()

    assert await find_titles(client) == []


async def test_moderators_review_claims_on_public_games_only(client, session, user, game):
    await attach_code(client, game)
    await attach_code(client, await create_private_game(session, user))

    page = await list_barcode_claims(session, PageRequest())

    assert [claim.game.id for claim in page.items] == [game.id]


async def test_download_includes_the_users_own_barcode(client, game):
    await attach_code(client, game)

    [downloaded_game] = (await client.get("/consoles/snes/games")).json()["items"]

    assert downloaded_game["barcodes"] == [GTIN]
