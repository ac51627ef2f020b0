"""Reads copies as the API returns them: with their game and their value."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.barcodes import add_own_barcodes
from vitrine.catalog.service import get_games
from vitrine.collection.schemas import CopyResponse, ValuePoint
from vitrine.core.errors import NotFoundError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.models.catalog import Game
from vitrine.models.collection import Copy
from vitrine.models.listings import Listing, ListingStatus
from vitrine.models.valuation import PriceEstimate, PricePoint
from vitrine.valuation.copy_value import (
    COPY_HAS_LOW_CONFIDENCE,
    COPY_MARKET_CHANGE,
    COPY_USES_OWN_ESTIMATE,
    COPY_VALUE,
    build_catalog_value,
)

COPY_SORT_COLUMNS = [Copy.created_at, Copy.id]


def is_in_collection(owner_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    return and_(Copy.owner_id == owner_id, Copy.removed_at.is_(None))


def build_not_found_error(copy_id: UUID) -> NotFoundError:
    return NotFoundError("copy_not_found", f"copy {copy_id} is not in this collection")


@cache
def select_valued_copies() -> Select[*tuple[Any, ...]]:
    live_listing_id = select(Listing.id).where(
        Listing.copy_id == Copy.id, Listing.status != ListingStatus.WITHDRAWN
    )
    return (
        select(
            *Copy.__table__.columns,
            case((Copy.listed, live_listing_id.scalar_subquery())).label("listing_id"),
            COPY_VALUE.label("value"),
            COPY_USES_OWN_ESTIMATE.label("uses_own_estimate"),
            COPY_HAS_LOW_CONFIDENCE.label("is_low_confidence"),
            COPY_MARKET_CHANGE.label("market_change"),
        )
        .join(Game, Game.id == Copy.game_id)
        .outerjoin(PriceEstimate, PriceEstimate.game_id == Copy.game_id)
    )


async def build_copy_responses(
    session: AsyncSession, owner_id: UUID, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[CopyResponse]:
    """Add its game to each row of `select_valued_copies`."""
    if not rows:
        return []
    games = await get_games(session, {row.game_id for row in rows})
    await add_own_barcodes(session, owner_id, list(games.values()))
    return [CopyResponse(**row._asdict(), game=games[row.game_id]) for row in rows]


async def get_copy(session: AsyncSession, owner_id: UUID, copy_id: UUID) -> CopyResponse:
    statement = select_valued_copies().where(is_in_collection(owner_id), Copy.id == copy_id)
    copies = await build_copy_responses(session, owner_id, (await session.execute(statement)).all())
    if not copies:
        raise build_not_found_error(copy_id)
    return copies[0]


async def list_copies(
    session: AsyncSession, owner_id: UUID, page: PageRequest
) -> CursorPage[CopyResponse]:
    statement = select_valued_copies().where(is_in_collection(owner_id))
    rows, next_cursor = await fetch_page(session, statement, COPY_SORT_COLUMNS, page)
    items = await build_copy_responses(session, owner_id, rows)
    return CursorPage(items=items, next_cursor=next_cursor)


async def list_value_history(
    session: AsyncSession, owner_id: UUID, copy_id: UUID
) -> list[ValuePoint]:
    """Return the catalog price for the copy's condition and parts, on each day that it changed."""
    rows = await session.execute(
        select(PricePoint.date, build_catalog_value(Copy, PricePoint).label("value"))
        .select_from(Copy)
        .outerjoin(PricePoint, PricePoint.game_id == Copy.game_id)
        .where(is_in_collection(owner_id), Copy.id == copy_id)
        .order_by(PricePoint.date)
    )
    points = rows.all()
    if not points:
        raise build_not_found_error(copy_id)
    return [ValuePoint.model_validate(point) for point in points if point.value is not None]
