from gremio.errors import DomainError


class DocumentRoleError(DomainError):
    status_code = 409
    code = "document_not_for_role"
    message = "Only the works council and the economic committee need a resolution."


class DocumentStatusError(DomainError):
    status_code = 409
    code = "document_not_for_status"
