"""Output for the operator's terminal."""

import re
from collections.abc import Sequence
from datetime import datetime

import typer

from gremio.berlin_time import BERLIN

_CONTROL_CHARACTER = re.compile("[\x00-\x1f\x7f-\x9f\u2028-\u202e]")


def print_line(text: str, *, is_diagnostic: bool = False) -> None:
    """Users' text must not move the cursor or forge a line, so control characters are blanked."""
    typer.echo(_CONTROL_CHARACTER.sub(" ", text), err=is_diagnostic)


def print_diagnostic(text: str) -> None:
    """Progress and errors go to standard error, so that the result can be piped."""
    for line in text.splitlines():
        print_line(line, is_diagnostic=True)


def print_table(rows: Sequence[Sequence[str]]) -> None:
    widths = [max(map(len, column)) for column in zip(*rows, strict=True)]
    for row in rows:
        print_line("  ".join(map(str.ljust, row, widths)).rstrip())


def format_local_time(instant: datetime) -> str:
    return f"{instant.astimezone(BERLIN):%d.%m.%Y %H:%M}"
