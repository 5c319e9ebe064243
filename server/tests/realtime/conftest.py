from contextlib import AsyncExitStack

import pytest

from tests.accounts.builders import create_tokens
from tests.support.sockets import connect_socket


@pytest.fixture
async def open_socket(server_url, session, settings):
    """Open a socket as `user`, or an anonymous one."""
    async with AsyncExitStack() as stack:

        async def open_socket(user=None):
            token = user and (await create_tokens(session, settings, user)).access_token
            return await stack.enter_async_context(connect_socket(server_url, token))

        yield open_socket
