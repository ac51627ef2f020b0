"""Tells users what happened, in the app's notification list and by mail."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.language import Language, LocalizedText
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.models.accounts import User
from vitrine.models.notifications import (
    Notification,
    NotificationCategory,
    NotificationTargetType,
    QueuedMail,
)
from vitrine.notifications.live_events import publish_live_event
from vitrine.notifications.mail_queue import MailAction, queue_mail
from vitrine.notifications.schemas import (
    LiveEventType,
    NotificationResponse,
    UnreadNotificationsResponse,
)

OPEN_APP_LABEL = LocalizedText(fr="Voir dans Vitrine", en="View in Vitrine")


@dataclass(frozen=True)
class Notice:
    """What to tell a user. One that names another user must be deleted with that account."""

    category: NotificationCategory
    title: LocalizedText
    body: LocalizedText
    target_type: NotificationTargetType | None = None
    target_id: UUID | None = None


async def notify_users(
    session: AsyncSession, user_ids: Collection[UUID | None], notice: Notice, now: datetime
) -> None:
    """Notify each of `user_ids`. `None`, the id of a deleted account, is skipped."""
    for user in (await session.scalars(select(User).where(User.id.in_(user_ids)))).all():
        session.add(_build_notification(user.id, notice, now))
        if notice.category not in user.muted_mail_categories:
            queue_mail(session, user, notice.title, notice.body, _build_mail_action(notice), now)
        await publish_live_event(session, user.id, LiveEventType.NOTIFICATION)


def _build_notification(user_id: UUID, notice: Notice, now: datetime) -> Notification:
    return Notification(
        user_id=user_id,
        category=notice.category,
        title_fr=notice.title.fr,
        title_en=notice.title.en,
        body_fr=notice.body.fr,
        body_en=notice.body.en,
        target_type=notice.target_type,
        target_id=notice.target_id,
        created_at=now,
    )


def _build_mail_action(notice: Notice) -> MailAction | None:
    if notice.target_type is None or notice.target_id is None:
        return None
    return MailAction(OPEN_APP_LABEL, _build_open_path(notice.target_type, notice.target_id))


def _build_open_path(target_type: NotificationTargetType, target_id: UUID) -> str:
    return f"/open/{target_type}/{target_id}"


async def delete_notices(
    session: AsyncSession, user_id: UUID, target_type: NotificationTargetType, target_id: UUID
) -> None:
    """Delete the notifications and the unsent mail of `user_id` about one target."""
    await session.execute(delete(Notification).filter_by(user_id=user_id, target_id=target_id))
    action_path = _build_open_path(target_type, target_id)
    await session.execute(delete(QueuedMail).filter_by(user_id=user_id, action_path=action_path))


async def list_notifications(
    session: AsyncSession, user: User, page: PageRequest
) -> CursorPage[NotificationResponse]:
    statement = select(Notification).where(Notification.user_id == user.id)
    sort_columns = [Notification.created_at, Notification.id]
    rows, next_cursor = await fetch_page(session, statement, sort_columns, page)
    items = [_build_response(row.Notification, user.language) for row in rows]
    return CursorPage(items=items, next_cursor=next_cursor)


def _build_response(notification: Notification, language: Language) -> NotificationResponse:
    return NotificationResponse(
        id=notification.id,
        category=notification.category,
        title=LocalizedText(notification.title_fr, notification.title_en).get_text(language),
        body=LocalizedText(notification.body_fr, notification.body_en).get_text(language),
        target_type=notification.target_type,
        target_id=notification.target_id,
        is_read=notification.read_at is not None,
        created_at=notification.created_at,
    )


async def count_unread(session: AsyncSession, user_id: UUID) -> UnreadNotificationsResponse:
    is_about_order = Notification.target_type == NotificationTargetType.ORDER
    counts = await session.execute(
        select(
            func.count().label("unread_count"),
            func.count(Notification.target_id.distinct())
            .filter(is_about_order)
            .label("unread_order_count"),
        ).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    )
    return UnreadNotificationsResponse.model_validate(counts.one())


async def mark_notifications_read(
    session: AsyncSession,
    user_id: UUID,
    now: datetime,
    *,
    target_id: UUID | None = None,
    notification_id: UUID | None = None,
) -> None:
    statement = update(Notification).where(
        Notification.user_id == user_id, Notification.read_at.is_(None)
    )
    if target_id is not None:
        statement = statement.where(Notification.target_id == target_id)
    if notification_id is not None:
        statement = statement.where(Notification.id == notification_id)
    await session.execute(statement.values(read_at=now))
