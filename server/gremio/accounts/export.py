"""Everything that is stored about one account, except credentials (Art. 15 and 20 GDPR)."""

from datetime import UTC, datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.accounts.models import LoginSession, UserAccount
from gremio.accounts.schemas import Profile
from gremio.bookings.models import Booking
from gremio.bookings.queries import list_bookings_with_owners
from gremio.bookings.schemas import BookingPublic
from gremio.feedback.models import Feedback
from gremio.notifications.schemas import NotificationPublic
from gremio.notifications.service import list_notifications
from gremio.schemas import ApiModel
from gremio.watchlist.schemas import WatchItemPublic
from gremio.watchlist.service import list_watch_items


class ExportedFeedback(ApiModel):
    rating: int
    text: str
    app_version: str
    created_at: datetime


class ExportedLoginSession(ApiModel):
    created_at: datetime
    expires_at: datetime


class AccountExport(ApiModel):
    exported_at: datetime
    profile: Profile
    bookings: list[BookingPublic]
    watchlist: list[WatchItemPublic]
    notifications: list[NotificationPublic]
    feedback: list[ExportedFeedback]
    login_sessions: list[ExportedLoginSession]


async def build_account_export(*, session: AsyncSession, user: UserAccount) -> AccountExport:
    # By id, because the list that the app shows leaves out old cancelled bookings.
    booking_ids = await session.exec(select(Booking.id).where(Booking.user_id == user.id))
    owned_bookings = await list_bookings_with_owners(
        connection=await session.connection(), booking_ids=booking_ids.all()
    )
    bookings = sorted((booking for _, booking in owned_bookings), key=lambda row: row.reserved_at)
    notifications = await list_notifications(session=session, user_id=user.id, after=0, limit=None)
    feedback = await session.exec(
        select(Feedback).where(Feedback.user_id == user.id).order_by(col(Feedback.created_at))
    )
    login_sessions = await session.exec(select(LoginSession).where(LoginSession.user_id == user.id))
    return AccountExport(
        exported_at=datetime.now(UTC),
        profile=Profile.model_validate(user),
        bookings=bookings,
        watchlist=await list_watch_items(session=session, user_id=user.id),
        notifications=notifications.items,
        feedback=[ExportedFeedback.model_validate(row) for row in feedback],
        login_sessions=[ExportedLoginSession.model_validate(row) for row in login_sessions],
    )
