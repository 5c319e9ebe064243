from datetime import datetime
from uuid import UUID

from pydantic import Field

from gremio.catalogue.schemas import SeminarSummary
from gremio.schemas import ApiModel

MAX_WATCH_ITEM_COUNT = 500


class WatchItemPublic(ApiModel):
    seminar: SeminarSummary
    added_at: datetime


class SeminarIdList(ApiModel):
    seminar_ids: list[UUID] = Field(max_length=MAX_WATCH_ITEM_COUNT)
