from uuid import uuid4

import pytest

from gremio.bookings.models import BookingStatus
from gremio.catalogue.models import SeminarFormat, SeminarState
from tests.bookings.api import get_error, post_booking
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_past_seminar, create_seminar


@pytest.mark.parametrize(
    ("intent", "status"), [("reserve", "reserved"), ("book", "pendingConfirmation")]
)
async def test_intent_sets_the_status_and_takes_a_seat(user_client, session, intent, status):
    seminar = await create_seminar(session, capacity=5)

    response = await post_booking(user_client, seminar.id, intent=intent)

    assert response.status_code == 201
    assert response.json()["status"] == status
    assert response.json()["seminar"]["freePlaces"] == 4


async def test_stores_the_answers(user_client, session):
    seminar = await create_seminar(session)

    response = await post_booking(
        user_client, seminar.id, needsHotel=True, arrivePrevDay=True, note=" Vegan "
    )

    booking = response.json()
    assert (booking["needsHotel"], booking["arrivePrevDay"], booking["note"]) == (
        True,
        True,
        "Vegan",
    )


async def test_online_seminar_needs_no_hotel(user_client, session):
    seminar = await create_seminar(session, format=SeminarFormat.ONLINE)

    response = await post_booking(user_client, seminar.id, needsHotel=True, arrivePrevDay=True)

    assert (response.json()["needsHotel"], response.json()["arrivePrevDay"]) == (False, False)


@pytest.mark.parametrize("intent", ["reserve", "book"])
async def test_full_seminar_waitlists_with_a_position(user_client, session, intent):
    seminar = await create_seminar(session, capacity=1)
    await create_booking(session, seminar=seminar)
    await create_booking(session, seminar=seminar)

    booking = (await post_booking(user_client, seminar.id, intent=intent)).json()

    assert (booking["status"], booking["waitlistPosition"]) == ("waitlisted", 2)


async def test_duplicate_names_the_existing_booking(user_client, session, user):
    existing = await create_booking(session, user=user)

    response = await post_booking(user_client, existing.seminar_id)

    assert get_error(response) == (409, "duplicate_booking")
    assert response.json()["bookingId"] == str(existing.id)


async def test_booking_again_after_a_cancellation_makes_a_new_row(user_client, session, user):
    cancelled = await create_booking(session, user=user, status=BookingStatus.CANCELLED)

    response = await post_booking(user_client, cancelled.seminar_id)

    assert response.status_code == 201
    assert response.json()["id"] != str(cancelled.id)


async def test_refuses_a_started_seminar(user_client, session):
    seminar = await create_past_seminar(session)

    assert get_error(await post_booking(user_client, seminar.id)) == (409, "seminar_started")


async def test_refuses_a_cancelled_seminar(user_client, session):
    seminar = await create_seminar(session, state=SeminarState.CANCELLED)

    assert get_error(await post_booking(user_client, seminar.id)) == (409, "seminar_cancelled")


async def test_refuses_an_unknown_seminar(user_client):
    assert get_error(await post_booking(user_client, uuid4())) == (404, "seminar_not_found")


async def test_refuses_a_note_over_300_characters(user_client, session):
    seminar = await create_seminar(session)

    response = await post_booking(user_client, seminar.id, note="x" * 301)

    assert [error["field"] for error in response.json()["fieldErrors"]] == ["note"]


async def test_waitlisted_bookings_count_as_open_reservations(user_client, session, user):
    for _ in range(20):
        await create_booking(session, user=user, seminar=await create_seminar(session, capacity=0))

    response = await post_booking(user_client, (await create_seminar(session)).id)

    assert get_error(response) == (409, "reservation_limit_reached")


class TestWithTwentyOpenReservations:
    @pytest.fixture(autouse=True)
    async def reservations(self, session, user):
        return [await create_booking(session, user=user) for _ in range(20)]

    async def test_refuses_another_reservation(self, user_client, session):
        response = await post_booking(user_client, (await create_seminar(session)).id)

        assert get_error(response) == (409, "reservation_limit_reached")

    async def test_accepts_a_firm_booking(self, user_client, session):
        response = await post_booking(
            user_client, (await create_seminar(session)).id, intent="book"
        )

        assert response.status_code == 201

    async def test_still_reports_a_duplicate(self, user_client, reservations):
        response = await post_booking(user_client, reservations[0].seminar_id)

        assert get_error(response) == (409, "duplicate_booking")
