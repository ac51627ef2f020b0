"""Routes that export the caller's personal data and delete their account."""

from datetime import timedelta
from typing import Any

from fastapi import APIRouter, Response

from vitrine.accounts.dependencies import RECENT_AUTHENTICATION, CurrentUser
from vitrine.accounts.schemas import BlockingOrder
from vitrine.core.schemas import ItemList
from vitrine.flows import account_deletion
from vitrine.flows.personal_data import collect_personal_data
from vitrine.web.dependencies import Context, Now, Session
from vitrine.web.rate_limits import RateLimit, enforce_rate_limit

router = APIRouter(prefix="/me")


@router.get("/export", dependencies=[RECENT_AUTHENTICATION])
async def export_personal_data(
    user: CurrentUser, context: Context, session: Session, now: Now, response: Response
) -> dict[str, Any]:
    max_count = context.settings.personal_data_exports_per_hour
    limit = RateLimit("personal_data_exports", max_count, timedelta(hours=1))
    await enforce_rate_limit(session, limit, user.id, now)
    response.headers["cache-control"] = "no-store"
    return await collect_personal_data(session, context.settings, user, now)


@router.get("/deletion-blockers")
async def list_deletion_blockers(user: CurrentUser, session: Session) -> ItemList[BlockingOrder]:
    return ItemList(items=await account_deletion.list_blocking_orders(session, user.id))


@router.delete("", status_code=204, dependencies=[RECENT_AUTHENTICATION])
async def delete_account(user: CurrentUser, session: Session, now: Now) -> None:
    await account_deletion.delete_account(session, user.id, now)
