import pytest
from pydantic import ValidationError
from sqlalchemy import make_url, text

from gremio.database import create_engine
from gremio.settings import Settings
from tests.support.settings import build_settings

LOCATIONS = {
    "database_url": "postgresql://gremio:hunter2@localhost/gremio",
    "media_directory": "media",
}


@pytest.mark.parametrize("name", ["database_url", "jwt_secret", "back_office_token"])
def test_secret_has_no_default(name):
    assert Settings.model_fields[name].is_required()


def test_short_secret_is_refused_without_being_printed():
    with pytest.raises(ValidationError, match="jwt_secret") as error:
        build_settings(**LOCATIONS, jwt_secret="too-short-secret")

    assert "too-short-secret" not in str(error.value)


@pytest.mark.parametrize(
    "url", ["postgresql://gremio:hunter2/x@localhost/gremio", "mysql://gremio:hunter2@localhost/x"]
)
def test_malformed_database_url_is_named_without_its_password(url):
    with pytest.raises(ValidationError, match="database_url") as error:
        build_settings(**LOCATIONS | {"database_url": url})

    assert "hunter2" not in str(error.value)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("provider_email", "seminare(at)akademie.example"),
        ("smtp_from_address", "app"),
        ("provider_terms_url", "www.akademie.example/agb"),
        ("provider_privacy_url", "/datenschutz"),
        ("provider_imprint_url", "impressum"),
        ("app_store_url", "gremio"),
        ("play_store_url", "gremio"),
    ],
)
def test_malformed_address_is_named(name, value):
    with pytest.raises(ValidationError, match=name):
        build_settings(**LOCATIONS, **{name: value})


def test_printed_settings_hide_the_database_password():
    assert "hunter2" not in repr(build_settings(**LOCATIONS))


async def test_database_url_takes_the_options_that_psql_takes(database_url):
    url = make_url(database_url).update_query_dict({"sslmode": "prefer"})

    async with create_engine(url.render_as_string(hide_password=False)).connect() as connection:
        assert await connection.scalar(text("SELECT current_database()")) == url.database
