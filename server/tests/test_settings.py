import pytest
from pydantic import ValidationError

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


def test_printed_settings_hide_the_database_password():
    assert "hunter2" not in repr(build_settings(**LOCATIONS))
