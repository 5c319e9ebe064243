"""Email verification and password reset: requesting the mail, and acting on its link."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.accounts.auth_service import replace_password
from gremio.accounts.errors import RateLimitedError
from gremio.accounts.models import TokenPurpose, UserAccount
from gremio.accounts.one_time_tokens import find_token_user, redeem_token
from gremio.accounts.passwords import hash_password
from gremio.accounts.rate_limits import RateLimit, enforce_rate_limit
from gremio.mail.models import MailKind, OutboxEntry

RESET_MAILS_PER_ADDRESS = RateLimit("reset-address", 100, timedelta(hours=1))
RESET_MAILS_PER_EMAIL = RateLimit("reset-email", 5, timedelta(hours=1))
VERIFICATION_MAILS_PER_USER = RateLimit("verification", 5, timedelta(hours=1))


async def request_verification_mail(*, session: AsyncSession, user: UserAccount) -> None:
    if user.email_verified:
        return
    await enforce_rate_limit(
        session=session, limit=VERIFICATION_MAILS_PER_USER, subject=str(user.id)
    )
    session.add(OutboxEntry(kind=MailKind.EMAIL_VERIFICATION, user_id=user.id))


async def verify_email(*, session: AsyncSession, token: str) -> bool:
    """Return whether `token` was valid."""
    user = await redeem_token(session=session, token=token, purpose=TokenPurpose.EMAIL_VERIFICATION)
    if user is not None:
        _mark_email_verified(user)
    return user is not None


async def request_reset_mail(*, session: AsyncSession, email: str, client_address: str) -> None:
    """Never fails, so that the response does not reveal whether an account exists."""
    with suppress(RateLimitedError):
        await enforce_rate_limit(
            session=session, limit=RESET_MAILS_PER_ADDRESS, subject=client_address
        )
        await enforce_rate_limit(session=session, limit=RESET_MAILS_PER_EMAIL, subject=email)
        query = select(UserAccount.id).where(func.lower(UserAccount.email) == email)
        if user_id := await session.scalar(query):
            session.add(OutboxEntry(kind=MailKind.PASSWORD_RESET, user_id=user_id))


async def reset_password(*, session: AsyncSession, token: str, password: str) -> bool:
    """Return whether `token` was valid."""
    purpose = TokenPurpose.PASSWORD_RESET
    if await find_token_user(session=session, token=token, purpose=purpose) is None:
        return False
    # Hashing can wait for seconds, and must hold neither a connection nor the token's row lock.
    await session.commit()
    password_hash = await hash_password(password)
    user = await redeem_token(session=session, token=token, purpose=purpose)
    if user is None:
        return False
    await replace_password(
        session=session, user_id=user.id, password_hash=password_hash, current_login_session_id=None
    )
    # The link arrived by mail, which proves the address too.
    _mark_email_verified(user)
    return True


def _mark_email_verified(user: UserAccount) -> None:
    user.email_verified_at = user.email_verified_at or datetime.now(UTC)
