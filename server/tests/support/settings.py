from gremio.settings import Settings


def build_settings(*, database_url, media_directory, **overrides):
    values = {
        "database_url": database_url,
        "database_pool_size": 4,
        # Results must not depend on the speed of the machine.
        "booking_queue_timeout_seconds": 300,
        "media_directory": media_directory,
        "jwt_secret": "jwt-secret-for-tests-0123456789abcdef",
        "back_office_token": "back-office-token-for-tests-0123456789",
        "public_base_url": "https://gremio.example",
        "provider_name": "Akademie Beispiel GmbH",
        "provider_address": "Musterstraße 1, 50667 Köln",
        "provider_email": "seminare@akademie.example",
        "provider_phone": "+49 221 4710 000",
        "provider_terms_url": "https://akademie.example/agb",
        "provider_privacy_url": "https://akademie.example/datenschutz",
        "provider_imprint_url": "https://akademie.example/impressum",
        "provider_cancellation_terms_de": "Bis vier Wochen vor Beginn kostenlos.",
        "provider_cancellation_terms_en": "Free until four weeks before the start.",
        "smtp_host": "127.0.0.1",
        "smtp_from_address": "app@akademie.example",
    }
    return Settings(_env_file=None, **values | overrides)
