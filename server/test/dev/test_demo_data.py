import pytest
from sqlalchemy import func, select

from dev.demo import load_demo_data_once
from dev.demo.accounts import load_demo_accounts
from dev.demo.catalog import ACCEPTANCE_BARCODE, read_demo_games
from vitrine.models.accounts import User
from vitrine.models.collection import Copy


def test_demo_catalog_has_300_games_on_15_consoles():
    works = {(game.release.console_id, game.release.title) for game in read_demo_games()}

    assert len(works) >= 300
    assert len({console_id for console_id, _ in works}) >= 15


def test_no_demo_barcode_poses_as_a_real_one():
    barcodes = {code.lstrip("0") for game in read_demo_games() for code in game.release.barcodes}

    assert {code for code in barcodes if not code.startswith("2")} == {ACCEPTANCE_BARCODE}


async def test_demo_data_is_not_loaded_beside_an_existing_account(context, session, user):
    await load_demo_data_once(context)

    assert await session.scalar(select(func.count()).select_from(Copy)) == 0


async def test_an_interrupted_load_leaves_no_account(context, session, monkeypatch):
    async def fail_loading(_context):
        raise ConnectionError

    monkeypatch.setattr("dev.demo.LOADERS", [load_demo_accounts, fail_loading])

    with pytest.raises(ConnectionError):
        await load_demo_data_once(context)

    assert await session.scalar(select(func.count()).select_from(User)) == 0
