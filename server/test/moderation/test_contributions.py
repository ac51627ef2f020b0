import pytest

from test.builders import save_row
from test.builders.catalog import create_game, create_private_game
from test.builders.collection import create_copy
from test.fakes.clock import START_TIME
from test.moderation.requests import EXPLANATION, list_items, list_notification_titles
from vitrine.catalog.cover_art.painter import paint_cover
from vitrine.media.images import encode_jpeg
from vitrine.media.jobs import purge_deleted_media
from vitrine.models.scans import BoxPhotoOffer

BARCODE = "2000000000015"
APPROVAL = {"isApproved": True}
REJECTION = {"isApproved": False, "explanation": EXPLANATION}


@pytest.fixture
async def private_game(session, user):
    return await create_private_game(session, user)


@pytest.fixture
async def barcode_decision_path(client, session):
    game = await create_game(session)
    await client.post(f"/games/{game.id}/barcodes", json={"barcode": BARCODE})
    return f"/moderation/games/{game.id}/barcodes/{BARCODE}/decision"


@pytest.fixture
async def photo_offer(client, session, user):
    game = await create_game(session)
    photo = encode_jpeg(paint_cover(game.id, game.title, "snes", "Super Nintendo", 400), 400)
    photo_url = (await client.post("/media", files={"file": photo})).json()["url"]
    offer = BoxPhotoOffer(
        user_id=user.id, game_id=game.id, photo_url=photo_url, created_at=START_TIME
    )
    return await save_row(session, offer)


async def post_photo_decision(client, offer, body):
    return await client.post(f"/moderation/photos/{offer.id}/decision", json=body)


async def post_game_decision(client, game, body):
    return await client.post(f"/moderation/games/{game.id}/decision", json=body)


async def test_created_game_waits_in_the_queue(moderator_client, private_game):
    [item] = await list_items(moderator_client, "/moderation/games")

    assert (item["game"]["title"], item["creatorName"]) == ("Chasse au trésor", "Camille")


async def test_approved_game_is_public(moderator_client, private_game, seller_client):
    await post_game_decision(moderator_client, private_game, APPROVAL)

    assert (await seller_client.get(f"/games/{private_game.id}")).status_code == 200


async def test_creator_is_told_why_their_game_was_rejected(moderator_client, private_game, client):
    await post_game_decision(moderator_client, private_game, REJECTION)

    [notification] = await list_items(client, "/notifications")
    assert EXPLANATION in notification["body"]


async def test_rejection_needs_an_explanation(moderator_client, private_game):
    response = await post_game_decision(moderator_client, private_game, {"isApproved": False})

    assert response.status_code == 422


async def test_moderator_cannot_approve_their_own_game(
    session, moderator, moderator_client, client
):
    game = await create_private_game(session, moderator)

    response = await post_game_decision(moderator_client, game, APPROVAL)

    assert response.json()["code"] == "own_case"
    assert (await client.get(f"/games/{game.id}")).status_code == 404


async def test_merge_moves_the_creators_copy_to_the_catalog_game(
    moderator_client, private_game, session, user
):
    copy = await create_copy(session, user, private_game)
    target = await create_game(session)

    await moderator_client.post(
        f"/moderation/games/{private_game.id}/merge", json={"targetGameId": str(target.id)}
    )

    await session.refresh(copy)
    assert copy.game_id == target.id


async def test_approved_barcode_resolves_for_everyone(
    moderator_client, barcode_decision_path, seller_client
):
    await moderator_client.post(barcode_decision_path, json=APPROVAL)

    assert len(await list_items(seller_client, f"/games/barcode/{BARCODE}")) == 1


async def test_claimant_is_told_of_a_rejected_barcode(
    moderator_client, barcode_decision_path, client
):
    await moderator_client.post(barcode_decision_path, json=REJECTION)

    assert await list_notification_titles(client) == ["Code-barres non retenu"]


async def test_counter_counts_games_and_barcodes(
    moderator_client, private_game, barcode_decision_path
):
    counts = (await moderator_client.get("/moderation/counts")).json()

    assert (counts["games"], counts["barcodes"]) == (1, 1)


async def test_approved_photo_stays_the_cover_after_its_author_is_deleted(
    moderator_client, photo_offer, client, context
):
    await post_photo_decision(moderator_client, photo_offer, APPROVAL)

    await client.delete("/me")
    await purge_deleted_media(context)

    cover_url = (await moderator_client.get(f"/games/{photo_offer.game_id}")).json()["coverUrl"]
    assert cover_url.startswith("/media/")
    assert (await moderator_client.get(cover_url)).status_code == 200


async def test_author_is_told_of_a_rejected_photo(moderator_client, photo_offer, client):
    await post_photo_decision(moderator_client, photo_offer, REJECTION)

    assert await list_notification_titles(client) == ["Photo non retenue"]
