from itertools import permutations

import asyncpg
import pytest

from gremio.bookings.models import BookingStatus
from tests.accounts.builders import create_user
from tests.bookings.builders import create_booking
from tests.bookings.database import assert_violates, get_status, set_status
from tests.catalogue.builders import create_past_seminar, create_seminar

ALLOWED_CHANGES = [
    ("reserved", "pendingConfirmation"),
    ("reserved", "booked"),
    ("reserved", "waitlisted"),
    ("reserved", "cancelled"),
    ("pendingConfirmation", "booked"),
    ("pendingConfirmation", "waitlisted"),
    ("pendingConfirmation", "cancelled"),
    ("waitlisted", "reserved"),
    ("waitlisted", "cancelled"),
    ("booked", "completed"),
    ("booked", "cancelled"),
    ("completed", "cancelled"),
]
REFUSED_CHANGES = [pair for pair in permutations(BookingStatus, 2) if pair not in ALLOWED_CHANGES]


@pytest.mark.parametrize(("old", "new"), ALLOWED_CHANGES)
async def test_allowed_status_change(session, sql, old, new):
    booking = await create_booking(session, seminar=await create_past_seminar(session), status=old)

    await set_status(sql, booking, new)

    assert await get_status(sql, booking) == new


@pytest.mark.parametrize(("old", "new"), REFUSED_CHANGES)
async def test_refused_status_change(session, sql, old, new):
    booking = await create_booking(session, seminar=await create_past_seminar(session), status=old)

    await assert_violates("booking_status_change", set_status(sql, booking, new))


async def test_booking_cannot_complete_before_the_seminar_ends(session, sql):
    booking = await create_booking(session, status=BookingStatus.BOOKED)

    await assert_violates("booking_status_change", set_status(sql, booking, "completed"))


@pytest.mark.parametrize(("old", "reason"), [("booked", "provider"), ("completed", "noShow")])
async def test_sql_cancellation_gets_a_reason(session, sql, old, reason):
    booking = await create_booking(session, status=old)

    await set_status(sql, booking, "cancelled")

    assert await sql.fetchval("SELECT cancellation_reason FROM booking") == reason


async def test_confirmation_stamps_the_times(session, sql):
    booking = await create_booking(session)

    await set_status(sql, booking, "booked")

    booked_at, updated_at = await sql.fetchrow("SELECT booked_at, updated_at FROM booking")
    assert booking.updated_at < booked_at <= updated_at


async def test_insert_needs_only_the_user_and_the_seminar(session, sql):
    user, seminar = await create_user(session), await create_seminar(session)

    status = await sql.fetchval(
        "INSERT INTO booking (user_id, seminar_id) VALUES ($1, $2) RETURNING status",
        user.id,
        seminar.id,
    )

    assert status == "reserved"


async def test_booking_cannot_move_to_another_seminar(session, sql):
    await create_booking(session)
    other = await create_seminar(session)

    await assert_violates(
        "booking_not_transferable", sql.execute("UPDATE booking SET seminar_id = $1", other.id)
    )


async def test_booking_cannot_move_to_another_account(session, sql):
    await create_booking(session)
    other = await create_user(session)

    await assert_violates(
        "booking_not_transferable", sql.execute("UPDATE booking SET user_id = $1", other.id)
    )


async def test_writer_with_a_stale_snapshot_is_refused(sql):
    with pytest.raises(asyncpg.InvalidTransactionStateError):
        async with sql.transaction(isolation="repeatable_read"):
            await sql.execute("UPDATE booking SET status = 'cancelled'")
