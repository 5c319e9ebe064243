"""Reads bookings in the shape that their owner sees."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, case, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased
from sqlmodel import col, func, or_, select

from gremio.bookings.errors import BookingNotFoundError
from gremio.bookings.models import Booking, BookingStatus
from gremio.bookings.schemas import BookingPublic
from gremio.catalogue.models import Hotel, Seminar
from gremio.catalogue.queries import START_ORDER, select_seminar_summaries
from gremio.database import fetch_rows

_Waiter = aliased(Booking)
_WAITLIST_POSITION = (
    select(func.count())
    .where(
        _Waiter.seminar_id == Booking.seminar_id,
        _Waiter.status == BookingStatus.WAITLISTED,
        tuple_(col(_Waiter.waitlisted_at), col(_Waiter.id))
        <= tuple_(col(Booking.waitlisted_at), col(Booking.id)),
    )
    .scalar_subquery()
)
_BOOKINGS = (
    select_seminar_summaries()
    .add_columns(
        col(Booking.id).label("booking_id"),
        col(Booking.user_id),
        col(Booking.status),
        col(Hotel.address).label("hotel_address"),
        case((col(Booking.status) == BookingStatus.BOOKED, Seminar.online_link)).label(
            "online_link"
        ),
        case((col(Booking.status) == BookingStatus.WAITLISTED, _WAITLIST_POSITION)).label(
            "waitlist_position"
        ),
        col(Booking.needs_hotel),
        col(Booking.arrive_prev_day),
        col(Booking.note),
        col(Booking.completed_steps),
        col(Booking.meeting_date),
        col(Booking.necessity_reason),
        col(Booking.cancellation_reason),
        col(Booking.status_before_cancellation),
        col(Booking.reserved_at),
        col(Booking.booked_at),
        col(Booking.updated_at).label("booking_updated_at"),
    )
    .join_from(Seminar, Booking)
)
_OWN_BOOKINGS = _BOOKINGS.where(col(Booking.user_id) == bindparam("user_id"))
_OWN_BOOKING_BY_ID = _OWN_BOOKINGS.where(col(Booking.id) == bindparam("booking_id"))
_OWN_CURRENT_BOOKINGS = _OWN_BOOKINGS.where(
    or_(col(Booking.status) != BookingStatus.CANCELLED, col(Seminar.end_at) > func.now())
).order_by(*START_ORDER, col(Booking.reserved_at))
_BOOKINGS_BY_IDS = _BOOKINGS.where(col(Booking.id) == any_(bindparam("ids", type_=ARRAY(Uuid))))


async def get_booking(
    *, connection: AsyncConnection, user_id: UUID, booking_id: UUID
) -> BookingPublic:
    """Raises `BookingNotFoundError` for another account's booking too."""
    rows = await fetch_rows(connection, _OWN_BOOKING_BY_ID, user_id=user_id, booking_id=booking_id)
    if not rows:
        raise BookingNotFoundError
    return _build_booking(rows[0])


async def list_bookings(*, connection: AsyncConnection, user_id: UUID) -> list[BookingPublic]:
    """Return the account's bookings by start. A cancelled one is listed until its seminar ends."""
    rows = await fetch_rows(connection, _OWN_CURRENT_BOOKINGS, user_id=user_id)
    return [_build_booking(row) for row in rows]


async def list_bookings_with_owners(
    *, connection: AsyncConnection, booking_ids: Collection[UUID]
) -> list[tuple[UUID, BookingPublic]]:
    rows = await fetch_rows(connection, _BOOKINGS_BY_IDS, ids=list(booking_ids))
    return [(row["user_id"], _build_booking(row)) for row in rows if row["user_id"]]


def _build_booking(row: dict[str, Any]) -> BookingPublic:
    # The unprefixed id and updated_at are the seminar's; each model ignores the other's columns.
    return BookingPublic.model_validate(
        row | {"id": row["booking_id"], "updated_at": row["booking_updated_at"], "seminar": row}
    )
