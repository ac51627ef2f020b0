from uuid import uuid4

import pytest

from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.listings import create_block, create_listing
from test.builders.orders import create_order, create_rating
from vitrine.models.accounts import Role
from vitrine.models.listings import ListingStatus
from vitrine.models.orders import OrderStatus


@pytest.fixture
async def rated_seller(session, user):
    seller, game = await create_user(session, display_name="Léa"), await create_game(session)
    await create_rating(session, await create_order(session, user, seller, game), stars=5)
    await create_rating(session, await create_order(session, None, seller, game), stars=4)
    return seller


async def test_listing_shows_the_sellers_rating(client, session, rated_seller):
    listing = await create_listing(session, rated_seller)

    seller = (await client.get(f"/listings/{listing.id}")).json()["seller"]

    assert (seller["ratingAvg"], seller["ratingCount"]) == (4.5, 2)


@pytest.mark.parametrize("status", [ListingStatus.HIDDEN, ListingStatus.WITHDRAWN])
async def test_unlisted_listing_is_found_only_by_its_seller_and_moderators(
    session, sign_in, user, status
):
    seller, moderator = await create_user(session), await create_user(session, role=Role.MODERATOR)
    listing = await create_listing(session, seller, status=status)

    clients = [await sign_in(caller) for caller in (user, seller, moderator)]
    responses = [await client.get(f"/listings/{listing.id}") for client in clients]

    assert [response.status_code for response in responses] == [404, 200, 200]


async def test_reserved_listing_names_its_order_only_to_the_buyer(client, session, sign_in, user):
    seller, game = await create_user(session), await create_game(session)
    listing = await create_listing(session, seller, game, status=ListingStatus.RESERVED)
    order = await create_order(
        session, user, seller, game, listing_id=listing.id, status=OrderStatus.PENDING_PAYMENT
    )
    stranger_client = await sign_in(await create_user(session))

    assert (await client.get(f"/listings/{listing.id}")).json()["orderId"] == str(order.id)
    assert (await stranger_client.get(f"/listings/{listing.id}")).json()["orderId"] is None


async def test_profile_counts_completed_sales(client, rated_seller):
    assert (await client.get(f"/users/{rated_seller.id}")).json()["saleCount"] == 2


async def test_profile_does_not_reveal_the_email_address(client, rated_seller):
    assert rated_seller.email not in (await client.get(f"/users/{rated_seller.id}")).text


async def test_profile_does_not_reveal_that_its_user_blocks_the_caller(client, session, user):
    blocker = await create_user(session)
    await create_block(session, blocker, user)

    assert (await client.get(f"/users/{blocker.id}")).json()["isBlocked"] is False


async def test_unknown_profile_is_not_found(client):
    assert (await client.get(f"/users/{uuid4()}")).json()["code"] == "user_not_found"


async def test_rating_of_a_deleted_account_has_no_name(client, rated_seller):
    ratings = (await client.get(f"/users/{rated_seller.id}/ratings")).json()["items"]

    assert {rating["stars"]: rating["raterName"] for rating in ratings} == {5: "Camille", 4: None}


async def test_shared_link_needs_no_account_and_opens_the_app(client, anonymous_client, session):
    listing = await create_listing(session)
    share_url = (await client.get(f"/listings/{listing.id}")).json()["shareUrl"]

    page = (await anonymous_client.get(share_url)).text

    assert "<h1>Super Metroid</h1>" in page
    assert f'href="vitrine://listings/{listing.id}"' in page


async def test_shared_page_escapes_the_description(anonymous_client, session):
    listing = await create_listing(session, description="<b>rare</b>")

    page = (await anonymous_client.get(f"/shared/listings/{listing.id}")).text

    assert "&lt;b&gt;rare&lt;/b&gt;" in page


async def test_shared_page_of_a_hidden_listing_shows_nothing_of_it(anonymous_client, session):
    listing = await create_listing(session, status=ListingStatus.HIDDEN)

    response = await anonymous_client.get(f"/shared/listings/{listing.id}")

    assert response.status_code == 404
    assert "Super Metroid" not in response.text
