from datetime import date, timedelta

import pytest

from dev.seed.schedule import generate_dates, get_period
from dev.seed.source import load_source

SOURCE = load_source()
COURSES = {course.title: course for topic in SOURCE.topics for course in topic.courses}
SATURDAY = 5

pytestmark = pytest.mark.parametrize(
    "today", [date(2027, 1, 10), date(2027, 3, 22), date(2027, 12, 24), date(2028, 2, 29)], ids=str
)


def list_periods(today):
    return [
        (demo_date, *get_period(demo_date, COURSES[demo_date.course_title], today=today))
        for demo_date in SOURCE.dates + generate_dates(SOURCE, today=today)
    ]


def test_no_seminar_touches_a_weekend(today):
    assert all(start.weekday() <= end.weekday() < SATURDAY for _, start, end in list_periods(today))


def test_past_dates_have_ended_and_the_others_have_not_started(today):
    assert all(
        end.date() < today if demo_date.is_past else start.date() > today
        for demo_date, start, end in list_periods(today)
    )


def test_every_city_has_an_upcoming_date(today):
    cities = {demo_date.city for demo_date, _, _ in list_periods(today) if not demo_date.is_past}

    assert cities >= {venue.city for venue in SOURCE.venues}


def test_br_1042_starts_in_two_to_three_weeks(today):
    [start] = [start for demo_date, start, _ in list_periods(today) if demo_date.code == "BR-1042"]

    assert timedelta(weeks=2) < start.date() - today <= timedelta(weeks=3)
