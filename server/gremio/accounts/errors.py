from gremio.errors import DomainError, FieldError, InvalidInputError


class NotAuthenticatedError(DomainError):
    status_code = 401
    code = "not_authenticated"
    message = "The token is missing, invalid or expired, or its login session has ended."
    headers = {"WWW-Authenticate": "Bearer"}  # noqa: RUF012 (typed as a read-only Mapping)


class InvalidCredentialsError(DomainError):
    status_code = 401
    code = "invalid_credentials"
    message = "The email address or the password is incorrect."


class EmailTakenError(InvalidInputError):
    def __init__(self) -> None:
        message = "An account with this email address exists."
        super().__init__(FieldError(field="email", code="email_taken", message=message))


class IncorrectPasswordError(InvalidInputError):
    """A 422 and not a 401, which would make the app sign the user out."""

    def __init__(self, field: str) -> None:
        message = "The password is incorrect."
        super().__init__(FieldError(field=field, code="incorrect_password", message=message))


class FirmBookingExistsError(DomainError):
    status_code = 409
    code = "firm_booking_exists"
    message = "The account has a firm booking for an upcoming seminar. Cancel it first."


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"
    message = "Too many attempts. Retry after the time in the Retry-After header."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.headers = {"Retry-After": str(retry_after_seconds)}
