"""Copies, their delta sync, and the value of the collection."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from vitrine.accounts.dependencies import CurrentUser
from vitrine.collection import changes, queries, service, snapshots, summary
from vitrine.collection.schemas import (
    CollectionSummaryResponse,
    CopyChangesResponse,
    CopyCreateRequest,
    CopyResponse,
    CopyUpdateRequest,
    SnapshotResponse,
    ValuePoint,
)
from vitrine.core.clock import get_business_date
from vitrine.core.schemas import CursorPage, ItemList
from vitrine.flows import copy_changes
from vitrine.web.dependencies import Now, Paging, Session

router = APIRouter(tags=["collection"])

WithdrawListing = Annotated[
    bool, Query(alias="withdrawListing", description="The owner agreed to withdraw the listing")
]


@router.get("/copies")
async def list_copies(
    page: Paging, user: CurrentUser, session: Session
) -> CursorPage[CopyResponse]:
    return await queries.list_copies(session, user.id, page)


@router.get("/copies/changes")
async def list_copy_changes(
    user: CurrentUser,
    session: Session,
    cursor: Annotated[str | None, Query(max_length=16_000)] = None,
) -> CopyChangesResponse:
    return await changes.list_changes(session, user.id, cursor)


@router.post("/copies", status_code=201, responses={200: {"model": CopyResponse}})
async def create_copy(
    body: CopyCreateRequest, user: CurrentUser, session: Session, now: Now, response: Response
) -> CopyResponse:
    """Add a copy. When its id was already added, answer 200 with the stored copy."""
    if not await service.add_copy(session, user, body, now):
        response.status_code = 200
    return await queries.get_copy(session, user.id, body.id)


@router.get("/copies/{copy_id}")
async def get_copy(copy_id: UUID, user: CurrentUser, session: Session) -> CopyResponse:
    return await queries.get_copy(session, user.id, copy_id)


@router.patch("/copies/{copy_id}")
async def update_copy(
    copy_id: UUID,
    body: CopyUpdateRequest,
    user: CurrentUser,
    session: Session,
    now: Now,
    withdraw_listing: WithdrawListing = False,
) -> CopyResponse:
    await copy_changes.edit_copy(
        session, user.id, copy_id, body, now, may_withdraw_listing=withdraw_listing
    )
    return await queries.get_copy(session, user.id, copy_id)


@router.delete("/copies/{copy_id}", status_code=204)
async def delete_copy(
    copy_id: UUID,
    user: CurrentUser,
    session: Session,
    now: Now,
    withdraw_listing: WithdrawListing = False,
) -> None:
    await copy_changes.delete_copy(
        session, user.id, copy_id, now, may_withdraw_listing=withdraw_listing
    )


@router.get("/copies/{copy_id}/history")
async def list_copy_value_history(
    copy_id: UUID, user: CurrentUser, session: Session
) -> ItemList[ValuePoint]:
    return ItemList(items=await queries.list_value_history(session, user.id, copy_id))


@router.get("/collection/summary")
async def get_collection_summary(
    user: CurrentUser, session: Session, now: Now
) -> CollectionSummaryResponse:
    return await summary.get_summary(session, user.id, get_business_date(now))


@router.get("/collection/snapshots")
async def list_collection_snapshots(
    user: CurrentUser, session: Session, now: Now
) -> ItemList[SnapshotResponse]:
    """Daily for a month and weekly before that. The last item is today's value so far."""
    today = get_business_date(now)
    past_snapshots = await snapshots.list_snapshots(session, user.id, today)
    total_value = (await summary.get_summary(session, user.id, today)).total_value
    return ItemList(items=[*past_snapshots, SnapshotResponse(date=today, total_value=total_value)])
