from fastapi import APIRouter

from gremio.accounts import profile_service
from gremio.accounts.dependencies import CurrentUser
from gremio.accounts.schemas import Profile, ProfileUpdate
from gremio.database import DatabaseSession

router = APIRouter(prefix="/me")


@router.get("")
async def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@router.put("")
async def update_profile(
    session: DatabaseSession, user: CurrentUser, body: ProfileUpdate
) -> Profile:
    await profile_service.update_profile(session=session, user=user, update=body)
    return Profile.model_validate(user)
