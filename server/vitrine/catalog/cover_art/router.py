"""Serves generated covers. Their URLs hold a game's unguessable id and need no token."""

import asyncio
from functools import lru_cache
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from vitrine.catalog.cover_art.painter import FULL_COVER_SIDE, THUMBNAIL_COVER_SIDE, paint_cover
from vitrine.context import ServerContext
from vitrine.core.errors import NotFoundError
from vitrine.media.images import encode_jpeg
from vitrine.models.catalog import Console, Game
from vitrine.web.dependencies import Context
from vitrine.web.responses import JpegResponse

router = APIRouter(
    prefix="/generated-covers", tags=["catalog"], default_response_class=JpegResponse
)


@router.get("/{game_id}.thumbnail.jpg")
async def get_generated_thumbnail(game_id: UUID, context: Context) -> JpegResponse:
    return await _build_cover_response(context, game_id, THUMBNAIL_COVER_SIDE)


@router.get("/{game_id}.jpg")
async def get_generated_cover(game_id: UUID, context: Context) -> JpegResponse:
    return await _build_cover_response(context, game_id, FULL_COVER_SIDE)


async def _build_cover_response(context: ServerContext, game_id: UUID, side: int) -> JpegResponse:
    # The session closes before painting, so that a page of covers holds no connection.
    async with context.sessions() as session:
        statement = select(Game.title, Console.id, Console.name).join(Console)
        game = (await session.execute(statement.where(Game.id == game_id))).one_or_none()
    if game is None:
        raise NotFoundError("game_not_found", f"no game has id {game_id}")
    content = await asyncio.to_thread(_encode_cover, game_id, game.title, game.id, game.name, side)
    return JpegResponse(content, headers={"cache-control": "public, max-age=2592000"})


@lru_cache(maxsize=1024)
def _encode_cover(game_id: UUID, title: str, console_id: str, console: str, side: int) -> bytes:
    return encode_jpeg(paint_cover(game_id, title, console_id, console, side), side)
