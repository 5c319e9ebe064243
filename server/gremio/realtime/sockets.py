"""The socket.io server: who is connected, and which seminars each socket follows."""

import asyncio
import logging
from collections.abc import Collection
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

import socketio
from pydantic import Field, TypeAdapter, ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.ext.asyncio import AsyncEngine

from gremio.accounts.errors import NotAuthenticatedError
from gremio.accounts.login_sessions import check_login_session
from gremio.accounts.tokens import TokenClaims, decode_token
from gremio.database import open_autocommit_connection
from gremio.errors import ErrorResponse, InvalidInputError, ServiceUnavailableError
from gremio.schemas import ApiModel
from gremio.settings import Settings

logger = logging.getLogger(__name__)

MAX_SUBSCRIPTION_COUNT = 200
MAX_MESSAGE_BYTES = 64 * 1024

_SEMINAR_ROOM_PREFIX = "seminar:"
_SEMINAR_IDS: TypeAdapter[list[UUID]] = TypeAdapter(
    Annotated[list[UUID], Field(max_length=MAX_SUBSCRIPTION_COUNT)]
)


class SocketServer:
    """Serves the sockets of one process. A socket without a token can only follow seminars."""

    def __init__(self, *, engine: AsyncEngine, settings: Settings) -> None:
        self._engine = engine
        self._settings = settings
        self._claims_by_sid: dict[str, TokenClaims] = {}
        self._expiry_tasks: dict[str, asyncio.Task[None]] = {}
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            # No cookie authenticates a socket, so a foreign origin gains nothing.
            cors_allowed_origins="*",
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self._server.on("seminars:subscribe", self._handle_subscribe)
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)

    def get_login_session_ids(self) -> set[UUID]:
        return {claims.login_session_id for claims in self._claims_by_sid.values()}

    def has_signed_in_sockets(self) -> bool:
        return bool(self._claims_by_sid)

    def has_subscribers(self, seminar_id: UUID) -> bool:
        return any(self._server.manager.get_participants("/", _get_seminar_room(seminar_id)))

    async def emit_to_user(self, user_id: UUID, event: str, payload: ApiModel) -> None:
        await self._server.emit(event, payload.model_dump(mode="json"), to=_get_user_room(user_id))

    async def emit_to_subscribers(self, seminar_id: UUID, event: str, payload: ApiModel) -> None:
        await self._server.emit(
            event, payload.model_dump(mode="json"), to=_get_seminar_room(seminar_id)
        )

    async def emit_to_all(self, event: str) -> None:
        await self._server.emit(event)

    async def disconnect_login_sessions(self, login_session_ids: Collection[UUID]) -> None:
        for sid, claims in list(self._claims_by_sid.items()):
            if claims.login_session_id in login_session_ids:
                self._claims_by_sid.pop(sid, None)
                await self._server.disconnect(sid)

    async def shutdown(self) -> None:
        await self._server.shutdown()

    async def _handle_connect(self, sid: str, _environ: object, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if token is None:
            return
        try:
            claims = await self._authenticate_socket(sid, str(token))
        except Exception as error:
            self._claims_by_sid.pop(sid, None)
            if isinstance(error, NotAuthenticatedError):
                raise SocketRefusedError(error.code) from None
            logger.warning("Refusing a socket: %s", type(error).__name__)
            raise SocketRefusedError(ServiceUnavailableError.code) from None
        await self._server.enter_room(sid, _get_user_room(claims.user_id))
        self._expiry_tasks[sid] = asyncio.create_task(self._disconnect_at(sid, claims.expires_at))

    async def _authenticate_socket(self, sid: str, token: str) -> TokenClaims:
        claims = decode_token(settings=self._settings, token=token, expected_type="access")
        # Registered before the query, so that a login session which ends meanwhile is noticed.
        self._claims_by_sid[sid] = claims
        async with open_autocommit_connection(self._engine) as connection:
            await check_login_session(connection=connection, claims=claims)
        if sid not in self._claims_by_sid:
            raise NotAuthenticatedError
        return claims

    async def _disconnect_at(self, sid: str, expires_at: datetime) -> None:
        await asyncio.sleep((expires_at - datetime.now(UTC)).total_seconds())
        # Otherwise the disconnect handler would cancel this task halfway.
        del self._expiry_tasks[sid]
        await self._server.disconnect(sid)

    async def _handle_disconnect(self, sid: str, _reason: str) -> None:
        self._claims_by_sid.pop(sid, None)
        if expiry_task := self._expiry_tasks.pop(sid, None):
            expiry_task.cancel()

    async def _handle_subscribe(self, sid: str, payload: object = None) -> dict[str, str] | None:
        """Replace the socket's subscriptions. The acknowledgement is empty, or an error."""
        try:
            seminar_ids = _SEMINAR_IDS.validate_python(payload)
        except ValidationError:
            message = f"The payload must be an array of at most {MAX_SUBSCRIPTION_COUNT} UUIDs."
            return ErrorResponse(code=InvalidInputError.code, message=message).model_dump()
        for room in self._server.rooms(sid):
            if room.startswith(_SEMINAR_ROOM_PREFIX):
                await self._server.leave_room(sid, room)
        for seminar_id in seminar_ids:
            await self._server.enter_room(sid, _get_seminar_room(seminar_id))
        return None


def _get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def _get_seminar_room(seminar_id: UUID) -> str:
    return f"{_SEMINAR_ROOM_PREFIX}{seminar_id}"
