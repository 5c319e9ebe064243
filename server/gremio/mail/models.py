from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from gremio.columns import SET_BY_DATABASE, TextEnum


class MailKind(StrEnum):
    EMAIL_VERIFICATION = "emailVerification"
    PASSWORD_RESET = "passwordReset"
    BOOKING_RECEIVED = "bookingReceived"
    BOOKING_CONFIRMED = "bookingConfirmed"
    BOOKING_PROMOTED = "bookingPromoted"
    BOOKING_WAITLISTED = "bookingWaitlisted"
    BOOKING_CANCELLED = "bookingCancelled"
    SEMINAR_MOVED = "seminarMoved"
    STARTS_TOMORROW = "startsTomorrow"
    STARTS_SOON = "startsSoon"
    MEDIA = "media"
    PROVIDER_BOOKING_CREATED = "providerBookingCreated"
    PROVIDER_BOOKING_CHANGED = "providerBookingChanged"
    PROVIDER_BOOKING_CANCELLED = "providerBookingCancelled"


class OutboxEntry(SQLModel, table=True):
    """A mail that is still to be sent. Triggers add the booking mails."""

    __tablename__ = "mail_outbox"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: MailKind = Field(sa_type=TextEnum(MailKind))
    user_id: UUID | None = Field(default=None, foreign_key="user_account.id", ondelete="CASCADE")
    booking_id: UUID | None = Field(default=None, foreign_key="booking.id", ondelete="CASCADE")
    expected_start_at: datetime | None = None
    attempt_count: int = 0
    next_attempt_at: datetime = Field(default=None, sa_column_kwargs=SET_BY_DATABASE)
    created_at: datetime = Field(default=None, sa_column_kwargs=SET_BY_DATABASE)
