from datetime import date
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.schedule import get_period
from dev.seed.source import DemoCourse, DemoDate, DemoSource, DemoTopic
from gremio.catalogue.models import (
    Hotel,
    Seminar,
    SeminarFormat,
    SeminarSpeaker,
    SeminarState,
    Speaker,
    Topic,
    Venue,
)


def derive_id(name: str) -> UUID:
    """Constant ids let rows refer to each other, and keep an app's cache valid after --reset."""
    return uuid5(NAMESPACE_URL, name)


async def insert_catalogue(
    *, session: AsyncSession, source: DemoSource, dates: list[DemoDate], today: date
) -> None:
    session.add_all(Topic(id=derive_id(topic.name), name=topic.name) for topic in source.topics)
    session.add_all(
        Speaker(id=derive_id(key), name=speaker.name, bio=speaker.bio)
        for key, speaker in source.speakers.items()
    )
    session.add_all(
        Venue(
            id=derive_id(row.city), city=row.city, postcode=row.postcode, lat=row.lat, lng=row.lng
        )
        for row in source.venues
    )
    # The models declare no relationships, so each level of foreign keys needs its own flush.
    await session.flush()

    session.add_all(
        Hotel(
            id=derive_id(f"{row.city} hotel"),
            venue_id=derive_id(row.city),
            name=row.hotel_name,
            address=row.address,
            phone=row.phone,
            website=row.website,
            nightly_rate_cents=row.nightly_rate_euros * 100,
        )
        for row in source.venues
    )
    await session.flush()

    courses = {course.title: (topic, course) for topic in source.topics for course in topic.courses}
    session.add_all(_build_seminar(row, *courses[row.course_title], today=today) for row in dates)
    await session.flush()

    session.add_all(
        SeminarSpeaker(seminar_id=derive_id(row.code), speaker_id=derive_id(key))
        for row in dates
        for key in courses[row.course_title][1].speaker_keys
    )
    await session.flush()


def _build_seminar(
    demo_date: DemoDate, topic: DemoTopic, course: DemoCourse, *, today: date
) -> Seminar:
    start_at, end_at = get_period(demo_date, course, today=today)
    is_online = demo_date.city is None
    return Seminar(
        id=derive_id(demo_date.code),
        code=demo_date.code,
        title=course.title,
        topic_id=derive_id(topic.name),
        format=SeminarFormat.ONLINE if is_online else SeminarFormat.IN_PERSON,
        content_text=course.content,
        agenda_text="\n".join(course.agenda),
        hotel_id=None if is_online else derive_id(f"{demo_date.city} hotel"),
        online_link=f"https://online.akademie.example/{demo_date.code}" if is_online else None,
        start_at=start_at,
        end_at=end_at,
        capacity=demo_date.capacity,
        state=_get_state(demo_date),
        price_cents=None if course.price_euros is None else course.price_euros * 100,
    )


def _get_state(demo_date: DemoDate) -> SeminarState:
    if demo_date.is_cancelled:
        return SeminarState.CANCELLED
    return SeminarState.HELD if demo_date.is_past else SeminarState.OPEN
