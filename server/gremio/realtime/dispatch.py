"""Turns database events into socket events.

An event holds only an id. The row is read afterwards, so a socket gets its latest state.
"""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, select

from gremio.accounts.models import LoginSession
from gremio.bookings.queries import list_bookings_with_owners
from gremio.catalogue.service import list_seminar_summaries
from gremio.database import begin_session, open_autocommit_connection
from gremio.notifications.service import load_notification_events
from gremio.realtime.sockets import SocketServer


async def dispatch_events(
    *, engine: AsyncEngine, sockets: SocketServer, payloads: Iterable[str]
) -> None:
    """`payloads` come from the SQL function `publish_event`, as `<kind>:<id>`."""
    ids_by_kind: defaultdict[str, set[UUID]] = defaultdict(set)
    for payload in payloads:
        kind, _, row_id = payload.partition(":")
        ids_by_kind[kind].add(UUID(row_id))

    if ended_ids := ids_by_kind["login_session_ended"]:
        await sockets.disconnect_login_sessions(ended_ids)
    if seminar_ids := list(filter(sockets.has_subscribers, ids_by_kind["seminar_updated"])):
        await _emit_seminars(engine, sockets, seminar_ids)
    if not sockets.has_signed_in_sockets():
        return
    if booking_ids := ids_by_kind["booking_updated"]:
        await _emit_bookings(engine, sockets, booking_ids)
    if notification_ids := ids_by_kind["notification_created"]:
        await _emit_notifications(engine, sockets, notification_ids)


async def resync_sockets(*, engine: AsyncEngine, sockets: SocketServer) -> None:
    """Make up for events that may have been missed."""
    if connected_ids := sockets.get_login_session_ids():
        is_connected = col(LoginSession.id) == any_(literal(list(connected_ids), ARRAY(Uuid)))
        async with begin_session(engine) as session:
            existing_ids = set(await session.exec(select(LoginSession.id).where(is_connected)))
        await sockets.disconnect_login_sessions(connected_ids - existing_ids)
    await sockets.emit_to_all("resync")


async def _emit_seminars(engine: AsyncEngine, sockets: SocketServer, ids: list[UUID]) -> None:
    async with begin_session(engine) as session:
        for seminar in await list_seminar_summaries(session=session, seminar_ids=ids):
            await sockets.emit_to_subscribers(seminar.id, "seminar:updated", seminar)


async def _emit_bookings(engine: AsyncEngine, sockets: SocketServer, ids: set[UUID]) -> None:
    async with open_autocommit_connection(engine) as connection:
        bookings = await list_bookings_with_owners(connection=connection, booking_ids=ids)
    for user_id, booking in bookings:
        await sockets.emit_to_user(user_id, "booking:updated", booking)


async def _emit_notifications(engine: AsyncEngine, sockets: SocketServer, ids: set[UUID]) -> None:
    async with begin_session(engine) as session:
        for user_id, notification in await load_notification_events(session=session, ids=ids):
            await sockets.emit_to_user(user_id, "notification:created", notification)
