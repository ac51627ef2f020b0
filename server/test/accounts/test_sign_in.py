import asyncio

import pytest

from test.accounts.requests import get_profile, post_sign_in, post_sign_up
from test.builders.accounts import create_user
from vitrine.accounts.passwords import hash_password, verify_password
from vitrine.flows import password_check


async def test_sign_up_creates_an_unverified_profile_at_level_one(anonymous_client):
    tokens = (await post_sign_up(anonymous_client, country="be")).json()

    profile = (await get_profile(anonymous_client, tokens)).json()

    expected = {
        "displayName": "Léa",
        "country": "BE",
        "level": 1,
        "xp": 0,
        "ratingCount": 0,
        "payoutStatus": "none",
        "role": "user",
        "emailVerified": False,
    }
    assert {name: profile[name] for name in expected} == expected


async def test_sign_up_cannot_choose_a_role(anonymous_client):
    tokens = (await post_sign_up(anonymous_client, role="moderator")).json()

    assert (await get_profile(anonymous_client, tokens)).json()["role"] == "user"


async def test_sign_up_refuses_an_address_that_differs_only_in_case(anonymous_client, user):
    response = await post_sign_up(anonymous_client, email=user.email.upper())

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


async def test_concurrent_sign_ups_create_one_account(anonymous_client):
    responses = await asyncio.gather(*(post_sign_up(anonymous_client) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    "overrides",
    [
        {"email": "lea"},
        {"password": "short"},
        {"password": "x" * 201},
        {"displayName": "   "},
        {"displayName": "\u200b"},
        {"displayName": "Léa\nAdmin"},
        {"country": "XX"},
    ],
)
async def test_sign_up_refuses_an_invalid_field(anonymous_client, overrides):
    assert (await post_sign_up(anonymous_client, **overrides)).status_code == 422


async def test_sign_in_ignores_case_and_spaces_around_the_address(anonymous_client, user):
    assert (await post_sign_in(anonymous_client, f" {user.email.upper()} ")).status_code == 200


async def test_wrong_password_and_unknown_address_get_the_same_reply(anonymous_client, user):
    wrong_password = await post_sign_in(anonymous_client, user.email, "majora's mask")
    unknown_address = await post_sign_in(anonymous_client, "nobody@example.com")

    assert wrong_password.status_code == unknown_address.status_code == 401
    assert wrong_password.json() == unknown_address.json()


async def test_account_without_a_password_refuses_password_sign_in(anonymous_client, session):
    federated_user = await create_user(session)

    assert (await post_sign_in(anonymous_client, federated_user.email)).status_code == 401


async def test_characters_past_72_bytes_are_part_of_the_password(anonymous_client):
    await post_sign_up(anonymous_client, password="é" * 50 + "a")

    response = await post_sign_in(anonymous_client, "lea@example.com", "é" * 50 + "b")

    assert response.status_code == 401


async def test_password_matches_however_its_accents_are_composed(anonymous_client):
    await post_sign_up(anonymous_client, password="pok\u00e9mon rouge")

    response = await post_sign_in(anonymous_client, "lea@example.com", "poke\u0301mon rouge")

    assert response.status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (15, 200)])
async def test_failed_sign_ins_lock_the_account_for_15_minutes(
    anonymous_client, user, settings, clock, elapsed_minutes, expected_status
):
    settings.failed_sign_ins_per_quarter_hour = 2
    for _ in range(2):
        await post_sign_in(anonymous_client, user.email, "majora's mask")

    clock.advance_time(minutes=elapsed_minutes)

    assert (await post_sign_in(anonymous_client, user.email)).status_code == expected_status


async def test_successful_sign_ins_do_not_count_as_failures(anonymous_client, user, settings):
    settings.failed_sign_ins_per_quarter_hour = 1
    await post_sign_in(anonymous_client, user.email)

    assert (await post_sign_in(anonymous_client, user.email)).status_code == 200


async def test_one_address_cannot_create_accounts_without_limit(anonymous_client, settings):
    settings.auth_requests_per_address_per_hour = 1
    await post_sign_up(anonymous_client)

    assert (await post_sign_up(anonymous_client, email="hugo@example.com")).status_code == 429


async def test_password_replaced_during_the_check_does_not_sign_in(
    anonymous_client, user, session, monkeypatch
):
    async def verify_during_reset(*arguments):
        user.password_hash = await hash_password("majora's mask", 4)
        await session.commit()
        return await verify_password(*arguments)

    monkeypatch.setattr(password_check, "verify_password", verify_during_reset)

    assert (await post_sign_in(anonymous_client, user.email)).status_code == 401
