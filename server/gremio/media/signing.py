"""Signed URLs let an image view or a download fetch a stored file without a bearer token."""

import hmac
import time
from urllib.parse import urlencode

from gremio.media.errors import InvalidMediaUrlError
from gremio.settings import Settings

VALIDITY_SECONDS = 60 * 60


def create_signed_url(*, settings: Settings, file_name: str) -> str:
    # Rounding keeps the URL constant for an hour, so image caches work. It lasts 1 to 2 hours.
    expires = (int(time.time()) // VALIDITY_SECONDS + 2) * VALIDITY_SECONDS
    signature = compute_signature(settings=settings, file_name=file_name, expires=expires)
    query = urlencode({"expires": expires, "signature": signature})
    return f"{settings.public_base_url}/media/{file_name}?{query}"


def verify_signature(*, settings: Settings, file_name: str, expires: int, signature: str) -> None:
    expected = compute_signature(settings=settings, file_name=file_name, expires=expires)
    if not hmac.compare_digest(signature.encode(), expected.encode()) or expires <= time.time():
        raise InvalidMediaUrlError


def compute_signature(*, settings: Settings, file_name: str, expires: int) -> str:
    # The prefix keeps the message distinct from any JWT that the same secret signs.
    message = f"media:{file_name}:{expires}".encode()
    return hmac.new(settings.jwt_secret.get_secret_value().encode(), message, "sha256").hexdigest()
