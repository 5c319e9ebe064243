from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.accounts.models import UserAccount
from gremio.bookings.models import Booking, BookingStatus
from gremio.participants.errors import ParticipantsForbiddenError
from gremio.participants.schemas import Participant


async def list_participants(
    *, session: AsyncSession, seminar_id: UUID, user_id: UUID
) -> list[Participant]:
    """Visibility is mutual: only a user who is on the list may read it."""
    result = await session.exec(
        select(UserAccount)
        .join(Booking)
        .where(
            Booking.seminar_id == seminar_id,
            Booking.status == BookingStatus.BOOKED,
            col(UserAccount.profile_unlocked),
        )
        .order_by(UserAccount.last_name, UserAccount.first_name, col(UserAccount.id))
    )
    users = result.all()
    if user_id not in {user.id for user in users}:
        raise ParticipantsForbiddenError
    return [Participant.model_validate(user) for user in users if user.id != user_id]
