import asyncio
import time
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field

from gremio.weather.client import WeatherClient
from gremio.weather.errors import WeatherUnavailableError
from gremio.weather.schemas import WeatherDay

FORECAST_TTL_SECONDS = 30 * 60
FAILURE_TTL_SECONDS = 30


@dataclass
class _CacheEntry:
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    days: list[WeatherDay] | None = None
    expires_at: float = 0


class CachedWeatherClient:
    """Caches the forecast of each position in this process, so one entry per venue.

    Concurrent callers share one request. A failure is cached briefly too, so that callers do not
    each wait for the timeout during an outage.
    """

    def __init__(self, client: WeatherClient, *, get_time: Callable[[], float] = time.time) -> None:
        self._client = client
        self._get_time = get_time
        self._entries: defaultdict[tuple[float, float], _CacheEntry] = defaultdict(_CacheEntry)

    async def fetch_forecast(self, *, latitude: float, longitude: float) -> list[WeatherDay]:
        entry = self._entries[latitude, longitude]
        async with entry.lock:
            if self._get_time() >= entry.expires_at:
                await self._refresh_entry(entry, latitude=latitude, longitude=longitude)
        if entry.days is None:
            raise WeatherUnavailableError
        return entry.days

    async def _refresh_entry(
        self, entry: _CacheEntry, *, latitude: float, longitude: float
    ) -> None:
        # Expiry falls on a full or half hour, so no forecast is kept past midnight.
        expires_at = (self._get_time() // FORECAST_TTL_SECONDS + 1) * FORECAST_TTL_SECONDS
        try:
            entry.days = await self._client.fetch_forecast(latitude=latitude, longitude=longitude)
            entry.expires_at = expires_at
        except WeatherUnavailableError:
            entry.days = None
            entry.expires_at = self._get_time() + FAILURE_TTL_SECONDS
