import socket

import pytest
from starlette.responses import HTMLResponse, JSONResponse

from gremio.weather.errors import WeatherUnavailableError
from gremio.weather.open_meteo import OpenMeteoClient


async def fetch_forecast(url, **options):
    return await OpenMeteoClient(url, **options).fetch_forecast(latitude=50.94, longitude=6.96)


async def test_requests_five_berlin_days_and_keeps_the_api_key(forecast_server):
    await fetch_forecast(f"{forecast_server.url}?apikey=secret")

    assert forecast_server.queries == [
        {
            "apikey": "secret",
            "latitude": "50.94",
            "longitude": "6.96",
            "daily": "weather_code,temperature_2m_max,temperature_2m_min",
            "timezone": "Europe/Berlin",
            "forecast_days": "5",
        }
    ]


@pytest.mark.parametrize(
    ("code", "expected"),
    [
        (1, "clear"),
        (2, "partlyCloudy"),
        (3, "cloudy"),
        (48, "fog"),
        (57, "drizzle"),
        (82, "rain"),
        (85, "snow"),
        (99, "thunderstorm"),
        (42, "unknown"),
        (None, "unknown"),
    ],
)
async def test_maps_the_weather_code(forecast_server, code, expected):
    forecast_server.daily["weather_code"][0] = code

    assert (await fetch_forecast(forecast_server.url))[0].condition == expected


@pytest.mark.parametrize("series", ["temperature_2m_min", "temperature_2m_max"])
async def test_skips_a_day_with_a_null_temperature(forecast_server, series):
    forecast_server.daily[series][0] = None

    assert [str(day.date) for day in await fetch_forecast(forecast_server.url)] == ["2027-01-12"]


@pytest.mark.parametrize("minimums", [[None, None], [1.2]], ids=["all null", "too short"])
async def test_an_unusable_series_is_unavailable(forecast_server, minimums):
    forecast_server.daily["temperature_2m_min"] = minimums

    with pytest.raises(WeatherUnavailableError):
        await fetch_forecast(forecast_server.url)


@pytest.mark.parametrize(
    "response",
    [
        JSONResponse({"error": True, "reason": "Daily limit exceeded"}, 429),
        HTMLResponse("<h1>Maintenance</h1>"),
        JSONResponse({}),
    ],
    ids=["error status", "not JSON", "no daily series"],
)
async def test_a_bad_response_is_unavailable(forecast_server, response):
    forecast_server.error_response = response

    with pytest.raises(WeatherUnavailableError):
        await fetch_forecast(forecast_server.url)


async def test_a_failure_is_logged_without_the_api_key(forecast_server, caplog):
    forecast_server.error_response = JSONResponse({"error": True}, 503)

    with pytest.raises(WeatherUnavailableError):
        await fetch_forecast(f"{forecast_server.url}?apikey=secret")

    assert caplog.messages == ["The weather server responded with 503"]


async def test_a_hanging_server_times_out(forecast_server):
    forecast_server.may_respond.clear()

    with pytest.raises(WeatherUnavailableError):
        await fetch_forecast(forecast_server.url, timeout_seconds=0.05)


async def test_a_refused_connection_is_unavailable():
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))

        with pytest.raises(WeatherUnavailableError):
            await fetch_forecast(f"http://127.0.0.1:{unlistening_socket.getsockname()[1]}")


async def test_no_configured_url_is_unavailable():
    with pytest.raises(WeatherUnavailableError):
        await fetch_forecast(None)
