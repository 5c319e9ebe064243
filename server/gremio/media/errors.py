from gremio.errors import DomainError


class MediaForbiddenError(DomainError):
    status_code = 403
    code = "media_forbidden"
    message = "Media requires a completed booking of this seminar."


class InvalidMediaUrlError(DomainError):
    status_code = 403
    code = "invalid_media_url"
    message = "The URL has expired or its signature is wrong. Request the media list again."


class MediaFileNotFoundError(DomainError):
    status_code = 404
    code = "media_file_not_found"
    message = "The file is not in the media directory."


class MediaTooLargeError(DomainError):
    status_code = 413
    code = "media_too_large"


class UnsupportedMediaError(DomainError):
    status_code = 415
    code = "unsupported_media"


class InvalidBackOfficeTokenError(DomainError):
    status_code = 401
    code = "invalid_back_office_token"
    message = "The bearer token is missing or is not BACK_OFFICE_TOKEN."
