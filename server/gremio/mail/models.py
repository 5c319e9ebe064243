from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from gremio.columns import TextEnum


class MailKind(StrEnum):
    EMAIL_VERIFICATION = "emailVerification"
    PASSWORD_RESET = "passwordReset"


class OutboxEntry(SQLModel, table=True):
    __tablename__ = "mail_outbox"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: MailKind = Field(sa_type=TextEnum(MailKind))
    user_id: UUID | None = Field(default=None, foreign_key="user_account.id", ondelete="CASCADE")
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC))
