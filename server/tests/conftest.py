import asyncpg
import httpx
import hypothesis
import pytest
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.mailbox import FakeMailSender
from dev.weather import FakeWeatherClient
from gremio.app import create_app
from gremio.database import create_engine
from gremio.mail.outbox import send_due_mail
from tests.accounts.builders import create_user, sign_in
from tests.mail.smtp_server import LocalSmtpServer
from tests.support.databases import create_temporary_database
from tests.support.servers import serve_app
from tests.support.settings import build_settings

# The same examples on every run, and no failure that depends on the speed of the machine.
hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def migrated_database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def autocommit_connection(migrated_database_url):
    connection = await asyncpg.connect(migrated_database_url)
    yield connection
    await connection.close()


@pytest.fixture(scope="session")
async def delete_all_rows(autocommit_connection):
    tables = await autocommit_connection.fetch(
        "SELECT tablename FROM pg_tables"
        " WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
    )
    # One statement, so foreign keys are checked at its end. Much faster than TRUNCATE.
    deletions = ", ".join(f'delete_{name} AS (DELETE FROM "{name}")' for (name,) in tables)
    # Bookings go first, because deleting an account changes its bookings.
    return lambda: autocommit_connection.execute(f"DELETE FROM booking; WITH {deletions} SELECT")


@pytest.fixture
async def database_url(migrated_database_url, delete_all_rows):
    """The test database, with every table empty."""
    await delete_all_rows()
    return migrated_database_url


@pytest.fixture
def sql(database_url, autocommit_connection):
    """An asyncpg connection, for acting as the back office does."""
    return autocommit_connection


@pytest.fixture
async def other_sql(database_url):
    """A second asyncpg connection, for overlapping transactions."""
    connection = await asyncpg.connect(database_url)
    yield connection
    await connection.close()


@pytest.fixture(scope="session")
async def shared_engine(migrated_database_url):
    engine = create_engine(migrated_database_url, pool_size=4)
    yield engine
    await engine.dispose()


@pytest.fixture
def engine(database_url, shared_engine):
    return shared_engine


@pytest.fixture
async def session(engine):
    async with AsyncSession(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    return build_settings(database_url=database_url, media_directory=tmp_path / "media")


@pytest.fixture
def mail_sender():
    return FakeMailSender()


@pytest.fixture
def weather_client():
    return FakeWeatherClient()


@pytest.fixture
async def app(settings, weather_client):
    app = create_app(settings=settings, weather_client=weather_client)
    yield app
    await app.state.engine.dispose()


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        yield client


@pytest.fixture
async def server_url(app):
    """The app on a real port, with its lifespan running, for tests that open a socket."""
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def user_client(client, session, settings, user):
    """`client`, signed in as `user`."""
    client.headers.update(await sign_in(session, settings, user))
    return client


@pytest.fixture
def deliver_mail(engine, settings, mail_sender):
    """Send the outbox and return the mails of this run, oldest first."""

    async def deliver_mail():
        mail_sender.mails.clear()
        await send_due_mail(engine=engine, settings=settings, sender=mail_sender)
        return list(reversed(mail_sender.mails))

    return deliver_mail


@pytest.fixture
def smtp_server():
    server = LocalSmtpServer()
    server.start()
    yield server
    server.stop()
