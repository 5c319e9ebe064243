"""What the back office does to seminars. Triggers cancel the bookings and tell their owners."""

from sqlalchemy import update
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.back_office.errors import CommandError
from gremio.bookings.models import ACTIVE_STATUSES, Booking
from gremio.catalogue.errors import SeminarNotFoundError
from gremio.catalogue.models import Seminar, SeminarState
from gremio.catalogue.queries import IS_UPCOMING
from gremio.catalogue.service import get_seminar_id


async def get_seminar(*, session: AsyncSession, code: str) -> Seminar:
    try:
        return await session.get_one(Seminar, await get_seminar_id(session=session, code=code))
    except SeminarNotFoundError:
        raise CommandError(f"No seminar has the code {code}.") from None


async def list_upcoming_codes(*, session: AsyncSession) -> list[str]:
    return list(await session.exec(select(Seminar.code).where(IS_UPCOMING).order_by(Seminar.code)))


async def count_active_bookings(*, session: AsyncSession, seminar: Seminar) -> int:
    statement = select(func.count()).where(
        Booking.seminar_id == seminar.id, col(Booking.status).in_(ACTIVE_STATUSES)
    )
    return (await session.exec(statement)).one()


async def cancel_seminar(*, session: AsyncSession, seminar: Seminar) -> None:
    result = await session.exec(
        update(Seminar)
        .where(col(Seminar.id) == seminar.id, col(Seminar.state) != SeminarState.HELD)
        .values(state=SeminarState.CANCELLED)
    )
    if result.rowcount == 0:
        raise CommandError(f"{seminar.code} has taken place and cannot be cancelled.")
