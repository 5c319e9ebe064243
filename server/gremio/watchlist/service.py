from collections.abc import Collection
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.catalogue.models import Seminar
from gremio.catalogue.queries import START_ORDER, select_seminar_summaries
from gremio.catalogue.schemas import SeminarSummary
from gremio.database import fetch_rows
from gremio.watchlist.errors import WatchlistFullError
from gremio.watchlist.models import WatchItem
from gremio.watchlist.schemas import MAX_WATCH_ITEM_COUNT, WatchItemPublic


async def list_watch_items(*, session: AsyncSession, user_id: UUID) -> list[WatchItemPublic]:
    rows = await fetch_rows(
        session,
        select_seminar_summaries()
        .add_columns(col(WatchItem.added_at))
        .join_from(Seminar, WatchItem)
        .where(col(WatchItem.user_id) == user_id)
        .order_by(col(WatchItem.added_at).desc(), *START_ORDER),
    )
    return [
        WatchItemPublic(seminar=SeminarSummary.model_validate(row), added_at=row["added_at"])
        for row in rows
    ]


async def add_watch_items(
    *, session: AsyncSession, user_id: UUID, seminar_ids: Collection[UUID]
) -> None:
    """Skips ids that are unknown or already watched."""
    # Concurrent merges of overlapping ids would deadlock if they inserted in different orders.
    new_items = (
        select(literal(user_id), Seminar.id)
        .where(col(Seminar.id).in_(seminar_ids))
        .order_by(col(Seminar.id))
    )
    result = await session.exec(
        insert(WatchItem).from_select(["user_id", "seminar_id"], new_items).on_conflict_do_nothing()
    )
    if result.rowcount == 0:
        return
    item_count = await session.exec(select(func.count()).where(WatchItem.user_id == user_id))
    if item_count.one() > MAX_WATCH_ITEM_COUNT:
        raise WatchlistFullError


async def remove_watch_item(*, session: AsyncSession, user_id: UUID, seminar_id: UUID) -> None:
    await session.exec(delete(WatchItem).filter_by(user_id=user_id, seminar_id=seminar_id))
