import asyncio

import pytest

from gremio.accounts.models import Role
from gremio.documents.service import DocumentKind
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_seminar
from tests.support.pdf import read_pdf_text


async def test_response_is_a_private_attachment_without_user_text(session, request_document):
    seminar = await create_seminar(session, code="BR-1042", title='"\r\nX-Injected: 1')

    response = await request_document("resolution", seminar=seminar)

    assert response.headers["content-type"] == "application/pdf"
    assert response.headers["cache-control"] == "no-store"
    assert (
        response.headers["content-disposition"] == 'attachment; filename="resolution-BR-1042.pdf"'
    )


@pytest.mark.parametrize("status", ["waitlisted", "reserved", "pendingConfirmation", "booked"])
async def test_every_active_booking_has_a_resolution(session, request_document, status):
    seminar = await create_seminar(session, capacity=0 if status == "waitlisted" else 1)

    assert (await request_document("resolution", seminar=seminar, status=status)).is_success


@pytest.mark.parametrize("role", [Role.DISABILITY_REP, Role.OTHER])
async def test_resolution_is_refused_for_a_role_without_one(request_document, role):
    response = await request_document("resolution", user={"role": role})

    assert (response.status_code, response.json()["code"]) == (409, "document_not_for_role")


@pytest.mark.parametrize(
    ("kind", "status"),
    [
        ("certificate", "booked"),
        ("certificate", "cancelled"),
        ("resolution", "cancelled"),
        ("employerNotice", "completed"),
    ],
)
async def test_document_is_refused_in_another_status(request_document, kind, status):
    response = await request_document(kind, status=status)

    assert (response.status_code, response.json()["code"]) == (409, "document_not_for_status")


@pytest.mark.parametrize("kind", DocumentKind)
async def test_another_users_booking_is_not_found(session, user_client, kind):
    booking = await create_booking(session)

    response = await user_client.get(f"/bookings/{booking.id}/documents/{kind}")

    assert (response.status_code, response.json()["code"]) == (404, "booking_not_found")


async def test_concurrent_requests_get_complete_documents(session, user, user_client):
    path = f"/bookings/{(await create_booking(session, user=user)).id}/documents/resolution"

    responses = await asyncio.gather(*(user_client.get(path) for _ in range(10)))

    assert all("Anna Becker" in read_pdf_text(response.content) for response in responses)
