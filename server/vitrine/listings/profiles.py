"""What other users can see of an account: its name, sales and ratings."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.blocks import has_blocked
from vitrine.core.errors import NotFoundError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.listings.schemas import PublicProfileResponse, PublicRatingResponse, SellerResponse
from vitrine.models.accounts import User
from vitrine.models.orders import USER_RATING_AVERAGE, USER_RATING_COUNT, Order, OrderStatus, Rating

_SELLERS = select(
    User.id,
    User.display_name,
    User.country,
    USER_RATING_AVERAGE.label("rating_avg"),
    USER_RATING_COUNT.label("rating_count"),
)


async def get_sellers(
    session: AsyncSession, user_ids: Collection[UUID]
) -> dict[UUID, SellerResponse]:
    rows = await session.execute(_SELLERS.where(User.id.in_(user_ids)))
    return {row.id: SellerResponse.model_validate(row) for row in rows}


async def get_public_profile(
    session: AsyncSession, caller_id: UUID, user_id: UUID
) -> PublicProfileResponse:
    sale_count = select(func.count()).where(
        Order.seller_id == user_id, Order.status == OrderStatus.COMPLETED
    )
    result = await session.execute(
        _SELLERS.add_columns(
            User.created_at,
            sale_count.scalar_subquery().label("sale_count"),
            has_blocked(caller_id, user_id).label("is_blocked"),
        ).where(User.id == user_id)
    )
    profile = result.one_or_none()
    if profile is None:
        raise NotFoundError("user_not_found", f"user {user_id} does not exist")
    return PublicProfileResponse.model_validate(profile)


async def list_ratings(
    session: AsyncSession, user_id: UUID, page: PageRequest
) -> CursorPage[PublicRatingResponse]:
    statement = (
        select(
            Rating.id,
            Rating.stars,
            Rating.comment,
            Rating.created_at,
            User.display_name.label("rater_name"),
            Order.seller_id.is_not_distinct_from(user_id).label("is_from_buyer"),
        )
        .join(Order, Order.id == Rating.order_id)
        .outerjoin(User, User.id == Rating.rater_id)
        .where(Rating.ratee_id == user_id)
    )
    rows, next_cursor = await fetch_page(session, statement, [Rating.created_at, Rating.id], page)
    return CursorPage[PublicRatingResponse](items=rows, next_cursor=next_cursor)
