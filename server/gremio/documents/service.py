import asyncio
from concurrent.futures import ThreadPoolExecutor
from enum import StrEnum
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.accounts.models import UserAccount
from gremio.bookings.models import ACTIVE_STATUSES, BookingStatus
from gremio.bookings.queries import get_booking
from gremio.catalogue.service import get_seminar_detail
from gremio.documents.certificate import render_certificate
from gremio.documents.employer_notice import render_employer_notice
from gremio.documents.errors import DocumentRoleError, DocumentStatusError
from gremio.documents.facts import COUNCIL_ROLES, DocumentFacts
from gremio.documents.resolution import render_resolution
from gremio.settings import Settings


class DocumentKind(StrEnum):
    RESOLUTION = "resolution"
    EMPLOYER_NOTICE = "employerNotice"
    CERTIFICATE = "certificate"


_RENDERERS = {
    DocumentKind.RESOLUTION: render_resolution,
    DocumentKind.EMPLOYER_NOTICE: render_employer_notice,
    DocumentKind.CERTIFICATE: render_certificate,
}
# One thread, because all documents share ReportLab's registered fonts and their read position.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="documents")


async def load_document_facts(
    *,
    session: AsyncSession,
    settings: Settings,
    user: UserAccount,
    booking_id: UUID,
    kind: DocumentKind,
) -> DocumentFacts:
    """Refuses a `kind` that does not apply to the account's role or the booking's status."""
    booking = await get_booking(
        connection=await session.connection(), user_id=user.id, booking_id=booking_id
    )
    if kind is DocumentKind.RESOLUTION and user.role not in COUNCIL_ROLES:
        raise DocumentRoleError
    statuses = (BookingStatus.COMPLETED,) if kind is DocumentKind.CERTIFICATE else ACTIVE_STATUSES
    if booking.status not in statuses:
        raise DocumentStatusError(f"A booking with status {booking.status} has no {kind}.")
    seminar = await get_seminar_detail(session=session, seminar_id=booking.seminar.id)
    return DocumentFacts(settings=settings, user=user, booking=booking, seminar=seminar)


async def render_document(*, kind: DocumentKind, facts: DocumentFacts) -> bytes:
    return await asyncio.get_running_loop().run_in_executor(_executor, _RENDERERS[kind], facts)
