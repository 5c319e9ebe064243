from typing import Protocol

from gremio.errors import DomainError
from gremio.weather.schemas import WeatherDay

FORECAST_DAY_COUNT = 5


class WeatherUnavailableError(DomainError):
    status_code = 503
    code = "weather_unavailable"
    message = "No forecast is available for this venue."


class WeatherClient(Protocol):
    async def fetch_forecast(self, *, latitude: float, longitude: float) -> list[WeatherDay]:
        """Return up to `FORECAST_DAY_COUNT` days from today, or raise `WeatherUnavailableError`."""
