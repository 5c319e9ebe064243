import logging

import pytest
from sqlmodel import update

from gremio.accounts.models import UserAccount
from gremio.dependencies import DatabaseSession
from tests.accounts.builders import PASSWORD, create_user
from tests.support.servers import create_http_client
from tests.support.sockets import connect_socket
from tests.support.waiting import wait_until

EMAIL = "anna.becker@example.org"
HOTEL_NOTES = "Wheelchair user.\n\nGround floor, please."


@pytest.fixture
def app(app):
    @app.post("/violate-constraint")
    async def violate_constraint(session: DatabaseSession):
        await session.exec(update(UserAccount).values(company_postcode="invalid"))

    return app


@pytest.fixture
async def live_client(server_url, caplog):
    # The test's own client would log its URLs.
    caplog.set_level(logging.WARNING, "httpx")
    caplog.set_level(logging.INFO)
    async with create_http_client(server_url) as client:
        yield client


async def test_signing_in_logs_no_password_token_or_address(
    live_client, server_url, session, caplog
):
    await create_user(session, email=EMAIL, password=PASSWORD)

    tokens = (
        await live_client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD})
    ).json()
    async with connect_socket(server_url, tokens["accessToken"]):
        await live_client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})

    assert "POST /auth/refresh" in caplog.text
    assert [secret for secret in (EMAIL, PASSWORD, *tokens.values()) if secret in caplog.text] == []


async def test_access_log_has_no_query_string(live_client, caplog):
    await live_client.get("/auth/verify", params={"token": "one-time-secret"})

    assert "GET /auth/verify" in caplog.text
    assert "one-time-secret" not in caplog.text


async def test_traceback_of_a_database_error_quotes_no_row(live_client, session, caplog):
    await create_user(session, email=EMAIL, hotel_notes=HOTEL_NOTES)

    await live_client.post("/violate-constraint")

    await wait_until(lambda: "user_account_company_postcode_check" in caplog.text)
    assert [value for value in (EMAIL, "Becker", "Ground floor") if value in caplog.text] == []
