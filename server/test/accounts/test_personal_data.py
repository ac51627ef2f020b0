"""Export and deletion, for a user who has left data in every domain."""

from uuid import uuid4

import pytest
from sqlalchemy import text

from test.accounts.requests import post_reset_request, post_sign_up
from test.builders import save_row
from test.builders.accounts import PASSWORD, create_password_user, create_user
from test.builders.catalog import create_game, create_private_game
from test.builders.collection import build_copy_body
from test.builders.imports import create_preview, import_file
from test.builders.listings import create_listing
from test.builders.media import upload_photo
from test.builders.orders import ADDRESS, IBAN, create_payout_account
from test.builders.trades import SHIPMENT
from test.fakes.clock import START_TIME
from test.moderation.requests import list_items, post_report
from vitrine.media.jobs import purge_deleted_media
from vitrine.models.accounts import FederatedIdentity
from vitrine.models.base import Base

# Appears in every text that the user writes, and in every text written about them.
MARKER = "Zephyrine"


@pytest.fixture
async def user(session):
    return await create_password_user(session, display_name=MARKER, email="zephyrine@example.com")


async def post_json(client, path, **body):
    return (await client.post(path, json=body)).raise_for_status()


@pytest.fixture
async def collection(client, session, user):
    for game in (
        await create_game(session, "Ico"),
        await create_private_game(session, user, MARKER),
    ):
        copy = build_copy_body(game, note=MARKER, photoUrls=[await upload_photo(client)])
        await post_json(client, "/copies", **copy)
        await post_json(client, f"/games/{game.id}/barcodes", barcode="2000000000015")
        (await client.put(f"/wishlist/{game.id}", json={})).raise_for_status()


@pytest.fixture
async def purchase(marketplace, user, client, moderator_client):
    trade = await marketplace.create_trade(buyer=user)
    thread = (await post_json(client, "/threads", listingId=str(trade.listing.id))).json()
    await post_json(client, "/messages", id=str(uuid4()), threadId=thread["id"], text=MARKER)
    await trade.request_checkout(address=ADDRESS | {"name": MARKER, "line1": f"1 rue {MARKER}"})
    await trade.capture_payment()
    await trade.request_shipment()
    await trade.request_dispute(description=MARKER, photoUrls=[await upload_photo(client)])
    await trade.request_ruling(moderator_client, "completed", explanation=f"{MARKER} a tort.")
    await post_json(client, f"{trade.path}/rating", stars=2, comment=MARKER)
    await marketplace.run_jobs(minutes=1)
    return trade


@pytest.fixture
async def sale(marketplace, session, user, client):
    await create_payout_account(session, user)
    listing = await create_listing(
        session, user, description=MARKER, photo_urls=[await upload_photo(client)]
    )
    trade = await marketplace.create_trade(listing)
    trade.seller_client = client
    await trade.reach_completed()
    await post_json(trade.buyer_client, f"{trade.path}/rating", stars=5, comment=f"Merci {MARKER}")
    await marketplace.run_jobs(minutes=1)
    return trade


@pytest.fixture
async def account_history(session, sign_in, user, client, anonymous_client, moderator_client):
    other_user = await create_user(session)
    await post_report(await sign_in(other_user), await create_listing(session, user), reason=MARKER)
    [case] = await list_items(moderator_client, "/moderation/reports")
    decision_path = f"/moderation/reports/{case['id']}/decision"
    await post_json(moderator_client, decision_path, action="hide_listing", explanation=MARKER)
    await post_report(client, other_user, reason=MARKER)
    await client.put(f"/me/blocks/{other_user.id}")
    await post_reset_request(anonymous_client, user.email)
    await save_row(
        session,
        FederatedIdentity(issuer="i", subject=MARKER, user_id=user.id, created_at=START_TIME),
    )


@pytest.fixture
async def imports(client):
    content = f"Titre;Console;Note\n{MARKER} 2;SNES;{MARKER}\n"
    await import_file(client, content)
    await create_preview(client, content)


@pytest.fixture
def full_account(collection, imports, purchase, sale, account_history):
    pass


async def find_tables_containing(session, values):
    table_names = set()
    for table in Base.metadata.sorted_tables:
        rows = await session.scalars(text(f"SELECT row_value::text FROM {table.name} AS row_value"))
        if any(value.lower() in row.lower() for row in rows for value in values):
            table_names.add(table.name)
    return table_names


@pytest.mark.usefixtures("full_account")
async def test_deletion_leaves_no_personal_data_in_any_table(client, user, session, context):
    photo_urls = await session.scalars(text("SELECT url FROM media_files"))
    personal_values = [MARKER, str(user.id), *photo_urls]
    personal_values += [user.password_hash, SHIPMENT["trackingNumber"]]
    assert len(await find_tables_containing(session, personal_values)) > 20

    (await client.delete("/me")).raise_for_status()
    await purge_deleted_media(context)

    assert await find_tables_containing(session, personal_values) == set()


@pytest.mark.usefixtures("full_account")
async def test_deletion_leaves_no_photo_in_the_media_store(client, context, settings):
    assert list(settings.media_directory.rglob("*.jpg")) != []

    await client.delete("/me")
    await purge_deleted_media(context)

    assert list(settings.media_directory.rglob("*.jpg")) == []


async def test_other_party_keeps_the_order_and_the_stars(client, purchase):
    await client.delete("/me")

    order = await purchase.get_seller_view()

    assert (order["status"], order["buyer"]) == ("completed", None)
    assert order["receivedRating"]["stars"] == 2


async def test_deletion_ends_the_login_at_once(client):
    await client.delete("/me")

    assert (await client.get("/me")).status_code == 401


async def test_address_is_free_again_after_deletion(client, user, anonymous_client):
    await client.delete("/me")

    assert (await post_sign_up(anonymous_client, email=user.email)).status_code == 201


async def test_unfinished_order_is_listed_as_a_blocker(marketplace, user, client):
    trade = await marketplace.create_trade(buyer=user)
    await trade.reach_paid()

    [blocker] = await list_items(client, "/me/deletion-blockers")

    assert (blocker["gameTitle"], blocker["status"]) == ("Super Metroid", "paid")


async def test_unfinished_order_blocks_deletion(marketplace, user, client):
    await (await marketplace.create_trade(buyer=user)).reach_paid()

    assert (await client.delete("/me")).json()["code"] == "unfinished_orders"


async def test_pending_payout_blocks_deletion(marketplace):
    trade = await marketplace.create_trade()
    await trade.reach_completed()

    assert (await trade.seller_client.delete("/me")).status_code == 409


async def test_refused_deletion_keeps_the_listings(marketplace, session, user, client):
    listing = await create_listing(session, user)
    await (await marketplace.create_trade(buyer=user)).reach_paid()

    await client.delete("/me")

    assert (await client.get(f"/listings/{listing.id}")).json()["status"] == "active"


async def test_deletion_needs_a_recent_authentication(client, clock):
    clock.advance_time(minutes=11)

    assert (await client.delete("/me")).json()["code"] == "reauthentication_required"


async def test_reauthentication_allows_deletion(client, clock):
    clock.advance_time(minutes=11)

    await client.post("/auth/reauthenticate", json={"password": PASSWORD})

    assert (await client.delete("/me")).status_code == 204


@pytest.mark.usefixtures("full_account")
async def test_export_covers_every_domain(client):
    export = (await client.get("/me/export")).json()

    sections = ["copies", "listings", "messages", "reports", "userBlocks", "wishlistItems"]
    sections += ["xpEntries", "notifications", "mediaFiles", "games", "moderationDecisions"]
    sections += ["collectionImports", "importRows"]
    assert [section for section in sections if not export[section]] == []
    assert (len(export["marketplace"]["orders"]), export["marketplace"]["iban"]) == (2, IBAN)


@pytest.mark.usefixtures("full_account")
async def test_export_holds_no_credential_and_no_buyer_address(client, user):
    export = (await client.get("/me/export")).text

    withheld_values = [user.password_hash, "token=", ADDRESS["line1"]]
    assert [value for value in withheld_values if value in export] == []


async def test_export_names_the_game_of_each_copy(client, collection):
    copies = (await client.get("/me/export")).json()["copies"]

    assert {copy["gameTitle"] for copy in copies} == {"Ico", MARKER}
