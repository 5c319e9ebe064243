import pytest

from tests.accounts.builders import create_user
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_seminar


@pytest.fixture
async def user(session):
    return await create_user(session, profile_unlocked=True)


@pytest.fixture
async def seminar(session):
    return await create_seminar(session)


async def add_participant(session, seminar, *, status="booked", **overrides):
    user = await create_user(session, **{"profile_unlocked": True} | overrides)
    await create_booking(session, user=user, seminar=seminar, status=status)


async def get_participants(client, seminar):
    return await client.get(f"/seminars/{seminar.id}/participants")


def assert_forbidden(response):
    assert (response.status_code, response.json()["code"]) == (403, "participants_forbidden")


async def test_shows_only_name_role_and_employer_of_the_others(user_client, session, user, seminar):
    await create_booking(session, user=user, seminar=seminar, status="booked")
    await add_participant(
        session,
        seminar,
        first_name="Murat",
        last_name="Şahin",
        role="disabilityRep",
        employer="Klinikum",
        profile_bio="Private",
    )

    response = await get_participants(user_client, seminar)

    assert response.json() == [
        {"firstName": "Murat", "lastName": "Şahin", "role": "disabilityRep", "employer": "Klinikum"}
    ]


async def test_omits_locked_unbooked_and_unrelated_users(user_client, session, user, seminar):
    await create_booking(session, user=user, seminar=seminar, status="booked")
    await add_participant(session, seminar, profile_unlocked=False)
    for status in ("reserved", "pendingConfirmation", "cancelled"):
        await add_participant(session, seminar, status=status)
    await add_participant(session, await create_seminar(session))

    assert (await get_participants(user_client, seminar)).json() == []


async def test_sorts_by_last_name(user_client, session, user, seminar):
    await create_booking(session, user=user, seminar=seminar, status="booked")
    for last_name in ("Weber", "Özdemir", "de Vries", "Albers"):
        await add_participant(session, seminar, last_name=last_name)

    response = await get_participants(user_client, seminar)

    assert [row["lastName"] for row in response.json()] == [
        "Albers",
        "de Vries",
        "Özdemir",
        "Weber",
    ]


async def test_forbids_http_caching(user_client, session, user, seminar):
    await create_booking(session, user=user, seminar=seminar, status="booked")

    assert (await get_participants(user_client, seminar)).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("status", "capacity"),
    [("reserved", 2), ("pendingConfirmation", 2), ("waitlisted", 1), ("cancelled", 2)],
)
async def test_a_user_who_is_not_booked_gets_no_names(user_client, session, user, status, capacity):
    seminar = await create_seminar(session, capacity=capacity)
    await add_participant(session, seminar)
    booking = await create_booking(session, user=user, seminar=seminar, status=status)

    assert booking.status == status
    assert_forbidden(await get_participants(user_client, seminar))


async def test_a_locked_user_gets_no_names(user_client, session, user, seminar):
    await create_booking(session, user=user, seminar=seminar, status="booked")
    await add_participant(session, seminar)

    await user_client.put("/me", json={"profileUnlocked": False})

    assert_forbidden(await get_participants(user_client, seminar))


async def test_a_booking_of_another_seminar_gives_no_names(user_client, session, user, seminar):
    await create_booking(session, user=user, status="booked")
    await add_participant(session, seminar)

    assert_forbidden(await get_participants(user_client, seminar))
