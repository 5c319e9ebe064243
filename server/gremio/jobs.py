"""The periodic jobs. Each finds its work in PostgreSQL, so a lost or repeated run is harmless."""

from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncEngine

from gremio.accounts.tasks import delete_expired_rows
from gremio.bookings.lifecycle import complete_ended_seminars, expire_reservations
from gremio.mail.outbox import send_due_mail
from gremio.mail.sender import MailSender
from gremio.notifications.tasks import (
    create_media_notices,
    create_start_reminders,
    create_weather_notes,
    delete_old_notifications,
)
from gremio.settings import Settings
from gremio.weather.client import WeatherClient


@dataclass(frozen=True)
class JobContext:
    engine: AsyncEngine
    settings: Settings
    mail_sender: MailSender
    weather_client: WeatherClient


@dataclass(frozen=True)
class Job:
    run: Callable[[JobContext], Coroutine[None, None, None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.run.__name__


async def advance_bookings(context: JobContext) -> None:
    await complete_ended_seminars(engine=context.engine)
    await expire_reservations(engine=context.engine)


async def announce_starts(context: JobContext) -> None:
    await create_start_reminders(engine=context.engine, now=datetime.now(UTC))


async def announce_weather(context: JobContext) -> None:
    await create_weather_notes(
        engine=context.engine, weather_client=context.weather_client, now=datetime.now(UTC)
    )


async def announce_media(context: JobContext) -> None:
    await create_media_notices(engine=context.engine)


async def send_mail(context: JobContext) -> None:
    await send_due_mail(
        engine=context.engine, settings=context.settings, sender=context.mail_sender
    )


async def delete_expired_data(context: JobContext) -> None:
    await delete_expired_rows(engine=context.engine)
    await delete_old_notifications(engine=context.engine)


JOBS = (
    Job(advance_bookings, timedelta(minutes=1)),
    Job(announce_starts, timedelta(seconds=30)),
    Job(announce_weather, timedelta(minutes=10)),
    Job(announce_media, timedelta(minutes=1)),
    Job(send_mail, timedelta(seconds=5)),
    Job(delete_expired_data, timedelta(hours=1)),
)
