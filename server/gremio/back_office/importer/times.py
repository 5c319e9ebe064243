"""Parses a date with a time of day, and refuses whatever has two readings."""

import re
from datetime import UTC, date, datetime, time, timedelta

from gremio.back_office.importer.cells import Cell
from gremio.back_office.importer.values import parse_line
from gremio.berlin_time import BERLIN
from gremio.localization import Language, load_texts

MIN_YEAR, MAX_YEAR = 2000, 2099

_EXPECTED_FORM = 'expected a date and time such as "25.01.2027 14:00" or "2027-01-25 14:00"'
_MONTH_NUMBERS = {"mrz": 3, "sept": 9} | {
    spelling: number
    for language in Language
    for number, name in enumerate(load_texts("gremio", language)["months"], start=1)
    for spelling in (name.lower(), name.lower()[:3])
}
_DATE_AND_TIME = re.compile(
    r"(?P<date>.+?)(?:,? (?:um )?|t)"
    r"(?P<hour>\d\d?)(?:[:.](?P<minute>\d\d)|(?= ?(?:uhr|am|pm)))(?::(?P<second>\d\d)(?:\.0+)?)?"
    r" ?(?:uhr|(?P<meridiem>am|pm))? ?(?P<offset>z|utc|[+-]\d\d(?::?\d\d)?)?"
)
_WEEKDAY = re.compile(r"^(?:mo|di|mi|do|fr|sa|so|tu|we|th|su)[a-z]*\.?,? ")
_YEAR = r"(?P<year>\d{4}|\d\d)"
_DATE_PATTERNS = [
    re.compile(rf"(?P<day>\d\d?)\. ?(?P<month>\d\d?)\. ?{_YEAR}"),
    re.compile(r"(?P<year>\d{4})[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?)"),
    re.compile(rf"(?P<day>\d\d?)\.?[ -]?(?P<month>[a-zä]+)\.?[ -]{_YEAR}"),
    re.compile(r"(?P<month>[a-z]+)\.? (?P<day>\d\d?),? (?P<year>\d{4})"),
]
_UNORDERED_DATE = re.compile(r"(\d\d?)[-/](\d\d?)[-/](\d{4}|\d\d)")


def parse_instant(cell: Cell) -> datetime:
    """Return the instant in UTC. A time without an offset is in Europe/Berlin."""
    value = cell if isinstance(cell, datetime) else _parse_text(parse_line(cell).lower())
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"expected a year from {MIN_YEAR} to {MAX_YEAR}")
    if value.tzinfo:
        return value.astimezone(UTC)

    # A spreadsheet stores a fraction of a day, so 14:00 can come back as 13:59:59.997.
    value = (value + timedelta(milliseconds=500)).replace(microsecond=0)
    if value.time() == time.min:
        raise ValueError("has no time of day; 00:00 is how a spreadsheet saves a date without one")
    first, second = (value.replace(tzinfo=BERLIN, fold=fold).astimezone(UTC) for fold in (0, 1))
    if first > second:
        raise ValueError("does not exist in Europe/Berlin, because the clocks go forward")
    if first < second:
        raise ValueError("occurs twice, because the clocks go back; add +02:00 or +01:00")
    return first


def _parse_text(text: str) -> datetime:
    match = _DATE_AND_TIME.fullmatch(text)
    if match is None:
        _parse_date(text)
        raise ValueError(f"has no time of day; {_EXPECTED_FORM}")
    day, hour = _parse_date(match["date"]), int(match["hour"])
    if match["meridiem"] and hour <= 12:
        hour = hour % 12 + (12 if match["meridiem"] == "pm" else 0)
    offset = "Z" if match["offset"] in ("z", "utc") else match["offset"] or ""
    minute, second = match["minute"] or "00", match["second"] or "00"
    try:
        return datetime.fromisoformat(f"{day}T{hour:02}:{minute}:{second}{offset}")
    except ValueError:
        raise ValueError("is not a valid time of day") from None


def _parse_date(text: str) -> date:
    day, month, year = _split_date(_WEEKDAY.sub("", text))
    try:
        month_number = _MONTH_NUMBERS.get(month) or int(month)
        return date(int(year) + (MIN_YEAR if len(year) == 2 else 0), month_number, int(day))
    except ValueError:
        raise ValueError("is not a day of the calendar") from None


def _split_date(text: str) -> tuple[str, str, str]:
    """Return the day, the month and the year."""
    for pattern in _DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            return match["day"], match["month"], match["year"]
    match = _UNORDERED_DATE.fullmatch(text)
    if match is None:
        raise ValueError(_EXPECTED_FORM)
    month, day = sorted(map(int, match.group(1, 2)))
    if len(match[3]) == 2 or month < day <= 12:
        raise ValueError(f"is ambiguous, as its parts can be in several orders; {_EXPECTED_FORM}")
    return str(day), str(month), match[3]
