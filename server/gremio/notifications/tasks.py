"""The notifications that the passing of time causes.

Each task asks what is due now and has not been announced, so it is safe to run twice or late.
"""

from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.orm import Mapped
from sqlmodel import and_, col, delete, exists, func, or_

from gremio.accounts.models import UserAccount
from gremio.berlin_time import BERLIN, get_day_start
from gremio.bookings.models import Booking, BookingStatus
from gremio.bookings.service import lock_bookings
from gremio.catalogue.models import Hotel, Seminar, SeminarFormat, Venue
from gremio.catalogue.queries import IS_NOT_CANCELLED, AnySelect
from gremio.database import begin_session, fetch_rows
from gremio.mail.models import MailKind, OutboxEntry
from gremio.media.models import Media
from gremio.notifications.models import Notification, NotificationKind
from gremio.weather.client import WeatherClient
from gremio.weather.errors import WeatherUnavailableError
from gremio.weather.schemas import WeatherDay

# Each batch commits, so that a backlog never holds the booking lock for long.
BATCH_SIZE = 500
MEDIA_NOTICE_INTERVAL = timedelta(hours=1)
MAX_MEDIA_AGE = timedelta(days=30)
# Longer than MAX_MEDIA_AGE, or a deleted media notice would be written again.
NOTIFICATION_RETENTION = timedelta(days=180)


async def create_start_reminders(*, engine: AsyncEngine, now: datetime) -> None:
    tomorrow = now.astimezone(BERLIN).date() + timedelta(days=1)
    conditions = {
        NotificationKind.STARTS_TOMORROW: and_(
            _match_start_within(now, timedelta(hours=24)),
            Seminar.start_at >= get_day_start(tomorrow),
        ),
        NotificationKind.STARTS_SOON: and_(
            _match_start_within(now, timedelta(minutes=15)), Seminar.format == SeminarFormat.ONLINE
        ),
    }
    for kind, condition in conditions.items():
        due_bookings = _select_unannounced_starts(kind).where(
            condition, col(UserAccount.notify_start)
        )
        await _create_notifications(engine, due_bookings, mail_kind=MailKind(kind))


async def create_weather_notes(
    *, engine: AsyncEngine, weather_client: WeatherClient, now: datetime
) -> None:
    due_bookings = _select_unannounced_starts(NotificationKind.WEATHER).where(
        _match_start_within(now, timedelta(hours=48)), col(UserAccount.notify_weather)
    )
    due_locations = (
        due_bookings.with_only_columns(
            col(Seminar.hotel_id), col(Seminar.start_at), col(Venue.lat), col(Venue.lng)
        )
        .join_from(Seminar, Hotel)
        .join_from(Hotel, Venue)
        .distinct()
    )
    async with begin_session(engine) as session:
        rows = await fetch_rows(session, due_locations)
    for row in rows:
        # Without a forecast the bookings stay due, and the next run tries again.
        with suppress(WeatherUnavailableError):
            days = await weather_client.fetch_forecast(latitude=row["lat"], longitude=row["lng"])
            start_date = row["start_at"].astimezone(BERLIN).date()
            if first_day := next((day for day in days if day.date == start_date), None):
                bookings = due_bookings.where(
                    Seminar.hotel_id == row["hotel_id"], Seminar.start_at == row["start_at"]
                )
                await _create_notifications(engine, bookings, weather=first_day)


async def create_media_notices(*, engine: AsyncEngine) -> None:
    kind = NotificationKind.MEDIA
    newest_media = (
        select(col(Media.seminar_id), func.max(Media.published_at).label("published_at"))
        .where(col(Media.published_at) <= func.now())
        .group_by(col(Media.seminar_id))
        .subquery()
    )
    published_at = newest_media.c.published_at
    is_announced_or_throttled = or_(
        Notification.event_at >= published_at,
        Notification.created_at > func.now() - MEDIA_NOTICE_INTERVAL,
    )
    due_bookings = (
        _select_unannounced(kind, event_at=published_at, is_announced=is_announced_or_throttled)
        .join(newest_media, newest_media.c.seminar_id == Seminar.id)
        .where(
            col(Booking.status) == BookingStatus.COMPLETED,
            col(UserAccount.notify_media),
            func.greatest(published_at, Seminar.end_at) > func.now() - MAX_MEDIA_AGE,
        )
    )
    await _create_notifications(engine, due_bookings, mail_kind=MailKind.MEDIA)


async def delete_old_notifications(*, engine: AsyncEngine) -> None:
    is_old = col(Notification.created_at) < func.now() - NOTIFICATION_RETENTION
    async with begin_session(engine) as session:
        await session.exec(delete(Notification).where(is_old))


def _match_start_within(now: datetime, duration: timedelta) -> ColumnElement[bool]:
    return and_(IS_NOT_CANCELLED, Seminar.start_at > now, Seminar.start_at <= now + duration)


def _select_unannounced_starts(kind: NotificationKind) -> AnySelect:
    """The start time is part of the key, so a seminar that moves is announced again."""
    start_at = col(Seminar.start_at)
    return _select_unannounced(
        kind, event_at=start_at, is_announced=start_at == Notification.event_at
    ).where(col(Booking.status) == BookingStatus.BOOKED)


def _select_unannounced(
    kind: NotificationKind,
    *,
    event_at: ColumnElement[datetime] | Mapped[datetime],
    is_announced: ColumnElement[bool],
) -> AnySelect:
    """Select a notification row for each booking that has none matching `is_announced`."""
    return (
        select(
            col(Booking.user_id),
            col(Booking.id).label("booking_id"),
            literal(kind.value).label("kind"),
            event_at.label("event_at"),
        )
        .join_from(Booking, Seminar)
        .join_from(Booking, UserAccount)
        .where(
            ~exists().where(
                col(Notification.booking_id) == Booking.id,
                col(Notification.kind) == kind,
                is_announced,
            )
        )
    )


async def _create_notifications(
    engine: AsyncEngine,
    due_bookings: AnySelect,
    *,
    mail_kind: MailKind | None = None,
    weather: WeatherDay | None = None,
) -> None:
    if weather is not None:
        forecast = literal(weather.model_dump(mode="json"), JSONB)
        due_bookings = due_bookings.add_columns(forecast.label("weather"))
    batch = due_bookings.limit(BATCH_SIZE)
    statement = (
        insert(Notification)
        .from_select(batch.selected_columns.keys(), batch, include_defaults=False)
        .returning(
            col(Notification.user_id), col(Notification.booking_id), col(Notification.event_at)
        )
    )
    while True:
        async with begin_session(engine) as session:
            if not await session.scalar(batch.exists().select()):
                return
            # Keeps concurrent runs apart, and the sequence numbers in commit order.
            await lock_bookings(session=session)
            created_rows = await session.exec(statement)
            if mail_kind is not None:
                session.add_all(
                    OutboxEntry(
                        kind=mail_kind,
                        user_id=user_id,
                        booking_id=booking_id,
                        expected_start_at=None if mail_kind is MailKind.MEDIA else event_at,
                    )
                    for user_id, booking_id, event_at in created_rows
                )
