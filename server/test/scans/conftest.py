import pytest

from test.builders.scans import create_covered_game, index_cover


@pytest.fixture
async def game(session):
    return await create_covered_game(session, 1, "Super Metroid")


@pytest.fixture
async def indexed_game(context, game):
    await index_cover(context, game)
    return game
