"""What every command shares: settings, the event loop, error messages and output files."""

import asyncio
from collections.abc import Callable, Coroutine
from contextlib import AbstractAsyncContextManager
from functools import wraps
from pathlib import Path
from typing import Annotated, ParamSpec

import asyncpg
import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.back_office.errors import CommandError
from gremio.back_office.terminal import print_diagnostic, print_line
from gremio.database import begin_session, create_engine
from gremio.errors import DomainError
from gremio.settings import DatabaseSettings

Parameters = ParamSpec("Parameters")

CodeArgument = Annotated[str, typer.Argument(help="The seminar's code, such as BR-1042.")]
OverwriteOption = Annotated[bool, typer.Option("--overwrite", help="Replace an existing file.")]


def create_command_engine() -> AsyncEngine:
    return create_engine(DatabaseSettings().database_url)


def begin_command_session() -> AbstractAsyncContextManager[AsyncSession]:
    return begin_session(create_command_engine())


def open_read_session() -> AsyncSession:
    """Has no transaction, so the role's idle timeout cannot end the loading of a long list."""
    return AsyncSession(create_command_engine().execution_options(isolation_level="AUTOCOMMIT"))


def wrap_command(
    command: Callable[Parameters, Coroutine[None, None, None]],
) -> Callable[Parameters, None]:
    """Run an async `command`. An expected failure prints its cause and exits with status 1."""

    @wraps(command)
    def run_command(*args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
        try:
            return asyncio.run(command(*args, **kwargs))
        except (CommandError, DomainError) as error:
            message = str(error)
        except ValidationError as error:
            message = "\n".join(
                f"Setting {str(detail['loc'][0]).upper()}: {detail['msg']}"
                for detail in error.errors()
            )
        except (DBAPIError, asyncpg.PostgresError) as error:
            message = _describe_database_error(error)
        except BrokenPipeError:
            # The reader of a pipe, such as `head`, has left. Typer ends quietly.
            raise
        except OSError as error:
            message = f"{error.filename}: {error.strerror}" if error.filename else str(error)
        print_diagnostic(message)
        raise typer.Exit(1)

    return run_command


def _describe_database_error(error: Exception) -> str:
    cause = error.driver_exception if isinstance(error, DBAPIError) else error
    if isinstance(cause, asyncpg.UndefinedTableError):
        return f"The database is not migrated ({cause}). Run `alembic upgrade head`."
    return f"PostgreSQL reports: {cause}"


def write_output_file(path: Path, content: bytes, *, overwrite: bool) -> None:
    if path.exists() and not overwrite:
        raise CommandError(f"{path} exists. Pass --overwrite to replace it.")
    path.write_bytes(content)
    print_line(f"Wrote {path}")
