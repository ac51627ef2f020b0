import asyncio

import pytest

from test.builders.listings import create_listing
from test.moderation.requests import (
    EXPLANATION,
    decide_first_case,
    get_listing_status,
    list_items,
    list_notification_titles,
    post_report,
    post_report_decision,
    post_reversal,
)
from vitrine.models.listings import ListingStatus


@pytest.fixture
async def report_id(client, listing):
    return (await post_report(client, listing)).json()["id"]


@pytest.fixture
async def hidden_listing(moderator_client, report_id, listing):
    await post_report_decision(moderator_client, report_id, "hide_listing")
    return listing


async def test_hidden_listing_is_gone_for_buyers(client, hidden_listing):
    assert (await client.get(f"/listings/{hidden_listing.id}")).status_code == 404


async def test_seller_is_told_what_why_and_how_to_contest(seller_client, hidden_listing, settings):
    [notification] = await list_items(seller_client, "/notifications")

    assert "Super Metroid" in notification["body"]
    assert EXPLANATION in notification["body"]
    assert settings.mail_sender in notification["body"]


async def test_reporter_is_told_of_the_outcome(client, hidden_listing):
    assert await list_notification_titles(client) == ["Votre signalement a été examiné"]


async def test_decision_is_logged(moderator_client, hidden_listing):
    [decision] = await list_items(moderator_client, "/moderation/decisions")

    assert (decision["action"], decision["explanation"]) == ("hide_listing", EXPLANATION)
    assert (decision["moderatorName"], decision["subjectName"]) == ("Inès", "Léa")


async def test_decision_resolves_every_report_about_the_target(
    report_as_new_users, listing, moderator_client
):
    await report_as_new_users(listing, 2)

    await decide_first_case(moderator_client, "hide_listing")

    assert await list_items(moderator_client, "/moderation/reports") == []


async def test_concurrent_decisions_apply_once(moderator_client, report_id):
    responses = await asyncio.gather(
        post_report_decision(moderator_client, report_id, "hide_listing"),
        post_report_decision(moderator_client, report_id, "dismiss_reports"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_report_about_a_user_has_no_listing_to_hide(client, seller, moderator_client):
    await post_report(client, seller)

    response = await decide_first_case(moderator_client, "hide_listing")

    assert response.json()["code"] == "action_not_allowed"


async def test_moderator_cannot_rule_on_their_own_listing(
    client, session, moderator, moderator_client
):
    report = (await post_report(client, await create_listing(session, moderator))).json()

    response = await post_report_decision(moderator_client, report["id"], "dismiss_reports")

    assert response.json()["code"] == "own_case"


async def test_moderator_cannot_rule_on_their_own_report(moderator_client, listing):
    report = (await post_report(moderator_client, listing)).json()

    response = await post_report_decision(moderator_client, report["id"], "hide_listing")

    assert response.json()["code"] == "own_case"


async def test_dismissal_restores_an_automatically_hidden_listing(
    report_as_new_users, listing, moderator_client
):
    await report_as_new_users(listing, 3)

    await decide_first_case(moderator_client, "dismiss_reports")

    assert await get_listing_status(moderator_client, listing) == "active"


async def test_dismissal_leaves_hidden_what_a_moderator_hid(
    report_as_new_users, hidden_listing, moderator_client
):
    await report_as_new_users(hidden_listing, 1)

    await decide_first_case(moderator_client, "dismiss_reports")

    assert await get_listing_status(moderator_client, hidden_listing) == "hidden"


async def test_reversal_unhides_the_listing(moderator_client, hidden_listing):
    await post_reversal(moderator_client, "hide_listing")

    assert await get_listing_status(moderator_client, hidden_listing) == "active"


async def test_reversal_never_revives_a_withdrawn_listing(
    moderator_client, hidden_listing, session
):
    hidden_listing.status = ListingStatus.WITHDRAWN
    await session.commit()

    await post_reversal(moderator_client, "hide_listing")

    assert await get_listing_status(moderator_client, hidden_listing) == "withdrawn"


async def test_decision_is_reversed_once(moderator_client, hidden_listing):
    await post_reversal(moderator_client, "hide_listing")

    assert await list_items(moderator_client, "/moderation/decisions", reversibleOnly=True) == []


async def test_reversed_dismissal_returns_the_case_to_the_queue(moderator_client, report_id):
    await post_report_decision(moderator_client, report_id, "dismiss_reports")

    await post_reversal(moderator_client, "dismiss_reports")

    cases = await list_items(moderator_client, "/moderation/reports")
    assert [case["id"] for case in cases] == [report_id]
