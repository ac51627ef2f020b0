"""Refuses an oversized request body before it is parsed or stored."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MAX_JSON_MEGABYTES = 1
MAX_UPLOAD_MEGABYTES = 15
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Unlike Starlette's own, it answers in the API's error format and names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)

        headers = Headers(scope=scope)
        is_upload = headers.get("content-type", "").startswith("multipart/form-data")
        max_megabytes = MAX_UPLOAD_MEGABYTES if is_upload else MAX_JSON_MEGABYTES
        max_size = max_megabytes * MEGABYTE + (MULTIPART_OVERHEAD_BYTES if is_upload else 0)
        received_size = 0

        def check_size(size: int) -> None:
            if size > max_size:
                raise HTTPException(413, f"the request body is limited to {max_megabytes} MB")

        async def receive_within_limit() -> Message:
            nonlocal received_size
            check_size(int(headers.get("content-length", 0)))
            message = await receive()
            received_size += len(message.get("body", b""))
            check_size(received_size)
            return message

        await self._app(scope, receive_within_limit, send)
