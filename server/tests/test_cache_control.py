"""A phone's HTTP cache writes responses to disk unencrypted, and outlives signing out."""

import pytest

from tests.accounts.api import register


@pytest.mark.parametrize("path", ["/me", "/bookings/mine", "/notifications", "/watchlist"])
async def test_account_data_must_not_be_stored(user_client, path):
    assert (await user_client.get(path)).headers.get("Cache-Control") == "no-store"


async def test_tokens_must_not_be_stored(client):
    assert (await register(client)).headers.get("Cache-Control") == "no-store"


async def test_route_with_an_etag_keeps_its_own_directive(client):
    assert (await client.get("/topics")).headers.get_list("Cache-Control") == ["no-cache"]
