from uuid import UUID

from gremio.bookings.schemas import BookingConflictResponse
from gremio.errors import DomainError


class BookingNotFoundError(DomainError):
    status_code = 404
    code = "booking_not_found"
    message = "The account has no booking with this id."


class BookingConflictError(DomainError):
    status_code = 409
    booking_id: UUID | None = None

    def to_response(self) -> BookingConflictResponse:
        return BookingConflictResponse(
            code=self.code, message=self.message, booking_id=self.booking_id
        )


class DuplicateBookingError(BookingConflictError):
    code = "duplicate_booking"
    message = "The account already has a booking for this seminar."

    def __init__(self, booking_id: UUID) -> None:
        super().__init__()
        self.booking_id = booking_id


class SeminarCancelledError(BookingConflictError):
    code = "seminar_cancelled"
    message = "The seminar is cancelled."


class SeminarStartedError(BookingConflictError):
    code = "seminar_started"
    message = "The seminar has started."


class ReservationLimitError(BookingConflictError):
    code = "reservation_limit_reached"
    message = "The account has the maximum number of open reservations."


class BookingStatusError(BookingConflictError):
    code = "booking_status_conflict"
    message = "The booking's status does not allow this change."
