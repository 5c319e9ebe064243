"""The changes of status that the passing of time causes. Safe to run twice or late."""

from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import and_, col, func, select

from gremio.bookings.models import Booking, BookingStatus, CancellationReason
from gremio.bookings.service import lock_bookings
from gremio.catalogue.models import Seminar, SeminarState
from gremio.catalogue.queries import HAS_NOT_STARTED
from gremio.database import begin_session

# Each batch commits, so that a backlog never holds the booking lock for long.
BATCH_SIZE = 200

_HAS_ENDED = col(Seminar.end_at) <= func.now()
_IS_BOOKED_SEMINAR = col(Seminar.id) == Booking.seminar_id


async def complete_ended_seminars(*, engine: AsyncEngine) -> None:
    await _update_in_batches(
        engine,
        Booking,
        condition=and_(_IS_BOOKED_SEMINAR, _HAS_ENDED, col(Booking.status) == BookingStatus.BOOKED),
        values={"status": BookingStatus.COMPLETED},
    )
    await _update_in_batches(
        engine,
        Seminar,
        condition=and_(_HAS_ENDED, col(Seminar.state).in_([SeminarState.OPEN, SeminarState.FULL])),
        values={"state": SeminarState.HELD},
    )


async def expire_reservations(*, engine: AsyncEngine) -> None:
    is_unconfirmed = col(Booking.status).in_([BookingStatus.RESERVED, BookingStatus.WAITLISTED])
    await _update_in_batches(
        engine,
        Booking,
        condition=and_(_IS_BOOKED_SEMINAR, ~HAS_NOT_STARTED, is_unconfirmed),
        values={
            "status": BookingStatus.CANCELLED,
            "cancellation_reason": CancellationReason.EXPIRED,
        },
    )


async def _update_in_batches(
    engine: AsyncEngine,
    model: type[Booking | Seminar],
    *,
    condition: ColumnElement[bool],
    values: dict[str, object],
) -> None:
    batch_ids = select(model.id).where(condition).limit(BATCH_SIZE)
    statement = update(model).where(col(model.id).in_(batch_ids.correlate(None))).values(values)
    while True:
        async with begin_session(engine) as session:
            if (await session.exec(batch_ids)).first() is None:
                return
            # Locked first, or the subquery would read rows as they were before the wait.
            await lock_bookings(session=session)
            await session.exec(statement.execution_options(synchronize_session=False))
