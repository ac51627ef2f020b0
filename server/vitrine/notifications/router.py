"""The notification list, and the page behind the button of a notification mail."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from vitrine.accounts.dependencies import CurrentUser
from vitrine.core.schemas import CursorPage
from vitrine.models.notifications import NotificationTargetType
from vitrine.notifications import live_router, service
from vitrine.notifications.schemas import (
    MarkNotificationsReadRequest,
    NotificationResponse,
    UnreadNotificationsResponse,
)
from vitrine.web.dependencies import Now, Paging, Session
from vitrine.web.pages import PageLanguage, render_page

router = APIRouter(tags=["notifications"])
router.include_router(live_router.router)


@router.get("/notifications")
async def list_notifications(
    page: Paging, user: CurrentUser, session: Session
) -> CursorPage[NotificationResponse]:
    return await service.list_notifications(session, user, page)


@router.get("/notifications/unread")
async def count_unread_notifications(
    user: CurrentUser, session: Session
) -> UnreadNotificationsResponse:
    return await service.count_unread(session, user.id)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    request: MarkNotificationsReadRequest, user: CurrentUser, session: Session, now: Now
) -> None:
    await service.mark_notifications_read(
        session, user.id, now, target_id=request.target_id, notification_id=request.notification_id
    )


@router.get("/open/{target_type}/{target_id}", include_in_schema=False)
async def show_open_app_page(
    target_type: NotificationTargetType, target_id: UUID, language: PageLanguage
) -> HTMLResponse:
    return render_page("open_app.html", language=language, app_path=f"{target_type}s/{target_id}")
