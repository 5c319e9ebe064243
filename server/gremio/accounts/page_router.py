"""Browser pages. A GET never uses up a token, because mail scanners open every link."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError

from gremio.accounts import link_service
from gremio.accounts.fields import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, NewPassword, Token
from gremio.accounts.models import TokenPurpose, UserAccount
from gremio.accounts.one_time_tokens import RESET_PATH, VERIFICATION_PATH, find_token_user
from gremio.dependencies import DatabaseSession
from gremio.pages.rendering import PageRenderer, Pages
from gremio.schemas import VerbatimText

_PACKAGE = "gremio.accounts"
_new_password_adapter = TypeAdapter(NewPassword)

router = APIRouter(include_in_schema=False)


@router.get(VERIFICATION_PATH)
async def show_verification_form(
    session: DatabaseSession, pages: Pages, token: Token = ""
) -> HTMLResponse:
    purpose = TokenPurpose.EMAIL_VERIFICATION
    user = await find_token_user(session=session, token=token, purpose=purpose)
    if user is None:
        return _render_result(pages, "verification_link_invalid", is_success=False)
    return pages.render_page(_PACKAGE, "verify_email.html.jinja", email=user.email)


@router.post(VERIFICATION_PATH)
async def submit_verification_form(
    session: DatabaseSession, pages: Pages, token: Token = ""
) -> HTMLResponse:
    if not await link_service.verify_email(session=session, token=token):
        return _render_result(pages, "verification_link_invalid", is_success=False)
    return _render_result(pages, "email_verified", is_success=True)


@router.get(RESET_PATH)
async def show_reset_form(
    session: DatabaseSession, pages: Pages, token: Token = ""
) -> HTMLResponse:
    user = await find_token_user(session=session, token=token, purpose=TokenPurpose.PASSWORD_RESET)
    return _render_reset_form(pages, user, invalid_field=None)


@router.post(RESET_PATH)
async def submit_reset_form(
    session: DatabaseSession,
    pages: Pages,
    token: Token = "",
    password: Annotated[VerbatimText, Form()] = "",
    confirmation: Annotated[VerbatimText, Form()] = "",
) -> HTMLResponse:
    if invalid_field := _find_invalid_field(password, confirmation):
        purpose = TokenPurpose.PASSWORD_RESET
        user = await find_token_user(session=session, token=token, purpose=purpose)
        return _render_reset_form(pages, user, invalid_field=invalid_field)
    if not await link_service.reset_password(session=session, token=token, password=password):
        return _render_result(pages, "reset_link_invalid", is_success=False)
    return _render_result(pages, "password_reset", is_success=True)


@router.get("/account-deletion")
async def show_deletion_instructions(pages: Pages) -> HTMLResponse:
    """The public address that Google Play requires for account deletion."""
    return pages.render_page(_PACKAGE, "account_deletion.html.jinja")


def _find_invalid_field(password: str, confirmation: str) -> str | None:
    try:
        _new_password_adapter.validate_python(password)
    except ValidationError:
        return "password"
    return None if confirmation == password else "confirmation"


def _render_reset_form(
    pages: PageRenderer, user: UserAccount | None, *, invalid_field: str | None
) -> HTMLResponse:
    if user is None:
        return _render_result(pages, "reset_link_invalid", is_success=False)
    return pages.render_page(
        _PACKAGE,
        "reset_password.html.jinja",
        status_code=422 if invalid_field else 200,
        email=user.email,
        invalid_field=invalid_field,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
    )


def _render_result(pages: PageRenderer, result: str, *, is_success: bool) -> HTMLResponse:
    return pages.render_page(
        _PACKAGE,
        "result.html.jinja",
        status_code=200 if is_success else 410,
        result=result,
        is_success=is_success,
    )
