from pydantic import Field

from gremio.schemas import ApiModel, InputText


class FeedbackCreate(ApiModel):
    rating: int = Field(ge=1, le=5)
    text: InputText = Field(default="", max_length=1000)
    app_version: InputText = Field(max_length=50)
