from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from gremio.settings import Secret, Settings


class DevelopmentSettings(Settings):
    """Defaults for every required setting. Environment variables still override them."""

    # A .env file may name a production database, which --reset would drop.
    model_config = SettingsConfigDict(env_file=None)

    database_url: str = "postgresql:///gremio_dev"
    database_pool_size: int = 4
    jwt_secret: Secret = SecretStr("development-jwt-secret-0123456789")
    back_office_token: Secret = SecretStr("development-back-office-token-0123")
    media_directory: Path = Path(__file__).parent / ".media"

    provider_name: str = "Akademie Mitbestimmung GmbH"
    provider_address: str = "Musterring 12, 50667 Köln"
    provider_email: str = "seminare@akademie.example"
    provider_phone: str = "+49 221 4710 100"
    provider_terms_url: str = "https://www.akademie.example/agb"
    provider_privacy_url: str = "https://www.akademie.example/datenschutz"
    provider_imprint_url: str = "https://www.akademie.example/impressum"
    provider_cancellation_terms_de: str = (
        "Bis vier Wochen vor Beginn stornieren Sie kostenlos. "
        "Danach berechnen wir die halbe Seminargebühr."
    )
    provider_cancellation_terms_en: str = (
        "Cancel free of charge until four weeks before the start. "
        "After that we charge half of the seminar fee."
    )

    smtp_host: str = "localhost"
    smtp_from_address: str = "app@akademie.example"
