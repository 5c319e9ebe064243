from collections import defaultdict
from contextlib import asynccontextmanager

import aiohttp
import socketio

from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until


class RecordingSocket(socketio.AsyncClient):
    """A socket.io client that keeps the payloads it receives, by event name."""

    def __init__(self, **options):
        super().__init__(reconnection=False, handle_sigint=False, **options)
        self.payloads = defaultdict(list)
        self.on("*", lambda event, payload=None: self.payloads[event].append(payload))

    async def subscribe(self, *seminar_ids):
        return await self.call("seminars:subscribe", [str(value) for value in seminar_ids])

    async def wait_for_event(self, event, **expected_fields):
        def find_matches():
            return [
                payload
                for payload in self.payloads[event]
                if (payload or {}).items() >= expected_fields.items()
            ]

        return (await wait_until(find_matches))[0]


@asynccontextmanager
async def connect_socket(server_url, token=None):
    async with aiohttp.ClientSession() as http_session:
        socket = RecordingSocket(http_session=http_session)
        try:
            await socket.connect(
                server_url,
                auth=token and {"token": token},
                transports=["websocket"],
                wait_timeout=WAIT_TIMEOUT_SECONDS,
            )
            yield socket
        finally:
            await socket.disconnect()
