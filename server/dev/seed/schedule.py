"""Generates the ordinary seminar dates, and places all dates in the calendar."""

from datetime import date, datetime, time, timedelta
from itertools import count, cycle
from random import Random

from dev.seed.source import DemoCourse, DemoDate, DemoSource
from gremio.berlin_time import BERLIN

DATES_PER_COURSE = 6
PAST_WEEKS = range(-26, -2)
UPCOMING_WEEKS = range(1, 52)
WORKDAYS_PER_WEEK = 5
# venues.toml starts with the busiest cities; each of these is three times as likely.
BUSY_VENUE_COUNT = 3


def generate_dates(source: DemoSource, *, today: date) -> list[DemoDate]:
    random = Random(1042)
    code_numbers = count(2001)
    cities = [venue.city for venue in source.venues]
    cities += cities[:BUSY_VENUE_COUNT] * 2
    # Unlike random choice, a rotation gives every city some dates.
    city_rotation = cycle(random.sample(cities, len(cities)))

    dates = []
    for topic in source.topics:
        for course in topic.courses:
            for week in _choose_weeks(random, today=today):
                is_online = course.day_count == 1
                capacity = 24 if is_online else random.choice([12, 14, 16, 18])
                dates.append(
                    DemoDate(
                        code=f"{topic.code_prefix}-{next(code_numbers)}",
                        course_title=course.title,
                        city=None if is_online else next(city_rotation),
                        week=week,
                        weekday=random.randint(0, WORKDAYS_PER_WEEK - course.day_count),
                        capacity=capacity,
                        occupied_seat_count=round(capacity * _choose_occupancy(random, week)),
                    )
                )
    return dates


def get_period(
    demo_date: DemoDate, course: DemoCourse, *, today: date
) -> tuple[datetime, datetime]:
    """A one-day seminar fills the day. A longer one leaves time to travel at both ends."""
    first_day = _get_monday(demo_date.week, today=today) + timedelta(days=demo_date.weekday)
    last_day = first_day + timedelta(days=course.day_count - 1)
    start, end = (time(9), time(16, 30)) if course.day_count == 1 else (time(14), time(12, 30))
    return datetime.combine(first_day, start, BERLIN), datetime.combine(last_day, end, BERLIN)


def _get_monday(week: int, *, today: date) -> date:
    return today + timedelta(weeks=week + 1, days=-today.weekday())


def _choose_weeks(random: Random, *, today: date) -> list[int]:
    """One past week and the upcoming ones, none of them in the Christmas break."""
    past_weeks, upcoming_weeks = (
        [week for week in weeks if 1 < _get_monday(week, today=today).isocalendar().week < 52]
        for weeks in (PAST_WEEKS, UPCOMING_WEEKS)
    )
    return [random.choice(past_weeks), *sorted(random.sample(upcoming_weeks, DATES_PER_COURSE - 1))]


def _choose_occupancy(random: Random, week: int) -> float:
    """The share of occupied seats, which grows as the start approaches."""
    return min(1, random.uniform(0.3, 1.15) * 0.96 ** max(week, 0))
