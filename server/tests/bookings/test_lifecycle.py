from gremio.bookings import lifecycle
from gremio.bookings.models import ACTIVE_STATUSES, BookingStatus
from gremio.catalogue.models import SeminarState
from tests.bookings.builders import create_booking
from tests.bookings.database import count_statuses, get_statuses
from tests.catalogue.builders import create_past_seminar, create_seminar, get_time_in_days


async def create_active_bookings(session, *, starts_in_days):
    """Reserved, pending, booked and waitlisted, in that order."""
    seminar = await create_seminar(session, start_at=get_time_in_days(starts_in_days), capacity=3)
    return [
        await create_booking(session, seminar=seminar, status=status) for status in ACTIVE_STATUSES
    ]


async def test_only_booked_bookings_of_ended_seminars_complete(session, sql, engine):
    ended = await create_active_bookings(session, starts_in_days=-10)
    running = await create_active_bookings(session, starts_in_days=-1)

    await lifecycle.complete_ended_seminars(engine=engine)

    assert await get_statuses(sql, ended) == [
        "reserved",
        "pendingConfirmation",
        "completed",
        "waitlisted",
    ]
    assert await get_statuses(sql, running) == list(ACTIVE_STATUSES)


async def test_ended_seminar_is_held_unless_cancelled(session, sql, engine):
    await create_past_seminar(session)
    await create_past_seminar(session, state=SeminarState.CANCELLED)
    await create_seminar(session)

    await lifecycle.complete_ended_seminars(engine=engine)

    states = await sql.fetch("SELECT state FROM seminar ORDER BY code")
    assert [state for (state,) in states] == ["held", "cancelled", "open"]


async def test_only_reservations_of_started_seminars_expire(session, sql, engine):
    started = await create_active_bookings(session, starts_in_days=-1)
    upcoming = await create_active_bookings(session, starts_in_days=1)

    await lifecycle.expire_reservations(engine=engine)

    assert await get_statuses(sql, started) == [
        "cancelled",
        "pendingConfirmation",
        "booked",
        "cancelled",
    ]
    assert await get_statuses(sql, upcoming) == list(ACTIVE_STATUSES)
    assert (
        await sql.fetchval("SELECT count(*) FROM booking WHERE cancellation_reason = 'expired'")
        == 2
    )


async def test_backlog_larger_than_a_batch_is_finished(session, sql, engine, monkeypatch):
    monkeypatch.setattr(lifecycle, "BATCH_SIZE", 2)
    seminar = await create_past_seminar(session)
    for _ in range(5):
        await create_booking(session, seminar=seminar, status=BookingStatus.BOOKED)

    await lifecycle.complete_ended_seminars(engine=engine)

    assert await count_statuses(sql) == {"completed": 5}
