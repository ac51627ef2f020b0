"""Requests that the account tests share."""

from test.builders.accounts import PASSWORD


async def post_sign_up(client, **overrides):
    body = {"email": "lea@example.com", "password": PASSWORD, "displayName": "Léa", "country": "FR"}
    return await client.post("/auth/sign-up", json=body | overrides)


async def post_sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/sign-in", json={"email": email, "password": password})


async def post_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def get_profile(client, tokens):
    return await client.get("/me", headers={"authorization": f"Bearer {tokens['accessToken']}"})
