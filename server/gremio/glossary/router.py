from fastapi import APIRouter, Request, Response
from sqlmodel import col, select

from gremio.dependencies import DatabaseSession
from gremio.etag import create_etag_response
from gremio.glossary.models import GlossaryTerm
from gremio.glossary.schemas import GlossaryTermPublic

router = APIRouter(tags=["glossary"])


@router.get("/glossary", response_model=list[GlossaryTermPublic])
async def list_glossary_terms(request: Request, session: DatabaseSession) -> Response:
    """The terms of both languages, since an entry also names its translation."""
    terms = await session.exec(
        select(GlossaryTerm).order_by(
            GlossaryTerm.language, GlossaryTerm.term, col(GlossaryTerm.id)
        )
    )
    return create_etag_response(
        request, [GlossaryTermPublic.model_validate(term) for term in terms]
    )
