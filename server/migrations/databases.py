"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text

from gremio.database import create_engine

ALEMBIC_INI_PATH = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


async def create_database_if_missing(database_url: str) -> None:
    if not await _query_server(database_url, "SELECT 1 FROM pg_database WHERE datname = :name"):
        await _run_maintenance_statement(
            database_url, "CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"
        )


async def drop_database(database_url: str) -> None:
    # WITH (FORCE) fails for a role other than a superuser while autovacuum is in the database.
    await _query_server(
        database_url,
        "SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity"
        " WHERE datname = :name AND usename IS NOT NULL",
    )
    await _run_maintenance_statement(database_url, "DROP DATABASE IF EXISTS {name}")


async def upgrade_database(database_url: str) -> None:
    config = Config(ALEMBIC_INI_PATH, attributes={"database_url": database_url})
    # env.py starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, config, "head")


async def _query_server(database_url: str, query: str) -> object:
    """Run `query` outside the database of `database_url`, with that database's name as `:name`."""
    async with create_engine(replace_database_name(database_url, "postgres")).begin() as connection:
        return await connection.scalar(text(query), {"name": make_url(database_url).database})


async def _run_maintenance_statement(database_url: str, template: str) -> None:
    engine = create_engine(replace_database_name(database_url, "postgres"))
    name = engine.dialect.identifier_preparer.quote(make_url(database_url).database or "")
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        await connection.exec_driver_sql(template.format(name=name))
