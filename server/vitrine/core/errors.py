"""Errors that a service raises and the API returns as `{code, detail}`.

`code` is a stable identifier that the app translates; `detail` is technical English.
"""


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail

    def __str__(self) -> str:
        return self.detail


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
