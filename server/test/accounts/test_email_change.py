import pytest

from dev.stand_ins.mail import get_body
from test.accounts.requests import post_reset_request, post_sign_in, submit_link_form
from test.builders.accounts import create_user
from vitrine.notifications.jobs import send_queued_mail

NEW_EMAIL = "samus@example.com"


async def put_email(client, email=NEW_EMAIL):
    return await client.put("/auth/email", json={"email": email})


async def is_email_verified(client):
    return (await client.get("/me")).json()["emailVerified"]


@pytest.fixture
async def unverified_client(session, sign_in):
    return await sign_in(await create_user(session, email_verified_at=None))


async def test_new_address_signs_in(client, anonymous_client):
    await put_email(client, " Samus@Example.com ")

    assert (await post_sign_in(anonymous_client, NEW_EMAIL)).status_code == 200


async def test_new_address_is_unverified(client):
    await put_email(client)

    assert not await is_email_verified(client)


async def test_mailed_link_verifies_the_new_address(unverified_client, read_last_link):
    await put_email(unverified_client)

    await submit_link_form(unverified_client, await read_last_link())

    assert await is_email_verified(unverified_client)


async def test_verification_link_of_the_old_address_is_invalid(unverified_client, read_last_link):
    await unverified_client.post("/auth/verification-mail")
    old_link = await read_last_link()

    await put_email(unverified_client)

    assert (await submit_link_form(unverified_client, old_link)).status_code == 410


async def test_reset_link_of_the_old_address_is_invalid(client, user, read_last_link):
    await post_reset_request(client, user.email)
    old_link = await read_last_link()

    await put_email(client)

    assert (await client.get(old_link)).status_code == 410


async def test_verified_old_address_is_told_the_new_one(client, user, context, inbox):
    old_email = user.email

    await put_email(client)
    await send_queued_mail(context)

    bodies = {message["To"]: get_body(message) for message in inbox.messages}
    assert NEW_EMAIL in bodies[old_email]


async def test_unverified_old_address_gets_no_mail(unverified_client, context, inbox):
    await put_email(unverified_client)
    await send_queued_mail(context)

    assert [message["To"] for message in inbox.messages] == [NEW_EMAIL]


async def test_address_of_another_account_is_refused(client, session):
    other_user = await create_user(session)

    assert (await put_email(client, other_user.email)).json()["code"] == "email_taken"


async def test_current_address_stays_verified(client, user):
    await put_email(client, user.email)

    assert await is_email_verified(client)


async def test_change_requires_a_recent_authentication(client, clock):
    clock.advance_time(minutes=11)

    assert (await put_email(client)).json()["code"] == "reauthentication_required"


async def test_change_is_rate_limited(client, settings):
    settings.account_mails_per_hour = 1
    await put_email(client)

    assert (await put_email(client, "link@example.com")).status_code == 429
