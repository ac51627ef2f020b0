"""Requests that the moderation tests share."""

from vitrine.models.listings import Listing

EXPLANATION = "L’étiquette est une reproduction."


async def post_report(client, target, **overrides):
    body = {
        "targetType": "listing" if isinstance(target, Listing) else "user",
        "targetId": str(target.id),
        "category": "reproduction",
    }
    return await client.post("/reports", json=body | overrides)


async def list_items(client, path, **parameters):
    return (await client.get(path, params=parameters)).json()["items"]


async def post_report_decision(client, report_id, action):
    body = {"action": action, "explanation": EXPLANATION}
    return await client.post(f"/moderation/reports/{report_id}/decision", json=body)


async def decide_first_case(client, action):
    [case, *_] = await list_items(client, "/moderation/reports")
    return await post_report_decision(client, case["id"], action)


async def post_reversal(client, action):
    """Reverse a decision of the log whose action is `action`."""
    decisions = await list_items(client, "/moderation/decisions")
    decision_id = next(item["id"] for item in decisions if item["action"] == action)
    body = {"explanation": "Erreur de notre part."}
    return await client.post(f"/moderation/decisions/{decision_id}/reversal", json=body)


async def get_listing_status(client, listing):
    return (await client.get(f"/listings/{listing.id}")).json()["status"]


async def list_notification_titles(client):
    return [item["title"] for item in await list_items(client, "/notifications")]
