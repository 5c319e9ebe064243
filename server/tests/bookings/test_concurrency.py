import asyncio
from collections import Counter

import pytest

from tests.bookings.api import get_error, post_booking
from tests.bookings.builders import create_booking, sign_in_new_users
from tests.bookings.database import (
    assert_violates,
    count_lock_waiters,
    count_statuses,
    find_broken_invariants,
    get_statuses,
    set_status,
)
from tests.catalogue.builders import create_seminar
from tests.support.waiting import wait_until


async def run_overlapping(sql, *, first, second):
    """Run `first` in a transaction of `sql`, and commit it once `second` waits for a lock."""
    async with sql.transaction():
        await first
        task = asyncio.create_task(second)
        await wait_until(lambda: count_lock_waiters(sql))
    return await task


async def switch_lock_triggers(sql, action):
    for table in ("booking", "seminar"):
        await sql.execute(f"ALTER TABLE {table} {action} TRIGGER lock_bookings")


async def insert_two_overlapping_bookings(sql, other_sql):
    statement = "INSERT INTO booking (seminar_id) SELECT id FROM seminar"
    await run_overlapping(sql, first=sql.execute(statement), second=other_sql.execute(statement))


async def test_overlapping_inserts_share_the_last_seat_correctly(session, sql, other_sql):
    await create_seminar(session, capacity=1)

    await insert_two_overlapping_bookings(sql, other_sql)

    assert await count_statuses(sql) == {"reserved": 1, "waitlisted": 1}


async def test_control_overlapping_inserts_overbook_without_the_lock(session, sql, other_sql):
    await create_seminar(session, capacity=1)

    await switch_lock_triggers(sql, "DISABLE")
    try:
        await insert_two_overlapping_bookings(sql, other_sql)
    finally:
        await switch_lock_triggers(sql, "ENABLE")

    assert await count_statuses(sql) == {"reserved": 2}
    assert await find_broken_invariants(sql)


async def test_twenty_requests_for_one_seat(client, session, settings):
    seminar = await create_seminar(session, capacity=1)
    all_headers = await sign_in_new_users(session, settings, 20)

    responses = await asyncio.gather(
        *(post_booking(client, seminar.id, headers=headers) for headers in all_headers)
    )

    assert Counter(response.json()["status"] for response in responses) == {
        "reserved": 1,
        "waitlisted": 19,
    }


async def test_same_user_on_two_phones_gets_one_booking(user_client, session, sql):
    seminar = await create_seminar(session)

    responses = await asyncio.gather(*(post_booking(user_client, seminar.id) for _ in range(2)))

    bodies = {response.status_code: response.json() for response in responses}
    assert bodies[409]["bookingId"] == bodies[201]["id"]
    assert await count_statuses(sql) == {"reserved": 1}


async def test_seat_that_frees_during_a_sql_promotion_is_given_once(session, sql, other_sql):
    seminar = await create_seminar(session, capacity=1)
    holder, *waiters = [await create_booking(session, seminar=seminar) for _ in range(3)]

    await run_overlapping(
        sql,
        first=set_status(sql, holder, "cancelled"),
        second=set_status(other_sql, waiters[0], "reserved"),
    )

    assert await get_statuses(sql, waiters) == ["reserved", "waitlisted"]


@pytest.mark.parametrize(
    ("statement", "expected"),
    [
        ("UPDATE seminar SET state = 'cancelled'", (409, "seminar_cancelled")),
        ("DELETE FROM seminar", (404, "seminar_not_found")),
        ("DELETE FROM user_account", (401, "not_authenticated")),
    ],
)
async def test_change_that_commits_while_a_booking_waits_is_respected(
    user_client, session, sql, statement, expected
):
    seminar = await create_seminar(session)

    response = await run_overlapping(
        sql, first=sql.execute(statement), second=post_booking(user_client, seminar.id)
    )

    assert get_error(response) == expected


async def test_seminar_update_and_booking_update_do_not_deadlock(session, sql, other_sql):
    booking = await create_booking(session)

    async with sql.transaction():
        await sql.execute("UPDATE booking SET note = 'Locked first'")
        cancellation = asyncio.create_task(
            other_sql.execute("UPDATE seminar SET state = 'cancelled'")
        )
        await wait_until(lambda: count_lock_waiters(sql))
        await set_status(sql, booking, "cancelled")
    await cancellation

    assert tuple(await sql.fetchrow("SELECT state, booked_count FROM seminar")) == ("cancelled", 0)


async def test_account_deletion_and_confirmation_do_not_deadlock(session, sql, other_sql):
    booking = await create_booking(session)

    async with sql.transaction():
        await sql.execute("SELECT lock_bookings()")
        deletion = asyncio.create_task(other_sql.execute("DELETE FROM user_account"))
        await wait_until(lambda: count_lock_waiters(sql))
        await set_status(sql, booking, "booked")

    await assert_violates("account_has_no_upcoming_booking", deletion)


async def test_500_bookings_for_20_seats_with_cancellations(client, session, settings, sql):
    seminar = await create_seminar(session, capacity=20)
    all_headers = await sign_in_new_users(session, settings, 500)
    sql_cancellation_signals = asyncio.Queue()

    async def book_and_cancel(index, headers):
        response = await post_booking(client, seminar.id, headers=headers)
        assert response.status_code == 201
        if index % 10 == 0:
            path = f"/bookings/{response.json()['id']}/cancel"
            assert (await client.post(path, headers=headers)).status_code == 200
        elif index % 10 == 5:
            sql_cancellation_signals.put_nowait(None)

    async def cancel_seat_holders_by_sql():
        for _ in range(50):
            await sql_cancellation_signals.get()
            async with sql.transaction():
                await sql.execute("UPDATE seminar SET price_cents = price_cents + 1")
                await sql.execute(
                    "UPDATE booking SET status = 'cancelled'"
                    " WHERE id = (SELECT id FROM booking WHERE status = 'reserved' LIMIT 1)"
                )

    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(cancel_seat_holders_by_sql())
        for index, headers in enumerate(all_headers):
            tasks.create_task(book_and_cancel(index, headers))

    counts = await count_statuses(sql)
    assert (counts["reserved"], sum(counts.values())) == (20, 500)
    assert counts["cancelled"] >= 50
    assert await find_broken_invariants(sql) == []
