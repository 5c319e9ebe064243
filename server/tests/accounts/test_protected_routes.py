"""Tries every route of the OpenAPI document, so a new route is covered or must be listed."""

import pytest

from gremio.openapi import build_openapi_document
from gremio.watchlist.models import WatchItem
from tests.accounts.builders import create_user, sign_in
from tests.bookings.builders import create_booking
from tests.support.rows import save_row

PUBLIC_ROUTES = {
    "GET /glossary",
    "GET /health",
    "GET /media/{file_name}",
    "GET /provider",
    "GET /seminars",
    "GET /seminars/by-code/{code}",
    "GET /seminars/{seminar_id}",
    "GET /seminars/{seminar_id}/weather",
    "GET /topics",
    "GET /venues",
    "POST /auth/login",
    "POST /auth/logout",
    "POST /auth/refresh",
    "POST /auth/register",
    "POST /auth/reset",
    "POST /feedback",
    "POST /watchlist/lookup",
}
PROTECTED_ROUTES = [
    route
    for path, operations in build_openapi_document()["paths"].items()
    for method in operations
    if (route := f"{method.upper()} {path}") not in PUBLIC_ROUTES
]
WRONG_USER_STATUSES = {
    "GET /seminars/{seminar_id}/participants": 403,
    "GET /seminars/{seminar_id}/media": 403,
    "POST /seminars/{seminar_id}/media": 401,
} | {route: 404 for route in PROTECTED_ROUTES if "{booking_id}" in route}


@pytest.fixture
async def owner(session):
    return await create_user(session, last_name="Eigentümerin", profile_unlocked=True)


@pytest.fixture
async def booking(session, owner):
    booking = await create_booking(session, user=owner, status="booked", note="Private note")
    await save_row(session, WatchItem(user_id=owner.id, seminar_id=booking.seminar_id))
    return booking


@pytest.fixture
def send_request(client, booking):
    async def send_request(route, headers=None):
        method, template = route.split()
        path = template.format(
            booking_id=booking.id, seminar_id=booking.seminar_id, kind="resolution"
        )
        return await client.request(method, path, json={}, headers=headers)

    return send_request


async def read_owner_rows(sql, owner):
    return [
        await sql.fetch(f"SELECT * FROM {table} WHERE {column} = $1", owner.id)
        for table, column in [
            ("user_account", "id"),
            ("booking", "user_id"),
            ("watch_item", "user_id"),
        ]
    ]


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
async def test_signed_out_request_gets_401(send_request, route):
    assert (await send_request(route)).status_code == 401


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
async def test_ended_login_session_gets_401(session, settings, sql, owner, send_request, route):
    headers = await sign_in(session, settings, owner)
    await sql.execute("DELETE FROM login_session")

    assert (await send_request(route, headers)).status_code == 401


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
async def test_wrong_user_neither_reads_nor_changes_the_owners_data(
    session, settings, sql, owner, booking, send_request, route
):
    headers = await sign_in(session, settings, await create_user(session, profile_unlocked=True))
    rows_before = await read_owner_rows(sql, owner)

    response = await send_request(route, headers)

    if route in WRONG_USER_STATUSES:
        assert response.status_code == WRONG_USER_STATUSES[route]
    for value in (owner.last_name, booking.note, str(booking.seminar_id)):
        assert value not in response.text
    assert await read_owner_rows(sql, owner) == rows_before
