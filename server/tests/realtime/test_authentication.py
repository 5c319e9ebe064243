from datetime import timedelta

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.accounts.builders import PASSWORD, create_tokens, create_user, sign_in
from tests.support.sockets import connect_socket
from tests.support.waiting import wait_until


async def assert_refused(server_url, token):
    with pytest.raises(SocketConnectionError):
        async with connect_socket(server_url, token):
            pass


@pytest.mark.parametrize("token", ["nonsense", 42, "\ud800"], ids=["text", "number", "surrogate"])
async def test_malformed_token_is_refused(server_url, token):
    await assert_refused(server_url, token)


async def test_token_of_an_ended_login_session_is_refused(server_url, session, settings, sql):
    tokens = await create_tokens(session, settings, await create_user(session))
    await sql.execute("DELETE FROM login_session")

    await assert_refused(server_url, tokens.access_token)


async def test_password_change_disconnects_the_other_phone(open_socket, client, session, settings):
    user = await create_user(session, password=PASSWORD)
    socket = await open_socket(user)
    bystander_socket = await open_socket(await create_user(session))

    await client.post(
        "/auth/password",
        json={"currentPassword": PASSWORD, "newPassword": "another horse 43"},
        headers=await sign_in(session, settings, user),
    )

    await wait_until(lambda: not socket.connected)
    assert await bystander_socket.subscribe() is None


async def test_socket_closes_when_its_token_expires(open_socket, session, monkeypatch):
    monkeypatch.setattr("gremio.accounts.tokens.ACCESS_TOKEN_LIFETIME", timedelta(seconds=3))

    socket = await open_socket(await create_user(session))

    assert await wait_until(lambda: not socket.connected)
