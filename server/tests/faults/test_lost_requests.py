import asyncio
from contextlib import AsyncExitStack

from benchmarks.processes import run_api_process
from tests.accounts.builders import sign_in
from tests.bookings.api import post_booking
from tests.bookings.builders import sign_in_new_users
from tests.bookings.database import count_lock_waiters, find_broken_invariants
from tests.catalogue.builders import create_seminar
from tests.faults.retries import book_with_retries, list_booking_ids
from tests.support.servers import create_http_client
from tests.support.sockets import connect_socket
from tests.support.waiting import wait_until


async def test_retry_after_a_lost_response_finds_the_booking(
    server_url, session, settings, sql, user
):
    seminar = await create_seminar(session)
    headers = await sign_in(session, settings, user)
    async with create_http_client(server_url) as client:
        # The lock holds the request in the database while its client hangs up.
        async with sql.transaction():
            await sql.execute("SELECT lock_bookings()")
            request = asyncio.create_task(post_booking(client, seminar.id, headers=headers))
            await wait_until(lambda: count_lock_waiters(sql))
            request.cancel()
        booking_ids = await wait_until(lambda: list_booking_ids(sql))

        retry = await post_booking(client, seminar.id, headers=headers)

    assert [retry.json()["bookingId"]] == booking_ids == await list_booking_ids(sql)


async def test_killing_one_of_two_processes_loses_and_duplicates_no_booking(session, settings, sql):
    seminar = await create_seminar(session, capacity=60)
    all_headers = await sign_in_new_users(session, settings, 60)
    async with AsyncExitStack() as stack:
        killed, surviving = [
            await stack.enter_async_context(run_api_process(settings)) for _ in range(2)
        ]
        clients = [
            await stack.enter_async_context(create_http_client(api.url))
            for api in (killed, surviving)
        ]
        socket = await stack.enter_async_context(connect_socket(surviving.url))
        await socket.subscribe(seminar.id)
        bookings = [
            book_with_retries(clients if index % 2 else clients[::-1], seminar.id, headers)
            for index, headers in enumerate(all_headers)
        ]

        acknowledged_ids = []
        for booking in asyncio.as_completed(bookings):
            acknowledged_ids.append(await booking)
            if len(acknowledged_ids) == 10:
                killed.process.kill()

        assert await socket.wait_for_event("seminar:updated", freePlaces=0)
    assert sorted(await list_booking_ids(sql)) == sorted(acknowledged_ids)
    assert await find_broken_invariants(sql) == []
