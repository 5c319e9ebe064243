from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from gremio.catalogue import search, service
from gremio.catalogue.schemas import (
    LocalizedText,
    ProviderPublic,
    SeminarDetail,
    SeminarPage,
    SeminarSearch,
    TopicPublic,
    VenueListItem,
)
from gremio.dependencies import AppSettings, AutocommitConnection, DatabaseSession
from gremio.etag import create_etag_response
from gremio.schemas import InputText

router = APIRouter(tags=["catalogue"])


@router.get("/seminars")
async def search_seminars(
    connection: AutocommitConnection, query: Annotated[SeminarSearch, Query()]
) -> SeminarPage:
    """Upcoming seminars by start. `from` and `to` are inclusive dates in Europe/Berlin."""
    return await search.search_seminars(connection=connection, search=query)


@router.get("/seminars/by-code/{code}")
async def get_seminar_by_code(session: DatabaseSession, code: InputText) -> SeminarDetail:
    seminar_id = await service.get_seminar_id(session=session, code=code)
    return await service.get_seminar_detail(session=session, seminar_id=seminar_id)


@router.get("/seminars/{seminar_id}")
async def get_seminar(session: DatabaseSession, seminar_id: UUID) -> SeminarDetail:
    return await service.get_seminar_detail(session=session, seminar_id=seminar_id)


@router.get("/topics", response_model=list[TopicPublic])
async def list_topics(request: Request, session: DatabaseSession) -> Response:
    return create_etag_response(request, await service.list_topics(session=session))


@router.get("/venues", response_model=list[VenueListItem])
async def list_venues(request: Request, session: DatabaseSession) -> Response:
    return create_etag_response(request, await service.list_venues(session=session))


@router.get("/provider")
async def get_provider(settings: AppSettings) -> ProviderPublic:
    return ProviderPublic(
        name=settings.provider_name,
        address=settings.provider_address,
        email=settings.provider_email,
        phone=settings.provider_phone,
        terms_url=settings.provider_terms_url,
        privacy_url=settings.provider_privacy_url,
        imprint_url=settings.provider_imprint_url,
        cancellation_terms=LocalizedText(
            de=settings.provider_cancellation_terms_de, en=settings.provider_cancellation_terms_en
        ),
    )
