from contextlib import suppress

import httpx

from tests.bookings.api import post_booking

MAX_ATTEMPT_COUNT = 50


async def book_with_retries(clients, seminar_id, headers):
    """Retry on the next client after an outage, and return the id that the server acknowledged."""
    for attempt in range(MAX_ATTEMPT_COUNT):
        with suppress(httpx.TransportError):
            response = await post_booking(
                clients[attempt % len(clients)], seminar_id, headers=headers
            )
            assert response.status_code in (201, 409, 503)
            if response.status_code != 503:
                return response.json()["id" if response.status_code == 201 else "bookingId"]
    raise AssertionError(f"No booking was acknowledged in {MAX_ATTEMPT_COUNT} attempts")


async def list_booking_ids(sql):
    return [booking_id for (booking_id,) in await sql.fetch("SELECT id::text FROM booking")]
