"""Account deletion against other requests. A deadlock would answer 503."""

from functools import partial

import pytest
from sqlalchemy import text

from test.contention import run_behind_lock
from vitrine.listings.lifecycle import lock_listing


@pytest.fixture
async def finished_trade(trade, marketplace):
    """A completed order whose payout is sent, with both parties recently authenticated."""
    await trade.reach_completed()
    await marketplace.run_jobs(minutes=1)
    return trade


async def lock_ratings_table(session):
    """Block a rating after it has locked its order, and a deletion after it has locked its user."""
    await session.execute(text("LOCK TABLE ratings IN EXCLUSIVE MODE"))


def post_buyer_rating(trade):
    return trade.buyer_client.post(f"{trade.path}/rating", json={"stars": 5})


@pytest.mark.parametrize("deleting_client", ["buyer_client", "seller_client"])
async def test_deletion_waits_for_a_rating_in_progress(finished_trade, context, deleting_client):
    deletion = getattr(finished_trade, deleting_client).delete("/me")

    responses = await run_behind_lock(
        context, lock_ratings_table, post_buyer_rating(finished_trade), deletion
    )

    assert [response.is_success for response in responses] == [True, True]


async def test_rating_is_refused_after_a_deletion_in_progress(finished_trade, context):
    deletion = finished_trade.seller_client.delete("/me")

    responses = await run_behind_lock(
        context, lock_ratings_table, deletion, post_buyer_rating(finished_trade)
    )

    assert [response.status_code for response in responses] == [204, 409]


async def test_checkout_in_progress_blocks_the_deletion_of_its_buyer(trade, context):
    await trade.request_checkout()
    await trade.request_cancellation(trade.buyer_client)
    acquire_lock = partial(lock_listing, listing_id=trade.listing.id)

    responses = await run_behind_lock(
        context, acquire_lock, trade.request_checkout(), trade.buyer_client.delete("/me")
    )

    assert [response.status_code for response in responses] == [201, 409]
