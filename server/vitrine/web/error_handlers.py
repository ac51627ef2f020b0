"""Turns every expected failure into a `{code, detail}` response, or a page for a browser."""

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from vitrine.core.errors import ApiError
from vitrine.web.pages import get_page_language, render_page

logger = structlog.get_logger()

MAX_REPORTED_FIELDS = 5
HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}


async def build_error_response(
    request: Request, status_code: int, code: str, detail: str
) -> Response:
    # A browser lists HTML first when it navigates, such as to a truncated link from a mail.
    if request.headers.get("accept", "").startswith("text/html"):
        template_name = "server_error.html" if status_code >= 500 else "not_found.html"
        language = await get_page_language(request)
        return render_page(template_name, status_code=status_code, language=language)
    return JSONResponse({"code": code, "detail": detail}, status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return await build_error_response(request, error.status_code, error.code, error.detail)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        code = HTTP_ERROR_CODES.get(error.status_code, "invalid_request")
        return await build_error_response(request, error.status_code, code, error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> Response:
        detail = "; ".join(
            f"{'.'.join(map(str, field['loc']))}: {field['msg']}"
            for field in error.errors()[:MAX_REPORTED_FIELDS]
        )
        return await build_error_response(request, 422, "invalid_request", detail)

    @app.exception_handler(DataError)
    async def handle_unstorable_value(request: Request, error: DataError) -> Response:
        logger.warning("unstorable_value", error_type=type(error.orig).__name__)
        detail = "a value contains a NUL character or is out of range"
        return await build_error_response(request, 422, "invalid_request", detail)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> Response:
        logger.error("database_unavailable", exc_info=error)
        return await build_error_response(
            request, 503, "service_unavailable", "the database is unavailable"
        )
