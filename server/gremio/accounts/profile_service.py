from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.accounts.models import UserAccount
from gremio.accounts.schemas import ProfileUpdate


async def update_profile(*, session: AsyncSession, user: UserAccount, update: ProfileUpdate) -> None:
    user.sqlmodel_update(update.model_dump(by_alias=False))
    await session.flush()
    # A trigger sets the consent time.
    await session.refresh(user)
