"""Routes of the caller's own profile and settings."""

from uuid import UUID

from fastapi import APIRouter

from vitrine.accounts import blocks, service
from vitrine.accounts.dependencies import CurrentUser
from vitrine.accounts.schemas import BlockedUserResponse, ProfileResponse, ProfileUpdateRequest
from vitrine.core.schemas import CursorPage
from vitrine.flows.profile import build_profile
from vitrine.web.dependencies import Now, Paging, Session

router = APIRouter(prefix="/me")


@router.get("")
async def get_profile(user: CurrentUser, session: Session) -> ProfileResponse:
    return await build_profile(session, user)


@router.patch("")
async def update_profile(
    body: ProfileUpdateRequest, user: CurrentUser, session: Session
) -> ProfileResponse:
    service.apply_profile_update(user, body)
    return await build_profile(session, user)


@router.get("/blocks")
async def list_blocked_users(
    user: CurrentUser, session: Session, page: Paging
) -> CursorPage[BlockedUserResponse]:
    return await blocks.list_blocks(session, user.id, page)


@router.put("/blocks/{user_id}", status_code=204)
async def block_user(user_id: UUID, user: CurrentUser, session: Session, now: Now) -> None:
    await blocks.add_block(session, user.id, user_id, now)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, user: CurrentUser, session: Session) -> None:
    await blocks.remove_block(session, user.id, user_id)
