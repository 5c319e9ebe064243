from uuid import uuid4

import pytest

from gremio.bookings.models import BookingStatus
from gremio.catalogue.models import SeminarFormat
from tests.accounts.builders import create_user, sign_in
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_seminar


async def test_sql_update_reaches_the_owner_as_the_api_lists_it(
    open_socket, client, session, settings, sql
):
    user = await create_user(session)
    await create_booking(session, user=user)
    socket = await open_socket(user)

    await sql.execute("UPDATE booking SET status = 'booked'")

    event = await socket.wait_for_event("booking:updated", status="booked")
    listed = await client.get("/bookings/mine", headers=await sign_in(session, settings, user))
    assert [event] == listed.json()


async def test_booking_event_reaches_nobody_else(open_socket, session):
    user = await create_user(session)
    seminar = await create_seminar(session)
    socket = await open_socket(user)
    await socket.subscribe(seminar.id)

    await create_booking(session, seminar=seminar)
    own = await create_booking(session, user=user)

    await socket.wait_for_event("booking:updated", id=str(own.id))
    assert len(socket.payloads["booking:updated"]) == 1


async def test_waiter_learns_a_new_position(open_socket, session, sql):
    user = await create_user(session)
    seminar = await create_seminar(session, capacity=0)
    first = await create_booking(session, seminar=seminar)
    await create_booking(session, seminar=seminar, user=user)
    socket = await open_socket(user)

    await sql.execute("UPDATE booking SET status = 'cancelled' WHERE id = $1", first.id)

    assert await socket.wait_for_event("booking:updated", waitlistPosition=1)


async def test_booked_user_learns_a_new_online_link(open_socket, session, sql):
    user = await create_user(session)
    seminar = await create_seminar(session, format=SeminarFormat.ONLINE)
    await create_booking(session, seminar=seminar, user=user, status=BookingStatus.BOOKED)
    socket = await open_socket(user)

    await sql.execute("UPDATE seminar SET online_link = 'https://meet.example/new'")

    assert await socket.wait_for_event("booking:updated", onlineLink="https://meet.example/new")


async def test_anonymous_subscriber_sees_public_fields_change(open_socket, session):
    seminar = await create_seminar(
        session, capacity=1, format=SeminarFormat.ONLINE, online_link="https://meet.example/room"
    )
    socket = await open_socket()
    await socket.subscribe(seminar.id)

    await create_booking(session, seminar=seminar)

    event = await socket.wait_for_event("seminar:updated", freePlaces=0, state="full")
    assert "meet.example" not in str(event)


async def test_seminar_event_reaches_its_subscribers_only(open_socket, session, sql):
    seminars = [await create_seminar(session) for _ in range(2)]
    sockets = [await open_socket() for _ in seminars]
    for socket, seminar in zip(sockets, seminars, strict=True):
        await socket.subscribe(seminar.id)

    for socket, seminar in zip(sockets, seminars, strict=True):
        await sql.execute("UPDATE seminar SET capacity = 5 WHERE id = $1", seminar.id)
        await socket.wait_for_event("seminar:updated", code=seminar.code)

    assert len(sockets[1].payloads["seminar:updated"]) == 1


async def test_subscribing_replaces_earlier_subscriptions(open_socket, session, sql):
    earlier, later = await create_seminar(session), await create_seminar(session)
    socket = await open_socket()
    await socket.subscribe(earlier.id)
    await socket.subscribe(later.id)

    for seminar in (earlier, later):
        await sql.execute("UPDATE seminar SET capacity = 5 WHERE id = $1", seminar.id)

    await socket.wait_for_event("seminar:updated", code=later.code)
    assert len(socket.payloads["seminar:updated"]) == 1


@pytest.mark.parametrize(
    "ids", [["no UUID"], [uuid4() for _ in range(201)]], ids=["malformed", "too_many"]
)
async def test_invalid_subscription_is_refused(open_socket, ids):
    socket = await open_socket()

    acknowledgement = await socket.subscribe(*ids)

    assert acknowledgement["code"] == "validation_failed"
