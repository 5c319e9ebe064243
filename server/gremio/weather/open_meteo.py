"""A client for the Open-Meteo forecast format."""

import asyncio
import logging
from datetime import date

import httpx
from pydantic import BaseModel, FiniteFloat

from gremio.weather.client import FORECAST_DAY_COUNT
from gremio.weather.errors import WeatherUnavailableError
from gremio.weather.schemas import WeatherCondition, WeatherDay

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 3.0

_WMO_CODES = {
    WeatherCondition.CLEAR: (0, 1),
    WeatherCondition.PARTLY_CLOUDY: (2,),
    WeatherCondition.CLOUDY: (3,),
    WeatherCondition.FOG: (45, 48),
    WeatherCondition.DRIZZLE: (51, 53, 55, 56, 57),
    WeatherCondition.RAIN: (61, 63, 65, 66, 67, 80, 81, 82),
    WeatherCondition.SNOW: (71, 73, 75, 77, 85, 86),
    WeatherCondition.THUNDERSTORM: (95, 96, 97, 99),
}
_CONDITION_BY_CODE: dict[int | None, WeatherCondition] = {
    code: condition for condition, codes in _WMO_CODES.items() for code in codes
}


class _DailySeries(BaseModel):
    time: list[date]
    weather_code: list[int | None]
    temperature_2m_min: list[FiniteFloat | None]
    temperature_2m_max: list[FiniteFloat | None]


class _ForecastResponse(BaseModel):
    daily: _DailySeries


class OpenMeteoClient:
    """`api_url` is the full URL of the forecast endpoint. With None, no forecast is available."""

    def __init__(self, api_url: str | None, *, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self._api_url = api_url
        self._timeout_seconds = timeout_seconds
        # Loading the CA bundle blocks the event loop, so it is not done per request.
        self._ssl_context = httpx.create_ssl_context()

    async def fetch_forecast(self, *, latitude: float, longitude: float) -> list[WeatherDay]:
        if self._api_url is None:
            raise WeatherUnavailableError
        # Merging keeps an `apikey` parameter that is part of the configured URL.
        url = httpx.URL(self._api_url).copy_merge_params(
            {
                "latitude": latitude,
                "longitude": longitude,
                "daily": "weather_code,temperature_2m_max,temperature_2m_min",
                "timezone": "Europe/Berlin",
                "forecast_days": FORECAST_DAY_COUNT,
            }
        )
        try:
            return _parse_forecast(await self._fetch_body(url))
        except httpx.HTTPStatusError as error:
            # The text of this error contains the URL, and with it the API key.
            logger.warning("The weather server responded with %d", error.response.status_code)
        except (httpx.HTTPError, TimeoutError, ValueError) as error:
            logger.warning("The forecast request failed: %r", error)
        raise WeatherUnavailableError

    async def _fetch_body(self, url: httpx.URL) -> bytes:
        # httpx's own timeout applies to each read, so it would not end a slow response.
        async with (
            asyncio.timeout(self._timeout_seconds),
            httpx.AsyncClient(verify=self._ssl_context) as client,
        ):
            return (await client.get(url)).raise_for_status().content


def _parse_forecast(body: bytes) -> list[WeatherDay]:
    """Return the days that have both temperatures. Raise `ValueError` if there is none."""
    daily = _ForecastResponse.model_validate_json(body).daily
    rows = zip(
        daily.time,
        daily.weather_code,
        daily.temperature_2m_min,
        daily.temperature_2m_max,
        strict=True,
    )
    days = [
        WeatherDay(
            date=day,
            min_c=min_c,
            max_c=max_c,
            condition=_CONDITION_BY_CODE.get(code, WeatherCondition.UNKNOWN),
        )
        for day, code, min_c, max_c in rows
        if min_c is not None and max_c is not None
    ]
    if not days:
        raise ValueError("The forecast has no day with temperatures")
    return days
