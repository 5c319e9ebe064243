from gremio.mail.models import MailKind, OutboxEntry
from tests.accounts.builders import create_user
from tests.support.rows import save_row


async def queue_reset_mail(session, email="anna@example.org"):
    user = await create_user(session, email=email)
    return await save_row(session, OutboxEntry(kind=MailKind.PASSWORD_RESET, user_id=user.id))


async def make_retries_due(sql):
    await sql.execute("UPDATE mail_outbox SET next_attempt_at = created_at")


async def count_queued_mails(sql):
    return await sql.fetchval("SELECT count(*) FROM mail_outbox")
