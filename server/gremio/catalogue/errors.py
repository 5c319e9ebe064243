from gremio.errors import DomainError


class SeminarNotFoundError(DomainError):
    status_code = 404
    code = "seminar_not_found"
    message = "No seminar has this id or code."
