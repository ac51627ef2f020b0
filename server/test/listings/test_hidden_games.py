"""A hidden listing blocks the seller's other copies of its game, for a limited time."""

from datetime import datetime

import pytest

from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.builders.media import upload_photo
from test.builders.orders import create_payout_account
from test.fakes.clock import START_TIME
from test.moderation.requests import decide_first_case, post_report, post_reversal
from vitrine.listings.blockers import SAME_GAME_BLOCK_DURATION
from vitrine.listings.hiding import AUTO_HIDE_REPORT_COUNT
from vitrine.models.catalog import Game, Region
from vitrine.models.collection import Copy


@pytest.fixture
async def game(session, listing):
    return await session.get(Game, listing.game_id)


@pytest.fixture
async def duplicate(session, seller, game):
    return await create_copy(session, seller, game)


@pytest.fixture
async def hide_by_moderator(client, listing, moderator_client):
    await post_report(client, listing)
    await decide_first_case(moderator_client, "hide_listing")


@pytest.fixture
async def hide_by_reports(session, sign_in, listing):
    for _ in range(AUTO_HIDE_REPORT_COUNT):
        await post_report(await sign_in(await create_user(session)), listing)


@pytest.fixture
def get_hidden_listing(sign_in, seller):
    async def fetch_from_draft(copy, owner=seller):
        draft = await (await sign_in(owner)).get(f"/copies/{copy.id}/listing-draft")
        return draft.json()["hiddenListing"]

    return fetch_from_draft


@pytest.mark.usefixtures("hide_by_moderator")
class TestHiddenByModerator:
    async def test_copy_added_again_cannot_be_published(
        self, session, seller, seller_client, listing, game
    ):
        await create_payout_account(session, seller)
        deletion = await seller_client.delete(f"/copies/{listing.copy_id}?withdrawListing=true")
        deletion.raise_for_status()
        copy = await create_copy(session, seller, game)
        body = {"copyId": str(copy.id), "price": 3000, "shippingCost": 500}
        body["photoUrls"] = [await upload_photo(seller_client)]

        response = await seller_client.post("/listings", json=body)

        assert response.json()["code"] == "listing_hidden"

    async def test_draft_says_when_the_block_ends(self, duplicate, get_hidden_listing):
        blocks_until = (await get_hidden_listing(duplicate))["blocksUntil"]

        assert datetime.fromisoformat(blocks_until) == START_TIME + SAME_GAME_BLOCK_DURATION

    async def test_another_release_is_blocked(
        self, session, seller, listing, game, get_hidden_listing
    ):
        release = await create_game(session, region=Region.JAP, work_id=game.work_id)

        hidden_listing = await get_hidden_listing(await create_copy(session, seller, release))

        assert hidden_listing["id"] == str(listing.id)

    async def test_another_game_is_not_blocked(self, session, seller, get_hidden_listing):
        copy = await create_copy(session, seller, await create_game(session))

        assert await get_hidden_listing(copy) is None

    async def test_another_seller_is_not_blocked(self, session, user, game, get_hidden_listing):
        assert await get_hidden_listing(await create_copy(session, user, game), user) is None

    async def test_block_on_a_duplicate_expires(self, duplicate, clock, get_hidden_listing):
        clock.advance_time(days=SAME_GAME_BLOCK_DURATION.days)

        assert await get_hidden_listing(duplicate) is None

    async def test_block_on_the_hidden_copy_never_expires(
        self, session, listing, clock, get_hidden_listing
    ):
        clock.advance_time(days=SAME_GAME_BLOCK_DURATION.days)

        hidden_listing = await get_hidden_listing(await session.get(Copy, listing.copy_id))

        assert hidden_listing == {"id": str(listing.id), "blocksUntil": None}

    async def test_reversal_ends_the_block(self, duplicate, moderator_client, get_hidden_listing):
        await post_reversal(moderator_client, "hide_listing")

        assert await get_hidden_listing(duplicate) is None


@pytest.mark.usefixtures("hide_by_reports")
class TestHiddenByReports:
    async def test_duplicate_is_blocked_until_a_decision(
        self, listing, duplicate, get_hidden_listing
    ):
        assert await get_hidden_listing(duplicate) == {"id": str(listing.id), "blocksUntil": None}

    async def test_dismissal_ends_the_block(self, duplicate, moderator_client, get_hidden_listing):
        await decide_first_case(moderator_client, "dismiss_reports")

        assert await get_hidden_listing(duplicate) is None
