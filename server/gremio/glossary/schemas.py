from datetime import datetime
from uuid import UUID

from pydantic import Field

from gremio.localization import Language
from gremio.schemas import ApiModel


class GlossaryTermPublic(ApiModel):
    id: UUID
    key: str | None = Field(description="The same for the translations of one term.")
    language: Language
    term: str
    definition: str
    reference: str | None
    updated_at: datetime
