from datetime import timedelta

import pytest

from tests.accounts.builders import create_user
from tests.bookings.builders import create_booking
from tests.bookings.database import set_status
from tests.catalogue.builders import create_hotel, create_past_seminar, create_seminar
from tests.notifications.builders import (
    clear_announcements,
    list_notification_kinds,
    list_queued_mail_kinds,
    move_seminar,
)


async def test_reservation_causes_nothing(session, sql):
    await create_booking(session)

    assert await list_notification_kinds(sql) == []
    assert await list_queued_mail_kinds(sql) == []


async def test_new_firm_booking_mails_its_owner_and_the_provider(session, sql):
    await create_booking(session, status="pendingConfirmation")

    assert await list_queued_mail_kinds(sql) == ["bookingReceived", "providerBookingCreated"]


@pytest.mark.parametrize(
    ("old_status", "new_status", "expected_notifications", "expected_mails"),
    [
        ("reserved", "pendingConfirmation", [], ["bookingReceived", "providerBookingCreated"]),
        ("pendingConfirmation", "booked", ["bookingConfirmed"], ["bookingConfirmed"]),
        (
            "reserved",
            "booked",
            ["bookingConfirmed"],
            ["bookingConfirmed", "providerBookingCreated"],
        ),
        ("booked", "booked", [], []),
        ("reserved", "cancelled", ["bookingCancelled"], ["bookingCancelled"]),
        (
            "booked",
            "cancelled",
            ["bookingCancelled"],
            ["bookingCancelled", "providerBookingCancelled"],
        ),
    ],
)
async def test_status_change_is_announced(
    session, sql, old_status, new_status, expected_notifications, expected_mails
):
    booking = await create_booking(session, status=old_status)
    await clear_announcements(sql)

    await set_status(sql, booking, new_status)

    assert await list_notification_kinds(sql) == expected_notifications
    assert await list_queued_mail_kinds(sql) == expected_mails


async def test_completion_causes_nothing(session, sql):
    seminar = await create_past_seminar(session)
    booking = await create_booking(session, seminar=seminar, status="booked")
    await clear_announcements(sql)

    await set_status(sql, booking, "completed")

    assert await list_queued_mail_kinds(sql) == []


async def test_rolled_back_change_causes_nothing(session, sql):
    booking = await create_booking(session)

    await sql.execute("BEGIN")
    await set_status(sql, booking, "booked")
    await sql.execute("ROLLBACK")

    assert await list_notification_kinds(sql) == []
    assert await list_queued_mail_kinds(sql) == []


async def test_promoted_user_is_notified(session, sql):
    seminar = await create_seminar(session, capacity=0)
    waiter = await create_booking(session, seminar=seminar)

    await sql.execute("UPDATE seminar SET capacity = 1")

    assert await sql.fetchval("SELECT user_id FROM notification") == waiter.user_id
    assert await list_notification_kinds(sql) == ["bookingPromoted"]
    assert await list_queued_mail_kinds(sql) == ["bookingPromoted"]


async def test_demotion_mails_the_owner_and_the_provider(session, sql):
    seminar = await create_seminar(session, capacity=1)
    booking = await create_booking(session, seminar=seminar, status="pendingConfirmation")
    await create_booking(session, seminar=seminar)
    await clear_announcements(sql)

    await set_status(sql, booking, "waitlisted")

    expected_mails = ["bookingPromoted", "bookingWaitlisted", "providerBookingChanged"]
    assert await list_queued_mail_kinds(sql) == expected_mails


async def test_cancelling_a_seminar_gives_booked_reserved_and_waiting_users_one_notice_each(
    session, sql
):
    seminar = await create_seminar(session, capacity=2)
    bookings = [
        await create_booking(session, seminar=seminar, status=status)
        for status in ("booked", "reserved", "waitlisted")
    ]
    await clear_announcements(sql)

    for _ in range(2):
        await sql.execute("UPDATE seminar SET state = 'cancelled'")

    expected_rows = sorted((booking.user_id, "bookingCancelled") for booking in bookings)
    for table in ("notification", "mail_outbox"):
        rows = await sql.fetch(f"SELECT user_id, kind FROM {table} WHERE user_id IS NOT NULL")
        assert sorted(map(tuple, rows)) == expected_rows


async def test_own_cancellation_gives_a_mail_and_no_notification(user_client, session, sql, user):
    booking = await create_booking(session, user=user)

    await user_client.post(f"/bookings/{booking.id}/cancel")

    assert await list_notification_kinds(sql) == []
    assert await list_queued_mail_kinds(sql) == ["bookingCancelled"]


async def test_booking_mail_is_sent_with_booking_notifications_off(session, sql):
    booking = await create_booking(session, user=await create_user(session, notify_booking=False))

    await set_status(sql, booking, "cancelled")

    assert await list_notification_kinds(sql) == []
    assert await list_queued_mail_kinds(sql) == ["bookingCancelled"]


@pytest.mark.parametrize(
    ("status", "change", "expected_mails"),
    [
        ("booked", "needs_hotel = true", ["providerBookingChanged"]),
        ("pendingConfirmation", "note = 'Vegetarian'", ["providerBookingChanged"]),
        ("booked", "note = note", []),
        ("booked", "completed_steps = '{resolution}'", []),
        ("reserved", "needs_hotel = true", []),
    ],
)
async def test_provider_hears_of_changes_to_firm_bookings_only(
    session, sql, status, change, expected_mails
):
    await create_booking(session, status=status)
    await clear_announcements(sql)

    await sql.execute(f"UPDATE booking SET {change}")

    assert await list_queued_mail_kinds(sql) == expected_mails


async def test_move_notifies_the_owners_of_active_bookings(session, sql):
    seminar = await create_seminar(session)
    active_booking = await create_booking(session, seminar=seminar)
    await create_booking(session, seminar=seminar, status="cancelled")
    await create_booking(session)

    await move_seminar(sql, seminar.id)

    rows = await sql.fetch("SELECT user_id, kind, previous_start_at FROM notification")
    assert list(map(tuple, rows)) == [(active_booking.user_id, "seminarMoved", seminar.start_at)]
    assert await list_queued_mail_kinds(sql) == ["seminarMoved"]


async def test_change_of_hotel_is_a_move(session, sql):
    await create_booking(session)
    other_hotel = await create_hotel(session, name="Hotel am Dom")

    await sql.execute("UPDATE seminar SET hotel_id = $1", other_hotel.id)

    assert await list_notification_kinds(sql) == ["seminarMoved"]


async def test_edit_that_keeps_time_and_hotel_is_no_move(session, sql):
    await create_booking(session)

    await sql.execute("UPDATE seminar SET title = 'New title', start_at = start_at")

    assert await list_notification_kinds(sql) == []


async def test_correction_of_a_past_seminar_is_no_move(session, sql):
    seminar = await create_past_seminar(session)
    await create_booking(session, seminar=seminar, status="pendingConfirmation")

    await move_seminar(sql, seminar.id, timedelta(hours=1))

    assert await list_notification_kinds(sql) == []
