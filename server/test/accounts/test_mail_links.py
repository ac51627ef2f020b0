import asyncio

import pytest
from sqlalchemy import select

from test.accounts.requests import (
    get_profile,
    post_reset_request,
    post_sign_in,
    post_sign_up,
    submit_link_form,
)
from test.builders import save_row
from test.builders.accounts import create_user
from test.fakes.clock import START_TIME
from vitrine.models.accounts import FederatedIdentity
from vitrine.notifications.jobs import send_queued_mail

NEW_PASSWORD = "majora's mask"


@pytest.fixture
async def reset_link(anonymous_client, user, read_last_link):
    await post_reset_request(anonymous_client, user.email)
    return await read_last_link()


async def test_unknown_address_gets_the_same_reply_and_no_mail(
    anonymous_client, user, context, inbox
):
    known = await post_reset_request(anonymous_client, user.email)
    unknown = await post_reset_request(anonymous_client, "nobody@example.com")
    await send_queued_mail(context)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)
    assert [message["To"] for message in inbox.messages] == [user.email]


async def test_reset_mail_is_rate_limited(anonymous_client, user, settings):
    settings.account_mails_per_hour = 1
    await post_reset_request(anonymous_client, user.email)

    assert (await post_reset_request(anonymous_client, user.email)).status_code == 429


async def test_reset_link_works_once(anonymous_client, reset_link):
    responses = await asyncio.gather(
        *(submit_link_form(anonymous_client, reset_link, password=NEW_PASSWORD) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 410, 410]


async def test_reset_link_expires_after_an_hour(anonymous_client, reset_link, clock):
    clock.advance_time(hours=1)

    assert (await anonymous_client.get(reset_link)).status_code == 410


async def test_reset_ends_every_login(anonymous_client, client, reset_link):
    await submit_link_form(anonymous_client, reset_link, password=NEW_PASSWORD)

    assert (await client.get("/me")).status_code == 401


async def test_short_password_is_refused_and_the_link_stays_valid(anonymous_client, reset_link):
    response = await submit_link_form(anonymous_client, reset_link, password="short")

    assert response.status_code == 422
    assert (await anonymous_client.get(reset_link)).status_code == 200


async def test_reset_unlocks_a_rate_limited_account(anonymous_client, user, reset_link, settings):
    settings.failed_sign_ins_per_quarter_hour = 1
    await post_sign_in(anonymous_client, user.email, "wind waker")

    await submit_link_form(anonymous_client, reset_link, password=NEW_PASSWORD)

    assert (await post_sign_in(anonymous_client, user.email, NEW_PASSWORD)).status_code == 200


async def test_reset_unlinks_the_identity_that_claimed_an_unverified_address(
    anonymous_client, session, read_last_link
):
    user = await create_user(session, email_verified_at=None)
    identity = FederatedIdentity(issuer="i", subject="s", user_id=user.id, created_at=START_TIME)
    await save_row(session, identity)
    await post_reset_request(anonymous_client, user.email)

    await submit_link_form(anonymous_client, await read_last_link(), password=NEW_PASSWORD)

    assert (await session.scalars(select(FederatedIdentity))).all() == []


async def test_sign_up_mail_verifies_the_address(anonymous_client, read_last_link):
    tokens = (await post_sign_up(anonymous_client)).json()

    await submit_link_form(anonymous_client, await read_last_link())

    assert (await get_profile(anonymous_client, tokens)).json()["emailVerified"] is True


async def test_opening_the_verification_link_changes_nothing(anonymous_client, read_last_link):
    tokens = (await post_sign_up(anonymous_client)).json()

    await anonymous_client.get(await read_last_link())

    assert (await get_profile(anonymous_client, tokens)).json()["emailVerified"] is False


async def test_verification_page_shows_the_display_name_as_text(anonymous_client, read_last_link):
    await post_sign_up(anonymous_client, displayName="<b>Léa</b>")

    page = await anonymous_client.get(await read_last_link())

    assert "&lt;b&gt;Léa&lt;/b&gt;" in page.text


async def test_verification_token_cannot_reset_the_password(anonymous_client, read_last_link):
    await post_sign_up(anonymous_client)
    link = (await read_last_link()).copy_with(path="/reset-password")

    response = await submit_link_form(anonymous_client, link, password=NEW_PASSWORD)

    assert response.status_code == 410


async def test_verification_mail_can_be_sent_again(session, sign_in, read_last_link):
    client = await sign_in(await create_user(session, email_verified_at=None))

    await client.post("/auth/verification-mail")

    assert (await read_last_link()).path == "/verify-email"
