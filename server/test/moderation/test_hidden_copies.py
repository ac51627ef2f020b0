"""Hiding applies to the copy, whatever becomes of its listing and of the reporters."""

import pytest

from test.builders.accounts import create_user
from test.builders.media import upload_photo
from test.builders.orders import create_payout_account
from test.moderation.requests import (
    decide_first_case,
    get_listing_status,
    post_report,
    post_reversal,
)


@pytest.fixture
async def relist_copy(session, seller, seller_client, listing):
    await create_payout_account(session, seller)

    async def withdraw_and_publish():
        (await seller_client.delete(f"/listings/{listing.id}")).raise_for_status()
        body = {"copyId": str(listing.copy_id), "price": 3000, "shippingCost": 500}
        body["photoUrls"] = [await upload_photo(seller_client)]
        return await seller_client.post("/listings", json=body)

    return withdraw_and_publish


async def test_copy_that_a_moderator_hid_cannot_be_relisted(
    client, listing, moderator_client, relist_copy
):
    await post_report(client, listing)
    await decide_first_case(moderator_client, "hide_listing")

    assert (await relist_copy()).json()["code"] == "listing_hidden"


async def test_copy_that_reports_hid_cannot_be_relisted(report_as_new_users, listing, relist_copy):
    await report_as_new_users(listing, 3)

    assert (await relist_copy()).json()["code"] == "listing_hidden"


async def test_withdrawing_before_the_decision_does_not_evade_it(
    client, listing, seller_client, moderator_client, relist_copy
):
    await post_report(client, listing)
    await seller_client.delete(f"/listings/{listing.id}")

    await decide_first_case(moderator_client, "hide_listing")

    assert (await relist_copy()).json()["code"] == "listing_hidden"


async def test_dismissal_allows_relisting(
    report_as_new_users, listing, seller_client, moderator_client, relist_copy
):
    await report_as_new_users(listing, 3)
    await seller_client.delete(f"/listings/{listing.id}")

    await decide_first_case(moderator_client, "dismiss_reports")

    assert (await relist_copy()).status_code == 201


async def test_reversal_allows_relisting(
    client, listing, seller_client, moderator_client, relist_copy
):
    await post_report(client, listing)
    await decide_first_case(moderator_client, "hide_listing")
    await seller_client.delete(f"/listings/{listing.id}")

    await post_reversal(moderator_client, "hide_listing")

    assert (await relist_copy()).status_code == 201


@pytest.mark.parametrize(("deleted_count", "expected_status"), [(2, "hidden"), (3, "active")])
async def test_listing_is_restored_when_its_last_reporter_is_deleted(
    session, sign_in, listing, seller_client, deleted_count, expected_status
):
    reporter_clients = [await sign_in(await create_user(session)) for _ in range(3)]
    for reporter_client in reporter_clients:
        await post_report(reporter_client, listing)

    for reporter_client in reporter_clients[:deleted_count]:
        (await reporter_client.delete("/me")).raise_for_status()

    assert await get_listing_status(seller_client, listing) == expected_status


async def test_deleting_the_reporter_leaves_hidden_what_a_moderator_hid(
    report_as_new_users, client, listing, moderator_client
):
    await report_as_new_users(listing, 1)
    await decide_first_case(moderator_client, "hide_listing")
    await post_report(client, listing)

    (await client.delete("/me")).raise_for_status()

    assert await get_listing_status(moderator_client, listing) == "hidden"
