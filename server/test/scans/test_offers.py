import pytest

from dev.demo.scans import paint_game_cover, photograph_cover
from test.builders.accounts import create_user
from test.builders.collection import create_copy
from test.builders.scans import post_photo, scan_game
from vitrine.core.errors import NotFoundError
from vitrine.core.pagination import PageRequest
from vitrine.media.jobs import purge_deleted_media
from vitrine.scans import offers
from vitrine.scans.jobs import expire_scan_photos, index_new_references
from vitrine.scans.service import PHOTO_RETENTION


async def put_offer(client, scan, game):
    return await client.put(f"/scans/{scan['id']}/offer", json={"gameId": str(game.id)})


async def list_offers(session):
    return (await offers.list_box_photo_offers(session, PageRequest())).items


@pytest.fixture
async def scan(client, game):
    return await scan_game(client, game)


@pytest.fixture
async def offer(client, session, scan, game):
    await put_offer(client, scan, game)
    return (await list_offers(session))[0]


async def test_offered_photo_waits_for_a_moderator(offer, scan, user, game):
    assert (offer.photo_url, offer.game.id, offer.user_id) == (scan["imageUrl"], game.id, user.id)


async def test_offering_twice_makes_one_offer(client, session, offer, scan, game):
    await put_offer(client, scan, game)

    assert await list_offers(session) == [offer]


async def test_photo_of_another_user_cannot_be_offered(sign_in, session, scan, game):
    other_client = await sign_in(await create_user(session))

    response = await put_offer(other_client, scan, game)

    assert (response.status_code, response.json()["code"]) == (404, "scan_photo_not_found")


async def test_approved_photo_makes_the_box_recognizable(
    client, context, session, clock, offer, game
):
    await offers.approve_box_photo_offer(context, session, offer.id, clock.now)
    await session.commit()
    await index_new_references(context)

    response = await post_photo(client, photograph_cover(paint_game_cover(game), seed=1))

    assert response.json()["candidates"][0]["gameId"] == str(game.id)
    assert response.json()["isConfident"]


async def test_offer_is_decided_once(context, session, clock, offer):
    await offers.reject_box_photo_offer(session, offer.id)

    with pytest.raises(NotFoundError):
        await offers.approve_box_photo_offer(context, session, offer.id, clock.now)


async def test_undecided_photo_outlives_the_retention_period(client, context, clock, offer):
    clock.now += PHOTO_RETENTION * 2

    await expire_scan_photos(context)
    await purge_deleted_media(context)

    assert (await client.get(offer.photo_url)).status_code == 200


async def test_scan_photo_that_a_copy_uses_outlives_the_retention_period(
    client, context, clock, session, user, game, scan
):
    await create_copy(session, user, game, photo_urls=[scan["imageUrl"]])
    clock.now += PHOTO_RETENTION * 2

    await expire_scan_photos(context)
    await purge_deleted_media(context)

    assert (await client.get(scan["imageUrl"])).status_code == 200
