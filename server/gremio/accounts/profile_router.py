from fastapi import APIRouter, Response

from gremio.accounts import profile_service
from gremio.accounts.dependencies import CurrentUser, CurrentUserId
from gremio.accounts.export import AccountExport, build_account_export
from gremio.accounts.schemas import AccountDeletion, Profile, ProfileUpdate
from gremio.bookings.writer_slots import WRITER_SLOT
from gremio.dependencies import DatabaseSession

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


@router.delete("", status_code=204, dependencies=[WRITER_SLOT])
async def delete_account(
    session: DatabaseSession, user_id: CurrentUserId, body: AccountDeletion
) -> None:
    """An upcoming firm booking is a 409 with the code `firm_booking_exists`."""
    await profile_service.delete_account(session=session, user_id=user_id, password=body.password)


@router.get("/export")
async def export_account(
    session: DatabaseSession, user: CurrentUser, response: Response
) -> AccountExport:
    response.headers["Content-Disposition"] = 'attachment; filename="gremio-export.json"'
    return await build_account_export(session=session, user=user)
