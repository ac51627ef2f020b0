"""Requests that the account tests share."""

import httpx2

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


async def post_reset_request(client, email):
    return await client.post("/auth/password-reset", json={"email": email})


def extract_link(mail_text):
    return httpx2.URL(mail_text.split()[-1])


async def submit_link_form(client, link, **fields):
    return await client.post(link.path, data={"token": link.params["token"], **fields})
