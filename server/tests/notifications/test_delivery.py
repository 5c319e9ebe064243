import pytest

from tests.accounts.builders import create_tokens
from tests.bookings.builders import create_booking
from tests.bookings.database import set_status
from tests.catalogue.builders import create_seminar
from tests.support.sockets import connect_socket


@pytest.fixture
def get_page(user_client):
    async def get_page(**params):
        return (await user_client.get("/notifications", params=params)).json()

    return get_page


async def test_notification_carries_the_facts_for_its_wording(session, sql, user, get_page):
    seminar = await create_seminar(session, code="BR-1042")
    await create_booking(session, user=user, seminar=seminar)
    await sql.execute("UPDATE seminar SET state = 'cancelled'")

    [item] = (await get_page())["items"]

    assert (item["kind"], item["channel"]) == ("bookingCancelled", "booking")
    assert item["cancellationReason"] == "seminarCancelled"
    assert (item["seminar"]["code"], item["seminar"]["city"]) == ("BR-1042", "Hamburg")


async def test_list_is_newest_first(session, sql, user, get_page):
    booking = await create_booking(session, user=user, status="booked")
    await set_status(sql, booking, "cancelled")

    items = (await get_page())["items"]

    assert [(item["kind"], item["cancellationReason"]) for item in items] == [
        ("bookingCancelled", "provider"),
        ("bookingConfirmed", None),
    ]


async def test_list_omits_other_users_notifications(session, get_page):
    await create_booking(session, status="booked")

    assert await get_page() == {"items": [], "cursor": 0}


async def test_cursor_returns_only_later_notifications(session, sql, user, get_page):
    booking = await create_booking(session, user=user, status="booked")
    first_page = await get_page()
    await set_status(sql, booking, "cancelled")

    second_page = await get_page(after=first_page["cursor"])

    assert [item["kind"] for item in second_page["items"]] == ["bookingCancelled"]


async def test_cursor_stays_when_nothing_is_new(session, user, get_page):
    await create_booking(session, user=user, status="booked")
    cursor = (await get_page())["cursor"]

    assert await get_page(after=cursor) == {"items": [], "cursor": cursor}


async def test_socket_gets_the_owners_notification_and_no_other(
    server_url, session, settings, user, get_page
):
    tokens = await create_tokens(session, settings, user)
    async with connect_socket(server_url, tokens.access_token) as socket:
        await create_booking(session, status="booked")
        await create_booking(session, user=user, status="booked")

        [item] = (await get_page())["items"]
        await socket.wait_for_event("notification:created", id=item["id"])

    assert socket.payloads["notification:created"] == [item]
