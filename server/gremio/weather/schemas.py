import datetime
from enum import StrEnum

from gremio.schemas import ApiModel


class WeatherCondition(StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDY = "partlyCloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    DRIZZLE = "drizzle"
    RAIN = "rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"
    UNKNOWN = "unknown"


class WeatherDay(ApiModel):
    date: datetime.date
    min_c: float
    max_c: float
    condition: WeatherCondition
