import pytest

from tests.accounts.api import get_field_errors


async def update_profile(client, headers, **body):
    return await client.put("/me", json=body, headers=headers)


async def test_update_stores_every_editable_field(client, headers):
    changes = {
        "firstName": "Zoë",
        "lastName": "Şahin-Łukasiewicz",
        "phone": "+49 221 471100",
        "employer": "Werft & Söhne",
        "companyPostcode": "01067",
        "role": "disabilityRep",
        "profileUnlocked": True,
        "profileBio": "Seit 2022 im Amt.",
        "hotelSmoking": True,
        "hotelRoom": "double",
        "hotelNotes": "Barrierefrei",
        "pushToken": "device-token",
        "language": "en",
        "notifyStart": False,
        "notifyWeather": False,
        "notifyMedia": False,
        "notifyBooking": False,
    }

    await update_profile(client, headers, **changes)

    assert (await client.get("/me", headers=headers)).json().items() >= changes.items()


async def test_omitted_fields_keep_their_values(client, headers):
    before = await update_profile(client, headers, phone="0221 471100", notifyMedia=False)

    after = await update_profile(client, headers, firstName="Annika")

    assert after.json() == before.json() | {"firstName": "Annika"}


@pytest.mark.parametrize("value", [None, " "])
async def test_null_or_blank_clears_an_optional_field(client, headers, value):
    await update_profile(client, headers, phone="0221 471100")

    assert (await update_profile(client, headers, phone=value)).json()["phone"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [("firstName", None), ("role", None), ("profileBio", "x" * 501), ("hotelNotes", "x" * 301)],
)
async def test_invalid_value_is_reported_at_its_field(client, headers, field, value):
    response = await update_profile(client, headers, **{field: value})

    assert list(get_field_errors(response)) == [field]


async def test_read_only_fields_are_not_written(client, headers):
    before = await client.get("/me", headers=headers)

    after = await update_profile(
        client, headers, email="ben@example.org", emailVerifiedAt="2027-01-01T00:00:00Z"
    )

    assert after.json() == before.json()


async def test_unlocking_records_the_first_consent_time(client, headers):
    first = await update_profile(client, headers, profileUnlocked=True)
    second = await update_profile(client, headers, profileUnlocked=True)

    assert second.json()["profileUnlockedAt"] == first.json()["profileUnlockedAt"] is not None


async def test_locking_clears_the_consent_time(client, headers):
    await update_profile(client, headers, profileUnlocked=True)

    response = await update_profile(client, headers, profileUnlocked=False)

    assert response.json()["profileUnlockedAt"] is None
