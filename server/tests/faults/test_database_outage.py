import asyncio
import socket

import pytest

from gremio.app import create_app
from tests.bookings.builders import sign_in_new_users
from tests.bookings.database import find_broken_invariants
from tests.catalogue.builders import create_seminar
from tests.faults.retries import book_with_retries, list_booking_ids
from tests.support.servers import create_http_client, serve_app

TERMINATE_API_CONNECTIONS = """
    SELECT pg_terminate_backend(pid, $1) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'gremio'
"""


async def test_dropped_connections_lose_and_duplicate_no_booking(client, session, settings, sql):
    seminar = await create_seminar(session, capacity=20)
    all_headers = await sign_in_new_users(session, settings, 80)

    acknowledged_ids = []
    for booking in asyncio.as_completed(
        [book_with_retries([client], seminar.id, headers) for headers in all_headers]
    ):
        acknowledged_ids.append(await booking)
        if len(acknowledged_ids) % 10 == 1:
            assert await sql.fetch(TERMINATE_API_CONNECTIONS, 0)

    assert sorted(await list_booking_ids(sql)) == sorted(acknowledged_ids)
    assert await find_broken_invariants(sql) == []


async def test_request_after_idle_connections_dropped_succeeds(client, sql):
    await client.get("/seminars")
    await sql.fetch(TERMINATE_API_CONNECTIONS, 5000)

    response = await client.get("/seminars")

    assert response.status_code == 200


@pytest.fixture(params=["tcp", "unix_socket"])
def unreachable_database_url(request, tmp_path):
    # Bound but not listening, so connections are refused.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        yield {
            "tcp": f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/gremio",
            "unix_socket": f"postgresql:///gremio?host={tmp_path}",
        }[request.param]


async def test_api_starts_and_responds_with_503_without_a_database(
    unreachable_database_url, settings, weather_client
):
    app = create_app(
        settings=settings.model_copy(update={"database_url": unreachable_database_url}),
        weather_client=weather_client,
    )

    async with serve_app(app) as url, create_http_client(url) as client:
        response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
