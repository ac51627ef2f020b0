"""Keeps each user's wishlist, and notifies them of the listings that match it."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.service import get_games, get_visible_game, resolve_game_ids
from vitrine.core.errors import InvalidInputError
from vitrine.core.language import LocalizedText, localize_euros
from vitrine.core.sql import match_any
from vitrine.models.accounts import User
from vitrine.models.catalog import Game
from vitrine.models.collection import Copy
from vitrine.models.listings import Listing
from vitrine.models.notifications import NotificationCategory, NotificationTargetType
from vitrine.models.valuation import Condition
from vitrine.models.wishlist import WishlistItem
from vitrine.notifications.service import Notice, notify_users
from vitrine.progress.offers import build_is_offered_to
from vitrine.progress.ownership import COPY_IS_OWNED
from vitrine.progress.schemas import OfferSummary
from vitrine.wishlist.schemas import WishCriteria, WishlistItemResponse

MAX_WISHLIST_SIZE = 500

MATCH_TITLE = LocalizedText(
    fr="Un jeu de vos envies est en vente", en="A game on your wishlist is for sale"
)
MATCH_BODY = LocalizedText(
    fr="« {title} » est proposé à {price}, hors livraison.",
    en="“{title}” is listed at {price}, before shipping.",
)

# A listing that lacks its box or its manual does not match a wish for a complete or new game.
_HAS_WISHED_CONDITION = and_(
    Listing.condition == WishlistItem.condition,
    or_(Listing.condition == Condition.LOOSE, Listing.has_box & Listing.has_manual),
)

LISTING_MATCHES_WISH = and_(
    Listing.game_id == WishlistItem.game_id,
    or_(WishlistItem.max_price.is_(None), Listing.price <= WishlistItem.max_price),
    or_(WishlistItem.condition.is_(None), _HAS_WISHED_CONDITION),
    build_is_offered_to(WishlistItem.user_id),
)


async def list_wishes(session: AsyncSession, user_id: UUID) -> list[WishlistItemResponse]:
    owned_count = select(func.count()).where(
        Copy.game_id == WishlistItem.game_id, Copy.owner_id == user_id, COPY_IS_OWNED
    )
    result = await session.execute(
        select(
            WishlistItem,
            owned_count.scalar_subquery(),
            func.min(Listing.price),
            func.count(Listing.id),
        )
        .outerjoin(Listing, LISTING_MATCHES_WISH)
        .where(WishlistItem.user_id == user_id)
        .group_by(WishlistItem.user_id, WishlistItem.game_id)
        .order_by(WishlistItem.created_at.desc(), WishlistItem.game_id)
    )
    rows = result.all()
    games = await get_games(session, [row.WishlistItem.game_id for row in rows])
    return [
        WishlistItemResponse(
            game=games[wish.game_id],
            max_price=wish.max_price,
            condition=wish.condition,
            owned_count=copy_count,
            offer=OfferSummary(game_id=wish.game_id, lowest_price=price, listing_count=count)
            if count
            else None,
            created_at=wish.created_at,
        )
        for wish, copy_count, price, count in rows
    ]


async def save_wish(
    session: AsyncSession, user: User, game_id: UUID, criteria: WishCriteria, now: datetime
) -> None:
    """Add the game to the wishlist, or replace its criteria."""
    game = await get_visible_game(session, user, game_id)
    other_wishes = select(func.count()).where(
        WishlistItem.user_id == user.id, WishlistItem.game_id != game.id
    )
    if (await session.scalars(other_wishes)).one() >= MAX_WISHLIST_SIZE:
        raise InvalidInputError(
            "wishlist_full", f"a wishlist holds at most {MAX_WISHLIST_SIZE} games"
        )
    await session.execute(
        insert(WishlistItem)
        .values(user_id=user.id, game_id=game.id, created_at=now, **criteria.model_dump())
        .on_conflict_do_update(
            index_elements=[WishlistItem.user_id, WishlistItem.game_id], set_=criteria.model_dump()
        )
    )


async def delete_wish(session: AsyncSession, user_id: UUID, game_id: UUID) -> None:
    current_ids = await resolve_game_ids(session, [game_id])
    await session.execute(
        delete(WishlistItem).where(
            WishlistItem.user_id == user_id, WishlistItem.game_id == current_ids[game_id]
        )
    )


async def add_wishes(
    session: AsyncSession, user_id: UUID, game_ids: Collection[UUID], now: datetime
) -> None:
    """Add wishes without criteria. The caller checks visibility and `MAX_WISHLIST_SIZE`."""
    rows = [{"user_id": user_id, "game_id": game_id, "created_at": now} for game_id in game_ids]
    if rows:
        await session.execute(insert(WishlistItem).values(rows).on_conflict_do_nothing())


async def delete_unedited_wishes(
    session: AsyncSession, user_id: UUID, game_ids: Collection[UUID]
) -> None:
    """Delete the wishes of `game_ids` that have no criteria."""
    await session.execute(
        delete(WishlistItem)
        .filter_by(user_id=user_id, max_price=None, condition=None)
        .where(match_any(WishlistItem.game_id, game_ids))
    )


async def notify_wishlist_matches(session: AsyncSession, listing: Listing, now: datetime) -> None:
    """Call after a listing is published or edited. A user is notified once per copy."""
    await session.flush()
    result = await session.scalars(
        update(WishlistItem)
        .where(Listing.id == listing.id, LISTING_MATCHES_WISH)
        .where(WishlistItem.notified_copy_id.is_distinct_from(listing.copy_id))
        .values(notified_copy_id=listing.copy_id)
        .returning(WishlistItem.user_id)
        .execution_options(synchronize_session=False)
    )
    user_ids = result.all()
    if not user_ids:
        return
    game = await session.get_one(Game, listing.game_id)
    notice = Notice(
        category=NotificationCategory.WISHLIST,
        title=MATCH_TITLE,
        body=MATCH_BODY.fill_placeholders(title=game.title, price=localize_euros(listing.price)),
        target_type=NotificationTargetType.LISTING,
        target_id=listing.id,
    )
    await notify_users(session, user_ids, notice, now)
