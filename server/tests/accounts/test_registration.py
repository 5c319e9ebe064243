import asyncio

import pytest

from gremio.accounts import auth_service
from gremio.accounts.rate_limits import RateLimit
from gremio.openapi import build_openapi_document
from tests.accounts.api import get_field_errors, get_profile, log_in, register
from tests.accounts.builders import PASSWORD


async def test_registration_signs_the_user_in(client):
    response = await register(client, firstName=" Şahin ", language="en")

    profile = (await get_profile(client, response)).json()
    assert response.status_code == 201
    assert (profile["firstName"], profile["language"]) == ("Şahin", "en")
    assert profile["termsAcceptedAt"] is not None


async def test_new_account_is_unverified_and_locked(client):
    profile = (await get_profile(client, await register(client))).json()

    assert (profile["emailVerified"], profile["profileUnlocked"]) == (False, False)


async def test_password_is_stored_as_an_argon2id_hash(client, sql):
    await register(client)

    assert (await sql.fetchval("SELECT password_hash FROM user_password")).startswith("$argon2id$")


@pytest.mark.parametrize("email", ["anna.becker@example.org", " ANNA.BECKER@EXAMPLE.ORG "])
async def test_any_letter_case_of_the_email_signs_in(client, email):
    await register(client, email="Anna.Becker@Example.org")

    assert (await log_in(client, email)).status_code == 200


async def test_email_in_another_letter_case_makes_no_second_account(client, sql):
    await register(client, email="Anna.Becker@Example.org")

    response = await register(client, email="anna.becker@example.ORG")

    assert get_field_errors(response) == {"email": "email_taken"}
    assert await sql.fetchval("SELECT count(*) FROM user_account") == 1


async def test_concurrent_registrations_make_one_account(client):
    responses = await asyncio.gather(*(register(client) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 422, 422]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "anna@"),
        ("email", "anna..becker@example.org"),
        ("email", "anna@example.org\r\nBcc: ben@example.org"),
        ("email", "an\x00na@example.org"),
        ("password", "short 123"),
        ("password", "letters only"),
        ("password", "1234567890"),
        ("password", "a1" * 65),
        ("password", "correct horse\x0042"),
        ("firstName", "  "),
        ("lastName", "Be\x00cker"),
        ("phone", "12345"),
        ("phone", "1" * 21),
        ("phone", "0221 47+11 00"),
        ("companyPostcode", "123"),
        ("companyPostcode", "٥٠٦٦٧"),
        ("role", "admin"),
        ("termsAccepted", False),
    ],
)
async def test_invalid_value_is_reported_at_its_field(client, field, value):
    response = await register(client, **{field: value})

    assert list(get_field_errors(response)) == [field]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "anna@müller-logistik.example"),
        ("password", "äöüßäöüß12"),
        ("phone", "+49 (0) 221 / 47 11-00"),
        ("phone", "(+49) 221–471100"),
        ("phone", "\u202d+49\u00a0221\u00a0471100\u202c"),
        ("phone", ""),
        ("companyPostcode", " 01067 "),
    ],
)
async def test_value_as_people_type_it_is_accepted(client, field, value):
    assert (await register(client, **{field: value})).status_code == 201


async def test_error_response_does_not_repeat_the_password(client):
    response = await register(client, email="anna@")

    assert PASSWORD not in response.text


async def test_registrations_from_one_address_are_limited(client, monkeypatch):
    limit = RateLimit("registration", 1, auth_service.REGISTRATIONS_PER_ADDRESS.window)
    monkeypatch.setattr(auth_service, "REGISTRATIONS_PER_ADDRESS", limit)
    await register(client)

    assert (await register(client, email="ben@example.org")).status_code == 429


@pytest.mark.parametrize("field", ["email", "password", "companyPostcode"])
def test_openapi_document_carries_the_pattern_for_the_app(field):
    schema = build_openapi_document()["components"]["schemas"]["Registration"]

    assert "pattern" in schema["properties"][field]
