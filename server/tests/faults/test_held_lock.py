"""The back office has left a transaction open, and with it the booking lock."""

import asyncio
from uuid import UUID

import pytest

from tests.bookings.api import get_error, post_booking
from tests.bookings.builders import sign_in_new_users
from tests.bookings.database import count_lock_waiters
from tests.catalogue.builders import create_seminar
from tests.support.waiting import wait_until


@pytest.fixture
async def seminar(session, other_sql):
    seminar = await create_seminar(session)
    await other_sql.execute("BEGIN; UPDATE seminar SET capacity = 100")
    return seminar


async def wait_for_lock_waiters(sql, waiter_count):
    async def has_waiters():
        return await count_lock_waiters(sql) >= waiter_count

    await wait_until(has_waiters)


async def test_search_answers_while_more_writers_wait_than_the_pool_holds(
    client, session, settings, sql, other_sql, seminar
):
    all_headers = await sign_in_new_users(session, settings, settings.database_pool_size * 3)
    writers = [
        asyncio.create_task(post_booking(client, seminar.id, headers=headers))
        for headers in all_headers
    ]
    await wait_for_lock_waiters(sql, settings.database_pool_size // 2)

    search = await client.get("/seminars")
    await other_sql.execute("COMMIT")

    assert search.json()["totalCount"] == 1
    # Had the search waited for a connection, a writer would have timed out to free one.
    assert {response.status_code for response in await asyncio.gather(*writers)} == {201}


async def test_lock_timeout_is_a_503_and_writes_nothing(user_client, sql, seminar):
    response = await post_booking(user_client, seminar.id)

    assert get_error(response) == (503, "service_unavailable")
    assert await sql.fetchval("SELECT count(*) FROM booking") == 0


async def test_writer_that_gets_no_slot_in_time_is_a_503(
    user_client, settings, sql, other_sql, seminar
):
    settings.booking_queue_timeout_seconds = 0.01
    slot_count = settings.database_pool_size // 2
    slot_holders = asyncio.gather(
        *(post_booking(user_client, seminar.id) for _ in range(slot_count))
    )
    await wait_for_lock_waiters(sql, slot_count)

    response = await post_booking(user_client, seminar.id)
    await other_sql.execute("COMMIT")

    assert get_error(response) == (503, "service_unavailable")
    assert sorted(response.status_code for response in await slot_holders) == [201, 409]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/bookings"),
        ("POST", f"/bookings/{UUID(int=1)}/confirm"),
        ("POST", f"/bookings/{UUID(int=1)}/cancel"),
        ("PATCH", f"/bookings/{UUID(int=1)}"),
        ("DELETE", "/me"),
    ],
)
async def test_each_route_that_takes_the_lock_needs_a_slot(
    app, user_client, settings, method, path
):
    settings.booking_queue_timeout_seconds = 0.01
    app.state.writer_slots = asyncio.Semaphore(0)

    response = await user_client.request(method, path, json={})

    assert get_error(response) == (503, "service_unavailable")
