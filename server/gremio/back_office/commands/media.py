from pathlib import Path
from typing import Annotated

import typer

from gremio.back_office.errors import CommandError
from gremio.back_office.runtime import (
    CodeArgument,
    begin_command_session,
    open_read_session,
    wrap_command,
)
from gremio.back_office.seminars import get_seminar
from gremio.back_office.terminal import print_diagnostic, print_line
from gremio.errors import DomainError
from gremio.media import service
from gremio.media.processing import MAX_FILE_BYTES
from gremio.settings import DatabaseSettings

app = typer.Typer(help="Publish photos and flipcharts.", no_args_is_help=True)


class MediaSettings(DatabaseSettings):
    media_directory: Path


@app.command("publish")
@wrap_command
async def publish_media(
    code: CodeArgument,
    files: Annotated[
        list[Path],
        typer.Argument(exists=True, dir_okay=False, help="JPEG, PNG, WebP or PDF files."),
    ],
) -> None:
    """Publish files to those who completed the seminar. A file is never published twice."""
    media_directory = MediaSettings().media_directory
    async with open_read_session() as session:
        seminar = await get_seminar(session=session, code=code)
    failure_count = 0
    for path in files:
        try:
            # One transaction per file, because decoding a photo can take seconds.
            async with begin_command_session() as session:
                media = await service.publish_media(
                    session=session,
                    media_directory=media_directory,
                    seminar_id=seminar.id,
                    filename=_get_file_name(path),
                    content=_read_limited_content(path),
                )
        except (CommandError, DomainError) as error:
            print_diagnostic(str(error))
            failure_count += 1
        else:
            print_line(f"Published {path.name} as a {media.kind} of {seminar.code}")
    if failure_count:
        raise CommandError(f"{failure_count} of {len(files)} files were not published.")


def _get_file_name(path: Path) -> str:
    """Unpacking an archive from Windows can leave a name that cannot be stored as a title."""
    printable_name = typer.format_filename(path.name)
    if printable_name != path.name:
        raise CommandError(f"The name {printable_name} is not UTF-8. Rename the file.")
    return path.name


def _read_limited_content(path: Path) -> bytes:
    """One byte beyond the limit is enough for the service to refuse the file."""
    with path.open("rb") as file:
        return file.read(MAX_FILE_BYTES + 1)
