import hmac
import mimetypes
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Path, UploadFile
from fastapi.responses import StreamingResponse
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gremio.accounts.dependencies import CurrentUserId
from gremio.dependencies import AppSettings, DatabaseSession
from gremio.media import service, signing, storage
from gremio.media.errors import InvalidBackOfficeTokenError
from gremio.media.models import Media
from gremio.media.processing import MAX_FILE_BYTES
from gremio.media.schemas import MediaPublic
from gremio.schemas import InputText, VerbatimText
from gremio.settings import Settings

MULTIPART_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(tags=["media"])

BackOfficeCredentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="BackOfficeToken", auto_error=False)),
]


async def require_back_office_token(settings: AppSettings, bearer: BackOfficeCredentials) -> None:
    expected = settings.back_office_token.get_secret_value()
    if bearer is None or not hmac.compare_digest(bearer.credentials.encode(), expected.encode()):
        raise InvalidBackOfficeTokenError


@router.get("/seminars/{seminar_id}/media")
async def list_media(
    session: DatabaseSession, settings: AppSettings, user_id: CurrentUserId, seminar_id: UUID
) -> list[MediaPublic]:
    """The published media, oldest first. Requires a completed booking of the seminar."""
    rows = await service.list_media(session=session, seminar_id=seminar_id, user_id=user_id)
    return [_to_public(media, settings) for media in rows]


@router.post(
    "/seminars/{seminar_id}/media",
    status_code=201,
    dependencies=[Depends(require_back_office_token)],
    max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def upload_media(
    session: DatabaseSession,
    settings: AppSettings,
    seminar_id: UUID,
    file: UploadFile,
    title: Annotated[InputText, Form(max_length=200)] = "",
) -> MediaPublic:
    """Publishes a JPEG, PNG or WebP file as a photo, or a PDF as a flipchart."""
    media = await service.publish_media(
        session=session,
        media_directory=settings.media_directory,
        seminar_id=seminar_id,
        # PostgreSQL cannot store NUL, and the name becomes the default title.
        filename=(file.filename or "").replace("\x00", ""),
        content=await file.read(),
        title=title,
    )
    return _to_public(media, settings)


@router.get("/media/{file_name}", response_class=StreamingResponse)
async def download_media_file(
    settings: AppSettings,
    file_name: Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{1,100}\.(jpg|pdf)$")],
    expires: int,
    signature: VerbatimText,
) -> StreamingResponse:
    """The target of the signed URLs in the media list."""
    signing.verify_signature(
        settings=settings, file_name=file_name, expires=expires, signature=signature
    )
    path = settings.media_directory / file_name
    return StreamingResponse(
        storage.read_chunks(path),
        media_type=mimetypes.guess_type(file_name)[0],
        headers={
            "Content-Length": str(await storage.get_file_size(path)),
            "Cache-Control": f"private, max-age={signing.VALIDITY_SECONDS}",
            "X-Content-Type-Options": "nosniff",
        },
    )


def _to_public(media: Media, settings: Settings) -> MediaPublic:
    return MediaPublic(
        id=media.id,
        kind=media.kind,
        title=media.title,
        url=_resolve_url(media.url, settings),
        thumb_url=media.thumb_url and _resolve_url(media.thumb_url, settings),
        published_at=media.published_at,
    )


def _resolve_url(location: str, settings: Settings) -> str:
    if location.startswith(("https://", "http://")):
        return location
    return signing.create_signed_url(settings=settings, file_name=location)
