"""The conversations that a moderator may read: those under an open report or an open dispute."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.errors import NotFoundError
from vitrine.core.pagination import PageRequest
from vitrine.core.schemas import CursorPage
from vitrine.messages.schemas import MessageResponse
from vitrine.messages.service import read_thread_for_moderator
from vitrine.messages.threads import find_thread_id
from vitrine.models.moderation import Report, ReportStatus
from vitrine.models.orders import Dispute, Order


async def list_report_messages(
    session: AsyncSession, report_id: UUID, page: PageRequest
) -> CursorPage[MessageResponse]:
    report = await session.get(Report, report_id)
    if report is None or report.status != ReportStatus.OPEN:
        raise NotFoundError("report_not_found", f"report {report_id} is not open")
    return await _list_messages(session, report.thread_id, page)


async def list_dispute_messages(
    session: AsyncSession, order_id: UUID, page: PageRequest
) -> CursorPage[MessageResponse]:
    order = await session.scalar(
        select(Order).join(Dispute).where(Order.id == order_id, Dispute.resolved_at.is_(None))
    )
    if order is None:
        raise NotFoundError("dispute_not_found", f"order {order_id} has no open dispute")
    thread_id = None
    if order.listing_id and order.buyer_id:
        thread_id = await find_thread_id(session, order.listing_id, order.buyer_id)
    return await _list_messages(session, thread_id, page)


async def _list_messages(
    session: AsyncSession, thread_id: UUID | None, page: PageRequest
) -> CursorPage[MessageResponse]:
    if thread_id is None:
        return CursorPage(items=[], next_cursor=None)
    return await read_thread_for_moderator(session, thread_id, page)
