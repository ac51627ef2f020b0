"""Calls every operation as each kind of caller, against an explicit table of who is allowed."""

import pytest

from test.api.scenario import OPERATIONS, build_valid_request, create_owned_rows
from test.builders.accounts import create_moderator, create_password_user
from test.fakes.clock import START_TIME

# The owner is the user whose rows the request names.
EVERYONE = {"anonymous", "other_user", "suspended_user", "moderator", "owner"}
SIGNED_IN = EVERYONE - {"anonymous"}
NOT_SUSPENDED = SIGNED_IN - {"suspended_user"}
OWNER = {"owner"}
MODERATOR = {"moderator"}

ALLOWED_CALLERS = {
    "check_liveness": EVERYONE,
    "check_readiness": EVERYONE,
    "sign_up": EVERYONE,
    "sign_in": EVERYONE,
    "refresh_tokens": EVERYONE,
    "sign_out": EVERYONE,
    "reauthenticate_with_password": SIGNED_IN,
    "change_email": SIGNED_IN,
    "change_password": SIGNED_IN,
    "request_password_reset": EVERYONE,
    "resend_verification_mail": SIGNED_IN,
    "list_identity_providers": EVERYONE,
    "sign_in_with_provider": EVERYONE,
    "reauthenticate_with_provider": SIGNED_IN,
    "get_profile": SIGNED_IN,
    "delete_account": SIGNED_IN,
    "update_profile": SIGNED_IN,
    "list_blocked_users": SIGNED_IN,
    "block_user": SIGNED_IN,
    "unblock_user": SIGNED_IN,
    "export_personal_data": SIGNED_IN,
    "list_deletion_blockers": SIGNED_IN,
    "get_about": EVERYONE,
    "search_games": SIGNED_IN,
    "create_game": SIGNED_IN,
    "find_games_by_barcode": SIGNED_IN,
    "get_game": SIGNED_IN,
    "attach_barcode": SIGNED_IN,
    "detach_barcode": SIGNED_IN,
    "list_consoles": SIGNED_IN,
    "list_console_downloads": SIGNED_IN,
    "download_console_games": SIGNED_IN,
    "list_copies": SIGNED_IN,
    "create_copy": SIGNED_IN,
    "list_copy_changes": SIGNED_IN,
    "get_copy": OWNER,
    "update_copy": OWNER,
    "delete_copy": OWNER,
    "list_copy_value_history": OWNER,
    "get_collection_summary": SIGNED_IN,
    "list_collection_snapshots": SIGNED_IN,
    "get_generated_thumbnail": EVERYONE,
    "get_generated_cover": EVERYONE,
    "list_listings": SIGNED_IN,
    "publish_listing": OWNER,
    "get_listing": SIGNED_IN,
    "update_listing": OWNER,
    "withdraw_listing": OWNER,
    "list_own_listings": SIGNED_IN,
    "get_listing_draft": OWNER,
    "list_game_listings": SIGNED_IN,
    "get_public_profile": SIGNED_IN,
    "list_user_ratings": SIGNED_IN,
    "upload_media": SIGNED_IN,
    "download_media": EVERYONE,
    "list_threads": SIGNED_IN,
    "open_thread": SIGNED_IN,
    "get_thread": OWNER,
    "mark_thread_read": OWNER,
    "list_messages": OWNER,
    "send_message": OWNER,
    "count_unread_messages": SIGNED_IN,
    "get_queue_counts": MODERATOR,
    "list_report_cases": MODERATOR,
    "list_report_messages": MODERATOR,
    "decide_report_case": MODERATOR,
    "list_decisions": MODERATOR,
    "reverse_decision": MODERATOR,
    "list_open_disputes": MODERATOR,
    "list_dispute_messages": MODERATOR,
    "list_held_payouts": MODERATOR,
    "decide_held_payout": MODERATOR,
    "list_counted_sales": MODERATOR,
    "exclude_sale": MODERATOR,
    "list_pending_games": MODERATOR,
    "decide_pending_game": MODERATOR,
    "merge_pending_game": MODERATOR,
    "list_barcode_claims": MODERATOR,
    "decide_barcode_claim": MODERATOR,
    "list_offered_photos": MODERATOR,
    "decide_offered_photo": MODERATOR,
    "create_report": NOT_SUSPENDED,
    "require_websocket_upgrade": EVERYONE,
    "list_notifications": SIGNED_IN,
    "count_unread_notifications": SIGNED_IN,
    "mark_notifications_read": SIGNED_IN,
    "get_marketplace_terms": EVERYONE,
    "get_seller_proceeds": EVERYONE,
    "get_checkout": SIGNED_IN,
    "create_order": NOT_SUSPENDED,
    "list_orders": SIGNED_IN,
    "sync_order_payment": OWNER,
    "get_payout_account": SIGNED_IN,
    "save_payout_account": SIGNED_IN,
    "get_order": OWNER,
    "update_order": OWNER,
    "rate_order": OWNER,
    "claim_order_copy": OWNER,
    "resolve_order_dispute": MODERATOR,
    "get_progress": SIGNED_IN,
    "list_xp_entries": SIGNED_IN,
    "list_celebrations": SIGNED_IN,
    "mark_celebrations_seen": SIGNED_IN,
    "search_sets": SIGNED_IN,
    "get_set": SIGNED_IN,
    "list_set_games": SIGNED_IN,
    "list_game_sets": SIGNED_IN,
    "create_scan": SIGNED_IN,
    "offer_box_photo": OWNER,
    "get_price_history": SIGNED_IN,
    "list_game_sales": SIGNED_IN,
    "get_portfolio": SIGNED_IN,
    "create_import": SIGNED_IN,
    "inspect_import_file": SIGNED_IN,
    "list_imports": SIGNED_IN,
    "get_import": OWNER,
    "delete_import": OWNER,
    "set_import_options": OWNER,
    "decide_import_row": OWNER,
    "confirm_import": OWNER,
    "undo_import": OWNER,
    "export_collection": SIGNED_IN,
    "list_wishes": SIGNED_IN,
    "save_wish": SIGNED_IN,
    "delete_wish": SIGNED_IN,
}

REFUSAL_CODES = {"account_suspended", "moderator_required"}


def is_refused(operation_id, response):
    if response.is_success:
        return False
    # Another user's row is reported as missing, which does not reveal that it exists.
    if ALLOWED_CALLERS[operation_id] == OWNER and response.status_code in {403, 404}:
        return True
    error = response.json()
    return error["code"] in REFUSAL_CODES or "Authorization header" in error["detail"]


@pytest.fixture
async def owner(session):
    return await create_password_user(session)


@pytest.fixture
async def clients(session, sign_in, anonymous_client, owner):
    """The owner comes last, so that the rows still exist when the others try."""
    return {
        "anonymous": anonymous_client,
        "suspended_user": await sign_in(
            await create_password_user(session, suspended_at=START_TIME)
        ),
        "other_user": await sign_in(await create_password_user(session)),
        "moderator": await sign_in(await create_moderator(session)),
        "owner": await sign_in(owner),
    }


def test_every_operation_has_an_entry():
    assert set(ALLOWED_CALLERS) == set(OPERATIONS)


@pytest.mark.parametrize("operation_id", ALLOWED_CALLERS)
async def test_operation_admits_only_its_allowed_callers(
    operation_id, session, sign_in, owner, clients
):
    values = await create_owned_rows(session, owner, clients["owner"], sign_in)
    request = build_valid_request(OPERATIONS[operation_id], values)

    responses = {caller: await client.request(**request) for caller, client in clients.items()}

    admitted = {caller for caller in responses if not is_refused(operation_id, responses[caller])}
    assert admitted == ALLOWED_CALLERS[operation_id], {
        caller: response.text[:200] for caller, response in responses.items()
    }
