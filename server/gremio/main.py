"""The production entry point: `uvicorn gremio.main:app`."""

import gc
import logging

from gremio.app import create_app
from gremio.settings import Settings
from gremio.weather.cache import CachedWeatherClient
from gremio.weather.open_meteo import OpenMeteoClient

logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")

settings = Settings()
app = create_app(
    settings=settings,
    weather_client=CachedWeatherClient(OpenMeteoClient(settings.weather_api_url)),
)

# Requests allocate many short-lived objects. Collecting less often, and never scanning what
# start-up created, lowers the CPU time of a search.
gc.freeze()
gc.set_threshold(10_000)
