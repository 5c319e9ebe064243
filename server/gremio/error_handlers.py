"""Maps exceptions to HTTP responses."""

import logging
from http import HTTPStatus
from typing import Any

import asyncpg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from gremio.errors import (
    DomainError,
    ErrorResponse,
    FieldError,
    InvalidInputError,
    ServiceUnavailableError,
    ValidationErrorResponse,
)

logger = logging.getLogger(__name__)

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    422: {"model": ValidationErrorResponse, "description": "Invalid input"},
    "default": {"model": ErrorResponse, "description": "Error"},
}

# Connection exception, deadlock or serialization failure, insufficient resources,
# lock timeout, and operator intervention (shutdown, terminated backend).
_TRANSIENT_SQLSTATE_PREFIXES = ("08", "40", "53", "55P03", "57")


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(_handle_domain_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    for error_class in (DBAPIError, asyncpg.PostgresError):
        app.exception_handler(error_class)(_handle_database_error)
    for outage_class in (PoolTimeoutError, TimeoutError, ConnectionError):
        app.exception_handler(outage_class)(_handle_outage)


async def _handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
    body = error.to_response().model_dump(mode="json")
    return JSONResponse(body, error.status_code, error.headers)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # The rejected input is left out: it may be a password.
    field_errors = [
        FieldError(
            field=".".join(str(part) for part in detail["loc"][1:]),
            code=detail["type"],
            message=detail["msg"].encode(errors="replace").decode(),
        )
        for detail in error.errors()
    ]
    return await _handle_domain_error(request, InvalidInputError(*field_errors))


async def _handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
    body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def _handle_database_error(request: Request, error: Exception) -> JSONResponse:
    is_disconnect = isinstance(error, DBAPIError) and error.connection_invalidated
    cause = error.orig if isinstance(error, DBAPIError) else error
    sqlstate = getattr(cause, "sqlstate", None) or ""
    if not (is_disconnect or sqlstate.startswith(_TRANSIENT_SQLSTATE_PREFIXES)):
        raise error
    return await _handle_outage(request, error)


async def _handle_outage(request: Request, error: Exception) -> JSONResponse:
    logger.warning("Responding with 503: %s", getattr(error, "orig", None) or repr(error))
    return await _handle_domain_error(request, ServiceUnavailableError())
