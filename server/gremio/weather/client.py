from typing import Protocol

from gremio.weather.schemas import WeatherDay

FORECAST_DAY_COUNT = 5


class WeatherClient(Protocol):
    async def fetch_forecast(self, *, latitude: float, longitude: float) -> list[WeatherDay]:
        """Return up to `FORECAST_DAY_COUNT` days from today, or raise `WeatherUnavailableError`."""
