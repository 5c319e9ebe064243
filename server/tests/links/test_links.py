from datetime import UTC, datetime

import pytest

from tests.catalogue.builders import create_past_seminar, create_seminar, create_topic

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


async def get_page_text(client, seminar):
    return (await client.get(f"/s/{seminar.code}", params={"lang": "en"})).text


async def test_the_page_links_to_the_app_with_the_stored_code(client, session):
    await create_seminar(session, code="BR-1042")

    response = await client.get("/s/br–1042")

    assert 'href="gremio://seminars/BR-1042"' in response.text


async def test_the_page_shows_berlin_time(client, session):
    seminar = await create_seminar(session, start_at=datetime(2099, 3, 30, 7, tzinfo=UTC))

    assert "30 March 2099, 09:00" in await get_page_text(client, seminar)


@pytest.mark.parametrize(
    ("header", "expected"), [("de-DE", "18 Plätze frei"), ("en-GB,de;q=0.5", "18 places free")]
)
async def test_the_page_follows_the_browser_language(client, session, header, expected):
    seminar = await create_seminar(session)

    response = await client.get(f"/s/{seminar.code}", headers={"Accept-Language": header})

    assert expected in response.text


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"capacity": 1}, "Only 1 place left"),
        ({"capacity": 0}, "Full · waitlist open"),
        ({"state": "cancelled"}, "Cancelled"),
    ],
)
async def test_the_page_shows_the_availability(client, session, overrides, expected):
    assert expected in await get_page_text(client, await create_seminar(session, **overrides))


async def test_a_past_seminar_leads_to_its_current_dates(client, session):
    topic = await create_topic(session)
    upcoming = await create_seminar(session, topic=topic)

    text = await get_page_text(client, await create_past_seminar(session, topic=topic))

    assert "Booking has closed" in text
    assert f'href="{upcoming.code}?lang=en"' in text


async def test_the_page_omits_the_join_link(client, session):
    seminar = await create_seminar(session, format="online", online_link="https://meet.example/1")

    text = await get_page_text(client, seminar)

    assert "<dd>Online</dd>" in text
    assert "meet.example" not in text


async def test_the_page_escapes_markup(client, session):
    markup = '"><b>bold</b>'
    seminar = await create_seminar(session, title=markup, content_text=markup, agenda_text=markup)

    text = await get_page_text(client, seminar)

    assert "<b>" not in text
    assert "&lt;b&gt;bold" in text


async def test_the_page_links_to_a_configured_store(client, session, settings):
    settings.play_store_url = "https://store.example/gremio"

    text = await get_page_text(client, await create_seminar(session))

    assert 'href="https://store.example/gremio"' in text
    assert "App Store" not in text


@pytest.mark.parametrize("code", ["BR-9999", "nonsense", "%00"])
async def test_an_unknown_code_gets_a_404_page(client, code):
    response = await client.get(f"/s/{code}")

    assert response.status_code == 404
    assert "Seminar nicht gefunden" in response.text


async def test_universal_links_cover_only_shared_seminars(client, settings):
    settings.apple_team_id = "ABCDE12345"

    response = await client.get(APPLE_PATH)

    assert response.headers["Content-Type"] == "application/json"
    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.app.gremio"], "components": [{"/": "/s/*"}]}
    ]


async def test_app_links_name_the_package_and_its_certificates(client, settings):
    settings.android_certificate_fingerprints = ["ab:01", "CD:02"]

    [statement] = (await client.get(ANDROID_PATH)).json()

    assert statement["relation"] == ["delegate_permission/common.handle_all_urls"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.gremio",
        "sha256_cert_fingerprints": ["AB:01", "CD:02"],
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_an_unconfigured_association_file_is_404(client, path):
    assert (await client.get(path)).status_code == 404
