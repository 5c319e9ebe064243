import asyncio
import socket
from contextlib import asynccontextmanager

import httpx
import uvicorn

from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until


@asynccontextmanager
async def serve_app(app):
    """Serve an ASGI app on a free loopback port, in this event loop, and yield its base URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1))
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started or task.done())
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


def create_http_client(base_url):
    """httpx's default timeout is too short for a slow machine, and a proxy must not apply."""
    return httpx.AsyncClient(base_url=base_url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False)
