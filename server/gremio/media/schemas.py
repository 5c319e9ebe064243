from datetime import datetime
from uuid import UUID

from pydantic import Field

from gremio.media.models import MediaKind
from gremio.schemas import ApiModel


class MediaPublic(ApiModel):
    id: UUID
    kind: MediaKind
    title: str | None
    url: str = Field(description="Absolute and without need of a token. It may expire.")
    thumb_url: str | None
    published_at: datetime
