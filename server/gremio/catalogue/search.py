"""Seminar search. Each combination of filters has one statement, built once and then reused."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, DateTime, Uuid, any_, bindparam, literal_column, tuple_
from sqlalchemy import select as select_columns
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col, func, or_, select

from gremio.berlin_time import get_day_start
from gremio.catalogue.models import Hotel, SearchDocument, Seminar, Topic, Venue
from gremio.catalogue.queries import IS_UPCOMING, START_ORDER, AnySelect, select_seminar_summaries
from gremio.catalogue.schemas import SeminarPage, SeminarSearch
from gremio.database import fetch_rows
from gremio.errors import FieldError, InvalidInputError

PAGE_SIZE = 20
MAX_TERM_COUNT = 8

_SURROUNDING_PUNCTUATION = ",.;:!?*()\"'„“”‚‘’«»"

# Keyed by the name of the parameter that activates the filter.
_FILTERS: dict[str, ColumnElement[bool]] = {
    "topic_id": col(Seminar.topic_id) == bindparam("topic_id"),
    "venue_ids": col(Seminar.hotel_id).in_(
        select(Hotel.id).where(
            col(Hotel.venue_id) == any_(bindparam("venue_ids", type_=ARRAY(Uuid)))
        )
    ),
    "min_start": col(Seminar.start_at) >= bindparam("min_start"),
    "max_start": col(Seminar.start_at) < bindparam("max_start"),
    "format": col(Seminar.format) == bindparam("format"),
    "cursor_start": tuple_(*START_ORDER)
    > tuple_(
        bindparam("cursor_start", type_=DateTime(timezone=True)),
        bindparam("cursor_id", type_=Uuid),
    ),
}


async def search_seminars(*, connection: AsyncConnection, search: SeminarSearch) -> SeminarPage:
    parameters = _get_filter_parameters(search)
    terms = {f"term_{index}": term for index, term in enumerate(_split_terms(search.q))}
    statement = _build_statement(tuple(parameters), tuple(terms))
    rows = await fetch_rows(connection, statement, **parameters, **terms)

    next_cursor = None
    if len(rows) > PAGE_SIZE:
        rows = rows[:PAGE_SIZE]
        next_cursor = encode_cursor(rows[-1]["start_at"], rows[-1]["id"])
    total_count = None
    if not search.cursor:
        total_count = rows[0]["total_count"] if rows else 0
    return SeminarPage.model_validate(
        {"items": rows, "next_cursor": next_cursor, "total_count": total_count}
    )


def _split_terms(text: str) -> list[str]:
    """Each term costs a lookup, so a long text is cut to its longest, most selective words."""
    words = dict.fromkeys(word.strip(_SURROUNDING_PUNCTUATION) for word in text.split())
    return sorted(filter(None, words), key=len, reverse=True)[:MAX_TERM_COUNT]


def _get_filter_parameters(search: SeminarSearch) -> dict[str, object]:
    parameters: dict[str, object] = {
        "topic_id": search.topic,
        "venue_ids": search.venues,
        "min_start": search.from_date and get_day_start(search.from_date),
        "max_start": search.to_date and get_day_start(search.to_date + timedelta(days=1)),
        "format": search.format,
    }
    if search.cursor:
        parameters["cursor_start"], parameters["cursor_id"] = _decode_cursor(search.cursor)
    return {name: value for name, value in parameters.items() if value}


@lru_cache(maxsize=256)
def _build_statement(filter_names: tuple[str, ...], term_names: tuple[str, ...]) -> AnySelect:
    conditions = [
        IS_UPCOMING,
        *(condition for name, condition in _FILTERS.items() if name in filter_names),
        *(_build_term_condition(name) for name in term_names),
    ]
    matches = select_columns(col(Seminar.id)).where(*conditions)
    if "cursor_start" not in filter_names:
        # Testing terms is costly enough that one pass for page and count beats a second scan.
        total_count = (
            func.count().over()
            if term_names
            else select(func.count())
            .select_from(Seminar)
            .where(*conditions)
            .correlate(None)
            .scalar_subquery()
        )
        matches = matches.add_columns(total_count.label("total_count"))
    # The page is chosen from an index alone, and only its rows are joined. One extra row shows
    # whether another page follows; a literal limit lets PostgreSQL reuse the plan.
    page = matches.order_by(*START_ORDER).limit(literal_column(str(PAGE_SIZE + 1))).subquery()
    return (
        select_seminar_summaries()
        .add_columns(*(column for column in page.c if column is not page.c.id))
        .join_from(Seminar, page, page.c.id == Seminar.id)
        .order_by(*START_ORDER)
    )


def _build_term_condition(parameter_name: str) -> ColumnElement[bool]:
    # As a subquery, the pattern is computed once instead of once per row.
    pattern = func.build_search_pattern(bindparam(parameter_name))
    text_pattern = select(pattern).scalar_subquery()
    code_pattern = select(func.upper(pattern)).scalar_subquery()
    return or_(
        col(Seminar.search_document_id).in_(
            select(SearchDocument.id).where(col(SearchDocument.search_text).like(text_pattern))
        ),
        col(Seminar.topic_id).in_(
            select(Topic.id).where(col(Topic.search_text).like(text_pattern))
        ),
        col(Seminar.hotel_id).in_(
            select(Hotel.id).join(Venue).where(col(Venue.search_text).like(text_pattern))
        ),
        col(Seminar.code).like(code_pattern),
    )


def encode_cursor(start_at: datetime, seminar_id: UUID) -> str:
    return urlsafe_b64encode(f"{start_at.isoformat()} {seminar_id.hex}".encode()).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        start_text, id_text = urlsafe_b64decode(cursor).decode().split(" ")
        return datetime.fromisoformat(start_text).astimezone(UTC), UUID(id_text)
    except (ValueError, OverflowError):
        message = "cursor must be the nextCursor of a previous page"
        raise InvalidInputError(
            FieldError(field="cursor", code="invalid_cursor", message=message)
        ) from None
