from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlmodel import case, col
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.bookings.models import Booking
from gremio.catalogue.models import Seminar
from gremio.catalogue.queries import select_seminar_summaries
from gremio.database import fetch_rows
from gremio.notifications.models import Notification, NotificationKind
from gremio.notifications.schemas import NotificationChannel, NotificationPage, NotificationPublic

_CHANNELS = {
    NotificationKind.BOOKING_CONFIRMED: NotificationChannel.BOOKING,
    NotificationKind.BOOKING_PROMOTED: NotificationChannel.BOOKING,
    NotificationKind.BOOKING_CANCELLED: NotificationChannel.BOOKING,
    NotificationKind.SEMINAR_MOVED: NotificationChannel.BOOKING,
    NotificationKind.STARTS_TOMORROW: NotificationChannel.START,
    NotificationKind.STARTS_SOON: NotificationChannel.START,
    NotificationKind.WEATHER: NotificationChannel.WEATHER,
    NotificationKind.MEDIA: NotificationChannel.MEDIA,
}
_IS_CANCELLATION = col(Notification.kind) == NotificationKind.BOOKING_CANCELLED
_NOTIFICATIONS = (
    select_seminar_summaries()
    .add_columns(
        col(Notification.id).label("notification_id"),
        col(Notification.sequence_number),
        col(Notification.user_id),
        col(Notification.kind),
        col(Notification.previous_start_at),
        col(Notification.weather),
        col(Notification.created_at),
        case((_IS_CANCELLATION, Booking.cancellation_reason)).label("cancellation_reason"),
    )
    .join_from(Seminar, Booking)
    .join_from(Booking, Notification)
)


async def list_notifications(
    *, session: AsyncSession, user_id: UUID, after: int, limit: int | None
) -> NotificationPage:
    """Return the newest `limit` notifications that were created after the cursor `after`."""
    sequence_number = col(Notification.sequence_number)
    rows = await fetch_rows(
        session,
        _NOTIFICATIONS.where(col(Notification.user_id) == user_id, sequence_number > after)
        .order_by(sequence_number.desc())
        .limit(limit),
    )
    return NotificationPage(
        items=[_build_notification(row) for row in rows],
        cursor=rows[0]["sequence_number"] if rows else after,
    )


async def load_notification_events(
    *, session: AsyncSession, ids: Collection[UUID]
) -> list[tuple[UUID, NotificationPublic]]:
    """Return each notification with its recipient's id, oldest first."""
    query = _NOTIFICATIONS.where(col(Notification.id) == any_(literal(list(ids), ARRAY(Uuid))))
    rows = await fetch_rows(session, query.order_by(col(Notification.sequence_number)))
    return [(row["user_id"], _build_notification(row)) for row in rows]


def _build_notification(row: dict[str, Any]) -> NotificationPublic:
    return NotificationPublic.model_validate(
        row | {"id": row["notification_id"], "channel": _CHANNELS[row["kind"]], "seminar": row}
    )
