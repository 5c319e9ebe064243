from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.back_office.errors import CommandError
from gremio.back_office.importer.cells import CellError
from gremio.back_office.importer.compare import apply_rows
from gremio.back_office.importer.parse import parse_sheet
from gremio.back_office.importer.read import read_sheet
from gremio.back_office.importer.records import Catalogue, load_catalogue
from gremio.back_office.importer.write import ProgressCallback, write_catalogue

_IMPORT_LOCK_ID = func.hashtext("gremio.import")


class InvalidRowsError(CommandError):
    def __init__(self, errors: list[CellError]) -> None:
        lines = map(str, sorted(errors, key=lambda error: error.row_number))
        super().__init__("\n".join([*lines, f"Errors: {len(errors)}. Nothing was written."]))


async def import_seminars(
    *, engine: AsyncEngine, path: Path, is_dry_run: bool, report_progress: ProgressCallback
) -> Catalogue:
    """Write all of the file's changes or none, and return them."""
    report_progress(f"Reading {path}")
    sheet = read_sheet(path)
    report_progress(f"Checking {len(sheet.rows):,} rows")
    parsed_sheet = parse_sheet(sheet)
    for header in parsed_sheet.ignored_headers:
        report_progress(f'Ignoring the unknown column "{header}"')

    async with _lock_imports(engine) as session:
        codes = [row.values["code"] for row in parsed_sheet.rows if "code" in row.values]
        catalogue = await load_catalogue(session=session, seminar_codes=codes)
        row_errors = apply_rows(catalogue, parsed_sheet.rows, now=datetime.now(UTC))
        if errors := parsed_sheet.errors + row_errors:
            raise InvalidRowsError(errors)
        if not is_dry_run:
            async with engine.begin() as connection:
                await write_catalogue(
                    connection=connection, catalogue=catalogue, report_progress=report_progress
                )
    return catalogue


@asynccontextmanager
async def _lock_imports(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Keep out a second import, which would create the same topics and hotels again.

    The session has no transaction, since the back office's role may not idle in one.
    """
    async with AsyncSession(engine.execution_options(isolation_level="AUTOCOMMIT")) as session:
        if not await session.scalar(select(func.pg_try_advisory_lock(_IMPORT_LOCK_ID))):
            raise CommandError("Another import is running. Retry when it has finished.")
        try:
            yield session
        finally:
            await session.scalar(select(func.pg_advisory_unlock(_IMPORT_LOCK_ID)))
