import pytest

from gremio.mail.outbox import send_due_mail
from tests.mail.smtp_server import LocalSmtpServer


@pytest.fixture
def deliver_mail(engine, settings, mail_sender):
    """Send the outbox and return the mails of this run, oldest first."""

    async def deliver_mail():
        mail_sender.mails.clear()
        await send_due_mail(engine=engine, settings=settings, sender=mail_sender)
        return list(reversed(mail_sender.mails))

    return deliver_mail


@pytest.fixture
def smtp_server():
    server = LocalSmtpServer()
    server.start()
    yield server
    server.stop()
