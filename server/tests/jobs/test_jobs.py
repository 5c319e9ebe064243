from datetime import UTC, datetime, timedelta

import pytest

from gremio.jobs import JOBS, JobContext
from tests.accounts.builders import create_tokens
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_past_seminar, create_seminar
from tests.notifications.builders import clear_announcements, list_notification_kinds


@pytest.fixture
def run_jobs(engine, settings, mail_sender, weather_client):
    async def run_jobs():
        for job in JOBS:
            await job.run(JobContext(engine, settings, mail_sender, weather_client))

    return run_jobs


async def test_running_all_jobs_twice_announces_everything_once(
    session, sql, mail_sender, run_jobs
):
    past_seminar = await create_past_seminar(session)
    await create_booking(session, seminar=past_seminar, status="booked")
    await create_booking(session, seminar=past_seminar, status="reserved")
    await sql.execute(
        "INSERT INTO media (seminar_id, kind, url) VALUES ($1, 'photo', 'a.jpg')", past_seminar.id
    )
    start_at = datetime.now(UTC) + timedelta(hours=40)
    seminar = await create_seminar(session, start_at=start_at)
    await create_booking(session, seminar=seminar, status="booked")
    await clear_announcements(sql)

    await run_jobs()
    await run_jobs()

    assert await list_notification_kinds(sql) == ["bookingCancelled", "weather", "media"]
    subjects = [mail.subject.partition(":")[0] for mail in mail_sender.mails]
    assert subjects == ["Fotos und Flipcharts", "Verfallen"]


async def test_only_expired_login_sessions_are_deleted(session, settings, sql, user, run_jobs):
    await create_tokens(session, settings, user)
    await sql.execute("UPDATE login_session SET expires_at = now()")
    await create_tokens(session, settings, user)

    await run_jobs()

    assert await sql.fetchval("SELECT array_agg(expires_at > now()) FROM login_session") == [True]


async def test_only_old_notifications_are_deleted(session, sql, run_jobs):
    await create_booking(session, status="booked")
    await sql.execute("UPDATE notification SET created_at = now() - interval '181 days'")
    await sql.execute("UPDATE booking SET status = 'cancelled'")

    await run_jobs()

    assert await list_notification_kinds(sql) == ["bookingCancelled"]
