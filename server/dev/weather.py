import math
from datetime import date, datetime, timedelta
from random import Random

from gremio.berlin_time import BERLIN
from gremio.weather.client import FORECAST_DAY_COUNT
from gremio.weather.schemas import WeatherCondition, WeatherDay

ANNUAL_MEAN_C = 10
ANNUAL_AMPLITUDE_C = 9
COLDEST_DAY_OF_YEAR = 15
CONDITIONS = [
    WeatherCondition.CLEAR,
    WeatherCondition.PARTLY_CLOUDY,
    WeatherCondition.CLOUDY,
    WeatherCondition.RAIN,
]


class FakeWeatherClient:
    """Generates weather that fits the season and is constant for a position and date."""

    async def fetch_forecast(self, *, latitude: float, longitude: float) -> list[WeatherDay]:
        today = datetime.now(BERLIN).date()
        days = (today + timedelta(days=offset) for offset in range(FORECAST_DAY_COUNT))
        return [_generate_day(day, Random(f"{latitude} {longitude} {day}")) for day in days]


def _generate_day(day: date, random: Random) -> WeatherDay:
    season_angle = math.tau * (day.timetuple().tm_yday - COLDEST_DAY_OF_YEAR) / 365
    mean_c = ANNUAL_MEAN_C - ANNUAL_AMPLITUDE_C * math.cos(season_angle) + random.uniform(-2, 3)
    condition = random.choice(CONDITIONS)
    if condition is WeatherCondition.RAIN and mean_c < 1:
        condition = WeatherCondition.SNOW
    return WeatherDay(
        date=day,
        min_c=round(mean_c - random.uniform(2, 4), 1),
        max_c=round(mean_c + random.uniform(2, 4), 1),
        condition=condition,
    )
