"""The `gremio` command."""

import typer

from gremio.back_office.commands import bookings, feedback, media, seminars

app = typer.Typer(
    help="Gremio's back office. Reads its settings from the environment, or from ./.env.",
    no_args_is_help=True,
    # The local variables of a traceback would show personal data and the database password.
    pretty_exceptions_enable=False,
)
app.add_typer(seminars.app, name="seminars")
app.add_typer(bookings.app, name="bookings")
app.add_typer(media.app, name="media")
app.add_typer(feedback.app, name="feedback")
