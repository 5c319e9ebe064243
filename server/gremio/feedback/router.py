from datetime import timedelta

from fastapi import APIRouter

from gremio.accounts.dependencies import ClientAddress, OptionalUserId
from gremio.accounts.rate_limits import RateLimit, enforce_rate_limit
from gremio.dependencies import DatabaseSession
from gremio.feedback.models import Feedback
from gremio.feedback.schemas import FeedbackCreate

FEEDBACK_LIMIT = RateLimit("feedback", max_attempts=30, window=timedelta(hours=1))

router = APIRouter(tags=["feedback"])


@router.post("/feedback", status_code=204)
async def send_feedback(
    session: DatabaseSession, user_id: OptionalUserId, address: ClientAddress, body: FeedbackCreate
) -> None:
    """Works signed out too."""
    # Counting by account keeps colleagues behind one IP address from sharing a limit.
    await enforce_rate_limit(session=session, limit=FEEDBACK_LIMIT, subject=str(user_id or address))
    session.add(Feedback(user_id=user_id, **body.model_dump(by_alias=False)))
