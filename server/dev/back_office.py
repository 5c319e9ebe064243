"""The scripted back office. It writes plain SQL, as the real one may."""

from datetime import datetime, timedelta

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine

CONFIRMATION_DELAY = timedelta(seconds=4)

_CONFIRM_BOOKINGS = text(
    """
    UPDATE booking SET status = 'booked'
    WHERE status = 'pendingConfirmation'
        AND updated_at BETWEEN :since AND now() - CAST(:delay AS interval)
    """
)


async def confirm_new_bookings(*, engine: AsyncEngine, since: datetime) -> None:
    """Bookings from before `since` stay pending, so that the demo data keeps that status."""
    async with engine.begin() as connection:
        await connection.execute(_CONFIRM_BOOKINGS, {"since": since, "delay": CONFIRMATION_DELAY})
