"""HTTP routes of threads and messages."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vitrine.accounts.dependencies import ActiveUser, CurrentUser
from vitrine.core.schemas import CursorPage
from vitrine.messages import service, threads
from vitrine.messages.schemas import (
    MarkThreadReadRequest,
    MessageResponse,
    OpenThreadRequest,
    SendMessageRequest,
    ThreadResponse,
    UnreadMessagesResponse,
)
from vitrine.web.dependencies import Now, Paging, Session
from vitrine.web.rate_limits import RateLimit, enforce_rate_limit

MESSAGE_RATE_LIMIT = RateLimit("send_message", 30, timedelta(minutes=1))

router = APIRouter(tags=["messages"])


@router.get("/threads")
async def list_threads(
    page: Paging, user: CurrentUser, session: Session
) -> CursorPage[ThreadResponse]:
    return await threads.list_threads(session, user.id, page)


@router.post("/threads")
async def open_thread(
    request: OpenThreadRequest, user: CurrentUser, session: Session
) -> ThreadResponse:
    """Return the thread of a listing and a buyer, creating it on the first call."""
    return await threads.open_thread(session, user, request.listing_id, request.buyer_id or user.id)


@router.get("/threads/{thread_id}")
async def get_thread(thread_id: UUID, user: CurrentUser, session: Session) -> ThreadResponse:
    return await threads.get_thread(session, user.id, thread_id)


@router.post("/threads/{thread_id}/read", status_code=204)
async def mark_thread_read(
    thread_id: UUID, request: MarkThreadReadRequest, user: CurrentUser, session: Session, now: Now
) -> None:
    await service.mark_thread_read(session, user.id, thread_id, request.message_id, now)


@router.get("/messages")
async def list_messages(
    thread_id: Annotated[UUID, Query(alias="threadId")],
    page: Paging,
    user: CurrentUser,
    session: Session,
) -> CursorPage[MessageResponse]:
    """List a thread's messages, newest first."""
    return await service.list_messages(session, user.id, thread_id, page)


@router.post("/messages", status_code=201)
async def send_message(
    request: SendMessageRequest, user: ActiveUser, session: Session, now: Now
) -> MessageResponse:
    await enforce_rate_limit(session, MESSAGE_RATE_LIMIT, user.id, now)
    return await service.send_message(session, user.id, request, now)


@router.get("/messages/unread")
async def count_unread_messages(user: CurrentUser, session: Session) -> UnreadMessagesResponse:
    unread_count = await threads.count_unread_messages(session, user.id)
    return UnreadMessagesResponse(unread_count=unread_count)
