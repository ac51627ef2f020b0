from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from sqlalchemy import func, select

from dev.stand_ins.mail import get_body
from test.builders.accounts import create_user
from vitrine.core.language import Language, LocalizedText
from vitrine.models.notifications import NotificationCategory, QueuedMail
from vitrine.notifications.jobs import send_queued_mail
from vitrine.notifications.service import Notice, notify_users


@pytest.fixture
def notify_user(session, clock):
    async def send_notice(user, title="Vendu"):
        text = LocalizedText(fr=title, en="Sold")
        notice = Notice(NotificationCategory.ORDERS, text, text)
        await notify_users(session, [user.id], notice, clock.get_now())
        await session.commit()

    return send_notice


async def test_list_pages_from_newest_to_oldest(client, user, notify_user, clock):
    for title in ("1", "2", "3"):
        await notify_user(user, title)
        clock.advance_time(seconds=1)

    first_page = (await client.get("/notifications", params={"limit": 2})).json()
    cursor = first_page["nextCursor"]
    last_page = (await client.get("/notifications", params={"limit": 2, "cursor": cursor})).json()

    assert [item["title"] for item in first_page["items"] + last_page["items"]] == ["3", "2", "1"]
    assert last_page["nextCursor"] is None


async def test_malformed_cursor_is_refused(client):
    response = await client.get("/notifications", params={"cursor": "é"})

    assert response.json()["code"] == "invalid_cursor"


async def test_marking_read_clears_the_unread_count(client, user, notify_user):
    await notify_user(user)
    count_before = (await client.get("/notifications/unread")).json()["unreadCount"]

    await client.post("/notifications/read", json={})

    count_after = (await client.get("/notifications/unread")).json()["unreadCount"]
    assert (count_before, count_after) == (1, 0)


async def test_marking_one_notification_leaves_the_others_unread(client, user, notify_user):
    await notify_user(user)
    await notify_user(user)
    [first, _] = (await client.get("/notifications")).json()["items"]

    await client.post("/notifications/read", json={"notificationId": first["id"]})

    items = (await client.get("/notifications")).json()["items"]
    assert [item["isRead"] for item in items] == [True, False]


async def test_mail_is_in_the_language_of_its_recipient(session, context, inbox, notify_user):
    await notify_user(await create_user(session, language=Language.EN))

    await send_queued_mail(context)

    assert [message["Subject"] for message in inbox.messages] == ["Sold"]


async def test_muted_category_sends_no_mail(session, context, inbox, notify_user):
    await notify_user(await create_user(session, muted_mail_categories=["orders"]))

    await send_queued_mail(context)

    assert inbox.messages == []


async def test_markup_stays_text_in_the_mail_body(user, context, inbox, notify_user):
    await notify_user(user, "<b>Ico</b>")

    await send_queued_mail(context)

    assert "&lt;b&gt;Ico" in get_body(inbox.messages[0], "html")


async def test_line_break_stays_in_the_mail_subject(user, context, inbox, notify_user):
    await notify_user(user, "Ico\r\nBcc: x@example.com")

    await send_queued_mail(context)

    assert inbox.messages[0]["Subject"] == "Ico Bcc: x@example.com"


async def test_mail_is_sent_once_after_an_smtp_outage(user, context, inbox, notify_user, clock):
    await notify_user(user)
    with patch.object(inbox, "send_message", side_effect=ConnectionRefusedError):
        await send_queued_mail(context)
    clock.advance_time(minutes=1)

    await send_queued_mail(context)
    await send_queued_mail(context)

    assert len(inbox.messages) == 1


async def test_mail_survives_a_fault_of_its_template(user, context, inbox, notify_user, clock):
    await notify_user(user)
    with patch("vitrine.notifications.mail_queue.render_template", side_effect=KeyError):
        await send_queued_mail(context)
    clock.advance_time(minutes=1)

    await send_queued_mail(context)

    assert len(inbox.messages) == 1


async def test_mail_to_an_unknown_recipient_is_dropped(user, session, context, inbox, notify_user):
    await notify_user(user)
    refusal = SMTPRecipientsRefused({user.email: (550, b"no such user")})

    with patch.object(inbox, "send_message", side_effect=refusal):
        await send_queued_mail(context)

    assert await session.scalar(select(func.count()).select_from(QueuedMail)) == 0


async def test_mail_that_cannot_be_built_does_not_block_the_queue(
    user, session, context, inbox, notify_user, clock
):
    await notify_user(await create_user(session, email="=?utf-8?q?=0a?=@example.com"))
    clock.advance_time(seconds=1)
    await notify_user(user)

    await send_queued_mail(context)

    assert [message["To"] for message in inbox.messages] == [user.email]
