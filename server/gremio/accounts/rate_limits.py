"""Fixed-window rate limits. They are kept in PostgreSQL, so all API processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, func, update
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.accounts.errors import RateLimitedError
from gremio.accounts.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


async def enforce_rate_limit(*, session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject`, and raise `RateLimitedError` beyond `limit`.

    Commits, so that the attempt counts even when the request fails. Call it before any write.
    """
    attempt_count = col(RateLimitCounter.attempt_count)
    expires_at = col(RateLimitCounter.expires_at)
    is_expired = expires_at <= func.now()
    window_end = func.now() + limit.window
    result = await session.exec(
        insert(RateLimitCounter)
        .values(key_hash=_hash_key(limit, subject), attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "attempt_count": case((is_expired, 1), else_=attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=expires_at),
            },
        )
        .returning(attempt_count, expires_at - func.now())
    )
    current_count, remaining_time = result.one()
    await session.commit()
    if current_count > limit.max_attempts:
        raise RateLimitedError(math.ceil(remaining_time.total_seconds()))


async def refund_attempt(*, session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Take back a counted attempt, for limits on failures.

    Counting first and refunding on success keeps parallel guesses within the limit.
    """
    await session.exec(
        update(RateLimitCounter)
        .where(col(RateLimitCounter.key_hash) == _hash_key(limit, subject))
        .values(attempt_count=col(RateLimitCounter.attempt_count) - 1)
    )


def _hash_key(limit: RateLimit, subject: str) -> bytes:
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).digest()
