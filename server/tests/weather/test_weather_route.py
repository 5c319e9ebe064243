import asyncio
from uuid import uuid4

import pytest
from starlette.responses import Response

from gremio.weather.open_meteo import OpenMeteoClient
from tests.catalogue.builders import create_seminar, create_venue
from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until


@pytest.fixture
def weather_client(forecast_server):
    return OpenMeteoClient(forecast_server.url, timeout_seconds=WAIT_TIMEOUT_SECONDS)


async def test_returns_the_forecast_at_the_venue(client, session, forecast_server):
    seminar = await create_seminar(session, venue=await create_venue(session, lat=48.1, lng=11.6))

    response = await client.get(f"/seminars/{seminar.id}/weather")

    [query] = forecast_server.queries
    assert (query["latitude"], query["longitude"]) == ("48.1", "11.6")
    assert response.json() == [
        {"date": "2027-01-11", "minC": 1.2, "maxC": 6.4, "condition": "rain"},
        {"date": "2027-01-12", "minC": -3.5, "maxC": 2.0, "condition": "clear"},
    ]


async def test_an_online_seminar_has_no_forecast(client, session):
    seminar = await create_seminar(session, format="online")

    assert (await client.get(f"/seminars/{seminar.id}/weather")).json() == []


async def test_an_unknown_seminar_is_404(client):
    response = await client.get(f"/seminars/{uuid4()}/weather")

    assert (response.status_code, response.json()["code"]) == (404, "seminar_not_found")


async def test_a_failure_is_503(client, session, forecast_server):
    seminar = await create_seminar(session)
    forecast_server.error_response = Response(status_code=500)

    response = await client.get(f"/seminars/{seminar.id}/weather")

    assert (response.status_code, response.json()["code"]) == (503, "weather_unavailable")


async def test_a_hanging_server_holds_no_database_connection(
    client, session, settings, forecast_server
):
    seminar = await create_seminar(session)
    forecast_server.may_respond.clear()
    request_count = settings.database_pool_size * 2

    async with asyncio.TaskGroup() as tasks:
        for _ in range(request_count):
            tasks.create_task(client.get(f"/seminars/{seminar.id}/weather"))
        await wait_until(lambda: len(forecast_server.queries) == request_count)
        detail_response = await client.get(f"/seminars/{seminar.id}")
        forecast_server.may_respond.set()

    assert detail_response.status_code == 200
