import socket
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.back_office import CONFIRMATION_DELAY, confirm_new_bookings
from dev.database import DatabaseSetupError, prepare_database
from tests.bookings.builders import create_booking
from tests.support.servers import create_http_client, serve_app
from tests.support.waiting import wait_until


@pytest.fixture
async def dev_client(settings):
    app = create_dev_app(settings=settings, auto_confirm=False)
    async with serve_app(app) as url, create_http_client(url) as client:
        yield client


@pytest.mark.parametrize(
    ("status", "age", "expected"),
    [
        ("pendingConfirmation", CONFIRMATION_DELAY * 2, "booked"),
        ("pendingConfirmation", timedelta(minutes=-1), "pendingConfirmation"),
        ("pendingConfirmation", timedelta(hours=2), "pendingConfirmation"),
        ("reserved", CONFIRMATION_DELAY * 2, "reserved"),
    ],
    ids=["due", "not yet due", "from before the start", "not pending"],
)
async def test_the_back_office_confirms_due_bookings(engine, session, sql, status, age, expected):
    now = datetime.now(UTC)
    await create_booking(session, status=status, updated_at=now - age)

    await confirm_new_bookings(engine=engine, since=now - timedelta(hours=1))

    assert await sql.fetchval("SELECT status FROM booking") == expected


async def test_a_queued_mail_reaches_the_mailbox(dev_client, user):
    async def list_mails():
        return (await dev_client.get("/dev/mailbox", params={"to": user.email})).json()

    await dev_client.post("/auth/reset", json={"email": user.email})

    [mail] = await wait_until(list_mails)
    assert "/auth/reset/confirm?token=" in mail["text"]


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://127.0.0.1:5173", True), ("https://site.example", False)]
)
async def test_cors_allows_loopback_origins_only(dev_client, origin, is_allowed):
    response = await dev_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


async def test_the_production_app_has_no_mailbox(client):
    assert (await client.get("/dev/mailbox")).status_code == 404


async def test_an_unreachable_database_names_the_fix_without_the_password():
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        url = f"postgresql://gremio:secret@127.0.0.1:{unlistening_socket.getsockname()[1]}/gremio"

        with pytest.raises(DatabaseSetupError, match="Start PostgreSQL") as error:
            await prepare_database(url, reset=False)

    assert "secret" not in str(error.value)


async def test_a_missing_role_is_named(database_url):
    url = make_url(database_url).set(username="gremio_missing_role")

    with pytest.raises(DatabaseSetupError, match=r"(?s)gremio_missing_role.*\brole\b"):
        await prepare_database(url.render_as_string(hide_password=False), reset=False)


async def test_a_malformed_url_names_the_expected_form():
    with pytest.raises(DatabaseSetupError, match="postgresql://user:password@host"):
        await prepare_database("gremio_dev", reset=False)
