"""Sends and reads the messages of a thread."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.errors import ConflictError, ForbiddenError, NotFoundError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.messages.schemas import MessageResponse, SendMessageRequest
from vitrine.messages.threads import MEMBER_CAN_SEND, build_thread_not_found_error
from vitrine.models.messages import Message, Thread, ThreadMember
from vitrine.models.notifications import NotificationTargetType
from vitrine.notifications.live_events import publish_live_event
from vitrine.notifications.schemas import LiveEventType
from vitrine.notifications.service import delete_notices, mark_notifications_read

REMINDER_DELAY = timedelta(minutes=15)


async def send_message(
    session: AsyncSession, sender_id: UUID, request: SendMessageRequest, now: datetime
) -> MessageResponse:
    thread, sender = await _lock_thread(session, sender_id, request.thread_id)
    can_send = await session.scalar(
        select(MEMBER_CAN_SEND)
        .join_from(ThreadMember, Thread)
        .where(ThreadMember.thread_id == thread.id, ThreadMember.user_id == sender_id)
    )
    if not can_send:
        raise ForbiddenError("user_blocked", "one party of the thread blocks the other")
    message = await session.scalar(
        insert(Message)
        .values(
            **request.model_dump(),
            sender_id=sender_id,
            sequence=thread.last_sequence + 1,
            sent_at=now,
        )
        .on_conflict_do_nothing(index_elements=[Message.id])
        .returning(Message)
    )
    if message is None:
        return await _get_repeated_message(session, sender_id, request)

    recipient = await session.get_one(ThreadMember, (thread.id, sender.peer_id))
    thread.last_sequence = message.sequence
    if recipient.unread_count == 0:
        recipient.reminder_due_at = now + REMINDER_DELAY
    recipient.unread_count += 1
    for member in (sender, recipient):
        member.last_message_at = now
        await publish_live_event(session, member.user_id, LiveEventType.THREAD, thread.id)
    return MessageResponse.model_validate(message)


async def _get_repeated_message(
    session: AsyncSession, sender_id: UUID, request: SendMessageRequest
) -> MessageResponse:
    message = await session.get_one(Message, request.id)
    if (message.sender_id, message.thread_id) != (sender_id, request.thread_id):
        raise ConflictError("message_id_taken", f"id {request.id} belongs to another message")
    return MessageResponse.model_validate(message)


async def list_messages(
    session: AsyncSession, user_id: UUID, thread_id: UUID, page: PageRequest
) -> CursorPage[MessageResponse]:
    if await session.get(ThreadMember, (thread_id, user_id)) is None:
        raise build_thread_not_found_error(thread_id)
    return await _fetch_messages(session, thread_id, page)


async def read_thread_for_moderator(
    session: AsyncSession, thread_id: UUID, page: PageRequest
) -> CursorPage[MessageResponse]:
    """Skip the membership check: the caller verifies that a dispute or report covers the thread."""
    return await _fetch_messages(session, thread_id, page)


async def _fetch_messages(
    session: AsyncSession, thread_id: UUID, page: PageRequest
) -> CursorPage[MessageResponse]:
    statement = select(Message).where(Message.thread_id == thread_id)
    rows, next_cursor = await fetch_page(session, statement, [Message.sequence], page)
    return CursorPage[MessageResponse](items=[row.Message for row in rows], next_cursor=next_cursor)


async def mark_thread_read(
    session: AsyncSession, user_id: UUID, thread_id: UUID, message_id: UUID, now: datetime
) -> None:
    """Mark `message_id` and all older messages read; newer ones stay unread."""
    _, member = await _lock_thread(session, user_id, thread_id)
    message = await session.get(Message, message_id)
    if message is None or message.thread_id != thread_id:
        raise NotFoundError("message_not_found", f"thread {thread_id} has no message {message_id}")
    newer_count = await session.execute(
        select(func.count()).where(
            Message.thread_id == thread_id,
            Message.sequence > message.sequence,
            Message.sender_id != user_id,
        )
    )
    member.unread_count = min(member.unread_count, newer_count.scalar_one())
    if member.unread_count == 0:
        member.reminder_due_at = None
        await mark_notifications_read(session, user_id, now, target_id=thread_id)


async def delete_peer_reminders(session: AsyncSession, user_id: UUID) -> None:
    """Delete the reminders that name `user_id`, which their peers received."""
    # The lock waits for a reminder that the job is writing.
    peers = await session.scalars(select(ThreadMember).filter_by(peer_id=user_id).with_for_update())
    for peer in peers.all():
        await delete_notices(session, peer.user_id, NotificationTargetType.THREAD, peer.thread_id)


async def _lock_thread(
    session: AsyncSession, user_id: UUID, thread_id: UUID
) -> tuple[Thread, ThreadMember]:
    """Serialize the writes to one thread, and return it with the member row of `user_id`."""
    thread = await session.get(Thread, thread_id, with_for_update={"key_share": True})
    member = await session.get(ThreadMember, (thread_id, user_id))
    if thread is None or member is None:
        raise build_thread_not_found_error(thread_id)
    return thread, member
