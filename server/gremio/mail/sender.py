from typing import Protocol


class MailSender(Protocol):
    """Delivers one message."""
