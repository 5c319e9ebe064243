from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from gremio.columns import SET_BY_DATABASE


class WatchItem(SQLModel, table=True):
    __tablename__ = "watch_item"

    user_id: UUID = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    seminar_id: UUID = Field(primary_key=True, foreign_key="seminar.id", ondelete="CASCADE")
    added_at: datetime = Field(default=None, sa_column_kwargs=SET_BY_DATABASE)
