from gremio.realtime import listener
from tests.accounts.builders import create_user
from tests.bookings.builders import create_booking
from tests.support.waiting import wait_until


async def terminate_listener(sql):
    terminated = await sql.fetch(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
    )
    assert len(terminated) == 1


async def test_terminated_connection_leads_to_a_resync_and_live_events(open_socket, session, sql):
    user = await create_user(session)
    socket = await open_socket(user)

    await terminate_listener(sql)
    await socket.wait_for_event("resync")
    booking = await create_booking(session, user=user)

    assert await socket.wait_for_event("booking:updated", id=str(booking.id))


async def test_login_session_that_ended_during_the_gap_is_disconnected(open_socket, session, sql):
    socket = await open_socket(await create_user(session))

    await terminate_listener(sql)
    await sql.execute("DELETE FROM login_session")

    assert await wait_until(lambda: not socket.connected)


async def test_connection_that_stops_answering_leads_to_a_resync(open_socket, session, monkeypatch):
    socket = await open_socket()
    monkeypatch.setattr(listener, "PING_INTERVAL_SECONDS", 0.01)
    # No reply arrives within a timeout of zero.
    monkeypatch.setattr(listener, "PING_TIMEOUT_SECONDS", 0)

    # An event ends the wait that began with the original interval.
    await create_booking(session)

    assert await wait_until(lambda: socket.payloads["resync"])
