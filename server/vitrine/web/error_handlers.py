"""Turns every expected failure into a `{code, detail}` response."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from vitrine.core.errors import ApiError

logger = structlog.get_logger()

MAX_REPORTED_FIELDS = 5
HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}


def build_error_response(status_code: int, code: str, detail: str) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.detail)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "invalid_request")
        return build_error_response(error.status_code, code, error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        detail = "; ".join(
            f"{'.'.join(map(str, field['loc']))}: {field['msg']}"
            for field in error.errors()[:MAX_REPORTED_FIELDS]
        )
        return build_error_response(422, "invalid_request", detail)

    @app.exception_handler(DataError)
    async def handle_unstorable_value(_: Request, error: DataError) -> JSONResponse:
        logger.warning("unstorable_value", error_type=type(error.orig).__name__)
        detail = "a value contains a NUL character or is out of range"
        return build_error_response(422, "invalid_request", detail)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(503, "service_unavailable", "the database is unavailable")
