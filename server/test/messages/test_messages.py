import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from test.builders.accounts import create_user
from test.builders.catalog import create_game
from test.builders.listings import create_block
from test.builders.orders import create_order
from test.fakes.clock import START_TIME
from vitrine.messages.jobs import remind_unread_messages
from vitrine.models.accounts import Role
from vitrine.models.catalog import Game
from vitrine.models.notifications import QueuedMail
from vitrine.models.orders import OrderStatus


@pytest.fixture
async def thread_id(client, listing):
    return (await open_thread(client, listing)).json()["id"]


def open_thread(client, listing, buyer=None):
    body = {"listingId": str(listing.id), "buyerId": buyer and str(buyer.id)}
    return client.post("/threads", json=body)


def send_message(client, thread_id, text="Bonjour", message_id=None):
    body = {"id": str(message_id or uuid4()), "threadId": thread_id, "text": text}
    return client.post("/messages", json=body)


def mark_read(client, message):
    return client.post(f"/threads/{message['threadId']}/read", json={"messageId": message["id"]})


async def list_texts(client, thread_id):
    page = (await client.get("/messages", params={"threadId": thread_id})).json()
    return [message["text"] for message in page["items"]]


async def count_unread(client):
    return (await client.get("/messages/unread")).json()["unreadCount"]


async def list_mail_recipients(session):
    return (await session.scalars(select(QueuedMail.recipient))).all()


async def test_concurrent_requests_open_one_thread(client, listing):
    responses = await asyncio.gather(*(open_thread(client, listing) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_seller_cannot_open_a_thread_with_themselves(seller_client, listing):
    assert (await open_thread(seller_client, listing)).json()["code"] == "thread_not_allowed"


async def test_seller_cannot_open_a_thread_with_a_stranger(seller_client, listing, user):
    assert (await open_thread(seller_client, listing, user)).json()["code"] == "thread_not_allowed"


async def test_seller_opens_a_thread_with_the_buyer_of_an_order(
    seller_client, session, listing, seller, user
):
    await create_order(session, user, seller, await create_game(session), listing_id=listing.id)

    thread = (await open_thread(seller_client, listing, user)).json()

    assert thread["peer"]["id"] == str(user.id)


async def test_thread_is_listed_only_once_it_has_a_message(client, seller_client, thread_id):
    empty_list = (await seller_client.get("/threads")).json()["items"]

    await send_message(client, thread_id, "Toujours dispo ?")

    [thread] = (await seller_client.get("/threads")).json()["items"]
    assert empty_list == []
    assert thread["lastMessage"]["text"] == "Toujours dispo ?"


async def test_messages_are_listed_newest_first(client, seller_client, thread_id):
    await send_message(client, thread_id, "Question")
    await send_message(seller_client, thread_id, "Réponse")

    assert await list_texts(client, thread_id) == ["Réponse", "Question"]


async def test_repeated_send_stores_one_message(client, seller_client, thread_id):
    message_id = uuid4()

    await asyncio.gather(*(send_message(client, thread_id, "Salut", message_id) for _ in range(3)))

    assert await list_texts(client, thread_id) == ["Salut"]
    assert await count_unread(seller_client) == 1


async def test_id_of_another_senders_message_is_refused(client, seller_client, thread_id):
    message_id = (await send_message(client, thread_id)).json()["id"]

    response = await send_message(seller_client, thread_id, message_id=message_id)

    assert response.json()["code"] == "message_id_taken"


@pytest.mark.parametrize("text", ["", " \n ", "a" * 2001, "a\0"], ids=len)
async def test_blank_oversized_or_unstorable_text_is_refused(client, thread_id, text):
    assert (await send_message(client, thread_id, text)).status_code == 422


async def test_sending_is_limited_to_30_messages_a_minute(client, thread_id, clock):
    statuses = [(await send_message(client, thread_id)).status_code for _ in range(31)]
    clock.advance_time(minutes=1)

    assert statuses == [201] * 30 + [429]
    assert (await send_message(client, thread_id)).status_code == 201


async def test_block_stops_messages_in_both_directions(
    client, seller_client, session, seller, user, thread_id
):
    await create_block(session, seller, user)

    for sender_client in (client, seller_client):
        assert (await send_message(sender_client, thread_id)).json()["code"] == "user_blocked"


@pytest.mark.parametrize(
    ("order_status", "expected_can_send"),
    [
        (OrderStatus.PENDING_PAYMENT, False),
        (OrderStatus.PAID, True),
        (OrderStatus.SHIPPED, True),
        (OrderStatus.DISPUTED, True),
        (OrderStatus.COMPLETED, False),
    ],
)
async def test_block_spares_the_thread_of_an_order_in_progress(
    client, session, seller, user, listing, thread_id, order_status, expected_can_send
):
    game = await session.get(Game, listing.game_id)
    await create_order(session, user, seller, game, listing_id=listing.id, status=order_status)
    await create_block(session, seller, user)

    thread = (await client.get(f"/threads/{thread_id}")).json()
    response = await send_message(client, thread_id)

    assert thread["canSend"] == response.is_success == expected_can_send


async def test_suspended_user_cannot_send(client, session, user, thread_id):
    user.suspended_at = START_TIME
    await session.commit()

    assert (await send_message(client, thread_id)).json()["code"] == "account_suspended"


@pytest.mark.parametrize("role", list(Role))
async def test_third_party_can_neither_read_nor_write(
    client, session, sign_in, user, listing, thread_id, role
):
    message = (await send_message(client, thread_id)).json()
    other_client = await sign_in(await create_user(session, role=role))

    responses = [
        await other_client.get(f"/threads/{thread_id}"),
        await other_client.get("/messages", params={"threadId": thread_id}),
        await open_thread(other_client, listing, user),
        await send_message(other_client, thread_id),
        await mark_read(other_client, message),
    ]

    assert {response.json()["code"] for response in responses} == {"thread_not_found"}


async def test_message_is_unread_only_for_its_recipient(client, seller_client, thread_id):
    await send_message(client, thread_id)

    assert (await count_unread(client), await count_unread(seller_client)) == (0, 1)


async def test_reading_leaves_newer_messages_unread(client, seller_client, thread_id):
    messages = [(await send_message(client, thread_id)).json() for _ in range(3)]

    await mark_read(seller_client, messages[1])

    assert await count_unread(seller_client) == 1


async def test_recipient_gets_a_live_event(app, client, seller, thread_id):
    listener = app.state.live_event_listener
    await listener.is_listening.wait()

    with listener.subscribe_user(seller.id) as events:
        await send_message(client, thread_id)
        event = await asyncio.wait_for(events.get(), timeout=10)

    assert (event.type, event.id) == ("thread", UUID(thread_id))


async def test_unread_messages_cause_one_mail(client, context, session, seller, thread_id, clock):
    for _ in range(2):
        await send_message(client, thread_id)
        clock.advance_time(minutes=15)
        await remind_unread_messages(context)

    assert await list_mail_recipients(session) == [seller.email]


async def test_no_mail_is_sent_before_the_delay(client, context, session, thread_id, clock):
    await send_message(client, thread_id)
    clock.advance_time(minutes=14)

    await remind_unread_messages(context)

    assert await list_mail_recipients(session) == []


async def test_read_message_causes_no_mail(
    client, seller_client, context, session, thread_id, clock
):
    await mark_read(seller_client, (await send_message(client, thread_id)).json())
    clock.advance_time(minutes=15)

    await remind_unread_messages(context)

    assert await list_mail_recipients(session) == []


class TestAfterAReminder:
    @pytest.fixture(autouse=True)
    async def remind_seller(self, client, context, thread_id, clock):
        await send_message(client, thread_id)
        clock.advance_time(minutes=15)
        await remind_unread_messages(context)

    @pytest.fixture
    async def list_titles(self, sign_in, seller):
        seller_client = await sign_in(seller)

        async def fetch_titles():
            page = (await seller_client.get("/notifications")).json()
            return [notification["title"] for notification in page["items"]]

        return fetch_titles

    async def test_reminder_names_the_sender(self, user, list_titles):
        assert await list_titles() == [f"{user.display_name} vous a écrit"]

    async def test_deleting_the_sender_erases_the_notification(self, sign_in, user, list_titles):
        (await (await sign_in(user)).delete("/me")).raise_for_status()

        assert await list_titles() == []

    async def test_deleting_the_sender_erases_the_unsent_mail(self, session, sign_in, user, seller):
        (await (await sign_in(user)).delete("/me")).raise_for_status()

        assert seller.email not in await list_mail_recipients(session)
