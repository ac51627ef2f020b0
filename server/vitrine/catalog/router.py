"""Search, game pages, barcodes, user-created games and offline downloads."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import BeforeValidator

from vitrine.accounts.dependencies import CurrentUser
from vitrine.catalog import barcodes, downloads, private_games, search, service
from vitrine.catalog.consoles import find_console_slug
from vitrine.catalog.schemas import (
    BarcodeAttachRequest,
    BarcodeAttachResponse,
    ConsoleDownloadResponse,
    ConsoleResponse,
    GameCreateRequest,
    GameDetailResponse,
    GameResponse,
    GameSearchResponse,
    Gtin,
)
from vitrine.core.schemas import CursorPage, ItemList
from vitrine.models.catalog import Region
from vitrine.web.dependencies import Now, Session
from vitrine.web.rate_limits import RateLimit, enforce_rate_limit

router = APIRouter(tags=["catalog"])

CONTRIBUTION_LIMIT = RateLimit("adding games and barcodes", 600, timedelta(hours=1))


@router.get("/games")
async def search_games(
    user: CurrentUser,
    session: Session,
    q: Annotated[str, Query(max_length=search.MAX_QUERY_LENGTH)] = "",
    console: Annotated[str, Query(max_length=40, description="A console's id or name")] = "",
    region: Annotated[Region | None, BeforeValidator(lambda value: value or None), Query()] = None,
    page: Annotated[int, Query(ge=1, le=search.MAX_PAGE)] = 1,
) -> GameSearchResponse:
    game_search = search.GameSearch(q, find_console_slug(console) or console, region, page)
    return await search.search_games(session, user.id, game_search)


@router.post("/games", status_code=201)
async def create_game(
    body: GameCreateRequest, user: CurrentUser, session: Session, now: Now
) -> GameDetailResponse:
    """Create a private game, or return the game that already has this title, console and region."""
    await enforce_rate_limit(session, CONTRIBUTION_LIMIT, user.id, now)
    new_game = private_games.NewGame(body.title, body.console_id, body.region, body.release_year)
    [game] = await private_games.create_private_games(session, user.id, [new_game], now)
    if body.barcode:
        await barcodes.attach_barcode(session, user, game, body.barcode, now)
    return await service.get_game_detail(session, user, game.id)


@router.get("/games/barcode/{code}")
async def find_games_by_barcode(
    code: Gtin, user: CurrentUser, session: Session
) -> ItemList[GameResponse]:
    return ItemList(items=await barcodes.find_games_by_barcode(session, user.id, code))


@router.get("/games/{game_id}")
async def get_game(game_id: UUID, user: CurrentUser, session: Session) -> GameDetailResponse:
    return await service.get_game_detail(session, user, game_id)


@router.post("/games/{game_id}/barcodes")
async def attach_barcode(
    game_id: UUID, body: BarcodeAttachRequest, user: CurrentUser, session: Session, now: Now
) -> BarcodeAttachResponse:
    await enforce_rate_limit(session, CONTRIBUTION_LIMIT, user.id, now)
    game = await service.get_visible_game(session, user, game_id)
    is_confirmed = await barcodes.attach_barcode(session, user, game, body.barcode, now)
    return BarcodeAttachResponse(is_confirmed=is_confirmed)


@router.delete("/games/{game_id}/barcodes/{code}", status_code=204)
async def detach_barcode(game_id: UUID, code: Gtin, user: CurrentUser, session: Session) -> None:
    game = await service.get_visible_game(session, user, game_id)
    await barcodes.detach_barcode(session, user.id, game.id, code)


@router.get("/consoles")
async def list_consoles(_: CurrentUser, session: Session) -> ItemList[ConsoleResponse]:
    return ItemList(items=await service.list_consoles(session))


@router.get("/consoles/downloads")
async def list_console_downloads(
    _: CurrentUser, session: Session
) -> ItemList[ConsoleDownloadResponse]:
    return ItemList(items=await downloads.list_downloads(session))


@router.get("/consoles/{console_id}/games")
async def download_console_games(
    console_id: str,
    user: CurrentUser,
    session: Session,
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
) -> CursorPage[GameResponse]:
    return await downloads.list_console_games(session, user.id, console_id, cursor)
