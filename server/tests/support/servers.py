import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from tests.support.waiting import wait_until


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
