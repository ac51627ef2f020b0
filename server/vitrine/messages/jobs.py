"""Reminds users of the messages that they have not read."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from vitrine.context import ScheduledJob, ServerContext
from vitrine.core.language import LocalizedText
from vitrine.models.catalog import Game
from vitrine.models.listings import Listing
from vitrine.models.messages import Thread, ThreadMember
from vitrine.models.notifications import NotificationCategory, NotificationTargetType
from vitrine.notifications.service import Notice, notify_users

BATCH_SIZE = 100
REMINDER_TITLE = LocalizedText(fr="Un message vous attend", en="You have an unread message")
REMINDER_BODY = LocalizedText(
    fr="On vous a écrit à propos de {title}.", en="Someone wrote to you about {title}."
)


async def remind_unread_messages(context: ServerContext) -> None:
    """Send one reminder per thread, however many messages are unread."""
    while await _remind_next_batch(context) == BATCH_SIZE:
        pass


async def _remind_next_batch(context: ServerContext) -> int:
    now = context.gateways.clock.get_now()
    async with context.sessions.begin() as session:
        result = await session.execute(
            select(ThreadMember, Game.title)
            .select_from(ThreadMember)
            .join(Thread)
            .join(Listing)
            .join(Game)
            .where(ThreadMember.reminder_due_at <= now)
            .limit(BATCH_SIZE)
            .with_for_update(of=ThreadMember, skip_locked=True)
        )
        rows = result.all()
        for member, game_title in rows:
            member.reminder_due_at = None
            notice = _build_reminder(member.thread_id, game_title)
            await notify_users(session, [member.user_id], notice, now)
        return len(rows)


def _build_reminder(thread_id: UUID, game_title: str) -> Notice:
    return Notice(
        NotificationCategory.MESSAGES,
        REMINDER_TITLE,
        REMINDER_BODY.fill_placeholders(title=game_title),
        NotificationTargetType.THREAD,
        thread_id,
    )


JOBS = [ScheduledJob("remind_unread_messages", timedelta(minutes=1), remind_unread_messages)]
