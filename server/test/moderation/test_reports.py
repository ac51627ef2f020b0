import asyncio
from uuid import uuid4

from test.builders.accounts import create_user
from test.moderation.requests import (
    decide_first_case,
    get_listing_status,
    list_items,
    list_notification_titles,
    post_report,
)


async def start_conversation(client, listing):
    thread = (await client.post("/threads", json={"listingId": str(listing.id)})).json()
    message = {"id": str(uuid4()), "threadId": thread["id"], "text": "Est-il original ?"}
    await client.post("/messages", json=message)
    return thread["id"]


async def test_user_can_report_a_target_once(client, listing):
    await post_report(client, listing)

    assert (await post_report(client, listing)).json()["code"] == "already_reported"


async def test_user_cannot_report_their_own_listing(seller_client, listing):
    assert (await post_report(seller_client, listing)).json()["code"] == "cannot_report_self"


async def test_report_needs_an_existing_target(client, listing):
    assert (await post_report(client, listing, targetId=str(uuid4()))).status_code == 404


async def test_report_in_no_category_needs_a_reason(client, listing):
    assert (await post_report(client, listing, category="other", reason=" ")).status_code == 422


async def test_reports_are_rate_limited(client, listing, seller, settings):
    settings.reports_per_day = 1
    await post_report(client, listing)

    assert (await post_report(client, seller)).status_code == 429


async def test_two_reports_leave_the_listing_active(report_as_new_users, listing, seller_client):
    await report_as_new_users(listing, 2)

    assert await get_listing_status(seller_client, listing) == "active"


async def test_three_concurrent_reports_hide_the_listing(session, sign_in, listing, seller_client):
    clients = [await sign_in(await create_user(session)) for _ in range(3)]

    await asyncio.gather(*(post_report(client, listing) for client in clients))

    assert await get_listing_status(seller_client, listing) == "hidden"


async def test_seller_hears_once_of_the_automatic_hiding(
    report_as_new_users, listing, seller_client
):
    await report_as_new_users(listing, 4)

    assert await list_notification_titles(seller_client) == ["Annonce en cours de vérification"]


async def test_resolved_reports_do_not_count_toward_hiding(
    report_as_new_users, listing, moderator_client
):
    await report_as_new_users(listing, 2)
    await decide_first_case(moderator_client, "dismiss_reports")

    await report_as_new_users(listing, 2)

    assert await get_listing_status(moderator_client, listing) == "active"


async def test_queue_has_one_case_per_target_oldest_first(
    report_as_new_users, listing, seller, moderator_client, clock
):
    await report_as_new_users(seller, 1)
    clock.advance_time(minutes=1)
    await report_as_new_users(listing, 2)

    cases = await list_items(moderator_client, "/moderation/reports")

    assert [(case["listing"] is not None, len(case["reports"])) for case in cases] == [
        (False, 1),
        (True, 2),
    ]


async def test_counter_counts_cases(report_as_new_users, listing, moderator_client):
    await report_as_new_users(listing, 2)

    assert (await moderator_client.get("/moderation/counts")).json()["reports"] == 1


async def test_queue_leaves_out_reports_about_the_moderator(client, moderator, moderator_client):
    await post_report(client, moderator)

    assert await list_items(moderator_client, "/moderation/reports") == []


async def test_moderator_reads_the_reported_conversation(client, listing, seller, moderator_client):
    thread_id = await start_conversation(client, listing)
    report = (await post_report(client, seller, threadId=thread_id)).json()

    messages = await list_items(moderator_client, f"/moderation/reports/{report['id']}/messages")

    assert [message["text"] for message in messages] == ["Est-il original ?"]


async def test_conversation_is_private_again_once_the_report_is_resolved(
    client, listing, seller, moderator_client
):
    thread_id = await start_conversation(client, listing)
    report = (await post_report(client, seller, threadId=thread_id)).json()
    await decide_first_case(moderator_client, "dismiss_reports")

    response = await moderator_client.get(f"/moderation/reports/{report['id']}/messages")

    assert response.status_code == 404


async def test_reporter_cannot_attach_another_users_conversation(
    client, listing, seller, session, sign_in
):
    thread_id = await start_conversation(await sign_in(await create_user(session)), listing)

    assert (await post_report(client, seller, threadId=thread_id)).status_code == 422
