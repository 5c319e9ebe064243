"""The route parameters that every feature uses.

Separate from `database` and `settings`, so that commands start without importing FastAPI.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.database import begin_session, open_autocommit_connection
from gremio.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with begin_session(request.app.state.engine) as session:
        yield session


# The "function" scope commits before the response is sent, so a failed commit is never a 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def get_autocommit_connection(request: Request) -> AsyncIterator[AsyncConnection]:
    async with open_autocommit_connection(request.app.state.engine) as connection:
        yield connection


# Not for a route that also depends on `DatabaseSession`: holding one pooled connection while
# waiting for a second can exhaust the pool.
AutocommitConnection = Annotated[
    AsyncConnection, Depends(get_autocommit_connection, scope="function")
]
