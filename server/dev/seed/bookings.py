from collections.abc import Iterator
from random import Random
from uuid import UUID

from sqlmodel import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.catalogue import derive_id
from dev.seed.source import DemoDate
from gremio.accounts.models import Role
from gremio.bookings.models import Booking, BookingStatus, CancellationReason


async def insert_bookings(
    *,
    session: AsyncSession,
    dates: list[DemoDate],
    demo_user_ids: dict[Role, UUID],
    filler_user_ids: list[UUID],
) -> None:
    rows = [
        {
            "seminar_id": derive_id(demo_date.code),
            "user_id": user_id,
            "status": status,
            "needs_hotel": demo_date.city is not None,
            "cancellation_reason": (
                CancellationReason.USER if status is BookingStatus.CANCELLED else None
            ),
        }
        for demo_date in dates
        for user_id, status in _assign_bookings(demo_date, demo_user_ids, filler_user_ids)
    ]
    await session.exec(insert(Booking), params=rows)


def _assign_bookings(
    demo_date: DemoDate, demo_user_ids: dict[Role, UUID], filler_user_ids: list[UUID]
) -> Iterator[tuple[UUID, BookingStatus]]:
    """Yield in insertion order: the waitlist only keeps its rows once every seat is occupied."""
    demo_statuses = list(demo_date.demo_bookings.values())
    demo_waiter_count = demo_statuses.count(BookingStatus.WAITLISTED)
    demo_seat_count = (
        len(demo_statuses) - demo_waiter_count - demo_statuses.count(BookingStatus.CANCELLED)
    )
    seat_status = BookingStatus.COMPLETED if demo_date.is_past else BookingStatus.BOOKED
    filler_statuses = [
        *[seat_status] * (demo_date.occupied_seat_count - demo_seat_count),
        *[BookingStatus.WAITLISTED] * (demo_date.waitlist_length - demo_waiter_count),
    ]
    user_ids = Random(demo_date.code).sample(filler_user_ids, len(filler_statuses))
    yield from zip(user_ids, filler_statuses, strict=True)
    for role, status in demo_date.demo_bookings.items():
        yield demo_user_ids[role], status
