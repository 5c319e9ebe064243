from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import select

from gremio.catalogue.errors import SeminarNotFoundError
from gremio.catalogue.models import Hotel, Seminar, Venue
from gremio.database import begin_session
from gremio.weather.client import WeatherClient
from gremio.weather.schemas import WeatherDay


async def fetch_seminar_forecast(
    *, engine: AsyncEngine, weather_client: WeatherClient, seminar_id: UUID
) -> list[WeatherDay]:
    # A session of its own returns the connection to the pool before the weather request starts.
    async with begin_session(engine) as session:
        result = await session.exec(
            select(Seminar.id, Venue)
            .outerjoin_from(Seminar, Hotel)
            .outerjoin_from(Hotel, Venue)
            .where(Seminar.id == seminar_id)
        )
        row: tuple[UUID, Venue | None] | None = result.first()
    if row is None:
        raise SeminarNotFoundError
    _, venue = row
    if venue is None:
        return []
    return await weather_client.fetch_forecast(latitude=venue.lat, longitude=venue.lng)
