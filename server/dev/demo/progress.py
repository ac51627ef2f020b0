"""Sets, the sales behind the demo prices, the users' XP and badges, and Camille's wishlist."""

from datetime import datetime, timedelta
from random import Random
from typing import Any

from sqlalchemy import Text, cast, delete, exists, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import DISPLAY_NAMES, get_demo_user_id
from dev.demo.catalog import ACCEPTANCE_GAME_TITLE
from vitrine.context import ServerContext
from vitrine.models.catalog import Game, Region
from vitrine.models.collection import Copy
from vitrine.models.listings import LISTING_IS_ACTIVE, Listing
from vitrine.models.orders import Order, OrderStatus
from vitrine.models.progress import Badge, BadgeCode, Celebration, XpEntry
from vitrine.models.valuation import Condition, PriceEstimate
from vitrine.models.wishlist import WishlistItem
from vitrine.progress.service import record_added_copies, record_scan
from vitrine.progress.set_builder import rebuild_sets
from vitrine.valuation.estimates import recompute_estimates

# The share of prices that have enough sales; the others show as low confidence.
SOLD_SHARES = {Condition.LOOSE: 0.9, Condition.CIB: 0.9, Condition.NEW: 0.1}
# Old enough that complete sets have left the overview.
SET_AGE = timedelta(days=12)
SCAN_COUNT = 4
WISH_COUNT = 6


async def load_demo_progress(context: ServerContext) -> None:
    now = context.gateways.clock.get_now()
    async with context.sessions.begin() as session:
        await _load_anonymous_sales(session, now)
        await recompute_estimates(session, now)
        await rebuild_sets(session, now - SET_AGE)
        await _load_xp(session, now)
        await _load_wishlist(session, now)
        await session.execute(delete(Celebration))


def _build_sales(
    game: Game, condition: Condition, price: int, now: datetime
) -> list[dict[str, Any]]:
    """Return sales spread evenly around `price`, which is therefore their median."""
    random = Random(f"{game.title} {game.console_id} {game.region} {condition}")
    if random.random() > SOLD_SHARES[condition]:
        return []
    gaps = [
        round(price * random.uniform(0.02, 0.15) / 50) * 50 for _ in range(random.randint(1, 3))
    ]
    sales = []
    for offset in (0, *gaps, *(-gap for gap in gaps)):
        completed_at = now - timedelta(days=random.uniform(1, 80))
        sales.append(
            {
                "game_id": game.id,
                "region": game.region,
                "condition": condition,
                "has_box": condition != Condition.LOOSE,
                "has_manual": condition != Condition.LOOSE,
                "has_media": True,
                "amount": price + offset,
                "shipping_cost": 0,
                "status": OrderStatus.COMPLETED,
                **dict.fromkeys(("created_at", "updated_at", "completed_at"), completed_at),
            }
        )
    return sales


async def _load_anonymous_sales(session: AsyncSession, now: datetime) -> None:
    priced_games = await session.execute(
        select(Game, PriceEstimate).join(PriceEstimate).where(Game.title != ACCEPTANCE_GAME_TITLE)
    )
    sales = [
        sale
        for game, estimate in priced_games
        for condition in Condition
        for sale in _build_sales(game, condition, getattr(estimate, condition), now)
    ]
    await session.execute(insert(Order).returning(Order.id), sales)


async def _load_xp(session: AsyncSession, now: datetime) -> None:
    for user_id in map(get_demo_user_id, DISPLAY_NAMES):
        copy_ids = await session.scalars(select(Copy.id).where(Copy.owner_id == user_id))
        await record_added_copies(session, user_id, copy_ids.all(), now)
    await session.execute(
        update(XpEntry)
        .where(XpEntry.cause_key == cast(Copy.id, Text))
        .values(created_at=Copy.created_at)
    )

    camille_id = get_demo_user_id("camille")
    latest_copies = await session.scalars(
        select(Copy)
        .where(Copy.owner_id == camille_id)
        .order_by(Copy.created_at.desc())
        .limit(SCAN_COUNT)
    )
    for copy in reversed(latest_copies.all()):
        await record_scan(session, camille_id, copy.game_id, copy.created_at - timedelta(minutes=1))

    for index, code in enumerate(reversed(BadgeCode)):
        await session.execute(
            update(Badge)
            .where(
                Badge.code == code, Badge.code.not_in([BadgeCode.FIRST_SCAN, BadgeCode.FIRST_SALE])
            )
            .values(earned_at=now - timedelta(weeks=3 * index))
        )


async def _load_wishlist(session: AsyncSession, now: datetime) -> None:
    """Wish for games that Camille lacks, half of them for sale."""
    user_id = get_demo_user_id("camille")
    is_listed = exists().where(Listing.game_id == Game.id, LISTING_IS_ACTIVE)
    missing_games = (
        select(Game.id, PriceEstimate.cib)
        .join(PriceEstimate)
        .where(Game.region == Region.PAL, Game.title != ACCEPTANCE_GAME_TITLE)
        .where(~exists().where(Copy.game_id == Game.id, Copy.owner_id == user_id))
        .order_by(func.length(Game.title), Game.title)
        .limit(WISH_COUNT // 2)
    )
    listed_games = await session.execute(missing_games.where(is_listed))
    session.add_all(
        WishlistItem(user_id=user_id, game_id=game_id, created_at=now - timedelta(days=index))
        for index, (game_id, _) in enumerate(listed_games)
    )
    unlisted_games = await session.execute(missing_games.where(~is_listed))
    session.add_all(
        WishlistItem(
            user_id=user_id,
            game_id=game_id,
            max_price=round(cib_price or 0, -2),
            condition=Condition.CIB,
            created_at=now - timedelta(days=index, hours=12),
        )
        for index, (game_id, cib_price) in enumerate(unlisted_games)
    )
