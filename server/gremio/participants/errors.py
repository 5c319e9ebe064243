from gremio.errors import DomainError


class ParticipantsForbiddenError(DomainError):
    status_code = 403
    code = "participants_forbidden"
    message = "The list requires an unlocked profile and a booking with status 'booked'."
