"""The WebSocket at `/live`. The client sends `LiveCredentials`, then receives `LiveEvent`s."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from vitrine.accounts.access_tokens import decode_login_id, get_login_user
from vitrine.context import ServerContext
from vitrine.core.errors import UnauthorizedError
from vitrine.core.schemas import ErrorResponse
from vitrine.notifications.live_events import LiveEventListener, wait_for_event
from vitrine.notifications.schemas import LiveCredentials, LiveEvent, LiveEventType
from vitrine.web.dependencies import Context

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHORIZED_CLOSE_CODE = 4401


@asynccontextmanager
async def run_listener(app: FastAPI) -> AsyncIterator[None]:
    listener = LiveEventListener(app.state.context.settings.database_url)
    app.state.live_event_listener = listener
    task = asyncio.create_task(listener.listen_forever())
    yield
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task


router = APIRouter(lifespan=run_listener)


@router.get("/live", status_code=426, responses={"1XX": {"model": LiveEvent}})
async def require_websocket_upgrade() -> ErrorResponse:
    """Open this path as a WebSocket, send `{accessToken}`, then read one event per message."""
    return ErrorResponse(code="upgrade_required", detail="/live is a WebSocket")


@router.websocket("/live")
async def stream_live_events(socket: WebSocket, context: Context) -> None:
    await socket.accept()
    try:
        async with asyncio.TaskGroup() as tasks:
            login_id = await _receive_login_id(socket, context)
            tasks.create_task(_forward_events(socket, context, login_id))
            await _wait_until_disconnected(socket)
    except* (UnauthorizedError, ValidationError, TimeoutError):
        await socket.close(UNAUTHORIZED_CLOSE_CODE)
    except* WebSocketDisconnect:
        pass


async def _receive_login_id(socket: WebSocket, context: ServerContext) -> UUID:
    message = await asyncio.wait_for(_receive_message(socket), AUTHENTICATION_TIMEOUT_SECONDS)
    access_token = LiveCredentials.model_validate_json(message).access_token
    return decode_login_id(context.settings, access_token, context.gateways.clock.get_now())


async def _wait_until_disconnected(socket: WebSocket) -> None:
    """Ignore what the client sends, and raise `WebSocketDisconnect` when it leaves."""
    while True:
        await _receive_message(socket)


async def _receive_message(socket: WebSocket) -> str:
    """Unlike `receive_text`, accept a binary frame, which reads as an empty message."""
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _forward_events(socket: WebSocket, context: ServerContext, login_id: UUID) -> None:
    listener: LiveEventListener = socket.app.state.live_event_listener
    await listener.is_listening.wait()
    with listener.subscribe_user(await _get_user_id(context, login_id)) as events:
        events.put_nowait(LiveEvent(type=LiveEventType.READY))
        while True:
            event = await wait_for_event(events, HEARTBEAT_INTERVAL_SECONDS)
            if event.type in {LiveEventType.READY, LiveEventType.ACCOUNT}:
                await _get_user_id(context, login_id)
            await socket.send_text(event.model_dump_json(by_alias=True))


async def _get_user_id(context: ServerContext, login_id: UUID) -> UUID:
    """Raise `UnauthorizedError` once the login has ended."""
    async with context.sessions() as session:
        return (await get_login_user(session, login_id)).id
