from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from gremio.bookings.writer_slots import create_writer_slots
from gremio.cache_control import NoStoreMiddleware
from gremio.database import create_engine
from gremio.error_handlers import add_error_handlers
from gremio.logs import add_log_filters
from gremio.realtime.listener import run_event_listener
from gremio.realtime.sockets import SocketServer
from gremio.routes import add_routes
from gremio.settings import Settings
from gremio.weather.client import WeatherClient

# A route that takes uploads passes its own `max_body_size`.
MAX_BODY_BYTES = 64 * 1024


def create_app(*, settings: Settings, weather_client: WeatherClient) -> FastAPI:
    engine = create_engine(settings.database_url, pool_size=settings.database_pool_size)
    sockets = SocketServer(engine=engine, settings=settings)

    @asynccontextmanager
    async def manage_resources(_: FastAPI) -> AsyncIterator[None]:
        async with run_event_listener(
            database_url=settings.database_url, engine=engine, sockets=sockets
        ):
            yield
        await sockets.shutdown()
        await engine.dispose()

    app = FastAPI(
        lifespan=manage_resources,
        # The documentation pages load scripts from a CDN; the committed openapi.json replaces them.
        openapi_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.settings = settings
    app.state.engine = engine
    app.state.writer_slots = create_writer_slots(settings)
    app.state.weather_client = weather_client
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(NoStoreMiddleware)
    add_error_handlers(app)
    add_log_filters()
    add_routes(app)
    app.mount("/socket.io", sockets.asgi_app)
    return app
