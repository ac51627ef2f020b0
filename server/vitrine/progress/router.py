"""The signed-in user's level, XP history, celebrations and sets."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vitrine.accounts.dependencies import CurrentUser
from vitrine.catalog.search import MAX_QUERY_LENGTH
from vitrine.catalog.service import get_visible_game
from vitrine.core.schemas import CursorPage, ItemList
from vitrine.models.catalog import Region
from vitrine.models.progress import SetKind
from vitrine.progress import overview, set_detail, sets
from vitrine.progress.schemas import (
    CelebrationResponse,
    CelebrationsSeenRequest,
    ProgressResponse,
    SetCardResponse,
    SetDetailResponse,
    SetGameFilter,
    SetGameResponse,
    SetResponse,
    SetStatus,
    XpEntryResponse,
)
from vitrine.web.dependencies import Now, Paging, Session

router = APIRouter(tags=["progress"])


@router.get("/progress")
async def get_progress(user: CurrentUser, session: Session, now: Now) -> ProgressResponse:
    return await overview.get_overview(session, user.id, now)


@router.get("/progress/xp")
async def list_xp_entries(
    page: Paging, user: CurrentUser, session: Session
) -> CursorPage[XpEntryResponse]:
    return await overview.list_xp_entries(session, user.id, page)


@router.get("/progress/celebrations")
async def list_celebrations(user: CurrentUser, session: Session) -> ItemList[CelebrationResponse]:
    return ItemList(items=await overview.list_celebrations(session, user.id))


@router.post("/progress/celebrations/seen", status_code=204)
async def mark_celebrations_seen(
    request: CelebrationsSeenRequest, user: CurrentUser, session: Session
) -> None:
    await overview.delete_celebrations(session, user.id, request.ids)


@router.get("/sets")
async def search_sets(
    page: Paging,
    user: CurrentUser,
    session: Session,
    status: SetStatus = SetStatus.IN_PROGRESS,
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)] = "",
    kind: SetKind | None = None,
    region: Region | None = None,
) -> CursorPage[SetCardResponse]:
    return await sets.search_sets(session, user.id, sets.SetSearch(status, q, kind, region), page)


@router.get("/sets/{set_id}")
async def get_set(set_id: UUID, user: CurrentUser, session: Session) -> SetDetailResponse:
    return await set_detail.get_set_detail(session, user.id, set_id)


@router.get("/sets/{set_id}/games")
async def list_set_games(
    set_id: UUID,
    page: Paging,
    user: CurrentUser,
    session: Session,
    show: SetGameFilter = SetGameFilter.ALL,
) -> CursorPage[SetGameResponse]:
    return await set_detail.list_set_games(session, user.id, set_id, show, page)


@router.get("/games/{game_id}/sets")
async def list_game_sets(
    game_id: UUID, user: CurrentUser, session: Session
) -> ItemList[SetResponse]:
    game = await get_visible_game(session, user, game_id)
    return ItemList(items=await sets.list_game_sets(session, user.id, game.id))
