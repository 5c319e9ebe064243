from contextlib import suppress

from fastapi import APIRouter, Response

from gremio.accounts import auth_service, link_service
from gremio.accounts.dependencies import ClientAddress, CurrentClaims, CurrentUser
from gremio.accounts.errors import NotAuthenticatedError
from gremio.accounts.login_sessions import end_login_session, rotate_tokens
from gremio.accounts.schemas import (
    Credentials,
    PasswordChange,
    PasswordResetRequest,
    RefreshTokenRequest,
    Registration,
    TokenPair,
)
from gremio.accounts.tokens import decode_token
from gremio.dependencies import AppSettings, DatabaseSession

router = APIRouter(prefix="/auth")


@router.post("/register", status_code=201)
async def register_account(
    session: DatabaseSession, settings: AppSettings, address: ClientAddress, body: Registration
) -> TokenPair:
    """An address that is taken is a 422 with the code `email_taken` at `email`."""
    return await auth_service.register_user(
        session=session, settings=settings, registration=body, client_address=address
    )


@router.post("/login")
async def log_in(
    session: DatabaseSession, settings: AppSettings, address: ClientAddress, body: Credentials
) -> TokenPair:
    return await auth_service.log_in_user(
        session=session, settings=settings, credentials=body, client_address=address
    )


@router.post("/refresh")
async def refresh_tokens(
    session: DatabaseSession, settings: AppSettings, body: RefreshTokenRequest
) -> TokenPair:
    """The refresh token stays valid until the one in the response is used."""
    claims = decode_token(settings=settings, token=body.refresh_token, expected_type="refresh")
    return await rotate_tokens(session=session, settings=settings, claims=claims)


@router.post("/logout", status_code=204)
async def log_out(
    session: DatabaseSession, settings: AppSettings, body: RefreshTokenRequest
) -> None:
    """Also succeeds when the token is no longer valid."""
    with suppress(NotAuthenticatedError):
        claims = decode_token(settings=settings, token=body.refresh_token, expected_type="refresh")
        await end_login_session(session=session, login_session_id=claims.login_session_id)


@router.post("/password")
async def change_password(
    session: DatabaseSession, settings: AppSettings, claims: CurrentClaims, body: PasswordChange
) -> TokenPair:
    """Ends the user's other login sessions."""
    return await auth_service.change_password(
        session=session, settings=settings, claims=claims, change=body
    )


@router.post("/reset", status_code=202, response_class=Response)
async def request_password_reset(
    session: DatabaseSession, address: ClientAddress, body: PasswordResetRequest
) -> None:
    """Mails a reset link. The response is the same whether or not the account exists."""
    await link_service.request_reset_mail(session=session, email=body.email, client_address=address)


@router.post("/resend-verification", status_code=202, response_class=Response)
async def resend_verification(session: DatabaseSession, user: CurrentUser) -> None:
    await link_service.request_verification_mail(session=session, user=user)
