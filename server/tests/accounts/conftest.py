import pytest

from tests.accounts.builders import PASSWORD, create_user, sign_in


@pytest.fixture
async def user(session):
    return await create_user(session, email="anna@example.org", password=PASSWORD)


@pytest.fixture
async def headers(session, settings, user):
    return await sign_in(session, settings, user)
