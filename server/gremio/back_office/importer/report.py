"""Words what an import creates and changes."""

from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from gremio.back_office.importer.cells import quote_value
from gremio.back_office.importer.records import Catalogue, Record
from gremio.back_office.terminal import format_local_time
from gremio.catalogue.models import Seminar, Venue


def describe_changes(catalogue: Catalogue, *, is_dry_run: bool) -> Iterator[str]:
    create, change = ("Would create", "Would change") if is_dry_run else ("Created", "Changed")
    names = {
        record.id: record.name
        for records in catalogue.values()
        for record in records.by_id.values()
    }
    for model, records in catalogue.items():
        for record in records.list_created():
            location = (
                " ({postcode}; {lat}, {lng})".format(**record.values) if model is Venue else ""
            )
            yield f"{create} {model.__tablename__} {record.name}{location}"
        for record in records.list_changed():
            differences = _list_differences(record, names)
            yield f"{change} {model.__tablename__} {record.name}: {differences}"

    seminars = catalogue[Seminar]
    created_count, changed_count = len(seminars.list_created()), len(seminars.list_changed())
    unchanged_count = len(seminars.by_id) - created_count - changed_count
    yield f"Seminars: {created_count} new, {changed_count} changed, {unchanged_count} unchanged."
    if is_dry_run:
        yield "Dry run: nothing was written."


def _list_differences(record: Record, names: dict[UUID, str]) -> str:
    stored_values = record.stored_values or {}
    return "; ".join(
        f"{column} {_format_value(stored_values[column], names)} -> {_format_value(value, names)}"
        for column, value in record.list_changes().items()
    )


def _format_value(value: object, names: dict[UUID, str]) -> str:
    match value:
        case None:
            return "none"
        case UUID():
            return quote_value(names[value])
        case set():
            return quote_value(" | ".join(sorted(names[record_id] for record_id in value)))
        case datetime():
            return format_local_time(value)
        case str():
            return quote_value(value)
        case _:
            return str(value)
