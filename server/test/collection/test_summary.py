from datetime import timedelta
from random import Random

import pytest
from sqlalchemy import update

from test.builders import save_row
from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.builders.valuation import create_estimate
from test.fakes.clock import START_TIME
from vitrine.collection.jobs import take_due_snapshots
from vitrine.models.valuation import PriceEstimate, PricePoint
from vitrine.valuation.history import refresh_market_changes

BEFORE_PERIOD = START_TIME - timedelta(days=32)
WITHIN_PERIOD = START_TIME - timedelta(days=10)


async def get_summary(client):
    return (await client.get("/collection/summary")).json()


async def create_repriced_game(session, old_price, new_price):
    """Create a game whose CIB price changed 10 days ago. A null `old_price` means none before."""
    game = await create_game(session)
    await create_estimate(session, game, cib=new_price)
    await save_row(session, PricePoint(game_id=game.id, date=BEFORE_PERIOD, cib=old_price))
    await save_row(session, PricePoint(game_id=game.id, date=WITHIN_PERIOD, cib=new_price))
    await refresh_market_changes(session, START_TIME)
    await session.commit()
    return game


async def test_an_empty_collection_is_worth_zero(client):
    summary = await get_summary(client)

    assert (summary["copyCount"], summary["totalValue"], summary["totalChange"]) == (0, 0, 0)


async def test_the_total_says_what_is_estimated_or_unvalued(client, session, user, game):
    unpriced_game = await create_game(session, "F-Zero")
    await create_copy(session, user, game, own_estimate=1)
    await create_copy(session, user, unpriced_game, own_estimate=700)
    await create_copy(session, user, unpriced_game)

    summary = await get_summary(client)

    expected = {"copyCount": 3, "totalValue": 5200, "ownEstimateValue": 700, "unvaluedCount": 1}
    assert summary.items() >= expected.items()


async def test_the_summary_follows_a_deletion(client, session, user, game):
    copy = await create_copy(session, user, game)
    await get_summary(client)

    await client.delete(f"/copies/{copy.id}")

    assert (await get_summary(client))["totalValue"] == 0


@pytest.mark.parametrize("seed", range(3))
async def test_the_total_follows_any_sequence_of_edits(client, session, user, game, seed):
    random = Random(seed)
    copy_ids = [(await create_copy(session, user, game)).id for _ in range(40)]
    random.shuffle(copy_ids)
    for _ in range(6):
        await get_summary(client)
        await client.delete(f"/copies/{copy_ids.pop()}")
        await client.patch(f"/copies/{random.choice(copy_ids)}", json={"hasManual": False})
        await create_copy(session, user, game)

    copies = (await client.get("/copies?limit=100")).json()["items"]

    assert (await get_summary(client))["totalValue"] == sum(copy["value"] for copy in copies)


async def test_the_summary_follows_a_price_change(client, session, user, game):
    await create_copy(session, user, game)
    await get_summary(client)

    await session.execute(update(PriceEstimate).values(cib=5000))
    await session.commit()

    assert (await get_summary(client))["totalValue"] == 5000


async def test_the_percentage_ignores_additions(client, context, session, user):
    game = await create_repriced_game(session, 1000, 1100)
    await create_copy(session, user, game, created_at=BEFORE_PERIOD)
    await create_copy(session, user, game, created_at=WITHIN_PERIOD)
    await take_due_snapshots(context)

    summary = await get_summary(client)

    assert (summary["totalChange"], summary["marketChangeRatio"]) == (1200, 0.1)


async def test_a_first_price_is_not_market_movement(client, context, session, user):
    game = await create_repriced_game(session, None, 1100)
    await create_copy(session, user, game, created_at=BEFORE_PERIOD)
    await take_due_snapshots(context)

    summary = await get_summary(client)

    assert (summary["marketChange"], summary["holdingsChange"]) == (0, 1100)


@pytest.mark.parametrize("seed", range(5))
async def test_any_change_splits_into_market_and_holdings(client, context, session, user, seed):
    random = Random(seed)
    expected = {"marketChange": 0, "holdingsChange": 0}
    for _ in range(8):
        old_price, new_price = random.randrange(100, 9000), random.randrange(100, 9000)
        game = await create_repriced_game(session, old_price, new_price)
        history = random.choice(["held", "added", "removed"])
        created_at = WITHIN_PERIOD if history == "added" else BEFORE_PERIOD
        removed_at = WITHIN_PERIOD if history == "removed" else None
        await create_copy(session, user, game, created_at=created_at, removed_at=removed_at)
        expected["marketChange"] += new_price - old_price if history == "held" else 0
        expected["holdingsChange"] += {"held": 0, "added": new_price, "removed": -old_price}[
            history
        ]
    await take_due_snapshots(context)

    assert (await get_summary(client)).items() >= expected.items()
