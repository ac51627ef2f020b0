"""Reminds users of the messages that they have not read."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from vitrine.context import ScheduledJob, ServerContext
from vitrine.core.language import LocalizedText
from vitrine.models.accounts import User
from vitrine.models.catalog import Game
from vitrine.models.listings import Listing
from vitrine.models.messages import Thread, ThreadMember
from vitrine.models.notifications import NotificationCategory, NotificationTargetType
from vitrine.notifications.service import Notice, notify_users

BATCH_SIZE = 100
REMINDER_TITLE = LocalizedText(fr="{name} vous a écrit", en="{name} wrote to you")
REMINDER_BODY = LocalizedText(
    fr="Son message à propos de « {title} » vous attend.",
    en="You have an unread message about “{title}”.",
)


async def remind_unread_messages(context: ServerContext) -> None:
    """Send one reminder per thread, however many messages are unread."""
    while await _remind_next_batch(context) == BATCH_SIZE:
        pass


async def _remind_next_batch(context: ServerContext) -> int:
    now = context.gateways.clock.get_now()
    async with context.sessions.begin() as session:
        result = await session.execute(
            select(ThreadMember, User.display_name, Game.title)
            .select_from(ThreadMember)
            .join(Thread)
            .join(Listing)
            .join(Game)
            .join(User, User.id == ThreadMember.peer_id)
            .where(ThreadMember.reminder_due_at <= now)
            .limit(BATCH_SIZE)
            .with_for_update(of=ThreadMember, skip_locked=True)
        )
        rows = result.all()
        for member, sender_name, game_title in rows:
            member.reminder_due_at = None
            notice = _build_reminder(member.thread_id, sender_name, game_title)
            await notify_users(session, [member.user_id], notice, now)
        return len(rows)


def _build_reminder(thread_id: UUID, sender_name: str, game_title: str) -> Notice:
    """`delete_peer_reminders` erases the notice when the sender deletes their account."""
    return Notice(
        NotificationCategory.MESSAGES,
        REMINDER_TITLE.fill_placeholders(name=sender_name),
        REMINDER_BODY.fill_placeholders(title=game_title),
        NotificationTargetType.THREAD,
        thread_id,
    )


JOBS = [ScheduledJob("remind_unread_messages", timedelta(minutes=1), remind_unread_messages)]
