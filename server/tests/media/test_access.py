import time

import asyncpg
import httpx
import pytest

from gremio.media.signing import VALIDITY_SECONDS, compute_signature
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_past_seminar
from tests.media.files import PDF_CONTENT, build_image

EXTERNAL_URL = "https://photos.example/1.jpg?size=full"
INSERT_PHOTO = "INSERT INTO media (seminar_id, kind, url) VALUES ($1, 'photo', $2)"


async def list_media(client, seminar):
    return await client.get(f"/seminars/{seminar.id}/media")


@pytest.fixture
async def signed_url(upload_file):
    return httpx.URL((await upload_file(PDF_CONTENT)).json()["url"])


async def test_lists_uploads_in_order(user_client, seminar, upload_file):
    await upload_file(build_image())
    await upload_file(PDF_CONTENT)

    response = await list_media(user_client, seminar)

    assert [media["kind"] for media in response.json()] == ["photo", "flipchart"]


async def test_passes_on_an_external_url_inserted_by_sql(user_client, sql, seminar):
    await sql.execute(INSERT_PHOTO, seminar.id, EXTERNAL_URL)

    [media] = (await list_media(user_client, seminar)).json()

    assert (media["url"], media["thumbUrl"]) == (EXTERNAL_URL, None)


async def test_hides_media_until_it_is_published(user_client, sql, seminar):
    await sql.execute(INSERT_PHOTO, seminar.id, EXTERNAL_URL)
    await sql.execute("UPDATE media SET published_at = now() + interval '1 hour'")

    assert (await list_media(user_client, seminar)).json() == []


async def test_hides_the_media_of_other_seminars(user_client, session, sql, seminar):
    await sql.execute(INSERT_PHOTO, (await create_past_seminar(session)).id, EXTERNAL_URL)

    assert (await list_media(user_client, seminar)).json() == []


@pytest.mark.usefixtures("seminar")
@pytest.mark.parametrize("status", ["reserved", "pendingConfirmation", "booked", "cancelled"])
async def test_requires_an_own_completed_booking_of_the_seminar(user_client, session, user, status):
    other_seminar = await create_past_seminar(session)
    await create_booking(session, seminar=other_seminar, status="completed")
    await create_booking(session, seminar=other_seminar, user=user, status=status)

    response = await list_media(user_client, other_seminar)

    assert (response.status_code, response.json()["code"]) == (403, "media_forbidden")


@pytest.mark.parametrize("url", ["../other.pdf", "/srv/other.pdf", "ftp://photos.example/1.jpg"])
async def test_the_table_refuses_other_locations(sql, seminar, url):
    with pytest.raises(asyncpg.CheckViolationError):
        await sql.execute(INSERT_PHOTO, seminar.id, url)


async def test_a_url_expires_within_two_hours(signed_url):
    assert 0 < int(signed_url.params["expires"]) - time.time() <= 2 * VALIDITY_SECONDS


async def test_an_expired_url_is_403(client, settings, signed_url):
    expires = int(time.time()) - 1
    file_name = signed_url.path.removeprefix("/media/")
    signature = compute_signature(settings=settings, file_name=file_name, expires=expires)

    response = await client.get(signed_url, params={"expires": expires, "signature": signature})

    assert (response.status_code, response.json()["code"]) == (403, "invalid_media_url")


@pytest.mark.parametrize(("name", "value"), [("expires", 2**40), ("signature", "ü" * 64)])
async def test_an_altered_parameter_is_403(client, signed_url, name, value):
    assert (await client.get(signed_url.copy_set_param(name, value))).status_code == 403


async def test_a_signature_is_valid_for_one_file_only(client, signed_url, upload_file):
    photo_url = httpx.URL((await upload_file(build_image())).json()["url"])

    assert (await client.get(photo_url.copy_with(query=signed_url.query))).status_code == 403


async def test_a_deleted_file_is_404(client, settings, signed_url):
    (settings.media_directory / signed_url.path.removeprefix("/media/")).unlink()

    response = await client.get(signed_url)

    assert (response.status_code, response.json()["code"]) == (404, "media_file_not_found")
