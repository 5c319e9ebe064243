from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from gremio.columns import SET_BY_DATABASE


class Feedback(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID | None = Field(default=None, foreign_key="user_account.id", ondelete="CASCADE")
    rating: int
    text: str = ""
    app_version: str
    created_at: datetime = Field(default=None, sa_column_kwargs=SET_BY_DATABASE)
