import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from functools import partial

import uvicorn
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.back_office import confirm_new_bookings
from dev.mailbox import FakeMailSender, create_mailbox_router
from dev.weather import FakeWeatherClient
from gremio.app import create_app
from gremio.database import create_engine
from gremio.settings import Settings

logger = logging.getLogger(__name__)

TASK_INTERVAL_SECONDS = 1
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"

PeriodicTask = Callable[[], Awaitable[object]]


def create_dev_app(*, settings: Settings, mail_sender: FakeMailSender) -> ASGIApp:
    app = create_app(settings=settings, mail_sender=mail_sender, weather_client=FakeWeatherClient())
    app.include_router(create_mailbox_router(mail_sender))
    # Only the browser preview needs CORS. As the outermost layer it also covers a 500.
    return CORSMiddleware(
        app,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )


async def run_server(*, settings: Settings, host: str, port: int, auto_confirm: bool) -> None:
    mail_sender = FakeMailSender()
    engine = create_engine(settings.database_url, pool_size=2)
    tasks: list[PeriodicTask] = []
    if auto_confirm:
        tasks.append(partial(confirm_new_bookings, engine=engine, since=datetime.now(UTC)))

    app = create_dev_app(settings=settings, mail_sender=mail_sender)
    config = uvicorn.Config(app, host=host, port=port, timeout_graceful_shutdown=1)
    task_loop = asyncio.create_task(_run_periodically(tasks))
    try:
        await uvicorn.Server(config).serve()
    finally:
        task_loop.cancel()
        await engine.dispose()


async def _run_periodically(tasks: list[PeriodicTask]) -> None:
    while True:
        for task in tasks:
            try:
                await task()
            except Exception:
                logger.exception("A periodic task failed; it runs again in the next round")
        await asyncio.sleep(TASK_INTERVAL_SECONDS)
