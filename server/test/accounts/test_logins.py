import asyncio

import pytest
from sqlalchemy import func, select

from test.accounts.requests import get_profile, post_refresh, post_sign_in
from vitrine.accounts.jobs import delete_expired_credentials
from vitrine.models.accounts import Login


@pytest.fixture
async def tokens(anonymous_client, user):
    return (await post_sign_in(anonymous_client, user.email)).json()


async def test_access_token_expires(anonymous_client, tokens, clock):
    clock.advance_time(minutes=15)

    assert (await get_profile(anonymous_client, tokens)).status_code == 401


async def test_refresh_replaces_both_tokens(anonymous_client, tokens, clock):
    clock.advance_time(minutes=15)

    renewed = (await post_refresh(anonymous_client, tokens)).json()

    assert renewed["refreshToken"] != tokens["refreshToken"]
    assert (await get_profile(anonymous_client, renewed)).status_code == 200


async def test_neither_token_works_as_the_other(anonymous_client, tokens):
    swapped = {"accessToken": tokens["refreshToken"], "refreshToken": tokens["accessToken"]}

    assert (await get_profile(anonymous_client, swapped)).status_code == 401
    assert (await post_refresh(anonymous_client, swapped)).status_code == 401


async def test_reuse_of_a_rotated_token_revokes_its_family(anonymous_client, tokens):
    second = (await post_refresh(anonymous_client, tokens)).json()
    third = (await post_refresh(anonymous_client, second)).json()

    assert (await post_refresh(anonymous_client, tokens)).status_code == 401
    assert (await post_refresh(anonymous_client, third)).status_code == 401
    assert (await get_profile(anonymous_client, third)).status_code == 401


async def test_phone_that_lost_the_response_stays_signed_in(anonymous_client, tokens, clock):
    await post_refresh(anonymous_client, tokens)
    clock.advance_time(days=2)

    retried = (await post_refresh(anonymous_client, tokens)).json()

    assert (await post_refresh(anonymous_client, retried)).status_code == 200


async def test_two_holders_of_one_token_cannot_both_continue(anonymous_client, tokens, clock):
    first_holder = (await post_refresh(anonymous_client, tokens)).json()
    clock.advance_time(minutes=5)
    second_holder = (await post_refresh(anonymous_client, tokens)).json()

    assert (await post_refresh(anonymous_client, first_holder)).status_code == 401
    assert (await get_profile(anonymous_client, second_holder)).status_code == 401


async def test_concurrent_refreshes_get_the_same_token(anonymous_client, tokens):
    responses = await asyncio.gather(*(post_refresh(anonymous_client, tokens) for _ in range(4)))

    assert len({response.json()["refreshToken"] for response in responses}) == 1


async def test_idle_login_cannot_be_refreshed(anonymous_client, tokens, clock):
    clock.advance_time(days=90)

    assert (await post_refresh(anonymous_client, tokens)).status_code == 401


async def test_job_deletes_only_idle_logins(
    anonymous_client, tokens, user, clock, context, session
):
    clock.advance_time(days=90)
    await post_sign_in(anonymous_client, user.email)

    await delete_expired_credentials(context)

    assert await session.scalar(select(func.count()).select_from(Login)) == 1


async def test_sign_out_invalidates_the_access_token_at_once(anonymous_client, tokens):
    await anonymous_client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert (await get_profile(anonymous_client, tokens)).status_code == 401


async def test_sign_out_leaves_other_devices_signed_in(anonymous_client, tokens, client):
    await client.post("/auth/sign-out")

    assert (await client.get("/me")).status_code == 401
    assert (await get_profile(anonymous_client, tokens)).status_code == 200
