import pytest

from test.builders.listings import create_listing
from vitrine.models.listings import ListingStatus

CONFIRMED = {"withdrawListing": True}
WITHDRAWING_REQUESTS = [("DELETE", None), ("PATCH", {"hasManual": False})]


@pytest.mark.parametrize(("method", "body"), WITHDRAWING_REQUESTS)
async def test_changing_a_listed_copy_needs_a_confirmation(client, session, user, method, body):
    listing = await create_listing(session, user)

    response = await client.request(method, f"/copies/{listing.copy_id}", json=body)

    await session.refresh(listing)
    assert (response.json()["code"], listing.status) == ("copy_listed", ListingStatus.ACTIVE)


@pytest.mark.parametrize(("method", "body"), WITHDRAWING_REQUESTS)
async def test_a_confirmed_change_withdraws_the_listing(client, session, user, method, body):
    listing = await create_listing(session, user)

    response = await client.request(
        method, f"/copies/{listing.copy_id}", json=body, params=CONFIRMED
    )

    await session.refresh(listing)
    assert (response.is_success, listing.status) == (True, ListingStatus.WITHDRAWN)


@pytest.mark.parametrize("status", [ListingStatus.RESERVED, ListingStatus.SOLD])
@pytest.mark.parametrize(("method", "body"), WITHDRAWING_REQUESTS)
async def test_a_copy_in_an_order_cannot_change(client, session, user, method, body, status):
    listing = await create_listing(session, user, status=status)

    response = await client.request(
        method, f"/copies/{listing.copy_id}", json=body, params=CONFIRMED
    )

    assert response.json()["code"] == "listing_in_order"


async def test_editing_the_note_leaves_the_listing_active(client, session, user):
    listing = await create_listing(session, user)

    response = await client.patch(
        f"/copies/{listing.copy_id}", json={"note": "Étagère 2", "condition": "cib"}
    )

    assert (response.json()["note"], response.json()["listed"]) == ("Étagère 2", True)


async def test_a_listed_copy_names_its_listing(client, session, user):
    listing = await create_listing(session, user)

    copy = (await client.get(f"/copies/{listing.copy_id}")).json()

    assert copy["listingId"] == str(listing.id)
