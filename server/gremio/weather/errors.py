from gremio.errors import DomainError


class WeatherUnavailableError(DomainError):
    status_code = 503
    code = "weather_unavailable"
    message = "No forecast is available for this venue."
