"""Limits how many imports a process works on at once, and how many files a user sends."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from fastapi import Depends, FastAPI, Request

from vitrine.accounts.dependencies import CurrentUser
from vitrine.core.errors import RateLimitedError
from vitrine.web.dependencies import Context, Now, Session
from vitrine.web.rate_limits import RateLimit, enforce_rate_limit

MAX_CONCURRENT_IMPORT_COUNT = 2
QUEUE_TIMEOUT_SECONDS = 30


@asynccontextmanager
async def create_import_semaphore(app: FastAPI) -> AsyncIterator[None]:
    app.state.import_semaphore = asyncio.Semaphore(MAX_CONCURRENT_IMPORT_COUNT)
    yield


async def _limit_concurrency(request: Request) -> AsyncIterator[None]:
    semaphore: asyncio.Semaphore = request.app.state.import_semaphore
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        detail = (
            f"a process runs {MAX_CONCURRENT_IMPORT_COUNT} imports at once, "
            f"and none ended within {QUEUE_TIMEOUT_SECONDS} seconds"
        )
        raise RateLimitedError("imports_busy", detail) from error
    try:
        yield
    finally:
        semaphore.release()


async def _limit_uploads(user: CurrentUser, session: Session, context: Context, now: Now) -> None:
    limit = RateLimit("importing", context.settings.uploads_per_hour, timedelta(hours=1))
    await enforce_rate_limit(session, limit, user.id, now)


# List it before any other dependency, so that a queued request holds no database connection.
CONCURRENCY_LIMIT = Depends(_limit_concurrency, scope="function")
UPLOAD_LIMIT = Depends(_limit_uploads)
