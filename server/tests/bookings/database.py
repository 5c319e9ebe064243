import asyncpg
import pytest


async def get_status(sql, booking):
    return await sql.fetchval("SELECT status FROM booking WHERE id = $1", booking.id)


async def get_statuses(sql, bookings):
    return [await get_status(sql, booking) for booking in bookings]


async def set_status(sql, booking, status):
    await sql.execute("UPDATE booking SET status = $2 WHERE id = $1", booking.id, status)


async def count_statuses(sql):
    return dict(await sql.fetch("SELECT status, count(*) FROM booking GROUP BY status"))


async def assert_violates(constraint_name, statement):
    with pytest.raises(asyncpg.IntegrityConstraintViolationError) as error:
        await statement
    assert error.value.constraint_name == constraint_name


async def count_lock_waiters(sql):
    # Inside a transaction, pg_stat_activity would otherwise keep its first snapshot.
    await sql.execute("SELECT pg_stat_clear_snapshot()")
    return await sql.fetchval(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )


async def find_broken_invariants(sql):
    """List the seminars with a wrong count or state, or with a free seat while someone waits."""
    return await sql.fetch(
        """
        SELECT code, capacity, booked_count, state, seat_count, waiter_count
        FROM seminar, LATERAL (
            SELECT count(*) FILTER (WHERE status NOT IN ('waitlisted', 'cancelled')) AS seat_count,
                count(*) FILTER (WHERE status = 'waitlisted') AS waiter_count
            FROM booking WHERE seminar_id = seminar.id
        ) AS counts
        WHERE booked_count <> seat_count
            OR seat_count > capacity
            OR (state = 'open' AND seat_count = capacity)
            OR (state = 'full' AND seat_count < capacity)
            OR (waiter_count > 0 AND seat_count < capacity AND start_at > now())
        """
    )
