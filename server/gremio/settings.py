"""Configuration, read from environment variables of the same name in upper case."""

from contextlib import suppress
from pathlib import Path
from typing import Annotated, Literal
from urllib.parse import urlsplit

from pydantic import AfterValidator, EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

Secret = Annotated[SecretStr, Field(min_length=32)]
WebUrl = Annotated[str, Field(pattern=r"^https?://")]
BaseUrl = Annotated[WebUrl, AfterValidator(lambda url: url.rstrip("/"))]


def _check_database_url(url: str) -> str:
    # The message of urlsplit would quote part of the password.
    with suppress(ValueError):
        parts = urlsplit(url)
        if parts.scheme in ("postgresql", "postgres") and parts.port != 0:
            return url
    raise ValueError(
        "expected postgresql://user:password@host:port/name, with the password percent-encoded"
    )


class DatabaseSettings(BaseSettings):
    """The subset that migrations and database-only commands need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: Annotated[str, AfterValidator(_check_database_url)] = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=2)


class Settings(DatabaseSettings):
    redis_url: str = Field(default="redis://localhost:6379/0", repr=False)
    jwt_secret: Secret
    back_office_token: Secret
    public_base_url: BaseUrl
    media_directory: Path
    weather_api_url: BaseUrl | None = None
    booking_queue_timeout_seconds: float = Field(default=10, gt=0)

    provider_name: str
    provider_address: str
    provider_email: EmailStr
    provider_phone: str
    provider_terms_url: WebUrl
    provider_privacy_url: WebUrl
    provider_imprint_url: WebUrl
    provider_cancellation_terms_de: str
    provider_cancellation_terms_en: str

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from_address: EmailStr

    apple_team_id: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_url: WebUrl | None = None
    play_store_url: WebUrl | None = None
