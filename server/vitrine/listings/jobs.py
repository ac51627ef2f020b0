"""Keeps the columns that listings copy from their game up to date."""

from datetime import timedelta

from sqlalchemy import or_, update

from vitrine.context import ScheduledJob, ServerContext
from vitrine.models.catalog import Game
from vitrine.models.listings import LISTING_IS_ACTIVE, Listing


async def copy_game_columns(context: ServerContext) -> None:
    """A catalog import can change a listed game's console and search keys."""
    is_outdated = or_(
        Listing.console_id != Game.console_id, Listing.search_keys != Game.search_keys
    )
    async with context.sessions.begin() as session:
        await session.execute(
            update(Listing)
            .where(Listing.game_id == Game.id, LISTING_IS_ACTIVE, is_outdated)
            .values(console_id=Game.console_id, search_keys=Game.search_keys)
        )


JOBS = [ScheduledJob("copy_game_columns", timedelta(hours=1), copy_game_columns)]
