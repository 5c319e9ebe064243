"""Runs the SQL of docs/back-office.md, and checks what the role may not do."""

from uuid import UUID

import asyncpg
import pytest

from tests.accounts.builders import PASSWORD, create_tokens, create_user
from tests.back_office.manual import STATEMENTS
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_seminar

STATUS_QUERY = "SELECT status FROM booking"
MEDIA_QUERY = "SELECT count(*) FROM media"
PUBLISH = "Publish an externally hosted flipchart"
# The statements to run, a query, and its expected result.
SCENARIOS = [
    (["Confirm a booking"], STATUS_QUERY, "booked"),
    (["Confirm a seminar's pending bookings"], STATUS_QUERY, "booked"),
    (["Cancel a booking"], STATUS_QUERY, "cancelled"),
    (["Cancel a seminar"], "SELECT cancellation_reason FROM booking", "seminarCancelled"),
    ([PUBLISH], MEDIA_QUERY, 1),
    ([PUBLISH, "Withdraw a published file"], MEDIA_QUERY, 0),
    (["Cancel a booking", "Delete an account"], "SELECT count(*) FROM user_account", 0),
    (["Add two seats and confirm in one transaction"], "SELECT capacity FROM seminar", 20),
]
GRANTED_TABLES = [
    *("booking", "feedback", "glossary_term", "hotel", "media", "seminar"),
    *("seminar_speaker", "speaker", "topic", "user_account", "venue"),
]


@pytest.fixture
def required_role_name(role_name):
    return role_name or pytest.skip("Creating the back office's role requires CREATEROLE.")


@pytest.mark.parametrize(("names", "query", "expected"), SCENARIOS)
async def test_statement_has_its_effect(session, settings, office_sql, sql, names, query, expected):
    user = await create_user(session, email="anna.becker@example.org", password=PASSWORD)
    await create_tokens(session, settings, user)
    seminar = await create_seminar(session, code="BR-3501", capacity=18)
    await create_booking(
        session, id=UUID(int=1), user=user, seminar=seminar, status="pendingConfirmation"
    )

    for name in names:
        await office_sql.execute(STATEMENTS[name])

    assert await sql.fetchval(query) == expected


def test_every_statement_of_the_manual_is_run():
    tested_names = {name for names, _, _ in SCENARIOS for name in names}

    assert STATEMENTS.keys() == tested_names | {"Set up the role"}


async def test_role_reaches_only_the_documented_tables(required_role_name, sql):
    tables = await sql.fetchval(
        "SELECT array_agg(relname ORDER BY relname) FROM pg_class"
        " WHERE relnamespace = 'public'::regnamespace"
        " AND has_table_privilege($1, oid, 'SELECT, INSERT, UPDATE, DELETE')",
        required_role_name,
    )

    assert tables == GRANTED_TABLES


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT * FROM user_password",
        "UPDATE user_account SET email = 'office@example.org'",
        "DELETE FROM booking",
    ],
)
async def test_role_is_refused(required_role_name, office_sql, statement):
    with pytest.raises(asyncpg.InsufficientPrivilegeError):
        await office_sql.execute(statement)


async def test_role_has_an_idle_timeout_also_after_a_repeated_setup(required_role_name, sql):
    await sql.execute("CALL set_up_back_office_role($1)", required_role_name)

    settings = await sql.fetchval(
        "SELECT setconfig FROM pg_db_role_setting WHERE setrole = $1::text::regrole",
        required_role_name,
    )
    assert settings == ["idle_in_transaction_session_timeout=5s"]
