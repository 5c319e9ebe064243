from gremio.bookings.models import Booking
from tests.accounts.builders import create_user, sign_in
from tests.catalogue.builders import create_seminar
from tests.support.rows import save_row


async def create_booking(session, *, user=None, seminar=None, **overrides):
    """Insert a booking as the back office does. It is reserved, unless overridden."""
    user = user or await create_user(session)
    seminar = seminar or await create_seminar(session)
    return await save_row(session, Booking(user_id=user.id, seminar_id=seminar.id, **overrides))


async def sign_in_new_users(session, settings, user_count):
    """Return the request headers of `user_count` new users."""
    return [await sign_in(session, settings, await create_user(session)) for _ in range(user_count)]
