from datetime import UTC, datetime, timedelta
from itertools import count

from gremio.catalogue.models import (
    Hotel,
    Seminar,
    SeminarFormat,
    SeminarSpeaker,
    Speaker,
    Topic,
    Venue,
)
from tests.support.rows import save_row

_code_numbers = count(10000)


def get_time_in_days(days):
    return datetime.now(UTC) + timedelta(days=days)


async def create_topic(session, **overrides):
    return await save_row(session, Topic(**{"name": "Labour law"} | overrides))


async def create_venue(session, **overrides):
    values = {"city": "Hamburg", "postcode": "22297", "lat": 53.55, "lng": 9.99}
    return await save_row(session, Venue(**values | overrides))


async def create_hotel(session, *, venue=None, **overrides):
    values = {
        "name": "Hotel am Alsterkanal",
        "address": "Kanalweg 12, 22297 Hamburg",
        "phone": "+49 40 66969 100",
        "website": "https://hotel.example",
    } | overrides
    if "venue_id" not in values:
        values["venue_id"] = (venue or await create_venue(session)).id
    return await save_row(session, Hotel(**values))


async def create_speaker(session, *, seminar=None, **overrides):
    values = {"name": "Dr. Jana Vogt", "bio": "Judge at a labour court."}
    speaker = await save_row(session, Speaker(**values | overrides))
    if seminar:
        await save_row(session, SeminarSpeaker(seminar_id=seminar.id, speaker_id=speaker.id))
    return speaker


async def create_seminar(session, *, topic=None, venue=None, hotel=None, **overrides):
    """An in-person seminar of two days that starts in 30 days, unless overridden."""
    values = {
        "code": f"TS-{next(_code_numbers)}",
        "title": "Contracts, pay and working time",
        "format": SeminarFormat.IN_PERSON,
        "content_text": "What every committee member needs to know.",
        "agenda_text": "Day 1: contracts\nDay 2: pay",
        "start_at": get_time_in_days(30),
        "capacity": 18,
        "price_cents": 169000,
    } | overrides
    values.setdefault("end_at", values["start_at"] + timedelta(days=2))
    if "topic_id" not in values:
        values["topic_id"] = (topic or await create_topic(session)).id
    if values["format"] == SeminarFormat.IN_PERSON and "hotel_id" not in values:
        values["hotel_id"] = (hotel or await create_hotel(session, venue=venue)).id
    return await save_row(session, Seminar(**values))


async def create_past_seminar(session, **overrides):
    return await create_seminar(session, start_at=get_time_in_days(-10), **overrides)
