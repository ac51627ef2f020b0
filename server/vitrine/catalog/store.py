"""Writes consoles and merged releases to the database, and makes them searchable."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, fields
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Text, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.consoles import CONSOLES
from vitrine.catalog.merge import ConsoleMerge
from vitrine.catalog.release import MergedGame, Release
from vitrine.catalog.text import build_title_key, split_words
from vitrine.core.bulk_insert import build_bulk_insert
from vitrine.core.sql import acquire_advisory_lock
from vitrine.models.base import Base
from vitrine.models.catalog import Barcode, CatalogWord, Console, Game, GameStatus
from vitrine.models.change_tracking import CURRENT_TRANSACTION_ID

_MERGED_COLUMN_NAMES = [item.name for item in fields(MergedGame) if item.name != "barcodes"]
_ROWS_PER_STATEMENT = 5000
_MIN_WORD_LENGTH = 3


@dataclass
class StoreResult:
    # One entry per release, in the input's order; None where the release was not stored.
    game_ids: list[UUID | None] = field(default_factory=list)
    created_count: int = 0
    updated_count: int = 0


async def store_consoles(session: AsyncSession) -> None:
    rows = [
        {
            "id": console.slug,
            "name": console.name,
            "short_name": console.short_name,
            "aliases": console.aliases,
            "manufacturer": console.manufacturer,
            "release_year": console.release_year,
            "kind": console.kind,
            "sort_index": sort_index,
        }
        for sort_index, console in enumerate(CONSOLES.values())
    ]
    await _upsert_rows(session, Console, rows)


async def store_releases(
    session: AsyncSession, releases: Sequence[Release], now: datetime
) -> StoreResult:
    """Merge `releases` into the public games. Storing the same releases again changes nothing."""
    await lock_catalog(session)
    await store_consoles(session)
    indexes_by_console = defaultdict(list)
    for index, release in enumerate(releases):
        indexes_by_console[release.console_id].append(index)
    result = StoreResult(game_ids=[None] * len(releases))
    for console_id, indexes in indexes_by_console.items():
        merge = await load_console_merge(session, console_id)
        previous_states = {game.id: repr(game) for game in merge.games.values()}
        game_ids = merge.merge_releases([releases[index] for index in indexes])
        for index, game_id in zip(indexes, game_ids, strict=True):
            result.game_ids[index] = game_id
        changed_games = [
            game for game in merge.games.values() if previous_states.get(game.id) != repr(game)
        ]
        for start in range(0, len(changed_games), _ROWS_PER_STATEMENT):
            games = changed_games[start : start + _ROWS_PER_STATEMENT]
            await _write_games(session, console_id, games, now)
        await recount_public_games(session, console_id)
        created_count = len(merge.games) - len(previous_states)
        result.created_count += created_count
        result.updated_count += len(changed_games) - created_count
    return result


async def lock_catalog(session: AsyncSession) -> None:
    """Serialize bulk writers, and those that look for a duplicate before they publish."""
    await acquire_advisory_lock(session, "catalog")


async def recount_public_games(session: AsyncSession, console_id: str) -> None:
    count = select(func.count()).where(
        Game.console_id == console_id, Game.status == GameStatus.APPROVED
    )
    await session.execute(
        update(Console).filter_by(id=console_id).values(public_game_count=count.scalar_subquery())
    )


async def store_words(session: AsyncSession, titles: Iterable[str]) -> None:
    words = {
        word
        for title in titles
        for word in split_words(title)
        if word.isascii() and word.isalpha() and len(word) >= _MIN_WORD_LENGTH
    }
    rows = select(func.unnest(literal(sorted(words), ARRAY(Text))))
    await session.execute(insert(CatalogWord).from_select(["word"], rows).on_conflict_do_nothing())


async def load_console_merge(session: AsyncSession, console_id: str) -> ConsoleMerge:
    barcodes = select(Barcode.gtin).where(Barcode.game_id == Game.id).scalar_subquery()
    rows = await session.execute(
        select(
            *(Game.__table__.c[name] for name in _MERGED_COLUMN_NAMES),
            func.array(barcodes).label("barcodes"),
        ).where(Game.console_id == console_id, Game.status == GameStatus.APPROVED)
    )
    return ConsoleMerge(console_id, (MergedGame(**row) for row in rows.mappings()))


async def _write_games(
    session: AsyncSession, console_id: str, games: Sequence[MergedGame], now: datetime
) -> None:
    rows = [
        {name: getattr(game, name) for name in _MERGED_COLUMN_NAMES}
        | {
            "console_id": console_id,
            "title_key": build_title_key(game.title),
            "updated_at": now,
        }
        for game in games
    ]
    await _upsert_rows(session, Game, rows, change_id=CURRENT_TRANSACTION_ID)
    if barcodes := [{"gtin": gtin, "game_id": game.id} for game in games for gtin in game.barcodes]:
        await session.execute(build_bulk_insert(Barcode, barcodes).on_conflict_do_nothing())
    await store_words(session, (title for game in games for title in (game.title, *game.aliases)))


async def _upsert_rows(
    session: AsyncSession,
    model: type[Base],
    rows: Sequence[dict[str, Any]],
    **updated_values: object,
) -> None:
    statement = build_bulk_insert(model, rows)
    new_values = {name: statement.excluded[name] for name in rows[0] if name != "id"}
    await session.execute(
        statement.on_conflict_do_update(index_elements=["id"], set_=new_values | updated_values)
    )
