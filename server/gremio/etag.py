from hashlib import sha256

from fastapi import Request, Response
from pydantic_core import to_json


def create_etag_response(request: Request, content: object) -> Response:
    """Return `content` as JSON, or 304 when the request's If-None-Match names the same body."""
    body = to_json(content)
    etag = f'"{sha256(body).hexdigest()[:32]}"'
    headers = {"ETag": etag, "Cache-Control": "no-cache"}
    # The header may hold a list, and a compressing proxy turns the tag into a weak one (W/"...").
    if etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
