"""Serves one console's games in pages, for the app's offline catalog."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.barcodes import add_own_barcodes
from vitrine.catalog.schemas import ConsoleDownloadResponse, GameResponse
from vitrine.catalog.service import is_visible_to, list_games
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.models.catalog import Console, Game

DOWNLOAD_PAGE_SIZE = 500
# Fixed fields, plus the mean title and search keys of the open sources' console games.
AVERAGE_GAME_BYTES = 720


async def list_downloads(session: AsyncSession) -> list[ConsoleDownloadResponse]:
    consoles = await session.scalars(
        select(Console).where(Console.public_game_count > 0).order_by(Console.sort_index)
    )
    return [
        ConsoleDownloadResponse(
            console_id=console.id,
            name=console.name,
            game_count=console.public_game_count,
            estimated_bytes=console.public_game_count * AVERAGE_GAME_BYTES,
        )
        for console in consoles
    ]


async def list_console_games(
    session: AsyncSession, user_id: UUID, console_id: str, cursor: str | None
) -> CursorPage[GameResponse]:
    """Return a page of games, the best known first, with the user's own barcodes included."""
    rows, next_cursor = await fetch_page(
        session,
        select(Game.id).where(Game.console_id == console_id, is_visible_to(user_id)),
        [Game.popularity, Game.id],
        PageRequest(cursor, DOWNLOAD_PAGE_SIZE),
    )
    games = await list_games(session, [row[0] for row in rows])
    await add_own_barcodes(session, user_id, games)
    return CursorPage(items=games, next_cursor=next_cursor)
