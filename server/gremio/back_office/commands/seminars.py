from pathlib import Path
from typing import Annotated

import typer

from gremio.back_office import seminars
from gremio.back_office.importer import service as importer
from gremio.back_office.importer.report import describe_changes
from gremio.back_office.info_fields import draw_info_field
from gremio.back_office.runtime import (
    CodeArgument,
    begin_command_session,
    create_command_engine,
    open_read_session,
    wrap_command,
)
from gremio.back_office.terminal import format_local_time, print_diagnostic, print_line
from gremio.catalogue.models import SeminarState
from gremio.settings import BaseUrl, DatabaseSettings

app = typer.Typer(help="Import, cancel and print seminars.", no_args_is_help=True)


class LinkSettings(DatabaseSettings):
    public_base_url: BaseUrl


@app.command("import")
@wrap_command
async def import_seminars(
    file: Annotated[Path, typer.Argument(help="A CSV or XLSX file, one row per seminar date.")],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Only show the changes.")] = False,
) -> None:
    """Create and update seminars by their code. Writes all rows or none."""
    catalogue = await importer.import_seminars(
        engine=create_command_engine(),
        path=file,
        is_dry_run=dry_run,
        report_progress=print_diagnostic,
    )
    for line in describe_changes(catalogue, is_dry_run=dry_run):
        print_line(line)


@app.command("cancel")
@wrap_command
async def cancel_seminar(
    code: CodeArgument,
    yes: Annotated[bool, typer.Option("--yes", "-y", help="Do not ask.")] = False,
) -> None:
    """Cancel a seminar and its bookings, and tell everyone affected. Cannot be undone."""
    async with open_read_session() as session:
        seminar = await seminars.get_seminar(session=session, code=code)
        booking_count = await seminars.count_active_bookings(session=session, seminar=seminar)
    if seminar.state is SeminarState.CANCELLED:
        print_line(f"{seminar.code} is already cancelled.")
        return
    print_line(f"{seminar.code}, {seminar.title}, {format_local_time(seminar.start_at)}")
    print_line(f"Active bookings: {booking_count}")
    # Asked between two transactions, so that nothing is locked while the operator decides.
    if not yes:
        typer.confirm("Cancel this seminar and its bookings?", abort=True)
    async with begin_command_session() as session:
        await seminars.cancel_seminar(session=session, seminar=seminar)
    print_line(f"Cancelled {seminar.code}")


@app.command("generate-qr-codes")
@wrap_command
async def generate_qr_codes(
    codes: Annotated[
        list[str] | None, typer.Argument(help="Seminar codes. Default: every upcoming seminar.")
    ] = None,
    output_directory: Annotated[Path, typer.Option("--output", "-o")] = Path("qr-codes"),
) -> None:
    """Write each seminar's print-ready info field as CODE.png."""
    base_url = LinkSettings().public_base_url
    async with open_read_session() as session:
        stored_codes = [
            (await seminars.get_seminar(session=session, code=code)).code for code in codes or []
        ] or await seminars.list_upcoming_codes(session=session)
    _write_info_fields(stored_codes, base_url, output_directory)


def _write_info_fields(codes: list[str], base_url: str, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for code in codes:
        path = output_directory / f"{code}.png"
        path.write_bytes(draw_info_field(code=code, url=f"{base_url}/s/{code}"))
        print_line(f"Wrote {path}")
    print_line(f"Info fields: {len(codes)}, linking to {base_url}/s/")
