import asyncio
from datetime import UTC, date, datetime, timedelta

import pytest

from gremio.berlin_time import BERLIN
from gremio.notifications import tasks
from gremio.notifications.tasks import create_start_reminders, create_weather_notes
from gremio.weather.errors import WeatherUnavailableError
from gremio.weather.schemas import WeatherCondition, WeatherDay
from tests.accounts.builders import create_user
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_seminar
from tests.notifications.builders import (
    clear_announcements,
    list_notification_kinds,
    list_queued_mail_kinds,
    move_seminar,
)

START_AT = datetime(2050, 3, 22, 9, tzinfo=BERLIN).astimezone(UTC)
ONE_DAY_BEFORE = START_AT - timedelta(days=1)
TWO_DAYS_BEFORE = START_AT - timedelta(days=2)


class ScriptedWeatherClient:
    is_available = True

    async def fetch_forecast(self, *, latitude, longitude):
        if not self.is_available:
            raise WeatherUnavailableError
        return [
            WeatherDay(date=date(2050, 3, day), min_c=1, max_c=day, condition=WeatherCondition.RAIN)
            for day in range(20, 25)
        ]


@pytest.fixture
def weather_client():
    return ScriptedWeatherClient()


@pytest.fixture
def book_seminar(session, sql):
    async def book_seminar(*, user=None, status="booked", **overrides):
        seminar = await create_seminar(session, start_at=START_AT, **overrides)
        booking = await create_booking(session, user=user, seminar=seminar, status=status)
        await clear_announcements(sql)
        return booking

    return book_seminar


@pytest.mark.parametrize(
    ("seminar_format", "time_left", "expected_kinds"),
    [
        ("inPerson", timedelta(hours=24, seconds=1), []),
        ("inPerson", timedelta(hours=24), ["startsTomorrow"]),
        ("online", timedelta(hours=9, seconds=1), ["startsTomorrow"]),
        ("online", timedelta(hours=9), []),
        ("online", timedelta(minutes=15, seconds=1), []),
        ("online", timedelta(minutes=15), ["startsSoon"]),
        ("inPerson", timedelta(minutes=15), []),
        ("online", timedelta(0), []),
    ],
)
async def test_reminder_is_due_only_while_it_is_true(
    engine, sql, book_seminar, seminar_format, time_left, expected_kinds
):
    await book_seminar(format=seminar_format)

    await create_start_reminders(engine=engine, now=START_AT - time_left)

    assert await list_notification_kinds(sql) == expected_kinds
    assert await list_queued_mail_kinds(sql) == expected_kinds


async def test_concurrent_runs_remind_once(engine, sql, book_seminar):
    await book_seminar()

    await asyncio.gather(
        *(create_start_reminders(engine=engine, now=ONE_DAY_BEFORE) for _ in range(3))
    )

    assert await list_notification_kinds(sql) == ["startsTomorrow"]
    assert await list_queued_mail_kinds(sql) == ["startsTomorrow"]


async def test_one_run_reminds_more_bookings_than_a_batch(engine, sql, book_seminar, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 2)
    for _ in range(3):
        await book_seminar()

    await create_start_reminders(engine=engine, now=ONE_DAY_BEFORE)

    assert await list_notification_kinds(sql) == ["startsTomorrow"] * 3


@pytest.mark.parametrize("status", ["reserved", "pendingConfirmation", "cancelled"])
async def test_only_a_booked_booking_is_reminded(engine, sql, book_seminar, status):
    await book_seminar(status=status)

    await create_start_reminders(engine=engine, now=ONE_DAY_BEFORE)

    assert await list_notification_kinds(sql) == []


async def test_reminders_can_be_switched_off(engine, session, sql, book_seminar):
    await book_seminar(user=await create_user(session, notify_start=False))

    await create_start_reminders(engine=engine, now=ONE_DAY_BEFORE)

    assert await list_queued_mail_kinds(sql) == []


async def test_seminar_moved_by_a_week_is_reminded_at_the_new_time_only(engine, sql, book_seminar):
    await move_seminar(sql, (await book_seminar()).seminar_id)

    await create_start_reminders(engine=engine, now=ONE_DAY_BEFORE)
    kinds_at_old_time = await list_notification_kinds(sql)
    await create_start_reminders(engine=engine, now=ONE_DAY_BEFORE + timedelta(weeks=1))

    assert kinds_at_old_time == ["seminarMoved"]
    assert await list_notification_kinds(sql) == ["seminarMoved", "startsTomorrow"]


async def test_seminar_moved_after_its_reminder_is_reminded_again(engine, sql, book_seminar):
    booking = await book_seminar()
    await create_start_reminders(engine=engine, now=ONE_DAY_BEFORE)
    await move_seminar(sql, booking.seminar_id)

    await create_start_reminders(engine=engine, now=ONE_DAY_BEFORE + timedelta(weeks=1))

    assert (await list_notification_kinds(sql)).count("startsTomorrow") == 2


async def test_weather_note_has_the_forecast_of_the_first_day_once(
    engine, user, user_client, book_seminar, weather_client
):
    await book_seminar(user=user)

    for _ in range(2):
        await create_weather_notes(
            engine=engine, weather_client=weather_client, now=TWO_DAYS_BEFORE
        )

    [item] = (await user_client.get("/notifications")).json()["items"]
    assert item["weather"] == {"date": "2050-03-22", "minC": 1, "maxC": 22, "condition": "rain"}


@pytest.mark.parametrize(
    ("seminar_format", "notify_weather", "now"),
    [
        ("online", True, TWO_DAYS_BEFORE),
        ("inPerson", False, TWO_DAYS_BEFORE),
        ("inPerson", True, TWO_DAYS_BEFORE - timedelta(seconds=1)),
        ("inPerson", True, START_AT),
    ],
    ids=["online", "switched off", "too early", "too late"],
)
async def test_no_weather_note_is_due(
    engine, session, sql, book_seminar, weather_client, seminar_format, notify_weather, now
):
    user = await create_user(session, notify_weather=notify_weather)
    await book_seminar(user=user, format=seminar_format)

    await create_weather_notes(engine=engine, weather_client=weather_client, now=now)

    assert await list_notification_kinds(sql) == []


async def test_weather_note_follows_once_the_forecast_is_available(
    engine, sql, book_seminar, weather_client
):
    await book_seminar()
    kinds_after_each_run = []

    for is_available in (False, True):
        weather_client.is_available = is_available
        await create_weather_notes(
            engine=engine, weather_client=weather_client, now=TWO_DAYS_BEFORE
        )
        kinds_after_each_run.append(await list_notification_kinds(sql))

    assert kinds_after_each_run == [[], ["weather"]]
