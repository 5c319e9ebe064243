import getpass

import asyncpg
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError, DBAPIError

from migrations.databases import create_database_if_missing, drop_database, upgrade_database


class DatabaseSetupError(Exception):
    """The message names the cause and the fix."""


async def prepare_database(database_url: str, *, reset: bool) -> None:
    """Create the database if it is missing, and migrate it. `reset` drops it first."""
    try:
        if reset:
            await drop_database(database_url)
        await create_database_if_missing(database_url)
    except ArgumentError:
        raise DatabaseSetupError(
            "DATABASE_URL is not a URL of the form postgresql://user:password@host:5432/database."
        ) from None
    except (OSError, asyncpg.PostgresError, DBAPIError) as error:
        raise DatabaseSetupError(_describe_failure(database_url, error)) from None
    await upgrade_database(database_url)


def _describe_failure(database_url: str, error: Exception) -> str:
    url = make_url(database_url)
    role = url.username or getpass.getuser()
    cause = error.driver_exception if isinstance(error, DBAPIError) else error
    match cause:
        case asyncpg.InvalidPasswordError():
            fix = f"Put the name and password of an existing role into DATABASE_URL (now {url})."
        case asyncpg.InvalidAuthorizationSpecificationError():
            fix = f"Create the role with `sudo -u postgres createuser --createdb {role}`."
        case asyncpg.InsufficientPrivilegeError():
            fix = f'Run `ALTER ROLE "{role}" CREATEDB` as a superuser, or use the owner\'s role.'
        case _:
            fix = f"Start PostgreSQL, or set DATABASE_URL (now {url}) to a running server."
    return f"Cannot use PostgreSQL: {str(cause) or type(cause).__name__}\n{fix}"
