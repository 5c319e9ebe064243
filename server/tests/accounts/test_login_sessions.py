import asyncio
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from gremio.accounts import tokens as token_module
from tests.accounts.api import get_field_errors, get_profile, log_in, refresh_tokens
from tests.accounts.builders import (
    PASSWORD,
    build_auth_headers,
    create_tokens,
    create_user,
    sign_in,
)

NEW_PASSWORD = "battery staple 7"


@pytest.fixture
async def tokens(session, settings, user):
    return await create_tokens(session, settings, user)


async def get_status(client, access_token):
    return (await client.get("/me", headers=build_auth_headers(access_token))).status_code


async def change_password(client, headers, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/password", json=body, headers=headers)


async def test_request_without_a_token_gets_401(client):
    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


async def test_token_with_another_signature_is_refused(client, tokens):
    payload = jwt.decode(tokens.access_token, options={"verify_signature": False})

    assert await get_status(client, jwt.encode(payload, jwt.Key.from_secret("x" * 32))) == 401


async def test_expired_access_token_is_refused(client, session, settings, user, monkeypatch):
    monkeypatch.setattr(token_module, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=-1))
    tokens = await create_tokens(session, settings, user)

    assert await get_status(client, tokens.access_token) == 401


@pytest.mark.parametrize(
    ("name", "lifetime"),
    [("access_token", timedelta(minutes=15)), ("refresh_token", timedelta(days=30))],
)
async def test_token_lifetime(session, settings, user, name, lifetime):
    earliest = int((datetime.now(UTC) + lifetime).timestamp())

    token = getattr(await create_tokens(session, settings, user), name)

    expiry = jwt.decode(token, options={"verify_signature": False})["exp"]
    assert earliest <= expiry <= (datetime.now(UTC) + lifetime).timestamp()


async def test_token_types_are_not_interchangeable(client, tokens):
    assert await get_status(client, tokens.refresh_token) == 401
    assert (await refresh_tokens(client, tokens.access_token)).status_code == 401


async def test_refresh_returns_a_new_working_pair(client, tokens):
    response = await refresh_tokens(client, tokens.refresh_token)

    assert response.json()["refreshToken"] != tokens.refresh_token
    assert (await get_profile(client, response)).status_code == 200


async def test_refresh_extends_the_login_session(client, sql, tokens):
    await sql.execute("UPDATE login_session SET expires_at = now() + interval '1 day'")

    await refresh_tokens(client, tokens.refresh_token)

    assert await sql.fetchval("SELECT expires_at - now() FROM login_session") > timedelta(days=29)


async def test_refresh_survives_lost_responses(client, tokens):
    for _ in range(3):
        response = await refresh_tokens(client, tokens.refresh_token)

    assert (await refresh_tokens(client, response.json()["refreshToken"])).status_code == 200


async def test_concurrent_refreshes_all_succeed(client, tokens):
    requests = (refresh_tokens(client, tokens.refresh_token) for _ in range(4))

    assert {response.status_code for response in await asyncio.gather(*requests)} == {200}


async def test_reuse_of_a_superseded_refresh_token_ends_the_login_session(client, tokens):
    second = await refresh_tokens(client, tokens.refresh_token)
    third = await refresh_tokens(client, second.json()["refreshToken"])

    reuse = await refresh_tokens(client, tokens.refresh_token)

    assert reuse.status_code == 401
    assert (await get_profile(client, third)).status_code == 401


async def test_logout_invalidates_both_tokens_at_once(client, tokens):
    await client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    assert await get_status(client, tokens.access_token) == 401
    assert (await refresh_tokens(client, tokens.refresh_token)).status_code == 401


async def test_logout_leaves_other_devices_signed_in(client, tokens, headers):
    await client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    assert (await client.get("/me", headers=headers)).status_code == 200


async def test_logout_with_an_invalid_token_succeeds(client):
    response = await client.post("/auth/logout", json={"refreshToken": "invalid"})

    assert response.status_code == 204


async def test_password_change_replaces_the_password(client, headers):
    await change_password(client, headers)

    assert (await log_in(client)).status_code == 401
    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200


async def test_password_change_signs_out_the_other_device(client, tokens, headers):
    await change_password(client, headers)

    assert await get_status(client, tokens.access_token) == 401
    assert (await refresh_tokens(client, tokens.refresh_token)).status_code == 401


async def test_password_change_keeps_this_device_signed_in_if_its_response_is_lost(client, tokens):
    await change_password(client, build_auth_headers(tokens.access_token))

    assert (await refresh_tokens(client, tokens.refresh_token)).status_code == 200


async def test_password_change_leaves_other_users_signed_in(client, session, settings, headers):
    other_headers = await sign_in(session, settings, await create_user(session))

    await change_password(client, headers)

    assert (await client.get("/me", headers=other_headers)).status_code == 200


async def test_password_change_needs_the_current_password(client, headers):
    response = await change_password(client, headers, current_password="wrong")

    assert get_field_errors(response) == {"currentPassword": "incorrect_password"}


async def test_password_change_applies_the_password_rule(client, headers):
    response = await change_password(client, headers, new_password="letters only")

    assert list(get_field_errors(response)) == ["newPassword"]


async def test_guessing_the_current_password_is_limited(client, headers):
    for _ in range(10):
        await change_password(client, headers, current_password="wrong")

    assert (await change_password(client, headers)).status_code == 429
