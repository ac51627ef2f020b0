import asyncio
from dataclasses import replace

import pytest

from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.builders.listings import create_listing
from test.builders.media import upload_photo
from test.builders.orders import create_payout_account
from test.builders.progress import create_wish
from test.builders.valuation import create_estimate
from test.fakes.clock import START_TIME
from vitrine.models.catalog import GameStatus
from vitrine.models.collection import Copy
from vitrine.models.listings import ListingStatus
from vitrine.models.orders import PayoutStatus


@pytest.fixture
async def game(session):
    return await create_game(session)


@pytest.fixture
async def copy(session, user, game):
    return await create_copy(session, user, game, has_manual=False, note="Payé 5 €")


@pytest.fixture
async def payout_account(session, user):
    return await create_payout_account(session, user)


@pytest.fixture
async def publish_copy(client, copy):
    body = {
        "copyId": str(copy.id),
        "price": 3000,
        "shippingCost": 500,
        "photoUrls": [await upload_photo(client)],
    }
    return lambda **overrides: client.post("/listings", json=body | overrides)


async def get_draft(client, copy):
    return (await client.get(f"/copies/{copy.id}/listing-draft")).json()


async def test_acceptance_check_7_publishing_is_blocked_without_payouts(client, copy, publish_copy):
    response = await publish_copy()

    assert (await client.get("/me")).json()["payoutStatus"] == "none"
    assert (await get_draft(client, copy))["blockers"] == ["payout_setup_required"]
    assert (response.status_code, response.json()["code"]) == (403, "payout_setup_required")
    assert (await client.get("/listings")).json()["items"] == []


async def test_draft_suggests_the_value_of_the_copy(client, session, game, copy):
    await create_estimate(session, game)

    assert (await get_draft(client, copy))["suggestedPrice"] == 3500


async def test_draft_suggests_no_price_without_an_estimate(client, copy):
    assert (await get_draft(client, copy))["suggestedPrice"] is None


async def test_draft_repeats_the_last_shipping_cost(client, session, user, game, copy):
    await create_listing(session, user, game, shipping_cost=0)

    assert (await get_draft(client, copy))["shippingCost"] == 0


async def test_draft_repeats_the_text_and_photos_of_a_withdrawn_listing(client, session, user):
    listing = await create_listing(session, user, description="Coin abîmé")
    await client.delete(f"/listings/{listing.id}")

    draft = await get_draft(client, await session.get(Copy, listing.copy_id))

    assert (draft["description"], draft["photoUrls"]) == ("Coin abîmé", listing.photo_urls)


async def test_draft_ignores_a_listing_that_described_other_parts(client, session, user):
    listing = await create_listing(session, user, description="Sans notice", has_manual=False)
    await client.delete(f"/listings/{listing.id}")

    draft = await get_draft(client, await session.get(Copy, listing.copy_id))

    assert (draft["description"], draft["photoUrls"]) == ("", [])


async def test_draft_of_another_users_copy_is_not_found(session, sign_in, copy):
    stranger_client = await sign_in(await create_user(session))

    assert (await get_draft(stranger_client, copy))["code"] == "copy_not_found"


@pytest.mark.usefixtures("payout_account")
class TestWithPayoutAccount:
    async def test_listing_describes_the_copy_without_its_private_note(self, publish_copy):
        listing = (await publish_copy()).json()

        assert (listing["status"], listing["condition"]) == ("active", "cib")
        assert listing["completion"] == {"box": True, "manual": False, "media": True}
        assert listing["description"] == ""

    async def test_publishing_marks_the_copy_listed(self, session, copy, publish_copy):
        await publish_copy()

        await session.refresh(copy)
        assert copy.listed

    async def test_publishing_notifies_a_wisher(self, session, sign_in, game, publish_copy):
        wisher = await create_user(session)
        await create_wish(session, wisher, game)

        listing = (await publish_copy()).json()

        [notification] = (await (await sign_in(wisher)).get("/notifications")).json()["items"]
        assert notification["targetId"] == listing["id"]

    async def test_concurrent_requests_publish_one_listing(self, publish_copy):
        responses = await asyncio.gather(*(publish_copy() for _ in range(5)))

        assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]

    async def test_withdrawn_copy_can_be_listed_again(self, client, publish_copy):
        await client.delete(f"/listings/{(await publish_copy()).json()['id']}")

        assert (await publish_copy()).status_code == 201

    @pytest.mark.parametrize("price", [100, 1_000_000])
    async def test_price_at_a_bound_is_accepted(self, publish_copy, price):
        assert (await publish_copy(price=price)).json()["price"] == price

    @pytest.mark.parametrize(
        "overrides",
        [
            {"price": 99},
            {"price": 1_000_001},
            {"shippingCost": -1},
            {"shippingCost": 10_001},
            {"description": "a" * 1001},
            {"photoUrls": []},
            {"photoUrls": ["/media/a.jpg"] * 7},
        ],
    )
    async def test_value_past_a_limit_is_refused(self, publish_copy, overrides):
        assert (await publish_copy(**overrides)).json()["code"] == "invalid_request"

    async def test_another_users_copy_is_refused(self, session, game, publish_copy):
        foreign_copy = await create_copy(session, await create_user(session), game)

        response = await publish_copy(copyId=str(foreign_copy.id))

        assert response.json()["code"] == "copy_not_found"

    async def test_another_users_photo_is_refused(self, session, sign_in, publish_copy):
        foreign_url = await upload_photo(await sign_in(await create_user(session)))

        assert (await publish_copy(photoUrls=[foreign_url])).json()["code"] == "unknown_photo"

    async def test_pending_payout_account_blocks(self, session, payout_account, publish_copy):
        payout_account.status = PayoutStatus.PENDING
        await session.commit()

        assert (await publish_copy()).json()["code"] == "payout_setup_pending"

    async def test_unverified_email_blocks(self, session, user, publish_copy):
        user.email_verified_at = None
        await session.commit()

        assert (await publish_copy()).json()["code"] == "email_not_verified"

    async def test_suspension_blocks(self, session, user, publish_copy):
        user.suspended_at = START_TIME
        await session.commit()

        assert (await publish_copy()).json()["code"] == "account_suspended"

    async def test_unapproved_game_blocks(self, session, game, publish_copy):
        game.status = GameStatus.PENDING
        await session.commit()

        assert (await publish_copy()).json()["code"] == "game_not_approved"

    async def test_missing_payment_gateway_blocks(self, app, context, publish_copy):
        app.state.context = replace(context, gateways=replace(context.gateways, payment=None))

        assert (await publish_copy()).json()["code"] == "marketplace_closed"


async def test_edit_changes_only_the_given_fields(client, session, user):
    listing = await create_listing(session, user)

    edited = (await client.patch(f"/listings/{listing.id}", json={"price": 2500})).json()

    assert (edited["price"], edited["shippingCost"]) == (2500, 500)


async def test_edit_increments_the_revision(client, session, user):
    listing = await create_listing(session, user)

    await client.patch(f"/listings/{listing.id}", json={"description": "Boîte abîmée"})

    await session.refresh(listing)
    assert listing.revision == 2


async def test_hidden_listing_cannot_be_edited(client, session, user):
    listing = await create_listing(session, user, status=ListingStatus.HIDDEN)

    response = await client.patch(f"/listings/{listing.id}", json={"price": 2500})

    assert response.json()["code"] == "listing_unavailable"


async def test_withdrawal_returns_the_copy_to_the_collection(client, session, user):
    listing = await create_listing(session, user)

    await client.delete(f"/listings/{listing.id}")

    assert not (await session.get(Copy, listing.copy_id, populate_existing=True)).listed


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
@pytest.mark.parametrize("status", [ListingStatus.RESERVED, ListingStatus.SOLD])
async def test_listing_in_an_order_cannot_be_changed(client, session, user, method, status):
    listing = await create_listing(session, user, status=status)

    response = await client.request(method, f"/listings/{listing.id}", json={"price": 2500})

    assert response.json()["code"] == "listing_in_order"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_the_seller_changes_a_listing(client, session, method):
    listing = await create_listing(session)

    response = await client.request(method, f"/listings/{listing.id}", json={"price": 100})

    assert response.json()["code"] == "not_listing_seller"


async def test_own_listings_are_filtered_by_status(client, session, user, game):
    await create_listing(session, game=game, status=ListingStatus.HIDDEN)
    await create_listing(session, user, game, status=ListingStatus.SOLD)
    hidden = await create_listing(session, user, game, status=ListingStatus.HIDDEN)

    page = (await client.get("/me/listings", params={"status": ["active", "hidden"]})).json()

    assert [item["id"] for item in page["items"]] == [str(hidden.id)]
