from datetime import timedelta

import pytest

from gremio.bookings.models import ACTIVE_STATUSES, BookingStatus
from gremio.catalogue.models import SeminarFormat
from tests.bookings.api import get_error
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_past_seminar, create_seminar, get_time_in_days


async def create_booking_with_status(session, user, status):
    capacity = 0 if status is BookingStatus.WAITLISTED else 1
    seminar = await create_seminar(session, capacity=capacity)
    return await create_booking(session, user=user, seminar=seminar, status=status)


@pytest.fixture
async def started_reservation(session, user):
    seminar = await create_seminar(session, start_at=get_time_in_days(0) - timedelta(hours=1))
    return await create_booking(session, user=user, seminar=seminar)


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (BookingStatus.RESERVED, "pendingConfirmation"),
        (BookingStatus.PENDING_CONFIRMATION, "pendingConfirmation"),
        (BookingStatus.BOOKED, "booked"),
    ],
)
async def test_confirm_is_idempotent(user_client, session, user, status, expected):
    booking = await create_booking_with_status(session, user, status)

    response = await user_client.post(f"/bookings/{booking.id}/confirm")

    assert response.json()["status"] == expected


@pytest.mark.parametrize("status", [BookingStatus.WAITLISTED, BookingStatus.CANCELLED])
async def test_confirm_needs_a_seat(user_client, session, user, status):
    booking = await create_booking_with_status(session, user, status)

    response = await user_client.post(f"/bookings/{booking.id}/confirm")

    assert get_error(response) == (409, "booking_status_conflict")


@pytest.mark.parametrize("status", ACTIVE_STATUSES)
async def test_cancel_records_the_reason_and_the_previous_status(
    user_client, session, user, status
):
    booking = await create_booking_with_status(session, user, status)

    body = (await user_client.post(f"/bookings/{booking.id}/cancel")).json()

    assert (body["status"], body["cancellationReason"]) == ("cancelled", "user")
    assert body["statusBeforeCancellation"] == status


async def test_cancel_leaves_a_cancelled_booking_unchanged(user_client, session, user):
    booking = await create_booking_with_status(session, user, BookingStatus.CANCELLED)

    response = await user_client.post(f"/bookings/{booking.id}/cancel")

    assert response.json()["cancellationReason"] == "provider"


@pytest.mark.parametrize("action", ["confirm", "cancel"])
async def test_status_is_fixed_once_the_seminar_starts(user_client, started_reservation, action):
    response = await user_client.post(f"/bookings/{started_reservation.id}/{action}")

    assert get_error(response) == (409, "seminar_started")


async def test_patch_leaves_omitted_fields_unchanged(user_client, session, user):
    booking = await create_booking(session, user=user, needs_hotel=True, note="Vegan")
    changes = {
        "completedSteps": ["resolution"],
        "meetingDate": "2027-01-20",
        "necessityReason": "Newly elected.",
    }

    body = (await user_client.patch(f"/bookings/{booking.id}", json=changes)).json()

    assert body.items() >= (changes | {"needsHotel": True, "note": "Vegan"}).items()


@pytest.mark.parametrize("note", [None, " "])
async def test_patch_clears_the_note(user_client, session, user, note):
    booking = await create_booking(session, user=user, note="Vegan")

    response = await user_client.patch(f"/bookings/{booking.id}", json={"note": note})

    assert response.json()["note"] is None


@pytest.mark.parametrize("body", [{"needsHotel": True}, {"arrivePrevDay": True}, {"note": "Late"}])
async def test_hotel_answers_and_note_are_fixed_at_the_start(
    user_client, started_reservation, body
):
    response = await user_client.patch(f"/bookings/{started_reservation.id}", json=body)

    assert get_error(response) == (409, "seminar_started")


async def test_steps_can_be_ticked_after_the_start(user_client, started_reservation):
    response = await user_client.patch(
        f"/bookings/{started_reservation.id}", json={"completedSteps": ["employerNotice"]}
    )

    assert response.json()["completedSteps"] == ["employerNotice"]


async def test_steps_can_be_ticked_after_the_start_of_a_seminar_that_went_online(
    user_client, sql, started_reservation
):
    await sql.execute("UPDATE booking SET needs_hotel = true")
    await sql.execute("UPDATE seminar SET format = 'online', hotel_id = NULL")

    response = await user_client.patch(
        f"/bookings/{started_reservation.id}", json={"completedSteps": ["employerNotice"]}
    )

    assert response.status_code == 200


async def test_patch_ignores_hotel_answers_for_an_online_seminar(user_client, session, user):
    seminar = await create_seminar(session, format=SeminarFormat.ONLINE)
    booking = await create_booking(session, user=user, seminar=seminar)

    response = await user_client.patch(
        f"/bookings/{booking.id}", json={"needsHotel": True, "arrivePrevDay": True}
    )

    assert (response.json()["needsHotel"], response.json()["arrivePrevDay"]) == (False, False)


async def test_cancelled_booking_cannot_be_edited(user_client, session, user):
    booking = await create_booking_with_status(session, user, BookingStatus.CANCELLED)

    response = await user_client.patch(f"/bookings/{booking.id}", json={"note": "Late"})

    assert get_error(response) == (409, "booking_status_conflict")


async def test_list_has_own_bookings_only(user_client, session, user):
    own = await create_booking(session, user=user)
    await create_booking(session)

    bookings = (await user_client.get("/bookings/mine")).json()

    assert [booking["id"] for booking in bookings] == [str(own.id)]


async def test_list_keeps_a_cancelled_booking_until_the_seminar_ends(user_client, session, user):
    upcoming = await create_booking(session, user=user, status=BookingStatus.CANCELLED)
    past_seminar = await create_past_seminar(session)
    await create_booking(session, user=user, seminar=past_seminar, status=BookingStatus.CANCELLED)

    bookings = (await user_client.get("/bookings/mine")).json()

    assert [booking["id"] for booking in bookings] == [str(upcoming.id)]


@pytest.mark.parametrize("status", list(BookingStatus))
async def test_online_link_needs_the_status_booked(user_client, session, user, status):
    seminar = await create_seminar(
        session,
        format=SeminarFormat.ONLINE,
        online_link="https://meet.example/room",
        capacity=0 if status is BookingStatus.WAITLISTED else 1,
    )
    await create_booking(session, user=user, seminar=seminar, status=status)

    response = await user_client.get("/bookings/mine")

    assert ("meet.example" in response.text) == (status is BookingStatus.BOOKED)
