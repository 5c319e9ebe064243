import pytest

from tests.accounts.builders import create_user, sign_in
from tests.bookings.builders import create_booking
from tests.support.pdf import read_pdf_text


@pytest.fixture
def request_document(client, session, settings):
    async def request_document(kind, *, user=None, seminar=None, **booking):
        booking.setdefault("status", "completed" if kind == "certificate" else "reserved")
        user = await create_user(session, **user or {})
        row = await create_booking(session, user=user, seminar=seminar, **booking)
        headers = await sign_in(session, settings, user)
        return await client.get(f"/bookings/{row.id}/documents/{kind}", headers=headers)

    return request_document


@pytest.fixture
def fetch_text(request_document):
    async def fetch_text(kind, **options):
        return read_pdf_text((await request_document(kind, **options)).raise_for_status().content)

    return fetch_text
