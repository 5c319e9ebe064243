from pathlib import Path
from typing import Annotated

import typer

from gremio.back_office import exports
from gremio.back_office.runtime import (
    OverwriteOption,
    open_read_session,
    wrap_command,
    write_output_file,
)

app = typer.Typer(help="Read the feedback from the app.", no_args_is_help=True)


@app.command("export")
@wrap_command
async def export_feedback(
    output_path: Annotated[Path, typer.Option("--output", "-o")] = Path("feedback.xlsx"),
    overwrite: OverwriteOption = False,
) -> None:
    """Write all feedback as XLSX, newest first."""
    async with open_read_session() as session:
        entries = await exports.list_feedback(session=session)
    write_output_file(output_path, exports.build_feedback_list(entries), overwrite=overwrite)
