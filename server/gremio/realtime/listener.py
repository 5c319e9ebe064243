"""Keeps one LISTEN connection per process open, and forwards its events to the sockets."""

import asyncio
import logging
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import NoReturn

import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine

from gremio.database import create_engine
from gremio.realtime.dispatch import dispatch_events, resync_sockets
from gremio.realtime.sockets import SocketServer

logger = logging.getLogger(__name__)

CHANNEL = "gremio_events"
MAX_BATCH_SIZE = 200
PING_INTERVAL_SECONDS = 10.0
PING_TIMEOUT_SECONDS = 5.0
RECONNECT_DELAY_SECONDS = 1.0


@asynccontextmanager
async def run_event_listener(
    *, database_url: str, engine: AsyncEngine, sockets: SocketServer
) -> AsyncIterator[None]:
    """Enters once the first connection attempt is over, so an outage does not block start-up."""
    listener_engine = create_engine(database_url)
    has_attempted = asyncio.Event()

    async def listen_forever() -> NoReturn:
        while True:
            try:
                async with _connect(listener_engine) as connection:
                    reader = _EventReader(connection)
                    await reader.start_listening()
                    await resync_sockets(engine=engine, sockets=sockets)
                    has_attempted.set()
                    while True:
                        payloads = await reader.read_batch()
                        await dispatch_events(engine=engine, sockets=sockets, payloads=payloads)
            except Exception as error:
                # Whatever the cause, events may be lost. Reconnecting ends with a resync.
                logger.warning("The event listener reconnects after %r", error)
            has_attempted.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    task = asyncio.create_task(listen_forever())
    try:
        await has_attempted.wait()
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


@asynccontextmanager
async def _connect(engine: AsyncEngine) -> AsyncIterator[asyncpg.Connection]:
    async with engine.connect() as engine_connection:
        connection = (await engine_connection.get_raw_connection()).driver_connection
        assert connection is not None
        try:
            yield connection
        finally:
            # A graceful close would wait for a peer that may be gone.
            connection.terminate()


class _EventReader:
    def __init__(self, connection: asyncpg.Connection) -> None:
        self._connection = connection
        self._payloads: deque[str] = deque()
        self._wakeup = asyncio.Event()

    async def start_listening(self) -> None:
        self._connection.add_termination_listener(lambda _: self._wakeup.set())
        await self._connection.add_listener(CHANNEL, self._add_payload)

    async def read_batch(self) -> list[str]:
        """Wait for at least one payload. Raises when the connection is lost."""
        while not self._payloads:
            if self._connection.is_closed():
                raise ConnectionResetError("the LISTEN connection was closed")
            self._wakeup.clear()
            try:
                async with asyncio.timeout(PING_INTERVAL_SECONDS):
                    await self._wakeup.wait()
            except TimeoutError:
                # A connection that the network dropped looks idle until it is used.
                await self._connection.execute(f"LISTEN {CHANNEL}", timeout=PING_TIMEOUT_SECONDS)
        return [self._payloads.popleft() for _ in range(min(len(self._payloads), MAX_BATCH_SIZE))]

    def _add_payload(self, _connection: object, _pid: int, _channel: str, payload: object) -> None:
        self._payloads.append(str(payload))
        self._wakeup.set()
