"""Every HTTP route of the API."""

from fastapi import FastAPI

from gremio.accounts.router import router as accounts_router
from gremio.bookings.router import router as bookings_router
from gremio.catalogue.router import router as catalogue_router
from gremio.documents.router import router as documents_router
from gremio.error_handlers import ERROR_RESPONSES
from gremio.feedback.router import router as feedback_router
from gremio.glossary.router import router as glossary_router
from gremio.health import router as health_router
from gremio.links.router import router as links_router
from gremio.media.router import router as media_router
from gremio.notifications.router import router as notifications_router
from gremio.participants.router import router as participants_router
from gremio.watchlist.router import router as watchlist_router
from gremio.weather.router import router as weather_router

_ROUTERS = (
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
    health_router,
)


def add_routes(app: FastAPI) -> None:
    # Included directly: each level of nested routers costs time on every request.
    for router in _ROUTERS:
        app.include_router(
            router,
            responses=ERROR_RESPONSES,
            generate_unique_id_function=lambda route: route.name,
        )
