"""The base class and the input types of request and response bodies."""

import re
import unicodedata
from datetime import date
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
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


def _normalize_text(value: object) -> object:
    value = _reject_unstorable_characters(value)
    return unicodedata.normalize("NFC", value).strip() if isinstance(value, str) else value


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


IS_STORABLE = BeforeValidator(_reject_unstorable_characters)
BLANK_IS_NONE = BeforeValidator(_convert_blank_to_none)

# Both types refuse what PostgreSQL cannot store. Limit them with `Field(max_length=...)`.
VerbatimText = Annotated[str, IS_STORABLE]
InputText = Annotated[str, BeforeValidator(_normalize_text)]

# Bounded, so that date arithmetic and time zone conversion cannot overflow.
InputDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2999, 12, 31))]
