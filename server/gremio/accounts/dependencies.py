from contextlib import suppress
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import OAuth2PasswordBearer

from gremio.accounts.errors import NotAuthenticatedError
from gremio.accounts.login_sessions import check_login_session
from gremio.accounts.models import UserAccount
from gremio.accounts.tokens import TokenClaims, decode_token
from gremio.dependencies import DatabaseSession

_IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

BearerToken = Annotated[
    str | None, Depends(OAuth2PasswordBearer(tokenUrl="auth/login", auto_error=False))
]


def decode_bearer_token(request: Request, token: str | None) -> TokenClaims:
    """Checks the token alone. The caller must also call `check_login_session`."""
    if token is None:
        raise NotAuthenticatedError
    return decode_token(settings=request.app.state.settings, token=token, expected_type="access")


async def get_current_claims(
    request: Request, session: DatabaseSession, token: BearerToken
) -> TokenClaims:
    claims = decode_bearer_token(request, token)
    await check_login_session(connection=await session.connection(), claims=claims)
    return claims


CurrentClaims = Annotated[TokenClaims, Depends(get_current_claims)]


async def get_current_user_id(
    request: Request, session: DatabaseSession, token: BearerToken
) -> UUID:
    # A direct call: each level of dependencies costs time on every authenticated request.
    return (await get_current_claims(request, session, token)).user_id


async def get_current_user(session: DatabaseSession, claims: CurrentClaims) -> UserAccount:
    user = await session.get(UserAccount, claims.user_id)
    if user is None:
        raise NotAuthenticatedError
    return user


async def get_optional_user_id(
    request: Request, session: DatabaseSession, token: BearerToken
) -> UUID | None:
    """Return None without a token. A bad token is still a 401, so that the app refreshes it."""
    if token is None:
        return None
    return await get_current_user_id(request, session, token)


async def get_client_address(request: Request) -> str:
    """Return the IPv4 address, or the IPv6 network: a subscriber has all of its addresses."""
    host = request.client.host if request.client else ""
    with suppress(ValueError):
        address = IPv6Address(host)
        network = IPv6Network((address, _IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return host


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
CurrentUser = Annotated[UserAccount, Depends(get_current_user)]
OptionalUserId = Annotated[UUID | None, Depends(get_optional_user_id)]
ClientAddress = Annotated[str, Depends(get_client_address)]
