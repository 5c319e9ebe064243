import asyncio
from datetime import datetime
from unittest.mock import Mock

import pytest
from starlette.responses import Response

from gremio.berlin_time import BERLIN
from gremio.weather.cache import FAILURE_TTL_SECONDS, FORECAST_TTL_SECONDS, CachedWeatherClient
from gremio.weather.errors import WeatherUnavailableError
from gremio.weather.open_meteo import OpenMeteoClient

HAMBURG = {"latitude": 53.55, "longitude": 9.99}
MIDNIGHT = datetime(2027, 1, 11, tzinfo=BERLIN).timestamp()


@pytest.fixture
def clock():
    return Mock(return_value=MIDNIGHT)


@pytest.fixture
def cache(forecast_server, clock):
    return CachedWeatherClient(OpenMeteoClient(forecast_server.url), get_time=clock)


async def fail_once(cache, forecast_server):
    forecast_server.error_response = Response(status_code=503)
    with pytest.raises(WeatherUnavailableError):
        await cache.fetch_forecast(**HAMBURG)
    forecast_server.error_response = None


async def test_concurrent_callers_share_one_request(cache, forecast_server):
    await asyncio.gather(*(cache.fetch_forecast(**HAMBURG) for _ in range(10)))

    assert len(forecast_server.queries) == 1


async def test_each_position_has_its_own_entry(cache, forecast_server):
    await cache.fetch_forecast(**HAMBURG)
    await cache.fetch_forecast(latitude=48.14, longitude=11.58)

    assert [query["latitude"] for query in forecast_server.queries] == ["53.55", "48.14"]


@pytest.mark.parametrize(
    ("age_seconds", "request_count"), [(FORECAST_TTL_SECONDS - 1, 1), (FORECAST_TTL_SECONDS, 2)]
)
async def test_a_forecast_expires(cache, forecast_server, clock, age_seconds, request_count):
    await cache.fetch_forecast(**HAMBURG)
    clock.return_value += age_seconds

    await cache.fetch_forecast(**HAMBURG)

    assert len(forecast_server.queries) == request_count


async def test_no_forecast_is_kept_past_midnight(cache, forecast_server, clock):
    for timestamp in (MIDNIGHT - 1, MIDNIGHT):
        clock.return_value = timestamp
        await cache.fetch_forecast(**HAMBURG)

    assert len(forecast_server.queries) == 2


async def test_a_recent_failure_is_repeated_without_a_request(cache, forecast_server):
    await fail_once(cache, forecast_server)

    with pytest.raises(WeatherUnavailableError):
        await cache.fetch_forecast(**HAMBURG)


async def test_recovers_after_a_failure(cache, forecast_server, clock):
    await fail_once(cache, forecast_server)
    clock.return_value += FAILURE_TTL_SECONDS

    assert len(await cache.fetch_forecast(**HAMBURG)) == 2
