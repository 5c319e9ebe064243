"""A login session is one signed-in device. Its tokens are valid only while its row exists."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.accounts.errors import NotAuthenticatedError
from gremio.accounts.models import LoginSession
from gremio.accounts.schemas import TokenPair
from gremio.accounts.tokens import REFRESH_TOKEN_LIFETIME, TokenClaims, issue_tokens
from gremio.settings import Settings

# Built once: it runs on every authenticated request.
_SELECT_LOGIN_SESSION_ID = select(LoginSession.id).where(LoginSession.id == bindparam("id"))


async def start_login_session(
    *, session: AsyncSession, settings: Settings, user_id: UUID
) -> TokenPair:
    login_session = LoginSession(
        user_id=user_id, expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME
    )
    session.add(login_session)
    await session.flush()
    return issue_tokens(settings=settings, login_session=login_session)


async def check_login_session(*, connection: AsyncConnection, claims: TokenClaims) -> None:
    """Raises `NotAuthenticatedError` if the login session in `claims` has ended."""
    if not await connection.scalar(_SELECT_LOGIN_SESSION_ID, {"id": claims.login_session_id}):
        raise NotAuthenticatedError


async def rotate_tokens(
    *, session: AsyncSession, settings: Settings, claims: TokenClaims
) -> TokenPair:
    """Issue the token generation that follows the one in `claims`.

    A generation stays valid until its successor is used, so a client that lost the response
    can repeat the request. An older one can only be a copy, and ends the login session.
    """
    login_session = await _lock_login_session(session, claims)
    if claims.refresh_generation < login_session.refresh_generation - 1:
        await session.delete(login_session)
        # The error would otherwise roll the deletion back.
        await session.commit()
        raise NotAuthenticatedError
    login_session.refresh_generation = claims.refresh_generation + 1
    login_session.expires_at = datetime.now(UTC) + REFRESH_TOKEN_LIFETIME
    return issue_tokens(settings=settings, login_session=login_session)


async def reissue_tokens(
    *, session: AsyncSession, settings: Settings, claims: TokenClaims
) -> TokenPair:
    """Issue tokens of the current generation, so the client's stay valid if these are lost."""
    return issue_tokens(settings=settings, login_session=await _lock_login_session(session, claims))


async def end_login_session(*, session: AsyncSession, login_session_id: UUID) -> None:
    await session.exec(delete(LoginSession).where(col(LoginSession.id) == login_session_id))


async def end_other_login_sessions(
    *, session: AsyncSession, user_id: UUID, current_login_session_id: UUID | None
) -> None:
    await session.exec(
        delete(LoginSession).where(
            col(LoginSession.user_id) == user_id,
            col(LoginSession.id).is_distinct_from(current_login_session_id),
        )
    )


async def _lock_login_session(session: AsyncSession, claims: TokenClaims) -> LoginSession:
    login_session = await session.get(LoginSession, claims.login_session_id, with_for_update=True)
    if login_session is None:
        raise NotAuthenticatedError
    return login_session
