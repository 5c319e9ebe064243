"""A working copy of the catalogue, which remembers how it differs from the database."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, any_, bindparam
from sqlmodel import SQLModel, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.back_office.importer.cells import fold_name
from gremio.back_office.importer.parse import Row
from gremio.catalogue.models import Hotel, Seminar, SeminarSpeaker, Speaker, Topic, Venue
from gremio.database import fetch_rows

# The column by which a file refers to a row. Referenced tables come first.
NAME_COLUMNS: dict[type[SQLModel], str] = {
    Topic: "name",
    Venue: "city",
    Hotel: "name",
    Speaker: "name",
    Seminar: "code",
}


@dataclass(eq=False)
class Record:
    """A database row. A plain dictionary is many times faster to build than a model."""

    name: str
    values: dict[str, Any]
    stored_values: dict[str, Any] | None
    """None for a row that the import creates."""
    source_row_numbers: dict[str, int] = field(default_factory=dict)

    @property
    def id(self) -> UUID:
        record_id: UUID = self.values["id"]
        return record_id

    def list_changes(self) -> dict[str, Any]:
        """Return the new values of a stored row."""
        stored_values = self.stored_values or self.values
        return {name: value for name, value in self.values.items() if value != stored_values[name]}

    def assign_cells(self, row: Row, *keys: str) -> None:
        """Copy the values of `keys`. A blank cell keeps the present value."""
        for key in keys:
            if key in row.values:
                self.assign_value(row, key, column=key, value=row.values[key])

    def assign_value(self, row: Row, key: str, *, column: str, value: object) -> None:
        """Refuses a `value` that contradicts an earlier row, since neither should win silently."""
        source_row_number = self.source_row_numbers.setdefault(column, row.number)
        if source_row_number != row.number and self.values[column] != value:
            raise row.create_error(key, f"differs from row {source_row_number} for {self.name}")
        self.values[column] = value


class RecordSet:
    """The rows of one table."""

    def __init__(self, model: type[SQLModel]) -> None:
        self.model = model
        self.by_id: dict[UUID, Record] = {}
        self._by_name: dict[str, list[Record]] = defaultdict(list)

    def find_by_name(self, name: str) -> list[Record]:
        return self._by_name.get(fold_name(name), [])

    def add_stored(self, values: dict[str, Any]) -> Record:
        return self._add_record(dict(values), stored_values=values)

    def add_new(self, **values: object) -> Record:
        return self._add_record({"id": uuid4(), **values}, stored_values=None)

    def list_created(self) -> list[Record]:
        return [record for record in self.by_id.values() if record.stored_values is None]

    def list_changed(self) -> list[Record]:
        return [record for record in self.by_id.values() if record.list_changes()]

    def _add_record(self, values: dict[str, Any], stored_values: dict[str, Any] | None) -> Record:
        record = Record(values[NAME_COLUMNS[self.model]], values, stored_values)
        self.by_id[record.id] = record
        self._by_name[fold_name(record.name)].append(record)
        return record


Catalogue = dict[type[SQLModel], RecordSet]


async def load_catalogue(*, session: AsyncSession, seminar_codes: Collection[str]) -> Catalogue:
    """Load the seminars with `seminar_codes`, and every topic, venue, hotel and speaker.

    Each seminar gets the additional value `speaker_ids`.
    """
    is_in_file = col(Seminar.code) == any_(bindparam("codes", list(seminar_codes), ARRAY(Text)))
    speaker_ids = defaultdict(set)
    for link in await fetch_rows(session, select(SeminarSpeaker).join(Seminar).where(is_in_file)):
        speaker_ids[link["seminar_id"]].add(link["speaker_id"])

    catalogue = {model: RecordSet(model) for model in NAME_COLUMNS}
    for model in (Topic, Venue, Hotel, Speaker):
        for values in await fetch_rows(session, select(model)):
            catalogue[model].add_stored(values)
    for values in await fetch_rows(session, select(Seminar).where(is_in_file)):
        catalogue[Seminar].add_stored(values | {"speaker_ids": speaker_ids[values["id"]]})
    return catalogue
