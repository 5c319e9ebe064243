import pytest

from gremio.feedback.models import Feedback
from gremio.watchlist.models import WatchItem
from tests.accounts.api import get_field_errors, register
from tests.accounts.builders import PASSWORD, create_user
from tests.bookings.builders import create_booking
from tests.bookings.database import set_status
from tests.catalogue.builders import create_past_seminar, create_seminar
from tests.support.rows import save_row


async def delete_account(client, password=PASSWORD):
    return await client.request("DELETE", "/me", json={"password": password})


async def create_history(session, sql, user):
    """Give `user` a row in each table that holds personal data."""
    seminar = await create_past_seminar(session)
    booking = await create_booking(session, user=user, seminar=seminar, note="Rollstuhl")
    await set_status(sql, booking, "cancelled")
    await save_row(session, WatchItem(user_id=user.id, seminar_id=seminar.id))
    await save_row(session, Feedback(user_id=user.id, rating=5, text="Danke", app_version="1.0"))


async def test_deletion_leaves_no_personal_data_in_any_table(user_client, session, sql, user):
    await create_history(session, sql, user)

    response = await delete_account(user_client)

    dump = await sql.fetchval("SELECT schema_to_xml('public', true, false, '')")
    assert response.status_code == 204
    for value in (str(user.id), user.email, user.last_name, "Rollstuhl", "Danke"):
        assert value not in dump


async def test_deletion_keeps_past_bookings_without_an_owner(user_client, session, sql, user):
    seminar = await create_past_seminar(session)
    await create_booking(session, user=user, seminar=seminar, status="completed")

    await delete_account(user_client)

    assert tuple(await sql.fetchrow("SELECT user_id, status FROM booking")) == (None, "completed")


async def test_deletion_gives_a_reserved_seat_to_the_waitlist(user_client, session, sql, user):
    seminar = await create_seminar(session, capacity=1)
    await create_booking(session, user=user, seminar=seminar)
    waiter = await create_booking(session, seminar=seminar)

    await delete_account(user_client)

    rows = await sql.fetch("SELECT user_id, kind FROM mail_outbox")
    assert list(map(tuple, rows)) == [(waiter.user_id, "bookingPromoted")]


@pytest.mark.parametrize("status", ["pendingConfirmation", "booked"])
async def test_upcoming_firm_booking_prevents_deletion(user_client, session, user, status):
    await create_booking(session, user=user, status=status)

    response = await delete_account(user_client)

    assert (response.status_code, response.json()["code"]) == (409, "firm_booking_exists")


async def test_deletion_needs_the_password(user_client):
    response = await delete_account(user_client, "wrong")

    assert get_field_errors(response) == {"password": "incorrect_password"}
    assert (await user_client.get("/me")).status_code == 200


async def test_deletion_signs_out_and_frees_the_address(user_client):
    await delete_account(user_client)

    assert (await user_client.get("/me")).status_code == 401
    assert (await register(user_client)).status_code == 201


async def test_export_holds_the_users_own_data_only(user_client, session, sql, user):
    await create_history(session, sql, user)
    await create_history(session, sql, await create_user(session))

    export = (await user_client.get("/me/export")).json()

    assert export["profile"]["email"] == user.email
    assert [booking["note"] for booking in export["bookings"]] == ["Rollstuhl"]
    for key in ("watchlist", "notifications", "feedback", "loginSessions"):
        assert len(export[key]) == 1


async def test_export_holds_no_password_hash(user_client):
    assert "argon2" not in (await user_client.get("/me/export")).text
