from datetime import UTC, date, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from gremio.back_office.importer.columns import COLUMNS
from gremio.back_office.importer.times import parse_instant
from gremio.back_office.importer.values import parse_price_cents
from gremio.berlin_time import BERLIN


@pytest.mark.parametrize(
    "cell",
    [
        "25.01.2027 14:00",
        "25.1.27 14:00:00",
        "25.01.2027, 14.00 Uhr",
        "Mo., 25. Januar 2027 um 14 Uhr",
        "25-Jan-2027 14:00",
        "January 25, 2027 2:00 PM",
        "25/01/2027 14:00",
        "1/25/2027 2:00 PM",
        "2027-01-25 14:00",
        "2027-01-25T14:00:00+01:00",
        "2027-01-25T13:00:00.000Z",
        datetime.fromisoformat("2027-01-25T13:59:59.997"),
    ],
)
def test_spellings_of_a_time_give_the_same_instant(cell):
    assert parse_instant(cell) == datetime(2027, 1, 25, 13, tzinfo=UTC)


@pytest.mark.parametrize(
    ("cell", "cause"),
    [
        ("01/02/2027 14:00", "ambiguous"),
        ("25-01-27 14:00", "ambiguous"),
        ("25.01.2027", "no time of day"),
        (datetime.fromisoformat("2027-01-25"), "no time of day"),
        ("30.02.2027 14:00", "not a day of the calendar"),
        ("25.01.2027 25:00", "not a valid time"),
        ("25.01.0027 14:00", "expected a year"),
        ("28.03.2027 02:30", "clocks go forward"),
        ("31.10.2027 02:30", "occurs twice"),
        (46412.58, "expected a date and time"),
    ],
)
def test_time_without_one_reading_is_refused_with_its_cause(cell, cause):
    with pytest.raises(ValueError, match=cause):
        parse_instant(cell)


def test_offset_selects_one_of_the_repeated_times():
    first, second = (parse_instant(f"31.10.2027 02:30 {offset}") for offset in ("+02:00", "+01:00"))

    assert second - first == timedelta(hours=1)


@given(day=st.dates(date(2000, 1, 1), date(2099, 12, 31)), data=st.data())
def test_berlin_time_survives_formatting(day, data):
    hour, minute = data.draw(st.integers(3, 23)), data.draw(st.integers(0, 59))
    instant = datetime(day.year, day.month, day.day, hour, minute, tzinfo=BERLIN)
    pattern = data.draw(st.sampled_from(["%d.%m.%Y %H:%M", "%d.%m.%y %H:%M", "%Y-%m-%d %I:%M %p"]))

    assert parse_instant(instant.strftime(pattern)) == instant


@given(
    cents=st.integers(0, 10_000_000),
    separators=st.sampled_from([".,", ",.", " ,", "\u202f,", "'.", ("", ","), ("", ".")]),
    pattern=st.sampled_from(["{}", "{} €", "{}\u00a0€", "€{}", "EUR {}", "{} Euro"]),
)
def test_price_survives_formatting(cents, separators, pattern):
    euros = f"{cents // 100:_}".replace("_", separators[0])

    assert parse_price_cents(pattern.format(f"{euros}{separators[1]}{cents % 100:02}")) == cents


@pytest.mark.parametrize(
    ("key", "cell", "expected"),
    [
        ("price_cents", "1.690", 169000),
        ("price_cents", "1.690,- €", 169000),
        ("price_cents", "19,9", 1990),
        ("price_cents", 1.1 * 3, 330),
        ("price_cents", "Auf Anfrage", None),
        ("price_cents", "1,69E+03", 169000),
        ("capacity", 18.0, 18),
        ("postcode", 1067.0, "01067"),
        ("postcode", "D-01067", "01067"),
        ("code", "br – 1042", "BR-1042"),
        ("format", "PRAESENZ", "inPerson"),
        ("lat", "53,55", 53.55),
        ("website", "www.hotel.example", "https://www.hotel.example"),
        ("title", "Ku\u0308ndigung \u00a0 I\u200b", "Kündigung I"),
        ("agenda_text", "Tag 1 \r\nTag 2", "Tag 1\nTag 2"),
        (
            "speakers",
            "Jana Vogt; Murat Demir\nJörg Weiß",
            ["Jana Vogt", "Murat Demir", "Jörg Weiß"],
        ),
    ],
)
def test_cell_is_read_as_people_type_it(key, cell, expected):
    assert COLUMNS[key].parse(cell) == expected


@pytest.mark.parametrize(
    ("key", "cell", "cause"),
    [
        ("price_cents", 1.234, "whole cents"),
        ("price_cents", "0,125", "whole cents"),
        ("price_cents", "1.690.00", "whole cents"),
        ("price_cents", "-5", "whole cents"),
        ("price_cents", "$ 100", "whole cents"),
        ("capacity", "18,5", "whole number"),
        ("postcode", "123", "five digits"),
        ("lat", "9,99", "decimal degrees"),
        ("phone", 4940123456.0, "format the cell as text"),
        ("website", "javascript:alert(1)", "http or https"),
        ("title", "x" * 301, "longer than 300"),
        ("title", "a\x00b", "control"),
        ("title", "MÃ¼ller", "garbled umlauts"),
        ("title", "#BEZUG!", "formula"),
        ("speakers", "Vogt, Jana", "without commas"),
    ],
)
def test_bad_cell_is_refused_with_its_cause(key, cell, cause):
    with pytest.raises(ValueError, match=cause):
        COLUMNS[key].parse(cell)


@pytest.mark.parametrize("key", COLUMNS)
@given(cell=st.text() | st.text("0123456789.,:/-+ TZ€") | st.floats() | st.datetimes())
def test_any_cell_gives_a_storable_value_or_a_reason(key, cell):
    try:
        outcome = str(COLUMNS[key].parse(cell))
    except ValueError as error:
        outcome = str(error)

    assert outcome
    assert b"\x00" not in outcome.encode()
