from uuid import uuid4

import pytest

from gremio.catalogue.models import SeminarFormat, SeminarState
from tests.bookings.builders import create_booking
from tests.catalogue.builders import (
    create_past_seminar,
    create_seminar,
    create_speaker,
    create_topic,
)


async def test_detail_has_hotel_venue_speakers_and_free_places(client, session):
    seminar = await create_seminar(session, capacity=18)
    await create_speaker(session, seminar=seminar, name="Dr. Jana Vogt")
    await create_speaker(session, name="Speaker of another seminar")
    await create_booking(session, seminar=seminar)

    detail = (await client.get(f"/seminars/{seminar.id}")).json()

    assert detail["hotel"]["name"] == "Hotel am Alsterkanal"
    assert detail["venue"]["city"] == "Hamburg"
    assert [speaker["name"] for speaker in detail["speakers"]] == ["Dr. Jana Vogt"]
    assert detail["freePlaces"] == 17


async def test_detail_never_has_the_online_link(client, session):
    seminar = await create_seminar(
        session, format=SeminarFormat.ONLINE, online_link="https://meet.example/room"
    )

    response = await client.get(f"/seminars/{seminar.id}")

    assert response.json()["hotel"] is None
    assert "meet.example" not in response.text


async def test_past_seminar_leads_to_upcoming_dates_of_its_course(client, session):
    topic = await create_topic(session)
    past = await create_past_seminar(session, topic=topic)
    expected = await create_seminar(session, topic=topic)
    await create_seminar(session, topic=topic, state=SeminarState.CANCELLED)
    await create_seminar(session, topic=topic, title="Another course")
    await create_seminar(session)

    detail = (await client.get(f"/seminars/by-code/{past.code}")).json()

    assert [item["code"] for item in detail["alternativeSeminars"]] == [expected.code]


async def test_seminar_is_not_its_own_alternative(client, session):
    seminar = await create_seminar(session)

    detail = (await client.get(f"/seminars/{seminar.id}")).json()

    assert detail["alternativeSeminars"] == []


@pytest.mark.parametrize(
    "code", ["BR-1042", "br-1042", " BR - 1042 ", "BR–1042", "BR‑1042", "br1042"]
)
async def test_code_is_accepted_as_people_type_it(client, session, code):
    await create_seminar(session, code="BR-1042")

    response = await client.get(f"/seminars/by-code/{code}")

    assert response.json()["code"] == "BR-1042"


@pytest.mark.parametrize(
    "path", ["by-code/XX-999", "by-code/media", str(uuid4())], ids=["code", "malformed", "id"]
)
async def test_unknown_seminar_is_404(client, path):
    response = await client.get(f"/seminars/{path}")

    assert (response.status_code, response.json()["code"]) == (404, "seminar_not_found")
