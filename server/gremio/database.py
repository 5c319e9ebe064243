"""The engine, and the session or connection that each request or job uses."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from sqlalchemy import Dialect, Executable, NullPool, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
REQUEST_STATEMENT_TIMEOUT_SECONDS = 30
LOCK_TIMEOUT = "3s"


def create_engine(database_url: str, *, pool_size: int | None = None) -> AsyncEngine:
    """Create an engine. Without `pool_size` it keeps no connection, as `asyncio.run` requires."""
    pool_options = (
        {"poolclass": NullPool}
        if pool_size is None
        else {"pool_size": pool_size, "max_overflow": 0, "pool_timeout": POOL_TIMEOUT_SECONDS}
    )
    engine = create_async_engine(
        "postgresql+asyncpg://",
        # Parameters hold personal data, and exception messages reach the log.
        hide_parameters=True,
        connect_args={
            # asyncpg reads the URL as psql does, with options such as sslmode.
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": pool_size and REQUEST_STATEMENT_TIMEOUT_SECONDS,
            "server_settings": {
                "application_name": "gremio",
                "lock_timeout": LOCK_TIMEOUT,
                "jit": "off",
            },
        },
        **pool_options,
    )
    event.listen(engine.sync_engine, "do_connect", _connect)
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def _connect(
    dialect: Dialect, _: object, arguments: list[Any], options: dict[str, Any]
) -> DBAPIConnection:
    """Report each way in which a server is unreachable as `ConnectionError`."""
    try:
        return dialect.connect(*arguments, **options)
    except OSError as error:
        raise ConnectionError(f"PostgreSQL is unreachable: {error}") from error


def _reject_closed_connection(_: object, entry: ConnectionPoolEntry, __: object) -> None:
    """Make the pool replace a closed connection, without the round trips of `pool_pre_ping`."""
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise DisconnectionError


@asynccontextmanager
async def begin_session(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the block ends and rolls back when it raises."""
    async with AsyncSession(engine, expire_on_commit=False) as session:
        yield session
        await session.commit()


@asynccontextmanager
async def open_autocommit_connection(engine: AsyncEngine) -> AsyncIterator[AsyncConnection]:
    """Yield a connection on which each statement commits by itself.

    For code that loads no ORM object and writes with at most one statement. It saves the session
    and the round trips of BEGIN and COMMIT, and no lock is held while Python runs.
    """
    async with engine.connect() as connection:
        yield await connection.execution_options(isolation_level="AUTOCOMMIT")


async def fetch_rows(
    source: AsyncSession | AsyncConnection, statement: Executable, **parameters: object
) -> list[dict[str, Any]]:
    """Run a statement that returns columns, and skip the ORM's cost per row. Does not flush."""
    connection = await source.connection() if isinstance(source, AsyncSession) else source
    result = await connection.execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def get_constraint_name(error: DBAPIError) -> str | None:
    """Return the name of the constraint, or of the trigger rule, that `error` reports."""
    return getattr(error.driver_exception, "constraint_name", None)
