from datetime import date

import pytest

from gremio.bookings.models import BookingStatus
from gremio.catalogue.models import SeminarState
from tests.accounts.builders import create_user
from tests.bookings.builders import create_booking
from tests.bookings.database import assert_violates, count_statuses, get_statuses, set_status
from tests.catalogue.builders import create_past_seminar, create_seminar


@pytest.fixture
async def bookings(session):
    """The holder of a seminar's only seat, then three waiters."""
    seminar = await create_seminar(session, capacity=1)
    return [await create_booking(session, seminar=seminar) for _ in range(4)]


async def test_state_follows_the_seat_count(session, sql):
    booking = await create_booking(session, seminar=await create_seminar(session, capacity=1))
    assert tuple(await sql.fetchrow("SELECT booked_count, state FROM seminar")) == (1, "full")

    await set_status(sql, booking, "cancelled")

    assert tuple(await sql.fetchrow("SELECT booked_count, state FROM seminar")) == (0, "open")


async def test_completed_booking_keeps_its_seat(session, sql):
    seminar = await create_past_seminar(session)

    await set_status(
        sql, await create_booking(session, seminar=seminar, status="booked"), "completed"
    )

    assert await sql.fetchval("SELECT booked_count FROM seminar") == 1


async def test_held_seminar_that_moves_into_the_future_is_open_again(session, sql):
    await create_past_seminar(session, state=SeminarState.HELD)

    await sql.execute("UPDATE seminar SET start_at = now() + '1 day', end_at = now() + '2 days'")

    assert await sql.fetchval("SELECT state FROM seminar") == "open"


async def test_first_waiter_gets_the_seat_after_unrelated_edits(sql, bookings):
    await sql.execute("UPDATE seminar SET title = 'New', start_at = start_at + interval '1 day'")
    await sql.execute(
        "UPDATE booking SET note = 'Edited', status = status WHERE id = $1", bookings[1].id
    )

    await set_status(sql, bookings[0], "cancelled")

    assert await get_statuses(sql, bookings[1:]) == ["reserved", "waitlisted", "waitlisted"]


async def test_deleted_booking_frees_its_seat(sql, bookings):
    await sql.execute("DELETE FROM booking WHERE id = $1", bookings[0].id)

    assert await get_statuses(sql, bookings[1:]) == ["reserved", "waitlisted", "waitlisted"]


async def test_more_capacity_promotes_in_order(sql, bookings):
    await sql.execute("UPDATE seminar SET capacity = 3")

    assert await get_statuses(sql, bookings[1:]) == ["reserved", "reserved", "waitlisted"]
    assert await sql.fetchval("SELECT booked_count FROM seminar") == 3


async def test_bulk_promotion_writes_each_remaining_waiter_once(session, sql):
    """The number of writes determines how long the booking lock is held."""
    await create_seminar(session, capacity=0)
    await sql.execute(
        "INSERT INTO booking (seminar_id) SELECT id FROM seminar, generate_series(1, 40)"
    )
    query = "SELECT pg_stat_get_xact_tuples_updated('booking'::regclass)"

    async with sql.transaction():
        initial_count = await sql.fetchval(query)
        await sql.execute("UPDATE seminar SET capacity = 20")

        assert await sql.fetchval(query) - initial_count == 40


async def test_demoted_booking_goes_to_the_end_of_the_waitlist(sql, bookings):
    await set_status(sql, bookings[0], "waitlisted")
    await set_status(sql, bookings[1], "cancelled")

    assert await get_statuses(sql, bookings) == [
        "waitlisted",
        "cancelled",
        "reserved",
        "waitlisted",
    ]


async def test_started_seminar_promotes_nobody(sql, bookings):
    await sql.execute("UPDATE seminar SET start_at = now() - interval '1 hour'")

    await set_status(sql, bookings[0], "cancelled")

    assert await count_statuses(sql) == {"cancelled": 1, "waitlisted": 3}


async def test_cancelled_seminar_cancels_every_active_booking(sql, bookings):
    await sql.execute("UPDATE seminar SET state = 'cancelled'")

    rows = await sql.fetch("SELECT status, cancellation_reason FROM booking")
    assert [tuple(row) for row in rows] == [("cancelled", "seminarCancelled")] * len(bookings)
    assert await sql.fetchval("SELECT booked_count FROM seminar") == 0


async def test_cancelled_seminar_keeps_its_completed_bookings(session, sql):
    await create_booking(session, seminar=await create_past_seminar(session), status="completed")

    await sql.execute("UPDATE seminar SET state = 'cancelled'")

    assert await count_statuses(sql) == {"completed": 1}


async def test_multi_row_insert_waitlists_the_overflow(session, sql):
    seminar = await create_seminar(session, capacity=2)
    for _ in range(5):
        await create_user(session)

    await sql.execute(
        "INSERT INTO booking (user_id, seminar_id) SELECT id, $1 FROM user_account", seminar.id
    )

    assert await count_statuses(sql) == {"reserved": 2, "waitlisted": 3}


@pytest.mark.parametrize(
    ("statement", "constraint_name"),
    [
        ("UPDATE seminar SET booked_count = 0", "seminar_booked_count_is_derived"),
        ("UPDATE seminar SET capacity = 0", "seminar_within_capacity"),
        ("UPDATE booking SET status = 'reserved'", "seminar_within_capacity"),
        (
            "INSERT INTO booking (seminar_id, status) SELECT id, 'booked' FROM seminar",
            "seminar_within_capacity",
        ),
        ("UPDATE seminar SET code = 'br1042'", "seminar_code_check"),
        ("UPDATE seminar SET end_at = start_at", "seminar_ends_after_start"),
        ("UPDATE seminar SET hotel_id = NULL", "seminar_has_hotel_if_in_person"),
    ],
)
@pytest.mark.usefixtures("bookings")
async def test_inconsistent_write_is_refused(sql, statement, constraint_name):
    await assert_violates(constraint_name, sql.execute(statement))


async def test_deleted_account_passes_its_seat_on(sql, bookings):
    await sql.execute("DELETE FROM user_account WHERE id = $1", bookings[0].user_id)

    assert await get_statuses(sql, bookings[:2]) == ["cancelled", "reserved"]


async def test_deleted_account_leaves_the_waitlist(sql, bookings):
    await sql.execute("DELETE FROM user_account WHERE id = $1", bookings[1].user_id)

    await set_status(sql, bookings[0], "cancelled")

    assert await get_statuses(sql, bookings[1:3]) == ["cancelled", "reserved"]


async def test_deleted_account_leaves_past_bookings_without_personal_data(session, sql):
    await create_booking(
        session,
        status=BookingStatus.COMPLETED,
        note="Vegan",
        necessity_reason="Elected",
        meeting_date=date(2027, 1, 20),
    )

    await sql.execute("DELETE FROM user_account")

    row = await sql.fetchrow(
        "SELECT status, user_id, note, necessity_reason, meeting_date FROM booking"
    )
    assert tuple(row) == ("completed", None, None, None, None)


async def test_account_with_an_upcoming_firm_booking_cannot_be_deleted(session, sql):
    await create_booking(session, status=BookingStatus.PENDING_CONFIRMATION)

    await assert_violates(
        "account_has_no_upcoming_booking", sql.execute("DELETE FROM user_account")
    )


async def test_unconfirmed_booking_of_a_past_seminar_does_not_prevent_deletion(session, sql):
    seminar = await create_past_seminar(session)
    await create_booking(session, seminar=seminar, status=BookingStatus.PENDING_CONFIRMATION)

    assert await sql.execute("DELETE FROM user_account") == "DELETE 1"
