from gremio.catalogue.models import SeminarState
from tests.catalogue.builders import create_past_seminar, create_seminar, create_topic, create_venue


async def test_topics_are_sorted_by_name(client, session):
    await create_topic(session, name="Working time")
    await create_topic(session, name="Labour law")

    topics = (await client.get("/topics")).json()

    assert [topic["name"] for topic in topics] == ["Labour law", "Working time"]


async def test_venues_count_their_upcoming_seminars(client, session):
    await create_venue(session, city="Bonn")
    venue = await create_venue(session, city="Hamburg")
    await create_seminar(session, venue=venue)
    await create_seminar(session, venue=venue)
    await create_past_seminar(session, venue=venue)
    await create_seminar(session, venue=venue, state=SeminarState.CANCELLED)

    venues = (await client.get("/venues")).json()

    assert {item["city"]: item["upcomingSeminarCount"] for item in venues} == {
        "Bonn": 0,
        "Hamburg": 2,
    }


async def test_unchanged_list_is_304(client, session):
    await create_topic(session)
    etag = (await client.get("/topics")).headers["ETag"]

    response = await client.get("/topics", headers={"If-None-Match": f"W/{etag}"})

    assert (response.status_code, response.content) == (304, b"")


async def test_changed_list_is_sent_again(client, session):
    etag = (await client.get("/topics")).headers["ETag"]
    await create_topic(session)

    response = await client.get("/topics", headers={"If-None-Match": etag})

    assert len(response.json()) == 1


async def test_provider_comes_from_the_settings(client, settings):
    provider = (await client.get("/provider")).json()

    assert provider["name"] == settings.provider_name
    assert provider["cancellationTerms"]["de"] == settings.provider_cancellation_terms_de
