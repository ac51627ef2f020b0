"""One set: its cost to complete, and its owned and missing games."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.service import get_games
from vitrine.core.errors import NotFoundError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.models.catalog import Game
from vitrine.models.listings import Listing
from vitrine.models.progress import GameSet, SetKind, SetMember
from vitrine.models.valuation import PriceEstimate
from vitrine.progress.offers import select_slot_listings
from vitrine.progress.ownership import build_slot_is_owned
from vitrine.progress.schemas import (
    CompletionCost,
    OfferSummary,
    SetDetailResponse,
    SetGameFilter,
    SetGameResponse,
    SetResponse,
)
from vitrine.progress.sets import select_sets
from vitrine.progress.slots import select_slots

UNKNOWN_RELEASE_YEAR = 9999

# A series reads in order of release, a full set in alphabetical order.
SORT_YEAR = case(
    (GameSet.kind == SetKind.SERIES, func.coalesce(Game.release_year, UNKNOWN_RELEASE_YEAR)),
    else_=0,
)


async def get_set_detail(session: AsyncSession, user_id: UUID, set_id: UUID) -> SetDetailResponse:
    game_set = await _get_set(session, user_id, set_id)
    slots = select_slots(user_id, [set_id])
    result = await session.execute(
        select(
            func.count().filter(slots.c.is_for_sale),
            func.sum(PriceEstimate.loose),
            func.count().filter(PriceEstimate.loose.is_(None)),
            func.sum(PriceEstimate.cib),
            func.count().filter(PriceEstimate.cib.is_(None)),
        )
        .outerjoin_from(slots, PriceEstimate, PriceEstimate.game_id == slots.c.game_id)
        .where(~slots.c.is_owned)
    )
    for_sale_count, loose_sum, loose_unpriced_count, cib_sum, cib_unpriced_count = result.one()
    return SetDetailResponse(
        **dict(game_set),
        for_sale_count=for_sale_count,
        loose_cost=CompletionCost(amount=loose_sum, unpriced_count=loose_unpriced_count),
        cib_cost=CompletionCost(amount=cib_sum, unpriced_count=cib_unpriced_count),
    )


async def list_set_games(
    session: AsyncSession,
    user_id: UUID,
    set_id: UUID,
    game_filter: SetGameFilter,
    page: PageRequest,
) -> CursorPage[SetGameResponse]:
    await _get_set(session, user_id, set_id)
    is_owned = build_slot_is_owned(user_id)
    slots = select_slots(user_id, [set_id])
    for_sale_ids = select(slots.c.game_id).where(slots.c.is_for_sale, ~slots.c.is_owned)
    conditions = {
        SetGameFilter.ALL: true(),
        SetGameFilter.OWNED: is_owned,
        SetGameFilter.MISSING: ~is_owned,
        SetGameFilter.FOR_SALE: SetMember.game_id.in_(for_sale_ids),
    }
    statement = (
        select(SetMember.game_id, is_owned.label("is_owned"))
        .join(GameSet, GameSet.id == SetMember.set_id)
        .join(Game, Game.id == SetMember.game_id)
        .where(SetMember.set_id == set_id, SetMember.is_primary, conditions[game_filter])
    )
    rows, next_cursor = await fetch_page(
        session, statement, [SORT_YEAR, Game.title, Game.id], page, descending=False
    )
    games = await get_games(session, [row.game_id for row in rows])
    missing_ids = [row.game_id for row in rows if not row.is_owned]
    offers = await _get_offers(session, user_id, set_id, missing_ids)
    items = [
        SetGameResponse(
            game=games[row.game_id], is_owned=row.is_owned, offer=offers.get(row.game_id)
        )
        for row in rows
    ]
    return CursorPage(items=items, next_cursor=next_cursor)


async def _get_set(session: AsyncSession, user_id: UUID, set_id: UUID) -> SetResponse:
    row = (await session.execute(select_sets(user_id).where(GameSet.id == set_id))).first()
    if row is None:
        raise NotFoundError("set_not_found", f"no set has the id {set_id}")
    return SetResponse.model_validate(row)


async def _get_offers(
    session: AsyncSession, user_id: UUID, set_id: UUID, game_ids: Sequence[UUID]
) -> dict[UUID, OfferSummary]:
    cheapest = (
        select_slot_listings(user_id)
        .add_columns(func.count().over().label("listing_count"))
        .order_by(Listing.price)
        .limit(1)
        .lateral()
    )
    rows = await session.execute(
        select(SetMember.game_id, cheapest.c.game_id, cheapest.c.price, cheapest.c.listing_count)
        .join_from(SetMember, cheapest, true())
        .where(SetMember.set_id == set_id, SetMember.game_id.in_(game_ids))
    )
    return {
        primary_id: OfferSummary(game_id=variant_id, lowest_price=price, listing_count=count)
        for primary_id, variant_id, price, count in rows
    }
