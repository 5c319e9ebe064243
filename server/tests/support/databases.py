import os
from contextlib import asynccontextmanager
from uuid import uuid4

from migrations.databases import (
    create_database_if_missing,
    drop_database,
    replace_database_name,
    upgrade_database,
)


@asynccontextmanager
async def create_temporary_database():
    """Yield the URL of a newly migrated database, on the server that DATABASE_URL names."""
    server_url = os.environ.get("DATABASE_URL", "postgresql:///postgres")
    url = replace_database_name(server_url, f"gremio_test_{uuid4().hex[:12]}")
    await create_database_if_missing(url)
    try:
        await upgrade_database(url)
        yield url
    finally:
        await drop_database(url)
