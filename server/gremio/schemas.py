"""The base class and the text types of request and response bodies."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def _reject_unstorable_characters(value: object) -> object:
    if isinstance(value, str) and _UNSTORABLE_CHARACTER.search(value):
        raise PydanticCustomError(
            "invalid_character", "Text must not contain NUL or an unpaired surrogate"
        )
    return value


def _compose_characters(value: str) -> str:
    return unicodedata.normalize("NFC", value)


# Both types refuse what PostgreSQL cannot store. Limit them with `Field(max_length=...)`.
VerbatimText = Annotated[str, BeforeValidator(_reject_unstorable_characters)]
InputText = Annotated[
    VerbatimText, StringConstraints(strip_whitespace=True), AfterValidator(_compose_characters)
]
