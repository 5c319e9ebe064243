from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import MISSING

from gremio.accounts import fields
from gremio.accounts.models import HotelRoom, Role
from gremio.localization import Language
from gremio.schemas import ApiModel


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class Registration(ApiModel):
    email: fields.Email
    password: fields.NewPassword
    first_name: fields.PersonName
    last_name: fields.PersonName
    phone: fields.OptionalPhone = None
    employer: fields.Employer
    company_postcode: fields.Postcode
    role: Role
    terms_accepted: Literal[True]
    language: Language = Language.GERMAN


class Credentials(ApiModel):
    email: fields.Email
    password: fields.ExistingPassword


class RefreshTokenRequest(ApiModel):
    refresh_token: fields.Token


class PasswordChange(ApiModel):
    current_password: fields.ExistingPassword
    new_password: fields.NewPassword


class PasswordResetRequest(ApiModel):
    email: fields.Email


class AccountDeletion(ApiModel):
    password: fields.ExistingPassword


class Profile(ApiModel):
    id: UUID
    email: str
    email_verified: bool
    first_name: str
    last_name: str
    phone: str | None
    employer: str
    company_postcode: str
    role: Role
    profile_unlocked: bool
    profile_unlocked_at: datetime | None
    profile_bio: str | None
    hotel_smoking: bool
    hotel_room: HotelRoom
    hotel_notes: str | None
    push_token: str | None
    language: Language
    notify_start: bool
    notify_weather: bool
    notify_media: bool
    notify_booking: bool
    terms_accepted_at: datetime | None
    created_at: datetime


class ProfileUpdate(ApiModel):
    """An omitted field keeps its value. Null or blank text clears a nullable one."""

    first_name: fields.PersonName | MISSING = MISSING
    last_name: fields.PersonName | MISSING = MISSING
    phone: fields.OptionalPhone | MISSING = MISSING
    employer: fields.Employer | MISSING = MISSING
    company_postcode: fields.Postcode | MISSING = MISSING
    role: Role | MISSING = MISSING
    profile_unlocked: bool | MISSING = MISSING
    profile_bio: fields.ProfileBio | MISSING = MISSING
    hotel_smoking: bool | MISSING = MISSING
    hotel_room: HotelRoom | MISSING = MISSING
    hotel_notes: fields.HotelNotes | MISSING = MISSING
    push_token: fields.PushToken | MISSING = MISSING
    language: Language | MISSING = MISSING
    notify_start: bool | MISSING = MISSING
    notify_weather: bool | MISSING = MISSING
    notify_media: bool | MISSING = MISSING
    notify_booking: bool | MISSING = MISSING
