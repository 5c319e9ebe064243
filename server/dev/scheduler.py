"""Stands in for Celery's beat and worker, so that development needs no Redis."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress

logger = logging.getLogger(__name__)

INTERVAL_SECONDS = 1

PeriodicTask = Callable[[], Awaitable[None]]


@asynccontextmanager
async def run_periodic_tasks(tasks: list[PeriodicTask]) -> AsyncIterator[None]:
    """Run `tasks` in turn until the block ends. The last round finishes first."""
    stop_event = asyncio.Event()
    loop_task = asyncio.create_task(_run_until_stopped(tasks, stop_event))
    try:
        yield
    finally:
        stop_event.set()
        await loop_task


async def _run_until_stopped(tasks: list[PeriodicTask], stop_event: asyncio.Event) -> None:
    while not stop_event.is_set():
        for task in tasks:
            try:
                await task()
            except Exception:
                logger.exception("A periodic task failed; it runs again in the next round")
        with suppress(TimeoutError):
            await asyncio.wait_for(stop_event.wait(), INTERVAL_SECONDS)
