"""The input rules of account fields.

The app generates its form rules from their OpenAPI schemas, so each pattern must mean the same
in JavaScript, without flags. Constraints precede validators, or the schema omits the pattern.
"""

from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from gremio.schemas import BLANK_IS_NONE, IS_STORABLE, InputText, VerbatimText

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128

# Latin, Greek and Cyrillic letters; `\p{L}` would need JavaScript's `u` flag.
_LETTER = "[A-Za-zÀ-ÖØ-öø-ɏΑ-ԯ]"
# Includes typographic dashes and the direction marks that come with a number copied from contacts.
_PHONE_SEPARATOR = r"[\s()./\u2010-\u2015\u202a-\u202e-]"


def _normalize_email(value: str) -> str:
    try:
        address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise PydanticCustomError("invalid_email", "The email address is not valid") from None
    return address.normalized.lower()


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=254, pattern=r"^[^\s@]+@[^\s@]+\.[^\s@]+$"),
    AfterValidator(_normalize_email),
]
NewPassword = Annotated[
    str,
    StringConstraints(
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
        pattern=f"{_LETTER}.*[0-9]|[0-9].*{_LETTER}",
    ),
    IS_STORABLE,
]
ExistingPassword = Annotated[VerbatimText, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
Token = Annotated[VerbatimText, Field(max_length=1000)]
PersonName = Annotated[InputText, Field(min_length=1, max_length=100)]
Employer = Annotated[InputText, Field(min_length=1, max_length=200)]
Postcode = Annotated[str, StringConstraints(strip_whitespace=True, pattern="^[0-9]{5}$")]
_Phone = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        max_length=50,
        pattern=rf"^{_PHONE_SEPARATOR}*(?:\+{_PHONE_SEPARATOR}*)?"
        rf"(?:[0-9]{_PHONE_SEPARATOR}*){{6,20}}$",
    ),
]
OptionalPhone = Annotated[_Phone | None, BLANK_IS_NONE]
ProfileBio = Annotated[Annotated[InputText, Field(max_length=500)] | None, BLANK_IS_NONE]
HotelNotes = Annotated[Annotated[InputText, Field(max_length=300)] | None, BLANK_IS_NONE]
PushToken = Annotated[Annotated[InputText, Field(max_length=4096)] | None, BLANK_IS_NONE]
