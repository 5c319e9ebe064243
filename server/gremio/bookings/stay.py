from datetime import date, datetime, timedelta
from typing import NamedTuple

from gremio.berlin_time import BERLIN
from gremio.bookings.models import Booking
from gremio.catalogue.models import Seminar


class Stay(NamedTuple):
    arrival_date: date
    departure_date: date

    @property
    def night_count(self) -> int:
        return (self.departure_date - self.arrival_date).days


def calculate_stay(*, start_at: datetime, end_at: datetime, arrive_prev_day: bool) -> Stay:
    return Stay(
        arrival_date=start_at.astimezone(BERLIN).date() - timedelta(days=arrive_prev_day),
        departure_date=end_at.astimezone(BERLIN).date(),
    )


def needs_room(booking: Booking, seminar: Seminar) -> bool:
    """A booking keeps its hotel answers when its seminar changes to online."""
    return booking.needs_hotel and seminar.hotel_id is not None
