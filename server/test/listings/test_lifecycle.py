import pytest

from test.builders.listings import create_listing
from test.fakes.clock import START_TIME
from vitrine.core.errors import ConflictError
from vitrine.listings.lifecycle import (
    hide_listing,
    mark_listing_sold,
    release_listing,
    reserve_listing,
    unhide_listing,
    withdraw_listing,
    withdraw_seller_listings,
)
from vitrine.models.listings import ListingStatus


@pytest.mark.parametrize(
    ("transitions", "expected_status"),
    [
        ([reserve_listing, release_listing], "active"),
        ([reserve_listing, mark_listing_sold], "sold"),
        ([reserve_listing, hide_listing, release_listing], "hidden"),
        ([reserve_listing, hide_listing, unhide_listing], "reserved"),
        ([reserve_listing, hide_listing, release_listing, unhide_listing], "active"),
        ([reserve_listing, withdraw_listing, release_listing], "withdrawn"),
        ([hide_listing, withdraw_listing, unhide_listing], "withdrawn"),
        ([mark_listing_sold, hide_listing, unhide_listing], "sold"),
    ],
)
async def test_transitions_end_in_the_expected_status(session, transitions, expected_status):
    listing = await create_listing(session)

    for apply_transition in transitions:
        await apply_transition(session, listing, START_TIME)

    assert listing.status == expected_status


@pytest.mark.parametrize("apply_transition", [reserve_listing, mark_listing_sold])
@pytest.mark.parametrize("status", ["hidden", "withdrawn", "sold"])
async def test_unavailable_listing_cannot_be_bought(session, apply_transition, status):
    listing = await create_listing(session, status=ListingStatus(status))

    with pytest.raises(ConflictError, match=status):
        await apply_transition(session, listing, START_TIME)


async def test_withdrawing_a_sellers_listings_keeps_the_sold_ones(session, user):
    listings = [await create_listing(session, user, status=status) for status in ListingStatus]

    await withdraw_seller_listings(session, user.id, START_TIME)

    assert [listing.status for listing in listings if listing.status != "withdrawn"] == ["sold"]
