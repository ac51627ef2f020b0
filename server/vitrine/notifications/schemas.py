"""Bodies of the notification routes, and the events that the WebSocket carries."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from vitrine.core.schemas import ApiModel
from vitrine.models.notifications import NotificationCategory, NotificationTargetType


class NotificationResponse(ApiModel):
    id: UUID
    category: NotificationCategory
    title: str
    body: str
    target_type: NotificationTargetType | None
    target_id: UUID | None
    is_read: bool
    created_at: datetime


class UnreadNotificationsResponse(ApiModel):
    unread_count: int
    unread_order_count: int


class MarkNotificationsReadRequest(ApiModel):
    """Marks one notification, those about `target_id`, or all of them without either field."""

    target_id: UUID | None = None
    notification_id: UUID | None = None


class LiveEventType(StrEnum):
    # The socket is authenticated: refetch whatever may have changed while it was closed.
    READY = "ready"
    # Sent on an idle socket, so that the client can detect a dead connection.
    HEARTBEAT = "heartbeat"
    NOTIFICATION = "notification"
    THREAD = "thread"
    ORDER = "order"
    COLLECTION = "collection"
    PROGRESS = "progress"
    # The profile or the logins changed. The server checks the socket's login again.
    ACCOUNT = "account"


class LiveEvent(ApiModel):
    """Names what changed and carries no content: the app fetches it over HTTP."""

    type: LiveEventType
    id: UUID | None = None


class LiveCredentials(ApiModel):
    access_token: str
