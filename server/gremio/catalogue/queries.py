"""Query fragments that every feature which lists seminars builds on."""

from typing import Any

from sqlalchemy import DateTime, Select, Text, literal_column, select, type_coerce
from sqlmodel import and_, col, func

from gremio.catalogue.models import Hotel, Seminar, SeminarState, Topic, Venue

AnySelect = Select[*tuple[Any, ...]]

# A literal, because a prepared statement can use the partial indexes only without a parameter.
IS_NOT_CANCELLED = col(Seminar.state) != literal_column(f"'{SeminarState.CANCELLED}'")
HAS_NOT_STARTED = col(Seminar.start_at) > func.now()
IS_UPCOMING = and_(HAS_NOT_STARTED, IS_NOT_CANCELLED)
START_ORDER = (col(Seminar.start_at), col(Seminar.id))


def select_seminar_summaries() -> AnySelect:
    """Select the fields of `SeminarSummary`. Run the statement with `fetch_rows`."""
    # type_coerce skips the conversion of each value in Python. Pydantic creates the enums, and
    # asyncpg already returns UTC.
    return (
        select(
            col(Seminar.id),
            col(Seminar.code),
            col(Seminar.title),
            col(Seminar.topic_id),
            col(Topic.name).label("topic_name"),
            type_coerce(Seminar.format, Text),
            type_coerce(Seminar.state, Text),
            type_coerce(Seminar.start_at, DateTime(timezone=True)),
            type_coerce(Seminar.end_at, DateTime(timezone=True)),
            col(Hotel.venue_id),
            col(Venue.city),
            col(Hotel.name).label("hotel_name"),
            col(Seminar.capacity),
            (col(Seminar.capacity) - col(Seminar.booked_count)).label("free_places"),
            col(Seminar.price_cents),
            type_coerce(Seminar.updated_at, DateTime(timezone=True)),
        )
        .join_from(Seminar, Topic)
        .outerjoin_from(Seminar, Hotel)
        .outerjoin_from(Hotel, Venue)
    )
