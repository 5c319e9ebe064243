from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from gremio.columns import SET_BY_DATABASE, TextEnum


class MediaKind(StrEnum):
    PHOTO = "photo"
    FLIPCHART = "flipchart"


class Media(SQLModel, table=True):
    """`url` and `thumb_url` hold an external URL or the name of a file in MEDIA_DIRECTORY."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    seminar_id: UUID = Field(foreign_key="seminar.id", ondelete="CASCADE")
    kind: MediaKind = Field(sa_type=TextEnum(MediaKind))
    title: str | None = None
    url: str
    thumb_url: str | None = None
    published_at: datetime = Field(default=None, sa_column_kwargs=SET_BY_DATABASE)
