import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from gremio.back_office.cli import app
from gremio.settings import Settings
from tests.back_office.files import build_csv
from tests.back_office.manual import STATEMENTS


@pytest.fixture(scope="session")
async def role_name(autocommit_connection):
    """The back office's role, or None if the tests' own role may not create one."""
    sql = autocommit_connection
    query = "SELECT rolsuper OR rolcreaterole FROM pg_roles WHERE rolname = current_user"
    if not await sql.fetchval(query):
        yield None
        return
    name = f"gremio_test_{uuid4().hex[:12]}"
    await sql.execute(STATEMENTS["Set up the role"].replace("gremio_back_office", name))
    await sql.execute(f"GRANT {name} TO CURRENT_USER")
    yield name
    await sql.execute(f"DROP OWNED BY {name}; DROP ROLE {name}")


@pytest.fixture
async def office_sql(other_sql, role_name):
    await other_sql.execute(f"SET ROLE {role_name or 'NONE'}")
    return other_sql


@asynccontextmanager
async def switch_new_connections_to_role(sql, role_name):
    """Logging in as the role would depend on the server's pg_hba.conf."""
    database_name = await sql.fetchval("SELECT current_database()")
    statement = f"ALTER ROLE CURRENT_USER IN DATABASE {database_name}"
    await sql.execute(f"{statement} SET role = '{role_name or 'none'}'")
    try:
        yield
    finally:
        await sql.execute(f"{statement} RESET role")


@pytest.fixture
def run_command(sql, role_name, database_url, tmp_path, monkeypatch):
    """Run `gremio` under the back office's role, in `tmp_path`, with DATABASE_URL alone."""
    monkeypatch.chdir(tmp_path)
    unset_settings = {name.upper(): None for name in Settings.model_fields}

    async def run_command(*arguments, answer=None, **environment):
        async with switch_new_connections_to_role(sql, role_name):
            # A command starts an event loop of its own.
            return await asyncio.to_thread(
                CliRunner().invoke,
                app,
                list(map(str, arguments)),
                input=answer,
                env=unset_settings | {"DATABASE_URL": database_url} | environment,
                catch_exceptions=False,
            )

    return run_command


@pytest.fixture
def import_content(run_command, tmp_path):
    def import_content(content, *options):
        path = tmp_path / "seminars"
        path.write_bytes(content)
        return run_command("seminars", "import", path, *options)

    return import_content


@pytest.fixture
def import_rows(import_content):
    return lambda *rows: import_content(build_csv(rows))
