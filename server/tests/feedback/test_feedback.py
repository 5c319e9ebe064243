import pytest

from gremio.feedback.router import FEEDBACK_LIMIT
from tests.accounts.builders import sign_in


async def send_feedback(client, *, headers=None, **overrides):
    body = {"rating": 4, "text": "Übersichtlich 👍", "appVersion": "1.0.0"} | overrides
    return await client.post("/feedback", json=body, headers=headers)


async def exhaust_limit(client):
    for _ in range(FEEDBACK_LIMIT.max_attempts):
        (await send_feedback(client)).raise_for_status()


async def test_stores_feedback_of_a_signed_out_user(client, sql):
    response = await send_feedback(client)

    row = await sql.fetchrow("SELECT user_id, rating, text, app_version FROM feedback")
    assert response.status_code == 204
    assert tuple(row) == (None, 4, "Übersichtlich 👍", "1.0.0")


async def test_records_the_signed_in_author(user_client, sql, user):
    await send_feedback(user_client)

    assert await sql.fetchval("SELECT user_id FROM feedback") == user.id


@pytest.mark.parametrize("text", ["", "👍" * 1000], ids=["empty", "longest"])
async def test_accepts_text_within_the_limit(client, sql, text):
    await send_feedback(client, text=text)

    assert await sql.fetchval("SELECT text FROM feedback") == text


@pytest.mark.parametrize(
    ("field", "value"),
    [("rating", 0), ("rating", 6), ("text", "x" * 1001), ("text", "a\x00b")],
    ids=["rating too low", "rating too high", "text too long", "NUL"],
)
async def test_names_the_invalid_field(client, field, value):
    response = await send_feedback(client, **{field: value})

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


async def test_refuses_feedback_beyond_the_rate_limit(client, sql):
    await exhaust_limit(client)

    response = await send_feedback(client)

    assert response.status_code == 429
    assert await sql.fetchval("SELECT count(*) FROM feedback") == FEEDBACK_LIMIT.max_attempts


async def test_a_signed_in_user_does_not_share_the_address_limit(client, session, settings, user):
    await exhaust_limit(client)

    response = await send_feedback(client, headers=await sign_in(session, settings, user))

    assert response.status_code == 204


async def test_deleting_the_account_deletes_its_feedback(user_client, sql):
    (await send_feedback(user_client)).raise_for_status()

    await sql.execute("DELETE FROM user_account")

    assert await sql.fetchval("SELECT count(*) FROM feedback") == 0
