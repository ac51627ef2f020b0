from uuid import uuid4

from test.accounts.requests import post_sign_in
from test.builders.accounts import PASSWORD, create_user

NEW_PASSWORD = "majora's mask"


async def put_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.put("/auth/password", json=body)


async def list_blocked_names(client):
    return [item["displayName"] for item in (await client.get("/me/blocks")).json()["items"]]


async def test_profile_update_changes_only_the_given_fields(client):
    await client.patch("/me", json={"language": "en"})

    profile = (await client.get("/me")).json()

    assert (profile["language"], profile["displayName"]) == ("en", "Camille")


async def test_profile_update_cannot_grant_the_moderator_role(client):
    assert (await client.patch("/me", json={"role": "moderator"})).json()["role"] == "user"


async def test_mail_preferences_are_stored(client):
    await client.patch("/me", json={"mutedMailCategories": ["wishlist", "messages"]})

    assert (await client.get("/me")).json()["mutedMailCategories"] == ["messages", "wishlist"]


async def test_mail_about_moderation_cannot_be_muted(client):
    response = await client.patch("/me", json={"mutedMailCategories": ["moderation"]})

    assert response.status_code == 422


async def test_changed_password_signs_in(client, anonymous_client, user):
    await put_password(client)

    assert (await post_sign_in(anonymous_client, user.email, NEW_PASSWORD)).status_code == 200


async def test_password_change_ends_only_the_other_logins(client, sign_in, user):
    other_device = await sign_in(user)

    await put_password(client)

    assert (await client.get("/me")).status_code == 200
    assert (await other_device.get("/me")).status_code == 401


async def test_password_change_needs_the_current_password(client):
    assert (await put_password(client, None)).json()["code"] == "wrong_password"


async def test_first_password_needs_a_recent_sign_in(session, sign_in, clock):
    client = await sign_in(await create_user(session))
    clock.advance_time(minutes=11)

    assert (await put_password(client, None)).json()["code"] == "reauthentication_required"


async def test_reauthentication_refuses_a_wrong_password(client):
    response = await client.post("/auth/reauthenticate", json={"password": NEW_PASSWORD})

    assert (response.status_code, response.json()["code"]) == (403, "wrong_password")


async def test_blocking_twice_lists_the_user_once(client, session):
    hugo = await create_user(session, display_name="Hugo")

    await client.put(f"/me/blocks/{hugo.id}")
    await client.put(f"/me/blocks/{hugo.id}")

    assert await list_blocked_names(client) == ["Hugo"]


async def test_unblocked_user_leaves_the_list(client, session):
    hugo = await create_user(session)
    await client.put(f"/me/blocks/{hugo.id}")

    await client.delete(f"/me/blocks/{hugo.id}")

    assert await list_blocked_names(client) == []


async def test_user_cannot_block_themselves(client, user):
    assert (await client.put(f"/me/blocks/{user.id}")).json()["code"] == "cannot_block_self"


async def test_unknown_user_cannot_be_blocked(client):
    assert (await client.put(f"/me/blocks/{uuid4()}")).status_code == 404


async def test_about_gives_the_operator_contact(anonymous_client, settings):
    settings.contact_email = "aide@example.com"

    assert (await anonymous_client.get("/about")).json()["contactEmail"] == "aide@example.com"
