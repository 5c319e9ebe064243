from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer

from gremio.back_office import bookings, exports
from gremio.back_office.runtime import (
    CodeArgument,
    OverwriteOption,
    begin_command_session,
    open_read_session,
    wrap_command,
    write_output_file,
)
from gremio.back_office.seminars import get_seminar
from gremio.back_office.terminal import format_local_time, print_line, print_table
from gremio.bookings.models import ACTIVE_STATUSES, BookingStatus

app = typer.Typer(help="List, confirm, cancel and export bookings.", no_args_is_help=True)

IdsArgument = Annotated[list[UUID], typer.Argument(help="Ids from `gremio bookings list`.")]


@app.command("list")
@wrap_command
async def list_bookings(
    statuses: Annotated[
        list[BookingStatus] | None,
        typer.Option("--status", case_sensitive=False, help="Repeatable. Default: all active."),
    ] = None,
    code: Annotated[str | None, typer.Option("--seminar", help="A seminar's code.")] = None,
) -> None:
    """List bookings by seminar date, the oldest booking first."""
    async with open_read_session() as session:
        seminar_id = (await get_seminar(session=session, code=code)).id if code else None
        entries = await bookings.list_bookings(
            session=session, statuses=statuses or ACTIVE_STATUSES, seminar_id=seminar_id
        )
    if not entries:
        print_line("No bookings match.")
        return
    header = ["Id", "Status", "Seminar", "Start", "Name", "Email", "Employer"]
    print_table([header, *map(_describe_entry, entries)])


@app.command("confirm")
@wrap_command
async def confirm_bookings(ids: IdsArgument) -> None:
    """Confirm pending or reserved bookings, and tell their owners."""
    async with begin_command_session() as session:
        await bookings.confirm_bookings(session=session, booking_ids=ids)
    for booking_id in ids:
        print_line(f"Confirmed {booking_id}")


@app.command("cancel")
@wrap_command
async def cancel_bookings(
    ids: IdsArgument,
    no_show: Annotated[bool, typer.Option("--no-show", help="The person did not attend.")] = False,
) -> None:
    """Cancel bookings, and tell their owners. Cannot be undone."""
    async with begin_command_session() as session:
        await bookings.cancel_bookings(session=session, booking_ids=ids, is_no_show=no_show)
    for booking_id in ids:
        print_line(f"Cancelled {booking_id}")


@app.command("export")
@wrap_command
async def export_bookings(
    code: CodeArgument,
    output_path: Annotated[
        Path | None, typer.Option("--output", "-o", help="Default: CODE.xlsx or CODE-hotel.xlsx.")
    ] = None,
    for_hotel: Annotated[
        bool, typer.Option("--hotel", help="Only the guests and columns that the hotel needs.")
    ] = False,
    overwrite: OverwriteOption = False,
) -> None:
    """Write a seminar's bookings, with hotel needs and preferences, as XLSX."""
    async with open_read_session() as session:
        seminar = await get_seminar(session=session, code=code)
        entries = await bookings.list_bookings(
            session=session,
            statuses=[*ACTIVE_STATUSES, BookingStatus.COMPLETED],
            seminar_id=seminar.id,
        )
    build_list = exports.build_rooming_list if for_hotel else exports.build_booking_list
    default_path = Path(f"{seminar.code}{'-hotel' if for_hotel else ''}.xlsx")
    content = build_list(code=seminar.code, entries=entries)
    write_output_file(output_path or default_path, content, overwrite=overwrite)


def _describe_entry(entry: bookings.BookingEntry) -> list[str]:
    booking, seminar, user = entry
    owner = (
        [f"{user.first_name} {user.last_name}", user.email, user.employer]
        if user
        else ["(deleted account)", "", ""]
    )
    start = format_local_time(seminar.start_at)
    return [str(booking.id), booking.status, seminar.code, start, *owner]
