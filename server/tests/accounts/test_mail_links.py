import asyncio
import re

import pytest

from gremio.accounts.link_service import RESET_MAILS_PER_EMAIL, VERIFICATION_MAILS_PER_USER
from gremio.accounts.passwords import hash_password
from tests.accounts.api import get_profile, log_in, register
from tests.accounts.builders import create_user

NEW_PASSWORD = "battery staple 7"


def find_link(mail):
    return re.search(r"https://gremio\.example(/auth/\S+)", mail.text)[1]


async def request_reset(client, email="anna@example.org"):
    return await client.post("/auth/reset", json={"email": email})


async def submit_password(client, link, password=NEW_PASSWORD, confirmation=None):
    form = {"password": password, "confirmation": confirmation or password}
    return await client.post(link, data=form)


@pytest.fixture
async def verification_link(user_client, deliver_mail):
    await user_client.post("/auth/resend-verification")
    return find_link(*await deliver_mail())


@pytest.fixture
async def reset_link(client, user, deliver_mail):
    await request_reset(client)
    return find_link(*await deliver_mail())


async def test_link_in_the_registration_mail_verifies_the_address(client, deliver_mail):
    registration = await register(client, language="en")
    [mail] = await deliver_mail()

    page = await client.post(find_link(mail))

    assert "Your address is confirmed" in page.text
    assert (await get_profile(client, registration)).json()["emailVerified"] is True


async def test_opening_the_verification_link_changes_nothing(user_client, verification_link):
    page = await user_client.get(verification_link)

    assert "anna@example.org" in page.text
    assert (await user_client.get("/me")).json()["emailVerified"] is False
    assert (await user_client.post(verification_link)).status_code == 200


async def test_verification_link_works_once(client, verification_link):
    await client.post(verification_link)

    assert (await client.post(verification_link)).status_code == 410


async def test_verified_user_gets_no_further_mail(user_client, verification_link, deliver_mail):
    await user_client.post("/auth/resend-verification")
    await user_client.post(verification_link)

    assert await deliver_mail() == []


async def test_resending_is_limited(user_client):
    for _ in range(VERIFICATION_MAILS_PER_USER.max_attempts):
        await user_client.post("/auth/resend-verification")

    assert (await user_client.post("/auth/resend-verification")).status_code == 429


async def test_verification_token_does_not_reset_the_password(client, verification_link):
    link = verification_link.replace("/auth/verify", "/auth/reset/confirm")

    assert (await submit_password(client, link)).status_code == 410


async def test_reset_replaces_the_password(client, reset_link):
    await client.get(reset_link)

    await submit_password(client, reset_link)

    assert (await log_in(client)).status_code == 401
    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200


async def test_reset_ends_every_login_session(user_client, reset_link):
    await submit_password(user_client, reset_link)

    assert (await user_client.get("/me")).status_code == 401


async def test_reset_link_works_once_even_concurrently(client, reset_link):
    responses = await asyncio.gather(*(submit_password(client, reset_link) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 410]


async def test_reset_revokes_earlier_links(client, reset_link, deliver_mail):
    await request_reset(client)
    await submit_password(client, find_link(*await deliver_mail()))

    assert (await client.get(reset_link)).status_code == 410


async def test_expired_reset_link_is_refused(client, sql, reset_link):
    await sql.execute("UPDATE one_time_token SET expires_at = now()")

    assert (await submit_password(client, reset_link)).status_code == 410


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_alert"),
    [("letters only", None, "password-hint"), (NEW_PASSWORD, "other 12345", "confirmation-hint")],
)
async def test_invalid_form_shows_its_error_and_keeps_the_link(
    client, reset_link, password, confirmation, expected_alert
):
    page = await submit_password(client, reset_link, password, confirmation)

    assert re.findall(r'id="([\w-]+)" class="hint" role="alert"', page.text) == [expected_alert]
    assert (await client.get(reset_link)).status_code == 200


async def test_reset_gives_an_account_inserted_by_sql_its_first_password(
    client, session, deliver_mail
):
    await create_user(session, email="Anna@Example.org")
    await request_reset(client)

    await submit_password(client, find_link(*await deliver_mail()))

    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200


async def test_reset_lifts_the_block_after_failed_logins(client, reset_link):
    while (await log_in(client, password="wrong")).status_code == 401:
        pass

    await submit_password(client, reset_link)

    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200


async def test_token_is_not_stored(sql, reset_link):
    token = re.search("token=([^&]+)", reset_link)[1]

    assert token.encode() not in await sql.fetchval("SELECT token_hash FROM one_time_token")


async def test_reset_for_an_unknown_address_is_accepted_and_sends_nothing(client, deliver_mail):
    response = await request_reset(client, "nobody@example.org")

    assert response.status_code == 202
    assert await deliver_mail() == []


async def test_reset_mails_are_limited_without_an_error(client, user, deliver_mail):
    max_count = RESET_MAILS_PER_EMAIL.max_attempts

    responses = [await request_reset(client) for _ in range(max_count + 1)]

    assert {response.status_code for response in responses} == {202}
    assert len(await deliver_mail()) == max_count


async def test_reset_discards_a_reset_mail_that_is_still_queued(client, reset_link, deliver_mail):
    await request_reset(client)

    await submit_password(client, reset_link)

    assert await deliver_mail() == []


async def test_reset_holds_no_connection_during_hashing(app, client, reset_link, monkeypatch):
    connection_counts = []

    async def hash_and_record(password):
        connection_counts.append(app.state.engine.pool.checkedout())
        return await hash_password(password)

    monkeypatch.setattr("gremio.accounts.link_service.hash_password", hash_and_record)

    await submit_password(client, reset_link)

    assert connection_counts == [0]
