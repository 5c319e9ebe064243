from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, delete, func

from gremio.accounts.models import LoginSession, OneTimeToken, RateLimitCounter
from gremio.database import begin_session


async def delete_expired_rows(*, engine: AsyncEngine) -> None:
    for model in (LoginSession, OneTimeToken, RateLimitCounter):
        async with begin_session(engine) as session:
            await session.exec(delete(model).where(col(model.expires_at) <= func.now()))
