from datetime import date, datetime, timedelta
from typing import NamedTuple

from gremio.berlin_time import BERLIN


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
