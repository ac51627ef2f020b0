"""Deletes an account. Foreign keys erase or anonymize its rows in every other table."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.logins import end_user_logins
from vitrine.accounts.schemas import BlockingOrder
from vitrine.core.errors import ConflictError
from vitrine.flows.explanation_erasure import erase_explanations
from vitrine.listings.lifecycle import withdraw_seller_listings
from vitrine.media.cleanup import mark_owner_media_deleted
from vitrine.messages.service import delete_peer_reminders
from vitrine.models.accounts import User
from vitrine.models.catalog import Game, GameStatus
from vitrine.models.collection import Copy
from vitrine.models.orders import Order
from vitrine.moderation.reports import delete_listing_reports
from vitrine.orders.account_closure import (
    anonymize_user_orders,
    list_unfinished_order_ids,
    lock_user_trades,
)


async def list_blocking_orders(session: AsyncSession, user_id: UUID) -> list[BlockingOrder]:
    rows = await session.execute(
        select(
            Order.id,
            Order.status,
            (Order.seller_id.is_not_distinct_from(user_id)).label("is_sale"),
            Game.title.label("game_title"),
        )
        .join(Game)
        .where(Order.id.in_(await list_unfinished_order_ids(session, user_id)))
        .order_by(Order.created_at)
    )
    return [BlockingOrder.model_validate(row) for row in rows]


async def delete_account(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    await _lock_account(session, user_id)
    if order_ids := await list_unfinished_order_ids(session, user_id):
        raise ConflictError("unfinished_orders", f"{len(order_ids)} orders are unfinished")

    await withdraw_seller_listings(session, user_id, now)
    await erase_explanations(session, user_id)
    await delete_listing_reports(session, user_id, now)
    await delete_peer_reminders(session, user_id)
    await anonymize_user_orders(session, user_id)
    await mark_owner_media_deleted(session, user_id, now)
    await end_user_logins(session, user_id)
    await session.execute(delete(Copy).where(Copy.owner_id == user_id))
    await session.execute(
        delete(Game).where(
            Game.creator_id == user_id,
            Game.status != GameStatus.APPROVED,
            ~exists().where(Copy.game_id == Game.id),
        )
    )
    await session.execute(delete(User).where(User.id == user_id))


async def _lock_account(session: AsyncSession, user_id: UUID) -> None:
    """Once these locks are held, no order of `user_id` can be created or changed."""
    user_row = select(User.id).where(User.id == user_id)
    # Checkout and suspension lock the user before a listing.
    await session.execute(user_row.with_for_update(key_share=True))
    await lock_user_trades(session, user_id)
    # FOR UPDATE blocks every insert that references the user. It comes last, because a
    # transaction that holds an order's lock inserts such rows: ratings and notifications.
    await session.execute(user_row.with_for_update())
