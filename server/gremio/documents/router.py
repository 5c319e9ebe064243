from uuid import UUID

from fastapi import APIRouter, Response

from gremio.accounts.dependencies import CurrentUser
from gremio.dependencies import AppSettings, DatabaseSession
from gremio.documents import service
from gremio.documents.service import DocumentKind

router = APIRouter(tags=["documents"])


@router.get(
    "/bookings/{booking_id}/documents/{kind}",
    response_class=Response,
    responses={200: {"content": {"application/pdf": {}}}},
)
async def get_booking_document(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    booking_id: UUID,
    kind: DocumentKind,
) -> Response:
    """An A4 PDF in German, worded for the account's role."""
    facts = await service.load_document_facts(
        session=session, settings=settings, user=user, booking_id=booking_id, kind=kind
    )
    # Documents wait for one rendering thread, and must not keep a connection meanwhile.
    await session.close()
    return Response(
        await service.render_document(kind=kind, facts=facts),
        media_type="application/pdf",
        headers={
            # No user text: a CHECK constraint limits the code to letters, digits and a dash.
            "Content-Disposition": f'attachment; filename="{kind}-{facts.seminar.code}.pdf"',
        },
    )
