from uuid import UUID

from fastapi import APIRouter

from gremio.accounts.dependencies import CurrentUserId
from gremio.dependencies import DatabaseSession
from gremio.participants import service
from gremio.participants.schemas import Participant

router = APIRouter(tags=["participants"])


@router.get("/seminars/{seminar_id}/participants")
async def list_participants(
    session: DatabaseSession, user_id: CurrentUserId, seminar_id: UUID
) -> list[Participant]:
    """The other booked participants who unlocked their profile, by last name."""
    return await service.list_participants(session=session, seminar_id=seminar_id, user_id=user_id)
