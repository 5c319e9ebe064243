"""Step 4: writes the differences.

Updating a seminar takes the booking lock until the commit, and nobody can book meanwhile. So that
update is one statement, and the last: inserts and search indexing come before it.
"""

from collections.abc import Callable
from typing import Any

import asyncpg
from pydantic_core import to_json
from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, delete, text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import SQLModel, col, func, select

from gremio.back_office.errors import CommandError
from gremio.back_office.importer.records import Catalogue, Record
from gremio.catalogue.models import Seminar, SeminarSpeaker

BATCH_SIZE = 1000
# Less than the API's lock timeout, so that a booking waits for an import and does not fail.
MAX_UPDATE_MILLISECONDS = 2000
# All values travel in this parameter. Table and column names never come from the file.
_JSON_ROWS = "CAST(CAST(:rows AS text) AS jsonb)"

ProgressCallback = Callable[[str], None]


async def write_catalogue(
    *, connection: AsyncConnection, catalogue: Catalogue, report_progress: ProgressCallback
) -> None:
    for model, records in catalogue.items():
        rows = [_omit_speaker_ids(record.values) for record in records.list_created()]
        await _insert_rows(connection, model, rows, report_progress)
        if model is not Seminar:
            await _update_rows(connection, model, records.list_changed())

    changed_seminars = catalogue[Seminar].list_changed()
    await _write_speakers(
        connection, catalogue[Seminar].list_created(), changed_seminars, report_progress
    )
    await _register_search_documents(connection, changed_seminars, report_progress)
    await connection.execute(text(f"SET LOCAL statement_timeout = {MAX_UPDATE_MILLISECONDS}"))
    try:
        await _update_rows(connection, Seminar, changed_seminars)
    except DBAPIError as error:
        if isinstance(error.driver_exception, asyncpg.QueryCanceledError):
            raise CommandError(
                f"Updating {len(changed_seminars):,} seminars would block bookings for more than"
                f" {MAX_UPDATE_MILLISECONDS} ms. Nothing was written. Retry, or split the file."
            ) from None
        raise


async def _insert_rows(
    connection: AsyncConnection,
    model: type[SQLModel],
    rows: list[dict[str, Any]],
    report_progress: ProgressCallback,
) -> None:
    """One statement per batch, since the search index is flushed after each statement."""
    table = model.__tablename__
    for start in range(0, len(rows), BATCH_SIZE):
        batch = rows[start : start + BATCH_SIZE]
        columns = ", ".join(batch[0])
        statement = text(
            f"INSERT INTO {table} ({columns})"
            f" SELECT {columns} FROM jsonb_populate_recordset(CAST(NULL AS {table}), {_JSON_ROWS})"
        )
        await connection.execute(statement, {"rows": to_json(batch).decode()})
        report_progress(f"Writing {table}: {start + len(batch):,} of {len(rows):,}")


async def _update_rows(
    connection: AsyncConnection, model: type[SQLModel], records: list[Record]
) -> None:
    """Each row gets only its own changes, so a concurrent edit of another column survives."""
    changes = [{"id": record.id} | _omit_speaker_ids(record.list_changes()) for record in records]
    columns = ", ".join(sorted({name for change in changes for name in change} - {"id"}))
    if columns:
        statement = text(
            f"UPDATE {model.__tablename__} AS target"
            f" SET ({columns}) = (SELECT {columns} FROM jsonb_populate_record(target, change))"
            f" FROM jsonb_array_elements({_JSON_ROWS}) AS change"
            " WHERE target.id = CAST(change ->> 'id' AS uuid)"
        )
        await connection.execute(statement, {"rows": to_json(changes).decode()})


async def _write_speakers(
    connection: AsyncConnection,
    created_seminars: list[Record],
    changed_seminars: list[Record],
    report_progress: ProgressCallback,
) -> None:
    seminars = [seminar for seminar in changed_seminars if "speaker_ids" in seminar.list_changes()]
    seminar_ids = bindparam("ids", [seminar.id for seminar in seminars], ARRAY(Uuid))
    await connection.execute(
        delete(SeminarSpeaker).where(col(SeminarSpeaker.seminar_id) == any_(seminar_ids))
    )
    links = [
        {"seminar_id": seminar.id, "speaker_id": speaker_id}
        for seminar in created_seminars + seminars
        for speaker_id in seminar.values["speaker_ids"]
    ]
    await _insert_rows(connection, SeminarSpeaker, links, report_progress)


async def _register_search_documents(
    connection: AsyncConnection, seminars: list[Record], report_progress: ProgressCallback
) -> None:
    """The update's trigger would otherwise index the new texts while it holds the lock."""
    documents = {
        (seminar.values["title"], seminar.values["content_text"])
        for seminar in seminars
        if seminar.list_changes().keys() & {"title", "content_text"}
    }
    if documents:
        report_progress(f"Indexing {len(documents):,} changed texts")
        titles, contents = (
            func.unnest(bindparam(None, list(texts), ARRAY(Text)))
            for texts in zip(*documents, strict=True)
        )
        await connection.execute(select(func.register_search_document(titles, contents)))


def _omit_speaker_ids(values: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if name != "speaker_ids"}
