from datetime import UTC, datetime, timedelta

import pytest

from gremio.bookings.models import CancellationReason
from gremio.localization import Language
from gremio.mail.models import MailKind, OutboxEntry
from tests.accounts.builders import create_user
from tests.bookings.builders import create_booking
from tests.bookings.database import set_status
from tests.catalogue.builders import create_past_seminar, create_seminar
from tests.notifications.builders import clear_announcements, move_seminar
from tests.support.rows import save_row

JOIN_LINK = "https://meet.example/br-1042"
STATUS_BY_OWNER_KIND = {
    MailKind.BOOKING_RECEIVED: "pendingConfirmation",
    MailKind.BOOKING_CONFIRMED: "booked",
    MailKind.BOOKING_PROMOTED: "reserved",
    MailKind.BOOKING_WAITLISTED: "waitlisted",
    MailKind.BOOKING_CANCELLED: "cancelled",
    MailKind.SEMINAR_MOVED: "reserved",
    MailKind.STARTS_TOMORROW: "booked",
    MailKind.STARTS_SOON: "booked",
    MailKind.MEDIA: "completed",
}


@pytest.fixture
def queue_mail(session, sql):
    """Leave one mail of `kind` to the owner of `booking` in the outbox."""

    async def queue_mail(booking, kind, **overrides):
        await clear_announcements(sql)
        entry = OutboxEntry(kind=kind, user_id=booking.user_id, booking_id=booking.id, **overrides)
        await save_row(session, entry)

    return queue_mail


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize(("kind", "status"), STATUS_BY_OWNER_KIND.items())
async def test_each_kind_is_worded_in_the_accounts_language(
    session, queue_mail, deliver_mail, language, kind, status
):
    user = await create_user(session, language=language)
    seminar = await create_seminar(session, capacity=0 if status == "waitlisted" else 1)
    await queue_mail(await create_booking(session, user=user, seminar=seminar, status=status), kind)

    [mail] = await deliver_mail()

    assert mail.to == user.email
    assert seminar.title in mail.subject
    assert mail.text.startswith(
        {"de": "Guten Tag Anna Becker", "en": "Hello Anna Becker"}[language]
    )
    assert f'href="https://gremio.example/s/{seminar.code}"' in mail.html


@pytest.mark.parametrize(
    ("reason", "expected_text"),
    [
        (CancellationReason.USER, "as you requested"),
        (CancellationReason.PROVIDER, "If you have questions"),
        (CancellationReason.SEMINAR_CANCELLED, "we have to cancel this seminar"),
        (CancellationReason.EXPIRED, "has expired"),
        (CancellationReason.NO_SHOW, "did not attend"),
    ],
)
async def test_cancellation_mail_gives_the_reason(
    session, sql, deliver_mail, reason, expected_text
):
    await create_booking(session, user=await create_user(session, language="en"))
    await sql.execute("UPDATE booking SET status = 'cancelled', cancellation_reason = $1", reason)

    [mail] = await deliver_mail()

    assert expected_text in mail.text


@pytest.mark.parametrize(
    ("start_at", "language", "expected_text"),
    [
        (datetime(2050, 3, 22, 8, tzinfo=UTC), "de", "Di., 22. März 2050, 09:00 Uhr"),
        (datetime(2050, 3, 30, 7, tzinfo=UTC), "de", "Mi., 30. März 2050, 09:00 Uhr"),
        (datetime(2050, 3, 30, 7, tzinfo=UTC), "en", "Wed 30 March 2050, 09:00 CEST"),
    ],
)
async def test_times_are_those_of_berlin(session, deliver_mail, start_at, language, expected_text):
    user = await create_user(session, language=language)
    seminar = await create_seminar(session, start_at=start_at)
    await create_booking(session, user=user, seminar=seminar, status="booked")

    mail, _ = await deliver_mail()

    assert expected_text in mail.text
    assert expected_text in mail.html


@pytest.mark.parametrize(
    ("cents", "expected_text"), [(169005, "1.690,05 €"), (None, "auf Anfrage")]
)
async def test_confirmation_states_the_price(session, deliver_mail, cents, expected_text):
    seminar = await create_seminar(session, price_cents=cents)
    await create_booking(session, seminar=seminar, status="booked")

    mail, _ = await deliver_mail()

    assert expected_text in mail.text


@pytest.mark.parametrize(("status", "has_link"), [("booked", True), ("pendingConfirmation", False)])
async def test_join_link_goes_only_to_a_booked_user(session, deliver_mail, status, has_link):
    seminar = await create_seminar(session, format="online", online_link=JOIN_LINK)
    await create_booking(session, seminar=seminar, status=status)

    mail, _ = await deliver_mail()

    assert (JOIN_LINK in mail.text + mail.html) is has_link


async def test_users_text_stays_text(session, deliver_mail):
    user = await create_user(session, first_name="<b>{code}")
    await create_booking(session, user=user, status="booked", note="<b>one\n<b>{{ two }}")

    for mail in await deliver_mail():
        assert "<b>" not in mail.html
        assert "&lt;b&gt;one<br>&lt;b&gt;{{ two }}" in mail.html
        assert "<b>{code}" in mail.text


async def test_provider_gets_contact_and_hotel_details(session, settings, deliver_mail):
    user = await create_user(session, language="en", hotel_notes="Barrierefrei")
    await create_booking(session, user=user, status="pendingConfirmation", needs_hotel=True)

    _, mail = await deliver_mail()

    assert mail.to == settings.provider_email
    assert f"E-Mail: {user.email} (nicht bestätigt)" in mail.text
    assert "Wünsche: Barrierefrei" in mail.text


async def test_provider_hears_of_a_cancellation_after_the_account_is_deleted(
    session, sql, deliver_mail
):
    booking = await create_booking(session, status="booked")
    await clear_announcements(sql)
    await set_status(sql, booking, "cancelled")
    await sql.execute("DELETE FROM user_account")

    [mail] = await deliver_mail()

    assert mail.subject.endswith("Gelöschtes Konto")
    assert str(booking.id) in mail.text


async def test_delayed_confirmation_of_a_cancelled_booking_is_not_sent(
    session, sql, user, deliver_mail
):
    await set_status(sql, await create_booking(session, user=user, status="booked"), "cancelled")

    subjects = [mail.subject for mail in await deliver_mail() if mail.to == user.email]

    assert subjects == ["Storniert: Contracts, pay and working time"]


async def test_delayed_reminder_for_a_moved_seminar_is_not_sent(
    session, sql, queue_mail, deliver_mail
):
    seminar = await create_seminar(session)
    booking = await create_booking(session, seminar=seminar, status="booked")
    await queue_mail(booking, MailKind.STARTS_TOMORROW, expected_start_at=seminar.start_at)
    await move_seminar(sql, seminar.id, timedelta(weeks=1))

    [mail] = await deliver_mail()

    assert mail.subject.startswith("Neuer Termin")


async def test_reminder_is_not_sent_after_the_start(session, queue_mail, deliver_mail):
    seminar = await create_past_seminar(session)
    booking = await create_booking(session, seminar=seminar, status="booked")
    await queue_mail(booking, MailKind.STARTS_SOON)

    assert await deliver_mail() == []


async def test_move_in_two_statements_gives_one_mail(session, sql, deliver_mail):
    await create_booking(session)

    await sql.execute("UPDATE seminar SET start_at = start_at + interval '1 day'")
    await sql.execute("UPDATE seminar SET end_at = end_at + interval '1 day'")

    assert len(await deliver_mail()) == 1


async def test_provider_gets_one_mail_per_booking_for_queued_changes(session, sql, deliver_mail):
    for _ in range(2):
        await create_booking(session, status="booked")
    await clear_announcements(sql)

    for note in ("Vegetarian", "Vegan"):
        await sql.execute("UPDATE booking SET note = $1", note)

    assert ["Anmerkung: Vegan" in mail.text for mail in await deliver_mail()] == [True, True]


async def test_provider_gets_no_room_for_a_seminar_that_went_online(session, sql, deliver_mail):
    await create_booking(session, status="booked", needs_hotel=True)
    await sql.execute("UPDATE seminar SET format = 'online', hotel_id = NULL")

    assert not any("Einzelzimmer" in mail.text for mail in await deliver_mail())


@pytest.mark.parametrize(
    ("kind", "column"),
    [(MailKind.STARTS_TOMORROW, "notify_start"), (MailKind.MEDIA, "notify_media")],
)
async def test_queued_mail_is_not_sent_once_it_is_switched_off(
    session, sql, queue_mail, deliver_mail, kind, column
):
    await queue_mail(await create_booking(session, status=STATUS_BY_OWNER_KIND[kind]), kind)

    await sql.execute(f"UPDATE user_account SET {column} = false")

    assert await deliver_mail() == []
