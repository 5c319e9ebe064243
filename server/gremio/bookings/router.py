from typing import Any
from uuid import UUID

from fastapi import APIRouter

from gremio.accounts.dependencies import CurrentUserId
from gremio.bookings import queries, service
from gremio.bookings.dependencies import CurrentWriter
from gremio.bookings.schemas import (
    BookingConflictResponse,
    BookingCreate,
    BookingPublic,
    BookingUpdate,
)
from gremio.bookings.writer_slots import WRITER_SLOT
from gremio.dependencies import DatabaseSession

router = APIRouter(prefix="/bookings", tags=["bookings"])

_CONFLICT: dict[int | str, dict[str, Any]] = {409: {"model": BookingConflictResponse}}


@router.get("/mine")
async def list_my_bookings(session: DatabaseSession, user_id: CurrentUserId) -> list[BookingPublic]:
    return await queries.list_bookings(connection=await session.connection(), user_id=user_id)


@router.post("", status_code=201, responses=_CONFLICT)
async def create_booking(writer: CurrentWriter, body: BookingCreate) -> BookingPublic:
    """Reserves or books a seat. The booking is waitlisted when the seminar is full."""
    return await service.create_booking(
        connection=writer.connection, user_id=writer.user_id, request=body
    )


@router.post("/{booking_id}/confirm", responses=_CONFLICT)
async def confirm_booking(writer: CurrentWriter, booking_id: UUID) -> BookingPublic:
    return await service.confirm_booking(
        connection=writer.connection, user_id=writer.user_id, booking_id=booking_id
    )


@router.post("/{booking_id}/cancel", responses=_CONFLICT)
async def cancel_booking(writer: CurrentWriter, booking_id: UUID) -> BookingPublic:
    return await service.cancel_booking(
        connection=writer.connection, user_id=writer.user_id, booking_id=booking_id
    )


@router.patch("/{booking_id}", dependencies=[WRITER_SLOT], responses=_CONFLICT)
async def update_booking(
    session: DatabaseSession, user_id: CurrentUserId, booking_id: UUID, body: BookingUpdate
) -> BookingPublic:
    """The hotel answers and the note can change only until the seminar starts."""
    return await service.update_booking(
        session=session, user_id=user_id, booking_id=booking_id, request=body
    )
