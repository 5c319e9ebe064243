"""Limits how many requests wait for the booking lock while holding a pooled connection.

Without the limit, one open back-office transaction would let waiting writers take every
connection and stop all reads.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, Request

from gremio.errors import ServiceUnavailableError
from gremio.settings import Settings


def create_writer_slots(settings: Settings) -> asyncio.Semaphore:
    return asyncio.Semaphore(settings.database_pool_size // 2)


@asynccontextmanager
async def hold_writer_slot(request: Request) -> AsyncIterator[None]:
    slots: asyncio.Semaphore = request.app.state.writer_slots
    try:
        async with asyncio.timeout(request.app.state.settings.booking_queue_timeout_seconds):
            await slots.acquire()
    except TimeoutError:
        raise ServiceUnavailableError from None
    try:
        yield
    finally:
        slots.release()


async def get_writer_slot(request: Request) -> AsyncIterator[None]:
    async with hold_writer_slot(request):
        yield


# Belongs in the route's `dependencies`: those resolve first, before a connection is checked out.
WRITER_SLOT = Depends(get_writer_slot, scope="function")
