import pytest
from sqlalchemy import text

from gremio.catalogue.errors import SeminarNotFoundError
from gremio.catalogue.models import Topic
from gremio.dependencies import DatabaseSession
from tests.bookings.api import post_booking
from tests.catalogue.builders import create_seminar


@pytest.fixture
def app(app):
    @app.post("/write-then-fail")
    async def write_then_fail(session: DatabaseSession):
        session.add(Topic(name="Rolled back"))
        await session.flush()
        raise SeminarNotFoundError

    @app.post("/lose-connection-before-commit")
    async def lose_connection_before_commit(session: DatabaseSession):
        process_id = await session.scalar(text("SELECT pg_backend_pid()"))
        session.add(Topic(name="Rolled back"))
        await session.flush()
        async with app.state.engine.connect() as connection:
            await connection.execute(text(f"SELECT pg_terminate_backend({process_id}, 5000)"))

    return app


async def count_rolled_back_topics(sql):
    return await sql.fetchval("SELECT count(*) FROM topic WHERE name = 'Rolled back'")


async def test_error_rolls_the_request_back(client, sql):
    await client.post("/write-then-fail")

    assert await count_rolled_back_topics(sql) == 0


async def test_failed_commit_is_not_acknowledged(client, sql):
    response = await client.post("/lose-connection-before-commit")

    assert response.status_code == 503
    assert await count_rolled_back_topics(sql) == 0


async def test_autocommit_ends_with_its_request(user_client, session, sql):
    await post_booking(user_client, (await create_seminar(session)).id)

    await user_client.post("/write-then-fail")

    assert await count_rolled_back_topics(sql) == 0
