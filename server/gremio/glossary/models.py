from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from gremio.columns import SET_BY_DATABASE, TextEnum
from gremio.localization import Language


class GlossaryTerm(SQLModel, table=True):
    __tablename__ = "glossary_term"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    key: str | None = None
    language: Language = Field(default=Language.GERMAN, sa_type=TextEnum(Language))
    term: str
    definition: str
    reference: str | None = None
    updated_at: datetime = Field(default=None, sa_column_kwargs=SET_BY_DATABASE)
