import pytest

from tests.accounts.builders import PASSWORD, create_tokens, create_user
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_seminar


@pytest.fixture
async def valid_values(session, settings):
    """A value that the API accepts, for each required parameter or field, and an access token."""
    user = await create_user(session, password=PASSWORD)
    tokens = await create_tokens(session, settings, user)
    seminar = await create_seminar(session)
    booking = await create_booking(session, user=user)
    return {
        "accessToken": tokens.access_token,
        "appVersion": "1.0.0",
        "arrivePrevDay": False,
        "booking_id": str(booking.id),
        "code": seminar.code,
        "companyPostcode": "50667",
        "currentPassword": PASSWORD,
        "email": "new.user@example.org",
        "employer": "Beispiel GmbH",
        "expires": 2_000_000_000,
        "file_name": "photo.jpg",
        "firstName": "Anna",
        "intent": "reserve",
        "kind": "employerNotice",
        "lastName": "Becker",
        "needsHotel": False,
        "newPassword": PASSWORD,
        "password": PASSWORD,
        "rating": 5,
        "refreshToken": tokens.refresh_token,
        "role": "worksCouncil",
        "seminar_id": str(seminar.id),
        "seminarId": str(seminar.id),
        "seminarIds": [str(seminar.id)],
        "signature": "0" * 64,
        "termsAccepted": True,
        "text": "Helpful.",
    }


@pytest.fixture
def get_headers(valid_values, settings):
    def get_headers(operation):
        is_back_office = {"BackOfficeToken": []} in operation.get("security", [])
        token = (
            settings.back_office_token.get_secret_value()
            if is_back_office
            else valid_values["accessToken"]
        )
        return {"Authorization": f"Bearer {token}"}

    return get_headers
