from typing import Protocol


class WeatherClient(Protocol):
    """Fetches the forecast for a position."""
