from datetime import timedelta

import pytest

from gremio.notifications.tasks import create_media_notices
from tests.bookings.builders import create_booking
from tests.bookings.database import set_status
from tests.catalogue.builders import create_past_seminar
from tests.notifications.builders import (
    clear_announcements,
    list_notification_kinds,
    list_queued_mail_kinds,
    move_seminar,
)


@pytest.fixture
async def seminar(session):
    return await create_past_seminar(session)


@pytest.fixture
async def booking(session, seminar):
    return await create_booking(session, seminar=seminar, status="completed")


async def publish_photo(sql, seminar, offset=timedelta(0)):
    await sql.execute(
        "INSERT INTO media (seminar_id, kind, url, published_at)"
        " VALUES ($1, 'photo', gen_random_uuid() || '.jpg', now() + $2)",
        seminar.id,
        offset,
    )


async def age_notifications_by_an_hour(sql):
    await sql.execute("UPDATE notification SET created_at = created_at - interval '1 hour'")


async def test_several_photos_give_one_notice_and_one_mail(engine, sql, seminar, booking):
    for _ in range(3):
        await publish_photo(sql, seminar)

    await create_media_notices(engine=engine)

    assert await list_notification_kinds(sql) == ["media"]
    assert await list_queued_mail_kinds(sql) == ["media"]


async def test_further_media_is_announced_an_hour_later(engine, sql, seminar, booking):
    for _ in range(2):
        await publish_photo(sql, seminar)
        await create_media_notices(engine=engine)
    kinds_within_the_hour = await list_notification_kinds(sql)

    await age_notifications_by_an_hour(sql)
    await create_media_notices(engine=engine)

    assert kinds_within_the_hour == ["media"]
    assert await list_notification_kinds(sql) == ["media", "media"]


async def test_same_media_is_not_announced_again(engine, sql, seminar, booking):
    await publish_photo(sql, seminar)
    await create_media_notices(engine=engine)

    await age_notifications_by_an_hour(sql)
    await create_media_notices(engine=engine)

    assert await list_notification_kinds(sql) == ["media"]


async def test_notice_waits_for_the_publication_time(engine, sql, seminar, booking):
    await publish_photo(sql, seminar, timedelta(hours=1))

    await create_media_notices(engine=engine)

    assert await list_notification_kinds(sql) == []


async def test_notice_waits_for_the_completion(engine, session, sql, seminar):
    booking = await create_booking(session, seminar=seminar, status="booked")
    await clear_announcements(sql)
    await publish_photo(sql, seminar)
    await create_media_notices(engine=engine)
    kinds_before_completion = await list_notification_kinds(sql)

    await set_status(sql, booking, "completed")
    await create_media_notices(engine=engine)

    assert kinds_before_completion == []
    assert await list_notification_kinds(sql) == ["media"]


async def test_media_notices_can_be_switched_off(engine, sql, seminar, booking):
    await sql.execute("UPDATE user_account SET notify_media = false")
    await publish_photo(sql, seminar)

    await create_media_notices(engine=engine)

    assert await list_notification_kinds(sql) == []


async def test_old_media_is_not_announced(engine, sql, seminar, booking):
    await move_seminar(sql, seminar.id, timedelta(days=-40))
    await publish_photo(sql, seminar, timedelta(days=-39))

    await create_media_notices(engine=engine)

    assert await list_notification_kinds(sql) == []
