from typing import Annotated

from fastapi import APIRouter, Query

from gremio.accounts.dependencies import CurrentUserId
from gremio.dependencies import DatabaseSession
from gremio.notifications import service
from gremio.notifications.schemas import NotificationPage

PAGE_SIZE = 100
_MAX_SAFE_JSON_INTEGER = 2**53 - 1

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: DatabaseSession,
    user_id: CurrentUserId,
    after: Annotated[int, Query(ge=0, le=_MAX_SAFE_JSON_INTEGER)] = 0,
) -> NotificationPage:
    """The newest 100 notifications that were created after the cursor."""
    return await service.list_notifications(
        session=session, user_id=user_id, after=after, limit=PAGE_SIZE
    )
