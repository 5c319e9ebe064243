import pytest

from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_past_seminar


@pytest.fixture
async def seminar(session, user):
    """A seminar that `user` has completed."""
    seminar = await create_past_seminar(session)
    await create_booking(session, user=user, seminar=seminar, status="completed")
    return seminar


@pytest.fixture
def upload_file(client, settings, seminar):
    async def upload_file(content, *, filename="photo.jpg", seminar_id=seminar.id, **fields):
        return await client.post(
            f"/seminars/{seminar_id}/media",
            files={"file": (filename, content)},
            data=fields,
            headers={"Authorization": f"Bearer {settings.back_office_token.get_secret_value()}"},
        )

    return upload_file
