"""Opens and lists threads. Every read goes through the caller's own `ThreadMember` row."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.blocks import has_block_between, has_blocked
from vitrine.catalog.service import get_games
from vitrine.core.errors import ForbiddenError, NotFoundError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.listings.queries import get_listing
from vitrine.messages.schemas import ThreadResponse
from vitrine.models.accounts import User
from vitrine.models.listings import Listing
from vitrine.models.messages import Message, Thread, ThreadMember
from vitrine.models.orders import Order, OrderStatus

ORDER_STATUSES_IN_PROGRESS = (OrderStatus.PAID, OrderStatus.SHIPPED, OrderStatus.DISPUTED)

# For a statement that joins a `ThreadMember` to its `Thread`.
MEMBER_CAN_SEND: ColumnElement[bool] = or_(
    ~has_block_between(ThreadMember.user_id, ThreadMember.peer_id),
    exists()
    .where(
        Order.listing_id == Thread.listing_id,
        Order.buyer_id == Thread.buyer_id,
        Order.status.in_(ORDER_STATUSES_IN_PROGRESS),
    )
    .correlate(Thread),
)


async def find_thread_id(session: AsyncSession, listing_id: UUID, buyer_id: UUID) -> UUID | None:
    return await session.scalar(
        select(Thread.id).where(Thread.listing_id == listing_id, Thread.buyer_id == buyer_id)
    )


async def open_thread(
    session: AsyncSession, user: User, listing_id: UUID, buyer_id: UUID
) -> ThreadResponse:
    """Return the thread of `listing_id` and `buyer_id`, and create it if there is none."""
    thread_id = await find_thread_id(session, listing_id, buyer_id)
    if thread_id is None:
        seller_id = await _require_may_open(session, user, listing_id, buyer_id)
        thread_id = await _create_thread(session, listing_id, buyer_id, seller_id)
    return await get_thread(session, user.id, thread_id)


async def _require_may_open(
    session: AsyncSession, user: User, listing_id: UUID, buyer_id: UUID
) -> UUID:
    """Return the seller's id. Without an order, only a buyer who sees the listing may start."""
    order_seller_id = await session.scalar(
        select(Listing.seller_id).where(
            Listing.id == listing_id,
            exists().where(Order.listing_id == listing_id, Order.buyer_id == buyer_id),
        )
    )
    if order_seller_id and user.id in (order_seller_id, buyer_id):
        return order_seller_id
    seller_id = (await get_listing(session, user, listing_id)).seller_id
    if user.id != buyer_id or user.id == seller_id:
        raise ForbiddenError("thread_not_allowed", "only a buyer of the listing can open a thread")
    return seller_id


async def _create_thread(
    session: AsyncSession, listing_id: UUID, buyer_id: UUID, seller_id: UUID
) -> UUID:
    # The update changes nothing; it makes a concurrent request return the same row.
    result = await session.execute(
        insert(Thread)
        .values(listing_id=listing_id, buyer_id=buyer_id)
        .on_conflict_do_update(
            index_elements=[Thread.listing_id, Thread.buyer_id], set_={"buyer_id": buyer_id}
        )
        .returning(Thread.id)
    )
    thread_id = result.scalar_one()
    members = [
        {"thread_id": thread_id, "user_id": buyer_id, "peer_id": seller_id},
        {"thread_id": thread_id, "user_id": seller_id, "peer_id": buyer_id},
    ]
    await session.execute(insert(ThreadMember).values(members).on_conflict_do_nothing())
    return thread_id


async def get_thread(session: AsyncSession, user_id: UUID, thread_id: UUID) -> ThreadResponse:
    rows = (await session.execute(_select_threads(user_id).where(Thread.id == thread_id))).all()
    if not rows:
        raise build_thread_not_found_error(thread_id)
    return (await _build_responses(session, rows))[0]


def build_thread_not_found_error(thread_id: UUID) -> NotFoundError:
    return NotFoundError("thread_not_found", f"the caller has no thread {thread_id}")


async def list_threads(
    session: AsyncSession, user_id: UUID, page: PageRequest
) -> CursorPage[ThreadResponse]:
    """List the threads that have a message, most recent first."""
    statement = _select_threads(user_id).where(ThreadMember.last_message_at.is_not(None))
    sort_columns = [ThreadMember.last_message_at, ThreadMember.thread_id]
    rows, next_cursor = await fetch_page(session, statement, sort_columns, page)
    return CursorPage(items=await _build_responses(session, rows), next_cursor=next_cursor)


async def count_unread_messages(session: AsyncSession, user_id: UUID) -> int:
    total = select(func.sum(ThreadMember.unread_count)).where(ThreadMember.user_id == user_id)
    return await session.scalar(total) or 0


def _select_threads(user_id: UUID) -> Select[*tuple[Any, ...]]:
    is_last_message = (Message.thread_id == Thread.id) & (Message.sequence == Thread.last_sequence)
    is_blocked = has_blocked(user_id, ThreadMember.peer_id).label("is_blocked")
    can_send = MEMBER_CAN_SEND.label("can_send")
    return (
        select(ThreadMember, Listing, User, Message, is_blocked, can_send)
        .select_from(ThreadMember)
        .join(Thread)
        .join(Listing)
        .join(User, User.id == ThreadMember.peer_id)
        .outerjoin(Message, is_last_message)
        .where(ThreadMember.user_id == user_id)
    )


async def _build_responses(
    session: AsyncSession, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[ThreadResponse]:
    games = await get_games(session, {row.Listing.game_id for row in rows})
    return [
        ThreadResponse(
            id=row.ThreadMember.thread_id,
            listing=row.Listing,
            game=games[row.Listing.game_id],
            peer=row.User,
            last_message=row.Message,
            unread_count=row.ThreadMember.unread_count,
            is_blocked=row.is_blocked,
            can_send=row.can_send,
        )
        for row in rows
    ]
