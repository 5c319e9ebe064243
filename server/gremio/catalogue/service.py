from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.catalogue.codes import parse_seminar_code
from gremio.catalogue.errors import SeminarNotFoundError
from gremio.catalogue.models import Hotel, Seminar, SeminarSpeaker, Speaker, Topic, Venue
from gremio.catalogue.queries import IS_UPCOMING, START_ORDER, select_seminar_summaries
from gremio.catalogue.schemas import SeminarDetail, SeminarSummary, TopicPublic, VenueListItem
from gremio.database import fetch_rows

MAX_ALTERNATIVE_COUNT = 20

# Statements on hot paths are built once: building one costs more than running it.
_SUMMARIES_BY_IDS = (
    select_seminar_summaries()
    .where(col(Seminar.id) == any_(bindparam("ids", type_=ARRAY(Uuid))))
    .order_by(*START_ORDER)
)
_DETAIL = (
    select_seminar_summaries()
    .add_columns(col(Seminar.content_text), col(Seminar.agenda_text), col(Seminar.hotel_id))
    .where(col(Seminar.id) == bindparam("id"))
)
_HOTEL_WITH_VENUE = select(Hotel, Venue).join(Venue).where(Hotel.id == bindparam("id"))
_SPEAKERS = (
    select(Speaker)
    .join(SeminarSpeaker)
    .where(SeminarSpeaker.seminar_id == bindparam("id"))
    .order_by(Speaker.name)
)
_ALTERNATIVES = (
    select_seminar_summaries()
    .where(
        IS_UPCOMING,
        col(Seminar.title) == bindparam("title"),
        col(Seminar.topic_id) == bindparam("topic_id"),
        col(Seminar.id) != bindparam("id"),
    )
    .order_by(*START_ORDER)
    .limit(MAX_ALTERNATIVE_COUNT)
)


async def list_topics(*, session: AsyncSession) -> list[TopicPublic]:
    topics = await session.exec(select(Topic).order_by(Topic.name, col(Topic.id)))
    return [TopicPublic.model_validate(topic) for topic in topics]


async def list_venues(*, session: AsyncSession) -> list[VenueListItem]:
    seminar_count = (
        select(func.count())
        .join_from(Hotel, Seminar)
        .where(col(Hotel.venue_id) == Venue.id, IS_UPCOMING)
        .label("upcoming_seminar_count")
    )
    rows = await session.exec(select(Venue, seminar_count).order_by(Venue.city, col(Venue.id)))
    return [
        VenueListItem(**venue.model_dump(), upcoming_seminar_count=count) for venue, count in rows
    ]


async def list_seminar_summaries(
    *, session: AsyncSession, seminar_ids: Collection[UUID]
) -> list[SeminarSummary]:
    """Return the seminars by start, past and cancelled ones included. Skips unknown ids."""
    rows = await fetch_rows(session, _SUMMARIES_BY_IDS, ids=list(seminar_ids))
    return [SeminarSummary.model_validate(row) for row in rows]


async def get_seminar_id(*, session: AsyncSession, code: str) -> UUID:
    """Accepts `code` as people type it."""
    statement = select(Seminar.id).where(Seminar.code == parse_seminar_code(code))
    seminar_id = (await session.exec(statement)).first()
    if seminar_id is None:
        raise SeminarNotFoundError
    return seminar_id


async def get_seminar_detail(*, session: AsyncSession, seminar_id: UUID) -> SeminarDetail:
    rows = await fetch_rows(session, _DETAIL, id=seminar_id)
    if not rows:
        raise SeminarNotFoundError
    seminar = rows[0]
    hotels = await session.exec(_HOTEL_WITH_VENUE, params={"id": seminar["hotel_id"]})
    seminar["hotel"], seminar["venue"] = hotels.first() or (None, None)
    seminar["speakers"] = (await session.exec(_SPEAKERS, params={"id": seminar_id})).all()
    seminar["alternative_seminars"] = await fetch_rows(
        session, _ALTERNATIVES, id=seminar_id, title=seminar["title"], topic_id=seminar["topic_id"]
    )
    return SeminarDetail.model_validate(seminar)
