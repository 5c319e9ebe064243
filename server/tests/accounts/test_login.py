import asyncio
import unicodedata
from dataclasses import replace

import httpx
import pytest

from gremio.accounts import auth_service, passwords
from gremio.accounts.auth_service import LOGIN_FAILURES_PER_EMAIL_AND_ADDRESS
from tests.accounts.api import get_profile, log_in
from tests.accounts.builders import PASSWORD, create_user

MAX_FAILURES = LOGIN_FAILURES_PER_EMAIL_AND_ADDRESS.max_attempts


def create_client(app, address):
    transport = httpx.ASGITransport(app, client=(address, 1234))
    return httpx.AsyncClient(transport=transport, base_url="http://test")


async def exhaust_attempts(client):
    for _ in range(MAX_FAILURES):
        await log_in(client, password="wrong")


async def test_login_returns_tokens_for_the_account(client, user):
    response = await log_in(client)

    assert (await get_profile(client, response)).json()["id"] == str(user.id)


async def test_wrong_password_and_unknown_email_get_the_same_response(client, user):
    wrong_password = await log_in(client, password="wrong")
    unknown_email = await log_in(client, email="nobody@example.org")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()
    assert wrong_password.json()["code"] == "invalid_credentials"


async def test_account_without_a_password_cannot_log_in(client, session):
    await create_user(session, email="anna@example.org")

    assert (await log_in(client)).status_code == 401


async def test_password_matches_in_decomposed_form(client, session):
    await create_user(session, email="anna@example.org", password="Grüße aus Köln 1")

    response = await log_in(client, password=unicodedata.normalize("NFD", "Grüße aus Köln 1"))

    assert response.status_code == 200


async def test_repeated_failures_block_even_the_correct_password(client, user):
    await exhaust_attempts(client)

    response = await log_in(client)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


async def test_parallel_guesses_stay_within_the_limit(client, user):
    guesses = (log_in(client, password=f"guess {index}") for index in range(2 * MAX_FAILURES))

    responses = await asyncio.gather(*guesses)

    assert [response.status_code for response in responses].count(401) == MAX_FAILURES


async def test_block_ends_with_its_window(client, sql, user):
    await exhaust_attempts(client)

    await sql.execute("UPDATE rate_limit SET expires_at = now()")

    assert (await log_in(client)).status_code == 200


async def test_failures_do_not_block_a_colleague_at_the_same_address(client, session, user):
    colleague = await create_user(session, password=PASSWORD)
    await exhaust_attempts(client)

    assert (await log_in(client, colleague.email)).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
async def test_block_covers_one_subscriber(
    app, user, first_address, second_address, expected_status
):
    await exhaust_attempts(create_client(app, first_address))

    assert (await log_in(create_client(app, second_address))).status_code == expected_status


@pytest.mark.parametrize(
    ("limit_name", "address", "email"),
    [
        ("LOGIN_FAILURES_PER_EMAIL", "192.0.2.2", "anna@example.org"),
        ("LOGIN_FAILURES_PER_ADDRESS", "192.0.2.1", "ben@example.org"),
    ],
    ids=["one account from many addresses", "many accounts from one address"],
)
async def test_distributed_guessing_is_limited(app, user, monkeypatch, limit_name, address, email):
    limit = replace(getattr(auth_service, limit_name), max_attempts=1)
    monkeypatch.setattr(auth_service, limit_name, limit)
    await log_in(create_client(app, address), email, password="wrong")

    assert (await log_in(create_client(app, "192.0.2.1"))).status_code == 429


async def test_successful_logins_do_not_count(client, user):
    responses = [await log_in(client) for _ in range(MAX_FAILURES + 1)]

    assert {response.status_code for response in responses} == {200}


async def test_no_connection_is_held_during_hashing(app, client, user, monkeypatch):
    connection_counts = []

    async def verify_and_record(*arguments):
        connection_counts.append(app.state.engine.pool.checkedout())
        return await passwords.verify_password(*arguments)

    monkeypatch.setattr(auth_service, "verify_password", verify_and_record)

    await log_in(client)

    assert connection_counts == [0]


async def test_password_replaced_during_hashing_does_not_log_in(client, sql, user, monkeypatch):
    async def verify_and_replace(*arguments):
        await sql.execute("UPDATE user_password SET password_hash = 'replaced'")
        return await passwords.verify_password(*arguments)

    monkeypatch.setattr(auth_service, "verify_password", verify_and_replace)

    assert (await log_in(client)).status_code == 401


async def test_login_gets_503_when_hashing_times_out(client, user, monkeypatch):
    monkeypatch.setattr(passwords, "HASHING_TIMEOUT_SECONDS", 0)

    assert (await log_in(client)).status_code == 503
