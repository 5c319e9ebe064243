from uuid import uuid4

import pytest

from gremio.media.processing import MAX_FILE_BYTES
from tests.media.files import PDF_CONTENT, build_image, open_image


async def test_a_photo_is_served_with_its_thumbnail(client, upload_file):
    response = await upload_file(build_image(size=(1280, 960), image_format="PNG"))

    photo, thumbnail = [await client.get(response.json()[key]) for key in ("url", "thumbUrl")]
    assert (response.status_code, response.json()["kind"]) == (201, "photo")
    assert photo.headers["Content-Type"] == "image/jpeg"
    assert [open_image(file.content).width for file in (photo, thumbnail)] == [1280, 640]


async def test_a_flipchart_at_the_size_limit_is_served_unchanged(client, upload_file):
    content = PDF_CONTENT.ljust(MAX_FILE_BYTES)

    download = await client.get((await upload_file(content)).json()["url"])

    assert download.headers["Content-Type"] == "application/pdf"
    assert download.content == content


@pytest.mark.parametrize(
    ("title", "expected"), [(" Day 1 ", "Day 1"), ("", "Kündigung, Tag 2")], ids=["given", "blank"]
)
async def test_a_flipchart_has_a_title(upload_file, title, expected):
    response = await upload_file(PDF_CONTENT, filename="Kündigung, Tag 2.pdf", title=title)

    assert response.json()["title"] == expected


async def test_a_repeated_upload_returns_the_existing_row(upload_file):
    first = (await upload_file(PDF_CONTENT, title="Day 1")).json()

    second = (await upload_file(PDF_CONTENT)).json()

    assert (second["id"], second["title"]) == (first["id"], "Day 1")


async def test_a_repeated_upload_can_correct_the_title(upload_file):
    await upload_file(PDF_CONTENT, title="Dya 1")

    assert (await upload_file(PDF_CONTENT, title="Day 1")).json()["title"] == "Day 1"


async def test_the_filename_does_not_choose_the_path(upload_file, settings, tmp_path):
    await upload_file(PDF_CONTENT, filename="../outside.pdf")

    assert [path.parent for path in tmp_path.rglob("*.pdf")] == [settings.media_directory]


@pytest.mark.parametrize(
    ("content", "status_code"),
    [(b"plain text", 415), (PDF_CONTENT.ljust(MAX_FILE_BYTES + 1024**2), 413)],
    ids=["unsupported", "too large"],
)
async def test_a_refused_file_stores_nothing(upload_file, settings, sql, content, status_code):
    response = await upload_file(content)

    assert response.status_code == status_code
    assert await sql.fetchval("SELECT count(*) FROM media") == 0
    assert not settings.media_directory.exists()


async def test_an_unknown_seminar_is_404(upload_file):
    response = await upload_file(PDF_CONTENT, seminar_id=uuid4())

    assert (response.status_code, response.json()["code"]) == (404, "seminar_not_found")


async def test_a_missing_token_is_401(client, seminar):
    response = await client.post(f"/seminars/{seminar.id}/media", files={"file": PDF_CONTENT})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_back_office_token")


async def test_a_user_token_is_401(user_client, seminar):
    response = await user_client.post(f"/seminars/{seminar.id}/media", files={"file": PDF_CONTENT})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_back_office_token")
