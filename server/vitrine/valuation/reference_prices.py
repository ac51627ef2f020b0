"""Matches the rows of a price file to games and stores them as reference prices."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, case, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.consoles import find_console_slug
from vitrine.catalog.text import build_title_key
from vitrine.models.catalog import Barcode, Game, GameStatus
from vitrine.models.valuation import Condition, PriceEstimate, PriceSource
from vitrine.valuation.estimates import build_estimate_upsert, lock_estimates
from vitrine.valuation.history import ESTIMATES, record_price_points, refresh_market_changes
from vitrine.valuation.price_file import PriceRow

BATCH_SIZE = 5000

# The id, title key, console, region and work of a game.
Candidate = Row[*tuple[Any, ...]]
CandidateIndex = dict[str, list[Candidate]]


@dataclass(frozen=True)
class Reference:
    name: str
    date: date


@dataclass
class PriceImportReport:
    rows_by_game: dict[UUID, PriceRow] = field(default_factory=dict)
    # Each skipped row, with the reason.
    unmatched_rows: list[tuple[PriceRow, str]] = field(default_factory=list)
    updated_count: int = 0


class UnmatchedRowError(Exception):
    pass


async def import_reference_prices(
    session: AsyncSession, rows: Sequence[PriceRow], reference: Reference, now: datetime
) -> PriceImportReport:
    """Replace the matched games' reference prices. Marketplace and newer prices stay."""
    report = PriceImportReport()
    for start in range(0, len(rows), BATCH_SIZE):
        await _match_rows(session, rows[start : start + BATCH_SIZE], report)
    if report.rows_by_game:
        await lock_estimates(session)
        report.updated_count = await _store_prices(session, report.rows_by_game, reference, now)
        await record_price_points(session, now)
        await refresh_market_changes(session, now)
    return report


async def _match_rows(
    session: AsyncSession, rows: Sequence[PriceRow], report: PriceImportReport
) -> None:
    by_barcode, by_title = await _load_candidates(session, rows)
    for row in rows:
        try:
            game_ids = _match_row(row, by_barcode, by_title)
            for game_id in game_ids:
                if earlier_row := report.rows_by_game.get(game_id):
                    raise UnmatchedRowError(f"line {earlier_row.line_number} has the same game")
            report.rows_by_game.update(dict.fromkeys(game_ids, row))
        except UnmatchedRowError as error:
            report.unmatched_rows.append((row, str(error)))


async def _load_candidates(
    session: AsyncSession, rows: Sequence[PriceRow]
) -> tuple[CandidateIndex, CandidateIndex]:
    """Return the public games that `rows` may refer to, by barcode and by title key."""
    games = select(Game.id, Game.title_key, Game.console_id, Game.region, Game.work_id).where(
        Game.status == GameStatus.APPROVED
    )
    gtins = {row.gtin for row in rows if row.gtin}
    title_keys = {build_title_key(row.title) for row in rows if row.title}
    by_barcode: CandidateIndex = defaultdict(list)
    by_title: CandidateIndex = defaultdict(list)
    for game in await session.execute(
        games.add_columns(Barcode.gtin).join(Barcode).where(Barcode.gtin.in_(gtins))
    ):
        by_barcode[game.gtin].append(game)
    for game in await session.execute(games.where(Game.title_key.in_(title_keys))):
        by_title[game.title_key].append(game)
    return by_barcode, by_title


def _match_row(row: PriceRow, by_barcode: CandidateIndex, by_title: CandidateIndex) -> list[UUID]:
    """Return the game of `row`, or its language variants when they share the barcode or title."""
    if not any(row.prices.values()):
        raise UnmatchedRowError("the row has no price")
    console_id, title_key = find_console_slug(row.console), build_title_key(row.title)

    def keep_consistent(games: list[Candidate]) -> list[Candidate]:
        return [
            game
            for game in games
            if console_id in (None, game.console_id) and row.region in (None, game.region)
        ]

    games = keep_consistent(by_barcode.get(row.gtin or "", []))
    games = [game for game in games if game.title_key == title_key] or games
    if not games and console_id and row.region:
        games = keep_consistent(by_title.get(title_key, []))
    if not games and row.console and console_id is None:
        raise UnmatchedRowError(f"console {row.console!r} is not a known name or alias")
    if not games:
        raise UnmatchedRowError("no game has this barcode, or this title, console and region")
    if len({(game.work_id, game.region) for game in games}) > 1:
        raise UnmatchedRowError(f"{len(games)} different games match")
    return [game.id for game in games]


async def _store_prices(
    session: AsyncSession, rows_by_game: dict[UUID, PriceRow], reference: Reference, now: datetime
) -> int:
    statement = insert(PriceEstimate).execution_options(render_nulls=True)
    new_values: dict[str, ColumnElement[Any]] = {
        "reference_name": statement.excluded.reference_name,
        "reference_date": statement.excluded.reference_date,
    }
    for condition in Condition:
        price, source = ESTIMATES[condition], ESTIMATES[f"{condition}_source"]
        has_marketplace_price = and_(price.is_not(None), source == PriceSource.MARKETPLACE)
        for column in (price, source):
            new_values[column.name] = case(
                (has_marketplace_price, column), else_=statement.excluded[column.name]
            )
    is_not_older = or_(
        PriceEstimate.reference_date.is_(None),
        PriceEstimate.reference_date <= statement.excluded.reference_date,
    )
    shared_values = {
        "reference_name": reference.name,
        "reference_date": reference.date,
        "priced_at": now,
        "updated_at": now,
        **{f"{condition}_source": PriceSource.REFERENCE for condition in Condition},
    }
    updated_ids = await session.scalars(
        build_estimate_upsert(statement, new_values, is_not_older).returning(ESTIMATES.game_id),
        [
            {"game_id": game_id, **row.prices, **shared_values}
            for game_id, row in rows_by_game.items()
        ],
    )
    return len(updated_ids.all())
