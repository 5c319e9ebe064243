from datetime import UTC, datetime
from functools import partial

from fastapi import APIRouter
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.back_office import confirm_new_bookings
from dev.mailbox import FakeMailSender, create_mailbox_router
from dev.scheduler import PeriodicTask, run_periodic_tasks
from dev.weather import FakeWeatherClient
from gremio.app import create_app
from gremio.jobs import JOBS, JobContext
from gremio.settings import Settings

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(*, settings: Settings, auto_confirm: bool) -> ASGIApp:
    mail_sender, weather_client = FakeMailSender(), FakeWeatherClient()
    app = create_app(settings=settings, weather_client=weather_client)
    app.include_router(create_mailbox_router(mail_sender))

    engine = app.state.engine
    context = JobContext(engine, settings, mail_sender, weather_client)
    tasks: list[PeriodicTask] = [partial(job.run, context) for job in JOBS]
    if auto_confirm:
        tasks.append(partial(confirm_new_bookings, engine=engine, since=datetime.now(UTC)))
    # FastAPI nests the lifespan of an included router inside that of the app.
    app.include_router(APIRouter(lifespan=lambda _: run_periodic_tasks(tasks)))

    # Only the browser preview needs CORS. As the outermost layer it also covers a 500.
    return CORSMiddleware(
        app,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
