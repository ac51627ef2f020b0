import asyncio
from datetime import UTC, date, datetime

from test.builders import save_row
from test.builders.collection import create_copy
from vitrine.collection.jobs import take_due_snapshots
from vitrine.models.valuation import PricePoint


async def get_totals(client):
    snapshots = (await client.get("/collection/snapshots")).json()["items"]
    return {snapshot["date"]: snapshot["totalValue"] for snapshot in snapshots}


async def test_today_is_served_before_any_snapshot_exists(client, session, user, game):
    await create_copy(session, user, game)

    assert await get_totals(client) == {"2027-01-04": 4500}


async def test_each_missed_day_gets_its_own_prices_and_copies(
    client, context, clock, session, user, game
):
    await create_copy(session, user, game, removed_at=datetime(2027, 1, 7, 12, tzinfo=UTC))
    await save_row(session, PricePoint(game_id=game.id, date=date(2027, 1, 1), cib=4000))
    await save_row(session, PricePoint(game_id=game.id, date=date(2027, 1, 6), cib=4500))
    clock.advance_time(days=1)
    await take_due_snapshots(context)

    clock.advance_time(days=3)
    await take_due_snapshots(context)

    assert list((await get_totals(client)).values()) == [4000, 4000, 4500, 0, 0]


async def test_a_day_ends_at_midnight_in_paris(client, context, clock, session, user, game):
    await create_copy(session, user, game, created_at=datetime(2027, 1, 4, 22, 59, tzinfo=UTC))
    await create_copy(session, user, game, created_at=datetime(2027, 1, 4, 23, 0, tzinfo=UTC))
    clock.advance_time(days=1)

    await take_due_snapshots(context)

    assert await get_totals(client) == {"2027-01-04": 4500, "2027-01-05": 9000}


async def test_two_workers_store_one_snapshot_a_day(client, context, clock, session, user, game):
    await create_copy(session, user, game)
    clock.advance_time(days=2)

    await asyncio.gather(take_due_snapshots(context), take_due_snapshots(context))

    assert list(await get_totals(client)) == ["2027-01-04", "2027-01-05", "2027-01-06"]


async def test_snapshots_older_than_a_month_are_served_weekly(
    client, context, clock, session, user, game
):
    await create_copy(session, user, game)
    clock.advance_time(days=46)

    await take_due_snapshots(context)

    assert list(await get_totals(client))[:3] == ["2027-01-10", "2027-01-17", "2027-01-19"]
