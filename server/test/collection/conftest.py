import pytest

from test.builders.catalog import create_game
from test.builders.valuation import create_estimate


@pytest.fixture
async def game(session):
    """A PAL game priced at loose 2000, cib 4500 and new 9000."""
    game = await create_game(session)
    await create_estimate(session, game)
    return game
