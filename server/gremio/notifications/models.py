from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from gremio.columns import SET_BY_DATABASE, TextEnum


class NotificationKind(StrEnum):
    BOOKING_CONFIRMED = "bookingConfirmed"
    BOOKING_PROMOTED = "bookingPromoted"
    BOOKING_CANCELLED = "bookingCancelled"
    SEMINAR_MOVED = "seminarMoved"
    STARTS_TOMORROW = "startsTomorrow"
    STARTS_SOON = "startsSoon"
    WEATHER = "weather"
    MEDIA = "media"


class Notification(SQLModel, table=True):
    """Triggers write the booking kinds; `gremio.notifications.tasks` writes the others."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence_number: int = Field(default=None, sa_type=BigInteger, sa_column_kwargs=SET_BY_DATABASE)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE")
    booking_id: UUID = Field(foreign_key="booking.id", ondelete="CASCADE")
    kind: NotificationKind = Field(sa_type=TextEnum(NotificationKind))
    event_at: datetime
    previous_start_at: datetime | None = None
    weather: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    created_at: datetime = Field(default=None, sa_column_kwargs=SET_BY_DATABASE)
