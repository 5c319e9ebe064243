from uuid import UUID

from fastapi import APIRouter, Request

from gremio.weather.schemas import WeatherDay
from gremio.weather.service import fetch_seminar_forecast

router = APIRouter(tags=["weather"])


@router.get("/seminars/{seminar_id}/weather")
async def get_seminar_weather(request: Request, seminar_id: UUID) -> list[WeatherDay]:
    """Up to five days from today at the venue; empty for an online seminar."""
    state = request.app.state
    return await fetch_seminar_forecast(
        engine=state.engine, weather_client=state.weather_client, seminar_id=seminar_id
    )
