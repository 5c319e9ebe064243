from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.accounts.models import UserAccount
from gremio.accounts.names import build_name_sort_key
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
    )
    users = sorted(result, key=build_name_sort_key)
    if user_id not in {user.id for user in users}:
        raise ParticipantsForbiddenError
    return [Participant.model_validate(user) for user in users if user.id != user_id]
