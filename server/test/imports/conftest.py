import pytest

from test.builders.catalog import create_game
from vitrine.models.catalog import Region


@pytest.fixture
async def games(session):
    """A small catalog. Ico has a PAL and an American release."""
    ico = await create_game(session, "Ico", "ps2")
    return {
        "ico": ico,
        "ico_ntsc": await create_game(
            session, "Ico", "ps2", region=Region.NTSC, work_id=ico.work_id
        ),
        "metroid": await create_game(session, "Super Metroid", "snes"),
        "sonic": await create_game(session, "Sonic The Hedgehog 2", "mega-drive"),
    }
