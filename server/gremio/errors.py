"""Errors that callers can act on. Each has a stable `code`, which the app translates."""

from collections.abc import Mapping
from typing import ClassVar

from gremio.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str


class FieldError(ApiModel):
    field: str
    code: str
    message: str


class ValidationErrorResponse(ErrorResponse):
    field_errors: list[FieldError]


class DomainError(Exception):
    """Subclasses set `status_code`, `code` and the default `message`."""

    status_code: ClassVar[int]
    code: str
    message: str
    headers: Mapping[str, str] | None = None

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.message)

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message)


class InvalidInputError(DomainError):
    """A 422 that names the fields at fault."""

    status_code = 422
    code = "validation_failed"
    message = "The request is invalid."

    def __init__(self, *field_errors: FieldError) -> None:
        super().__init__()
        self.field_errors = list(field_errors)

    def to_response(self) -> ValidationErrorResponse:
        return ValidationErrorResponse(
            code=self.code, message=self.message, field_errors=self.field_errors
        )


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"
    message = "The database is busy or unreachable. Retry the request."
    headers = {"Retry-After": "1"}  # noqa: RUF012 (typed as a read-only Mapping)
