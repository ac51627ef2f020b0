"""Imports a catalog source, then updates what depends on the catalog."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import distinct, func, select, text

from vitrine.catalog.consoles import CONSOLES
from vitrine.catalog.popularity import refresh_popularity
from vitrine.catalog.private_games import find_published_duplicates
from vitrine.catalog.release import ReleaseBatch
from vitrine.catalog.store import store_releases
from vitrine.core.database import SessionFactory
from vitrine.flows.game_merge import merge_games
from vitrine.models.catalog import Barcode, Game, GameStatus
from vitrine.progress.set_builder import rebuild_sets


@dataclass
class ImportSummary:
    row_count: int = 0
    unmatched_count: int = 0
    created_count: int = 0
    updated_count: int = 0
    merged_private_count: int = 0
    game_count: int = 0
    barcoded_game_count: int = 0


async def import_catalog(
    sessions: SessionFactory,
    batches: Sequence[ReleaseBatch],
    now: datetime,
    on_step: Callable[[str], None],
) -> ImportSummary:
    """Commit one console at a time; an interrupted import is finished by running it again."""
    summary = ImportSummary()
    for batch in batches:
        on_step(CONSOLES[batch.console_id].name)
        async with sessions.begin() as session:
            result = await store_releases(session, batch.read_releases(), now)
            duplicates = await find_published_duplicates(session, batch.console_id)
        for private_id, public_id in duplicates.items():
            async with sessions.begin() as session:
                await merge_games(session, private_id, public_id, now)
        summary.merged_private_count += len(duplicates)
        summary.row_count += len(result.game_ids)
        summary.unmatched_count += result.game_ids.count(None)
        summary.created_count += result.created_count
        summary.updated_count += result.updated_count

    on_step("Ranking and sets")
    async with sessions.begin() as session:
        await session.execute(text("ANALYZE games"))
        await refresh_popularity(session)
        game_count = select(func.count()).where(Game.status == GameStatus.APPROVED)
        summary.game_count = (await session.execute(game_count)).scalar_one()
        barcoded_game_count = select(func.count(distinct(Barcode.game_id)))
        summary.barcoded_game_count = (await session.execute(barcoded_game_count)).scalar_one()
    await vacuum_catalog(sessions)
    async with sessions.begin() as session:
        await rebuild_sets(session, now)
    return summary


async def vacuum_catalog(sessions: SessionFactory) -> None:
    """Flush the search indexes' pending lists and refresh statistics, ahead of autovacuum."""
    async with sessions() as session:
        await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        await session.execute(text("VACUUM ANALYZE games, barcodes, catalog_words"))
