"""Requests and response readers that the account tests share."""

from tests.accounts.builders import PASSWORD, build_auth_headers


async def register(client, **overrides):
    body = {
        "email": "anna@example.org",
        "password": PASSWORD,
        "firstName": "Anna",
        "lastName": "Becker",
        "employer": "Beispiel Logistik GmbH",
        "companyPostcode": "50667",
        "role": "worksCouncil",
        "termsAccepted": True,
    }
    return await client.post("/auth/register", json=body | overrides)


async def log_in(client, email="anna@example.org", password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def get_profile(client, token_response):
    """Request the profile with the access token in `token_response`."""
    return await client.get("/me", headers=build_auth_headers(token_response.json()["accessToken"]))


def get_field_errors(response):
    assert response.status_code == 422
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}
