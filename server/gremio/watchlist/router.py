from uuid import UUID

from fastapi import APIRouter

from gremio.accounts.dependencies import CurrentUserId
from gremio.catalogue.errors import SeminarNotFoundError
from gremio.catalogue.models import Seminar
from gremio.catalogue.schemas import SeminarSummary
from gremio.catalogue.service import list_seminar_summaries
from gremio.dependencies import DatabaseSession
from gremio.watchlist import service
from gremio.watchlist.schemas import SeminarIdList, WatchItemPublic

router = APIRouter(prefix="/watchlist", tags=["watchlist"])


@router.get("")
async def get_watchlist(session: DatabaseSession, user_id: CurrentUserId) -> list[WatchItemPublic]:
    """Newest first, past and cancelled seminars included."""
    return await service.list_watch_items(session=session, user_id=user_id)


@router.post("/merge")
async def merge_watchlist(
    session: DatabaseSession, user_id: CurrentUserId, body: SeminarIdList
) -> list[WatchItemPublic]:
    """Adds the known seminars that are not yet watched, and returns the whole watchlist."""
    await service.add_watch_items(session=session, user_id=user_id, seminar_ids=body.seminar_ids)
    return await service.list_watch_items(session=session, user_id=user_id)


# A POST, because the ids of a full watchlist exceed the URL length that proxies accept.
@router.post("/lookup")
async def look_up_seminars(session: DatabaseSession, body: SeminarIdList) -> list[SeminarSummary]:
    """Refreshes the watchlist of a signed-out app. Public; skips unknown ids; stores nothing."""
    return await list_seminar_summaries(session=session, seminar_ids=body.seminar_ids)


@router.put("/{seminar_id}", status_code=204)
async def watch_seminar(session: DatabaseSession, user_id: CurrentUserId, seminar_id: UUID) -> None:
    if await session.get(Seminar, seminar_id) is None:
        raise SeminarNotFoundError
    await service.add_watch_items(session=session, user_id=user_id, seminar_ids=[seminar_id])


@router.delete("/{seminar_id}", status_code=204)
async def unwatch_seminar(
    session: DatabaseSession, user_id: CurrentUserId, seminar_id: UUID
) -> None:
    await service.remove_watch_item(session=session, user_id=user_id, seminar_id=seminar_id)
