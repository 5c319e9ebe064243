import asyncio
import hashlib
from pathlib import Path, PurePath
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.bookings.models import Booking, BookingStatus
from gremio.catalogue.errors import SeminarNotFoundError
from gremio.catalogue.models import Seminar
from gremio.media.errors import MediaForbiddenError
from gremio.media.models import Media, MediaKind
from gremio.media.processing import process_file
from gremio.media.storage import write_file


async def list_media(*, session: AsyncSession, seminar_id: UUID, user_id: UUID) -> list[Media]:
    completed_bookings = await session.exec(
        select(Booking.id).filter_by(
            seminar_id=seminar_id, user_id=user_id, status=BookingStatus.COMPLETED
        )
    )
    if completed_bookings.first() is None:
        raise MediaForbiddenError
    media = await session.exec(
        select(Media)
        .where(Media.seminar_id == seminar_id, col(Media.published_at) <= func.now())
        .order_by(col(Media.published_at), col(Media.id))
    )
    return list(media)


async def publish_media(
    *,
    session: AsyncSession,
    media_directory: Path,
    seminar_id: UUID,
    filename: str,
    content: bytes,
    title: str | None = None,
) -> Media:
    """Store a photo or a flipchart PDF. Publishing the same `content` again adds no second row.

    A flipchart without `title` is named after `filename`.
    """
    # Decoding can take seconds, so it runs before the session takes a connection from the pool.
    file = await asyncio.to_thread(process_file, filename=filename, content=content)
    if await session.get(Seminar, seminar_id) is None:
        raise SeminarNotFoundError

    stem = hashlib.sha256(seminar_id.bytes + content).hexdigest()[:32]
    file_name, thumbnail_name = f"{stem}{file.suffix}", None
    await write_file(media_directory / file_name, file.content)
    if file.thumbnail is not None:
        thumbnail_name = f"{stem}-thumbnail{file.suffix}"
        await write_file(media_directory / thumbnail_name, file.thumbnail)

    default_title = PurePath(filename).stem if file.kind is MediaKind.FLIPCHART else None
    result = await session.exec(
        insert(Media)
        .values(
            seminar_id=seminar_id,
            kind=file.kind,
            title=title or default_title or None,
            url=file_name,
            thumb_url=thumbnail_name,
        )
        .on_conflict_do_update(
            index_elements=["seminar_id", "url"], set_={"title": title or col(Media.title)}
        )
        .returning(Media)
        .execution_options(populate_existing=True)
    )
    media: Media = result.scalar_one()
    return media
