"""Sends the outbox, each mail at least once. Any number of workers can run this at a time."""

import logging
from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, delete, func, select, update

from gremio.database import begin_session
from gremio.mail.composition import compose_mail
from gremio.mail.models import OutboxEntry
from gremio.mail.sender import MailDeliveryError, MailSender, MailServerUnavailableError
from gremio.settings import Settings

logger = logging.getLogger(__name__)

# The mail of a worker that died is sent again after this time.
LEASE_DURATION = timedelta(minutes=5)
RETRY_DELAY_PER_ATTEMPT = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=15)
# Applies only to a mail that the server refuses. An outage never discards one.
MAX_REFUSED_AGE = timedelta(days=3)


async def send_due_mail(*, engine: AsyncEngine, settings: Settings, sender: MailSender) -> None:
    while entry := await _lease_next_entry(engine):
        # Committed before sending, so the token in a link exists when the mail arrives.
        async with begin_session(engine) as session:
            mail = await compose_mail(session=session, settings=settings, entry=entry)
        try:
            if mail is not None:
                await sender.send_mail(mail)
        except MailServerUnavailableError as error:
            await _schedule_retry(engine, entry, error)
            return
        except MailDeliveryError as error:
            if datetime.now(UTC) - entry.created_at < MAX_REFUSED_AGE:
                await _schedule_retry(engine, entry, error)
                continue
            logger.error("Discarding mail %s (%s): %s", entry.id, entry.kind, error)
        async with begin_session(engine) as session:
            await session.exec(delete(OutboxEntry).where(col(OutboxEntry.id) == entry.id))


async def _lease_next_entry(engine: AsyncEngine) -> OutboxEntry | None:
    """A lease and not a row lock, which would make deleting the account wait for SMTP."""
    async with begin_session(engine) as session:
        result = await session.exec(
            select(OutboxEntry)
            .where(OutboxEntry.next_attempt_at <= func.now())
            .order_by(col(OutboxEntry.next_attempt_at))
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if entry := result.first():
            entry.attempt_count += 1
            entry.next_attempt_at = datetime.now(UTC) + LEASE_DURATION
        return entry


async def _schedule_retry(
    engine: AsyncEngine, entry: OutboxEntry, error: MailDeliveryError
) -> None:
    delay = min(RETRY_DELAY_PER_ATTEMPT * entry.attempt_count, MAX_RETRY_DELAY)
    logger.warning("Retrying mail %s (%s) in %s: %s", entry.id, entry.kind, delay, error)
    async with begin_session(engine) as session:
        await session.exec(
            update(OutboxEntry)
            .where(col(OutboxEntry.id) == entry.id)
            .values(next_attempt_at=func.now() + delay)
        )
