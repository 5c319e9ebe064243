from gremio.bookings.models import Booking
from tests.accounts.builders import create_user
from tests.catalogue.builders import create_seminar
from tests.support.rows import save_row


async def create_booking(session, *, user=None, seminar=None, **overrides):
    """Insert a booking as the back office does. It is reserved, unless overridden."""
    user = user or await create_user(session)
    seminar = seminar or await create_seminar(session)
    return await save_row(session, Booking(user_id=user.id, seminar_id=seminar.id, **overrides))
