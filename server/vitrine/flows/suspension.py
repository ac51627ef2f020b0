"""Suspends an account and lifts its suspension."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.service import store_suspension
from vitrine.listings.lifecycle import withdraw_seller_listings
from vitrine.orders.suspension import cancel_unshipped_orders, hold_payouts


async def suspend_user(session: AsyncSession, user_id: UUID, reason: str, now: datetime) -> None:
    """The user stays signed in: they keep their collection, orders and exports."""
    await store_suspension(session, user_id, suspended_at=now, reason=reason)
    await withdraw_seller_listings(session, user_id, now)
    await cancel_unshipped_orders(session, user_id, now)
    await hold_payouts(session, user_id)


async def lift_suspension(session: AsyncSession, user_id: UUID) -> None:
    """Listings stay withdrawn, and each held payout still waits for its own ruling."""
    await store_suspension(session, user_id, suspended_at=None, reason=None)
