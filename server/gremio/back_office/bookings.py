"""What the back office does to bookings. Triggers move the seats and tell the owners."""

from collections.abc import Collection
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.accounts.models import UserAccount
from gremio.back_office.errors import CommandError
from gremio.bookings.models import Booking, BookingStatus, CancellationReason
from gremio.bookings.service import lock_bookings
from gremio.catalogue.models import Seminar

_CONFIRMED_STATUSES = (BookingStatus.BOOKED, BookingStatus.COMPLETED)
_CONFIRMABLE_STATUSES = (BookingStatus.RESERVED, BookingStatus.PENDING_CONFIRMATION)


class BookingEntry(NamedTuple):
    booking: Booking
    seminar: Seminar
    user: UserAccount | None


async def list_bookings(
    *, session: AsyncSession, statuses: Collection[BookingStatus], seminar_id: UUID | None = None
) -> list[BookingEntry]:
    conditions: list[ColumnElement[bool]] = [col(Booking.status).in_(statuses)]
    if seminar_id:
        conditions.append(col(Booking.seminar_id) == seminar_id)
    return await _load_entries(session, *conditions)


async def confirm_bookings(*, session: AsyncSession, booking_ids: Collection[UUID]) -> None:
    """Confirms all or none. Idempotent."""
    for booking, _, _ in await _lock_entries(session, booking_ids):
        if booking.status not in (*_CONFIRMABLE_STATUSES, *_CONFIRMED_STATUSES):
            raise CommandError(f"Booking {booking.id} is {booking.status} and cannot be confirmed.")
    await session.exec(
        update(Booking)
        .where(col(Booking.id).in_(booking_ids), col(Booking.status).in_(_CONFIRMABLE_STATUSES))
        .values(status=BookingStatus.BOOKED)
    )


async def cancel_bookings(
    *, session: AsyncSession, booking_ids: Collection[UUID], is_no_show: bool
) -> None:
    """Cancels all or none. Idempotent. A completed booking always becomes a no-show."""
    for booking, seminar, _ in await _lock_entries(session, booking_ids):
        if is_no_show and seminar.start_at > datetime.now(UTC):
            raise CommandError(f"Booking {booking.id} cannot be a no-show before its start.")
    await session.exec(
        update(Booking)
        .where(col(Booking.id).in_(booking_ids), col(Booking.status) != BookingStatus.CANCELLED)
        .values(
            status=BookingStatus.CANCELLED,
            # A trigger derives the reason where none is given.
            cancellation_reason=CancellationReason.NO_SHOW if is_no_show else None,
        )
    )


async def _lock_entries(session: AsyncSession, booking_ids: Collection[UUID]) -> list[BookingEntry]:
    await lock_bookings(session=session)
    entries = await _load_entries(session, col(Booking.id).in_(booking_ids))
    if missing_ids := set(booking_ids) - {entry.booking.id for entry in entries}:
        raise CommandError(f"No booking has the id {min(missing_ids)}.")
    return entries


async def _load_entries(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[BookingEntry]:
    rows = await session.exec(
        select(Booking, Seminar, UserAccount)
        .join_from(Booking, Seminar)
        .outerjoin_from(Booking, UserAccount)
        .where(*conditions)
        .order_by(col(Seminar.start_at), col(Seminar.code), col(Booking.reserved_at))
    )
    return [BookingEntry(*row) for row in rows]
