from collections import deque

from fastapi import APIRouter

from gremio.mail.sender import Mail

MAX_MAIL_COUNT = 1000


class FakeMailSender:
    """Keeps the latest mails in memory, newest first."""

    def __init__(self) -> None:
        self.mails: deque[Mail] = deque(maxlen=MAX_MAIL_COUNT)

    async def send_mail(self, mail: Mail) -> None:
        self.mails.appendleft(mail)


def create_mailbox_router(mail_sender: FakeMailSender) -> APIRouter:
    router = APIRouter()

    @router.get("/dev/mailbox")
    async def list_mails(to: str | None = None) -> list[Mail]:
        return [mail for mail in mail_sender.mails if to is None or mail.to.lower() == to.lower()]

    return router
