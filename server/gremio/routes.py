"""Every HTTP route of the API."""

from fastapi import APIRouter
from sqlmodel import select

from gremio.accounts.router import router as accounts_router
from gremio.bookings.router import router as bookings_router
from gremio.catalogue.router import router as catalogue_router
from gremio.database import DatabaseSession
from gremio.documents.router import router as documents_router
from gremio.error_handlers import ERROR_RESPONSES
from gremio.feedback.router import router as feedback_router
from gremio.glossary.router import router as glossary_router
from gremio.links.router import router as links_router
from gremio.media.router import router as media_router
from gremio.notifications.router import router as notifications_router
from gremio.participants.router import router as participants_router
from gremio.watchlist.router import router as watchlist_router
from gremio.weather.router import router as weather_router

# The operation id in the OpenAPI file is the name of the route function.
router = APIRouter(responses=ERROR_RESPONSES, generate_unique_id_function=lambda route: route.name)

for feature_router in (
    catalogue_router,
    bookings_router,
    accounts_router,
    watchlist_router,
    notifications_router,
    weather_router,
    participants_router,
    media_router,
    documents_router,
    glossary_router,
    feedback_router,
    links_router,
):
    router.include_router(feature_router)


@router.get("/health", status_code=204, tags=["health"])
@router.head("/health", status_code=204, include_in_schema=False)
async def check_health(session: DatabaseSession) -> None:
    """Responds with 204 when the database is reachable."""
    await session.exec(select(1))
