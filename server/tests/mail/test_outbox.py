"""The outbox with the real sender and a local SMTP server."""

import asyncio

import pytest

from gremio.mail.outbox import send_due_mail
from gremio.mail.smtp import SmtpMailSender
from tests.bookings.builders import create_booking
from tests.bookings.database import set_status
from tests.catalogue.builders import create_seminar
from tests.mail.builders import count_queued_mails, make_retries_due, queue_reset_mail


@pytest.fixture
def sender(settings, smtp_server):
    update = {"smtp_port": smtp_server.port, "smtp_security": "none"}
    return SmtpMailSender(settings.model_copy(update=update))


@pytest.fixture
def run_job(engine, settings, sender):
    return lambda: send_due_mail(engine=engine, settings=settings, sender=sender)


def list_recipients(smtp_server):
    return [message["To"] for message in smtp_server.messages]


async def test_mail_has_a_text_and_an_html_part(session, smtp_server, run_job):
    await queue_reset_mail(session)

    await run_job()

    [message] = smtp_server.messages
    assert message["Subject"] == "Passwort zurücksetzen"
    assert "für Ihr Gremio-Konto" in message.get_body(["plain"]).get_content()
    assert "<h1" in message.get_body(["html"]).get_content()


async def test_mail_has_one_message_id_derived_from_its_entry(session, smtp_server, run_job):
    entry = await queue_reset_mail(session)

    await run_job()

    assert smtp_server.messages[0].get_all("Message-ID") == [f"<{entry.id}@gremio.example>"]


async def test_domain_with_an_umlaut_is_sent_in_punycode(session, smtp_server, run_job):
    await queue_reset_mail(session, "anna@müller.example")

    await run_job()

    assert list_recipients(smtp_server) == ["anna@xn--mller-kva.example"]


async def test_line_break_in_a_title_adds_no_header(session, sql, smtp_server, run_job):
    seminar = await create_seminar(session, title="Kündigung\r\nBcc: ben@example.org")
    await set_status(sql, await create_booking(session, seminar=seminar), "cancelled")

    await run_job()

    assert smtp_server.messages[0]["Subject"] == "Storniert: Kündigung Bcc: ben@example.org"


async def test_concurrent_runs_send_each_mail_once(session, smtp_server, run_job):
    addresses = [f"user{index}@example.org" for index in range(6)]
    for address in addresses:
        await queue_reset_mail(session, address)

    await asyncio.gather(run_job(), run_job(), run_job())

    assert sorted(list_recipients(smtp_server)) == addresses


async def test_mail_queued_while_smtp_is_down_is_sent_when_it_returns(
    session, sql, smtp_server, run_job
):
    smtp_server.stop()
    await queue_reset_mail(session)
    await sql.execute("UPDATE mail_outbox SET created_at = now() - interval '30 days'")
    await run_job()

    smtp_server.start()
    await make_retries_due(sql)
    await run_job()

    assert list_recipients(smtp_server) == ["anna@example.org"]
    assert await count_queued_mails(sql) == 0


async def test_mail_of_a_worker_that_died_is_sent_again_with_the_same_id(
    engine, settings, session, sql, smtp_server, sender, run_job
):
    class CrashingSender:
        async def send_mail(self, mail):
            await sender.send_mail(mail)
            raise RuntimeError

    await queue_reset_mail(session)
    with pytest.raises(RuntimeError):
        await send_due_mail(engine=engine, settings=settings, sender=CrashingSender())

    await make_retries_due(sql)
    await run_job()

    first, second = smtp_server.messages
    assert first["Message-ID"] == second["Message-ID"]


async def test_refused_mail_is_kept_and_does_not_block_the_next(session, sql, smtp_server, run_job):
    smtp_server.refused_addresses.add("anna@example.org")
    await queue_reset_mail(session)
    await queue_reset_mail(session, "ben@example.org")

    await run_job()

    assert list_recipients(smtp_server) == ["ben@example.org"]
    assert await count_queued_mails(sql) == 1


async def test_mail_refused_for_three_days_is_discarded(session, sql, smtp_server, run_job):
    smtp_server.refused_addresses.add("anna@example.org")
    await queue_reset_mail(session)
    await sql.execute("UPDATE mail_outbox SET created_at = now() - interval '73 hours'")

    await run_job()

    assert await count_queued_mails(sql) == 0


async def test_log_of_a_refusal_holds_no_address(session, smtp_server, run_job, caplog):
    smtp_server.refused_addresses.add("anna@example.org")
    await queue_reset_mail(session)

    await run_job()

    assert "SMTP code 550" in caplog.text
    assert "anna@" not in caplog.text
