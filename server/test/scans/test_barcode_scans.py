import pytest
from sqlalchemy import select

from test.builders.catalog import create_barcode, create_game
from test.builders.collection import create_copy
from test.builders.valuation import create_estimate
from test.fakes.clock import START_TIME
from vitrine.models.scans import ScanJob

BARCODE = "1234567890123"


@pytest.fixture(autouse=True)
async def barcode(session, game):
    return await create_barcode(session, game, BARCODE)


async def scan_barcode(client, code=BARCODE):
    return (await client.post("/scans", data={"barcode": code})).json()


async def test_barcode_gives_the_game_with_its_prices(client, session, game):
    await create_estimate(session, game)

    (candidate,) = (await scan_barcode(client))["candidates"]

    assert candidate["game"] == (await client.get("/games/barcode/" + BARCODE)).json()["items"][0]


async def test_scan_is_stored_with_its_candidates(client, session, game):
    await scan_barcode(client)

    job = await session.scalar(select(ScanJob))
    assert (job.kind, job.status, job.barcode) == ("barcode", "done", f"0{BARCODE}")
    assert job.candidates == [{"gameId": str(game.id), "confidence": 1}]


async def test_owned_count_ignores_sold_copies_and_empty_boxes(client, session, user, game):
    await create_copy(session, user, game)
    await create_copy(session, user, game, removed_at=START_TIME)
    await create_copy(session, user, game, has_media=False)

    scan = await scan_barcode(client)

    assert scan["candidates"][0]["ownedCount"] == 1


async def test_wishlisted_game_carries_its_hint(client, game):
    await client.put(f"/wishlist/{game.id}", json={})

    scan = await scan_barcode(client)

    assert scan["candidates"][0]["hints"]["isWishlisted"]


async def test_shared_barcode_asks_the_user_to_choose(client, session):
    await create_barcode(session, await create_game(session, "Gran Turismo"), BARCODE)

    scan = await scan_barcode(client)

    assert (len(scan["candidates"]), scan["isConfident"]) == (2, False)


async def test_unknown_barcode_is_a_failed_scan_without_xp(client):
    scan = await scan_barcode(client, "2999999999991")

    assert (scan["status"], scan["candidates"], scan["gainedXp"]) == ("failed", [], 0)


async def test_game_earns_xp_once_a_day(client):
    scans = [await scan_barcode(client), await scan_barcode(client)]

    assert [scan["gainedXp"] for scan in scans] == [5, 0]


async def test_malformed_barcode_is_refused(client):
    response = await client.post("/scans", data={"barcode": "12ab"})

    assert response.status_code == 422


@pytest.mark.parametrize("form", [{}, {"data": {"barcode": BARCODE}, "files": {"photo": b"x"}}])
async def test_scan_needs_exactly_one_input(client, form):
    response = await client.post("/scans", **form)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_scan")


async def test_scans_past_the_hourly_limit_are_refused(client, settings):
    settings.barcode_scans_per_hour = 1
    await scan_barcode(client)

    assert (await scan_barcode(client))["code"] == "rate_limited"


async def test_scan_requires_an_account(anonymous_client):
    response = await anonymous_client.post("/scans", data={"barcode": BARCODE})

    assert response.status_code == 401
