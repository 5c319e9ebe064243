from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    message_id: str
    to: str
    subject: str
    text: str
    html: str


class MailDeliveryError(Exception):
    """The mail was not sent. The message holds no address, so it can be logged."""


class MailServerUnavailableError(MailDeliveryError):
    """The failure is not specific to this mail."""


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Hand `mail` to the mail server, or raise `MailDeliveryError`."""
