import pytest

from test.builders.accounts import create_moderator
from vitrine.core.pagination import PageRequest
from vitrine.models.accounts import User
from vitrine.orders import account_closure, suspension


@pytest.fixture
def suspend_seller(trade, session, clock):
    async def set_suspension_date():
        seller = await session.get(User, trade.listing.seller_id)
        seller.suspended_at = clock.get_now()
        await session.commit()

    return set_suspension_date


@pytest.fixture
def rule_on_payout(trade, session, settings, clock):
    async def apply_ruling(release):
        moderator = await create_moderator(session)
        await suspension.rule_on_held_payout(
            session,
            settings,
            moderator.id,
            trade.order_id,
            clock.get_now(),
            release=release,
            explanation="-",
        )
        await session.commit()

    return apply_ruling


async def test_a_sale_that_completes_during_a_suspension_is_held(
    trade, marketplace, suspend_seller, session, clock
):
    await trade.reach_shipped()
    await suspend_seller()

    await marketplace.run_jobs(days=14)

    held = await suspension.list_held_payouts(session, PageRequest(), clock.get_now())
    assert [(payout.order.id, payout.amount) for payout in held.items] == [(trade.order_id, 3422)]


@pytest.mark.parametrize(
    ("release", "expected"), [(True, ("payout", 3422)), (False, ("refund", 3500))]
)
async def test_a_held_payout_goes_where_the_moderator_rules(
    trade, marketplace, suspend_seller, rule_on_payout, provider, release, expected
):
    await trade.reach_completed()
    await suspend_seller()
    await marketplace.run_jobs()

    await rule_on_payout(release)
    await marketplace.run_jobs()

    assert [(sent.kind, sent.amount) for sent in provider.transfers.values()] == [expected]


async def test_a_suspended_user_is_not_offered_to_rate(trade, suspend_seller):
    await trade.reach_completed()

    await suspend_seller()

    assert (await trade.get_seller_view())["actions"] == []


async def test_an_order_is_unfinished_until_its_payout_has_left(trade, marketplace, session):
    seller_id = trade.listing.seller_id
    await trade.reach_completed()
    assert await account_closure.list_unfinished_order_ids(session, seller_id) == [trade.order_id]

    await marketplace.run_jobs()

    assert await account_closure.list_unfinished_order_ids(session, seller_id) == []


async def test_a_sellers_export_leaves_out_the_buyers_address(trade, session, settings, clock):
    await trade.reach_paid()

    export = await account_closure.export_user_orders(
        session, settings, trade.listing.seller_id, clock.get_now()
    )

    assert [order.address for order in export.orders] == [None]


async def test_a_late_payment_of_a_deleted_buyer_is_refunded(trade, marketplace, provider):
    await trade.request_checkout()
    await marketplace.run_jobs(minutes=15)
    await marketplace.session.delete(trade.buyer)
    await marketplace.session.commit()

    await trade.capture_payment()
    await marketplace.run_jobs()

    assert await trade.get_listing_status() == "active"
    assert provider.list_sent_amounts("refund") == [3500]
