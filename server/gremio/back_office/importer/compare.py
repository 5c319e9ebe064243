"""Step 3: applies the rows to the working copy of the catalogue, and checks the result."""

from datetime import datetime

from gremio.back_office.importer.cells import CellError
from gremio.back_office.importer.parse import Row
from gremio.back_office.importer.records import Catalogue, Record
from gremio.back_office.importer.references import (
    resolve_hotel,
    resolve_speaker_ids,
    resolve_topic,
)
from gremio.catalogue.models import Seminar, SeminarFormat, SeminarState

_REQUIRED_KEYS = ("title", "topic", "format", "start_at", "end_at", "capacity")
_SEMINAR_KEYS = (
    *("title", "format", "start_at", "end_at", "capacity"),
    *("price_cents", "content_text", "agenda_text", "online_link"),
)
# The columns whose change moves a seminar, each with the key of its cell.
_MOVING_COLUMNS = {
    "start_at": "start_at",
    "end_at": "end_at",
    "format": "format",
    "hotel_id": "hotel",
}


def apply_rows(catalogue: Catalogue, rows: list[Row], *, now: datetime) -> list[CellError]:
    """Changes `catalogue`, which must not be written if any error is returned."""
    errors: list[CellError] = []
    first_row_numbers: dict[str, int] = {}
    for row in rows:
        try:
            row.require_values("code", purpose="every row")
            first_row_number = first_row_numbers.setdefault(row.values["code"], row.number)
            if first_row_number != row.number:
                raise row.create_error("code", f"is already in row {first_row_number}")
            _apply_row(catalogue, row, now)
        except* CellError as group:
            errors += [error for error in group.exceptions if isinstance(error, CellError)]
    return errors


def _apply_row(catalogue: Catalogue, row: Row, now: datetime) -> None:
    seminar = _find_or_create_seminar(catalogue, row)
    values = seminar.values
    was_online = values.get("format") is SeminarFormat.ONLINE
    seminar.assign_cells(row, *_SEMINAR_KEYS)
    if "topic" in row.values:
        values["topic_id"] = resolve_topic(catalogue, row, values.get("topic_id")).id
    values["speaker_ids"] = resolve_speaker_ids(catalogue, row, values["speaker_ids"])

    if values["format"] is SeminarFormat.IN_PERSON:
        values["hotel_id"] = resolve_hotel(catalogue, row, values["hotel_id"]).id
        if was_online:
            values["online_link"] = row.values.get("online_link")
    elif "hotel" in row.values:
        raise row.create_error("hotel", "must be blank for an online seminar")
    else:
        values["hotel_id"] = None

    _check_move(seminar, row, now)
    if values["end_at"] <= values["start_at"]:
        key = "end_at" if "end_at" in row.values else "start_at"
        raise row.create_error(key, "the seminar must end after it starts")
    if values["capacity"] < values.get("booked_count", 0):
        raise row.create_error("capacity", f"is below the {values['booked_count']} occupied seats")


def _find_or_create_seminar(catalogue: Catalogue, row: Row) -> Record:
    if stored_seminars := catalogue[Seminar].find_by_name(row.values["code"]):
        return stored_seminars[0]
    row.require_values(*_REQUIRED_KEYS, purpose="a new seminar")
    return catalogue[Seminar].add_new(
        code=row.values["code"],
        price_cents=None,
        content_text="",
        agenda_text="",
        online_link=None,
        hotel_id=None,
        speaker_ids=set(),
    )


def _check_move(seminar: Record, row: Row, now: datetime) -> None:
    """Reusing last year's code would carry its bookings and certificates to the new date."""
    changes, stored_values = seminar.list_changes(), seminar.stored_values
    key = next((key for column, key in _MOVING_COLUMNS.items() if column in changes), None)
    if stored_values is None or key is None:
        return
    if stored_values["start_at"] <= now:
        raise row.create_error(key, "would move a past seminar; give the new date a new code")
    if stored_values["state"] is SeminarState.CANCELLED:
        raise row.create_error(key, "would move a cancelled seminar; give the new date a new code")
    if seminar.values["start_at"] <= now:
        raise row.create_error("start_at", "would move an upcoming seminar into the past")
