"""Typed API errors, and the handlers that give every failure the same JSON shape."""

import logging
import math
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, ClassVar

import psycopg
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from seaward.schemas import ApiModel

MAX_REPORTED_VALIDATION_ERRORS = 5
DATABASE_UNAVAILABLE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    psycopg.OperationalError,
)

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    """Stable identifier for clients to branch on."""
    message: str
    """Explanation for developers. Its wording can change."""


class ApiError(Exception):
    """Subclasses set `status_code`, `code` and a default `message`."""

    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"
    message: str = "The server failed to process the request."

    def __init__(self, message: str | None = None, headers: Mapping[str, str] | None = None) -> None:
        self.message = message or self.message
        self.headers = headers
        super().__init__(self.message)

    def to_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=self.message)
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "The resource does not exist."


class BeachNotFoundError(NotFoundError):
    code = "beach_not_found"
    message = "The catalog has no beach with this id."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message = "The resource does not support this HTTP method."


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = "The request body exceeds the size limit."


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    message = "The request could not be parsed."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Too many requests. Retry after the number of seconds in the Retry-After header."

    def __init__(self, retry_after_seconds: float) -> None:
        super().__init__(headers={"Retry-After": str(max(1, math.ceil(retry_after_seconds)))})


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    message = "The database is unavailable."


FRAMEWORK_ERRORS: dict[int, type[ApiError]] = {
    400: InvalidRequestError,
    404: NotFoundError,
    405: MethodNotAllowedError,
    413: BodyTooLargeError,
}


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that declares `status_codes` in the OpenAPI document."""
    return {code: {"model": ErrorResponse, "description": HTTPStatus(code).phrase} for code in status_codes}


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        return FRAMEWORK_ERRORS.get(error.status_code, ApiError)(headers=error.headers).to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        causes = [
            f"{'.'.join(map(str, cause['loc']))}: {cause['msg']}"
            for cause in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        ]
        return InvalidRequestError("; ".join(causes)).to_response()

    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable", exc_info=error)
        return DatabaseUnavailableError().to_response()

    for error_type in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_type, handle_database_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette re-raises the exception after this response, and Uvicorn logs it.
        return ApiError().to_response()
