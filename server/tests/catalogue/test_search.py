from datetime import UTC, datetime

import pytest

from gremio.catalogue.models import SeminarFormat, SeminarState
from gremio.catalogue.search import PAGE_SIZE
from tests.catalogue.builders import (
    create_hotel,
    create_past_seminar,
    create_seminar,
    create_topic,
    create_venue,
    get_time_in_days,
)


async def search_codes(client, **params):
    response = await client.get("/seminars", params=params)
    assert response.status_code == 200
    page = response.json()
    assert page["totalCount"] == len(page["items"])
    return [item["code"] for item in page["items"]]


async def test_lists_seminars_by_start(client, session):
    later = await create_seminar(session, start_at=get_time_in_days(20))
    earlier = await create_seminar(session, start_at=get_time_in_days(10))

    assert await search_codes(client) == [earlier.code, later.code]


async def test_omits_past_and_cancelled_seminars(client, session):
    await create_past_seminar(session)
    await create_seminar(session, state=SeminarState.CANCELLED)

    assert await search_codes(client) == []


async def test_filters_by_topic(client, session):
    expected = await create_seminar(session)
    await create_seminar(session)

    assert await search_codes(client, topic=str(expected.topic_id)) == [expected.code]


async def test_filters_by_several_venues(client, session):
    venues = [await create_venue(session, city=city) for city in ("Hamburg", "Munich", "Bonn")]
    seminars = [await create_seminar(session, venue=venue) for venue in venues]
    await create_seminar(session, format=SeminarFormat.ONLINE)

    codes = await search_codes(client, venues=[str(venue.id) for venue in venues[:2]])

    assert codes == [seminar.code for seminar in seminars[:2]]


async def test_filters_by_format(client, session):
    await create_seminar(session)
    online = await create_seminar(session, format=SeminarFormat.ONLINE)

    assert await search_codes(client, format="online") == [online.code]


async def test_date_range_covers_whole_days_in_berlin(client, session):
    # In July, midnight in Berlin is 22:00 UTC.
    for code, day, hour, minute in [
        ("TS-100", 9, 21, 59),
        ("TS-101", 9, 22, 0),
        ("TS-102", 11, 21, 59),
        ("TS-103", 11, 22, 0),
    ]:
        await create_seminar(
            session, code=code, start_at=datetime(2090, 7, day, hour, minute, tzinfo=UTC)
        )

    codes = await search_codes(client, **{"from": "2090-07-10", "to": "2090-07-11"})

    assert codes == ["TS-101", "TS-102"]


@pytest.mark.parametrize("query", ["münchen", "MÜNCHEN", "Muenchen", "munchen", "mu\u0308nchen"])
async def test_text_ignores_case_and_umlaut_spelling(client, session, query):
    expected = await create_seminar(session, venue=await create_venue(session, city="München"))
    await create_seminar(session)

    assert await search_codes(client, q=query) == [expected.code]


@pytest.mark.parametrize(
    "query",
    [
        "schutz",
        "KUENDIGUNG",
        "massnahme",
        "wirtschaft",
        "br–1042",
        "BR 1042",
        "„Kündigung“, Hamburg",
    ],
)
async def test_text_matches_inside_title_content_topic_and_code(client, session, query):
    await create_seminar(
        session,
        code="BR-1042",
        title="Kündigungsschutzrecht",
        content_text="Personelle Einzelmaßnahmen",
        topic=await create_topic(session, name="Betriebswirtschaft"),
    )
    await create_seminar(session)

    assert await search_codes(client, q=query) == ["BR-1042"]


async def test_text_requires_every_term(client, session):
    expected = await create_seminar(session, title="Dismissal hearing")
    await create_seminar(session, title="Dismissal protection")

    assert await search_codes(client, q="hearing dismissal") == [expected.code]


@pytest.mark.parametrize("query", ["%", "_", "\\", "c%s"])
async def test_text_has_no_wildcards(client, session, query):
    await create_seminar(session)

    assert await search_codes(client, q=query) == []


async def test_long_text_is_matched_by_its_longest_words(client, session):
    expected = await create_seminar(session, title="A b c d e f g h i dismissal")
    await create_seminar(session, title="A b c d e f g h i")

    assert await search_codes(client, q=expected.title) == [expected.code]


async def test_text_follows_an_edit(client, session, sql):
    seminar = await create_seminar(session, title="Shift work")

    await sql.execute("UPDATE seminar SET title = 'Remote work'")

    assert await search_codes(client, q="remote") == [seminar.code]
    assert await search_codes(client, q="shift") == []


async def test_pages_list_each_seminar_once_when_starts_are_equal(client, session):
    shared = {
        "topic": await create_topic(session),
        "hotel": await create_hotel(session),
        "start_at": get_time_in_days(5),
    }
    seminars = [await create_seminar(session, **shared) for _ in range(PAGE_SIZE + 1)]

    first = (await client.get("/seminars")).json()
    second = (await client.get("/seminars", params={"cursor": first["nextCursor"]})).json()

    codes = [item["code"] for item in first["items"] + second["items"]]
    assert sorted(codes) == [seminar.code for seminar in seminars]
    assert (len(first["items"]), first["totalCount"]) == (PAGE_SIZE, PAGE_SIZE + 1)
    assert (second["nextCursor"], second["totalCount"]) == (None, None)


@pytest.mark.parametrize(
    ("field", "value"), [("cursor", "nonsense"), ("to", "9999-12-31"), ("q", "a\0"), ("topic", "1")]
)
async def test_invalid_parameter_is_a_field_error(client, field, value):
    response = await client.get("/seminars", params={field: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]
