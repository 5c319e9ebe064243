"""The tokens in verification and reset links. Only their hashes are stored."""

import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.accounts.models import OneTimeToken, TokenPurpose, UserAccount
from gremio.localization import Language
from gremio.settings import Settings

VERIFICATION_PATH = "/auth/verify"
RESET_PATH = "/auth/reset/confirm"
TOKEN_LIFETIMES = {
    TokenPurpose.EMAIL_VERIFICATION: timedelta(days=7),
    TokenPurpose.PASSWORD_RESET: timedelta(hours=2),
}


def create_token(*, session: AsyncSession, user_id: UUID, purpose: TokenPurpose) -> str:
    token = secrets.token_urlsafe()
    expires_at = datetime.now(UTC) + TOKEN_LIFETIMES[purpose]
    session.add(
        OneTimeToken(
            token_hash=_hash_token(token), user_id=user_id, purpose=purpose, expires_at=expires_at
        )
    )
    return token


def build_token_url(
    *, settings: Settings, purpose: TokenPurpose, token: str, language: Language
) -> str:
    path = RESET_PATH if purpose is TokenPurpose.PASSWORD_RESET else VERIFICATION_PATH
    return f"{settings.public_base_url}{path}?{urlencode({'token': token, 'lang': language})}"


async def find_token_user(
    *, session: AsyncSession, token: str, purpose: TokenPurpose
) -> UserAccount | None:
    """Return the owner of a valid `token`, without using it up."""
    query = select(UserAccount).join(OneTimeToken).where(_match_valid_token(token, purpose))
    return (await session.exec(query)).first()


async def redeem_token(
    *, session: AsyncSession, token: str, purpose: TokenPurpose
) -> UserAccount | None:
    """Use up a valid `token` and return its owner. Of concurrent calls, only one succeeds."""
    user_id = await session.scalar(
        delete(OneTimeToken)
        .where(_match_valid_token(token, purpose))
        .returning(col(OneTimeToken.user_id))
    )
    return await session.get(UserAccount, user_id) if user_id else None


async def revoke_tokens(*, session: AsyncSession, user_id: UUID, purpose: TokenPurpose) -> None:
    await session.exec(
        delete(OneTimeToken).where(
            col(OneTimeToken.user_id) == user_id, col(OneTimeToken.purpose) == purpose
        )
    )


def _match_valid_token(token: str, purpose: TokenPurpose) -> ColumnElement[bool]:
    return and_(
        OneTimeToken.token_hash == _hash_token(token),
        OneTimeToken.purpose == purpose,
        col(OneTimeToken.expires_at) > func.now(),
    )


def _hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()
