"""Request dependencies: the context, the transaction, the time and the requested page."""

import asyncio
from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import ServerContext
from vitrine.core.database import POOL_TIMEOUT_SECONDS
from vitrine.core.errors import UnavailableError
from vitrine.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest


async def get_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state.context
    return context


Context = Annotated[ServerContext, Depends(get_context)]


async def _acquire_connection(context: ServerContext, session: AsyncSession) -> None:
    """Wait in arrival order. The pool alone lets new requests overtake, until old ones time out."""
    try:
        async with asyncio.timeout(POOL_TIMEOUT_SECONDS), context.connection_lock:
            await session.connection()
    except TimeoutError as error:
        detail = f"no database connection was free within {POOL_TIMEOUT_SECONDS} seconds"
        raise UnavailableError("service_unavailable", detail) from error


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    """Commit when the handler returns; an exception rolls the transaction back."""
    async with context.sessions() as session:
        await _acquire_connection(context, session)
        yield session
        await session.commit()


async def get_now(context: Context) -> datetime:
    return context.gateways.clock.get_now()


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


# scope="function" commits before the response starts, so a failed commit never answers 200.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
Now = Annotated[datetime, Depends(get_now)]
Paging = Annotated[PageRequest, Depends(get_page_request)]
