import asyncio

from alembic import context
from sqlalchemy import Connection

from gremio.database import create_engine
from gremio.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    async with create_engine(database_url).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(
    migrate_database(
        context.config.attributes.get("database_url") or DatabaseSettings().database_url
    )
)
