import pytest

from tests.accounts.builders import create_user, sign_in


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def user_client(client, session, settings, user):
    client.headers.update(await sign_in(session, settings, user))
    return client
