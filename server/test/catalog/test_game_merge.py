from datetime import date

import pytest
from sqlalchemy import select

from test.builders.catalog import create_barcode, create_game, create_private_game
from test.builders.collection import create_copy
from test.builders.listings import create_listing
from test.builders.valuation import create_estimate
from test.fakes.clock import START_TIME
from vitrine.core.errors import ConflictError, InvalidInputError
from vitrine.flows.game_merge import merge_games
from vitrine.models.valuation import PricePoint


@pytest.fixture
async def duplicate(session):
    return await create_game(session, "Biohazard", "saturn")


@pytest.fixture
async def target(session):
    return await create_game(session, "Resident Evil", "ps1")


async def commit_merge(session, duplicate, target):
    await merge_games(session, duplicate.id, target.id, START_TIME)
    await session.commit()


async def test_copy_moves_to_the_target_and_syncs_again(session, user, duplicate, target):
    copy = await create_copy(session, user, duplicate)
    await session.refresh(copy)
    previous_change_id = copy.change_id

    await commit_merge(session, duplicate, target)

    await session.refresh(copy)
    assert copy.game_id == target.id
    assert copy.change_id > previous_change_id


async def test_listing_follows_the_targets_console(session, duplicate, target):
    listing = await create_listing(session, game=duplicate)

    await commit_merge(session, duplicate, target)

    await session.refresh(listing)
    assert (listing.game_id, listing.console_id) == (target.id, "ps1")


async def test_old_id_resolves_through_successive_merges(client, session, duplicate, target):
    final_target = await create_game(session, "Resident Evil: Director's Cut")

    await commit_merge(session, duplicate, target)
    await commit_merge(session, target, final_target)

    assert (await client.get(f"/games/{duplicate.id}")).json()["id"] == str(final_target.id)


async def test_target_keeps_its_own_price_and_shared_barcode(client, session, duplicate, target):
    for game, loose_price in ((duplicate, 100), (target, 3000)):
        await create_estimate(session, game, loose=loose_price)
        await create_barcode(session, game)

    await commit_merge(session, duplicate, target)

    game = (await client.get(f"/games/{target.id}")).json()
    assert (game["prices"]["loose"], len(game["barcodes"])) == (3000, 1)


async def test_price_is_not_borrowed_from_another_release(client, session, duplicate, target):
    await create_estimate(session, duplicate)

    await commit_merge(session, duplicate, target)

    assert (await client.get(f"/games/{target.id}")).json()["prices"]["loose"] is None


async def test_priced_target_keeps_only_its_own_history(session, target):
    duplicate = await create_game(session, "Resident Evil 1", "ps1")
    for day, game in enumerate((target, duplicate), start=1):
        await create_estimate(session, game)
        session.add(PricePoint(game_id=game.id, date=date(2020, 1, day), loose=1000))

    await commit_merge(session, duplicate, target)

    assert (await session.scalars(select(PricePoint.date))).all() == [date(2020, 1, 1)]


async def test_duplicates_title_finds_the_target(client, session, duplicate, target):
    await commit_merge(session, duplicate, target)

    [game] = (await client.get("/games?q=biohazard")).json()["items"]

    assert game["id"] == str(target.id)


async def test_private_game_cannot_be_a_target(session, user, duplicate):
    with pytest.raises(ConflictError):
        await commit_merge(session, duplicate, await create_private_game(session, user))


async def test_game_cannot_merge_into_itself(session, target):
    with pytest.raises(InvalidInputError):
        await commit_merge(session, target, target)
